import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ColourSwatch,
  QueryView,
  Row,
  RowGroup,
  Section,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {customersApi} from '../../../features/customers/customersApi';
import {joinParts} from '../../../utils/text';

export function CustomerLastPrices({
  customerId,
}: {
  customerId: string;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate, formatUnitPrice} = useFormatter();
  const query = customersApi.useListLastPricesQuery(customerId);
  return (
    <QueryView query={query}>
      {prices =>
        prices.length > 0 && (
          <Section title={t('customers.lastPrices')}>
            <RowGroup>
              {prices.map(price => (
                <Row
                  key={price.productId}
                  isCompact
                  title={price.productTitle}
                  subtitle={joinParts(
                    price.colour,
                    formatDate(price.businessDate),
                  )}
                  value={formatUnitPrice(price.unitPrice, price.unit)}
                  leading={<ColourSwatch colour={price.colour} />}
                  onPress={() =>
                    navigate('OrderDetail', {orderId: price.orderId})
                  }
                />
              ))}
            </RowGroup>
          </Section>
        )
      }
    </QueryView>
  );
}
