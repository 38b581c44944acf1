import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Field, ListRow, Txt } from '@/components/ui';
import { allExercises, alternativesTo, type ExerciseInfo } from '@/domain/exercises/catalogue';
import { useExerciseRecords } from '@/hooks/useExercises';
import { exerciseName, exercisesMatching, exerciseTraits } from '@/i18n/phrases/exercises';

export interface SearchProps {
  /** The exercise being replaced, whose alternatives come first. */
  like?: string;
  /** Exercises not to offer. */
  except?: readonly string[];
  onPick: (exercise: string) => void;
}

interface Props extends SearchProps {
  /** The athlete's exercises, which come first when none is being replaced. */
  usual?: readonly ExerciseInfo[];
  /** Takes what was typed, as the new exercise's name. */
  onAdd: (name: string) => void;
}

export function ExerciseSearch(props: Props): ReactElement {
  const { like, usual = [], except = [], onPick, onAdd } = props;
  const { t } = useTranslation();
  const records = useExerciseRecords();
  const [query, setQuery] = useState('');
  const [showsAll, setShowsAll] = useState(false);
  const isOffered = ({ id }: ExerciseInfo): boolean => id !== like && !except.includes(id);
  const shortlist = (like ? alternativesTo(records, like) : usual).filter(isOffered);
  const isShortlist = shortlist.length > 0 && !query && !showsAll;
  const listed = isShortlist
    ? shortlist
    : exercisesMatching(allExercises(records).filter(isOffered), query);
  return (
    <>
      <Field
        label={t('exercises.picker.search')}
        value={query}
        autoCorrect={false}
        onChangeText={setQuery}
      />
      <Card
        title={t(`exercises.picker.${!isShortlist ? 'all' : like ? 'alternatives' : 'usual'}`)}
        aside={
          <Button
            kind="link"
            icon="add"
            label={t('exercises.picker.add')}
            onPress={() => onAdd(query)}
          />
        }
      >
        {listed.map((exercise) => (
          <ListRow
            key={exercise.id}
            title={exerciseName(exercise.id)}
            note={exerciseTraits(exercise)}
            onPress={() => onPick(exercise.id)}
          />
        ))}
        {listed.length === 0 && <Txt ink="muted">{t('exercises.picker.none')}</Txt>}
      </Card>
      {isShortlist && (
        <Button
          kind="outline"
          label={t('exercises.picker.showAll')}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
