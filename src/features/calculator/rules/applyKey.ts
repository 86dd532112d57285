import { evaluateExpression, type Expression } from './evaluateExpression';

export const EMPTY_EXPRESSION: Expression = { text: '', previousResult: null };

const MAX_TEXT_LENGTH = 200;
const MAX_NUMBER_LENGTH = 13;
const TRAILING_OPERATOR = /[+−×÷]$/;
const TRAILING_NUMBER = /[\d.]*$/;

function appendOperator({ text, previousResult }: Expression, operator: string): Expression {
  const operand = text === '' && !previousResult ? '0' : text.replace(TRAILING_OPERATOR, '');
  return { text: operand + operator, previousResult };
}

function appendPercentSign(expression: Expression): Expression {
  const { text, previousResult } = expression;
  const endsWithNumber = text === '' ? previousResult !== null : /[\d.]$/.test(text);
  return endsWithNumber ? { text: `${text}%`, previousResult } : expression;
}

function appendToNumber(expression: Expression, key: string): Expression {
  const text = expression.text.replace(/%$/, '%×');
  const prefix = text.replace(TRAILING_NUMBER, '');
  const currentNumber = text.slice(prefix.length);
  if (key === '.' && currentNumber.includes('.')) return expression;
  const nextNumber = `0${currentNumber}${key}`.replace(/^0+(?=\d)/, '');
  if (nextNumber.length > MAX_NUMBER_LENGTH) return expression;
  // A digit straight after "=" starts a new calculation.
  return {
    text: prefix + nextNumber,
    previousResult: text === '' ? null : expression.previousResult,
  };
}

/** `key` is the text on a key of the keypad. */
export function applyKey(expression: Expression, key: string): Expression {
  if (key === 'AC') return EMPTY_EXPRESSION;
  if (key === '⌫') {
    return expression.text === ''
      ? EMPTY_EXPRESSION
      : { ...expression, text: expression.text.slice(0, -1) };
  }
  if (key === '=') {
    const result = evaluateExpression(expression);
    return result ? { text: '', previousResult: result } : expression;
  }
  if (expression.text.length >= MAX_TEXT_LENGTH) return expression;
  if (key === '%') return appendPercentSign(expression);
  return TRAILING_OPERATOR.test(key)
    ? appendOperator(expression, key)
    : appendToNumber(expression, key);
}
