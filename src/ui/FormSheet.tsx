import type { ReactNode } from 'react';

import { useDiscardConfirmation } from '../hooks/useUnsavedChangesGuard';
import { Button } from './Button';
import { Block } from './layout';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  hasChanges: boolean;
  isPending: boolean;
  onSubmit: () => unknown;
  onClose: () => void;
  children: ReactNode;
}

/** A short form, open for as long as it is mounted. It asks before typed text is lost. */
export function FormSheet({
  title,
  submitLabel,
  hasChanges,
  isPending,
  onSubmit,
  onClose,
  children,
}: FormSheetProps) {
  const confirmDiscard = useDiscardConfirmation();
  return (
    <Sheet
      isOpen
      title={title}
      onClose={hasChanges ? () => confirmDiscard(onClose) : onClose}
      footer={<Button label={submitLabel} isPending={isPending} onPress={onSubmit} />}
    >
      <Block>{children}</Block>
    </Sheet>
  );
}
