import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { formatCount } from '../../../model/money';
import { Divider } from '../../../ui/layout';
import { Row } from '../../../ui/Row';
import { SPACING } from '../../../ui/theme/tokens';
import { BackupAttentionRow } from '../../backup/screens/BackupAttentionRow';
import { BillAttentionRows } from '../../bills/screens/BillAttentionRows';
import { CardAttentionRows } from '../../cards/screens/CardAttentionRows';
import { ClaimAttentionRow } from '../../fee-audit/screens/ClaimAttentionRow';
import { getReviewCount } from '../../ledger/queries/getReviewCount';
import { PointsAttentionRows } from '../../rewards/screens/PointsAttentionRows';
import { SmsAttentionRows } from '../../sms/screens/SmsAttentionRows';

/** What needs the user's attention, most urgent first. Each feature supplies its own rows. */
export function AttentionRows() {
  return (
    <View role="region" aria-label="Needs attention" style={styles.region}>
      <Divider />
      <CardAttentionRows />
      <BillAttentionRows />
      <ReviewRow />
      <SmsAttentionRows />
      <ClaimAttentionRow />
      <PointsAttentionRows />
      <BackupAttentionRow />
    </View>
  );
}

function ReviewRow() {
  const navigation = useAppNavigation();
  const { data: reviewCount } = useDatabaseQuery(getReviewCount);
  if (!reviewCount) return null;
  return (
    <Row
      icon="inbox-arrow-down-outline"
      iconTone="accent"
      title={`${formatCount(reviewCount)} to review`}
      subtitle="New from your bank alerts"
      onPress={() => navigation.navigate('Review')}
    />
  );
}

const styles = StyleSheet.create({
  region: { marginTop: SPACING.sm },
});
