import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldRow, NumberInput} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {LineErrors} from '../../../hooks/useLineList';
import type {OrderLineValues} from '../orderLine.validation';

export interface LineFieldsProps {
  line: OrderLineValues;
  errors: LineErrors<OrderLineValues>;
  onChange(update: Partial<OrderLineValues>): void;
}

/** The decimal pad has no minus key. */
function toggleSign(text: string): string {
  return /^[-−]/.test(text) ? text.slice(1) : `-${text}`;
}

export function LineDeductions({
  line,
  errors,
  onChange,
}: LineFieldsProps): ReactElement {
  const {t} = useTranslation();
  const unit = useFormatter().formatUnit(line.unit);
  const hasRollList = line.rolls.length > 0;
  return (
    <>
      <FieldRow>
        <NumberInput
          label={t('sales.billing.rollCount')}
          keyboardType="number-pad"
          placeholder="0"
          readOnly={hasRollList}
          value={hasRollList ? String(line.rolls.length) : line.rollCount}
          error={errors.rollCount}
          onChange={rollCount => onChange({rollCount})}
        />
        <NumberInput
          label={t('sales.billing.rollDeduction')}
          placeholder="0"
          suffix={unit}
          value={line.rollDeduction}
          error={errors.rollDeduction}
          onChange={rollDeduction => onChange({rollDeduction})}
        />
      </FieldRow>
      <FieldRow>
        <NumberInput
          label={t('sales.billing.percent')}
          placeholder="100"
          suffix="%"
          value={line.billingBasisPoints}
          error={errors.billingBasisPoints}
          onChange={billingBasisPoints => onChange({billingBasisPoints})}
        />
        <NumberInput
          label={t('sales.billing.adjustment')}
          placeholder="0"
          suffix={unit}
          selectTextOnFocus={false}
          action={{
            label: '+/−',
            onPress: () =>
              onChange({billingAdjustment: toggleSign(line.billingAdjustment)}),
          }}
          value={line.billingAdjustment}
          error={errors.billingAdjustment}
          onChange={billingAdjustment => onChange({billingAdjustment})}
        />
      </FieldRow>
    </>
  );
}
