import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { APP_PIN_LENGTH } from '../../constants/lock';
import { Text } from '../../styles/Text';
import { FieldError } from '../FieldError';
import { ScrollBody } from '../ScrollBody';
import { Seal } from '../Seal';
import { PinCells } from './PinCells';
import { type KeypadAction, PinKeypad } from './PinKeypad';

/** A phone in landscape is lower than this, and shows the keypad at the side. */
const MIN_STACKED_HEIGHT = 500;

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

function PinPadHeading({
  title,
  text,
}: Pick<PinPadProps, 'title' | 'text'>): ReactNode {
  return (
    <View className="items-center gap-1 pb-5">
      <Seal size={64} />
      <Text role="heading" size="xl" weight="bold" className="pt-3 text-center">
        {title}
      </Text>
      {text !== undefined && (
        <Text color="muted" className="text-center">
          {text}
        </Text>
      )}
    </View>
  );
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
  const { width, height } = useWindowDimensions();
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string | null>(null);
  const isSideBySide = width > height && height < MIN_STACKED_HEIGHT;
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
      <View
        className={clsx(
          'w-full grow justify-center self-center',
          isSideBySide ? 'flex-row items-center gap-6' : 'max-w-[360px]',
        )}
      >
        {!isSideBySide && <View className="max-h-10 grow" />}
        <View className={clsx(isSideBySide && 'flex-1')}>
          <PinPadHeading title={title} text={text} />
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
        </View>
        {!isSideBySide && <View className="max-h-32 grow" />}
        <View
          className={clsx(
            isSideBySide ? 'w-64' : 'max-h-80 grow-[3]',
            isDisabled && 'opacity-30',
          )}
        >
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
