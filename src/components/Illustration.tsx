import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Icon, type IconName } from '../styles/Icon';
import { useTheme } from '../styles/ThemeProvider';
import { type Tone, TONES } from '../styles/tones';

interface IllustrationProps {
  icon: IconName;
  tone: Tone;
}

/** Two documents with an icon where the seal would be. */
export function Illustration({ icon, tone }: IllustrationProps): ReactNode {
  const { colors } = useTheme();
  const page = {
    x: 38,
    y: 18,
    width: 64,
    height: 84,
    rx: 9,
    fill: colors.surface,
    stroke: colors.line,
    strokeWidth: 2,
  };
  return (
    <View aria-hidden>
      <Svg width={140} height={120} viewBox="0 0 140 120">
        <Circle cx={70} cy={60} r={58} fill={colors.inset} />
        <Rect {...page} transform="rotate(-11 62 100)" />
        <Rect {...page} />
        <Path
          d="M51 38h24M51 52h38M51 64h38M51 76h18"
          stroke={colors.line}
          strokeWidth={5}
          strokeLinecap="round"
        />
      </Svg>
      <View
        className={clsx(
          'absolute bottom-1 right-3 h-[52px] w-[52px] items-center justify-center rounded-full border-[3px] border-surface',
          TONES[tone].background,
        )}
      >
        <Icon name={icon} color={TONES[tone].color} />
      </View>
    </View>
  );
}
