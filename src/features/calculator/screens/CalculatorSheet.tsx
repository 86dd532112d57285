import { useReducer } from 'react';

import { formatAmountInput } from '../../../model/inputs';
import { formatRupees, MAX_AMOUNT, toPaise, type Paise } from '../../../model/money';
import { Button } from '../../../ui/Button';
import { Sheet } from '../../../ui/Sheet';
import { applyKey } from '../rules/applyKey';
import { evaluateExpression } from '../rules/evaluateExpression';
import { roundFraction } from '../rules/fraction';
import { Calculator } from './Calculator';

interface CalculatorSheetProps {
  initialAmount: Paise | null;
  onSubmit: (amount: Paise) => void;
  onClose: () => void;
}

function getSubmitLabel(paise: number): string {
  if (paise > MAX_AMOUNT) return 'The limit is ₹1 crore';
  return paise > 0 ? `Use ${formatRupees(toPaise(paise))}` : 'Enter an amount above ₹0';
}

/** Open for as long as it is mounted. */
export function CalculatorSheet({ initialAmount, onSubmit, onClose }: CalculatorSheetProps) {
  const [expression, pressKey] = useReducer(applyKey, {
    text: formatAmountInput(initialAmount),
    previousResult: null,
  });
  const result = evaluateExpression(expression);
  const paise = result ? Number(roundFraction(result, 2)) : 0;
  return (
    <Sheet
      isOpen
      title="Calculator"
      onClose={onClose}
      footer={
        <Button
          label={getSubmitLabel(paise)}
          isDisabled={paise <= 0 || paise > MAX_AMOUNT}
          onPress={() => onSubmit(toPaise(paise))}
        />
      }
    >
      <Calculator expression={expression} onPressKey={pressKey} />
    </Sheet>
  );
}
