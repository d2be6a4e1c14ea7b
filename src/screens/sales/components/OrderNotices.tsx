import {type ReactElement, useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {isApprovalRequired} from '../../../domain/credit';
import {salesApi} from '../../../features/sales/salesApi';
import {useOrderCustomer} from '../hooks/useOrderCustomer';
import type {OrderForm} from '../hooks/useOrderForm';
import {DoubtBanner} from './DoubtBanner';

/** The doubtful fields, the approval and the deposit of the order being typed. */
export function OrderNotices({form}: {form: OrderForm}): ReactElement {
  const {t} = useTranslation();
  const {session, formatter} = useShop();
  const {control, watch, getValues, setValue} = form;
  const [id, doubtfulFields] = useWatch({
    control,
    name: ['id', 'doubtfulFields'],
  });
  const customer = useOrderCustomer(form);
  const {data: details} = salesApi.useFindDraftDetailsQuery(id);

  useEffect(() => {
    const subscription = watch((_values, {name, type}) => {
      const fields = getValues('doubtfulFields');
      const uneditedFields = fields.filter(field => field !== name);
      if (type === 'change' && uneditedFields.length < fields.length) {
        setValue('doubtfulFields', uneditedFields);
      }
    });
    return () => subscription.unsubscribe();
  }, [watch, getValues, setValue]);

  return (
    <>
      <DoubtBanner
        fields={doubtfulFields}
        onConfirm={() => setValue('doubtfulFields', [])}
      />
      {customer &&
        isApprovalRequired(session.role, customer.creditRating) &&
        (details?.draft.approvedBy &&
        details.draft.customerId === customer.id ? (
          <Banner tone="success" text={t('sales.approval.granted')} />
        ) : (
          <Banner
            tone="warning"
            text={t('sales.approval.required', {name: customer.name})}
          />
        ))}
      {details && details.depositAmount > 0 && (
        <Banner
          text={t('sales.drafts.depositReceived', {
            amount: formatter.formatMoney(details.depositAmount),
          })}
        />
      )}
    </>
  );
}
