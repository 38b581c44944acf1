import type { LiftingProblem } from '@/domain/lifting/problems';
import { t } from '@/i18n';

import { exerciseName } from './exercises';

export const liftingProblemText = (problem: LiftingProblem): string =>
  t(`programs.problem.${problem.problem}`, {
    ...problem,
    name: 'exercise' in problem ? exerciseName(problem.exercise) : '',
  });
