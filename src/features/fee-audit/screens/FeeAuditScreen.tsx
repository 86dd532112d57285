import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatRupees, sumPaise } from '../../../model/money';
import { formatQuantity } from '../../../model/text';
import { Button } from '../../../ui/Button';
import { Headline } from '../../../ui/Headline';
import { Block } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Screen } from '../../../ui/Screen';
import { listFlags } from '../queries/listFlags';
import { selectGroup, sumFlags, type Flag } from '../rules/flags';
import { CoverageSection } from './CoverageSection';
import { FeesPaidSection } from './FeesPaidSection';
import { FlagGroupSection } from './FlagGroupSection';

function ClaimHeadline({ claims }: { claims: readonly Flag[] }) {
  const navigation = useAppNavigation();
  if (claims.length === 0) {
    return (
      <>
        <Headline
          label="To claim"
          value="Nothing"
          caption="Card alerts and statements are checked for fuel surcharges, markups, annual fees and late fees."
        />
        <Block>
          <Button
            variant="secondary"
            label="Import a statement"
            onPress={() => navigation.navigate('Import')}
          />
        </Block>
      </>
    );
  }
  const gstText = formatRupees(sumPaise(claims.map(({ gst }) => gst)));
  return (
    <Headline
      label="To claim"
      value={sumFlags(claims)}
      isRounded={false}
      caption={`${formatQuantity(claims.length, 'charge')}, including ${gstText} of GST`}
    />
  );
}

export function FeeAuditScreen() {
  const today = useToday();
  const year = Number(today.slice(0, 4));
  const query = useDatabaseQuery(listFlags, today);
  return (
    <Screen title="Fee audit">
      <QueryResult query={query}>
        {(flags) => (
          <>
            <ClaimHeadline claims={selectGroup(flags, 'claims')} />
            <FlagGroupSection group="claims" flags={flags} />
            <FlagGroupSection group="sent" flags={flags} />
            <FlagGroupSection group="watching" flags={flags} />
            <FlagGroupSection group="resolved" flags={flags} />
            <FlagGroupSection group="disclosed" flags={flags} />
            <CoverageSection />
            <FeesPaidSection year={year} isShownEmpty />
            <FeesPaidSection year={year - 1} />
            <FlagGroupSection group="dismissed" flags={flags} />
          </>
        )}
      </QueryResult>
    </Screen>
  );
}
