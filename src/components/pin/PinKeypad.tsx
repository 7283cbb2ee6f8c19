import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '../../styles/Icon';
import { Text } from '../../styles/Text';

const DIGIT_ROWS = ['123', '456', '789'];

export interface KeypadAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface KeyProps extends Omit<KeypadAction, 'icon'> {
  /** Shown in place of `label`. */
  icon?: IconName;
  isDisabled: boolean;
}

function Key({ icon, label, isDisabled, onPress }: KeyProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-[52px] flex-1 items-center justify-center rounded-2xl active:bg-inset"
    >
      {icon ? (
        <Icon name={icon} size={26} />
      ) : (
        <Text size="xl" weight="extrabold">
          {label}
        </Text>
      )}
    </Pressable>
  );
}

interface PinKeypadProps {
  isDisabled: boolean;
  /** The key at the bottom left. */
  action?: KeypadAction;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function PinKeypad({
  isDisabled,
  action,
  onDigit,
  onDelete,
}: PinKeypadProps): ReactNode {
  const { t } = useTranslation();
  const renderDigit = (digit: string): ReactNode => (
    <Key
      key={digit}
      label={digit}
      isDisabled={isDisabled}
      onPress={() => onDigit(digit)}
    />
  );
  return (
    <View className="grow">
      {DIGIT_ROWS.map(digits => (
        <View key={digits} className="grow flex-row">
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View className="grow flex-row">
        {action ? (
          <Key {...action} isDisabled={isDisabled} />
        ) : (
          <View className="flex-1" />
        )}
        {renderDigit('0')}
        <Key
          icon="backspace-outline"
          label={t('unlock.deleteDigit')}
          isDisabled={isDisabled}
          onPress={onDelete}
        />
      </View>
    </View>
  );
}
