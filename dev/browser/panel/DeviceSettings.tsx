import type { ReactNode } from 'react';

import { systemSettings, updateSystemSettings } from '../systemSettings';
import { useObservableValue } from '../useObservableValue';
import { ChoiceRow, SwitchRow } from './rows';

interface DeviceSettingsProps {
  onLanguageChange: () => void;
}

export function DeviceSettings({
  onLanguageChange,
}: DeviceSettingsProps): ReactNode {
  const settings = useObservableValue(systemSettings);
  const isGerman = (settings.languageTag ?? navigator.language).startsWith(
    'de',
  );

  const changeLanguage = (languageTag: string): void => {
    updateSystemSettings({ languageTag });
    onLanguageChange();
  };

  return (
    <>
      <ChoiceRow
        icon="translate"
        label="Language"
        value={isGerman ? 'de' : 'en'}
        labelByValue={{ en: 'English', de: 'Deutsch' }}
        onChange={changeLanguage}
      />
      <SwitchRow
        icon="airplane"
        label="Offline"
        isOn={settings.isOffline}
        onChange={isOffline => updateSystemSettings({ isOffline })}
      />
      <SwitchRow
        icon="camera-outline"
        label="Camera permission"
        isOn={settings.isCameraAllowed}
        onChange={isCameraAllowed => updateSystemSettings({ isCameraAllowed })}
      />
      <SwitchRow
        icon="face-recognition"
        label="Biometrics"
        isOn={settings.biometricsKind !== null}
        onChange={isOn =>
          updateSystemSettings({ biometricsKind: isOn ? 'face' : null })
        }
      />
      <SwitchRow
        icon="database-alert-outline"
        label="Storage full"
        isOn={settings.isDiskFull}
        onChange={isDiskFull => updateSystemSettings({ isDiskFull })}
      />
    </>
  );
}
