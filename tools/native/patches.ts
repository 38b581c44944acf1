import { join } from 'node:path';

import { ROOT, textOf } from './expo';
import { hasAll, holds, type Finding } from './findings';

const STORAGE = '@react-native-async-storage/async-storage';
const WEAR = 'react-native-wear-connectivity/android/src/main/java/com/wearconnectivity';

const installed = (...path: string[]): string => textOf(join(ROOT, 'node_modules'), ...path);

/** The path that the installed Wear library sends to. */
export const wearMessagePath = (): string | undefined =>
  /String PATH = "(.*)";/.exec(installed(WEAR, 'WearConnectivityMessageClient.java'))?.[1];

/** The fixes in `patches`, as they are in the installed packages. */
export function checkPatches(): Finding[] {
  const database = 'android/src/main/java/com/reactnativecommunity/asyncstorage';
  const opening = /boolean ensureDatabase\(\).*?\n {2}}/s.exec(
    installed(STORAGE, database, 'ReactDatabaseSupplier.java'),
  );
  return [
    hasAll(
      'iOS storage: a value keeps its file when it shrinks or cannot be read',
      installed(STORAGE, 'ios/RNCAsyncStorage.mm'),
      [
        'RCTInlineValueThreshold && _manifest[key] != (id)kCFNull',
        'else if (![[NSFileManager defaultManager] fileExistsAtPath:filePath])',
      ],
    ),
    holds(
      'Android storage: a failed open deletes nothing',
      opening?.[0].includes('deleteDatabase') === false,
    ),
    holds(
      'Apple Watch: the session is activated again after a switch of watches',
      /sessionDidDeactivate:.*\n.*\n.*\n {2}\[session activateSession\]/.test(
        installed('react-native-watch-connectivity/ios/WatchConnectivity.mm'),
      ),
    ),
    hasAll(
      'Wear OS: the library fails once, needs no foreground service, and sends a payload',
      installed(WEAR, 'WearConnectivityModule.java') +
        installed(WEAR, 'WearConnectivityMessageClient.java'),
      [
        'if (connectedNodes == null) return;',
        'emitDeviceEvent("message"',
        'PATH, messageJSON.toString().getBytes(',
      ],
    ),
  ];
}
