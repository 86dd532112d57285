import { StyleSheet } from 'react-native';

import { formatRupees, formatWholeRupees, type Paise } from '../model/money';
import { Text } from './Text';
import type { TextVariant, Tone } from './theme/tokens';

interface AmountProps {
  value: Paise;
  variant?: TextVariant;
  tone?: Tone;
  /** Rounds to the rupee, for summaries. */
  isRounded?: boolean;
  /** Adds a plus sign and the money-in colour. */
  isCredit?: boolean;
}

/** An amount in tabular digits. It never shrinks or truncates: its neighbours wrap instead. */
export function Amount({ value, variant = 'heading', tone, isRounded, isCredit }: AmountProps) {
  const text = isRounded ? formatWholeRupees(value) : formatRupees(value);
  return (
    <Text variant={variant} tone={tone ?? (isCredit ? 'moneyIn' : 'ink')} style={styles.amount}>
      {isCredit && value > 0 ? `+${text}` : text}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
