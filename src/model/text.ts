import { formatCount } from './money';

/** "1 alert" or "1,200 alerts". `noun` must form its plural with "s". */
export function formatQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
