import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALES } from '../../theme/typography';

const MIN_REGULAR_WIDTH = 300;

/** True when the system font is so large for this screen that words do not fit side-by-side columns. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MAX_FONT_SCALES.body) < MIN_REGULAR_WIDTH;
}
