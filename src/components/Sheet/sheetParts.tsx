import {
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';

import {useStyles} from './styles';

// The library's own parts have English accessibility labels and the slider role.

export function Background({style}: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

export function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export function InertBackdrop({
  animatedIndex,
  style,
  children,
}: BottomSheetBackdropProps & {children?: ReactNode}) {
  const styles = useStyles();
  // The index runs from -1 (closed) to 0 (open).
  const fade = useAnimatedStyle(() => ({opacity: animatedIndex.get() + 1}));
  return (
    <Animated.View aria-hidden style={[style, styles.backdrop, fade]}>
      {children}
    </Animated.View>
  );
}

export function DismissingBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  const {close} = useBottomSheet();
  return (
    <InertBackdrop {...props}>
      <Pressable tabIndex={-1} onPress={() => close()} style={styles.root} />
    </InertBackdrop>
  );
}
