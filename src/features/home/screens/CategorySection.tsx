import { useAppNavigation } from '../../../hooks/navigation';
import { DonutChart } from '../../../ui/charts/DonutChart';
import { IconTile } from '../../../ui/IconTile';
import { Block } from '../../../ui/layout';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme/useTheme';
import type { MonthOverview } from '../getMonthOverview';
import { addShares, formatShare, mergeSmallEntries } from '../rules/spendShares';
import { SpendEntryRow } from './SpendEntryRow';
import { useOpenSpendEntry } from './useOpenSpendEntry';

export function CategorySection({ overview }: { overview: MonthOverview }) {
  const navigation = useAppNavigation();
  const { colors, seriesColors } = useTheme();
  const openEntry = useOpenSpendEntry(overview);
  const entries = addShares(mergeSmallEntries(overview.entries)).map((entry, index) => ({
    ...entry,
    color: seriesColors[index] ?? colors.outline,
  }));
  const slices = entries.filter(({ amount }) => amount > 0);
  const [largestSlice] = slices;

  return (
    <Section
      title={largestSlice ? `You spent most on ${largestSlice.name}` : 'Categories'}
      action={{
        label: 'Breakdown',
        onPress: () => navigation.navigate('Breakdown', { month: overview.month }),
      }}
    >
      {largestSlice ? (
        <Block>
          <DonutChart label="Spend by category" slices={slices} onPressSlice={openEntry}>
            <Text variant="title" maxFontSizeMultiplier={1.3}>
              {formatShare(largestSlice.share)}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
            >
              {largestSlice.name}
            </Text>
          </DonutChart>
        </Block>
      ) : null}
      {entries.map((entry) => (
        <SpendEntryRow
          key={entry.keys.join()}
          entry={entry}
          leading={entry.amount > 0 ? <IconTile name={entry.icon} fillColor={entry.color} /> : null}
          onPress={() => openEntry(entry)}
        />
      ))}
    </Section>
  );
}
