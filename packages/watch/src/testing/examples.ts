import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = join(__dirname, '../../examples');

export const exampleNames = (type: 'briefing' | 'taps'): string[] =>
  readdirSync(FOLDER)
    .filter((file) => file.startsWith(type))
    .map((file) => file.replace('.json', ''));

export const exampleText = (name: string): string =>
  readFileSync(join(FOLDER, `${name}.json`), 'utf8');

export const example = (name: string) => JSON.parse(exampleText(name));
