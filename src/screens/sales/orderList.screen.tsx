import type {ReactElement} from 'react';
import type {ScreenProps} from '../../../models/navigation';
import {Screen} from '../../components';
import {OrderList} from './components/OrderList';

export function OrderListScreen({
  route,
}: ScreenProps<'OrderList'>): ReactElement {
  const {title, ...filter} = route.params;
  return (
    <Screen title={title}>
      <OrderList initialFilter={filter} />
    </Screen>
  );
}
