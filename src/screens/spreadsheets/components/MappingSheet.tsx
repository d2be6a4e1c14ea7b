import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../api/spreadsheets';
import {Button, type Option, OptionInput, Sheet} from '../../../components';
import {
  IMPORT_FIELDS,
  getFieldColumn,
} from '../../../services/imports/importFields';
import type {ImportField} from '../../../services/imports/importPlan';
import {joinParts} from '../../../utils/text';

interface MappingSheetProps {
  preview: ImportPreview;
  onApply(mapping: ImportPreview['mapping']): void;
  onClose(): void;
}

export function MappingSheet({
  preview,
  onApply,
  onClose,
}: MappingSheetProps): ReactElement {
  const {t} = useTranslation();
  const [mapping, setMapping] = useState(preview.mapping);
  const options: Option<ImportField | null>[] = [
    {value: null, label: t('spreadsheets.import.ignoreColumn')},
    ...IMPORT_FIELDS[preview.kind].map(value => ({
      value,
      label: t(`spreadsheets.columns.${getFieldColumn(preview.kind, value)}`),
    })),
  ];

  /** A field has one column, so its previous column becomes ignored. */
  function assignField(columnIndex: number, field: ImportField | null): void {
    const nextMapping = mapping.map(mappedField =>
      mappedField === field ? null : mappedField,
    );
    nextMapping[columnIndex] = field;
    setMapping(nextMapping);
  }

  return (
    <Sheet
      title={t('spreadsheets.import.mapping')}
      subtitle={t('spreadsheets.import.mappingHint')}
      icon="grid-outline"
      onClose={onClose}
      footer={
        <Button label={t('common.apply')} onPress={() => onApply(mapping)} />
      }>
      {preview.columns.map(({letter, header, samples}, index) => (
        <OptionInput
          key={letter}
          label={joinParts(letter, header)}
          hint={joinParts(...samples)}
          options={options}
          value={mapping[index]}
          onChange={field => assignField(index, field)}
        />
      ))}
    </Sheet>
  );
}
