import {useRecyclingState} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Badge, Card} from '../../../components';
import {Chart} from '../../../components/charts/Chart';
import {formatAxisValue} from '../../../components/charts/chartLayout';
import {usePermission, useShop} from '../../../context/shopContext';
import {countDaysBetween} from '../../../domain/dates';
import type {PriceSeries} from '../../../services/priceIndex/priceIndex.service';
import {formatDecimal} from '../../../utils/decimal';
import {getScales} from '../../../utils/scales';
import {joinParts} from '../../../utils/text';
import {useRatioText} from '../../analysis/useRatioText';
import {OwnPrices} from './OwnPrices';

/** A chart of more days than this labels its axis with months. */
const MAX_DAY_LABEL_SPAN = 120;

/** Shows the latest price of `series`, or the one that was tapped in its chart. */
export function SeriesCard({series}: {series: PriceSeries}): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const {formatDate, formatUnit, language} = formatter;
  const canViewCost = usePermission('viewCost');
  const {describeChange} = useRatioText();
  const [selectedIndex, setSelectedIndex] = useRecyclingState<number | null>(
    null,
    [series],
  );
  const {category, currency, unit, kind, points} = series;
  const shownIndex = selectedIndex ?? points.length - 1;
  const {date, price} = points[shownIndex];
  const spanDays = countDaysBetween(
    points[0].date,
    points[points.length - 1].date,
  );
  const formatAxisDate =
    spanDays > MAX_DAY_LABEL_SPAN
      ? formatter.formatMonth
      : formatter.formatShortDate;
  const scales = getScales(currency);
  // Several currencies share a symbol, so a foreign one is named by its code.
  const currencyText =
    currency === shop.currency ? formatter.currencySymbol : `${currency} `;
  const priceText = formatDecimal(price, scales.unitPrice, {
    minFractionDigits: scales.money,
    isGrouped: true,
  });
  return (
    <Card isPadded={false}>
      <View className="gap-1 p-4">
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" className="shrink">
            {category}
          </AppText>
          {series.isSample && (
            <Badge label={t('restock.prices.sample')} tone="warning" />
          )}
          <AppText
            variant="title"
            aria-live="polite"
            className="grow text-right">
            {`${currencyText}${priceText}/${formatUnit(unit)}`}
          </AppText>
        </View>
        <AppText variant="caption" className="text-right">
          {joinParts(
            formatDate(date),
            shownIndex > 0 &&
              t('restock.prices.change', {
                change: describeChange(price, points[shownIndex - 1].price)
                  .value,
                date: formatDate(points[shownIndex - 1].date),
              }),
          )}
        </AppText>
        {points.length > 1 && (
          <Chart
            label={t('restock.prices.chart', {category})}
            points={points.map(point => ({
              x: countDaysBetween(points[0].date, point.date),
              axisLabel: formatAxisDate(point.date),
              line: point.price,
            }))}
            formatTick={value =>
              formatAxisValue(value, scales.unitPrice, language)
            }
            selectedIndex={selectedIndex}
            onSelect={setSelectedIndex}
          />
        )}
        <AppText variant="caption">
          {t(`restock.prices.sources.${kind}`, {source: series.source})}
        </AppText>
      </View>
      {canViewCost && <OwnPrices category={category} unit={unit} />}
    </Card>
  );
}
