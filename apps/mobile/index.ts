import 'expo-router/entry';

import { Platform } from 'react-native';
import { config } from 'zod';

import { startCrashReports } from './src/services/crash';
import { startCompanions } from './src/store/companions';
import { answerWakeUps } from './src/store/wakeUps';

startCrashReports();
// The page's content security policy forbids the code that zod would generate.
if (Platform.OS === 'web') config({ jitless: true });
startCompanions();
answerWakeUps();
