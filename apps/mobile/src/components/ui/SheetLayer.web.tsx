import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { DoubleTapBlocker } from './doubleTap';
import type { SheetLayerProps } from './SheetLayer';

/** A browser's Modal holds the focus, and answers Escape. */
export function SheetLayer({ title, onBack, children }: SheetLayerProps): ReactElement {
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onBack}>
      {children}
      <DoubleTapBlocker />
    </Modal>
  );
}
