import 'expo-router/entry';

import { Platform } from 'react-native';
import { config } from 'zod';

import { startCompanions } from './src/store/companions';

// The page's content security policy forbids the code that zod would generate.
if (Platform.OS === 'web') config({ jitless: true });
startCompanions();
