import { useEffect } from 'react';

import { useSheets } from '../components/sheets/useSheets';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppSelector } from '../hooks/useStore';
import { selectHasIncomingFiles } from '../reducers/incomingFiles';

/** Asks where files go as soon as another app has shared them. */
export function useIncomingFilesRoute(hasMailRoutes: boolean): void {
  const navigation = useAppNavigation();
  const { dismissAllSheets } = useSheets();
  const hasIncomingFiles = useAppSelector(selectHasIncomingFiles);

  useEffect(() => {
    if (hasMailRoutes && hasIncomingFiles) {
      dismissAllSheets();
      navigation.navigate('IncomingFiles');
    }
  }, [dismissAllSheets, hasIncomingFiles, hasMailRoutes, navigation]);
}
