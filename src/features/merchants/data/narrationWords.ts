function toWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}

/** Words that banks put before the payee to say how the money moved. */
export const TRANSFER_WORDS = toWordSet(`
  ach achd autopay bil billpay bpay by cms cr credit debit dep dr ecom ecs from ft ib imps inb
  inf inft mandate mb mmt mob nach neft onl p2a p2m p2p p2v paid pay payment pcd pos prcr pur
  purchase received ref refund rev reversal rtgs sent si tfr to tpt transfer trf txn upi upiab upiar
  upiout upicc vin vps vsi wdl
`);

/** The first four letters of an IFSC, which narrations give as a field of its own. */
export const BANK_CODES = toWordSet(`
  airp aubl barb bkid cbin citi cnrb fdrl hdfc hsbc ibkl icic idfb idib indb ioba kkbk mahb punb
  pytm ratn sbin scbl ubin ucba utib yesb
`);

/** Payment gateways that card networks show as a prefix, as in RAZ*NAME. */
export const GATEWAY_PREFIXES = toWordSet(`
  adyen atom bd bdk billdesk cas cashfree cca ccavenue ccbill cf dlo eas easebuzz ebz fs ind ing
  instamojo jus juspay msw mswipe paddle pay paypal paytm payu phonepe php pinelabs pl pp ppsl ptm
  pyu raz razorpay rsp rzp sp sq stripe tst wl
`);

export const LEGAL_SUFFIXES = toWordSet(`
  bv corp gmbh inc limi limit limite limited llc llp ltd opc plc priv priva privat private pte pvt
  pvtltd
`);

export const COUNTRY_AND_STATE_CODES = toWordSet(`
  ae are ca dl gb gbr gj har hr ie in ind irl ka kar kl mah mh nl sg sgp tn ts uk us usa wb
`);

/** A name of two words is written without its space. */
export const CITIES = toWordSet(`
  agra ahmedabad amritsar amsterdam bangalor bangalore bangkok benga bengalur bengaluru bhopal
  bhubaneswar chandigarh chennai cochin coimbatore dehradun delhi dubai dublin ernakulam faridabad
  ghaziabad goa greaternoida gurgaon gurugram guwahati howrah hyderaba hyderabad indore jaipur
  jodhpur kanpur kochi kolkata kozhikode london lucknow ludhiana madurai mangalore mangaluru mohali
  mumbai mysore mysuru nagpur nashik navimumbai newdelhi newyork noida panaji patna pune raipur
  rajkot ranchi sanfrancisco secunderabad singapore surat thane thiruvananthapuram thrissur
  trivandrum udaipur vadodara varanasi vijayawada visakhapatnam
`);

/** Abbreviations with a vowel, which title case would otherwise treat as words. */
export const ABBREVIATIONS = toWordSet(`
  ac ai amc atm au emi epf eu hdfc icici idbi idfc igst ii iii iim iit it lic neft npci rto sbi sip
  uae uco uk upi usa uti
`);

export const LOWER_CASE_WORDS = toWordSet('and at by for in of on the to');

/** Merchant names that are also ordinary words or personal names. They match only on their own. */
export const AMBIGUOUS_NAMES = toWordSet(`
  act aha amul apple audible axis barista best bhim biba boat booking cams chalo cheq claude crossword
  cult cursor dhan discovery district emirates eternal giva googlei grab grow hdfc hm icici indigo
  jockey kindle kotak kwa lifestyle medium mistore more nayara nilgiris noise notion ola park
  porter ratnadeep raymond rbl shell social spar spectra steam taj thehindu tira titan trends trent
  valve vi vmart woodland yatra zara zoom
`);

/** What follows a brand in a handle or descriptor that has no spaces, as in SWIGGYUPI. */
export const JOINED_SUFFIXES = toWordSet(`
  app bill billpay com food in inappdirect ind india indiapvtltd limited ltd online onlineorder order orders pay
  payment payments postpaid pred predirect prepaid pvtltd recharge retail rzp store stores upi
`);
