import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { WatchApp } from './src/WatchApp';
import { wearDevice } from './src/device/wear';
import { createWrist } from './src/wrist';

const wrist = createWrist(wearDevice);

registerRootComponent(() => createElement(WatchApp, { wrist }));
