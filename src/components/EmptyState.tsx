import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import type { IconName } from '../styles/Icon';
import { Text } from '../styles/Text';
import type { Tone } from '../styles/tones';
import { Button } from './Button';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text?: string;
  /** `danger` marks an error, which is also announced. */
  tone?: Tone;
  /** A virtualized list cannot centre its content, so this adds a top margin. */
  isInList?: boolean;
  /** Adds a "Try again" button. */
  onRetry?: () => void;
  isRetrying?: boolean;
  children?: ReactNode;
}

/** Fills a pane that has nothing to show: empty, offline or failed. */
export function EmptyState({
  icon,
  title,
  text,
  tone = 'attention',
  isInList = false,
  onRetry,
  isRetrying,
  children,
}: EmptyStateProps): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(tone === 'danger' ? title : null);
  return (
    <View
      className={clsx(
        'w-full max-w-[420px] grow items-center justify-center gap-4 self-center px-6 py-8',
        isInList && 'mt-16',
      )}
    >
      <Illustration icon={icon} tone={tone} />
      <View className="gap-1 self-stretch">
        <Text role="heading" size="base" weight="bold" className="text-center">
          {title}
        </Text>
        {text !== undefined && (
          <Text color="muted" className="text-center">
            {text}
          </Text>
        )}
      </View>
      {onRetry && (
        <Button
          variant="secondary"
          size="small"
          label={t('common.retry')}
          isBusy={isRetrying}
          onPress={onRetry}
        />
      )}
      {children}
    </View>
  );
}
