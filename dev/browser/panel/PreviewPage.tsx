import './previewPage.css';

import { mapKeys } from 'es-toolkit';
import { type ReactNode, useState } from 'react';

import sealUrl from '../../../server/src/transferPage/assets/seal.svg';
import { COLORS, type ColorScheme } from '../../../src/styles/colors';
import { resetBackendData } from '../controlClient';
import type { DeviceControls } from '../device/deviceControls';
import { DeviceFrame, type DeviceKind } from './DeviceFrame';
import { DeviceSettings } from './DeviceSettings';
import { eraseDevice } from './eraseDevice';
import { EventButtons } from './EventButtons';
import { LoginList } from './LoginList';
import { OtherApp } from './OtherApp';
import { ActionRow, ChoiceRow, Section } from './rows';

function getBrowserScheme(): ColorScheme {
  return matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}

/** A framed page takes its `prefers-color-scheme` from `color-scheme`. */
function getThemeStyle(scheme: ColorScheme): Record<string, string> {
  const variables = mapKeys(COLORS[scheme], (_color, token) => `--${token}`);
  return { ...variables, colorScheme: scheme };
}

export function PreviewPage(): ReactNode {
  const [deviceKind, setDeviceKind] = useState<DeviceKind>('phone');
  const [scheme, setScheme] = useState(getBrowserScheme);
  const [controls, setControls] = useState<DeviceControls>();
  const [launchCount, setLaunchCount] = useState(0);
  const [isResetting, setIsResetting] = useState(false);

  const restartApp = (): void => setLaunchCount(launchCount + 1);

  const resetEverything = async (): Promise<void> => {
    if (confirm('Erase the device and restore the sample mail?')) {
      setIsResetting(true);
      await Promise.all([eraseDevice(), resetBackendData()]);
      location.reload();
    }
  };

  return (
    <div className="preview" style={getThemeStyle(scheme)}>
      <DeviceFrame
        key={launchCount}
        kind={deviceKind}
        isPoweredOn={!isResetting}
        onLaunch={setControls}
      />
      <aside className="panel" aria-label="Preview controls">
        <h1>
          <img src={sealUrl} alt="" width={32} height={32} />
          Siegelpost <small>Browser preview</small>
        </h1>
        <Section title="Test logins">
          <LoginList />
        </Section>
        <Section title="Device">
          <ChoiceRow
            icon="tablet-cellphone"
            label="Size"
            value={deviceKind}
            labelByValue={{ phone: 'Phone', tablet: 'Tablet' }}
            onChange={setDeviceKind}
          />
          <ChoiceRow
            icon="theme-light-dark"
            label="Theme"
            value={scheme}
            labelByValue={{ light: 'Light', dark: 'Dark' }}
            onChange={setScheme}
          />
          <DeviceSettings onLanguageChange={restartApp} />
        </Section>
        <Section title="Events">
          {controls && <EventButtons controls={controls} />}
          <ActionRow
            icon="restart"
            label="Restart the app"
            onPress={restartApp}
          />
          <ActionRow
            icon="delete-outline"
            label="Reset device and mail"
            onPress={resetEverything}
          />
        </Section>
        <Section title="Other app">
          {controls && <OtherApp controls={controls} />}
        </Section>
      </aside>
    </div>
  );
}
