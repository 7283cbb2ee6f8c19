import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { BIOMETRICS_ICONS } from '../../components/pin/biometricsIcons';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { showToast } from '../../components/Toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEnableBiometrics } from '../../hooks/useEnableBiometrics';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { disableBiometrics, selectLock } from '../../reducers/lock';

export function SecuritySection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const enableBiometrics = useEnableBiometrics();
  const showError = useErrorToast();
  const { biometricsKind, biometricsSetting } = useAppSelector(selectLock);
  const [isSwitching, setIsSwitching] = useState(false);

  const handleBiometricsChange = async (isEnabled: boolean): Promise<void> => {
    setIsSwitching(true);
    if (!isEnabled) {
      await dispatch(disableBiometrics()).catch(showError);
    } else if (!(await enableBiometrics())) {
      showToast({ text: t('unlock.biometrics.notEnabled'), isError: true });
    }
    setIsSwitching(false);
  };

  return (
    <>
      <SectionLabel label={t('settings.security')} />
      <Card>
        {biometricsKind && (
          <SwitchRow
            icon={BIOMETRICS_ICONS[biometricsKind]}
            title={t('unlock.biometrics.unlock')}
            value={biometricsSetting === 'on'}
            isDisabled={isSwitching}
            onValueChange={isEnabled => void handleBiometricsChange(isEnabled)}
          />
        )}
        <ListRow
          icon="dialpad"
          title={t('settings.changePin.title')}
          hasChevron
          onPress={() => navigation.navigate('ChangePin')}
        />
      </Card>
    </>
  );
}
