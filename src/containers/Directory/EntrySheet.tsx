import type { DirectoryEntry } from '@siegelpost/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { LabeledValue } from '../../components/LabeledValue';
import { CancelButton } from '../../components/sheets/CancelButton';
import { SheetLayout } from '../../components/sheets/SheetLayout';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsFavourite, setFavourite } from '../../reducers/directory';
import { formatAddress } from './address';
import type { SelectionStatus } from './useRecipientSelection';

/** In large text, the sheet's title may cut off a longer name. */
const MAX_TITLE_LENGTH = 40;

interface EntrySheetProps {
  accountId: string;
  entry: DirectoryEntry;
  status: SelectionStatus;
  onClose: (shouldToggle: boolean) => void;
}

export function EntrySheet({
  accountId,
  entry,
  status,
  onClose,
}: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const isFavourite = useAppSelector(state =>
    selectIsFavourite(state, accountId, entry.safeId),
  );

  const isNameLong = entry.name.length > MAX_TITLE_LENGTH;
  const address = formatAddress(entry);

  const toggleFavourite = (): void => {
    dispatch(setFavourite(accountId, entry, !isFavourite)).catch(showError);
  };

  return (
    <SheetLayout title={entry.name} text={t(`common.kinds.${entry.kind}`)}>
      {!entry.reachable && (
        <Callout
          tone="danger"
          icon="email-off-outline"
          text={t('directory.unreachableText', { name: entry.name })}
        />
      )}
      {entry.similar && (
        <Callout
          tone="attention"
          icon="approximately-equal"
          text={t('directory.similarText')}
        />
      )}
      <Card>
        {isNameLong && (
          <LabeledValue label={t('directory.fullName')} value={entry.name} />
        )}
        {entry.firm ? (
          <LabeledValue label={t('directory.firm')} value={entry.firm} />
        ) : null}
        {address ? (
          <LabeledValue label={t('directory.address')} value={address} />
        ) : null}
        <LabeledValue label={t('common.safeId')} value={entry.safeId} />
      </Card>
      {status === 'selectable' && (
        <Button label={t('directory.select')} onPress={() => onClose(true)} />
      )}
      {status === 'selected' && (
        <Button
          variant="secondary"
          label={t('directory.deselect')}
          onPress={() => onClose(true)}
        />
      )}
      <Button
        variant="secondary"
        icon={isFavourite ? 'star' : 'star-outline'}
        label={t(
          isFavourite ? 'directory.removeFavourite' : 'directory.addFavourite',
        )}
        onPress={toggleFavourite}
      />
      <CancelButton label={t('common.close')} onPress={() => onClose(false)} />
    </SheetLayout>
  );
}
