import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewPinEntry } from '../../components/pin/NewPinEntry';
import { Screen } from '../../components/Screen';
import { TopSpacer } from '../../components/TopSpacer';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectLock, setUpPin } from '../../reducers/lock';
import { BiometricsOffer } from './BiometricsOffer';

/** Saving the PIN ends this phase of the app, so the offer comes before it. */
export function AppPinSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { biometricsKind } = useAppSelector(selectLock);
  const [chosenPin, setChosenPin] = useState<string | null>(null);

  const handleChosen = async (pin: string): Promise<void> => {
    if (biometricsKind) {
      setChosenPin(pin);
    } else {
      await dispatch(setUpPin(pin));
    }
  };

  return (
    <Screen background="surface" header={<TopSpacer />}>
      {chosenPin !== null && biometricsKind ? (
        <BiometricsOffer
          kind={biometricsKind}
          onDone={() => dispatch(setUpPin(chosenPin))}
        />
      ) : (
        <NewPinEntry
          title={t('onboarding.appPin.title')}
          onChosen={handleChosen}
        />
      )}
    </Screen>
  );
}
