import { useState } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { useAction } from '../../../../hooks/useAction';
import type { Account } from '../../../../model/records/account';
import { formatQuantity } from '../../../../model/text';
import { useFeedback } from '../../../../ui/feedback/useFeedback';
import { OptionSheet } from '../../../../ui/OptionSheet';
import { Row } from '../../../../ui/Row';
import { mergeAccounts } from '../../actions/mergeAccounts';
import { toAccountOptions } from '../options';

interface MergeAccountRowProps {
  account: Account;
  targets: readonly Account[];
}

export function MergeAccountRow({ account, targets }: MergeAccountRowProps) {
  const navigation = useAppNavigation();
  const { showSnackbar, requestConfirmation } = useFeedback();
  const [isChoosing, setIsChoosing] = useState(false);
  const merge = useAction(mergeAccounts, {
    onSuccess({ duplicateCount }) {
      navigation.goBack();
      showSnackbar(
        duplicateCount > 0
          ? `Accounts merged, and ${formatQuantity(duplicateCount, 'duplicate')} removed`
          : 'Accounts merged',
      );
    },
  });

  function confirmMerge(targetId: string) {
    const target = targets.find(({ id }) => id === targetId);
    if (!target) return;
    const termsWarning =
      account.type === 'card'
        ? ` Its card details and reward rules move only if ${target.name} is a card that you have not set up. Two cards keep the points balance that you updated last.`
        : '';
    requestConfirmation({
      title: `Merge into ${target.name}?`,
      message: `The transactions and future alerts of ${account.name} will move to ${target.name}.${termsWarning} This cannot be undone.`,
      confirmLabel: 'Merge',
      isDestructive: true,
      onConfirm: () => merge.run({ sourceId: account.id, targetId }),
    });
  }

  return (
    <>
      <Row
        icon="call-merge"
        title="Merge into another account"
        subtitle="When one account is listed twice"
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        title="Merge into"
        isOpen={isChoosing}
        options={toAccountOptions(targets)}
        selectedValues={[]}
        onSelect={confirmMerge}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
