import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { TopSpacer } from '../../components/TopSpacer';
import type { ScreenProps } from '../../models/navigation';
import { Icon } from '../../styles/Icon';
import { Text } from '../../styles/Text';
import { CodeSourceHint } from './CodeSourceHint';
import { GlowingSeal } from './GlowingSeal';

const FEATURES = [
  { icon: 'qrcode-scan', textKey: 'onboarding.welcome.setUp' },
  { icon: 'cloud-off-outline', textKey: 'onboarding.welcome.offline' },
  { icon: 'lock-outline', textKey: 'onboarding.welcome.encrypted' },
] as const;

export function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      background="surface"
      header={<TopSpacer />}
      footer={
        <BottomBar>
          <Button
            label={t('mailboxes.add')}
            onPress={() => navigation.navigate('Scanner')}
          />
          <Text size="xs" color="muted" className="text-center">
            {t('onboarding.welcome.footnote')}
          </Text>
        </BottomBar>
      }
    >
      <ScrollBody>
        <GlowingSeal />
        <View className="gap-1">
          <Text size="lg" weight="bold" color="attention">
            {t('common.appName')}
          </Text>
          <Text
            role="heading"
            size="display"
            weight="bold"
            maxFontSizeMultiplier={1.5}
          >
            {t('onboarding.welcome.title')}
          </Text>
        </View>
        {FEATURES.map(({ icon, textKey }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <Icon name={icon} size={20} color="muted" />
            <Text size="base" color="muted" className="shrink">
              {t(textKey)}
            </Text>
          </View>
        ))}
        <View className="mt-2 rounded-2xl bg-canvas px-4 py-3">
          <CodeSourceHint />
        </View>
      </ScrollBody>
    </Screen>
  );
}
