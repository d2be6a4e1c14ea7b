import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {
  AppText,
  Banner,
  Button,
  Card,
  FieldRow,
  ScrollBody,
  SegmentedControl,
} from '../../../components';
import {useLanguage} from '../../../context/languageContext';
import {spreadsheetsApi} from '../../../features/spreadsheets/spreadsheetsApi';
import {syncSlice} from '../../../features/sync/syncSlice';
import {useCommand} from '../../../hooks/useCommand';
import {FILE_FORMATS} from '../../../services/exports/exportKinds';
import {
  IMPORT_KINDS,
  type ImportKind,
} from '../../../services/imports/importPlan';
import type {ImportFlow} from '../useImportFlow';
import {ShareFileButton} from './ShareFileButton';

interface ImportStartProps {
  kind: ImportKind;
  flow: ImportFlow;
  onKindChange(kind: ImportKind): void;
}

export function ImportStart({
  kind,
  flow,
  onKindChange,
}: ImportStartProps): ReactElement {
  const {t} = useTranslation();
  const language = useLanguage();
  const {errorCode} = useSelector(syncSlice.selectSlice);
  const createTemplate = useCommand(
    spreadsheetsApi.endpoints.createImportTemplate,
  );
  const templateName = t('spreadsheets.import.templateName', {
    kind: t(`spreadsheets.import.kinds.${kind}`),
  });
  return (
    <ScrollBody
      footer={
        <Button
          label={t('spreadsheets.import.chooseFile')}
          icon="document-outline"
          isBusy={flow.fileSelection.isRunning}
          onPress={() => flow.fileSelection.run(kind)}
        />
      }>
      {errorCode === 'needsNetwork' && (
        <Banner tone="warning" text={t('errors.needsNetwork')} />
      )}
      <SegmentedControl
        options={IMPORT_KINDS.map(value => ({
          value,
          label: t(`spreadsheets.import.kinds.${value}`),
        }))}
        value={kind}
        onChange={onKindChange}
      />
      <Card>
        <AppText variant="heading">
          {t(`spreadsheets.import.titles.${kind}`)}
        </AppText>
        <AppText>{t(`spreadsheets.import.hints.${kind}`)}</AppText>
        <AppText variant="caption">
          {t('spreadsheets.import.assurance')}
        </AppText>
      </Card>
      <Card>
        <AppText variant="heading">
          {t('spreadsheets.import.templateTitle')}
        </AppText>
        <AppText variant="caption">
          {t('spreadsheets.import.templateHint')}
        </AppText>
        <FieldRow>
          {FILE_FORMATS.map(format => (
            <ShareFileButton
              key={format}
              label={t(`spreadsheets.import.templates.${format}`)}
              variant="secondary"
              fileName={`${templateName}.${format}`}
              createFile={() => createTemplate({kind, language, format})}
            />
          ))}
        </FieldRow>
      </Card>
    </ScrollBody>
  );
}
