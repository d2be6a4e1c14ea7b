import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText, Icon} from '../../../components';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {LineDeductions, type LineFieldsProps} from './LineDeductions';

const DEDUCTION_FIELDS = [
  'rollCount',
  'rollDeduction',
  'billingBasisPoints',
  'billingAdjustment',
] as const;

/** A line's sample mark, beside the toggle of its folded roll count and deductions. */
export function LineBillingOptions(props: LineFieldsProps): ReactElement {
  const {t} = useTranslation();
  const {line, errors, onChange} = props;
  const deductions = useDisclosure();
  const isOpen =
    deductions.isOpen || DEDUCTION_FIELDS.some(field => errors[field]);
  return (
    <>
      <View className="-my-3 flex-row items-center justify-between gap-3">
        <Pressable
          role="button"
          aria-expanded={isOpen}
          onPress={deductions.toggle}
          className="min-h-11 shrink flex-row items-center gap-1 active:opacity-70">
          <AppText variant="strong" tone="accent" className="shrink">
            {t('sales.billing.title')}
          </AppText>
          <Icon
            name={isOpen ? 'chevron-up' : 'chevron-down'}
            tone="accent"
            size={16}
          />
        </Pressable>
        <Pressable
          role="checkbox"
          aria-checked={line.isSample}
          onPress={() => onChange({isSample: !line.isSample})}
          className="min-h-11 flex-row items-center gap-1.5 active:opacity-70">
          <Icon
            name={line.isSample ? 'checkbox' : 'square-outline'}
            tone={line.isSample ? 'accent' : 'muted'}
          />
          <AppText variant="strong" tone={line.isSample ? 'accent' : 'muted'}>
            {t('sales.sample')}
          </AppText>
        </Pressable>
      </View>
      {isOpen && (
        <LineDeductions
          {...props}
          onChange={update => {
            // Otherwise the fields that an error unfolded would fold away on the keystroke that corrects it.
            deductions.open();
            onChange(update);
          }}
        />
      )}
    </>
  );
}
