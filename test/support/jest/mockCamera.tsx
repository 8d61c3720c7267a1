// Replaces expo-camera in a test file. The permission hook is Expo's own.
import { createPermissionHook } from 'expo';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const PICTURE = { uri: 'file:///cache/Camera/picture.jpg', width: 3024, height: 4032 };

export const cameraSettings = { isGranted: true };

async function getPermission() {
  const granted = cameraSettings.isGranted;
  return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted, expires: 'never' };
}

export const useCameraPermissions = createPermissionHook({ getMethod: getPermission, requestMethod: getPermission });

export function CameraView({ ref, facing, onCameraReady }) {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => PICTURE }));
  useEffect(() => onCameraReady(), [onCameraReady]);
  return <View testID={`${facing}-camera`} />;
}
