import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { SheetLayout } from '../sheets/SheetLayout';

export function ShareBackHintSheet({
  onContinue,
}: {
  onContinue: () => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <SheetLayout
      title={t('attachments.hint.title')}
      text={t('attachments.hint.text')}
    >
      <Card>
        <ListRow
          leading={<Avatar icon="pencil-outline" />}
          title={t('attachments.hint.edit')}
        />
        <ListRow
          leading={<Avatar icon="share-variant-outline" />}
          title={t('attachments.hint.share')}
        />
        <ListRow
          leading={<Avatar icon="reply-outline" />}
          title={t('attachments.hint.attach')}
        />
      </Card>
      <Button label={t('attachments.hint.continue')} onPress={onContinue} />
    </SheetLayout>
  );
}
