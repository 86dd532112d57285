import { type } from 'arktype';
import { differenceBy } from 'es-toolkit';

import { getToday } from '../../src/device/clock';
import { addBill, pauseBill } from '../../src/features/bills/actions/billActions';
import { getBillsOverview } from '../../src/features/bills/queries/getBillsOverview';
import { DEFAULT_TOLERANCE_PCT } from '../../src/features/bills/rules/expectedAmount';
import { createMonthlySchedule } from '../../src/features/bills/rules/schedule';
import { getMonth } from '../../src/model/dates';
import { paiseSchema } from '../../src/model/money';
import { billTypeSchema } from '../../src/model/records/bill';
import type { ReplayPlugin } from './replayPlugin';

const billEventSchema = type({
  '+': 'delete',
  provider: 'string > 0',
  type: billTypeSchema.default('other'),
  consumerNo: "string = ''",
  dueDay: '1 <= number.integer <= 31',
  expectedAmount: paiseSchema,
  active: 'boolean = true',
  tolerancePct: type.number.default(DEFAULT_TOLERANCE_PCT),
});

export const billsPlugin: ReplayPlugin = {
  eventHandlers: {
    async bill(context, payload) {
      const { dueDay, active, ...fields } = billEventSchema.assert(payload);
      const schedule = createMonthlySchedule(dueDay, getToday(context.device.clock));
      const before = await addBill(context, { ...fields, schedule, nickname: '', accountId: null });
      if (active) return;
      const bills = await context.database.read((reader) => reader.findRecords('bills'));
      const [addedBill] = differenceBy(bills, before.bills, ({ id }) => id);
      if (addedBill) await pauseBill(context, addedBill.id);
    },
  },
  async getSummary(reader, today) {
    const { agenda, radar } = await getBillsOverview(reader, today);
    const statuses = [...agenda.settled, ...agenda.open]
      .filter(({ period }) => getMonth(period.dueDate) === getMonth(today))
      .map(({ bill, period }) => [bill.consumerNo, period.status] as const);
    return {
      billStatus: Object.fromEntries(statuses),
      radar: radar.flatMap(({ payments }) => payments.map(({ amount }) => amount)),
    };
  },
};
