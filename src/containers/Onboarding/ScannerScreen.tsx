import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../models/navigation';
import { selectAccount } from '../../reducers/accounts';
import { CodeScanner } from './CodeScanner';
import { CodeSourceHint } from './CodeSourceHint';
import { useCameraPermission } from './useCameraPermission';

export function ScannerScreen({
  navigation,
  route,
}: ScreenProps<'Scanner'>): ReactNode {
  const { t } = useTranslation();
  const { camera } = useServices();
  const showError = useErrorToast();
  const permission = useCameraPermission();
  const replacedAccount = useAppSelector(state =>
    selectAccount(state, route.params?.replacedAccountId ?? null),
  );

  return (
    <Screen
      header={
        <Header
          title={t('onboarding.scanner.title')}
          subtitle={
            replacedAccount
              ? t('onboarding.scanner.replacing', {
                  name: replacedAccount.displayName,
                })
              : undefined
          }
          onBack={() => navigation.goBack()}
        />
      }
      footer={
        <BottomBar>
          <CodeSourceHint />
        </BottomBar>
      }
    >
      {permission === 'granted' && (
        <CodeScanner replacedAccountId={replacedAccount?.id} />
      )}
      {permission === 'denied' && (
        <ScrollBody>
          <EmptyState
            icon="camera-off-outline"
            title={t('onboarding.scanner.deniedTitle')}
            text={t('onboarding.scanner.deniedText')}
          >
            <Button
              label={t('onboarding.scanner.openSettings')}
              onPress={() => void camera.openSystemSettings().catch(showError)}
              className="self-stretch"
            />
          </EmptyState>
        </ScrollBody>
      )}
    </Screen>
  );
}
