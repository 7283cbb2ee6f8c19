import { compact } from 'es-toolkit';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useCertificateStatus } from '../../hooks/useCertificateStatus';
import { useAppSelector } from '../../hooks/useStore';
import type { Account } from '../../models/account';
import { selectMailboxCounts } from '../../reducers/mailboxOverview';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { Badge } from '../Badge';
import { MailboxAvatar } from './MailboxAvatar';

interface SwitcherRowProps {
  account: Account;
  isActive: boolean;
  onPress: () => void;
}

export function SwitcherRow({
  account,
  isActive,
  onPress,
}: SwitcherRowProps): ReactNode {
  const { t } = useTranslation();
  const certificate = useCertificateStatus(account);
  const { notSentCount, openReceiptCount, unreadCount } = useAppSelector(
    state => selectMailboxCounts(state, account.id),
    shallowEqual,
  );

  const unreadText =
    unreadCount > 0
      ? t('folders.unreadCount', { count: unreadCount })
      : t('mailboxes.nothingUnread');
  const badges = compact<ComponentProps<typeof Badge> | false>([
    openReceiptCount > 0 && {
      tone: 'attention',
      icon: 'clock-outline',
      label: t('receipts.toAnswer', { count: openReceiptCount }),
    },
    notSentCount > 0 && {
      tone: 'danger',
      icon: 'alert-circle-outline',
      label: t('mailboxes.notSent', { count: notSentCount }),
    },
    certificate.kind !== 'valid' && {
      tone: certificate.tone,
      icon: 'certificate-outline',
      label: certificate.label,
    },
  ]);
  const sentence = compact([
    account.displayName,
    isActive && t('mailboxes.active'),
    unreadText,
    ...badges.map(badge => badge.label),
  ]).join(', ');

  return (
    <Pressable
      role="button"
      aria-label={sentence}
      onPress={() => onPress()}
      className="flex-row gap-3 px-4 py-3 active:bg-inset"
    >
      <MailboxAvatar account={account} />
      <View className="flex-1 gap-1.5">
        <View className="min-h-10 flex-row items-center gap-3">
          <View className="flex-1">
            <Text weight="bold">{account.displayName}</Text>
            <Text size="xs" color={unreadCount > 0 ? 'info' : 'muted'}>
              {unreadText}
            </Text>
          </View>
          {isActive && <Icon name="check-circle" color="success" />}
        </View>
        {badges.length > 0 && (
          <View className="flex-row flex-wrap gap-1">
            {badges.map(badge => (
              <Badge key={badge.icon} {...badge} />
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}
