import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ResetButton } from '../../components/mailboxes/ResetButton';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopSpacer } from '../../components/TopSpacer';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectStartFailure, startApp } from '../../reducers/accounts';

export function StartFailedScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectStartFailure) ?? 'unavailable';
  const areKeysLost = failure === 'keys_lost';

  return (
    <Screen
      header={<TopSpacer />}
      footer={
        <BottomBar>
          {areKeysLost && (
            <ResetButton variant="primary" label={t('mailboxes.setUpAgain')} />
          )}
          <Button
            variant={areKeysLost ? 'secondary' : 'primary'}
            label={t('common.retry')}
            onPress={() => void dispatch(startApp())}
          />
          {!areKeysLost && (
            <ResetButton variant="link" label={t('mailboxes.setUpAgain')} />
          )}
        </BottomBar>
      }
    >
      <ScrollBody>
        <EmptyState
          tone="danger"
          icon={areKeysLost ? 'key-alert-outline' : 'alert-circle-outline'}
          title={t(`onboarding.startFailed.${failure}.title`)}
          text={t(`onboarding.startFailed.${failure}.text`)}
        />
      </ScrollBody>
    </Screen>
  );
}
