import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useShop} from '../../context/shopContext';
import type {DateRange} from '../../domain/dates';
import {
  type Period,
  type PeriodPreset,
  resolvePeriod,
} from '../../domain/periods';
import {Button} from '../controls/Button';
import {Chip, ChipRow} from '../controls/Chip';
import {DateInput} from '../forms/DateInput';
import {FieldRow} from '../layout/FieldRow';
import {Sheet} from '../layout/Sheet';

interface PeriodPickerProps {
  presets: readonly PeriodPreset[];
  value: Period;
  onChange(period: Period): void;
}

/** Chips for `presets` and for custom dates. */
export function PeriodPicker({
  presets,
  value,
  onChange,
}: PeriodPickerProps): ReactElement {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  const [range, setRange] = useState<DateRange | null>(null);
  const isCustom = typeof value === 'object';
  return (
    <>
      <ChipRow>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={t(`common.periods.${preset}`)}
            isSelected={value === preset}
            onPress={() => onChange(preset)}
          />
        ))}
        <Chip
          label={
            isCustom
              ? `${formatter.formatDate(value.fromDate)} – ${formatter.formatDate(value.toDate)}`
              : t('common.periods.custom')
          }
          isSelected={isCustom}
          onPress={() =>
            setRange(resolvePeriod(value === 'all' ? 'month' : value, today))
          }
        />
      </ChipRow>
      {range && (
        <Sheet
          title={t('common.periodPicker.title')}
          icon="calendar-outline"
          onClose={() => setRange(null)}
          footer={
            <Button
              label={t('common.apply')}
              onPress={() => {
                setRange(null);
                onChange(range);
              }}
            />
          }>
          <FieldRow>
            <DateInput
              label={t('common.periodPicker.from')}
              value={range.fromDate}
              onChange={fromDate =>
                setRange({
                  fromDate,
                  toDate: fromDate > range.toDate ? fromDate : range.toDate,
                })
              }
            />
            <DateInput
              label={t('common.periodPicker.to')}
              value={range.toDate}
              minimumDate={range.fromDate}
              onChange={toDate => setRange({...range, toDate})}
            />
          </FieldRow>
        </Sheet>
      )}
    </>
  );
}
