import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Spinner } from '../../components/Spinner';
import { Text } from '../../styles/Text';
import { useTheme } from '../../styles/ThemeProvider';

// The window is 260 wide with a corner radius of 24, and centred on the origin.
const WINDOW_PATH =
  'M-106-130h212a24 24 0 0 1 24 24v212a24 24 0 0 1-24 24h-212a24 24 0 0 1-24-24v-212a24 24 0 0 1 24-24z';
const BRACKET_PATH = 'M-130-82v-24a24 24 0 0 1 24-24h24';
const BRACKET_ANGLES = [0, 90, 180, 270];

/** Darkens the camera picture around a window with corner brackets. */
export function ScannerMask({
  isChecking,
}: {
  isChecking: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const outerPath = `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`;
  return (
    <View
      pointerEvents="none"
      onLayout={event => setSize(event.nativeEvent.layout)}
      className="absolute inset-0"
    >
      <View aria-hidden className="absolute inset-0">
        <Svg width={width} height={height}>
          <G transform={`translate(${width / 2} ${height / 2})`}>
            <Path
              d={outerPath + WINDOW_PATH}
              fill={colors.scrim}
              fillRule="evenodd"
            />
            {BRACKET_ANGLES.map(angle => (
              <Path
                key={angle}
                d={BRACKET_PATH}
                transform={`rotate(${angle})`}
                fill="none"
                stroke={colors.accent}
                strokeWidth={5}
                strokeLinecap="round"
              />
            ))}
          </G>
        </Svg>
      </View>
      <View className="absolute inset-x-4 top-1/2 mt-[148px] items-center">
        {isChecking ? (
          <Spinner color="white" />
        ) : (
          <Text weight="semibold" color="white" className="text-center">
            {t('onboarding.scanner.help')}
          </Text>
        )}
      </View>
    </View>
  );
}
