import { useAppNavigation } from '../../../../hooks/navigation';
import type { Card } from '../../../../model/records/card';
import { Row } from '../../../../ui/Row';
import { findCatalogueEntry } from '../../rules/catalogue';

export function ChooseProductRow({ card }: { card: Card }) {
  const navigation = useAppNavigation();
  const entry = findCatalogueEntry(card.catalogueId);
  return (
    <Row
      icon="credit-card-search-outline"
      iconTone={entry ? 'ink' : 'accent'}
      title={entry?.name ?? 'Which card is this?'}
      subtitle={
        entry
          ? 'Change it, or restore its terms'
          : 'Pick it to fill in its rewards, fee, waiver and lounges'
      }
      onPress={() => navigation.navigate('CardCatalogue', { cardId: card.id })}
    />
  );
}
