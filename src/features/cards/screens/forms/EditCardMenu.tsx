import { useAppNavigation } from '../../../../hooks/navigation';
import { Row } from '../../../../ui/Row';
import { Screen } from '../../../../ui/Screen';
import type { ResolvedCard } from '../../rules/resolveCard';
import { TERMS_SECTIONS, type TermsSection } from './termsSections';

const SECTION_NAMES = Object.keys(TERMS_SECTIONS) as TermsSection[];

export function EditCardMenu({ card }: { card: ResolvedCard }) {
  const navigation = useAppNavigation();
  const cardId = card.id;
  return (
    <Screen title={`Edit ${card.account.name}`}>
      <Row
        icon="credit-card-search-outline"
        title="Which card this is"
        subtitle="Fills in rewards, fee, waiver and lounges"
        onPress={() => navigation.navigate('CardCatalogue', { cardId })}
      />
      {SECTION_NAMES.map((section) => (
        <Row
          key={section}
          {...TERMS_SECTIONS[section]}
          onPress={() => navigation.navigate('CardTerms', { cardId, section })}
        />
      ))}
      <Row
        icon="star-outline"
        title="Reward rules"
        subtitle="Rates, caps, the value of a point"
        onPress={() => navigation.navigate('RewardRules', { cardId })}
      />
    </Screen>
  );
}
