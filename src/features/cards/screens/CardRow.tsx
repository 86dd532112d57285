import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../../hooks/navigation';
import { Button } from '../../../ui/Button';
import { Divider, Inline } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { TitleLine } from '../../../ui/TitleLine';
import { Touchable } from '../../../ui/Touchable';
import { findCatalogueEntry } from '../../rewards/rules/catalogue';
import type { CardSummary } from '../queries/listCardSummaries';
import { needsProduct } from '../rules/resolveCard';
import { BilledAmount } from './BilledAmount';
import { CardMeters } from './CardMeters';
import { DueStatusLine } from './DueStatusLine';

export function CardRow({ card }: { card: CardSummary }) {
  const navigation = useAppNavigation();
  const { name } = card.account;
  const productName = findCatalogueEntry(card.catalogueId)?.name;
  const openDetail = () => navigation.navigate('CardDetail', { cardId: card.id });
  const openCatalogue = () => navigation.navigate('CardCatalogue', { cardId: card.id });
  return (
    <View>
      <Divider />
      <Touchable onPress={openDetail} style={styles.body}>
        <TitleLine
          trailing={
            <Inline gap="xs">
              <BilledAmount dues={card.dues} />
            </Inline>
          }
        >
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {productName ? (
            <Text variant="detail" tone="muted">
              {productName}
            </Text>
          ) : null}
        </TitleLine>
        <DueStatusLine card={card} />
        <CardMeters card={card} />
      </Touchable>
      {needsProduct(card) ? (
        <View style={styles.setup}>
          <Button
            variant="text"
            icon="credit-card-search-outline"
            label="Choose which card this is"
            accessibilityLabel={`Choose which card this is: ${name}`}
            onPress={openCatalogue}
          />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.sm, padding: SPACING.lg },
  setup: { alignItems: 'flex-start', marginTop: -SPACING.md, paddingHorizontal: SPACING.xs },
});
