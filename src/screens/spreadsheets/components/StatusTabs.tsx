import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText, FieldRow} from '../../../components';

const TABS = [
  {status: 'ready', tone: 'success'},
  {status: 'existing', tone: 'default'},
  {status: 'invalid', tone: 'danger'},
] as const;
export type RowStatus = (typeof TABS)[number]['status'];

interface StatusTabsProps {
  rowCounts: Record<RowStatus, number>;
  value: RowStatus;
  onChange(status: RowStatus): void;
}

export function StatusTabs({
  rowCounts,
  value,
  onChange,
}: StatusTabsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FieldRow>
      {TABS.map(({status, tone}) => {
        const label = t(`spreadsheets.import.statuses.${status}`);
        const isSelected = status === value;
        return (
          <Pressable
            key={status}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}: ${rowCounts[status]}`}
            onPress={() => onChange(status)}
            className={`grow items-center rounded-2xl border px-1 py-2 active:opacity-70 ${isSelected ? 'border-accentText bg-accentTint' : 'border-border bg-surface'}`}>
            <AppText
              variant="title"
              tone={rowCounts[status] > 0 ? tone : 'neutral'}>
              {rowCounts[status]}
            </AppText>
            <AppText
              variant="small"
              tone={isSelected ? 'accent' : 'neutral'}
              className="text-center">
              {label}
            </AppText>
          </Pressable>
        );
      })}
    </FieldRow>
  );
}
