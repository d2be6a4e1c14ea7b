import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportOptions} from '../../../api/spreadsheets';
import {IconTile, OptionInput, Row, RowGroup} from '../../../components';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useEncodingOptions} from '../useEncodingOptions';
import type {ImportFlow, ReviewStep} from '../useImportFlow';
import {MappingSheet} from './MappingSheet';

/** Shows how the file was read. A change reads it again. */
export function FileSettings({
  step: {source, preview},
  flow,
}: {
  step: ReviewStep;
  flow: ImportFlow;
}): ReactElement {
  const {t} = useTranslation();
  const mappingSheet = useDisclosure();
  const encodingOptions = useEncodingOptions();
  const {options} = source;
  const ignoredHeaders = preview.columns
    .filter(
      (column, index) => !preview.mapping[index] && column.samples.length > 0,
    )
    .map(column => column.header || column.letter);
  const hasAmbiguousNumber = preview.errors.some(
    error => error.code === 'ambiguousNumber',
  );
  return (
    <>
      <RowGroup>
        <Row
          title={source.fileName}
          subtitle={t('spreadsheets.import.chooseAnother')}
          leading={<IconTile name="document-outline" />}
          isCompact
          hasChevron
          onPress={() => flow.fileSelection.run(options.kind)}
        />
        <Row
          title={t('spreadsheets.import.mapping')}
          subtitle={
            ignoredHeaders.length > 0
              ? t('spreadsheets.import.ignoredColumns', {
                  headers: ignoredHeaders.join(', '),
                })
              : t('spreadsheets.import.allColumnsUsed')
          }
          leading={
            <IconTile
              name="grid-outline"
              tone={ignoredHeaders.length > 0 ? 'warning' : 'accent'}
            />
          }
          isCompact
          hasChevron
          onPress={mappingSheet.open}
        />
      </RowGroup>
      {preview.sheetNames.length > 1 && (
        <OptionInput
          label={t('spreadsheets.import.sheet')}
          options={preview.sheetNames.map(value => ({value, label: value}))}
          value={preview.sheetName ?? ''}
          onChange={sheetName =>
            flow.readFile(source, {sheetName, mapping: undefined})
          }
        />
      )}
      {options.encoding && (
        <OptionInput
          label={t('spreadsheets.import.encoding')}
          hint={t('spreadsheets.import.encodingHint')}
          options={encodingOptions}
          value={options.encoding}
          onChange={encoding =>
            flow.readFile(source, {encoding, mapping: undefined})
          }
        />
      )}
      {(hasAmbiguousNumber || options.decimalMark) && (
        <OptionInput<ImportOptions['decimalMark']>
          label={t('spreadsheets.import.decimalMark')}
          options={[
            {value: '.', label: t('spreadsheets.import.decimalPoint')},
            {value: ',', label: t('spreadsheets.import.decimalComma')},
          ]}
          value={options.decimalMark}
          onChange={decimalMark => flow.readFile(source, {decimalMark})}
        />
      )}
      {mappingSheet.isOpen && (
        <MappingSheet
          preview={preview}
          onApply={mapping =>
            flow.readFile(source, {mapping: mapping.join(',')})
          }
          onClose={mappingSheet.close}
        />
      )}
    </>
  );
}
