import { useAppNavigation } from '../../../hooks/navigation';
import { formatRupees } from '../../../model/money';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { selectGroup, sumFlags, type Flag, type FlagGroup } from '../rules/flags';
import { FlagRow } from './FlagRow';

export const FLAG_GROUPS: Record<
  FlagGroup,
  { title: string; description?: string; previewCount: number }
> = {
  claims: {
    title: 'Claims',
    description: 'Before you send, compare the address with the one on your statement.',
    previewCount: 10,
  },
  sent: { title: 'Awaiting a reply', previewCount: 10 },
  watching: { title: 'Watching', description: 'Not claims yet', previewCount: 3 },
  resolved: { title: 'Recovered', previewCount: 3 },
  disclosed: {
    title: 'Disclosed costs',
    description: 'Within the card’s terms. A bank may still refund one as goodwill.',
    previewCount: 3,
  },
  dismissed: { title: 'Dismissed', previewCount: 1 },
};

export function FlagGroupSection({ group, flags }: { group: FlagGroup; flags: readonly Flag[] }) {
  const navigation = useAppNavigation();
  const { title, description, previewCount } = FLAG_GROUPS[group];
  const members = selectGroup(flags, group);
  if (members.length === 0) return null;
  return (
    <Section
      title={group === 'claims' ? title : `${title}: ${formatRupees(sumFlags(members))}`}
      description={description}
    >
      {members.slice(0, previewCount).map((flag) => (
        <FlagRow key={flag.id} flag={flag} />
      ))}
      {members.length > previewCount ? (
        <Row
          title={`See all ${members.length}`}
          onPress={() => navigation.navigate('FeeFlagGroup', { group })}
        />
      ) : null}
    </Section>
  );
}
