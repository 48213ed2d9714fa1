import {useEffect, useRef, useState} from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';

import {ROW_HEIGHT, type VerticalRange} from './geometry';

/** The mounted range moves in steps of this height, so most scroll events render nothing. */
const RANGE_STEP = 2 * ROW_HEIGHT;
const OVERSCAN_HEIGHT = 5 * ROW_HEIGHT;

/** Tracks and sets the scroll position. Offsets are measured from the top of the canvas. */
export function useCanvasScroll(headerHeight: number, viewportHeight: number) {
  const scrollRef = useRef<ScrollView>(null);
  const scrollY = useRef(0);
  const [stepIndex, setStepIndex] = useState(0);
  const [request, setRequest] = useState<{y: number; animated: boolean}>();

  // Runs after the render that gives the canvas its new height.
  useEffect(() => {
    if (request) {
      scrollRef.current?.scrollTo(request);
    }
  }, [request]);

  function trackPosition(y: number) {
    scrollY.current = y;
    setStepIndex(Math.floor(Math.max(y - headerHeight, 0) / RANGE_STEP));
  }

  function scrollToOffset(offset: number, animated: boolean) {
    const y = Math.max(offset + headerHeight, 0);
    setRequest({y, animated});
    if (!animated) {
      trackPosition(y);
    }
  }

  const mountedRange: VerticalRange = {
    top: stepIndex * RANGE_STEP - OVERSCAN_HEIGHT,
    bottom: stepIndex * RANGE_STEP + viewportHeight + OVERSCAN_HEIGHT,
  };

  return {
    scrollRef,
    mountedRange,
    scrollToOffset,
    /** Negative while part of the header is visible. */
    getOffset: () => scrollY.current - headerHeight,
    handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
      trackPosition(event.nativeEvent.contentOffset.y),
  };
}
