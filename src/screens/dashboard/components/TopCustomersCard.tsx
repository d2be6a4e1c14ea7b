import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText, Button, Card, ProgressBar} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {type Period, resolvePeriod} from '../../../domain/periods';
import {analysisApi} from '../../../features/analysis/analysisApi';
import {useDisclosure} from '../../../hooks/useDisclosure';

const COLLAPSED_ROW_COUNT = 5;

export function TopCustomersCard({
  period,
}: {
  period: Period;
}): ReactElement | null {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {today, formatter} = useShop();
  const fullList = useDisclosure();
  const {data: customers = []} = analysisApi.useListTopCustomersQuery(
    resolvePeriod(period, today),
  );
  if (customers.length === 0) {
    return null;
  }
  const visibleCustomers = fullList.isOpen
    ? customers
    : customers.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card isPadded={false} className="pb-3">
      <View className="min-h-12 flex-row items-center gap-2 pl-4 pr-3 pt-1">
        <AppText variant="heading" className="flex-1">
          {t('analysis.topCustomers.title')}
        </AppText>
        {customers.length > COLLAPSED_ROW_COUNT && (
          <Button
            variant="link"
            label={
              fullList.isOpen
                ? t('analysis.topCustomers.collapse')
                : t('analysis.topCustomers.expand', {
                    customerCount: customers.length,
                  })
            }
            onPress={fullList.toggle}
          />
        )}
      </View>
      {visibleCustomers.map(({id, name, netSales}) => (
        <Pressable
          key={id}
          role="button"
          onPress={() =>
            navigate('OrderList', {title: name, period, customerId: id})
          }
          className="min-h-11 justify-center gap-1 px-4 py-1.5 active:opacity-70">
          <View className="flex-row items-center gap-3">
            <AppText className="flex-1" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="strong">
              {formatter.formatMoney(netSales)}
            </AppText>
          </View>
          <ProgressBar ratio={netSales / customers[0].netSales} />
        </Pressable>
      ))}
    </Card>
  );
}
