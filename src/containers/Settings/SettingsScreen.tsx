import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../models/navigation';
import { Text } from '../../styles/Text';
import { AppearanceSection } from './AppearanceSection';
import { MailboxesSection } from './MailboxesSection';
import { SecuritySection } from './SecuritySection';
import { StorageSection } from './StorageSection';

export function SettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation();
  const { config } = useServices();
  return (
    <Screen
      header={
        <Header
          title={t('settings.title')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <ScrollBody>
        <MailboxesSection />
        <SecuritySection />
        <AppearanceSection />
        <StorageSection />
        <Text size="xs" color="muted" className="text-center">
          {t('settings.version', { version: config.appVersion })}
        </Text>
      </ScrollBody>
    </Screen>
  );
}
