import { clsx } from 'clsx';
import { memo, type ReactNode, type RefObject } from 'react';
import { type TextInput as NativeTextInput, View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { TextInput, type TextInputProps } from '../../components/TextInput';
import type { DraftTextField } from '../../core/outbox/draftValidation';
import { useActiveAccount } from '../../hooks/useActiveAccount';
import { useAppDispatch } from '../../hooks/useStore';
import { updateDraft } from '../../reducers/outbox';
import { Text } from '../../styles/Text';

export interface DraftFieldBinding {
  draftId: string;
  field: DraftTextField;
  value: string;
  error: string | null;
  readOnly: boolean;
}

type DraftTextInputProps = TextInputProps &
  DraftFieldBinding & {
    label: string;
    /** The input that the keyboard's "next" key focuses. */
    nextInputRef?: RefObject<NativeTextInput | null>;
    containerClassName?: string;
  };

/** A row of the form's card. Memoized, so that a keystroke renders only one. */
export const DraftTextInput = memo(function DraftTextInput({
  draftId,
  field,
  label,
  error,
  nextInputRef,
  containerClassName,
  className = 'min-h-11',
  ...inputProps
}: DraftTextInputProps): ReactNode {
  const dispatch = useAppDispatch();
  const accountId = useActiveAccount().id;

  // Publishes within the input event; a later update would move the caret.
  const handleChangeText = (text: string): void => {
    // The keyboard can still commit an autocorrection while it closes.
    if (!inputProps.readOnly) {
      dispatch(updateDraft(accountId, draftId, { [field]: text }));
    }
  };

  return (
    <View className={clsx('px-4 pt-3', error && 'pb-3', containerClassName)}>
      <Text aria-hidden size="xs" color={error ? 'danger' : 'muted'}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        enterKeyHint={nextInputRef ? 'next' : 'enter'}
        submitBehavior={nextInputRef ? 'submit' : 'newline'}
        onSubmitEditing={() => nextInputRef?.current?.focus()}
        onChangeText={handleChangeText}
        // A single line overlaps its label, which gives it a full touch target.
        className={clsx(
          'px-0 pb-2.5',
          inputProps.multiline ? 'pt-0.5' : '-mt-2 pt-2.5',
          className,
        )}
        {...inputProps}
      />
      <FieldError error={error} />
    </View>
  );
});
