import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { LintelApp } from './src/LintelApp';
import { createNativeServices } from './src/services/device/createNativeServices';

const device = createNativeServices();

void preventAutoHideAsync();
registerRootComponent(() => <LintelApp device={device} />);
