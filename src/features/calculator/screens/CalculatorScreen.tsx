import { useReducer } from 'react';

import { Screen } from '../../../ui/Screen';
import { applyKey, EMPTY_EXPRESSION } from '../rules/applyKey';
import { Calculator } from './Calculator';

export function CalculatorScreen() {
  const [expression, pressKey] = useReducer(applyKey, EMPTY_EXPRESSION);
  return (
    <Screen title="Calculator">
      <Calculator expression={expression} onPressKey={pressKey} />
    </Screen>
  );
}
