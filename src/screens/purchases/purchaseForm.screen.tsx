import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {QueryView, Screen, SegmentedControl, useField} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useFormatter, useShop} from '../../context/shopContext';
import {purchasesApi} from '../../features/purchases/purchasesApi';
import {stockApi} from '../../features/stock/stockApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {PurchaseFormBody} from './components/PurchaseFormBody';
import {PurchaseLines} from './components/PurchaseLines';
import {SupplierField} from './components/SupplierField';
import {
  INITIAL_STATES,
  type PurchaseValues,
  createPurchaseSchema,
} from './purchase.validation';
import {createPurchaseValues} from './purchaseValues';

function NewPurchaseForm({
  defaultValues,
}: {
  defaultValues: PurchaseValues;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showToast} = useFeedback();
  const {scales} = useFormatter();
  const createPurchaseOrder = useCommand(
    purchasesApi.endpoints.createPurchaseOrder,
  );
  const buyAndReceive = useCommand(purchasesApi.endpoints.buyAndReceive);
  const form = useValidatedForm({
    schema: createPurchaseSchema(scales),
    defaultValues,
    async onSubmit({state, ...purchase}) {
      navigation.dispatch(
        state === 'received'
          ? StackActions.replace('ReceiptDetail', {
              receiptId: await buyAndReceive(purchase),
            })
          : StackActions.replace('PurchaseDetail', {
              purchaseOrderId: await createPurchaseOrder({...purchase, state}),
            }),
      );
      showToast(t(`purchases.initialStates.${state}.saved`));
    },
  });
  const [{value: state, onChange}] = useField({
    control: form.control,
    name: 'state',
  });
  return (
    <PurchaseFormBody
      form={form}
      submitLabel={t(`purchases.initialStates.${state}.submit`)}>
      <SegmentedControl
        value={state}
        onChange={nextState => {
          onChange(nextState);
          if (nextState !== 'received') {
            form.setValue('paidAmount', '');
          }
        }}
        options={INITIAL_STATES.map(value => ({
          value,
          label: t(`purchases.initialStates.${value}.label`),
        }))}
      />
      <SupplierField form={form} />
      <PurchaseLines
        form={form}
        direction={state === 'received' ? 'inbound' : 'planned'}
      />
    </PurchaseFormBody>
  );
}

export function PurchaseFormScreen({
  route: {params = {}},
}: ScreenProps<'PurchaseForm'>): ReactElement {
  const {t} = useTranslation();
  const {
    today,
    formatter: {scales},
  } = useShop();
  const query = stockApi.useListProductStocksQuery(
    (params.lines ?? []).map(line => line.productId),
  );
  return (
    <Screen title={t('purchases.new')}>
      <QueryView query={query}>
        {stocks => (
          <NewPurchaseForm
            defaultValues={createPurchaseValues(
              params,
              stocks.map(stock => stock.product),
              {today, scales},
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
