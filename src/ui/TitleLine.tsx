import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING } from './theme/tokens';

const MIN_TITLE_WIDTH = 104;

/** Titles with `trailing` at their right, or below them where large text leaves too little width. */
export function TitleLine({ trailing, children }: PropsWithChildren<{ trailing?: ReactNode }>) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.line}>
      <View style={[styles.titles, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>{children}</View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: 'flex-end', maxWidth: '100%' },
});
