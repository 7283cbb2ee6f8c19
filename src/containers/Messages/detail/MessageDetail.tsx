import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findFolderName } from '../../../components/mail/folderLabels';
import { useSheets } from '../../../components/sheets/useSheets';
import { isOutgoing } from '../../../core/mail/correspondents';
import { useActiveMail } from '../../../hooks/useActiveMail';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useCompose } from '../../../hooks/useCompose';
import type { MailMessage } from '../../../models/mail';
import type { MessageAction } from '../actions/ActionButton';
import { useMessageActions } from '../actions/useMessageActions';
import { DetailFrame } from './DetailFrame';
import { MessageBody } from './MessageBody';

export function MessageDetail({
  message,
}: {
  message: MailMessage;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const compose = useCompose();
  const { showMenu } = useSheets();
  const getActions = useMessageActions();
  const folderName = useActiveMail(({ folders }) =>
    findFolderName(folders, message.folderId, t),
  );
  const { toggleRead, move, trash } = getActions([message]);
  const reply: MessageAction = {
    icon: 'reply-outline',
    label: t('messages.actions.reply'),
    onPress: () => compose.reply(message.id),
  };
  const forward: MessageAction = {
    icon: 'share-outline',
    label: t('messages.actions.forward'),
    onPress: () => compose.forward(message.id),
  };
  const actions = isOutgoing(message)
    ? [forward, move, trash]
    : [reply, forward, move, trash];

  const handleShowReport = (): void =>
    navigation.navigate('AttachmentPreview', {
      source: { type: 'report', messageId: message.id },
    });

  const handleShowMenu = (): void =>
    showMenu({
      title: message.subject,
      items: [
        { ...toggleRead, label: toggleRead.fullLabel ?? toggleRead.label },
        {
          icon: 'file-certificate-outline',
          label: t('messages.actions.report'),
          onPress: handleShowReport,
        },
      ],
    });

  return (
    <DetailFrame
      title={folderName}
      actions={actions}
      onShowMenu={handleShowMenu}
    >
      <MessageBody message={message} />
    </DetailFrame>
  );
}
