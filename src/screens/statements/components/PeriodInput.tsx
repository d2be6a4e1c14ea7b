import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldFrame, PeriodPicker} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {type Period, resolvePeriod} from '../../../domain/periods';
import {formatPeriod} from '../../../services/statements/statementLocale';
import {PERIOD_PRESETS} from '../statement.validation';

interface PeriodInputProps {
  value: Period;
  onChange(period: Period): void;
  error?: string;
}

export function PeriodInput({
  value,
  onChange,
  error,
}: PeriodInputProps): ReactElement {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  return (
    <FieldFrame
      label={t('statements.period')}
      hint={formatPeriod(formatter, resolvePeriod(value, today))}
      error={error}>
      <PeriodPicker
        presets={PERIOD_PRESETS}
        value={value}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
