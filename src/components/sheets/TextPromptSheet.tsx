import { type ReactNode, useState } from 'react';

import { Button } from '../Button';
import { TextField } from '../TextField';
import { CancelButton } from './CancelButton';
import { SheetLayout } from './SheetLayout';

export interface TextPromptOptions {
  title: string;
  text?: string;
  label: string;
  initialValue?: string;
  inputMode?: 'text' | 'numeric';
  submitLabel: string;
  /** Resolves with an error text to keep the sheet open, or null to close it. */
  onSubmit: (value: string) => Promise<string | null>;
}

export function TextPromptSheet({
  title,
  text,
  label,
  initialValue = '',
  inputMode,
  submitLabel,
  onSubmit,
  onClose,
}: TextPromptOptions & { onClose: () => void }): ReactNode {
  const [value, setValue] = useState(initialValue);
  const [error, setError] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const isEmpty = value.trim() === '';

  const handleChange = (newValue: string): void => {
    setValue(newValue);
    setError(null);
  };

  const handleSubmit = async (): Promise<void> => {
    if (isEmpty || isSubmitting) {
      return;
    }
    setIsSubmitting(true);
    const submitError = await onSubmit(value);
    setIsSubmitting(false);
    setError(submitError);
    if (submitError === null) {
      onClose();
    }
  };

  return (
    <SheetLayout title={title} text={text}>
      <TextField
        label={label}
        value={value}
        error={error}
        inputMode={inputMode}
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={handleChange}
        onSubmitEditing={() => void handleSubmit()}
      />
      <Button
        label={submitLabel}
        isBusy={isSubmitting}
        isDisabled={isEmpty}
        onPress={() => void handleSubmit()}
      />
      <CancelButton onPress={onClose} />
    </SheetLayout>
  );
}
