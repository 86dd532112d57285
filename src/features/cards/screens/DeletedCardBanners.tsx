import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useToday } from '../../../hooks/useToday';
import { Banner } from '../../../ui/Banner';
import { deleteCard, restoreCard } from '../actions/deleteCard';
import { listDeletedCardsInUse } from '../queries/listDeletedCardsInUse';

export function DeletedCardBanners() {
  const { data: accounts = [] } = useDatabaseQuery(listDeletedCardsInUse, useToday());
  const restoration = useAction(restoreCard);
  const deletion = useAction(deleteCard);
  return accounts.map(({ id, name }) => (
    <Banner
      key={id}
      tone="dueSoon"
      title={`${name} was charged after you deleted it`}
      message="Restore the card to see its bill and get reminders."
      actions={[
        { label: 'Keep deleted', onPress: () => deletion.run(id) },
        { label: 'Restore card', onPress: () => restoration.run(id) },
      ]}
    />
  ));
}
