import type { RewardKind } from '../../../../model/records/rewardRule';
import type { Option } from '../../../../ui/option';

export const KIND_OPTIONS: Option<RewardKind>[] = [
  { value: 'cashback', label: 'Cashback' },
  { value: 'points', label: 'Points' },
];

export function toMerchantOptions(merchantNames: readonly string[]): Option[] {
  return merchantNames.map((name) => ({ value: name, label: name }));
}
