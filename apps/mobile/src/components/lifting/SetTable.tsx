import { memo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { byExercise } from '@/domain/lifting/sets';
import type { SetLine } from '@/domain/logging/setLines';
import { isSame } from '@/domain/records/diff';
import type { WeightUnit } from '@/domain/units/units';
import { t } from '@/i18n';
import { exerciseName, setName, setText } from '@/i18n/phrases/lifting';
import { radius, size, spacing, themedStyles } from '@/theme';

import { Card, Icon, IconButton, Tappable, Txt } from '../ui';

const MARKS = {
  done: { icon: 'checkmark-circle', ink: 'green' },
  current: { icon: 'radio-button-on', ink: 'coral' },
  open: { icon: 'ellipse-outline', ink: 'muted' },
  skipped: { icon: 'remove-circle-outline', ink: 'muted' },
} as const;

interface LineProps {
  line: SetLine;
  state: keyof typeof MARKS;
  unit: WeightUnit;
  onPick?: (line: Pick<SetLine, 'index' | 'place'>) => void;
}

/** Each save makes every line anew, so lines are compared by value, and only changed ones drawn. */
const Line = memo(function Line({ line, state, unit, onPick }: LineProps): ReactElement {
  const styles = useStyles();
  const { index, place } = line;
  const { name, figures, note } = wordsOf(line, unit);
  const style = [styles.line, state === 'current' && styles.current];
  const set = (
    <Txt
      as="strong"
      ink={state === 'done' || state === 'current' ? 'ink' : 'muted'}
      style={styles.figures}
    >
      {figures}
    </Txt>
  );
  const content = (
    <>
      <Icon {...MARKS[state]} />
      <Txt ink="grey" style={styles.name}>
        {name}
      </Txt>
      {note ? (
        <View style={styles.noted}>
          {set}
          <Txt as="note" style={styles.figures}>
            {note}
          </Txt>
        </View>
      ) : (
        set
      )}
    </>
  );
  if (!onPick) return <View style={style}>{content}</View>;
  const label = [name, figures, note, t(`lifting.logger.state.${state}`)]
    .filter(Boolean)
    .join(', ');
  return (
    <Tappable aria-label={label} onPress={() => onPick({ index, place })} style={style}>
      {content}
    </Tappable>
  );
}, isSame);

/** Stands for the sets of an exercise whose turn has not come. */
function FoldedLines(props: {
  lines: SetLine[];
  unit: WeightUnit;
  onOpen: () => void;
}): ReactElement {
  const { lines, unit, onOpen } = props;
  const styles = useStyles();
  const planned = lines.flatMap((line) => (line.planned?.optional ? [] : (line.planned ?? [])));
  const [top] = planned.sort((a, b) => b.kg - a.kg);
  return (
    <Tappable aria-expanded={false} onPress={onOpen} style={styles.line}>
      <Icon icon="chevron-down" ink="muted" />
      <Txt ink="grey" style={styles.name}>
        {t('lifting.logger.folded', { count: lines.length })}
      </Txt>
      <Txt as="strong" ink="muted" style={styles.figures}>
        {top && setText(top, unit)}
      </Txt>
    </Tappable>
  );
}

function OptionsButton(props: {
  exercise: string;
  onOptions: (exercise: string) => void;
}): ReactElement {
  const { exercise, onOptions } = props;
  return (
    <View style={useStyles().options}>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('gym.menu.open', { exercise: exerciseName(exercise) })}
        onPress={() => onOptions(exercise)}
      />
    </View>
  );
}

function wordsOf(line: SetLine, unit: WeightUnit): Record<'name' | 'figures' | 'note', string> {
  const { planned, done } = line;
  const shown = done ?? planned;
  const differs = done && planned && (done.reps !== planned.reps || done.kg !== planned.kg);
  const notes = [
    differs && t('lifting.logger.plannedShort', { set: setText(planned, unit) }),
    done?.rpe && t('lifting.logger.rpeValue', { rpe: done.rpe }),
    line.skipped && t('lifting.logger.skipped'),
  ];
  return {
    name: setName(line),
    figures: shown ? setText(shown, unit) : '',
    note: notes.filter(Boolean).join(' · '),
  };
}

interface Props extends Pick<LineProps, 'onPick'> {
  lines: SetLine[];
  currentIndex?: number;
  unit: WeightUnit;
  onOptions?: (exercise: string) => void;
}

const stateOf = ({ done, index, skipped }: SetLine, currentIndex?: number): LineProps['state'] =>
  done ? 'done' : index === currentIndex ? 'current' : skipped ? 'skipped' : 'open';

const ExerciseCard = memo(function ExerciseCard(
  props: Props & { exercise: string; folds: boolean },
): ReactElement {
  const { exercise, lines, currentIndex, unit, onPick, onOptions, folds } = props;
  const [isOpened, setOpened] = useState(false);
  const isFolded =
    folds && !isOpened && lines.every((line) => stateOf(line, currentIndex) === 'open');
  return (
    <Card
      title={exerciseName(exercise)}
      aside={onOptions && <OptionsButton exercise={exercise} onOptions={onOptions} />}
    >
      {isFolded ? (
        <FoldedLines lines={lines} unit={unit} onOpen={() => setOpened(true)} />
      ) : (
        <View>
          {lines.map((line) => (
            <Line
              key={`${line.role}${line.n}`}
              line={line}
              unit={unit}
              state={stateOf(line, currentIndex)}
              onPick={onPick}
            />
          ))}
        </View>
      )}
    </Card>
  );
}, isSame);

export function SetTable({ lines, currentIndex, ...shared }: Props): ReactElement {
  return (
    <>
      {byExercise(lines).map(([exercise, own]) => (
        <ExerciseCard
          key={exercise}
          exercise={exercise}
          lines={own}
          folds={currentIndex !== undefined && own.length > 1}
          currentIndex={own.find(({ index }) => index === currentIndex)?.index}
          {...shared}
        />
      ))}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tag,
  },
  current: { backgroundColor: palette.coral.tint },
  options: { margin: -spacing.md },
  name: { flex: 1 },
  noted: { flexShrink: 1, maxWidth: '60%' },
  figures: { flexShrink: 1, textAlign: 'right' },
}));
