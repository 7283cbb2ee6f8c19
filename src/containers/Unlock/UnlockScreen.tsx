import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '../../components/Callout';
import { BIOMETRICS_ICONS } from '../../components/pin/biometricsIcons';
import { CurrentPinEntry } from '../../components/pin/CurrentPinEntry';
import { Screen } from '../../components/Screen';
import { TopSpacer } from '../../components/TopSpacer';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  selectLock,
  unlockWithBiometrics,
  unlockWithPin,
} from '../../reducers/lock';

export function UnlockScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { biometricsKind, biometricsSetting, isConcealed, timeoutCount } =
    useAppSelector(selectLock);
  const promptedTimeoutCountRef = useRef<number | null>(null);

  const promptForBiometrics = useCallback((): void => {
    void dispatch(
      unlockWithBiometrics({
        title: t('unlock.biometrics.promptTitle'),
        cancelLabel: t('unlock.biometrics.promptCancel'),
      }),
    );
  }, [dispatch, t]);

  // Once per timeout: the prompt conceals the app, so a cancel would reopen it.
  useEffect(() => {
    if (!isConcealed && promptedTimeoutCountRef.current !== timeoutCount) {
      promptedTimeoutCountRef.current = timeoutCount;
      promptForBiometrics();
    }
  }, [isConcealed, promptForBiometrics, timeoutCount]);

  const biometricsAction =
    biometricsSetting === 'on' && biometricsKind
      ? {
          icon: BIOMETRICS_ICONS[biometricsKind],
          label: t('unlock.biometrics.unlock'),
          onPress: promptForBiometrics,
        }
      : undefined;

  return (
    <Screen background="surface" header={<TopSpacer />}>
      <CurrentPinEntry
        title={t('unlock.title')}
        action={biometricsAction}
        onSubmit={pin => dispatch(unlockWithPin(pin))}
      >
        {biometricsSetting === 'enrolment_changed' && (
          <Callout
            isAlert
            tone="attention"
            icon="shield-alert-outline"
            title={t('unlock.biometrics.changedTitle')}
            text={t('unlock.biometrics.changedText')}
            className="self-stretch"
          />
        )}
      </CurrentPinEntry>
    </Screen>
  );
}
