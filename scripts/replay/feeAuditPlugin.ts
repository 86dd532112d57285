import { groupBy, mapValues } from 'es-toolkit';

import { listFlags } from '../../src/features/fee-audit/queries/listFlags';
import { selectGroup, sumFlags } from '../../src/features/fee-audit/rules/flags';
import type { ReplayPlugin } from './replayPlugin';

export const feeAuditPlugin: ReplayPlugin = {
  eventHandlers: {},
  async getSummary(reader, today) {
    const claims = selectGroup(await listFlags(reader, today), 'claims');
    return {
      claims: mapValues(
        groupBy(claims, ({ kind }) => kind),
        sumFlags,
      ),
    };
  },
};
