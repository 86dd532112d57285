import { listFlags } from '../../src/features/fee-audit/queries/listFlags';
import { commitImport } from '../../src/features/statement-import/commitImport';
import { openStatementFile } from '../../src/features/statement-import/prepareImport';
import { getStartOfDay, type IsoDate } from '../../src/model/dates';
import { createCardFixture } from './createCardFixture';
import { createPickedFile } from './statementFiles';

const AUDIT_DATE = '2026-08-01';

/** A card fixture that imports statement rows and lists flags, by default on 1 August 2026. */
export async function createAuditFixture(terms: Parameters<typeof createCardFixture>[0] = {}) {
  const card = await createCardFixture(terms);
  const { app, cardId } = card;
  app.phone.setTime(getStartOfDay(AUDIT_DATE));
  return {
    ...card,
    /** Each line is `date,description,debit,credit`. */
    async importLines(...lines: string[]) {
      const file = createPickedFile(['Date,Description,Debit,Credit', ...lines].join('\n'));
      const account = await app.database.read((reader) => reader.getById('accounts', cardId));
      await commitImport(
        app.context,
        await openStatementFile(app.context, { file, account: account! }),
      );
    },
    listFlags: (today: IsoDate = AUDIT_DATE) => app.runQuery(listFlags, today),
  };
}

/** Extends the period of a statement to the audit date. */
export const CLOSING_LINE = '2026-07-31,CORNER BAKERY,85.00,';
