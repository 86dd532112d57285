import { expect, it } from 'vitest';

import { isDifferentMerchant, isSameMerchant } from './isSameMerchant';

it.each([
  ['THE KONKAN', 'KONKAN TIFFINS'],
  ['GOOGLEPLAY', 'Google Play'],
  ['BUNDL TECHNOLOGIES', 'swiggy@icici'],
  ['AMAZON', 'AMAZON PAY INDIA PRIVA'],
  ['SRI GANGA FUELS', 'SRI GANGA FUELS CHENNAI IN'],
  ['KONKAN TIFFINS', 'UPI/DR/701234567890/KONKAN T/YESB/q20481736/UPI'],
  ['MAHANAGAR GAS', 'UPI/DR/701234567890/MAHANAGA/YESB/UPI'],
  ['nverma@oksbi', 'UPI/DR/701234567890/NISHA VE/SBIN/nverma@oks/Rent'],
])('takes %s and %s for one merchant', (first, second) => {
  expect([isSameMerchant(first, second), isSameMerchant(second, first)]).toEqual([true, true]);
});

it.each([
  ['JIO', 'JIOMART'],
  ['CESC', 'CESCOM'],
  ['SWIGGY', 'ZOMATO'],
  ['YOUTUBE', 'GOOGLE ONE'],
  ['TATA NEU', 'TATA POWER'],
  ['SRI GANGA FUELS', 'SRI GANGA SWEETS'],
  ['q204817365@ybl', 'q918273645@ybl'],
])('tells %s from %s', (first, second) => {
  expect(isDifferentMerchant(first, second)).toBe(true);
});

it.each([
  ['', 'SWIGGY'],
  ['TO TRANSFER', 'KONKAN TIFFINS'],
  ['SALARY KONKAN TIFFINS JUN', 'KONKAN TIFFINS'],
  ['q204817365@ybl', 'KONKAN TIFFINS'],
])('cannot compare "%s" with %s', (first, second) => {
  expect([isSameMerchant(first, second), isDifferentMerchant(first, second)]).toEqual([
    false,
    false,
  ]);
});

it.each([
  ['GOOGLE PLAY', 'GOOGLE *YOUTUBE'],
  ['GOOGLEPLAY', 'GOOGLE *YouTubePremium'],
  ['GOOGLE PLAY', 'GOOGLE *Google One'],
  ['GOOGLE', 'YOUTUBE'],
  ['APPLE.COM/BILL', 'ICLOUD'],
  ['APPLE INDIA', 'APPLE MUSIC'],
  ['APPLE MEDIA SERVICES', 'APPLE TV'],
  ['AMAZON', 'AUDIBLE'],
  ['AMAZON PAY INDIA PRIVA', 'PRIME VIDEO'],
  ['BUNDL TECHNOLOGIES', 'INSTAMART'],
  ['TATA DIGITAL', 'BIGBASKET'],
  ['TATA PAYMENTS LIMITED', 'CROMA'],
])('allows that %s bills for %s', (parent, brand) => {
  expect([isDifferentMerchant(parent, brand), isDifferentMerchant(brand, parent)]).toEqual([
    false,
    false,
  ]);
});
