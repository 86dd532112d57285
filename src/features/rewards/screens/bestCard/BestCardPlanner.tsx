import { type } from 'arktype';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../../../hooks/useToday';
import type { Category } from '../../../../model/categories';
import { amountInput, formatAmountInput } from '../../../../model/inputs';
import { ZERO_PAISE } from '../../../../model/money';
import { FieldFrame } from '../../../../ui/fields/FieldFrame';
import { Block } from '../../../../ui/layout';
import { Text } from '../../../../ui/Text';
import { TextInput } from '../../../../ui/TextInput';
import { SPACING } from '../../../../ui/theme/tokens';
import {
  rankCandidates,
  resolvePurchase,
  type CandidateCard,
  type PlannedPurchase,
} from '../../rules/rankCandidates';
import { MissedRewardsRow } from '../value/MissedRewardsRow';
import { CardRanking } from './CardRanking';
import { PayeeButton, type Payee } from './PayeeButton';
import { PurchaseChips } from './PurchaseChips';

// Ranks the cards before an amount is typed.
const EXAMPLE_AMOUNT = '1,000';

interface BestCardPlannerProps {
  candidates: readonly CandidateCard[];
  categories: readonly Category[];
  initialPayee?: Payee;
}

export function BestCardPlanner({ candidates, categories, initialPayee }: BestCardPlannerProps) {
  const today = useToday();
  const [amountText, setAmountText] = useState(formatAmountInput(initialPayee?.amount ?? null));
  const [selection, setSelection] = useState<Omit<PlannedPurchase, 'amount'>>(
    initialPayee ?? { category: 'dining' },
  );

  const amount = amountInput(amountText.trim() || EXAMPLE_AMOUNT);
  const amountError = amount instanceof type.errors ? amount.summary : undefined;
  const purchase = resolvePurchase(
    { ...selection, amount: amount instanceof type.errors ? ZERO_PAISE : amount },
    today,
  );
  const comparableCardCount = candidates.filter(({ card }) => card.rules.length > 0).length;

  function selectPayee(payee: Payee | null) {
    setSelection(
      payee ? { ...payee, isAbroad: selection.isAbroad } : { ...selection, merchant: '' },
    );
    if (payee?.amount) setAmountText(formatAmountInput(payee.amount));
  }

  return (
    <>
      <Block>
        <View style={[styles.columns, amountError ? null : styles.bottomAligned]}>
          <View style={styles.column}>
            <FieldFrame label="Amount" error={amountError}>
              <TextInput
                label="Amount"
                inputMode="decimal"
                placeholder={EXAMPLE_AMOUNT}
                leading={
                  <Text aria-hidden tone="muted">
                    ₹
                  </Text>
                }
                value={amountText}
                hasError={amountError !== undefined}
                onChangeText={setAmountText}
              />
            </FieldFrame>
          </View>
          <View style={styles.column}>
            <PayeeButton merchant={purchase.merchant} onSelect={selectPayee} />
          </View>
        </View>
      </Block>
      <PurchaseChips
        purchase={purchase}
        categories={categories}
        onChange={(changes) => setSelection({ ...selection, ...changes })}
      />
      {amountError ? null : (
        <CardRanking
          ranking={rankCandidates(candidates, purchase, categories)}
          amount={purchase.amount}
        />
      )}
      {comparableCardCount > 1 ? <MissedRewardsRow /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: SPACING.md },
  // Keeps the two boxes level when large text wraps one label.
  bottomAligned: { alignItems: 'flex-end' },
  column: { flex: 1 },
});
