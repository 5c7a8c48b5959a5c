import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 1.6;
/** For headers and other bars that stay on screen, whose growth would displace the content. */
export const MAX_BAR_FONT_SCALE = 1.15;
/** Keeps a label in such a bar on one line. */
export const BAR_LABEL_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
};

/** At the default font size. */
const MIN_REGULAR_WIDTH = 340;

/** Returns the factor by which the phone's setting enlarges `Text`. */
export function useFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

/** True on a small phone or with large text, where content that shares a row must stack. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width / useFontScale() < MIN_REGULAR_WIDTH;
}
