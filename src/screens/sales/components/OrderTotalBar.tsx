import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  TotalBar,
  parsePartialDecimal,
} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {calculateCreditExcess} from '../../../domain/credit';
import {getProductTitle} from '../../../utils/text';
import {useOrderCustomer} from '../hooks/useOrderCustomer';
import type {OrderForm} from '../hooks/useOrderForm';
import {useOrderStock} from '../hooks/useOrderStock';
import {calculatePartialTotal} from '../order.validation';

export function OrderTotalBar({form}: {form: OrderForm}): ReactElement {
  const {t} = useTranslation();
  const {
    shop,
    formatter: {scales, formatMoney},
  } = useShop();
  const amounts = useWatch({
    control: form.control,
    compute: values => ({
      total: calculatePartialTotal(values, scales),
      paidAmount: parsePartialDecimal(values.paidAmount, scales.money),
    }),
  });
  const customer = useOrderCustomer(form);
  const creditExcess = customer ? calculateCreditExcess(customer, amounts) : 0;
  const {stockByLineKey} = useOrderStock(form);
  const blockingLine = shop.allowNegativeStock
    ? undefined
    : [...stockByLineKey.values()].find(line => line.allocation.isShort);
  return (
    <>
      {/* One banner at a time leaves room for the form above the keyboard. */}
      {creditExcess > 0 && !blockingLine && (
        <Banner
          tone="danger"
          text={t('sales.creditWarning', {amount: formatMoney(creditExcess)})}
        />
      )}
      {blockingLine && (
        <Banner
          tone="danger"
          text={t('sales.shortStock', {
            product: getProductTitle(blockingLine.stock.product),
          })}
        />
      )}
      <TotalBar label={t('common.total')} value={formatMoney(amounts.total)}>
        <Button
          label={t('common.save')}
          isDisabled={blockingLine !== undefined}
          isBusy={form.submission.isRunning}
          onPress={() => form.submitAs('order')}
        />
      </TotalBar>
    </>
  );
}
