import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, SelectInput, useField} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {pickersApi} from '../../../features/pickers/pickersApi';
import {useBalanceText} from '../../../hooks/useBalanceText';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {joinParts} from '../../../utils/text';
import {RatingBadge} from '../../customers/components/RatingBadge';
import {useOrderCustomer} from '../hooks/useOrderCustomer';
import type {OrderForm} from '../hooks/useOrderForm';
import {CustomerPickerSheet} from './CustomerPickerSheet';

const RECENT_CUSTOMER_COUNT = 6;

function RecentCustomers({
  onPick,
}: {
  onPick(customerId: string | null): void;
}): ReactElement {
  const {t} = useTranslation();
  const {data} = pickersApi.useListPartyChoicesInfiniteQuery({
    partyType: 'customer',
    search: '',
  });
  return (
    <ChipRow>
      <Chip label={t('customers.walkIn')} onPress={() => onPick(null)} />
      {data?.pages[0].items
        .slice(0, RECENT_CUSTOMER_COUNT)
        .map(({id, name}) => (
          <Chip key={id} label={name} onPress={() => onPick(id)} />
        ))}
    </ChipRow>
  );
}

export function OrderCustomerField({form}: {form: OrderForm}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const getBalanceText = useBalanceText();
  const picker = useDisclosure();
  const [{value: customerId, onChange, error}] = useField({
    control: form.control,
    name: 'customerId',
  });
  const customer = useOrderCustomer(form);

  function pickCustomer(pickedId: string | null): void {
    onChange(pickedId);
    if (pickedId === null) {
      // A walk-in's paid amount field is hidden, so an error in it could not be corrected.
      form.setValue('paidAmount', '');
    }
  }

  return (
    <>
      <SelectInput
        label={t('common.pickers.customer.label')}
        isLabelHidden
        icon="person-outline"
        placeholder={t('common.pickers.customer.choose')}
        text={customerId === null ? t('customers.walkIn') : customer?.name}
        caption={
          customer &&
          joinParts(
            getBalanceText(customer.balance),
            customer.creditLimit !== null &&
              t('customers.limit', {amount: formatMoney(customer.creditLimit)}),
          )
        }
        trailing={customer && <RatingBadge rating={customer.creditRating} />}
        error={error}
        onPress={picker.open}
      />
      {customerId === '' && !picker.isOpen && (
        <RecentCustomers onPick={pickCustomer} />
      )}
      {picker.isOpen && (
        <CustomerPickerSheet onPick={pickCustomer} onClose={picker.close} />
      )}
    </>
  );
}
