import { lazy, Suspense, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

export const BarCanvas = lazy(async () => ({ default: (await import('./canvases')).BarCanvas }));
export const LineCanvas = lazy(async () => ({ default: (await import('./canvases')).LineCanvas }));
export const DonutCanvas = lazy(async () => ({
  default: (await import('./canvases')).DonutCanvas,
}));

/** Fills its parent with a canvas after the first layout, so text never waits for Skia to load. */
export function DeferredCanvas({ children }: PropsWithChildren) {
  const [hasSize, setHasSize] = useState(false);
  return (
    <View
      aria-hidden
      onLayout={(event) => setHasSize(event.nativeEvent.layout.width > 0)}
      style={styles.canvas}
    >
      {hasSize ? <Suspense>{children}</Suspense> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
