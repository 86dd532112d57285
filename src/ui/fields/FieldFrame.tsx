import type { ReactNode } from 'react';

import { Stack } from '../layout';
import { Text } from '../Text';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps) {
  return (
    <Stack gap="xs">
      {/* The control carries the label as its accessible name. */}
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" tone="late">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
