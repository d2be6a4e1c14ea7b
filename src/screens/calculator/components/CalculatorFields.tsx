import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  FieldRow,
  NumberInput,
  SegmentedControl,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {SALES_MODES, type SalesMode} from '../../../domain/enums';
import {useFieldErrorText} from '../../../hooks/useFieldErrorText';
import type {CalculatorField} from '../calculator.validation';
import type {Calculator} from '../useCalculator';

const FIELDS_BY_MODE: Record<SalesMode, CalculatorField[]> = {
  woven: ['gsm', 'widthCm', 'length'],
  knit: ['fabricWeight', 'loss'],
  garment: ['usagePerPiece', 'pieceCount', 'waste'],
};

export function CalculatorFields({
  calculator: {mode, values, errorCodes, setMode, setField},
}: {
  calculator: Calculator;
}): ReactElement {
  const {t} = useTranslation();
  const {formatUnit} = useFormatter();
  const getErrorText = useFieldErrorText();
  const suffixes: Record<CalculatorField, string> = {
    gsm: t('products.gramsPerSquareMetre'),
    widthCm: t('products.centimetres'),
    length: formatUnit('m'),
    fabricWeight: formatUnit('kg'),
    loss: '%',
    usagePerPiece: formatUnit('m'),
    pieceCount: formatUnit('pcs'),
    waste: '%',
  };
  const inputs = FIELDS_BY_MODE[mode].map(field => (
    <NumberInput
      key={field}
      label={t(`calculator.fields.${field}`)}
      hint={field === 'length' ? t('calculator.lengthHint') : undefined}
      placeholder="0"
      suffix={suffixes[field]}
      value={values[field]}
      error={getErrorText({message: errorCodes[field]})}
      onChange={text => setField(field, text)}
    />
  ));
  return (
    <>
      <SegmentedControl
        value={mode}
        onChange={setMode}
        options={SALES_MODES.map(value => ({
          value,
          label: t(`sales.modes.${value}`),
        }))}
      />
      <AppText variant="caption" className="text-center">
        {t(`calculator.formulas.${mode}`)}
      </AppText>
      <FieldRow>{inputs.slice(0, 2)}</FieldRow>
      {inputs.slice(2)}
    </>
  );
}
