import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsCovered } from './useIsCovered';

/** While `onBack` is defined, Android's back button calls it and nothing else. */
export function useBackHandler(onBack: (() => void) | undefined): void {
  const isCovered = useIsCovered();
  useEffect(() => {
    if (!onBack || isCovered || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onBack, isCovered]);
}
