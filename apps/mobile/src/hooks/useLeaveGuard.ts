import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** The athlete tried to leave, by any route: ask whether to drop what was typed. */
  asking: boolean;
  discard: () => void;
  stay: () => void;
  /** Leaves with no question, after a save. */
  leave: (navigate: () => void) => void;
}

export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [held, setHeld] = useState<{ go: () => void }>();

  usePreventRemove(unsaved, ({ data }) => {
    const go = (): void => navigation.dispatch(data.action);
    if (allowed.current) go();
    else setHeld({ go });
  });

  return {
    asking: !!held,
    stay: () => setHeld(undefined),
    discard() {
      setHeld(undefined);
      held?.go();
    },
    leave(navigate) {
      allowed.current = true;
      navigate();
    },
  };
}
