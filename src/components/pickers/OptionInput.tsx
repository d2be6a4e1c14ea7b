import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {ChoiceProps} from '../controls/Chip';
import {Icon} from '../display/Icon';
import type {FieldFrameProps} from '../forms/FieldFrame';
import {SelectInput} from '../forms/SelectInput';
import {RowGroup} from '../layout/Card';
import {Sheet} from '../layout/Sheet';
import {Row} from '../lists/Row';

/** Picks one of more options than fit as chips. */
export function OptionInput<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceProps<Value> & FieldFrameProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <SelectInput
        {...frameProps}
        text={options.find(option => option.value === value)?.label}
        placeholder={t('common.notSet')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title={frameProps.label} onClose={sheet.close}>
          <RowGroup>
            {options.map(option => (
              <Row
                key={String(option.value)}
                title={option.label}
                isCompact
                trailing={
                  option.value === value && (
                    <Icon name="checkmark" tone="accent" />
                  )
                }
                onPress={() => {
                  sheet.close();
                  onChange(option.value);
                }}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
