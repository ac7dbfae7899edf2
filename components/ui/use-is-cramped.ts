import { useWindowDimensions } from 'react-native';

/** A screen this wide holds about 30 letters a line at the ordinary text size. */
const LEAST_WIDTH = 260;

/** Whether text is so large for this screen that a row should stack its parts and drop its ornaments. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_WIDTH;
}
