import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorToken } from '../styles/colors';
import { useTheme } from '../styles/ThemeProvider';

export function Spinner({
  color = 'muted',
}: {
  color?: ColorToken;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />
  );
}
