import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, DetailRow, QueryView} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {costApi} from '../../../features/cost/costApi';
import {joinParts} from '../../../utils/text';

export function OrderProfitCard({orderId}: {orderId: string}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatPercent} = useFormatter();
  const query = costApi.useGetOrderProfitQuery(orderId);
  return (
    <QueryView query={query}>
      {({netSales, costOfSales, profit, isProvisional}) => (
        <Card>
          <DetailRow
            label={t('sales.profit.cost')}
            value={formatMoney(costOfSales)}
          />
          <DetailRow
            label={joinParts(
              t('sales.profit.gross'),
              netSales > 0 && formatPercent(profit / netSales),
            )}
            value={formatMoney(profit)}
            tone={profit < 0 ? 'danger' : 'success'}
            isTotal
          />
          {isProvisional && (
            <AppText variant="caption">{t('sales.profit.provisional')}</AppText>
          )}
        </Card>
      )}
    </QueryView>
  );
}
