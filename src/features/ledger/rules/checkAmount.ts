import { MAX_AMOUNT, type Paise } from '../../../model/money';
import { UserError } from '../../../model/userError';

export function checkAmount(amount: Paise): void {
  if (amount <= 0 || amount > MAX_AMOUNT)
    throw new UserError('Enter an amount above ₹0 and up to ₹1 crore.');
}
