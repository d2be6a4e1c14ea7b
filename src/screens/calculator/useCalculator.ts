import {useState} from 'react';
import type {SalesMode} from '../../domain/enums';
import {
  BLANK_VALUES,
  type Calculation,
  type CalculatorField,
  type CalculatorValues,
  evaluateCalculation,
} from './calculator.validation';

export interface Calculator extends Calculation {
  mode: SalesMode;
  values: CalculatorValues;
  setMode(mode: SalesMode): void;
  setField(field: CalculatorField, text: string): void;
}

export function useCalculator(): Calculator {
  const [mode, setMode] = useState<SalesMode>('woven');
  const [values, setValues] = useState(BLANK_VALUES);
  return {
    ...evaluateCalculation(mode, values),
    mode,
    values,
    setMode,
    setField: (field, text) =>
      setValues(previous => ({...previous, [field]: text})),
  };
}
