import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Screen, ScrollBody} from '../../components';
import {CalculatorFields} from './components/CalculatorFields';
import {CalculatorResultBar} from './components/CalculatorResultBar';
import {useCalculator} from './useCalculator';

export function CalculatorScreen({
  navigation,
}: ScreenProps<'Calculator'>): ReactElement {
  const {t} = useTranslation();
  const calculator = useCalculator();
  return (
    <Screen title={t('calculator.title')}>
      <ScrollBody
        footer={
          <CalculatorResultBar
            calculator={calculator}
            onAddLine={line =>
              navigation.navigate('OrderForm', {prefill: {lines: [line]}})
            }
          />
        }>
        <CalculatorFields calculator={calculator} />
      </ScrollBody>
    </Screen>
  );
}
