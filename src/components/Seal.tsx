import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../styles/ThemeProvider';

const SCALLOP_COUNT = 16;
const SCALLOP_CENTERS = range(SCALLOP_COUNT).map(index => {
  const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
  return { cx: 50 + 40 * Math.sin(angle), cy: 50 - 40 * Math.cos(angle) };
});

/** The app's mark. */
export function Seal({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G fill={colors.accent}>
          <Circle cx={50} cy={50} r={42} />
          {SCALLOP_CENTERS.map((center, index) => (
            <Circle key={index} {...center} r={9.5} />
          ))}
        </G>
        <G
          fill="none"
          stroke={colors.black}
          strokeWidth={3.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={50} cy={50} r={34} strokeWidth={1.6} opacity={0.35} />
          <Rect x={30} y={36} width={40} height={28} rx={4.5} />
          <Path d="M32 39l18 14 18-14" />
        </G>
      </Svg>
    </View>
  );
}
