import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSpacer } from '../../../components/BottomSpacer';
import { Callout } from '../../../components/Callout';
import { EmptyState } from '../../../components/EmptyState';
import { ListSkeleton } from '../../../components/ListSkeleton';
import { NotLoadedState } from '../../../components/mail/NotLoadedState';
import { useQueueFailure } from '../../../hooks/useQueueFailure';
import type { IconName } from '../../../styles/Icon';
import type { ListKind } from './useListedMessages';

const EMPTY_ICONS: Record<Exclude<ListKind, 'searching'>, IconName> = {
  all: 'email-outline',
  unread: 'email-open-outline',
  receiptRequested: 'check',
  openReceipts: 'check',
  searchResults: 'magnify',
};

interface ListFooterProps {
  kind: ListKind;
  isEmpty: boolean;
  isComplete: boolean;
}

/** A list claims to be empty only once all of its rows are loaded. */
function ListStatus({ kind, isEmpty, isComplete }: ListFooterProps): ReactNode {
  const { t } = useTranslation();
  const failure = useQueueFailure();
  if (kind === 'searching') {
    return <ListSkeleton rowCount={2} />;
  }
  if (isComplete) {
    return (
      isEmpty && (
        <EmptyState
          isInList
          icon={EMPTY_ICONS[kind]}
          title={t(`messages.empty.${kind}.title`)}
          text={t(`messages.empty.${kind}.text`)}
        />
      )
    );
  }
  if (isEmpty) {
    return <NotLoadedState />;
  }
  return failure ? (
    <Callout
      tone="info"
      icon="cloud-off-outline"
      text={t('messages.incomplete')}
    />
  ) : (
    <ListSkeleton rowCount={2} />
  );
}

export function ListFooter(props: ListFooterProps): ReactNode {
  return (
    <View className="px-4">
      <ListStatus {...props} />
      <BottomSpacer hasFloatingButton />
    </View>
  );
}
