import type { TFunction } from 'i18next';

import type { MessageAction } from './ActionButton';

type ActionLabels = Record<
  'read' | 'unread' | 'move' | 'trash' | 'delete',
  Omit<MessageAction, 'onPress'>
>;

export function getActionLabels(t: TFunction): ActionLabels {
  return {
    read: {
      icon: 'email-open-outline',
      label: t('messages.actions.read'),
      fullLabel: t('messages.actions.markRead'),
    },
    unread: {
      icon: 'email-mark-as-unread',
      label: t('messages.actions.unread'),
      fullLabel: t('messages.actions.markUnread'),
    },
    move: { icon: 'folder-move-outline', label: t('messages.actions.move') },
    trash: {
      icon: 'trash-can-outline',
      label: t('messages.actions.trash'),
      fullLabel: t('messages.actions.moveToTrash'),
    },
    delete: {
      icon: 'delete-forever-outline',
      label: t('messages.actions.delete'),
    },
  };
}
