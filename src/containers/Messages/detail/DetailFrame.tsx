import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { SyncBanner } from '../../../components/mail/SyncBanner';
import { Screen } from '../../../components/Screen';
import { useActiveAccount } from '../../../hooks/useActiveAccount';
import { usePaneLayout } from '../../../hooks/usePaneLayout';
import { useAppDispatch } from '../../../hooks/useStore';
import { messageClosed } from '../../../reducers/selection';
import { ActionBar } from '../actions/ActionBar';
import { ActionButton, type MessageAction } from '../actions/ActionButton';

interface DetailFrameProps {
  title?: string;
  actions?: readonly MessageAction[];
  onShowMenu?: () => void;
  children: ReactNode;
}

/** The header and actions of the detail pane, placed for the current layout. */
export function DetailFrame({
  title,
  actions,
  onShowMenu,
  children,
}: DetailFrameProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const layout = usePaneLayout();
  const account = useActiveAccount();
  const navigationProps = layout === 'single' && {
    title,
    subtitle: account.displayName,
    onBack: () => dispatch(messageClosed()),
  };
  const toolbar = layout === 'wide' && (
    <View className="w-full max-w-[352px] flex-row self-end">
      {actions?.map(action => (
        <ActionButton key={action.label} {...action} />
      ))}
    </View>
  );
  const menuButton = onShowMenu && (
    <IconButton
      icon="dots-vertical"
      label={t('messages.detail.moreActions')}
      onPress={onShowMenu}
    />
  );

  return (
    <Screen
      header={
        <Header {...navigationProps} content={toolbar} actions={menuButton} />
      }
      footer={layout !== 'wide' && actions && <ActionBar actions={actions} />}
    >
      {layout === 'single' && <SyncBanner />}
      {children}
    </Screen>
  );
}
