import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../styles/Text';
import { IconButton } from './IconButton';

/** Larger, the buttons would leave only a few letters of the title. */
const MAX_TITLE_FONT_SCALE = 1.4;

interface HeaderProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Replaces the title. */
  content?: ReactNode;
  actions?: ReactNode;
  /** A second row, such as a search field. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  onClose,
  content,
  actions,
  children,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const hasLeadingButton = onBack !== undefined || onClose !== undefined;
  return (
    <View className="bg-surface" style={{ paddingTop: top }}>
      <View
        className={clsx(
          'min-h-14 flex-row items-center gap-1 py-1 pr-1.5',
          hasLeadingButton ? 'pl-1.5' : 'pl-4',
        )}
      >
        {onBack && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        )}
        <View className="flex-1">
          {content}
          {title !== undefined && (
            <Text
              role="heading"
              size="lg"
              weight="semibold"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
          )}
          {subtitle !== undefined && (
            <Text size="xs" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        <View className="flex-row items-center">{actions}</View>
      </View>
      {children ? <View className="px-4 pb-3 pt-1">{children}</View> : null}
    </View>
  );
}
