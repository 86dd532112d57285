import type { BuiltInCategoryId } from '../../../model/categories';
import type { MerchantRole } from '../rules/merchant';

interface KeywordGroup {
  /** Whole words or phrases, separated by commas. */
  keywords: string;
  category?: BuiltInCategoryId;
  role?: MerchantRole;
  /** Applies only where no other keyword does: a "Medical Store" is not shopping. */
  isGeneric?: true;
}

export const KEYWORD_GROUPS: readonly KeywordGroup[] = [
  {
    category: 'dining',
    keywords: `bakers, bakery, bakes, bar, barbeque, bbq, bhojanalaya, biriyani, biryani, bistro,
      brewery, brewing, burger, burgers, cafe, cafeteria, cakes, canteen, caterers, chaat, chai,
      coffee, darshini, dhaba, diner, dinner, dosa, eatery, food, food court, foods, grill,
      ice cream, idli, juice, kebab, kitchen, lunch, mess, mithai, momos, pizza, pizzeria, pub,
      restaurant, restaurants, restro, shawarma, snacks, sweets, tea, tiffin, tiffins, udupi,
      vada pav`,
  },
  {
    category: 'grocery',
    keywords: `dairy, departmental, fruit, fruits, general store, general stores, grocer,
      groceries, grocers, grocery, hypermarket, kirana, meat, milk, provision, provisions, sabzi,
      super bazaar, supermarket, supermarkets, supermart, vegetable, vegetables`,
  },
  {
    category: 'shopping',
    keywords: `apparel, apparels, appliances, book house, books, bookstore, boutique, clothing,
      collections, electricals, electronics, emporium, fashion, fashions, footwear, furnishings,
      furniture, garments, gifts, hardware, mobiles, sarees, shoes, silks, sports, stationers,
      stationery, tailors, textiles, threads, toys`,
  },
  {
    category: 'transport',
    keywords: `auto rickshaw, automobiles, cab, cabs, fastag, garage, metro rail, motors, parking,
      taxi, toll, toll plaza, tollway, tollways, tyres`,
  },
  {
    category: 'fuel',
    keywords: `cng, diesel, filling station, fuel, fuels, gas station, petro, petrol, petroleum,
      petroleums, service station`,
  },
  {
    category: 'travel',
    keywords: `airline, airlines, airport lounge, airways, duty free, guest house, holidays,
      homestay, hotels, inn, lodge, resort, resorts, tourism, tours, travel, travels`,
  },
  {
    category: 'utilities',
    keywords: `bijli, broadband, cable network, cable tv, dth, electric supply, electricity,
      fibernet, gas agencies, gas agency, gas bill, gas service, jal board, postpaid,
      power distribution, recharge, utility, vidyut, water bill, water board, water supply`,
  },
  {
    category: 'entertainment',
    keywords: `amusement, bowling, cinema, cinemas, cineplex, gaming, movie, movies, multiplex,
      talkies, theatre, theatres, water park`,
  },
  {
    category: 'health',
    keywords: `ayurveda, chemist, chemists, clinic, clinics, dental, diagnostic, diagnostics,
      druggists, eye care, fitness, gym, healthcare, hospital, hospitals, medical, medicals,
      medicine, medicines, medicos, nursing home, optical, opticals, opticians, path lab, pathology,
      pharma, pharmacy, physiotherapy, yoga`,
  },
  { category: 'rent', keywords: 'house rent, landlord, paying guest, rent, society maintenance' },
  {
    category: 'education',
    keywords: `academy, classes, coaching, college, education, educational, institute, montessori,
      preschool, school, tuition, tutorials, university, vidyalaya`,
  },
  { category: 'insurance', keywords: 'assurance, insurance, life ins' },
  {
    category: 'government',
    keywords: `challan, government, govt, mahanagar palika, municipal, municipality, nagar nigam,
      panchayat, property tax, rto, traffic police, treasury`,
  },
  { category: 'wallet', keywords: 'add money, gift card, voucher, vouchers, wallet' },
  {
    category: 'jewellery',
    keywords: 'bullion, diamonds, jeweler, jewelers, jeweller, jewellers, jewellery, jewels',
  },
  { category: 'loans', keywords: 'fincorp, home finance, housing finance, loan, loans' },
  { category: 'cash', keywords: 'atm, atw, cash wdl, cash withdrawal, nwd' },
  {
    role: 'investment',
    keywords: `asset management, broking, clearing corp, clearing corporation, digital gold,
      fixed deposit, mf,
      mutual f, mutual fu, mutual fun, mutual fund, mutual funds, ppf, rd installment,
      recurring deposit, securities, stock brokers, sukanya samriddhi`,
  },
  { role: 'cardIssuer', keywords: 'cc payment, credit card, credit cards' },
  { category: 'dining', isGeneric: true, keywords: 'bhavan, hospitality, hotel' },
  { category: 'grocery', isGeneric: true, keywords: 'bazaar, bazar, mart, stores' },
  { category: 'shopping', isGeneric: true, keywords: 'mall, retail, store' },
  { category: 'transport', isGeneric: true, keywords: 'metro, transport' },
];
