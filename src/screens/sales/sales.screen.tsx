import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, IconTile, Row, RowGroup, Screen} from '../../components';
import {salesApi} from '../../features/sales/salesApi';
import {OrderList} from './components/OrderList';

export function SalesScreen(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {data: draftCount = 0} = salesApi.useCountOpenDraftsQuery();
  return (
    <Screen
      title={t('common.tabs.Sales')}
      floatingActions={[
        {
          icon: 'add',
          label: t('sales.new'),
          onPress: () => navigate('OrderForm'),
        },
      ]}>
      <OrderList
        header={
          draftCount > 0 && (
            <RowGroup>
              <Row
                title={t('sales.drafts.title')}
                isCompact
                hasChevron
                leading={<IconTile name="bookmark-outline" />}
                trailing={<Badge tone="accent" label={String(draftCount)} />}
                onPress={() => navigate('Drafts')}
              />
            </RowGroup>
          )
        }
      />
    </Screen>
  );
}
