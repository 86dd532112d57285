import { orderBy } from 'es-toolkit';
import { useState } from 'react';

import { useAction } from '../../../../hooks/useAction';
import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../model/dateFormats';
import { addMonthsToDate } from '../../../../model/dates';
import type { Card } from '../../../../model/records/card';
import { Button } from '../../../../ui/Button';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { IconButton } from '../../../../ui/IconButton';
import { Block } from '../../../../ui/layout';
import { Row } from '../../../../ui/Row';
import { ValueRow } from '../../../../ui/ValueRow';
import { logLoungeVisit, removeLoungeVisit } from '../../actions/loungeVisits';
import type { CardDetail } from '../../queries/getCardDetail';
import { REGION_NAMES } from '../../rules/loungeText';
import { EditableSection } from '../detail/EditableSection';
import { LogVisitSheet } from './LogVisitSheet';
import { LoungeAccessRow } from './LoungeAccessRow';

/** The visits of the last year, which is the longest period of a quota. */
function VisitRows({ card }: { card: Card }) {
  const earliestDate = addMonthsToDate(useToday(), -12);
  const { showSnackbar } = useFeedback();
  const restore = useAction(logLoungeVisit);
  const remove = useAction(removeLoungeVisit, {
    onSuccess: (visit) =>
      showSnackbar('Visit removed', { onUndo: () => restore.run(card.id, visit) }),
  });
  const visits = card.loungeVisits.filter(({ date }) => date >= earliestDate);
  return orderBy(visits, ['date'], ['desc']).map((visit) => (
    <Row
      key={visit.id}
      icon="sofa-outline"
      title={formatDate(visit.date)}
      subtitle={`${REGION_NAMES[visit.region]} visit`}
      action={
        <IconButton
          icon="close"
          tone="muted"
          label={`Remove the visit of ${formatDate(visit.date)}`}
          onPress={() => remove.run(card.id, visit)}
        />
      }
    />
  ));
}

export function LoungeSection({ card }: { card: CardDetail }) {
  const [isLogging, setIsLogging] = useState(false);
  const [firstAccess] = card.loungeAccess;
  const areQuotasKnown = Object.values(card.loungeQuotas).some((quota) => quota !== null);
  return (
    <EditableSection cardId={card.id} section="lounges">
      {card.loungeAccess.map((access) => (
        <LoungeAccessRow key={access.region} title={REGION_NAMES[access.region]} access={access} />
      ))}
      <VisitRows card={card} />
      {firstAccess ? (
        <Block>
          <Button variant="secondary" label="Log a visit" onPress={() => setIsLogging(true)} />
        </Block>
      ) : (
        <ValueRow label="Free visits" value={areQuotasKnown ? 'None' : 'Not known'} />
      )}
      {isLogging && firstAccess ? (
        <LogVisitSheet
          card={card}
          region={firstAccess.region}
          onClose={() => setIsLogging(false)}
        />
      ) : null}
    </EditableSection>
  );
}
