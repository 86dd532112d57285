import type { ScreenProps } from '../../../../hooks/navigation';
import { IconButton } from '../../../../ui/IconButton';
import { Screen } from '../../../../ui/Screen';
import { CardRewardsSection } from '../../../rewards/screens/CardRewardsSection';
import { CardLoader } from '../CardLoader';
import { LoungeSection } from '../lounges/LoungeSection';
import { AnnualFeeSection } from './AnnualFeeSection';
import { CycleSection } from './CycleSection';
import { DeleteCardButton } from './DeleteCardButton';
import { DueSummary } from './DueSummary';
import { SetupPrompt } from './SetupPrompt';

export function CardDetailScreen({ route, navigation }: ScreenProps<'CardDetail'>) {
  const { cardId } = route.params;
  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        label="Edit card"
        onPress={() => navigation.navigate('CardForm', { cardId })}
      />
      <DeleteCardButton cardId={cardId} />
    </>
  );
  return (
    <CardLoader cardId={cardId}>
      {(card) => (
        <Screen title={card.account.name} actions={actions}>
          <DueSummary card={card} />
          <SetupPrompt card={card} />
          <CycleSection card={card} />
          <CardRewardsSection cardId={cardId} />
          <AnnualFeeSection card={card} />
          <LoungeSection card={card} />
        </Screen>
      )}
    </CardLoader>
  );
}
