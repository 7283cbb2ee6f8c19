import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { APP_PIN_LENGTH } from '../../constants/lock';
import { Text } from '../../styles/Text';
import { FieldError } from '../FieldError';
import { ScrollBody } from '../ScrollBody';
import { Seal } from '../Seal';
import { PinCells } from './PinCells';
import { type KeypadAction, PinKeypad } from './PinKeypad';

interface PinPadProps {
  title: string;
  text?: string;
  isDisabled?: boolean;
  action?: KeypadAction;
  /** Resolves with an error text or null; rejects if the device's storage fails. */
  onComplete: (pin: string) => Promise<string | null>;
  /** Notices between the cells and the keypad. */
  children?: ReactNode;
}

/** The body of every screen that takes the app PIN. */
export function PinPad({
  title,
  text,
  isDisabled = false,
  action,
  onComplete,
  children,
}: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string | null>(null);
  const isAcceptingInput = !isDisabled && pin.length < APP_PIN_LENGTH;

  const submitPin = async (completePin: string): Promise<void> => {
    setError(
      await onComplete(completePin).catch(() => t('unlock.storageFailure')),
    );
    setPin('');
  };

  const handleChange = (newPin: string): void => {
    setPin(newPin);
    setError(null);
    if (newPin.length === APP_PIN_LENGTH) {
      void submitPin(newPin);
    }
  };

  return (
    <ScrollBody>
      <View className="w-full max-w-[360px] grow justify-center self-center">
        <View className="max-h-10 grow" />
        <View className="items-center gap-1 pb-5">
          <Seal size={64} />
          <Text
            role="heading"
            size="xl"
            weight="bold"
            className="pt-3 text-center"
          >
            {title}
          </Text>
          {text !== undefined && (
            <Text color="muted" className="text-center">
              {text}
            </Text>
          )}
        </View>
        <PinCells
          pin={pin}
          hasError={error !== null}
          isDisabled={!isAcceptingInput}
          onChange={handleChange}
        />
        <View className="min-h-14 items-center gap-2 pt-3">
          <FieldError error={error} />
          {children}
        </View>
        <View className="max-h-32 grow" />
        <View className={clsx('max-h-80 grow-[3]', isDisabled && 'opacity-30')}>
          <PinKeypad
            isDisabled={!isAcceptingInput}
            action={action}
            onDigit={digit => handleChange(pin + digit)}
            onDelete={() => handleChange(pin.slice(0, -1))}
          />
        </View>
      </View>
    </ScrollBody>
  );
}
