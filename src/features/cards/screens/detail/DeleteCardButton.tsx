import { useAppNavigation } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { IconButton } from '../../../../ui/IconButton';
import { deleteCard, restoreCard } from '../../actions/deleteCard';

export function DeleteCardButton({ cardId }: { cardId: string }) {
  const navigation = useAppNavigation();
  const { showSnackbar } = useFeedback();
  const restoration = useAction(restoreCard);
  const deletion = useAction(deleteCard, {
    onSuccess() {
      navigation.goBack();
      showSnackbar('Card deleted. Its transactions are kept.', {
        onUndo: () => restoration.run(cardId),
      });
    },
  });
  return (
    <IconButton icon="trash-can-outline" label="Delete card" onPress={() => deletion.run(cardId)} />
  );
}
