import { uniq } from 'es-toolkit';

import type { Transaction } from '../../../model/records/transaction';
import { identifyMerchant } from '../../merchants/rules/identifyMerchant';

export function getMerchantRuleId(merchant: string): string {
  return merchant.toLowerCase();
}

/** After the user renames a merchant, later alerts still arrive under the bank's name for it. */
export function listMerchantNames({ merchant, description, editedFields }: Transaction): string[] {
  const bankName = editedFields.includes('merchant')
    ? identifyMerchant(description).name
    : merchant;
  return uniq([merchant, bankName]).filter((name) => name !== '');
}
