import './preview.css';

import { registerRootComponent } from 'expo';

import { LintelApp } from '@/LintelApp';

import { createBrowserServices } from './createBrowserServices';

const device = createBrowserServices();

registerRootComponent(() => <LintelApp device={device} />);
