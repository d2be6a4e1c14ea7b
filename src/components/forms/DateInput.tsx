import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useCapabilities} from '../../context/runtimeContext';
import {useShop} from '../../context/shopContext';
import {useTheme} from '../../context/themeContext';
import type {BusinessDate} from '../../domain/dates';
import {LOCALE_BY_LANGUAGE} from '../../i18n/formatter';
import {Button} from '../controls/Button';
import {Sheet} from '../layout/Sheet';
import type {FieldFrameProps} from './FieldFrame';
import {SelectInput} from './SelectInput';

export interface DateInputProps extends FieldFrameProps {
  value: BusinessDate | null;
  onChange(date: BusinessDate): void;
  minimumDate?: BusinessDate;
  /** Without it the latest date is today, because no entry may be dated ahead. */
  allowsFuture?: boolean;
}

export function DateInput({
  value,
  onChange,
  minimumDate,
  allowsFuture,
  ...frameProps
}: DateInputProps): ReactElement {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  const {isDark} = useTheme();
  const {DatePicker, datePickerPresentation} = useCapabilities();
  const [pickedDate, setPickedDate] = useState<BusinessDate | null>(null);
  const closePicker = (): void => setPickedDate(null);
  const acceptDate = (date: BusinessDate): void => {
    closePicker();
    onChange(date);
  };
  const pickerProps = {
    minimumDate,
    maximumDate: allowsFuture ? undefined : today,
    language: LOCALE_BY_LANGUAGE[formatter.language],
    isDark,
    onDismiss: closePicker,
  };

  return (
    <>
      <SelectInput
        {...frameProps}
        text={value ? formatter.formatFullDate(value) : undefined}
        placeholder={t('common.notSet')}
        onPress={() => setPickedDate(value ?? today)}
      />
      {pickedDate !== null &&
        (datePickerPresentation === 'dialog' ? (
          <DatePicker
            {...pickerProps}
            value={pickedDate}
            onChange={acceptDate}
          />
        ) : (
          <Sheet
            title={frameProps.label}
            onClose={closePicker}
            footer={
              <Button
                label={t('common.done')}
                onPress={() => acceptDate(pickedDate)}
              />
            }>
            <DatePicker
              {...pickerProps}
              value={pickedDate}
              onChange={setPickedDate}
            />
          </Sheet>
        ))}
    </>
  );
}
