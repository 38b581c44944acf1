import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { WatchApp } from './src/WatchApp';
import { wearDevice } from './src/device/wear';
import { createWatchController } from './src/controller';

const controller = createWatchController(wearDevice);

registerRootComponent(() => createElement(WatchApp, { controller }));
