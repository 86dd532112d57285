import { noop } from 'es-toolkit';

import type { CollectionName } from '../../../db/collections';
import { formatDate } from '../../../model/dateFormats';
import { toLedgerDate } from '../../../model/dates';
import { formatCount } from '../../../model/money';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ProgressView } from '../../../ui/ProgressView';
import { Sheet } from '../../../ui/Sheet';
import { ValueRow } from '../../../ui/ValueRow';
import type { Backup } from '../readBackup';
import type { Restore } from './useRestore';

const COUNTED_COLLECTIONS: [CollectionName, string][] = [
  ['transactions', 'Transactions'],
  ['accounts', 'Accounts and cards'],
  ['bills', 'Bills'],
  ['rewardRules', 'Reward rules'],
];

function BackupSummary({ backup }: { backup: Backup }) {
  return (
    <>
      <ValueRow label="Saved on" value={formatDate(toLedgerDate(backup.exportedAt))} />
      {COUNTED_COLLECTIONS.map(([name, label]) => (
        <ValueRow key={name} label={label} value={formatCount(backup.collections[name].length)} />
      ))}
      <Banner tone="dueSoon" message="This replaces everything that is in the app now." />
    </>
  );
}

export function RestoreSheet({ restore }: { restore: Restore }) {
  const { state, pickBackup, applyBackup, close } = restore;
  const sheetProps = { title: 'Restore a backup', isOpen: true, onClose: close };
  switch (state.step) {
    case 'idle':
      return null;
    case 'checking':
      return (
        <Sheet {...sheetProps}>
          <ProgressView title="Checking the file" fraction={state.fraction} onCancel={close} />
        </Sheet>
      );
    case 'restoring':
      return (
        <Sheet {...sheetProps} onClose={noop}>
          <ProgressView title="Restoring" fraction={state.fraction} />
        </Sheet>
      );
    case 'confirming':
      return (
        <Sheet
          {...sheetProps}
          footer={
            <Button
              label="Replace all data"
              isDestructive
              onPress={() => applyBackup(state.backup)}
            />
          }
        >
          <BackupSummary backup={state.backup} />
        </Sheet>
      );
    case 'failed':
      return (
        <Sheet {...sheetProps} footer={<Button label="Choose another file" onPress={pickBackup} />}>
          <Banner tone="late" title="Nothing was changed" message={state.message} />
        </Sheet>
      );
  }
}
