import type { ReactNode } from 'react';

import type { Paise } from '../model/money';
import { Amount } from './Amount';
import { Block } from './layout';
import { Text } from './Text';
import type { Tone } from './theme/tokens';

interface HeadlineProps {
  label: string;
  /** An amount, or text such as "Not known yet" or "42 rows". */
  value: Paise | string;
  /** Pass false for a figure that keeps its paise, such as a claim. */
  isRounded?: boolean;
  tone?: Tone;
  caption?: string;
  children?: ReactNode;
}

/** A screen's one large figure. */
export function Headline({
  label,
  value,
  isRounded = true,
  tone,
  caption,
  children,
}: HeadlineProps) {
  return (
    <Block gap="xs">
      <Text variant="detail" tone="muted">
        {label}
      </Text>
      {typeof value === 'string' ? (
        <Text variant="figure" tone={tone}>
          {value}
        </Text>
      ) : (
        <Amount variant="figure" value={value} tone={tone} isRounded={isRounded} />
      )}
      {caption ? (
        <Text variant="detail" tone="muted">
          {caption}
        </Text>
      ) : null}
      {children}
    </Block>
  );
}
