import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { CurrentPinEntry } from '../../components/pin/CurrentPinEntry';
import { NewPinEntry } from '../../components/pin/NewPinEntry';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toast';
import type { AttemptResult } from '../../core/lock/attemptLimiter';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../models/navigation';
import { changePin, selectIsLocked, verifyPin } from '../../reducers/lock';

function ChangePinSteps({ onChanged }: { onChanged: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [verifiedPin, setVerifiedPin] = useState<string | null>(null);

  const handleCurrentPin = async (pin: string): Promise<AttemptResult> => {
    const result = await dispatch(verifyPin(pin));
    if (result === 'accepted') {
      setVerifiedPin(pin);
    }
    return result;
  };

  const handleNewPin = async (
    currentPin: string,
    newPin: string,
  ): Promise<void> => {
    if ((await dispatch(changePin(currentPin, newPin))) === 'accepted') {
      onChanged();
    } else {
      setVerifiedPin(null);
    }
  };

  return verifiedPin === null ? (
    <CurrentPinEntry
      title={t('settings.changePin.current')}
      onSubmit={handleCurrentPin}
    />
  ) : (
    <NewPinEntry
      title={t('settings.changePin.next')}
      onChosen={pin => handleNewPin(verifiedPin, pin)}
    />
  );
}

export function ChangePinScreen({
  navigation,
}: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation();
  const isLocked = useAppSelector(selectIsLocked);

  const handleChanged = (): void => {
    showToast({ text: t('settings.changePin.done') });
    navigation.goBack();
  };

  return (
    <Screen
      background="surface"
      header={
        <Header
          title={t('settings.changePin.title')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {/* Unmounted by a lock, so that a verified PIN does not outlast it. */}
      {!isLocked && <ChangePinSteps onChanged={handleChanged} />}
    </Screen>
  );
}
