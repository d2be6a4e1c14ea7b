import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  DetailRow,
  EmptyState,
  ItemList,
  QueryView,
  Screen,
  SegmentedControl,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {ABC_CLASSES} from '../../domain/abc';
import {analysisApi} from '../../features/analysis/analysisApi';
import {useStockValueMask} from '../../hooks/useStockText';
import {
  type AbcReport,
  summarizeProducts,
} from '../../services/analysis/abc.service';
import {AbcProductRow} from './components/AbcProductRow';
import {ParetoCard} from './components/ParetoCard';

const LIST_NAMES = [...ABC_CLASSES, 'idle'] as const;

function AbcLists({range, products}: AbcReport): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const maskStockValue = useStockValueMask();
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>(
    products[0].abcClass,
  );
  const listedProducts = products.filter(product =>
    listName === 'idle' ? product.isIdle : product.abcClass === listName,
  );
  const {netSales, stockValue, turnoverDays} =
    summarizeProducts(listedProducts);
  return (
    <ItemList
      header={
        <>
          <ParetoCard products={products} />
          <SegmentedControl
            value={listName}
            onChange={setListName}
            options={LIST_NAMES.map(value => ({
              value,
              label: t(`analysis.abc.lists.${value}.label`),
            }))}
          />
          {listedProducts.length > 0 && (
            <Card>
              <AppText variant="caption">
                {t(`analysis.abc.lists.${listName}.advice`)}
              </AppText>
              <DetailRow
                label={t('analysis.abc.sales', {count: listedProducts.length})}
                value={formatMoney(netSales)}
              />
              <DetailRow
                label={t('analysis.abc.stockValue')}
                value={maskStockValue(formatMoney(stockValue))}
              />
              {turnoverDays !== null && (
                <DetailRow
                  label={t('analysis.abc.turnover')}
                  value={t('analysis.days', {count: turnoverDays})}
                />
              )}
            </Card>
          )}
        </>
      }
      items={listedProducts}
      getKey={product => product.id}
      renderItem={product => <AbcProductRow product={product} range={range} />}
      empty={
        <EmptyState
          icon="bar-chart-outline"
          title={t(
            listName === 'idle'
              ? 'analysis.abc.noIdleStock'
              : 'analysis.abc.emptyClass',
          )}
        />
      }
    />
  );
}

export function AbcReportScreen(): ReactElement {
  const {t} = useTranslation();
  const query = analysisApi.useGetAbcReportQuery();
  return (
    <Screen title={t('analysis.abc.title')}>
      <QueryView query={query}>
        {report =>
          report.products.length === 0 ? (
            <EmptyState
              icon="bar-chart-outline"
              title={t('analysis.abc.empty')}
              message={t('analysis.abc.emptyHint')}
            />
          ) : (
            <AbcLists {...report} />
          )
        }
      </QueryView>
    </Screen>
  );
}
