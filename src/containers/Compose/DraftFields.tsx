import { clsx } from 'clsx';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { SwitchRow } from '../../components/SwitchRow';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppDispatch } from '../../hooks/useStore';
import { type Draft, isEditable, type OutboxItem } from '../../models/outbox';
import { updateDraft } from '../../reducers/outbox';
import { DraftTextInput } from './DraftTextInput';
import { RecipientsField } from './RecipientsField';
import { useFieldErrorTexts } from './useFieldErrorTexts';

/** Above this font scale, each reference needs a row of its own. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.1;

const SINGLE_LINE_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} as const;

const REFERENCE_PROPS = {
  ...SINGLE_LINE_PROPS,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

interface DraftFieldsProps {
  item: OutboxItem;
  isSubmitted: boolean;
}

export function DraftFields({
  item,
  isSubmitted,
}: DraftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;
  const { fontScale } = useWindowDimensions();
  const errors = useFieldErrorTexts(item, isSubmitted);
  const otherReferenceRef = useRef<TextInput>(null);
  const ownReferenceRef = useRef<TextInput>(null);
  const bodyRef = useRef<TextInput>(null);
  const { draftId, draft } = item;
  const [isBodyPrefilled] = useState(draft.body !== '');
  const isReadOnly = !isEditable(item);
  const referenceClasses =
    fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 'w-full' : 'grow basis-[170px]';

  // Publishes within the input event; a later update would move the caret.
  const handleChange = (changes: Partial<Draft>): void => {
    if (!isReadOnly) {
      dispatch(updateDraft(accountId, draftId, changes));
    }
  };

  return (
    <Card>
      <RecipientsField
        draftId={draftId}
        recipients={draft.recipients}
        error={errors.recipients}
        isReadOnly={isReadOnly}
      />
      <DraftTextInput
        {...SINGLE_LINE_PROPS}
        label={t('compose.fields.subject')}
        placeholder={t('compose.fields.subjectPlaceholder')}
        value={draft.subject}
        error={errors.subject}
        readOnly={isReadOnly}
        onChangeText={subject => handleChange({ subject })}
        onSubmitEditing={() => otherReferenceRef.current?.focus()}
      />
      <View className="flex-row flex-wrap">
        <DraftTextInput
          {...REFERENCE_PROPS}
          ref={otherReferenceRef}
          containerClassName={referenceClasses}
          label={t('common.otherReference')}
          placeholder={t('compose.fields.referencePlaceholder')}
          value={draft.otherReference}
          error={errors.otherReference}
          readOnly={isReadOnly}
          onChangeText={otherReference => handleChange({ otherReference })}
          onSubmitEditing={() => ownReferenceRef.current?.focus()}
        />
        <DraftTextInput
          {...REFERENCE_PROPS}
          ref={ownReferenceRef}
          containerClassName={referenceClasses}
          label={t('common.ownReference')}
          placeholder={t('compose.fields.referencePlaceholder')}
          value={draft.ownReference}
          error={errors.ownReference}
          readOnly={isReadOnly}
          onChangeText={ownReference => handleChange({ ownReference })}
          onSubmitEditing={() => bodyRef.current?.focus()}
        />
      </View>
      <DraftTextInput
        ref={bodyRef}
        multiline
        label={t('compose.fields.body')}
        value={draft.body}
        error={errors.body}
        readOnly={isReadOnly}
        onChangeText={body => handleChange({ body })}
        // Scrolls past this height, so that it fits above the keyboard.
        className={clsx('max-h-52', isBodyPrefilled ? 'min-h-52' : 'min-h-24')}
      />
      <SwitchRow
        title={t('compose.fields.requestAck')}
        value={draft.requestAck}
        isDisabled={isReadOnly}
        onValueChange={requestAck => handleChange({ requestAck })}
      />
    </Card>
  );
}
