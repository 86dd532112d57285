import { NavigationContext } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedbackHost } from './feedback/FeedbackHost';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface ScreenProps {
  /** Without a title the screen has no header. */
  title?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Replaces the back button's default, which pops the stack. */
  onBack?: () => void;
  /** Pass false when the body is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Stays visible below the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  actions,
  onBack,
  isScrollable = true,
  footer,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The lock and onboarding screens render outside a navigator.
  const navigation = use(NavigationContext);
  const navigatorType = navigation?.getState().type;
  const popStack = navigatorType === 'stack' ? () => navigation?.goBack() : undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar covers the bottom inset.
    paddingBottom: navigatorType === 'tab' ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.page }]}>
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title === undefined ? null : (
          <ScreenHeader title={title} actions={actions} onBack={onBack ?? popStack} />
        )}
        {isScrollable ? (
          <ScrollBody style={styles.content}>{children}</ScrollBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <FeedbackHost />
        {footer ? (
          <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: SPACING.xl },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
