import { createContext, useContext, type PropsWithChildren } from 'react';

import { MAX_FONT_SCALE } from '@/constants/theme';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE.text);

/** Wraps a part that does not scroll, and limits its text size to leave room for the content. */
export function FixedArea({ children }: PropsWithChildren) {
  return <MaxFontScaleContext value={MAX_FONT_SCALE.fixedArea}>{children}</MaxFontScaleContext>;
}

/** Returns `limit`, or the lower limit of an enclosing FixedArea. */
export function useMaxFontScale(limit: number): number {
  return Math.min(limit, useContext(MaxFontScaleContext));
}
