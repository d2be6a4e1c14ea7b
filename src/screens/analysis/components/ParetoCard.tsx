import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card} from '../../../components';
import {Chart} from '../../../components/charts/Chart';
import type {ChartPoint} from '../../../components/charts/chartLayout';
import {useFormatter} from '../../../context/shopContext';
import {multiplyAndDivide} from '../../../domain/numbers';
import type {AbcProduct} from '../../../services/analysis/abc.service';
import {splitIntoChunks, sumBy} from '../../../utils/collections';
import {TONE_BY_ABC_CLASS} from './AbcProductRow';

/** `bar` is the share of `products`, and `line` the cumulative share, in basis points. */
interface ParetoPoint extends Required<ChartPoint> {
  products: AbcProduct[];
}

const MAX_BAR_COUNT = 30;
const BASIS_POINTS = 10_000;

function buildParetoPoints(rankedProducts: AbcProduct[]): ParetoPoint[] {
  const sellers = rankedProducts.filter(product => product.netSales > 0);
  const totalSales = sumBy(sellers, product => product.netSales);
  const groupSize = Math.max(1, Math.ceil(sellers.length / MAX_BAR_COUNT));
  let cumulativeSales = 0;
  return splitIntoChunks(sellers, groupSize).map((products, index) => {
    const sales = sumBy(products, product => product.netSales);
    cumulativeSales += sales;
    const firstRank = index * groupSize + 1;
    return {
      products,
      x: index,
      axisLabel:
        products.length === 1
          ? `#${firstRank}`
          : `#${firstRank}–${firstRank + products.length - 1}`,
      bar: multiplyAndDivide(sales, BASIS_POINTS, totalSales),
      barTone: TONE_BY_ABC_CLASS[products[0].abcClass],
      line: multiplyAndDivide(cumulativeSales, BASIS_POINTS, totalSales),
    };
  });
}

export function ParetoCard({products}: {products: AbcProduct[]}): ReactElement {
  const {t} = useTranslation();
  const {formatPercent} = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const points = useMemo(() => buildParetoPoints(products), [products]);
  const selectedPoint = points.find(point => point.x === selectedIndex);
  const formatShare = (share: number): string =>
    formatPercent(share / BASIS_POINTS);
  return (
    <Card>
      <AppText variant="heading">{t('analysis.abc.chart')}</AppText>
      {points.length === 0 ? (
        <AppText tone="muted">{t('analysis.abc.noSales')}</AppText>
      ) : (
        <>
          <Chart
            label={t('analysis.abc.chart')}
            points={points}
            formatTick={formatShare}
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
          <AppText
            variant="caption"
            aria-live="polite"
            tone={selectedPoint ? 'default' : 'muted'}>
            {selectedPoint
              ? t('analysis.abc.chartValue', {
                  name:
                    selectedPoint.products.length === 1
                      ? selectedPoint.products[0].title
                      : selectedPoint.axisLabel,
                  share: formatShare(selectedPoint.bar),
                  cumulativeShare: formatShare(selectedPoint.line),
                })
              : t('analysis.abc.chartHint')}
          </AppText>
        </>
      )}
    </Card>
  );
}
