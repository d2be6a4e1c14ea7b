import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {
  ChoiceField,
  FormSheet,
  NumberField,
  Row,
  RowGroup,
  SwitchRow,
} from '../../../components';
import {useCapabilities} from '../../../context/runtimeContext';
import type {Customer} from '../../../database/schema/parties';
import {DUE_BASES} from '../../../domain/enums';
import {customersApi} from '../../../features/customers/customersApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {dayCountSchema} from '../../../utils/validation';

function TermsSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const updateCustomer = useCommand(customersApi.endpoints.updateCustomer);
  const form = useValidatedForm({
    schema: v.object({
      dueDays: dayCountSchema,
      dueBasis: v.picklist(DUE_BASES),
    }),
    defaultValues: {
      dueDays: String(customer.dueDays),
      dueBasis: customer.dueBasis,
    },
    async onSubmit(_terms, editedFields) {
      await updateCustomer({...editedFields, id: customer.id});
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      icon="calendar-outline"
      title={t('finance.terms.title')}
      subtitle={customer.name}
      onClose={onClose}>
      <NumberField
        control={form.control}
        name="dueDays"
        label={t('customers.dueDays')}
        keyboardType="number-pad"
      />
      <ChoiceField
        control={form.control}
        name="dueBasis"
        label={t('customers.dueBasis')}
        hint={t('finance.terms.hint')}
        isSegmented
        options={DUE_BASES.map(value => ({
          value,
          label: t(`customers.dueBases.${value}`),
        }))}
      />
    </FormSheet>
  );
}

/** A customer's reminder switch and due days. */
export function CustomerTerms({
  customerId,
}: {
  customerId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const {notifications} = useCapabilities();
  const sheet = useDisclosure();
  const {data: customer} = customersApi.useGetCustomerQuery(customerId);
  const updateCustomer = useCommand(customersApi.endpoints.updateCustomer);
  const setRemind = useAction(async (remind: boolean) => {
    await updateCustomer({id: customerId, remind});
    if (remind) {
      await notifications.requestPermission();
    }
  });
  if (!customer) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <SwitchRow
          label={t('customers.remind')}
          value={customer.remind}
          onChange={setRemind.run}
        />
        <Row
          isCompact
          hasChevron
          title={t('finance.terms.title')}
          subtitle={t(`finance.terms.${customer.dueBasis}`, {
            count: customer.dueDays,
          })}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && <TermsSheet customer={customer} onClose={sheet.close} />}
    </>
  );
}
