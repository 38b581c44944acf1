import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { RestFace } from './faces/RestFace';
import { SetFace } from './faces/SetFace';
import { Key, Line } from './faces/parts';
import { notices, words } from './words';
import type { Wrist, WristView } from './wrist';

function CurrentFace({ wrist, face, now }: { wrist: Wrist } & WristView): ReactElement {
  switch (face.kind) {
    case 'set':
      return <SetFace set={face.set} onComplete={(reps) => wrist.complete(face.set, reps)} />;
    case 'rest':
      return <RestFace msLeft={face.endsAt - now} next={face.next} onSkip={wrist.skipRest} />;
    case 'finish':
      return (
        <>
          <Line look="accent">{words.allSets}</Line>
          <Line look="title" role="heading">
            {face.title}
          </Line>
          <Key main label={words.finish} onPress={wrist.finish} />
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

/** One face fills the dial. Skipping a set is rare, so it waits a scroll below. */
export function WatchApp({ wrist }: { wrist: Wrist }): ReactElement {
  useEffect(() => wrist.start(), [wrist]);
  const view = useStore(wrist.view);
  const [height, setHeight] = useState(0);
  const { face, unsentSets, settling } = view;
  return (
    <ScrollView
      // A new set starts at the top, with its own planned reps.
      key={face.kind === 'set' ? `${face.set.index} ${face.set.reps}` : face.kind}
      style={[styles.screen, settling && styles.settling]}
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <View style={[styles.dial, { minHeight: height }]}>
        <CurrentFace wrist={wrist} {...view} />
        {unsentSets > 0 && face.kind !== 'set' && (
          <Line look="note">{words.unsent(unsentSets)}</Line>
        )}
      </View>
      {face.kind === 'set' && (
        <View style={[styles.dial, styles.below]}>
          <Key label={words.skipSet} onPress={() => wrist.skipSet(face.set)} />
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: '#000000' },
  settling: { pointerEvents: 'none' },
  dial: { alignItems: 'center', justifyContent: 'center', gap: 4, paddingHorizontal: 16 },
  below: { paddingBottom: 40 },
});
