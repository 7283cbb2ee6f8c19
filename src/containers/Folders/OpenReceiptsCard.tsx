import { getLegalDay } from '@siegelpost/contract';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { countDaysBetween } from '../../core/mail/dayGroups';
import { useActiveMail } from '../../hooks/useActiveMail';
import { usePaneLayout } from '../../hooks/usePaneLayout';
import { useServerTime } from '../../hooks/useServerTime';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { listOpened } from '../../reducers/selection';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';

export function OpenReceiptsCard(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = getLegalDay(useServerTime());
  const isSinglePane = usePaneLayout() === 'single';
  const listType = useAppSelector(state => state.selection.list.type);
  const openReceipts = useActiveMail(mail => mail.messages.openReceipts);
  const [oldest] = openReceipts;
  if (!oldest) {
    return null;
  }
  const isSelected = !isSinglePane && listType === 'openReceipts';
  const ageInDays = countDaysBetween(getLegalDay(oldest.sentAt), today);
  const title = t('receipts.toAnswer', { count: openReceipts.length });
  const age =
    ageInDays > 0
      ? t('receipts.oldestArrived', { count: ageInDays })
      : t('receipts.oldestArrivedToday');

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${age}`}
      onPress={() => dispatch(listOpened({ type: 'openReceipts' }))}
      className={clsx(
        'flex-row items-center gap-3 rounded-2xl border-2 bg-attention-tint p-3.5 active:opacity-60',
        isSelected ? 'border-attention' : 'border-attention-tint',
      )}
    >
      {isSinglePane && (
        <View className="h-10 w-10 items-center justify-center rounded-xl bg-accent">
          <Icon name="file-sign" color="black" />
        </View>
      )}
      <View className="flex-1">
        <Text size="base" weight="bold" android_hyphenationFrequency="normal">
          {title}
        </Text>
        <Text size="xs" color="attention">
          {age}
        </Text>
      </View>
      <Icon name="chevron-right" color="attention" />
    </Pressable>
  );
}
