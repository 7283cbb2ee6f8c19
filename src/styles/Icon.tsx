import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo, type ReactNode } from 'react';

import type { ColorToken } from './colors';
import { useTheme } from './ThemeProvider';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'ink',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
});
