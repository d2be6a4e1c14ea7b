import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Sheet} from '../../../components';
import type {LinePrefill} from '../../../domain/orderPrefill';
import {useCalculator} from '../useCalculator';
import {CalculatorFields} from './CalculatorFields';
import {CalculatorResultBar} from './CalculatorResultBar';

/** The calculator over the order form. */
export function CalculatorSheet({
  onAddLine,
  onClose,
}: {
  onAddLine(line: LinePrefill): void;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const calculator = useCalculator();
  return (
    <Sheet
      title={t('calculator.title')}
      onClose={onClose}
      footer={
        <CalculatorResultBar
          calculator={calculator}
          onAddLine={line => {
            onClose();
            onAddLine(line);
          }}
        />
      }>
      <CalculatorFields calculator={calculator} />
    </Sheet>
  );
}
