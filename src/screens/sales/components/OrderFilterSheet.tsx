import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  FieldFrame,
  PeriodPicker,
  SelectInput,
  Sheet,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {pickersApi} from '../../../features/pickers/pickersApi';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {OrderFilter} from '../../../services/sales/orderList.service';
import {joinParts} from '../../../utils/text';
import {CustomerPickerSheet} from './CustomerPickerSheet';

interface OrderFilterProps {
  filter: OrderFilter;
  onChange(update: OrderFilter): void;
}

const PERIOD_PRESETS = [
  'all',
  'today',
  'last7Days',
  'last30Days',
  'month',
  'lastMonth',
] as const;

function useCustomerName(
  customerId: OrderFilter['customerId'],
): string | undefined {
  const {t} = useTranslation();
  const {currentData: name} = pickersApi.useGetPartyNameQuery(
    customerId ? {partyType: 'customer', partyId: customerId} : skipToken,
  );
  return customerId === null ? t('customers.walkIn') : name;
}

/** Names the customer and the period that the list is limited to. */
export function OrderFilterSummary({
  filter: {customerId, period = 'all'},
  onChange,
}: OrderFilterProps): ReactElement | null {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const text = joinParts(
    useCustomerName(customerId),
    typeof period === 'object'
      ? `${formatDate(period.fromDate)} – ${formatDate(period.toDate)}`
      : period !== 'all' && t(`common.periods.${period}`),
  );
  return text === '' ? null : (
    <Banner
      text={text}
      action={{
        label: t('common.clear'),
        onPress: () => onChange({customerId: undefined, period: undefined}),
      }}
    />
  );
}

export function OrderFilterSheet({
  filter,
  onChange,
  onClose,
}: OrderFilterProps & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const picker = useDisclosure();
  const customerName = useCustomerName(filter.customerId);
  return (
    <Sheet
      title={t('sales.filters.title')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <SelectInput
        label={t('common.pickers.customer.label')}
        icon="person-outline"
        text={customerName}
        placeholder={t('sales.filters.allCustomers')}
        onPress={picker.open}
      />
      <FieldFrame label={t('sales.filters.period')}>
        <PeriodPicker
          presets={PERIOD_PRESETS}
          value={filter.period ?? 'all'}
          onChange={period => onChange({period})}
        />
      </FieldFrame>
      {picker.isOpen && (
        <CustomerPickerSheet
          onPick={customerId => onChange({customerId})}
          onClose={picker.close}
        />
      )}
    </Sheet>
  );
}
