import { type ReactNode, useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { useReducedMotion } from '@/lib/use-reduced-motion';
import { mergeClasses } from '@/theme/merge-classes';
import { type Tone, TONES } from '@/theme/tones';

/** Scales in when it mounts. */
export function StatusDisc({ tone, icon }: { tone: Tone; icon: IconName }): ReactNode {
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0.4));
  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, friction: 6, useNativeDriver: true });
    animation.start();
    return () => animation.stop();
  }, [scale]);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <View className={mergeClasses('rounded-full p-2.5', TONES[tone].tint)}>
        <View
          className={mergeClasses('h-16 w-16 items-center justify-center rounded-full', TONES[tone].fill)}
        >
          <Icon name={icon} size={36} color="on-primary" />
        </View>
      </View>
    </Animated.View>
  );
}
