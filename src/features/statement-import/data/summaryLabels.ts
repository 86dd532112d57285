/**
 * Each pattern matches a whole label that is reduced to lower-case words, without brackets and
 * currency. `otherLimit` keeps a wrapped "Available / Credit Limit" from passing as the limit.
 */
export const SUMMARY_LABELS = {
  statementDate: /^(statement|bill(ing)?)( generation| generated)? (date|on)$/,
  dueDate: /^(payment )?due (date|by|on)$|^pay by( date)?$|^minimum payment due by$/,
  totalDue:
    /^(your )?total (amount |amt |payment )?(dues?|payable)$|^(amount payable|new balance)$/,
  minimumDue: /^min(imum|imal)? (amount |amt |payment )?dues?$|^minimum payment$/,
  creditLimit: /^(total |your )?credit limit$/,
  otherLimit: /^(available|avl|cash) .*limit$/,
  opening:
    /^(opening|previous|last)( statement| bill)? (bal|balance|dues?|amount( due)?)$|^(balance )?brought forward$/,
  closing: /^closing bal(ance)?$|^total outstanding$/,
  points:
    /^(\w+ )?rewards? points( balance)?$|^(total|available) points$|^points (balance|available)$/,
  pointsExpiring: /^(points )?expiring in (next )?\d+ days$|^in \d+ days$/,
  pointsActivity: /^(\w+ ){0,4}(earned|disbursed|lapsed|forfeited|redeemed)$/,
  periodStart: /^(start|from) date$/,
  periodEnd: /^(end|to) date$/,
  accountNumber: /^(credit |primary )?(card|account|a c|membership) (no|number)$/,
};

export type SummaryField = keyof typeof SUMMARY_LABELS;
