import { type } from 'arktype';

import { listAccounts } from '../../src/features/ledger/queries/listAccounts';
import { commitImport } from '../../src/features/statement-import/commitImport';
import { openStatementFile } from '../../src/features/statement-import/prepareImport';
import { suggestAccount } from '../../src/features/statement-import/rules/suggestAccount';
import type { ReplayPlugin } from './replayPlugin';

const statementEventSchema = type({ type: "'bank' | 'card'", last4: 'string > 0', text: 'string' });

export const importPlugin: ReplayPlugin = {
  eventHandlers: {
    async statement(context, payload) {
      const event = statementEventSchema.assert(payload);
      const account = suggestAccount(
        await context.database.read(listAccounts),
        { issuerId: null, type: event.type, digits: event.last4 },
        { now: context.device.clock.getNow() },
      );
      if (!account) throw new Error(`statement.last4 "${event.last4}" matches several accounts`);

      const bytes = new TextEncoder().encode(event.text);
      const readBytes = () => Promise.resolve(bytes);
      const file = { name: 'statement.csv', byteCount: bytes.length, readBytes };
      await commitImport(context, await openStatementFile(context, { file, account }));
    },
  },
};
