import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormSheet, NumberField, SelectInput} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {shopApi} from '../../../features/shop/shopApi';
import {useCommand} from '../../../hooks/useCommand';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {createDecimalSchema, formatFieldValue} from '../../../utils/validation';

function WriteOffCapSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {
    shop,
    formatter: {scales, currencySymbol},
  } = useShop();
  const updateShop = useCommand(shopApi.endpoints.updateShop);
  const form = useValidatedForm({
    schema: v.object({
      writeOffCap: createDecimalSchema(scales.money, 'nonNegative', 0),
    }),
    defaultValues: {
      writeOffCap: formatFieldValue(shop.writeOffCap, scales.money),
    },
    async onSubmit(settings) {
      await updateShop(settings);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="cut-outline"
      title={t('finance.writeOff.cap')}
      onClose={onClose}>
      <NumberField
        control={form.control}
        name="writeOffCap"
        label={t('common.amount')}
        hint={t('finance.writeOff.capHint')}
        suffix={currencySymbol}
        autoFocus
      />
    </FormSheet>
  );
}

/** The owner's setting for the most that a salesperson may write off at a time. */
export function WriteOffCapInput(): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const sheet = useDisclosure();
  return (
    <>
      <SelectInput
        label={t('finance.writeOff.cap')}
        text={formatter.formatMoney(shop.writeOffCap)}
        onPress={sheet.open}
      />
      {sheet.isOpen && <WriteOffCapSheet onClose={sheet.close} />}
    </>
  );
}
