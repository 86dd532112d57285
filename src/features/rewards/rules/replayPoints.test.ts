import { describe, expect, it } from 'vitest';

import { getStartOfDay } from '../../../model/dates';
import { replayPoints } from './replayPoints';

const buildEarning = (date, points) => ({
  date,
  occurredAt: getStartOfDay(date),
  centipoints: Math.round(points * 100),
});
const buildNotice = (date, event, points, expiresOn = null) => ({
  observedAt: getStartOfDay(date),
  event,
  points,
  expiresOn,
});

/** `[expiresOn, points]` pairs on 15 January 2027, for points that last 12 months. */
function listLots(earnings, notices = []) {
  const lots = replayPoints(
    { storedLots: [], earnings, notices, validityMonths: 12 },
    '2027-01-15',
  );
  return lots.map(({ expiresOn, points }) => [expiresOn, points]);
}

const TWO_MONTHS = [buildEarning('2026-02-10', 300), buildEarning('2026-06-10', 700)];

describe('replayPoints', () => {
  it('forms one lot from the earnings of a month', () => {
    expect(listLots([buildEarning('2026-02-01', 10), buildEarning('2026-02-28', 5)])).toEqual([
      ['2027-02-28', 15],
    ]);
  });

  it('drops expired lots', () => {
    expect(listLots([buildEarning('2025-12-31', 10), buildEarning('2026-01-01', 5)])).toEqual([
      ['2027-01-31', 5],
    ]);
  });

  it('carries a fraction of a point into the next month', () => {
    expect(listLots([buildEarning('2026-02-01', 0.7), buildEarning('2026-03-01', 0.7)])).toEqual([
      ['2027-03-31', 1],
    ]);
  });

  it('takes a refund from the newest lot', () => {
    expect(listLots([...TWO_MONTHS, buildEarning('2026-07-02', -200)])).toEqual([
      ['2027-02-28', 300],
      ['2027-06-30', 500],
    ]);
  });

  it('treats a lower balance as a redemption of the oldest points', () => {
    expect(listLots(TWO_MONTHS, [buildNotice('2026-08-01', 'balance', 600)])).toEqual([
      ['2027-06-30', 600],
    ]);
  });

  it('adds a lot for a higher balance', () => {
    expect(listLots(TWO_MONTHS, [buildNotice('2026-08-01', 'balance', 1_500)]).at(-1)).toEqual([
      '2027-08-31',
      500,
    ]);
  });

  it('adds the earnings after a balance to it', () => {
    expect(listLots(TWO_MONTHS, [buildNotice('2026-03-01', 'balance', 0)])).toEqual([
      ['2027-06-30', 700],
    ]);
  });

  it('keeps the total when the bank says that more points expire', () => {
    expect(listLots(TWO_MONTHS, [buildNotice('2027-01-10', 'expiry', 450, '2027-02-20')])).toEqual([
      ['2027-02-20', 450],
      ['2027-06-30', 550],
    ]);
  });

  it('counts a repeated expiry notice once', () => {
    const notices = ['2027-01-02', '2027-01-10'].map((date) =>
      buildNotice(date, 'expiry', 450, '2027-01-31'),
    );
    expect(listLots([], notices)).toEqual([['2027-01-31', 450]]);
  });
});
