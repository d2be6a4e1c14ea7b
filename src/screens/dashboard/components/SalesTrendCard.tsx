import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Card, QueryView, Row} from '../../../components';
import {Chart} from '../../../components/charts/Chart';
import {formatAxisValue} from '../../../components/charts/chartLayout';
import {useFormatter} from '../../../context/shopContext';
import type {DateRange} from '../../../domain/dates';
import {
  type TrendInterval,
  canChartByDay,
  getChartRange,
} from '../../../domain/salesTrend';
import {analysisApi} from '../../../features/analysis/analysisApi';
import type {SalesTrend} from '../../../services/analysis/salesSummary.service';

/** The bars before `periodRange` are grey: they only give a short period its context. */
function TrendChart({
  interval,
  bars,
  periodRange,
}: SalesTrend & {periodRange: DateRange}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {
    formatDate,
    formatShortDate,
    formatMonth,
    formatMoney,
    scales,
    language,
  } = useFormatter();
  const [selectedTitle, setSelectedTitle] = useState('');
  if (bars.every(bar => bar.netSales === 0)) {
    return (
      <AppText tone="muted" className="px-4 pb-8 pt-5 text-center">
        {t('analysis.noSales')}
      </AppText>
    );
  }
  const titles = bars.map(({range: {fromDate, toDate}}) =>
    fromDate === toDate
      ? formatDate(fromDate)
      : `${formatDate(fromDate)} – ${formatDate(toDate)}`,
  );
  const selectedIndex = titles.includes(selectedTitle)
    ? titles.indexOf(selectedTitle)
    : null;
  return (
    <>
      <View className="px-4 pb-3">
        <Chart
          label={t('analysis.trend.title')}
          points={bars.map(({range, netSales}, index) => ({
            x: index,
            axisLabel:
              interval === 'day'
                ? formatShortDate(range.fromDate)
                : formatMonth(range.fromDate),
            bar: netSales,
            barTone: range.toDate < periodRange.fromDate ? 'muted' : 'accent',
          }))}
          formatTick={value => formatAxisValue(value, scales.money, language)}
          selectedIndex={selectedIndex}
          onSelect={index =>
            setSelectedTitle(index === selectedIndex ? '' : titles[index])
          }
        />
      </View>
      {selectedIndex !== null && (
        <View aria-live="polite" className="border-t border-border">
          <Row
            isCompact
            hasChevron
            title={selectedTitle}
            value={formatMoney(bars[selectedIndex].netSales)}
            onPress={() =>
              navigate('OrderList', {
                title: t('analysis.orders'),
                period: bars[selectedIndex].range,
              })
            }
          />
        </View>
      )}
    </>
  );
}

export function SalesTrendCard({range}: {range: DateRange}): ReactElement {
  const {t} = useTranslation();
  const {currencySymbol} = useFormatter();
  const [chosenInterval, setChosenInterval] = useState<TrendInterval>('day');
  const interval = canChartByDay(range) ? chosenInterval : 'month';
  const otherInterval = interval === 'day' ? 'month' : 'day';
  const query = analysisApi.useGetSalesTrendQuery({
    range: getChartRange(range, interval),
    interval,
  });
  return (
    <Card isPadded={false}>
      <View className="min-h-12 flex-row items-center gap-2 pl-4 pr-3 pt-1">
        <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="heading">{t('analysis.trend.title')}</AppText>
          <AppText variant="caption">
            {t(`analysis.trend.units.${interval}`, {currencySymbol})}
          </AppText>
        </View>
        {canChartByDay(range) && (
          <Button
            variant="link"
            label={t(`analysis.trend.intervals.${otherInterval}`)}
            onPress={() => setChosenInterval(otherInterval)}
          />
        )}
      </View>
      <QueryView query={query}>
        {trend => <TrendChart {...trend} periodRange={range} />}
      </QueryView>
    </Card>
  );
}
