import {useNavigation} from '@react-navigation/native';
import {salesApi} from '../../../features/sales/salesApi';
import {useAction} from '../../../hooks/useAction';

interface OrderReuse {
  repeatOrder(orderId: string): Promise<void>;
  copyOrder(orderId: string): Promise<void>;
}

/** Opens the order form with the content of a posted order. */
export function useOrderReuse(): OrderReuse {
  const {navigate} = useNavigation();
  const [queryRepeat] = salesApi.useLazyGetRepeatPrefillQuery();
  const [queryCopy] = salesApi.useLazyGetCopyPrefillQuery();
  return {
    repeatOrder: useAction(async (orderId: string) =>
      navigate('OrderForm', {prefill: await queryRepeat(orderId).unwrap()}),
    ).run,
    copyOrder: useAction(async (orderId: string) =>
      navigate('OrderForm', {prefill: await queryCopy(orderId).unwrap()}),
    ).run,
  };
}
