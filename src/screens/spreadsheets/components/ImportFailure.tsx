import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Button,
  Row,
  RowGroup,
  ScrollBody,
} from '../../../components';
import {type ErrorCode, describeError} from '../../../domain/errors';
import {useErrorText} from '../../../hooks/useErrorText';
import {useEncodingOptions} from '../useEncodingOptions';
import type {ImportFlow, ImportSource} from '../useImportFlow';

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'needsNetwork',
  'timeout',
  'unavailable',
  'rateLimited',
  'internal',
];

interface ImportFailureProps {
  source: ImportSource;
  error: unknown;
  flow: ImportFlow;
}

export function ImportFailure({
  source,
  error,
  flow,
}: ImportFailureProps): ReactElement {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const encodingOptions = useEncodingOptions();
  const {code} = describeError(error);
  return (
    <ScrollBody
      footer={
        <Button
          variant="secondary"
          label={t('spreadsheets.import.chooseAnother')}
          onPress={() => flow.fileSelection.run(source.options.kind)}
        />
      }>
      <AppText variant="heading" className="px-1" numberOfLines={2}>
        {source.fileName}
      </AppText>
      <Banner
        tone="warning"
        text={getErrorText(error)}
        action={
          TRANSIENT_ERROR_CODES.includes(code) && {
            label: t('common.retry'),
            onPress: () => flow.readFile(source),
          }
        }
      />
      {code === 'importInvalidEncoding' && (
        <RowGroup>
          {encodingOptions.map(({value, label}) => (
            <Row
              key={value}
              title={label}
              isCompact
              hasChevron
              onPress={() => flow.readFile(source, {encoding: value})}
            />
          ))}
        </RowGroup>
      )}
    </ScrollBody>
  );
}
