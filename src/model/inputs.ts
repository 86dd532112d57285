import { type, type Traversal } from 'arktype';

import { formatCount, formatDecimal, MAX_AMOUNT, parseRupees, type Paise } from './money';
import { parseTypedDate } from './typedDates';

// Each rule converts the text of a form field to its value. An optional rule converts an empty
// field to null.

interface NumberRange {
  min: number;
  max: number;
}

const DEFAULT_MAX_TEXT_LENGTH = 80;

const fieldText = type('string');
const emailAddress = type('string.email');

function isBlank(text: string): boolean {
  return text.trim() === '';
}

/** Without `message`, arktype would prefix the text with the field's path. */
function rejectInput(context: Traversal, message: string) {
  return context.error({ message });
}

function parseAmount(text: string, context: Traversal) {
  if (isBlank(text)) return rejectInput(context, 'Enter an amount');
  const amount = parseRupees(text);
  if (amount === null) return rejectInput(context, 'Enter an amount like 450 or 1,250.50');
  return amount > MAX_AMOUNT ? rejectInput(context, 'Enter an amount up to ₹1 crore') : amount;
}

function parseInteger(text: string, context: Traversal, { min, max }: NumberRange) {
  const value = /^\d+(?:(?:,\d{2,3})*,\d{3})?$/.test(text.trim())
    ? Number(text.replaceAll(',', ''))
    : NaN;
  if (value >= min && value <= max) return value;
  return rejectInput(
    context,
    `Enter a whole number from ${formatCount(min)} to ${formatCount(max)}`,
  );
}

function parseDecimal(text: string, context: Traversal, { min, max }: NumberRange) {
  const value = /^(\d+(\.\d*)?|\.\d+) ?%?$/.test(text.trim()) ? parseFloat(text) : NaN;
  if (value >= min && value <= max) return value;
  return rejectInput(context, `Enter a number from ${min} to ${max}`);
}

function parseDate(text: string, context: Traversal) {
  return parseTypedDate(text) ?? rejectInput(context, 'Enter a real date as DD/MM/YYYY');
}

/** More than zero, up to ₹1 crore. */
export const amountInput = fieldText.pipe((text, context) => {
  const amount = parseAmount(text, context);
  return amount === 0 ? rejectInput(context, 'Enter an amount above ₹0') : amount;
});

/** From zero to ₹1 crore. */
export const optionalAmountInput = fieldText.pipe((text, context) =>
  isBlank(text) ? null : parseAmount(text, context),
);

/** From zero to ₹1 crore. */
export const balanceInput = fieldText.pipe(parseAmount);

/** The last digits of an account number. */
export const optionalDigitsInput = fieldText.pipe((text, context) => {
  if (isBlank(text)) return null;
  return /^\d{2,4}$/.test(text.trim()) ? text.trim() : rejectInput(context, 'Enter 2 to 4 digits');
});

export const dateInput = fieldText.pipe(parseDate);

export const optionalDateInput = fieldText.pipe((text, context) =>
  isBlank(text) ? null : parseDate(text, context),
);

export const percentInput = createDecimalInput({ min: 0, max: 100 });

export const optionalPercentInput = fieldText.pipe((text, context) =>
  isBlank(text) ? null : parseDecimal(text, context, { min: 0, max: 100 }),
);

export const optionalEmailInput = fieldText.pipe((text, context) => {
  if (isBlank(text)) return null;
  return emailAddress.allows(text.trim())
    ? text.trim()
    : rejectInput(context, 'Enter an email address like name@bank.com');
});

export function createIntegerInput(range: NumberRange) {
  return fieldText.pipe((text, context) => parseInteger(text, context, range));
}

export function createOptionalIntegerInput(range: NumberRange) {
  return fieldText.pipe((text, context) =>
    isBlank(text) ? null : parseInteger(text, context, range),
  );
}

export function createDecimalInput(range: NumberRange) {
  return fieldText.pipe((text, context) => parseDecimal(text, context, range));
}

/** Trimmed text or a selected value. It may be empty unless `requiredMessage` is given. */
export function createTextInput({
  requiredMessage,
  maxLength = DEFAULT_MAX_TEXT_LENGTH,
}: { requiredMessage?: string; maxLength?: number } = {}) {
  return fieldText.pipe((text, context) => {
    if (requiredMessage && isBlank(text)) return rejectInput(context, requiredMessage);
    if (text.trim().length <= maxLength) return text.trim();
    return rejectInput(context, `Use at most ${formatCount(maxLength)} characters`);
  });
}

/** "450" or "1250.50", the text of an amount field. Null gives an empty field. */
export function formatAmountInput(amount: Paise | null): string {
  return amount === null ? '' : formatDecimal(amount).replace(/\.00$/, '');
}
