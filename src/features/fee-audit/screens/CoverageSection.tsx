import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { formatDate } from '../../../model/dateFormats';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Row';
import { Section } from '../../../ui/Section';
import { listCoverageGaps } from '../queries/listCoverageGaps';

export function CoverageSection() {
  const navigation = useAppNavigation();
  const { data: gaps = [] } = useDatabaseQuery(listCoverageGaps, useToday());
  if (gaps.length === 0) return null;
  return (
    <Section
      title="No statement for these dates"
      description="Most fees and waivers send no alert, so they could not be checked."
    >
      {gaps.map(({ cardId, cardName, range }) => (
        <Row
          key={cardId}
          title={cardName}
          subtitle={`${formatDate(range.start)} to ${formatDate(range.end)}`}
          action={
            <Button
              variant="text"
              label="Import"
              accessibilityLabel={`Import a statement of ${cardName}`}
              onPress={() => navigation.navigate('Import', { accountId: cardId })}
            />
          }
        />
      ))}
    </Section>
  );
}
