import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '../../components/FieldError';
import { TextInput, type TextInputProps } from '../../components/TextInput';
import { Text } from '../../styles/Text';

interface DraftTextInputProps extends TextInputProps {
  label: string;
  error: string | null;
  containerClassName?: string;
}

/** An input without a box, as a row of the form's card. */
export function DraftTextInput({
  label,
  error,
  containerClassName,
  className = 'min-h-11',
  ...inputProps
}: DraftTextInputProps): ReactNode {
  return (
    <View className={clsx('px-4 pt-3', error && 'pb-3', containerClassName)}>
      <Text aria-hidden size="xs" color={error ? 'danger' : 'muted'}>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        // Overlaps the label, so that a compact row has a full touch target.
        className={clsx('-mt-2 px-0 py-2.5', className)}
        {...inputProps}
      />
      <FieldError error={error} />
    </View>
  );
}
