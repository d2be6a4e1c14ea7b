import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Banner, Button, ItemList} from '../../../components';
import type {RowError} from '../../../services/imports/import.service';
import type {ImportRow} from '../../../services/imports/importPlan';
import type {ImportFlow, ReviewStep} from '../useImportFlow';
import {FileSettings} from './FileSettings';
import {ReadyTotal} from './ReadyTotal';
import {ErrorRow, RecordRow} from './ReviewRows';
import {type RowStatus, StatusTabs} from './StatusTabs';

const MAX_LISTED_ROW_NUMBERS = 20;

function formatRowNumbers(rowNumbers: number[]): string {
  const ellipsis = rowNumbers.length > MAX_LISTED_ROW_NUMBERS ? '…' : '';
  return rowNumbers.slice(0, MAX_LISTED_ROW_NUMBERS).join(', ') + ellipsis;
}

export function ImportReview({
  step,
  flow,
}: {
  step: ReviewStep;
  flow: ImportFlow;
}): ReactElement {
  const {t} = useTranslation();
  const {kind, skippedRowNumbers} = step.preview;
  const {readyRows, existingRows, errors, invalidRowCount} = step.review;
  const [status, setStatus] = useState<RowStatus>(
    errors.length > 0 ? 'invalid' : 'ready',
  );
  const items = {ready: readyRows, existing: existingRows, invalid: errors}[
    status
  ];
  const hasUnlistedErrors =
    errors[0]?.code !== 'missingColumn' &&
    new Set(errors.map(error => error.rowNumber)).size < invalidRowCount;

  const header = (
    <>
      <FileSettings step={step} flow={flow} />
      <StatusTabs
        rowCounts={{
          ready: readyRows.length,
          existing: existingRows.length,
          invalid: invalidRowCount,
        }}
        value={status}
        onChange={setStatus}
      />
      {items.length > 0 &&
        (status === 'ready' ? (
          <ReadyTotal rows={readyRows} />
        ) : (
          <AppText variant="caption" className="px-1">
            {t(`spreadsheets.import.${status}Hint`)}
          </AppText>
        ))}
      {status === 'ready' && skippedRowNumbers.length > 0 && (
        <Banner
          text={t('spreadsheets.import.skippedRows', {
            rowNumbers: formatRowNumbers(skippedRowNumbers),
          })}
        />
      )}
      {status === 'invalid' && hasUnlistedErrors && (
        <Banner tone="warning" text={t('spreadsheets.import.errorsCut')} />
      )}
    </>
  );
  return (
    <>
      <ItemList<ImportRow | RowError>
        items={items}
        getKey={item =>
          'field' in item
            ? `${item.rowNumber} ${item.field}`
            : String(item.rowNumber)
        }
        renderItem={item =>
          'field' in item ? (
            <ErrorRow kind={kind} error={item} />
          ) : (
            <RecordRow row={item} />
          )
        }
        header={header}
        empty={
          <AppText tone="muted" className="p-6 text-center">
            {t(`spreadsheets.import.emptyLists.${status}`)}
          </AppText>
        }
      />
      {readyRows.length > 0 && (
        <View className="px-4 pb-3 pt-2">
          <Button
            label={t('spreadsheets.import.submit', {count: readyRows.length})}
            onPress={() => flow.submission.run(step)}
          />
        </View>
      )}
    </>
  );
}
