import { allRunPlans } from '@/data/runPlans';

import { InputProblem, printLine } from './output';

export function inspect(args: string[]): void {
  if (args.length > 0) throw new InputProblem('Usage: inspect plans');
  allRunPlans().forEach(printLine);
}
