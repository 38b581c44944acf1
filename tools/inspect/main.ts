// Prints what the training engine decides, as JSON lines.
import { InputProblem } from './output';

const USAGE =
  'Usage: inspect recovery FILE | inspect history FILE | inspect exercises | inspect plans | inspect predict < requests.jsonl | inspect build < requests.jsonl';

const COMMANDS = new Map<string, () => Promise<{ inspect: (args: string[]) => unknown }>>([
  ['recovery', () => import('./recovery')],
  ['exercises', () => import('./exercises')],
  ['history', () => import('./history')],
  ['plans', () => import('./plans')],
  ['predict', () => import('./predict')],
  ['build', () => import('./build')],
]);

async function main([name = '', ...args]: string[]): Promise<void> {
  const command = await COMMANDS.get(name)?.();
  if (!command) throw new InputProblem(USAGE);
  await command.inspect(args);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof InputProblem ? error.message : error);
  process.exitCode = 1;
});
