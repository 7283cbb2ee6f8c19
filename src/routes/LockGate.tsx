import { clsx } from 'clsx';
import { type ReactNode, useEffect, useState } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { SheetProvider } from '../components/sheets/SheetProvider';
import { UnlockScreen } from '../containers/Unlock/UnlockScreen';
import { useBackHandler } from '../hooks/useBackHandler';
import { IsCoveredContext } from '../hooks/useIsCovered';
import { useAppSelector } from '../hooks/useStore';
import { selectIsConcealed, selectIsLocked } from '../reducers/lock';
import { PrivacyCover } from './PrivacyCover';

function exitApp(): void {
  BackHandler.exitApp();
}

/**
 * Mounts `children` at the first unlock. A later lock hides them from eyes,
 * touch and screen readers but keeps them mounted, so that unlocking returns
 * to the same screen.
 */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useAppSelector(selectIsLocked);
  const isConcealed = useAppSelector(selectIsConcealed);
  const isCovered = isLocked || isConcealed;
  const [wasUnlocked, setWasUnlocked] = useState(false);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  useBackHandler(isLocked ? exitApp : undefined);
  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
    }
  }, [isLocked]);

  return (
    <>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        pointerEvents={isLocked ? 'none' : 'auto'}
        className={clsx('flex-1', isLocked && 'invisible')}
      >
        <IsCoveredContext value={isCovered}>
          {wasUnlocked && children}
        </IsCoveredContext>
      </View>
      {isLocked && (
        <View className="absolute inset-0 bg-surface">
          <SheetProvider>
            <UnlockScreen />
          </SheetProvider>
        </View>
      )}
      {isConcealed && !isLocked && <PrivacyCover />}
    </>
  );
}
