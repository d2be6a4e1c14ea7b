import {StackActions, useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {AppText, QueryView, Screen} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useShop} from '../../context/shopContext';
import {purchasesApi} from '../../features/purchases/purchasesApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import type {PurchaseDetails} from '../../services/purchases/purchaseDetails.service';
import {PurchaseFormBody} from './components/PurchaseFormBody';
import {ReceiptLines} from './components/ReceiptLines';
import {createPurchaseSchema} from './purchase.validation';
import {createReceiptValues} from './purchaseValues';

function ReceiptForm(details: PurchaseDetails): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {
    today,
    formatter: {scales},
  } = useShop();
  // An edit from another phone replaces the order's lines, which must not hide what was typed.
  const [orderedLines] = useState(details.lines);
  const receiveGoods = useCommand(purchasesApi.endpoints.receiveGoods);
  const form = useValidatedForm({
    schema: createPurchaseSchema(scales),
    defaultValues: createReceiptValues(details, {today, scales}),
    async onSubmit(receipt) {
      const receiptId = await receiveGoods({
        ...receipt,
        purchaseOrderId: details.order.id,
      });
      showToast(t('purchases.initialStates.received.saved'));
      navigation.dispatch(StackActions.replace('ReceiptDetail', {receiptId}));
    },
  });
  return (
    <PurchaseFormBody
      form={form}
      submitLabel={t('purchases.initialStates.received.submit')}>
      <AppText variant="caption" className="px-1">
        {t('purchases.receipt.hint')}
      </AppText>
      <ReceiptLines form={form} orderedLines={orderedLines} />
    </PurchaseFormBody>
  );
}

export function ReceiptFormScreen({
  route,
}: ScreenProps<'ReceiptForm'>): ReactElement {
  const {t} = useTranslation();
  const query = purchasesApi.useGetPurchaseDetailsQuery(
    route.params.purchaseOrderId,
  );
  return (
    <Screen title={t('purchases.receipt.new')}>
      <QueryView query={query}>
        {details => <ReceiptForm {...details} />}
      </QueryView>
    </Screen>
  );
}
