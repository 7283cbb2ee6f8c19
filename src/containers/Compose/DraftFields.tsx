import { clsx } from 'clsx';
import { type ReactNode, type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import type { DraftTextField } from '../../core/outbox/draftValidation';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { isEditable } from '../../models/outbox';
import { selectDraft, updateDraft } from '../../reducers/outbox';
import { type DraftFieldBinding, DraftTextInput } from './DraftTextInput';
import { RecipientsField } from './RecipientsField';
import type { EditorItem } from './useEditorItem';
import { useFieldErrorTexts } from './useFieldErrorTexts';

interface DraftFieldsProps {
  item: EditorItem;
  isSubmitted: boolean;
  bodyRef: RefObject<TextInput | null>;
  onBodyFocus: () => void;
}

export function DraftFields({
  item,
  isSubmitted,
  bodyRef,
  onBodyFocus,
}: DraftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;
  const { draftId, error } = item;
  const draft = useAppSelector(state => selectDraft(state, accountId, draftId));
  const errors = useFieldErrorTexts({ draft, error }, isSubmitted);
  const otherReferenceRef = useRef<TextInput>(null);
  const ownReferenceRef = useRef<TextInput>(null);
  const [isBodyPrefilled] = useState(draft.body !== '');
  const isReadOnly = !isEditable(item);

  const bindField = (field: DraftTextField): DraftFieldBinding => ({
    draftId,
    field,
    value: draft[field],
    error: errors[field],
    readOnly: isReadOnly,
  });

  const referenceProps = {
    placeholder: t('compose.fields.referencePlaceholder'),
    autoCapitalize: 'none',
    autoCorrect: false,
    containerClassName: isLargeText ? 'w-full' : 'grow basis-[170px]',
  } as const;

  return (
    <Card>
      <RecipientsField
        draftId={draftId}
        recipients={draft.recipients}
        error={errors.recipients}
        isReadOnly={isReadOnly}
      />
      <DraftTextInput
        {...bindField('subject')}
        nextInputRef={otherReferenceRef}
        label={t('compose.fields.subject')}
        placeholder={t('compose.fields.subjectPlaceholder')}
      />
      <View className="flex-row flex-wrap">
        <DraftTextInput
          {...bindField('otherReference')}
          {...referenceProps}
          ref={otherReferenceRef}
          nextInputRef={ownReferenceRef}
          label={t('common.otherReference')}
        />
        <DraftTextInput
          {...bindField('ownReference')}
          {...referenceProps}
          ref={ownReferenceRef}
          nextInputRef={bodyRef}
          label={t('common.ownReference')}
        />
      </View>
      <DraftTextInput
        {...bindField('body')}
        ref={bodyRef}
        multiline
        label={t('compose.fields.body')}
        onFocus={onBodyFocus}
        // Scrolls past this height, so that it fits above the keyboard.
        className={clsx('max-h-52', isBodyPrefilled ? 'min-h-52' : 'min-h-20')}
      />
      <SwitchRow
        title={t('compose.fields.requestAck')}
        value={draft.requestAck}
        isDisabled={isReadOnly}
        onValueChange={requestAck =>
          dispatch(updateDraft(accountId, draftId, { requestAck }))
        }
      />
    </Card>
  );
}
