import { useAppNavigation } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { IconButton } from '../../../../ui/IconButton';
import { updateAccount } from '../../../ledger/actions/manageAccounts';

/** Archives the card's account, so that its transactions and their rewards stay. */
export function DeleteCardButton({ cardId }: { cardId: string }) {
  const navigation = useAppNavigation();
  const { showSnackbar } = useFeedback();
  const restore = useAction(updateAccount);
  const archive = useAction(updateAccount, {
    onSuccess() {
      navigation.goBack();
      showSnackbar('Card deleted. Its transactions are kept.', {
        onUndo: () => restore.run({ accountId: cardId, isArchived: false }),
      });
    },
  });
  return (
    <IconButton
      icon="trash-can-outline"
      label="Delete card"
      onPress={() => archive.run({ accountId: cardId, isArchived: true })}
    />
  );
}
