import type { ComponentProps } from 'react';

import { useAction } from '../../../hooks/useAction';
import { useToday } from '../../../hooks/useToday';
import { Button } from '../../../ui/Button';
import { useFeedback } from '../../../ui/feedback/useFeedback';
import { decideFlag } from '../actions/decideFlag';
import { copyEmail, draftEmail } from '../actions/draftEmail';
import type { Flag } from '../rules/flags';

type FlagButtonProps = { flag: Flag } & Pick<
  ComponentProps<typeof Button>,
  'variant' | 'isExpanded'
>;

const STATUS_CHANGES = {
  sent: { label: 'Mark sent', confirmation: 'Marked as sent' },
  resolved: { label: 'Mark resolved', confirmation: 'Marked as resolved' },
  dismissed: { label: 'Dismiss', confirmation: 'Flag dismissed' },
  open: { label: 'Reopen', confirmation: 'Flag reopened' },
};

export function StatusButton({
  flag,
  status,
  ...buttonProps
}: FlagButtonProps & { status: keyof typeof STATUS_CHANGES }) {
  const today = useToday();
  const { showSnackbar } = useFeedback();
  const { label, confirmation } = STATUS_CHANGES[status];
  const undoChange = useAction(decideFlag);
  const change = useAction(decideFlag, {
    onSuccess: (previous) => showSnackbar(confirmation, { onUndo: () => undoChange.run(previous) }),
  });
  const sentOn = status === 'sent' ? today : flag.decision.sentOn;
  return (
    <Button
      variant="secondary"
      {...buttonProps}
      label={label}
      onPress={() => change.run({ id: flag.id, status, sentOn })}
    />
  );
}

export function DraftEmailButton({ flag, ...buttonProps }: FlagButtonProps) {
  const { showSnackbar } = useFeedback();
  const draft = useAction(draftEmail, {
    onSuccess(result) {
      if (result === 'copied') showSnackbar('No mail app is set up, so the email was copied.');
    },
  });
  return <Button {...buttonProps} label="Draft email" onPress={() => draft.run(flag)} />;
}

export function CopyEmailButton({ flag, ...buttonProps }: FlagButtonProps) {
  const { showSnackbar } = useFeedback();
  const copy = useAction(copyEmail, { onSuccess: () => showSnackbar('Email copied') });
  return (
    <Button variant="secondary" {...buttonProps} label="Copy text" onPress={() => copy.run(flag)} />
  );
}
