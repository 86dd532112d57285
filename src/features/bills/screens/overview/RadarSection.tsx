import { useState } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { formatDayAndMonth } from '../../../../model/dateFormats';
import { formatRupees } from '../../../../model/money';
import { Button } from '../../../../ui/Button';
import { Row } from '../../../../ui/Row';
import { Section } from '../../../../ui/Section';
import { BILL_TYPES } from '../../data/billTypes';
import type { Agenda } from '../../rules/agenda';
import type { RadarEntry } from '../../rules/radar';
import { RadarSheet } from './RadarSheet';

function describeEntry({ latest, payments }: RadarEntry): string {
  const moreText = payments.length > 1 ? `\nand ${payments.length - 1} earlier` : '';
  return `${formatRupees(latest.amount)} on ${formatDayAndMonth(latest.date)}${moreText}`;
}

export function RadarSection({ radar, agenda }: { radar: readonly RadarEntry[]; agenda: Agenda }) {
  const navigation = useAppNavigation();
  const [openEntry, setOpenEntry] = useState<RadarEntry | null>(null);
  return (
    <Section
      title="Radar"
      description={
        radar.length > 0 ? 'Utility payments that match no bill' : 'No unmatched utility payments'
      }
    >
      {radar.map((entry) => (
        <Row
          key={entry.latest.id}
          icon={BILL_TYPES[entry.draft.type].icon}
          title={entry.latest.merchant || 'Unnamed payee'}
          subtitle={describeEntry(entry)}
          action={
            <Button
              variant="text"
              label="+ Add bill"
              accessibilityLabel={`+ Add bill for ${entry.latest.merchant}`}
              onPress={() => navigation.navigate('AddBill', { draft: entry.draft })}
            />
          }
          onPress={() => setOpenEntry(entry)}
        />
      ))}
      {openEntry ? (
        <RadarSheet entry={openEntry} agenda={agenda} onClose={() => setOpenEntry(null)} />
      ) : null}
    </Section>
  );
}
