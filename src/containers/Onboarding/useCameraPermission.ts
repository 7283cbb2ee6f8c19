import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Asks on mount, and notices a permission granted in the system settings. */
export function useCameraPermission(): CameraPermission {
  const { appLifecycle, camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission>('pending');

  useEffect(() => {
    void camera
      .requestPermission()
      .catch(() => false)
      .then(isGranted => setPermission(isGranted ? 'granted' : 'denied'));
    return appLifecycle.subscribe(state => {
      if (state === 'active' && camera.hasPermission()) {
        setPermission('granted');
      }
    });
  }, [appLifecycle, camera]);

  return permission;
}
