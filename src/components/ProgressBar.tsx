import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  label: string;
  value: number;
  total: number;
}

export function ProgressBar({
  label,
  value,
  total,
}: ProgressBarProps): ReactNode {
  const percent = total > 0 ? clamp(Math.round((value / total) * 100), 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 self-stretch overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full bg-info"
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
