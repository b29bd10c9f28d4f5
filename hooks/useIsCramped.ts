import { useWindowDimensions } from 'react-native';

/** The narrowest window, in points of normal text, that has room for two things side by side. */
const SIDE_BY_SIDE_WIDTH = 300;

/** True when the user's text size calls for one column. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SIDE_BY_SIDE_WIDTH;
}
