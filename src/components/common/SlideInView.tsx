import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION_MS } from '@/config/theme';

interface SlideInViewProps extends ViewProps {
  /** The vertical offset at the start: positive enters from below, and 0 only fades in. */
  initialOffset: number;
}

/** Animates on mount. Reanimated skips the animation when the system reduces motion. */
export function SlideInView({ initialOffset, style, ...viewProps }: SlideInViewProps) {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * initialOffset }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
