import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ArchiveButton,
  ChoiceField,
  FormBody,
  NumberField,
  PartyNameField,
  QueryView,
  RowGroup,
  Screen,
  Section,
  SwitchField,
  TextField,
} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useFormatter, usePermission} from '../../context/shopContext';
import type {Customer} from '../../database/schema/parties';
import {CREDIT_RATINGS, DUE_BASES} from '../../domain/enums';
import {customersApi} from '../../features/customers/customersApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {
  createCustomerSchema,
  createCustomerValues,
} from './customer.validation';

function CustomerForm({customer}: {customer?: Customer}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {scales, currencySymbol} = useFormatter();
  const canManageCredit = usePermission('manageCredit');
  const createCustomer = useCommand(customersApi.endpoints.createCustomer);
  const updateCustomer = useCommand(customersApi.endpoints.updateCustomer);
  const form = useValidatedForm({
    schema: createCustomerSchema(scales),
    defaultValues: createCustomerValues(customer ?? {}, scales),
    async onSubmit({name}, editedFields) {
      await (customer
        ? updateCustomer({...editedFields, id: customer.id})
        : createCustomer({...editedFields, name}));
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const {control} = form;
  return (
    <FormBody form={form}>
      <PartyNameField
        control={control}
        name="name"
        partyType="customer"
        partyId={customer?.id}
      />
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        isOptional
        keyboardType="phone-pad"
      />
      <TextField
        control={control}
        name="email"
        label={t('customers.email')}
        isOptional
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="address"
        label={t('common.address')}
        isOptional
      />
      <TextField
        control={control}
        name="note"
        label={t('common.note')}
        isOptional
        multiline
      />
      <Section title={t('customers.terms')}>
        {canManageCredit && (
          <>
            <NumberField
              control={control}
              name="creditLimit"
              label={t('customers.creditLimit')}
              isOptional
              hint={t('customers.creditLimitHint')}
              suffix={currencySymbol}
            />
            <ChoiceField
              control={control}
              name="creditRating"
              label={t('customers.creditRating')}
              isSegmented
              options={CREDIT_RATINGS.map(value => ({value, label: value}))}
            />
          </>
        )}
        <NumberField
          control={control}
          name="dueDays"
          label={t('customers.dueDays')}
          keyboardType="number-pad"
        />
        <ChoiceField
          control={control}
          name="dueBasis"
          label={t('customers.dueBasis')}
          isSegmented
          options={DUE_BASES.map(value => ({
            value,
            label: t(`customers.dueBases.${value}`),
          }))}
        />
        <RowGroup>
          <SwitchField
            control={control}
            name="remind"
            label={t('customers.remind')}
          />
          <SwitchField
            control={control}
            name="remindByEmail"
            label={t('customers.remindByEmail')}
          />
        </RowGroup>
      </Section>
      {customer && (
        <ArchiveButton
          isArchived={customer.archived}
          onChange={archived => updateCustomer({id: customer.id, archived})}
        />
      )}
    </FormBody>
  );
}

export function CustomerFormScreen({
  route: {params},
}: ScreenProps<'CustomerForm'>): ReactElement {
  const {t} = useTranslation();
  const query = customersApi.useGetCustomerQuery(
    params?.customerId ?? skipToken,
  );
  return (
    <Screen title={t(params ? 'customers.edit' : 'customers.new')}>
      {params ? (
        <QueryView query={query}>
          {customer => <CustomerForm customer={customer} />}
        </QueryView>
      ) : (
        <CustomerForm />
      )}
    </Screen>
  );
}
