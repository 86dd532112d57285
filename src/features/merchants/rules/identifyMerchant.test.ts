import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { identifyMerchant } from './identifyMerchant';

describe('known merchants', () => {
  it.each([
    ['BUNDL TECHNOLOGIES PVT LTD', 'Swiggy', 'dining'],
    ['SWIGGY INSTAMART BENGALURU', 'Swiggy Instamart', 'grocery'],
    ['RAZ*Blink Commerce Gurgaon IN', 'Blinkit', 'grocery'],
    ['ZOMATOGURGAON', 'Zomato', 'dining'],
    ['PAYTM*IRCTC', 'IRCTC', 'travel'],
    ['GOOGLE *YouTubePremium', 'YouTube', 'entertainment'],
    ['APPLE.COM/BILL', 'Apple Services', 'entertainment'],
    ['WWW.NYKAA.COM', 'Nykaa', 'online'],
    ['AMAZON PAY IN E', 'Amazon', 'online'],
    ['GOOGLEPLAY', 'Google Play', 'entertainment'],
    ['MC DONALDS', "McDonald's", 'dining'],
    ['H&M', 'H&M', 'shopping'],
    ['zomatoonlineorder.rzp@icici', 'Zomato', 'dining'],
    ['JUBILANT FOODW', "Domino's", 'dining'],
    ['HDFC ERGO GENERAL', 'HDFC ERGO', 'insurance'],
    ['LIC HOUSING FINANCE LTD', 'LIC Housing Finance', 'loans'],
  ])('reads %s as %s', (description, name, category) => {
    expect(identifyMerchant(description)).toMatchObject({ name, category });
  });

  it.each([
    'Apple Fruit Corner',
    'Zara Khan',
    'District Court Canteen',
    'Ramesh Kotak',
    'Taj Tea Stall',
  ])('finds no brand in the ordinary words of %s', (name) => {
    expect(identifyMerchant(name.toUpperCase()).name).toBe(name);
  });
});

describe('utility providers', () => {
  it.each([
    ['RELIANCE JIO INFOCOMM', 'jio'],
    ['JIOINAPPDIRECT', 'jio'],
    ['AIRTELPREDIRECT2@ybl', 'airtel'],
    ['Vi', 'vi'],
    ['MAHAVITARAN', 'msedcl'],
    ['CESC LIMITED', 'cesc'],
    ['CESCOM', 'cescom'],
    ['TATA POWER DELHI', 'tatapowerdelhi'],
    ['TATA POWER MUMBAI', 'tatapower'],
    ['BANGALORE ELECTRICI', 'bescom'],
    ['PAYTM TANGEDCO', 'tneb'],
    ['BIL/ONL/000412398765/BILL DESK/MSEDCL_170012345678', 'msedcl'],
  ])('finds the provider in %s', (description, providerId) => {
    expect(identifyMerchant(description)).toMatchObject({ providerId, category: 'utilities' });
  });

  it.each([
    'AJIO',
    'JioMart',
    'JIO MART',
    'RELIANCE JIO MART',
    'RELIANCE JIO BP',
    'IGL CNG STATION',
    'JioHotstar',
    'JIO BP PETROL PUMP',
    'AIRTEL PAYMENTS BANK',
    'nisha.verma@airtel',
    'BEST BAKERS',
    'ACT NOW FOUNDATION',
    'SECTOR VI STORES',
    'UPI/P2A/701234567890/NISHA VERMA/HDFC/BESCOM share',
  ])('finds no provider in %s', (description) => {
    expect(identifyMerchant(description).providerId).toBeNull();
  });
});

describe('unknown names', () => {
  it.each([
    'UPI-KONKAN TIFFINS-Q204817365@YBL-YESB0YBLUPI-701234567890-UPI',
    'UPI/P2M/701234567890/KONKAN TIFFINS/YESB/Lunch/',
    'UPI/KONKAN TIFFINS/YESB/701234567890/Lunch',
    'TO TRANSFER-UPI/DR/701234567890/KONKAN TIFFINS/YESB/q20481736/UPI--',
    'TRANSFER UPI10293847561029 701234567890 KONKAN TIFFINS',
    'UPI/701234567890/Lunch/konkan.tiffins@ybl/YESB/ICI1029384756',
    'NEFT DR-KKBK0001234-KONKAN TIFFINS PVT LTD-NETBANK, MUM-N012345678901',
    'BY TRANSFER-NEFT*KKBK0001234*KKBKN12345678901*KONKAN TIFFINS--',
    'MMT/IMPS/701234567890/KONKAN TIFFINS/KKBK0001234',
    'ACH D- KONKAN TIFFINS-4455667788',
    'POS 416021XXXXXX7310 KONKAN TIFFINS',
    'PYU*Konkan Tiffins   NAVI MUMBAI  MH IN',
    'Paid to KONKAN TIFFINS',
    'M/S KONKAN TIFFINS PRIVATE LIMI',
    'konkan.tiffins42@okaxis',
    'VPA q204817365@ybl KONKAN TIFFINS',
  ])('finds the payee in %s', (description) => {
    expect(identifyMerchant(description)).toMatchObject({
      name: 'Konkan Tiffins',
      key: 'konkantiffins',
      category: 'dining',
    });
  });

  it.each([
    ['SLV HOUSE OF SILKS', 'SLV House of Silks'],
    ["DR D'SOUZA'S CLINIC", "Dr D'souza's Clinic"],
    ['rao-iyer & sons', 'Rao-Iyer & Sons'],
    ['MUMBAI', 'Mumbai'],
    ['BILAL AHMED', 'Bilal Ahmed'],
    ['UPI/P2A/701234567890/D RAMESH/SBIN/UPI', 'D Ramesh'],
    ['शर्मा किराना', 'शर्मा किराना'],
    ['NEFT TO A/C XXXXXX2046 MEERA NAIR', 'Meera Nair'],
    ['IB FUNDS TRANSFER DR-50100774402046-MEERA NAIR', 'Meera Nair'],
  ])('writes %s as %s', (description, name) => {
    expect(identifyMerchant(description).name).toBe(name);
  });

  it.each([
    ['SANJEEVANI MEDICAL STORES', 'health'],
    ['HOSPITAL ROAD BAKERY', 'dining'],
    ['GANGA FILLING STATION', 'fuel'],
    ['UPI/P2A/701234567890/NISHA VERMA/HDFC/Rent', 'rent'],
    ['BARKHA TRENTON', null],
  ])('takes the category of %s from its keywords', (description, category) => {
    expect(identifyMerchant(description).category).toBe(category);
  });

  it("keeps a shop's QR handle apart from the app that issued it", () => {
    expect(identifyMerchant('paytmqr5x81kd@paytm')).toMatchObject({
      name: 'paytmqr5x81kd@paytm',
      role: null,
    });
  });
});

it.each([
  ['ACH D- INDIAN CLEARING CORP-P4821937', 'investment'],
  ['NEXTBILLION TECHNOLOGY PRIVATE LIMITED', 'investment'],
  ['SUNDARAM MUTUAL FUND', 'investment'],
  ['SBI CARDS AND PAYMENT SERVICES', 'cardIssuer'],
  ['gpay-creditcard@okpayaxis', 'cardIssuer'],
  ['BillDesk BBPS CC Payment', 'cardIssuer'],
  ['cred.club@axisb', 'billPaymentApp'],
  ['UPI-PHONEPE-BBPSBP@YBL-YESB0YBLUPI-701234567890-PAYMENT', 'billPaymentApp'],
  ['HDFC BANK HOME LOAN', null],
  ['SIP N BITE', null],
])('gives %s the role %s', (description, role) => {
  expect(identifyMerchant(description).role).toBe(role);
});

it.each([
  ['swiggy@icici', 'upi'],
  ['SWIGGY', 'online'],
  ['RAZ*KONKAN TIFFINS', 'online'],
  ['NEFT-N012345678901-NISHA VERMA', 'bankTransfer'],
  ['CROMA', null],
])('gives %s the channel %s', (description, channel) => {
  expect(identifyMerchant(description).channel).toBe(channel);
});

it('gives a key only to a description that has a name', () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom('UPI/', 'POS ', '@ybl', 'RAZ*', '-', ' IN'),
  );
  fc.assert(
    fc.property(fc.array(fragment), (fragments) => {
      const { name, key } = identifyMerchant(fragments.join(''));
      expect(name !== '' || key === '').toBe(true);
    }),
  );
});
