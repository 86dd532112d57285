import { describe, expect, it } from 'vitest';

import { CLOSING_LINE, createAuditFixture } from '../../../../test/support/createAuditFixture';

const FILL = '2026-03-02,HPCL NILGIRI FUELS,2529.50,';
const WAIVER_TERMS = {
  minimumAmount: 400_00,
  maximumAmount: 4000_00,
  cap: 250_00,
  capPeriod: 'cycle',
};

describe('finding a surcharge', () => {
  it.each([
    ['inside a round fill', [FILL], 25_00],
    ['as a minimum inside a small fill', ['2026-03-02,HPCL NILGIRI FUELS,611.80,'], 10_00],
    [
      'as its own row',
      ['2026-03-02,HPCL NILGIRI FUELS,2500,', '2026-03-03,FUEL SURCHARGE,25,'],
      25_00,
    ],
    [
      'as its own row with GST',
      ['2026-03-02,HPCL NILGIRI FUELS,2500,', '2026-03-03,FUEL SURCHARGE,29.50,'],
      25_00,
    ],
  ])('finds it %s', async (_name, lines, amount) => {
    const card = await createAuditFixture();
    await card.importLines(...lines);
    expect(await card.listFlags()).toMatchObject([{ kind: 'fuelSurcharge', amount }]);
  });

  it('finds it as the difference between the alert and the posted amount', async () => {
    const card = await createAuditFixture();
    await card.addPurchase('2026-03-02', 2350_27, { category: 'fuel', includedSurcharge: 23_27 });
    expect(await card.listFlags()).toMatchObject([{ amount: 23_27, gst: 4_19 }]);
  });

  it.each(['2500.00', '2020.00', '2317.43'])('finds none in a fill of %s', async (amount) => {
    const card = await createAuditFixture();
    await card.importLines(`2026-03-02,HPCL NILGIRI FUELS,${amount},`);
    expect(await card.listFlags()).toEqual([]);
  });
});

describe('a surcharge with no waiver', () => {
  it.each([
    ['2026-05-01', 'watching'],
    ['2026-05-02', 'open'],
  ])('on %s is %s', async (today, status) => {
    const card = await createAuditFixture();
    await card.importLines(FILL);
    expect(await card.listFlags(today)).toMatchObject([{ status, total: 29_50 }]);
  });

  it.each([
    ['owed', 'within the terms', WAIVER_TERMS],
    ['query', 'with unknown terms', null],
    ['query', 'with an unknown cap', { ...WAIVER_TERMS, cap: null }],
    ['disclosed', 'above the band', { ...WAIVER_TERMS, maximumAmount: 2000_00 }],
    ['disclosed', 'below the band', { ...WAIVER_TERMS, minimumAmount: 3000_00 }],
    ['disclosed', 'over the cap', { ...WAIVER_TERMS, cap: 20_00 }],
  ])('is %s %s', async (outcome, _name, fuelWaiver) => {
    const card = await createAuditFixture({ fuelWaiver });
    await card.importLines(FILL, CLOSING_LINE);
    expect(await card.listFlags()).toMatchObject([{ outcome }]);
  });

  it('is only a query while no statement covers the 60 days after it', async () => {
    const card = await createAuditFixture({ fuelWaiver: WAIVER_TERMS });
    await card.importLines(FILL);
    expect(await card.listFlags()).toMatchObject([{ outcome: 'query', missingInput: 'statement' }]);
  });
});

describe('a waived surcharge', () => {
  it('leaves its GST as a disclosed cost', async () => {
    const card = await createAuditFixture();
    await card.importLines(FILL, '2026-03-04,PETRO SURCHARGE WAIVER,,25.04');
    expect(await card.listFlags()).toMatchObject([{ outcome: 'disclosed', amount: 0, gst: 4_50 }]);
  });

  it('leaves nothing when both halves of its GST are reversed', async () => {
    const card = await createAuditFixture();
    await card.importLines(
      FILL,
      '2026-03-04,Reversal of Fuel Surcharge,,25.04',
      '2026-03-09,CGST-Rev-CI@9%,,2.25',
      '2026-03-09,SGST-Rev-CI@9%,,2.25',
    );
    expect(await card.listFlags()).toEqual([]);
  });

  it('leaves the part of a minimum above 1% as a disclosed cost', async () => {
    const card = await createAuditFixture();
    await card.importLines(
      '2026-03-02,HPCL NILGIRI FUELS,611.80,',
      '2026-03-04,PETRO SURCHARGE WAIVER,,6',
    );
    expect(await card.listFlags()).toMatchObject([{ outcome: 'disclosed', total: 5_80 }]);
  });

  it('may share one credit with another fill', async () => {
    const card = await createAuditFixture();
    await card.importLines(
      FILL,
      '2026-03-08,HPCL NILGIRI FUELS,1821.24,',
      '2026-03-10,PETRO SURCHARGE WAIVER,,43',
    );
    expect(await card.listFlags()).toMatchObject([
      { outcome: 'disclosed' },
      { outcome: 'disclosed' },
    ]);
  });

  it('is the fill before the waiver, not an equal one just after it', async () => {
    const card = await createAuditFixture();
    await card.importLines(
      FILL,
      '2026-03-04,PETRO SURCHARGE WAIVER,,25',
      '2026-03-06,HPCL NILGIRI FUELS,2529.50,',
    );
    expect(await card.listFlags()).toMatchObject([
      { outcome: 'query', charge: { date: '2026-03-06' } },
      { outcome: 'disclosed', charge: { date: '2026-03-02' } },
    ]);
  });

  it('counts as recovered when the waiver came after 60 days', async () => {
    const card = await createAuditFixture();
    await card.importLines(FILL, '2026-07-04,PETRO SURCHARGE WAIVER,,29.50');
    expect(await card.listFlags()).toMatchObject([{ status: 'resolved', total: 29_50 }]);
  });
});
