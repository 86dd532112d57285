import type { ScreenProps } from '../../../../hooks/navigation';
import { CardLoader } from '../CardLoader';
import { AddCardForm } from './AddCardForm';
import { EditCardMenu } from './EditCardMenu';

export function CardFormScreen({ route }: ScreenProps<'CardForm'>) {
  if (!route.params) return <AddCardForm />;
  return (
    <CardLoader cardId={route.params.cardId}>{(card) => <EditCardMenu card={card} />}</CardLoader>
  );
}
