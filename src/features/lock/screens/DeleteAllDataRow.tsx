import { useAction } from '../../../hooks/useAction';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { Row } from '../../../ui/Row';
import { deleteAllData } from '../deleteAllData';

export function DeleteAllDataRow() {
  const { requestConfirmation } = useFeedback();
  const deleteAll = useAction(deleteAllData);

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete all data?',
      message:
        'This erases every transaction, card, bill, reminder and setting from this phone. Only a backup can bring them back.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
      onConfirm: () => deleteAll.run(),
    });
  }

  return (
    <Row
      icon="delete-outline"
      iconTone="late"
      title="Delete all data"
      trailing={null}
      onPress={confirmDeletion}
    />
  );
}
