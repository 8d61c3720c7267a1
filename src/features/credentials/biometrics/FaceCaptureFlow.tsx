import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { CameraDeniedSheet } from './CameraDeniedSheet';
import { ConsentSheet } from './ConsentSheet';
import { FaceCaptureModal, type FaceCaptureProps } from './FaceCaptureModal';

/** Requests the permission on mount, and reads it again whenever the app returns from Settings. */
function useRequestedCameraPermission() {
  const [permission, , readPermission] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => subscription.remove();
  }, [readPermission]);
  return permission;
}

/** Permission, then consent, then the camera: nobody is asked to consent to a photo that cannot be taken. */
export function FaceCaptureFlow({ hasConsent, ...captureProps }: FaceCaptureProps & { hasConsent: boolean }) {
  const { holderName, onClose } = captureProps;
  const permission = useRequestedCameraPermission();
  const [isConsentGiven, setIsConsentGiven] = useState(hasConsent);

  if (!permission) return null;
  if (!permission.granted) return <CameraDeniedSheet onClose={onClose} />;
  if (!isConsentGiven) {
    return (
      <ConsentSheet type="face" holderName={holderName} onConsent={() => setIsConsentGiven(true)} onClose={onClose} />
    );
  }
  return <FaceCaptureModal {...captureProps} />;
}
