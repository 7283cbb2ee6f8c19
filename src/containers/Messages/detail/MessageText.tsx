import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../../components/EmptyState';
import { splitBody } from '../../../core/mail/bodyBlocks';
import { useErrorText } from '../../../hooks/useErrorText';
import { useMailboxRefresh } from '../../../hooks/useMailboxRefresh';
import { Text } from '../../../styles/Text';
import type { ContentState } from './useMessageContent';

interface MessageTextProps {
  state: ContentState;
  onRetry: () => void;
}

function Body({ body }: { body: string }): ReactNode {
  const { t } = useTranslation();
  const blocks = splitBody(body);
  return (
    <View className="px-4 py-3">
      {blocks.length === 0 && (
        <Text color="muted">{t('messages.detail.noText')}</Text>
      )}
      {blocks.map((block, index) => (
        <Text key={index} selectable>
          {block}
        </Text>
      ))}
    </View>
  );
}

export function MessageText({ state, onRetry }: MessageTextProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { isRefreshing, startRefresh } = useMailboxRefresh();

  switch (state.status) {
    case 'loaded':
      return <Body body={state.content.body} />;
    case 'loading':
      return (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          className="gap-2 p-4"
        >
          <View className="h-3 rounded-full bg-inset" />
          <View className="h-3 w-3/5 rounded-full bg-inset" />
        </View>
      );
    case 'offline':
      return (
        <EmptyState
          tone="info"
          icon="cloud-off-outline"
          title={t('common.notAvailableOffline')}
          text={t('messages.detail.offlineText')}
          isRetrying={isRefreshing}
          onRetry={startRefresh}
        />
      );
    case 'failed':
      return (
        <EmptyState
          tone="danger"
          icon="alert-circle-outline"
          title={t('messages.detail.loadFailed')}
          text={getErrorText(state.error)}
          onRetry={onRetry}
        />
      );
  }
}
