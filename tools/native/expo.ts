import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import { basename, join } from 'node:path';

export const ROOT = join(__dirname, '../..');

export type Platform = 'ios' | 'android';

export const textOf = (...path: string[]): string => readFileSync(join(...path), 'utf8');

export const filesIn = (folder: string, ending: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(ending))
    .map((file) => join(folder, file));

function run(script: string, app: string, args: string[], env = {}): string {
  return execFileSync(process.execPath, [join(ROOT, 'node_modules/expo/bin', script), ...args], {
    cwd: app,
    env: {
      ...process.env,
      ...env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
    },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'pipe'],
    maxBuffer: 64 * 1024 * 1024,
  });
}

/** The app's JavaScript for one platform, as text that can be searched. */
export function bundle(app: string, platform: Platform, scratch: string): string {
  const output = join(scratch, `${basename(app)}-${platform}`);
  run('cli', app, ['export', '--platform', platform, '--no-bytecode', '--output-dir', output]);
  return filesIn(output, '.js')
    .map((file) => textOf(file))
    .join('\n');
}

/** The script that runs inside the iOS widget's process, built as Xcode's build step builds it. */
export function widgetRuntime(app: string, scratch: string): string {
  const library = join(ROOT, 'node_modules/expo-widgets');
  const output = join(scratch, 'widget-runtime.js');
  const files = ['--entry-file', join(library, 'bundle/index.ts'), '--bundle-output', output];
  run(
    'cli',
    app,
    ['export:embed', '--platform', 'ios', '--dev', 'false', '--skip-server', ...files],
    {
      EXPO_OVERRIDE_METRO_CONFIG: join(library, 'metro.config.js'),
    },
  );
  return textOf(output);
}

const NOT_COPIED =
  /^(node_modules|dist|ios|android|\.expo|google-services\.json|GoogleService-Info\.plist)$/;

/** Prebuild writes into the app's folder, so it gets a copy that borrows the installed packages. */
export function copyApps(into: string): { mobile: string; wear: string } {
  for (const app of ['apps/mobile', 'apps/wear']) {
    cpSync(join(ROOT, app), join(into, app), {
      recursive: true,
      filter: (path) => !NOT_COPIED.test(basename(path)),
    });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(into, 'node_modules'));
  return { mobile: join(into, 'apps/mobile'), wear: join(into, 'apps/wear') };
}

/** Generates the native projects. It installs no pods and runs no Gradle. */
export function prebuild(app: string, platform: Platform | 'all'): void {
  run('cli', app, ['prebuild', '--no-install', '--platform', platform]);
}

/** The native libraries that a build would link, each with its source folder. */
export function linkedLibraries(app: string, platform: Platform): Map<string, string> {
  const ask = <Answer>(command: string): Answer =>
    JSON.parse(run('autolinking', app, [command, '--platform', platform, '--json']));
  const { dependencies } = ask<{ dependencies: Record<string, { root: string }> }>(
    'react-native-config',
  );
  const expoModules = ask<Record<string, { path: string }>>('search');
  return new Map([
    ...Object.entries(dependencies).map(([name, { root }]) => [name, root] as const),
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path] as const),
  ]);
}
