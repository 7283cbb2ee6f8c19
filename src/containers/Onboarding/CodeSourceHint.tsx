import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { Text } from '../../styles/Text';

/** Not a link: the page is opened on a computer, whose screen the phone scans. */
export function CodeSourceHint(): ReactNode {
  const { t } = useTranslation();
  const { config } = useServices();
  const transferPageUrl = `${config.backendUrl}/transfer`;
  return (
    <View>
      <Text size="xs" color="muted" className="text-center">
        {t('onboarding.codeSource')}
      </Text>
      <Text selectable weight="bold" className="text-center">
        {transferPageUrl}
      </Text>
    </View>
  );
}
