import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatQuantity } from '../../../model/text';
import { Amount } from '../../../ui/Amount';
import { Row } from '../../../ui/Row';
import { listFlags } from '../queries/listFlags';
import { selectGroup, sumFlags } from '../rules/flags';

export function ClaimAttentionRow() {
  const navigation = useAppNavigation();
  const { data: flags = [] } = useDatabaseQuery(listFlags, useToday());
  const claims = selectGroup(flags, 'claims');
  if (claims.length === 0) return null;
  return (
    <Row
      icon="cash-refund"
      iconTone="accent"
      title="To claim back"
      subtitle={formatQuantity(claims.length, 'bank charge')}
      trailing={<Amount value={sumFlags(claims)} />}
      onPress={() => navigation.navigate('FeeAudit')}
    />
  );
}
