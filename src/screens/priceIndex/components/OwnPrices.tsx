import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Row} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {priceIndexApi} from '../../../features/priceIndex/priceIndexApi';
import type {PriceSeries} from '../../../services/priceIndex/priceIndex.service';

export function OwnPrices({
  category,
  unit,
}: Pick<PriceSeries, 'category' | 'unit'>): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate, formatUnitPrice} = useFormatter();
  // A recycled card must not show the prices of its previous series.
  const {currentData: prices = []} = priceIndexApi.useListOwnPricesQuery({
    category,
    unit,
  });
  return (
    <>
      {prices.map(price => (
        <View key={price.productId} className="border-t border-border">
          <Row
            isCompact
            hasChevron
            title={price.productTitle}
            subtitle={t('restock.prices.ownPurchase', {
              date: formatDate(price.businessDate),
            })}
            value={formatUnitPrice(price.unitPrice, price.unit)}
            trailing={
              price.convertedPrice !== null && (
                <AppText variant="caption">
                  ≈ {formatUnitPrice(price.convertedPrice, unit)}
                </AppText>
              )
            }
            onPress={() =>
              navigate('ReceiptDetail', {receiptId: price.receiptId})
            }
          />
        </View>
      ))}
    </>
  );
}
