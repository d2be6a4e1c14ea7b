import {usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  EmptyState,
  ProgressBar,
  Screen,
  ScrollBody,
  Skeleton,
} from '../../components';
import type {ImportKind} from '../../services/imports/importPlan';
import {ImportFailure} from './components/ImportFailure';
import {ImportReview} from './components/ImportReview';
import {ImportStart} from './components/ImportStart';
import {useImportFlow} from './useImportFlow';

export function ImportScreen(): ReactElement {
  const {t} = useTranslation();
  const [kind, setKind] = useState<ImportKind>('products');
  const flow = useImportFlow();
  const {step} = flow;
  const hasOpenFile = step.name === 'review' || step.name === 'failed';
  // Going back closes the file. During the save it does nothing, because no other screen can read the database.
  usePreventRemove(hasOpenFile || step.name === 'saving', () => {
    if (hasOpenFile) {
      flow.restartImport();
    }
  });

  return (
    <Screen title={t('settings.links.Import')}>
      {step.name === 'start' && (
        <ImportStart kind={kind} onKindChange={setKind} flow={flow} />
      )}
      {step.name === 'reading' && (
        <>
          <AppText tone="muted" className="px-5 pt-4" numberOfLines={2}>
            {t('spreadsheets.import.reading', {fileName: step.source.fileName})}
          </AppText>
          <Skeleton />
        </>
      )}
      {step.name === 'failed' && (
        <ImportFailure source={step.source} error={step.error} flow={flow} />
      )}
      {step.name === 'review' && <ImportReview step={step} flow={flow} />}
      {step.name === 'saving' && (
        <ScrollBody>
          <EmptyState
            icon="download-outline"
            title={t('spreadsheets.import.saving')}
            message={t('spreadsheets.import.savingHint')}
          />
          <ProgressBar ratio={step.writtenRatio} />
        </ScrollBody>
      )}
      {step.name === 'done' && (
        <ScrollBody>
          <EmptyState
            icon="checkmark-circle-outline"
            tone="success"
            title={t('spreadsheets.import.done', {
              count: step.importedRowCount,
            })}
            message={t('spreadsheets.import.doneHint')}
            action={{
              label: t('spreadsheets.import.importMore'),
              onPress: flow.restartImport,
            }}
          />
          {step.invalidRowCount > 0 && (
            <Banner
              tone="warning"
              text={t('spreadsheets.import.leftOut', {
                count: step.invalidRowCount,
              })}
            />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
