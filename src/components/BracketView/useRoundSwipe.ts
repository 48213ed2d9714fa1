import {usePanGesture} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
/** A release counts as the distance that its velocity would cover in this time. */
const PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const SLIDE_ANIMATION = {duration: 220};

/** The horizontal motion of the canvas. `onSwipe` receives 1 for the next round. */
export function useRoundSwipe(onSwipe: (direction: -1 | 1) => void) {
  const translation = useSharedValue(0);
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate: event => {
      'worklet';
      translation.set(event.translationX * DRAG_RATIO);
    },
    onDeactivate: event => {
      'worklet';
      translation.set(withTiming(0, SLIDE_ANIMATION));
      const distance =
        event.translationX + event.velocityX * PROJECTION_SECONDS;
      if (!event.canceled && Math.abs(distance) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
      }
    },
  });
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: translation.get()}],
  }));

  function slideFrom(distance: number) {
    translation.set(
      withSequence(
        withTiming(distance, {duration: 0}),
        withTiming(0, SLIDE_ANIMATION),
      ),
    );
  }

  return {gesture, slideStyle, slideFrom};
}
