import type {ReactElement} from 'react';
import {Switch} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {Row} from '../lists/Row';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A row of a `RowGroup`. */
export function SwitchRow({
  label,
  hint,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const {palette} = useTheme();
  return (
    <Row
      title={label}
      subtitle={hint}
      isCompact
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          trackColor={{false: palette.muted, true: palette.success}}
          thumbColor={palette.onFill}
        />
      }
    />
  );
}
