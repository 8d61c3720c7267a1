import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { LintelApp } from './src/LintelApp';
import { createNativeServices } from './src/services/device/createNativeServices';

const device = createNativeServices();

void preventAutoHideAsync();
// The previous process may have been terminated before it deleted its files.
device.clearTemporaryFiles();
registerRootComponent(() => <LintelApp device={device} />);
