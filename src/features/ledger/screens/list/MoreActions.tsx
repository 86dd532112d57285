import { useState } from 'react';

import { useAppNavigation } from '../../../../hooks/navigation';
import { IconButton } from '../../../../ui/IconButton';
import { Row } from '../../../../ui/Row';
import { Sheet } from '../../../../ui/Sheet';

/** The overflow menu of a list of transactions. */
export function MoreActions({ onStartSelection }: { onStartSelection: () => void }) {
  const navigation = useAppNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function runAction(action: () => void) {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      <Sheet title="More actions" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Row
          icon="checkbox-multiple-outline"
          title="Select several"
          subtitle="Approve, recategorise or discard"
          onPress={() => runAction(onStartSelection)}
        />
        <Row
          icon="content-paste"
          title="Paste a message"
          subtitle="A bank alert from a chat or an email"
          onPress={() => runAction(() => navigation.navigate('PasteMessage'))}
        />
        <Row
          icon="file-import-outline"
          title="Import a statement"
          subtitle="Payments already here are skipped"
          onPress={() => runAction(() => navigation.navigate('Import'))}
        />
      </Sheet>
    </>
  );
}
