import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { BIOMETRICS_ICONS } from '../../components/pin/biometricsIcons';
import { ScrollBody } from '../../components/ScrollBody';
import type { BiometricsKind } from '../../device/biometrics';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useEnableBiometrics } from '../../hooks/useEnableBiometrics';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';

interface BiometricsOfferProps {
  kind: BiometricsKind;
  /** Called once biometrics are enabled or declined. */
  onDone: () => Promise<void>;
}

export function BiometricsOffer({
  kind,
  onDone,
}: BiometricsOfferProps): ReactNode {
  const { t } = useTranslation();
  const enableBiometrics = useEnableBiometrics();
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  useAnnouncement(t('onboarding.appPin.biometricsTitle'));

  const handleChoice = async (isAccepted: boolean): Promise<void> => {
    setIsBusy(true);
    setError(null);
    if (isAccepted && !(await enableBiometrics())) {
      setError(t('unlock.biometrics.notEnabled'));
    } else {
      await onDone().catch(() => setError(t('unlock.storageFailure')));
    }
    setIsBusy(false);
  };

  return (
    <>
      <ScrollBody>
        <View className="grow items-center justify-center gap-2 px-4">
          <View className="mb-4 h-32 w-32 items-center justify-center rounded-full bg-attention-tint">
            <Icon name={BIOMETRICS_ICONS[kind]} size={64} color="attention" />
          </View>
          <Text role="heading" size="xl" weight="bold" className="text-center">
            {t('onboarding.appPin.biometricsTitle')}
          </Text>
          <Text size="base" color="muted" className="text-center">
            {t(`onboarding.appPin.${kind}`)}
          </Text>
        </View>
      </ScrollBody>
      <BottomBar>
        <FieldError error={error} />
        <Button
          label={t('onboarding.appPin.useBiometrics')}
          isBusy={isBusy}
          onPress={() => void handleChoice(true)}
        />
        <Button
          variant="secondary"
          label={t('onboarding.appPin.skipBiometrics')}
          isDisabled={isBusy}
          onPress={() => void handleChoice(false)}
        />
      </BottomBar>
    </>
  );
}
