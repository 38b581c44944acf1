import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon, Tappable } from '@/components/ui';
import type { DaySession } from '@/domain/day/types';
import { size } from '@/theme';

import type { SessionDrag } from './sessionDrag';

interface Props {
  drag: SessionDrag;
  session: DaySession;
  label: string;
  onPress: () => void;
}

/** A mouse cannot mean to scroll, so it need not hold first. */
const hasMouse = (): boolean => Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;

/** Holding it drags the session, and tapping it does the same job without a drag. */
export function DragHandle({ drag, session, label, onPress }: Props): ReactElement {
  const pick = (): DaySession => session;
  const dragged = drag.gesture(pick);
  return (
    <GestureDetector
      gesture={hasMouse() ? Gesture.Race(dragged, drag.gesture(pick, true)) : dragged}
    >
      <View collapsable={false}>
        <Tappable
          aria-label={label}
          onPress={() => drag.unlessDragged(onPress)}
          style={styles.handle}
        >
          <Icon icon="reorder-three" size={24} ink="muted" />
        </Tappable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { width: size.touch, alignItems: 'center' },
});
