import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, TotalBar} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {calculatePartialTotal} from '../order.validation';
import type {OrderForm} from '../useOrderForm';
import {useOrderStock} from '../useOrderStock';

export function OrderTotalBar({form}: {form: OrderForm}): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const total = useWatch({
    control: form.control,
    compute: values => calculatePartialTotal(values, formatter.scales),
  });
  const isShort = useOrderStock(form).some(line => line?.allocation.isShort);
  return (
    <TotalBar label={t('common.total')} value={formatter.formatMoney(total)}>
      <Button
        label={t('common.save')}
        isDisabled={isShort && !shop.allowNegativeStock}
        isBusy={form.submission.isRunning}
        onPress={form.submission.run}
      />
    </TotalBar>
  );
}
