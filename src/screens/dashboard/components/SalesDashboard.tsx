import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {PeriodPicker} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {type Period, resolvePeriod} from '../../../domain/periods';
import {ANALYSIS_PERIODS} from '../../analysis/analysisPeriods';
import {LowStockChips} from './LowStockChips';
import {OverdueCard} from './OverdueCard';
import {SalesFigures} from './SalesFigures';
import {SalesTrendCard} from './SalesTrendCard';
import {TopCustomersCard} from './TopCustomersCard';

/** The dashboard of an owner or a salesperson. */
export function SalesDashboard(): ReactElement {
  const [period, setPeriod] = useState<Period>('last30Days');
  const {today} = useShop();
  return (
    <>
      <View className="-my-1.5">
        <PeriodPicker
          presets={ANALYSIS_PERIODS}
          value={period}
          onChange={setPeriod}
        />
      </View>
      <SalesFigures period={period} />
      <SalesTrendCard range={resolvePeriod(period, today)} />
      <OverdueCard />
      <LowStockChips />
      <TopCustomersCard period={period} />
    </>
  );
}
