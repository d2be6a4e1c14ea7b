import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {QueryView, Screen} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useFormatter} from '../../context/shopContext';
import {purchasesApi} from '../../features/purchases/purchasesApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import type {PurchaseDetails} from '../../services/purchases/purchaseDetails.service';
import {PurchaseFormBody} from './components/PurchaseFormBody';
import {PurchaseLines} from './components/PurchaseLines';
import {SupplierField} from './components/SupplierField';
import {createPurchaseSchema} from './purchase.validation';
import {createEditValues} from './purchaseValues';

function PurchaseEditForm(details: PurchaseDetails): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {scales} = useFormatter();
  const updatePurchaseOrder = useCommand(
    purchasesApi.endpoints.updatePurchaseOrder,
  );
  const form = useValidatedForm({
    schema: createPurchaseSchema(scales),
    defaultValues: createEditValues(details, scales),
    async onSubmit(purchase) {
      await updatePurchaseOrder(purchase);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <PurchaseFormBody form={form} submitLabel={t('common.save')}>
      <SupplierField form={form} />
      <PurchaseLines form={form} direction="planned" />
    </PurchaseFormBody>
  );
}

export function PurchaseEditScreen({
  route,
}: ScreenProps<'PurchaseEdit'>): ReactElement {
  const {t} = useTranslation();
  const query = purchasesApi.useGetPurchaseDetailsQuery(
    route.params.purchaseOrderId,
  );
  return (
    <Screen title={t('purchases.edit')}>
      <QueryView query={query}>
        {details => <PurchaseEditForm {...details} />}
      </QueryView>
    </Screen>
  );
}
