import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

interface TouchTargetProps extends Omit<PressableProps, 'style' | 'children' | 'aria-label'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a role and a label, and dims while pressed. */
export function TouchTarget({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchTargetProps): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
