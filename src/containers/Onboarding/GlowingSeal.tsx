import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { Seal } from '../../components/Seal';
import { useTheme } from '../../styles/ThemeProvider';

/** Takes the height that the screen's texts leave. */
export function GlowingSeal(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden className="min-h-40 grow items-center justify-center">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id="glow">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.32} />
              <Stop offset={0.6} stopColor={colors.accent} stopOpacity={0.1} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill="url(#glow)" />
        </Svg>
      </View>
      <Seal size={144} />
    </View>
  );
}
