import {useWindowDimensions} from 'react-native';

const MINIMUM_SIDE_BY_SIDE_WIDTH = 270;

/** True when the text is so large for the window's width that side-by-side texts must stack. */
export function useIsLargeText(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MINIMUM_SIDE_BY_SIDE_WIDTH;
}
