import { useState, type ReactElement } from 'react';

import { Sheet } from '@/components/ui';

import { ExerciseSearch, type SearchProps } from './ExerciseSearch';
import { OwnExerciseSheet } from './OwnExerciseSheet';

interface Props extends SearchProps {
  title: string;
  onClose: () => void;
}

/** Chooses an exercise, or adds one and chooses that. The caller closes it after `onPick`. */
export function ExercisePicker({ title, onClose, ...search }: Props): ReactElement {
  const [newName, setNewName] = useState<string>();
  if (newName !== undefined) {
    return (
      <OwnExerciseSheet
        name={newName}
        like={search.like}
        onSaved={search.onPick}
        onClose={() => setNewName(undefined)}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ExerciseSearch {...search} onAdd={setNewName} />
    </Sheet>
  );
}
