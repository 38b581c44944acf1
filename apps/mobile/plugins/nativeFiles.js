const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** The package that each Kotlin file in `plugins/files` declares. */
const KOTLIN_PACKAGE = 'app.runninglifting.system';

/** Writes a file into a generated project. */
const withNativeFile = (config, platform, path, text) =>
  withDangerousMod(config, [
    platform,
    (mod) => {
      const file = join(mod.modRequest.platformProjectRoot, path);
      mkdirSync(dirname(file), { recursive: true });
      writeFileSync(file, text);
      return mod;
    },
  ]);

const withKotlinClass = (config, name) =>
  withNativeFile(
    config,
    'android',
    `app/src/main/java/${KOTLIN_PACKAGE.replaceAll('.', '/')}/${name}.kt`,
    readFileSync(require.resolve(`./files/${name}.kt`), 'utf8'),
  );

const named = (name, attributes) => ({ $: { 'android:name': name, ...attributes } });

/** Adds a component to the manifest's application, in place of any with the same name. */
function putComponent(application, tag, component) {
  const name = component.$['android:name'];
  const others = (application[tag] ?? []).filter((each) => each.$['android:name'] !== name);
  application[tag] = [...others, component];
}

module.exports = { KOTLIN_PACKAGE, named, putComponent, withKotlinClass, withNativeFile };
