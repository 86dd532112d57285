import { useState } from 'react';

import { useAction } from '../../../hooks/useAction';
import { Button } from '../../../ui/Button';
import { Block } from '../../../ui/layout';
import { Sheet } from '../../../ui/Sheet';
import { SwitchRow } from '../../../ui/SwitchRow';
import { Text } from '../../../ui/Text';

interface RecoveryCodeSheetProps {
  code: string;
  /** When given, the sheet asks the user to confirm that the code is saved. */
  onEnableLock?: () => void;
  onClose: () => void;
}

export function RecoveryCodeSheet({ code, onEnableLock, onClose }: RecoveryCodeSheetProps) {
  const [isCopied, setIsCopied] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const copy = useAction(({ device }) => device.clipboard.copyText(code), {
    onSuccess: () => setIsCopied(true),
  });
  return (
    <Sheet
      title="Your recovery code"
      isOpen
      onClose={onClose}
      footer={
        onEnableLock ? (
          <Button label="Turn on lock" isDisabled={!isSaved} onPress={onEnableLock} />
        ) : undefined
      }
    >
      <Block>
        <Text tone="muted">
          If this phone loses its key, for example when you remove its screen lock, only this code
          opens your ledger. Keep it somewhere other than this phone.
        </Text>
        <Text variant="title" align="center" selectable>
          {code.replace(/^(.{14})-/, '$1\n')}
        </Text>
        <Button
          label={isCopied ? 'Copied' : 'Copy code'}
          icon={isCopied ? 'check' : 'content-copy'}
          variant="secondary"
          onPress={() => copy.run()}
        />
      </Block>
      {onEnableLock ? (
        <SwitchRow label="I have saved this code" value={isSaved} onChange={setIsSaved} />
      ) : null}
    </Sheet>
  );
}
