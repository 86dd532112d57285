import type { Category } from '../../../model/categories';
import type { Account } from '../../../model/records/account';
import type { Option } from '../../../ui/option';
import { ACCOUNT_ICONS } from '../rules/accountLabels';

export function toAccountOptions(accounts: readonly Account[]): Option[] {
  return accounts.map(({ id, name, type }) => ({
    value: id,
    label: name,
    icon: ACCOUNT_ICONS[type],
  }));
}

export function toCategoryOptions(categories: readonly Category[]): Option[] {
  return categories.map(({ id, name, icon }) => ({ value: id, label: name, icon }));
}
