import {useCallback, useEffect, useState} from 'react';
import {useServices} from '../../helpers/services';

export const useCameraPermission = () => {
  const {permissions, appLifecycle} = useServices();
  const [isDenied, setIsDenied] = useState(false);

  const requestPermission = useCallback(async () => {
    const isGranted = await permissions.requestPermission('camera');
    setIsDenied(!isGranted);
    return isGranted;
  }, [permissions]);

  // A check, not a request: on Android a prompt is itself a change of the app state.
  useEffect(
    () =>
      isDenied
        ? appLifecycle.onChange(async () =>
            setIsDenied(!(await permissions.isGranted('camera'))),
          )
        : undefined,
    [appLifecycle, isDenied, permissions],
  );

  return {isDenied, requestPermission};
};
