import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';

const ZOOM_FACTOR = 1.5;

interface ZoomButtonsProps {
  /** Multiplies the current scale by `factor`. */
  onZoom: (factor: number) => void;
}

export function ZoomButtons({ onZoom }: ZoomButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="absolute bottom-4 right-4 flex-row rounded-full border border-line bg-surface">
      <IconButton
        icon="minus"
        iconSize={20}
        label={t('attachments.preview.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="plus"
        iconSize={20}
        label={t('attachments.preview.zoomIn')}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
    </View>
  );
}
