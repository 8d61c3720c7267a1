import { ExpoRoot } from 'expo-router';

import { DeviceContext } from './hooks/useDevice';
import type { DeviceServices } from './services/device/DeviceServices';

const routes = require.context('../app');

export function LintelApp({ device }: { device: DeviceServices }) {
  return (
    <DeviceContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceContext>
  );
}
