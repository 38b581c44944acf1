// The library calls these components as plain functions, so the compiler must leave them alone.
'use no memo';

import type { ReactElement } from 'react';
import {
  FlexWidget,
  TextWidget,
  type FlexWidgetStyle,
  type TextWidgetStyle,
} from 'react-native-android-widget';

import type { WidgetContent } from '@/domain/widgets/content';
import { spacing } from '@/theme/metrics';

import { COLOURS, todayLink } from './style';

const line = (text: string, style: TextWidgetStyle, maxLines = 1): ReactElement | null =>
  text ? <TextWidget text={text} style={style} maxLines={maxLines} truncate="END" /> : null;

export function androidWidget(content: WidgetContent, withCountdown: boolean): ReactElement {
  const { heading, rows, message, countdownFigure, countdownCaption } = content;
  // The widget is drawn as one picture, so this is all that a screen reader gets.
  const spoken = [
    heading,
    ...rows.map(({ title, detail }) => `${title}, ${detail}`),
    message,
    withCountdown && `${countdownFigure} ${countdownCaption}`.trim(),
  ];
  return (
    <FlexWidget
      style={boxes.widget}
      clickAction="OPEN_URI"
      clickActionData={{ uri: todayLink() }}
      accessibilityLabel={spoken.filter(Boolean).join('. ')}
    >
      <FlexWidget style={boxes.sessions}>
        {line(heading, texts.note)}
        {rows.map(({ kind, title, detail }, place) => (
          <FlexWidget key={place} style={boxes.row}>
            <FlexWidget style={{ ...boxes.bar, backgroundColor: COLOURS[kind] }} />
            <FlexWidget>
              {line(title, texts.title)}
              {line(detail, texts.note)}
            </FlexWidget>
          </FlexWidget>
        ))}
        {line(message, rows.length ? texts.note : texts.title, 3)}
      </FlexWidget>
      {withCountdown && (
        <FlexWidget style={boxes.countdown}>
          {line(countdownFigure, texts.figure)}
          {line(countdownCaption, texts.note, 2)}
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

const boxes = {
  widget: {
    width: 'match_parent',
    height: 'match_parent',
    flexDirection: 'row',
    padding: spacing.md,
    borderRadius: 18,
    backgroundColor: COLOURS.ground,
  },
  sessions: { flex: 1, width: 0 },
  row: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
  bar: { width: 4, height: 30, borderRadius: 2, marginRight: spacing.sm },
  countdown: { height: 'match_parent', justifyContent: 'center', alignItems: 'flex-end' },
} satisfies Record<string, FlexWidgetStyle>;

const texts = {
  figure: { color: COLOURS.ink, fontSize: 36, fontWeight: '800' },
  title: { color: COLOURS.ink, fontSize: 14, fontWeight: '800' },
  note: { color: COLOURS.muted, fontSize: 12, fontWeight: '600' },
} satisfies Record<string, TextWidgetStyle>;
