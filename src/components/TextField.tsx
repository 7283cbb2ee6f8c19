import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Text } from '../styles/Text';
import { FieldError } from './FieldError';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  /** Shown at the right of the label, such as a character count. */
  hint?: string;
  /** A button inside the field. */
  trailing?: ReactNode;
}

/** A boxed input with its label above and its error below. */
export function TextField({
  label,
  error,
  hint,
  trailing,
  className,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-attention' : 'border-line';
  return (
    <View className={clsx('gap-1.5', className)}>
      <View className="flex-row justify-between gap-3 px-1">
        <Text size="xs" weight="semibold" color="muted" className="shrink">
          {label}
        </Text>
        {hint !== undefined && (
          <Text size="xs" color={error ? 'danger' : 'muted'}>
            {hint}
          </Text>
        )}
      </View>
      <View
        className={clsx(
          'flex-row items-center rounded-xl border bg-surface pr-1',
          error ? 'border-danger' : validBorder,
        )}
      >
        <TextInput
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className={clsx(
            'flex-1 py-3 pl-4 pr-3',
            inputProps.multiline ? 'max-h-40 min-h-28' : 'min-h-[52px]',
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError error={error} />
    </View>
  );
}
