import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { getTranslucentColor } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface TouchableProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress?: () => unknown;
  /** The colour of the content, from which the pressed state's overlay is derived. */
  contentColor?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every pressable control: a button role, a pressed state and a disabled state. */
export function Touchable({ onPress, contentColor, style, children, ...props }: TouchableProps) {
  const { colors } = useTheme();
  const backgroundColor = getTranslucentColor(contentColor ?? colors.ink);
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => void onPress?.()}
      style={[styles.container, props.disabled && styles.disabled, style]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed ? <View style={[styles.overlay, { backgroundColor }]} /> : null}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  disabled: { opacity: 0.45 },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
