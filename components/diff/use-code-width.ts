import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const LEAST_WIDTH_FOR_SPLIT = 560;

/** The room that code has, known without waiting for a layout pass. */
export function useCodeWidth() {
  const window = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const width = window.width - left - right;
  return { width, fitsSplit: width >= LEAST_WIDTH_FOR_SPLIT };
}
