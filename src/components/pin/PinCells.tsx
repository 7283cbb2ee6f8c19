import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';

import { APP_PIN_LENGTH } from '../../constants/lock';

/** The library lays its input over the cells, faint but not invisible. */
const INPUT_STYLE = { color: 'transparent' };

interface PinCellsProps {
  pin: string;
  hasError: boolean;
  isDisabled: boolean;
  onChange: (pin: string) => void;
}

/** Masks every digit. Takes a hardware keyboard, but never opens the system's. */
export function PinCells({
  pin,
  hasError,
  isDisabled,
  onChange,
}: PinCellsProps): ReactNode {
  const { t } = useTranslation();
  const getBorderClass = (index: number): string => {
    if (hasError) {
      return 'border border-danger';
    }
    return index === pin.length && !isDisabled
      ? 'border-2 border-attention'
      : 'border border-line';
  };
  return (
    <View className="w-full max-w-[324px] self-center">
      <CodeField
        aria-label={t('unlock.pinField', {
          enteredCount: pin.length,
          totalCount: APP_PIN_LENGTH,
        })}
        value={pin}
        cellCount={APP_PIN_LENGTH}
        readOnly={isDisabled}
        secureTextEntry
        contextMenuHidden
        autoComplete="off"
        inputMode="none"
        textInputStyle={INPUT_STYLE}
        onChangeText={text => onChange(text.replace(/\D/g, ''))}
        renderCell={({ index, symbol }) => (
          <View
            key={index}
            className={clsx(
              'mx-1 h-14 flex-1 items-center justify-center rounded-xl bg-canvas',
              getBorderClass(index),
            )}
          >
            {symbol !== '' && <View className="h-3 w-3 rounded-full bg-ink" />}
          </View>
        )}
      />
    </View>
  );
}
