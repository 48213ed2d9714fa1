import {useWindowDimensions} from 'react-native';

const MINIMUM_REGULAR_WIDTH = 360;

/** True on a small phone or with large text, where a row must give its width to the name. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MINIMUM_REGULAR_WIDTH;
}
