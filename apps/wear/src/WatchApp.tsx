import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Face } from './face';
import { RestFace } from './faces/RestFace';
import { RunFace } from './faces/RunFace';
import { SetFace } from './faces/SetFace';
import { Dial, WatchButton, Line } from './faces/parts';
import { notices, strings } from './strings';
import type { WatchController } from './controller';

interface Props {
  controller: WatchController;
  face: Exclude<Face, { kind: 'set' }>;
  now: number;
}

function BetweenSets({ controller, face, now }: Props): ReactElement {
  switch (face.kind) {
    case 'rest':
      return <RestFace msLeft={face.endsAt - now} next={face.next} onSkip={controller.skipRest} />;
    case 'finish':
      return (
        <>
          <Line look="accent">{strings.allSets}</Line>
          <Line look="title" role="heading">
            {face.title}
          </Line>
          <WatchButton main label={strings.finish} onPress={controller.finish} />
        </>
      );
    case 'notice':
      return (
        <>
          <Line look="title" role="heading">
            {notices[face.notice].title}
          </Line>
          <Line look="note">{notices[face.notice].body}</Line>
        </>
      );
  }
}

function AlarmQuestion({ onAnswer }: { onAnswer: (allow: boolean) => void }): ReactElement {
  return (
    <>
      <Line look="title" role="heading">
        {strings.alarms}
      </Line>
      <Line look="note">{strings.alarmsWhy}</Line>
      <WatchButton main label={strings.allow} onPress={() => onAnswer(true)} />
      <WatchButton label={strings.notNow} onPress={() => onAnswer(false)} />
    </>
  );
}

/** One face fills the dial, and each run another. */
export function WatchApp({ controller }: { controller: WatchController }): ReactElement {
  useEffect(() => controller.start(), [controller]);
  const { face, now, unsentSets, settling, runs, runsFirst, asksForAlarms } = useStore(
    controller.view,
  );
  const [height, setHeight] = useState(0);
  const hasLift = face.kind !== 'notice';
  const runFaces = runs.map((run, index) => (
    <RunFace key={index} run={run} height={height} aboveLift={runsFirst && hasLift} />
  ));
  const mainFace =
    face.kind === 'set' ? (
      <SetFace
        set={face.set}
        unit={face.unit}
        height={height}
        onComplete={controller.complete}
        onSkip={controller.skipSet}
      />
    ) : (
      <Dial height={height}>
        <BetweenSets controller={controller} face={face} now={now} />
        {unsentSets > 0 && <Line look="note">{strings.unsent(unsentSets)}</Line>}
      </Dial>
    );
  return (
    <ScrollView
      // A new set starts at the top, with its own reps and load.
      key={face.kind === 'set' ? `${face.set.index} ${face.set.reps} ${face.set.kg}` : face.kind}
      style={[styles.screen, settling && styles.settling]}
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {asksForAlarms ? (
        <Dial height={height}>
          <AlarmQuestion onAnswer={controller.answerAlarms} />
        </Dial>
      ) : (
        <>
          {runsFirst && runFaces}
          {mainFace}
          {!runsFirst && runFaces}
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#000000' },
  settling: { pointerEvents: 'none' },
});
