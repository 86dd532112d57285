import { useAppNavigation } from '../../../../hooks/navigation';
import { Banner } from '../../../../ui/Banner';
import { needsProduct, type ResolvedCard } from '../../rules/resolveCard';
import { isFreeCard } from '../../rules/waiver';

/** Asks for the first of the card's statement day, product and anniversary that is unknown. */
export function SetupPrompt({ card }: { card: ResolvedCard }) {
  const navigation = useAppNavigation();
  const cardId = card.id;
  const openBilling = () => navigation.navigate('CardTerms', { cardId, section: 'billing' });
  const openCatalogue = () => navigation.navigate('CardCatalogue', { cardId });
  const openAnnualFee = () => navigation.navigate('CardTerms', { cardId, section: 'annualFee' });
  if (card.statementDay === null) {
    return (
      <Banner
        tone="dueSoon"
        message="No statement message has come for this card, so it has no due date or reminders yet."
        actions={[{ label: 'Set statement day', onPress: openBilling }]}
      />
    );
  }
  if (needsProduct(card)) {
    return (
      <Banner
        title="Which card is this?"
        message="Pick it from the list to fill in its rewards, fee, waiver and lounges."
        actions={[{ label: 'Choose card', onPress: openCatalogue }]}
      />
    );
  }
  if (card.anniversary === null && !isFreeCard(card)) {
    return (
      <Banner
        message="The fee waiver and the renewal reminder need the date you got this card."
        actions={[{ label: 'Set anniversary', onPress: openAnnualFee }]}
      />
    );
  }
  return null;
}
