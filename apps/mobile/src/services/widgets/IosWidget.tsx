'use no memo';

import { Capsule, HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetContent } from '@/domain/widgets/content';

import type { COLOURS } from './style';

/** Both are absent while iOS draws its placeholder. */
export interface IosWidgetProps {
  content?: WidgetContent;
  look?: typeof COLOURS & { link: string };
}

/** This runs as text in the widget's own process, so it can use nothing but its props and the kit. */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const { content, look } = props;
  if (!content || !look)
    return <VStack modifiers={[containerBackground('clear', 'widget')]}>{null}</VStack>;

  const line = (text: string, size: number, colour: string, lines: number) =>
    text ? (
      <Text
        modifiers={[
          font({ size, weight: colour === look.ink ? 'heavy' : 'semibold' }),
          foregroundStyle(colour),
          lineLimit(lines),
          minimumScaleFactor(0.75),
        ]}
      >
        {text}
      </Text>
    ) : null;

  return (
    <HStack modifiers={[containerBackground(look.ground, 'widget'), widgetURL(look.link)]}>
      <VStack alignment="leading" spacing={6}>
        {line(content.heading, 12, look.muted, 1)}
        {content.rows.map((row, place) => (
          <HStack key={place} spacing={8}>
            <Capsule
              modifiers={[foregroundStyle(look[row.kind]), frame({ width: 4, height: 30 })]}
            />
            <VStack alignment="leading" spacing={0}>
              {line(row.title, 14, look.ink, 1)}
              {line(row.detail, 12, look.muted, 1)}
            </VStack>
          </HStack>
        ))}
        {line(content.message, content.rows.length ? 12 : 16, look.ink, 3)}
        <Spacer minLength={0} />
      </VStack>
      <Spacer minLength={0} />
      {environment.widgetFamily === 'systemMedium' ? (
        <VStack alignment="trailing" spacing={0}>
          {line(content.countdownFigure, 36, look.ink, 1)}
          {line(content.countdownCaption, 12, look.muted, 2)}
        </VStack>
      ) : null}
    </HStack>
  );
}
