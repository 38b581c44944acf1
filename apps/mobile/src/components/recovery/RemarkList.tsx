import type { ReactElement } from 'react';

import type { Remark } from '@/domain/recovery/remarks';
import { remarkWords } from '@/i18n/phrases/recovery';

import { Notice, type Glyph } from '../ui';

const GLYPHS: Record<Remark['kind'], Glyph> = {
  redStreak: 'bed-outline',
  veryLow: 'bed-outline',
  shortSleep: 'moon-outline',
  disagreement: 'swap-vertical-outline',
  slump: 'trending-down-outline',
};

export function RemarkList({ remarks }: { remarks: readonly Remark[] }): ReactElement {
  return (
    <>
      {remarks.map((remark) => (
        <Notice
          key={remark.kind}
          tone={remark.kind === 'disagreement' ? 'info' : 'warning'}
          glyph={GLYPHS[remark.kind]}
          {...remarkWords(remark)}
        />
      ))}
    </>
  );
}
