import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  Button,
  EmptyState,
  ItemList,
  QueryView,
  Screen,
  SegmentedControl,
} from '../../components';
import {documentsApi} from '../../features/documents/documentsApi';
import type {LabelledBatch} from '../../services/printing/labels.service';
import {LabelActions} from './components/LabelActions';
import {LabelCard} from './components/LabelCard';
import {PrinterSettingsButton} from './components/PrinterSettingsButton';
import {type LabelKind, useLabels} from './useLabels';

const LABEL_KINDS: LabelKind[] = ['roll', 'batch'];

function LabelList({batches}: {batches: LabelledBatch[]}): ReactElement {
  const {t} = useTranslation();
  const [kind, setKind] = useState<LabelKind>('roll');
  const [excludedCodes, setExcludedCodes] = useState<string[]>([]);
  const labels = useLabels(batches, kind);
  const selectedLabels = labels.filter(
    ({code}) => !excludedCodes.includes(code),
  );
  const isAllSelected = selectedLabels.length === labels.length;

  function toggleLabel(code: string): void {
    setExcludedCodes(codes =>
      codes.includes(code)
        ? codes.filter(otherCode => otherCode !== code)
        : [...codes, code],
    );
  }

  const controls = (
    <>
      {batches.some(({batch}) => batch.rolls.length > 0) && (
        <SegmentedControl
          value={kind}
          onChange={setKind}
          options={LABEL_KINDS.map(value => ({
            value,
            label: t(`documents.labels.kinds.${value}`),
          }))}
        />
      )}
      <View className="flex-row items-center justify-between px-1">
        <AppText variant="caption">
          {t('documents.labels.selection', {
            selectedCount: selectedLabels.length,
            labelCount: labels.length,
          })}
        </AppText>
        <Button
          variant="link"
          label={t(
            isAllSelected
              ? 'documents.labels.selectNone'
              : 'documents.labels.selectAll',
          )}
          onPress={() =>
            setExcludedCodes(isAllSelected ? labels.map(({code}) => code) : [])
          }
        />
      </View>
    </>
  );
  return (
    <>
      <ItemList
        items={labels}
        controls={labels.length > 0 && controls}
        getKey={label => label.code}
        renderItem={label => (
          <LabelCard
            label={label}
            isSelected={!excludedCodes.includes(label.code)}
            onPress={() => toggleLabel(label.code)}
          />
        )}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('documents.labels.empty')}
            message={t('documents.labels.emptyHint')}
          />
        }
      />
      {labels.length > 0 && <LabelActions labels={selectedLabels} />}
    </>
  );
}

export function LabelsScreen({route}: ScreenProps<'Labels'>): ReactElement {
  const {t} = useTranslation();
  const query = documentsApi.useListLabelledBatchesQuery(route.params.batchIds);
  return (
    <Screen
      title={t('documents.labels.title')}
      headerAction={<PrinterSettingsButton />}>
      <QueryView query={query}>
        {batches => <LabelList batches={batches} />}
      </QueryView>
    </Screen>
  );
}
