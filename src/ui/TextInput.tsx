import { useState, type ReactNode, type Ref } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING, TEXT_VARIANTS, TOUCH_TARGET } from './theme/tokens';
import { useTheme } from './theme/useTheme';

export interface TextInputProps extends NativeTextInputProps {
  /** The accessible name. */
  label: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  ref?: Ref<NativeTextInput>;
}

/** A bordered input without a visible label. Forms use TextField. */
export function TextInput({
  label,
  leading,
  trailing,
  hasError,
  onFocus,
  onBlur,
  style,
  ...props
}: TextInputProps) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.outline;
  const borderColor = hasError ? colors.late : validBorderColor;
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        { borderColor, outlineColor: borderColor, backgroundColor: colors.surface },
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <NativeTextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.ink }, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS, borderWidth: 1 },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  leading: { marginLeft: SPACING.md, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: SPACING.md,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top' },
});
