import 'expo-router/entry';

import { startCompanions } from './src/store/companions';

startCompanions();
