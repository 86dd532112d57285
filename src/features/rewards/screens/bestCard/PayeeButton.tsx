import { useState } from 'react';

import { useDatabaseQuery } from '../../../../hooks/useDatabaseQuery';
import { useToday } from '../../../../hooks/useToday';
import { formatRupees } from '../../../../model/money';
import { FieldFrame } from '../../../../ui/fields/FieldFrame';
import { SelectButton } from '../../../../ui/fields/SelectButton';
import type { Option } from '../../../../ui/option';
import { OptionSheet } from '../../../../ui/OptionSheet';
import { listBillPurchases } from '../../../bills/queries/listBillPurchases';
import type { BillPurchase } from '../../../bills/rules/billPurchase';
import { listKnownMerchants } from '../../../merchants/rules/knownMerchants';
import type { Purchase } from '../../rules/purchase';

export type Payee = Pick<Purchase, 'merchant' | 'category'> &
  Partial<Pick<Purchase, 'amount' | 'channel'>>;

const LABEL = 'Merchant or bill';
const NO_PAYEE = 'none';

interface PayeeButtonProps {
  merchant: string;
  /** Receives null when the user clears the merchant. */
  onSelect: (payee: Payee | null) => void;
}

export function toBillPayee({ provider, category, amount }: BillPurchase): Payee {
  return { merchant: provider, category, amount, channel: 'online' };
}

function listPayeeOptions(bills: readonly BillPurchase[]): (Option & { payee: Payee | null })[] {
  const merchants = listKnownMerchants().flatMap(({ name, category }) =>
    category ? { value: name, label: name, payee: { merchant: name, category } } : [],
  );
  return [
    { value: NO_PAYEE, label: 'Any merchant', payee: null },
    ...bills.map((bill) => ({
      value: bill.billId,
      label: bill.name,
      description: `Your bill, ${formatRupees(bill.amount)}`,
      payee: toBillPayee(bill),
    })),
    ...merchants,
  ];
}

function PayeeSheet({ merchant, onSelect, onClose }: PayeeButtonProps & { onClose: () => void }) {
  const { data: bills = [] } = useDatabaseQuery(listBillPurchases, useToday());
  const options = listPayeeOptions(bills);
  return (
    <OptionSheet
      isOpen
      title={LABEL}
      options={options}
      selectedValues={[merchant || NO_PAYEE]}
      onSelect={(value) =>
        onSelect(options.find((option) => option.value === value)?.payee ?? null)
      }
      onClose={onClose}
    />
  );
}

export function PayeeButton(props: PayeeButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldFrame label={LABEL}>
      <SelectButton
        label={LABEL}
        selectionText={props.merchant}
        placeholder="Any"
        hasError={false}
        onPress={() => setIsOpen(true)}
      />
      {isOpen ? <PayeeSheet {...props} onClose={() => setIsOpen(false)} /> : null}
    </FieldFrame>
  );
}
