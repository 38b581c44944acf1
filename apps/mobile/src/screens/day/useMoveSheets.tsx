import { useState, type ReactElement } from 'react';

import type { MovePrompt } from '@/store/moves';

import { MoveConflictSheet } from '../move/MoveConflictSheet';
import { MoveSheet } from '../move/MoveSheet';

export interface MoveHandlers {
  onMove: (sessionId: string) => void;
  onQuestion: (question: MovePrompt | null) => void;
}

/** The page holds these sheets, since a moved session's card is gone while they are still open. */
export function useMoveSheets(): [ReactElement, MoveHandlers] {
  const [movingId, setMovingId] = useState<string | null>(null);
  const [question, setQuestion] = useState<MovePrompt | null>(null);
  const sheets = (
    <>
      {movingId && <MoveSheet sessionId={movingId} onClose={() => setMovingId(null)} />}
      {question && <MoveConflictSheet question={question} onClose={() => setQuestion(null)} />}
    </>
  );
  return [sheets, { onMove: setMovingId, onQuestion: setQuestion }];
}
