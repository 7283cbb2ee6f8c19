import { type ReactNode, useEffect, useSyncExternalStore } from 'react';

import { CrashBoundary } from '../components/CrashBoundary';
import { SheetProvider } from '../components/sheets/SheetProvider';
import { StartFailedScreen } from '../containers/Onboarding/StartFailedScreen';
import { DeviceTimeZoneContext } from '../hooks/useFormats';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { selectAppPhase, startApp } from '../reducers/accounts';
import { listClosed } from '../reducers/selection';
import { selectThemePreference } from '../reducers/settings';
import { ThemeProvider } from '../styles/ThemeProvider';
import { LockGate } from './LockGate';
import { Navigation } from './Navigation';
import { PrivacyCover } from './PrivacyCover';

function PhaseContent(): ReactNode {
  const phase = useAppSelector(selectAppPhase);
  if (phase === 'starting') {
    return <PrivacyCover />;
  }
  if (phase === 'startFailed') {
    return (
      <SheetProvider>
        <StartFailedScreen />
      </SheetProvider>
    );
  }
  return (
    <LockGate>
      <Navigation />
    </LockGate>
  );
}

export function Root(): ReactNode {
  const dispatch = useAppDispatch();
  const { appLifecycle, crashReporter, locale } = useServices();
  const themePreference = useAppSelector(selectThemePreference);
  const timeZone = useSyncExternalStore(
    listener => appLifecycle.subscribe(listener),
    () => locale.getTimeZone(),
  );

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  return (
    <ThemeProvider preference={themePreference}>
      <CrashBoundary
        onCrash={error => crashReporter.reportCrash(error)}
        onRecover={() => dispatch(listClosed())}
      >
        <DeviceTimeZoneContext value={timeZone}>
          <PhaseContent />
        </DeviceTimeZoneContext>
      </CrashBoundary>
    </ThemeProvider>
  );
}
