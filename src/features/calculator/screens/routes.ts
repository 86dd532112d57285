import type { RouteTable } from '../../../hooks/navigation';
import { CalculatorScreen } from './CalculatorScreen';

declare module '../../../hooks/navigation' {
  interface RouteParams {
    Calculator: undefined;
  }
}

export const CALCULATOR_ROUTES: RouteTable = { Calculator: CalculatorScreen };
