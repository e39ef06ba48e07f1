import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type PermissionState, useServices } from '@/services';

/** Asks for the camera the first time, and notices a change made in the system settings. */
export function useCameraPermission({ shouldAsk }: { shouldAsk: boolean }) {
  const { camera } = useServices();
  const [permission, setPermission] = useState<PermissionState>('undetermined');

  useEffect(() => {
    void camera
      .getPermission()
      .then((state) => (state === 'undetermined' && shouldAsk ? camera.requestPermission() : state))
      .then(setPermission);

    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void camera.getPermission().then(setPermission);
    });
    return () => subscription.remove();
  }, [camera, shouldAsk]);

  return { permission, requestPermission: () => void camera.requestPermission().then(setPermission) };
}
