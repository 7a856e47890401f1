import type { ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';

/** The visible part of a horizontal scroll view. */
export interface HorizontalViewport {
  width: number;
  scrollOffset: SharedValue<number>;
}

interface PinnedViewProps {
  viewport: HorizontalViewport;
  children: ReactNode;
}

/** Stays in `viewport` by moving with its scroll offset, on the UI thread. */
export function PinnedView({ viewport, children }: PinnedViewProps): ReactNode {
  const { width, scrollOffset } = viewport;
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));
  return <Animated.View style={[{ width }, offsetStyle]}>{children}</Animated.View>;
}
