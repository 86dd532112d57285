import type { ScreenProps } from '../../../../hooks/navigation';
import { useToday } from '../../../../hooks/useToday';
import { formatDate } from '../../../../model/dateFormats';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import { Section } from '../../../../ui/Section';
import { Text } from '../../../../ui/Text';
import { describeSettlement, formatStatementTotal } from '../../rules/statementText';
import { CardLoader } from '../CardLoader';

export function StatementsScreen({ route, navigation }: ScreenProps<'CardStatements'>) {
  const { cardId } = route.params;
  const today = useToday();
  return (
    <CardLoader cardId={cardId}>
      {({ account, dues }) => (
        <Screen title="Statements">
          <Section title={account.name}>
            {dues.statements.map((statement) => {
              const statementDate = statement.cycle.end;
              return (
                <Row
                  key={statementDate}
                  title={formatDate(statementDate)}
                  subtitle={describeSettlement(statement, today)}
                  subtitleTone={statement.isSettled ? 'muted' : 'dueSoon'}
                  trailing={<Text variant="heading">{formatStatementTotal(statement)}</Text>}
                  onPress={() => navigation.navigate('CardStatement', { cardId, statementDate })}
                />
              );
            })}
          </Section>
        </Screen>
      )}
    </CardLoader>
  );
}
