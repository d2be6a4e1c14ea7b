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
import type {Supplier} from '../../database/schema/parties';
import {DUE_BASES} from '../../domain/enums';
import {suppliersApi} from '../../features/suppliers/suppliersApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {createSupplierValues, supplierSchema} from './supplier.validation';

function SupplierForm({supplier}: {supplier?: Supplier}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const createSupplier = useCommand(suppliersApi.endpoints.createSupplier);
  const updateSupplier = useCommand(suppliersApi.endpoints.updateSupplier);
  const form = useValidatedForm({
    schema: supplierSchema,
    defaultValues: createSupplierValues(supplier ?? {}),
    async onSubmit(fields, editedFields) {
      await (supplier
        ? updateSupplier({...editedFields, id: supplier.id})
        : createSupplier(fields));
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
        partyType="supplier"
        partyId={supplier?.id}
      />
      <RowGroup>
        <SwitchField
          control={control}
          name="isProcessor"
          label={t('purchases.suppliers.isProcessor')}
          hint={t('purchases.suppliers.isProcessorHint')}
        />
      </RowGroup>
      <TextField
        control={control}
        name="phone"
        label={t('common.phone')}
        isOptional
        keyboardType="phone-pad"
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
      <Section title={t('purchases.suppliers.terms')}>
        <NumberField
          control={control}
          name="dueDays"
          label={t('purchases.suppliers.dueDays')}
          keyboardType="number-pad"
        />
        <ChoiceField
          control={control}
          name="dueBasis"
          label={t('purchases.suppliers.dueBasis')}
          isSegmented
          options={DUE_BASES.map(value => ({
            value,
            label: t(`purchases.suppliers.dueBases.${value}`),
          }))}
        />
        <NumberField
          control={control}
          name="leadTimeDays"
          label={t('purchases.suppliers.leadTime')}
          hint={t('purchases.suppliers.leadTimeHint')}
          keyboardType="number-pad"
        />
      </Section>
      {supplier && (
        <ArchiveButton
          isArchived={supplier.archived}
          onChange={archived => updateSupplier({id: supplier.id, archived})}
        />
      )}
    </FormBody>
  );
}

export function SupplierFormScreen({
  route: {params},
}: ScreenProps<'SupplierForm'>): ReactElement {
  const {t} = useTranslation();
  const query = suppliersApi.useGetSupplierQuery(
    params?.supplierId ?? skipToken,
  );
  return (
    <Screen
      title={t(
        params ? 'purchases.suppliers.edit' : 'purchases.suppliers.new',
      )}>
      {params ? (
        <QueryView query={query}>
          {supplier => <SupplierForm supplier={supplier} />}
        </QueryView>
      ) : (
        <SupplierForm />
      )}
    </Screen>
  );
}
