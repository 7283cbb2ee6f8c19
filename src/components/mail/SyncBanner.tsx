import { useIsFocused } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useActiveMail } from '../../hooks/useActiveMail';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useQueueFailure } from '../../hooks/useQueueFailure';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { TONES } from '../../styles/tones';
import { FAILURE_STYLES } from './failureStyles';

function getQueueSummary(
  actionCount: number,
  answerCount: number,
  t: TFunction,
): string {
  if (actionCount === 0) {
    return t('queue.showingSavedMail');
  }
  const otherCount = actionCount - answerCount;
  if (answerCount === 0) {
    return t('queue.actionsWaiting', { count: otherCount });
  }
  const answers = t('queue.answersNotSent', { count: answerCount });
  return otherCount === 0
    ? answers
    : t('queue.answersAndMore', { answers, count: otherCount });
}

/** Says why the mailbox is not up to date, and counts the waiting actions. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const failure = useQueueFailure();
  const actionCount = useActiveMail(mail => mail.pendingActions.length);
  const answerCount = useActiveMail(mail => mail.pendingAnswers.length);
  const title = failure && t(`queue.failures.${failure}.title`);
  useAnnouncement(useIsFocused() ? title : null);
  if (!failure) {
    return null;
  }
  const { tone, icon } = FAILURE_STYLES[failure];
  const { background, color } = TONES[tone];
  const summary = getQueueSummary(actionCount, answerCount, t);
  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${summary}`}
      onPress={() => navigation.navigate('PendingActions')}
      className={clsx(
        'min-h-11 flex-row items-center gap-2 py-1.5 pl-4 pr-3 active:opacity-60',
        background,
      )}
    >
      <Icon name={icon} size={20} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="bold" color={color}>
          {title}
        </Text>
        <Text size="xs" color={color} className="shrink">
          {summary}
        </Text>
      </View>
      <Icon name="chevron-right" size={20} color={color} />
    </Pressable>
  );
}
