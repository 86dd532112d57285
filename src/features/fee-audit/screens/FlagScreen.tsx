import type { ScreenProps } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { EmptyState } from '../../../ui/EmptyState';
import { Block, Inline } from '../../../ui/layout';
import { QueryResult } from '../../../ui/QueryResult';
import { Screen } from '../../../ui/Screen';
import { listFlags } from '../queries/listFlags';
import type { Flag } from '../rules/flags';
import { getChargeName } from '../rules/flagText';
import { EmailSection } from './EmailSection';
import { CopyEmailButton, DraftEmailButton, StatusButton } from './FlagButtons';
import { FlagDetail } from './FlagDetail';

const NEXT_STATUSES = {
  watching: ['dismissed'],
  open: ['sent', 'resolved', 'dismissed'],
  drafted: ['sent', 'resolved', 'dismissed'],
  sent: ['resolved', 'open', 'dismissed'],
  resolved: ['open'],
  dismissed: ['open'],
} as const;

function LoadedFlagScreen({ flag }: { flag: Flag }) {
  const canEmail = ['open', 'drafted', 'sent'].includes(flag.status);
  const nextStatuses = flag.reversedOn ? [] : NEXT_STATUSES[flag.status];
  const emailButtons = (
    <Inline>
      <CopyEmailButton isExpanded flag={flag} />
      <DraftEmailButton isExpanded flag={flag} />
    </Inline>
  );
  return (
    <Screen title={getChargeName(flag)} footer={canEmail ? emailButtons : null}>
      <FlagDetail flag={flag} />
      {canEmail ? <EmailSection flag={flag} /> : null}
      <Block>
        <Inline>
          {nextStatuses.map((status) => (
            <StatusButton key={status} isExpanded variant="text" flag={flag} status={status} />
          ))}
        </Inline>
      </Block>
    </Screen>
  );
}

export function FlagScreen({ route }: ScreenProps<'FeeFlag'>) {
  const query = useDatabaseQuery(listFlags, useToday());
  const flag = query.data?.find(({ id }) => id === route.params.flagId);
  if (flag) return <LoadedFlagScreen flag={flag} />;
  return (
    <Screen title="Fee audit">
      <QueryResult query={query}>
        {() => <EmptyState icon="check" message="This charge is no longer flagged." />}
      </QueryResult>
    </Screen>
  );
}
