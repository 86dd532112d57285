import type { Direction } from '../../../../model/records/transaction';
import { CREDIT_SECTION_HEADING, DEBIT_SECTION_HEADING } from '../../data/wording';

/** The direction of the rows under the heading `text`, or null for any other text. */
export function parseSectionHeading(text: string): Direction | null {
  if (CREDIT_SECTION_HEADING.test(text)) return 'credit';
  return DEBIT_SECTION_HEADING.test(text) ? 'debit' : null;
}
