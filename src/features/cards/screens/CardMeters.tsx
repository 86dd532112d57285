import { compact } from 'es-toolkit';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWholeRupees } from '../../../model/money';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { CardSummary } from '../queries/listCardSummaries';
import type { WaiverProgress } from '../rules/waiver';

function Meter(props: ComponentProps<typeof ProgressBar>) {
  return (
    <View style={styles.meter}>
      <Text aria-hidden variant="caption" tone="muted">
        {props.label}
      </Text>
      <ProgressBar {...props} />
    </View>
  );
}

/** "₹4,200 unbilled · ₹95,800 available" */
function describeUsage({ dues, limitUsage: { availableAmount } }: CardSummary): string {
  const hasUnbilledSpend = dues.nextStatement !== null && dues.unbilledAmount > 0;
  return compact([
    hasUnbilledSpend && `${formatWholeRupees(dues.unbilledAmount)} unbilled`,
    availableAmount !== null && `${formatWholeRupees(availableAmount)} available`,
  ]).join(' · ');
}

function LimitMeter({ usedRatio, isShared }: { usedRatio: number; isShared: boolean }) {
  const label = `${Math.round(usedRatio * 100)}% of ${isShared ? 'shared limit' : 'limit'} used`;
  return <Meter label={label} fraction={usedRatio} tone="muted" />;
}

function WaiverMeter({ waiver }: { waiver: WaiverProgress }) {
  if (waiver.isWaived) return <Meter label="Fee waived" fraction={1} tone="moneyIn" />;
  return (
    <Meter
      label={`Fee waiver ${Math.floor(waiver.spendRatio * 100)}% reached`}
      fraction={waiver.spendRatio}
      markerFraction={waiver.elapsedRatio}
    />
  );
}

export function CardMeters({ card }: { card: CardSummary }) {
  const { waiver, limitPartnerNames } = card;
  const { usedRatio } = card.limitUsage;
  const usageText = usedRatio === null ? describeUsage(card) : '';
  return (
    <>
      {usageText ? (
        <Text variant="caption" tone="muted">
          {usageText}
        </Text>
      ) : null}
      {usedRatio !== null || waiver ? (
        <View style={styles.meters}>
          {usedRatio === null ? null : (
            <LimitMeter usedRatio={usedRatio} isShared={limitPartnerNames.length > 0} />
          )}
          {waiver ? <WaiverMeter waiver={waiver} /> : null}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  meters: { flexDirection: 'row', gap: SPACING.lg, paddingTop: SPACING.xs },
  meter: { flex: 1, gap: SPACING.xs, justifyContent: 'space-between' },
});
