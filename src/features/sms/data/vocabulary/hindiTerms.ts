import type { Term } from './term';

const COMPLETED = 'किया|किए|किये|की गया|गए|गये|गई|गयी';

/** Only plain debits and credits. Any other message in Hindi that names an account is unread. */
export const HINDI_TERMS: readonly Term[] = [
  { tag: 'verb', direction: 'credit', phrases: [`जमा|क्रेडिट ${COMPLETED}`, 'जमा|क्रेडिट हुआ|हुए|हुई'] },
  { tag: 'verb', direction: 'debit', phrases: [`नामे|डेबिट ${COMPLETED}`, 'नामे|डेबिट हुआ|हुए|हुई'] },
  { tag: 'account', instrument: 'account', phrases: ['खाता|खाते'] },
  { tag: 'figureLabel', role: 'availableBalance', phrases: ['उपलब्ध? शेष|बैलेंस'] },
  { tag: 'failure', phrases: ['असफल|विफल'] },
  { tag: 'code', phrases: ['ओटीपी'] },
];
