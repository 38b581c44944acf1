import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { byExercise } from '@/domain/lifting/sets';
import type { SetLine } from '@/domain/logging/setLines';
import type { WeightUnit } from '@/domain/units/units';
import { t as phrase } from '@/i18n';
import { exerciseName, setName, setText } from '@/i18n/phrases/lifting';
import { radius, size, spacing, themedStyles } from '@/theme';

import { Card, Icon, IconButton, Tappable, Txt } from '../ui';

const MARKS = {
  done: { icon: 'checkmark-circle', ink: 'green' },
  current: { icon: 'radio-button-on', ink: 'coral' },
  open: { icon: 'ellipse-outline', ink: 'muted' },
  skipped: { icon: 'remove-circle-outline', ink: 'muted' },
} as const;

/** Plain values only, so that a line is drawn again only when it changes. */
interface LineProps {
  name: string;
  figures: string;
  note: string;
  state: keyof typeof MARKS;
  index?: number;
  place?: number;
  onPick?: (line: Pick<SetLine, 'index' | 'place'>) => void;
}

function Line({ name, figures, note, state, index, place, onPick }: LineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const style = [styles.line, state === 'current' && styles.current];
  const content = (
    <>
      <Icon {...MARKS[state]} />
      <Txt ink="grey" style={styles.name}>
        {name}
      </Txt>
      <View style={styles.figures}>
        <Txt as="strong" ink={state === 'done' || state === 'current' ? 'ink' : 'muted'}>
          {figures}
        </Txt>
        {note ? <Txt as="note">{note}</Txt> : null}
      </View>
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
}

function OptionsButton(props: {
  exercise: string;
  onOptions: (exercise: string) => void;
}): ReactElement {
  const { exercise, onOptions } = props;
  const { t } = useTranslation();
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

function wordsOf(line: SetLine, unit: WeightUnit): Pick<LineProps, 'name' | 'figures' | 'note'> {
  const { planned, done } = line;
  const shown = done ?? planned;
  const differs = done && planned && (done.reps !== planned.reps || done.kg !== planned.kg);
  const notes = [
    differs && phrase('lifting.logger.plannedShort', { set: setText(planned, unit) }),
    done?.rpe && phrase('lifting.logger.rpeValue', { rpe: done.rpe }),
    line.skipped && phrase('lifting.logger.skipped'),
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

export function SetTable({ lines, currentIndex, unit, onPick, onOptions }: Props): ReactElement {
  const stateOf = ({ done, index, skipped }: SetLine): LineProps['state'] =>
    done ? 'done' : index === currentIndex ? 'current' : skipped ? 'skipped' : 'open';
  return (
    <>
      {byExercise(lines).map(([exercise, own]) => (
        <Card
          key={exercise}
          title={exerciseName(exercise)}
          aside={onOptions && <OptionsButton exercise={exercise} onOptions={onOptions} />}
        >
          <View>
            {own.map((line) => (
              <Line
                key={`${line.role}${line.n}`}
                {...wordsOf(line, unit)}
                state={stateOf(line)}
                index={line.index}
                place={line.place}
                onPick={onPick}
              />
            ))}
          </View>
        </Card>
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
  figures: { flexShrink: 1, alignItems: 'flex-end' },
}));
