import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { ScrollBody } from '../../components/ScrollBody';
import { useIsCovered } from '../../hooks/useIsCovered';
import { useServices } from '../../hooks/useServices';
import { ScannerMask } from './ScannerMask';
import { ScanNotice } from './ScanNotice';
import { useCodeScan } from './useCodeScan';

/** The camera picture with its overlays. Needs the camera permission. */
export function CodeScanner({
  replacedAccountId,
}: {
  replacedAccountId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { ScannerView } = useServices().camera;
  const isFocused = useIsFocused();
  const isCovered = useIsCovered();
  const { status, handleCode, repeatCheck } = useCodeScan(replacedAccountId);
  const [isUnavailable, setIsUnavailable] = useState(false);

  if (isUnavailable) {
    return (
      <ScrollBody>
        <EmptyState
          tone="danger"
          icon="camera-off-outline"
          title={t('onboarding.scanner.unavailableTitle')}
          text={t('onboarding.scanner.unavailableText')}
          onRetry={() => setIsUnavailable(false)}
        />
      </ScrollBody>
    );
  }
  return (
    <View className="flex-1 overflow-hidden bg-black">
      <ScannerView
        isActive={isFocused && !isCovered}
        onCodeScanned={handleCode}
        onUnavailable={() => setIsUnavailable(true)}
      />
      <ScannerMask isChecking={status.type === 'checking'} />
      <View
        pointerEvents="box-none"
        className="absolute top-0 w-full max-w-[520px] self-center p-4"
      >
        <ScanNotice status={status} onRepeatCheck={repeatCheck} />
      </View>
    </View>
  );
}
