import type {PropsWithChildren, ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  FieldFrame,
  NumberField,
  SegmentedControl,
  TotalBar,
  parsePartialDecimal,
  parsePartialLine,
  useField,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Product} from '../../../database/schema/catalogue';
import type {Quantity} from '../../../domain/numbers';
import {FEE_BASES, calculateTotalFee} from '../../../domain/processing';
import {getStockQuantity} from '../../../domain/stockLine';
import {stockApi} from '../../../features/stock/stockApi';
import {sumBy} from '../../../utils/collections';
import type {ProcessingForm} from '../processing.validation';

/** Returns the input and output products that have loaded, by id. */
function useFormProducts({
  control,
}: ProcessingForm): Map<string | undefined, Product> {
  const [lines, outputProductId] = useWatch({
    control,
    name: ['lines', 'outputProductId'],
  });
  const {data: stocks = []} = stockApi.useListProductStocksQuery(
    [outputProductId, ...lines.map(line => line.productId)].filter(Boolean),
  );
  return new Map(stocks.map(({product}) => [product.id, product]));
}

export function FeeFields({form}: {form: ProcessingForm}): ReactElement {
  const {t} = useTranslation();
  const {currencySymbol, formatUnit} = useFormatter();
  const {control, getValues, setValue} = form;
  const [{value: feeBasis, onChange}] = useField({control, name: 'feeBasis'});
  const chargedProductId = {
    perOutputUnit: getValues('outputProductId'),
    perInputUnit: getValues('lines').at(0)?.productId,
    lumpSum: undefined,
  }[feeBasis];
  const unit = useFormProducts(form).get(chargedProductId)?.unit;
  const feeField = feeBasis === 'lumpSum' ? 'lumpSumFee' : 'feeRate';
  return (
    <>
      <FieldFrame label={t('processing.form.feeBasis')}>
        <SegmentedControl
          options={FEE_BASES.map(value => ({
            value,
            label: t(`processing.feeBases.${value}`),
          }))}
          value={feeBasis}
          onChange={value => {
            // An error in the hidden field would block saving.
            setValue(value === 'lumpSum' ? 'feeRate' : 'lumpSumFee', '');
            onChange(value);
          }}
        />
      </FieldFrame>
      <NumberField
        key={feeField}
        control={control}
        name={feeField}
        label={t('processing.fee')}
        placeholder="0"
        suffix={unit ? `${currencySymbol}/${formatUnit(unit)}` : currencySymbol}
      />
    </>
  );
}

interface FeeTotalBarProps {
  form: ProcessingForm;
  /** The net input of an order that was sent. Without it, the form's lines count. */
  sentQuantity?: Quantity;
}

/** Shows the fee at the expected output, beside the form's main action. */
export function FeeTotalBar({
  form,
  sentQuantity,
  children,
}: PropsWithChildren<FeeTotalBarProps>): ReactElement {
  const {t} = useTranslation();
  const {scales, formatMoney} = useFormatter();
  const products = useFormProducts(form);
  const [lines, expectedText, feeBasis, feeRate, lumpSumFee] = useWatch({
    control: form.control,
    name: ['lines', 'expectedQuantity', 'feeBasis', 'feeRate', 'lumpSumFee'],
  });
  const expectedQuantity = parsePartialDecimal(expectedText, scales.quantity);
  const enteredQuantity = sumBy(lines, line => {
    const product = products.get(line.productId);
    return (product && getStockQuantity(parsePartialLine(line), product)) ?? 0;
  });
  const fee = calculateTotalFee(
    {
      expectedQuantity,
      feeBasis,
      feeRate: parsePartialDecimal(feeRate, scales.unitPrice),
      lumpSumFee: parsePartialDecimal(lumpSumFee, scales.money),
    },
    {
      inputQuantity: sentQuantity ?? enteredQuantity,
      receivedQuantity: expectedQuantity,
    },
  );
  return (
    <TotalBar label={t('processing.form.expectedFee')} value={formatMoney(fee)}>
      {children}
    </TotalBar>
  );
}
