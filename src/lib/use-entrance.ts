import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './use-reduced-motion';

const DURATION_MS = 240;

export function animateTo(value: Animated.Value, toValue: number): Animated.CompositeAnimation {
  const easing = Easing.out(Easing.cubic);
  const animation = Animated.timing(value, { toValue, duration: DURATION_MS, easing, useNativeDriver: true });
  animation.start();
  return animation;
}

/** Returns a value that eases from `fromValue` to `toValue` on mount. With reduced motion it starts at `toValue`. */
export function useEntrance(fromValue: number, toValue: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? toValue : fromValue));
  useEffect(() => {
    const animation = animateTo(value, toValue);
    return () => animation.stop();
  }, [value, toValue]);
  return value;
}
