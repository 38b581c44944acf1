import { create } from 'zustand';

import type { TypedLoad } from '@/domain/watch/watchLift';

/** The load last typed in the Lift Logger. The watch shows it too, until its set is done. */
export const useTypedLoad = create<{ typed?: TypedLoad }>(() => ({}));
