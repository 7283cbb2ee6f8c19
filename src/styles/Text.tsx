import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const SIZE_CLASSES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  xl: 'text-xl',
  display: 'text-display',
};

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
  extrabold: 'font-extrabold',
};

const COLOR_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  surface: 'text-surface',
  attention: 'text-attention',
  danger: 'text-danger',
  success: 'text-success',
  info: 'text-info',
  black: 'text-black',
  white: 'text-white',
};

export const MAX_FONT_SCALE = 2;

export type TextColor = keyof typeof COLOR_CLASSES;

interface ThemedTextProps extends TextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  color?: TextColor;
}

export function Text({
  size = 'sm',
  weight = 'medium',
  color = 'ink',
  className,
  ...props
}: ThemedTextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        SIZE_CLASSES[size],
        WEIGHT_CLASSES[weight],
        COLOR_CLASSES[color],
        className,
      )}
      {...props}
    />
  );
}
