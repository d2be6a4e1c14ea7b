import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Card, DetailRow, FormSheet, NumberField} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useFormatter} from '../../../context/shopContext';
import {purchasesApi} from '../../../features/purchases/purchasesApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {calculateCorrectionAmount} from '../../../services/purchases/priceCorrection.service';
import type {ReceiptLineDetails} from '../../../services/purchases/receiptLines';
import {parseDecimal} from '../../../utils/decimal';
import {getProductTitle, joinParts} from '../../../utils/text';
import {createDecimalSchema} from '../../../utils/validation';

export function PriceCorrectionSheet({
  line,
  onClose,
}: {
  line: ReceiptLineDetails;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {scales, currencySymbol, formatMoney, formatUnit, formatUnitPrice} =
    useFormatter();
  const correctReceiptPrice = useCommand(
    purchasesApi.endpoints.correctReceiptPrice,
  );
  const form = useValidatedForm({
    schema: v.object({
      unitPrice: createDecimalSchema(scales.unitPrice, 'nonNegative'),
    }),
    defaultValues: {unitPrice: ''},
    async onSubmit({unitPrice}) {
      await correctReceiptPrice({
        receiptId: line.receiptId,
        receiptLineId: line.id,
        unitPrice,
      });
      showToast(t('common.saved'));
      onClose();
    },
  });
  const typedPrice = parseDecimal(
    useWatch({control: form.control, name: 'unitPrice'}),
    scales.unitPrice,
  );
  return (
    <FormSheet
      form={form}
      icon="pricetag-outline"
      title={t('purchases.correction.title')}
      subtitle={joinParts(
        getProductTitle(line.product),
        t('purchases.correction.current', {
          price: formatUnitPrice(line.currentUnitPrice, line.unit),
        }),
      )}
      onClose={onClose}>
      <NumberField
        control={form.control}
        name="unitPrice"
        label={t('purchases.correction.unitPrice')}
        hint={t('purchases.correction.hint')}
        suffix={`${currencySymbol}/${formatUnit(line.unit)}`}
        autoFocus
      />
      {typedPrice !== null && (
        <Card>
          <DetailRow
            label={t('purchases.correction.change')}
            value={formatMoney(calculateCorrectionAmount(line, typedPrice))}
          />
        </Card>
      )}
    </FormSheet>
  );
}
