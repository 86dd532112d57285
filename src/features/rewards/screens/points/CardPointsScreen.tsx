import { useState } from 'react';

import { useAppNavigation, type ScreenProps } from '../../../../hooks/navigation';
import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { formatDate, formatRelativeDate } from '../../../../model/dateFormats';
import { formatWholeRupees } from '../../../../model/money';
import { Button } from '../../../../ui/Button';
import { Headline } from '../../../../ui/Headline';
import { Block, Inline } from '../../../../ui/layout';
import { QueryResult } from '../../../../ui/QueryResult';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { Text } from '../../../../ui/Text';
import { getCardPoints, type CardPoints } from '../../queries/getCardPoints';
import { formatPoints } from '../../rules/rewardText';
import { isExpiringSoon } from '../../rules/pointsExpiry';
import { PointsSheet, type PointsAdjustment } from './PointsSheet';

function PointsDetail({ cardId, points }: { cardId: string; points: CardPoints }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const [adjustment, setAdjustment] = useState<PointsAdjustment | null>(null);
  return (
    <>
      <Headline
        label={points.cardName}
        value={formatPoints(points.balance)}
        caption={`Worth about ${formatWholeRupees(points.value)}. Points since the last known balance are estimated.`}
      />
      <Block gap="sm">
        <Button label="Correct the balance" onPress={() => setAdjustment('balance')} />
        <Inline>
          <Button
            label="Add points"
            variant="secondary"
            isExpanded
            onPress={() => setAdjustment('add')}
          />
          <Button
            label="Redeem"
            variant="secondary"
            isExpanded
            isDisabled={points.balance === 0}
            onPress={() => setAdjustment('redeem')}
          />
        </Inline>
      </Block>
      {points.balance > 0 ? (
        <Section title="When they expire">
          {points.expiries.map((expiry) => (
            <Row
              key={expiry.expiresOn}
              title={formatDate(expiry.expiresOn)}
              subtitle={
                isExpiringSoon(expiry, today)
                  ? `Expire ${formatRelativeDate(expiry.expiresOn, today)}`
                  : undefined
              }
              subtitleTone="dueSoon"
              trailing={<Text variant="heading">{formatPoints(expiry.points)}</Text>}
            />
          ))}
          {points.pointsWithoutExpiry > 0 ? (
            <Row
              title="No known expiry"
              trailing={<Text variant="heading">{formatPoints(points.pointsWithoutExpiry)}</Text>}
            />
          ) : null}
          {points.defaultExpiry === null ? (
            <Row
              icon="timer-sand"
              title="Set how long points last"
              subtitle="To be warned before they expire"
              onPress={() => navigation.navigate('RewardProgramForm', { cardId })}
            />
          ) : null}
        </Section>
      ) : null}
      {adjustment ? (
        <PointsSheet
          cardId={cardId}
          adjustment={adjustment}
          defaultExpiry={points.defaultExpiry}
          onClose={() => setAdjustment(null)}
        />
      ) : null}
    </>
  );
}

export function CardPointsScreen({ route }: ScreenProps<'CardPoints'>) {
  const { cardId } = route.params;
  const query = useDatabaseQuery(getCardPoints, cardId, useToday());
  return (
    <Screen title="Points">
      <QueryResult query={query}>
        {(points) => <PointsDetail cardId={cardId} points={points} />}
      </QueryResult>
    </Screen>
  );
}
