import { useEffect } from 'react';

import { useSheets } from '../components/sheets/useSheets';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useStore';
import {
  selectHasIncomingFiles,
  selectIncomingFiles,
} from '../reducers/incomingFiles';

/** Asks where files go as soon as another app has shared them. */
export function useIncomingFilesRoute(hasMailRoutes: boolean): void {
  const navigation = useAppNavigation();
  const { dismissAllSheets } = useSheets();
  // A new batch can arrive while the previous one is still being attached.
  const batch = useAppSelector(state =>
    selectHasIncomingFiles(state) ? selectIncomingFiles(state) : null,
  );

  useEffect(() => {
    if (hasMailRoutes && batch) {
      dismissAllSheets();
      navigation.navigate('IncomingFiles');
    }
  }, [batch, dismissAllSheets, hasMailRoutes, navigation]);
}
