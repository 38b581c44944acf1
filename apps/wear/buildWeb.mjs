// Builds the Wear OS screen for a browser. Serve the output at /watch/, beside the phone app.
import { copyFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

if (!process.argv[2]) throw new Error('Usage: node apps/wear/buildWeb.mjs OUTPUT_FOLDER');
const output = resolve(process.argv[2]);
const web = fileURLToPath(new URL('web', import.meta.url));

await build({
  entryPoints: [join(web, 'main.tsx')],
  outfile: join(output, 'watch.js'),
  bundle: true,
  minify: true,
  jsx: 'automatic',
  alias: { 'react-native': 'react-native-web' },
  define: { global: 'globalThis', 'process.env.NODE_ENV': '"production"' },
});
copyFileSync(join(web, 'index.html'), join(output, 'index.html'));
