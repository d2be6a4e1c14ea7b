import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, type IconName, PeriodPicker, Sheet} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {type Period, resolvePeriod} from '../../../domain/periods';
import {spreadsheetsApi} from '../../../features/spreadsheets/spreadsheetsApi';
import {useCommand} from '../../../hooks/useCommand';
import {
  EXPORT_DEFINITIONS,
  type ExportKind,
  listFileFormats,
} from '../../../services/exports/exportKinds';
import {removeDuplicates} from '../../../utils/collections';
import {ShareFileButton} from './ShareFileButton';

const PERIOD_PRESETS = ['month', 'lastMonth', 'all'] as const;

interface ExportSheetProps {
  kind: ExportKind;
  icon: IconName;
  onClose(): void;
}

export function ExportSheet({
  kind,
  icon,
  onClose,
}: ExportSheetProps): ReactElement {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  const createExportFile = useCommand(
    spreadsheetsApi.endpoints.createExportFile,
  );
  const [period, setPeriod] = useState<Period>(
    kind === 'shop' ? 'all' : 'month',
  );
  const {hasPeriod} = EXPORT_DEFINITIONS[kind];
  const title = t(`spreadsheets.sheets.${kind}`);
  const {fromDate, toDate} = resolvePeriod(
    hasPeriod && period !== 'all' ? period : 'today',
    today,
  );
  const baseName = removeDuplicates([title, fromDate, toDate]).join(' ');
  return (
    <Sheet
      title={title}
      subtitle={t(`spreadsheets.export.hints.${kind}`)}
      icon={icon}
      opensSystemUi
      onClose={onClose}
      footer={listFileFormats(kind).map((format, index) => (
        <ShareFileButton
          key={format}
          label={t(`spreadsheets.export.formats.${format}`)}
          variant={index === 0 ? 'primary' : 'secondary'}
          fileName={`${baseName}.${format}`}
          createFile={() =>
            createExportFile({
              kind,
              format,
              period,
              language: formatter.language,
            })
          }
        />
      ))}>
      {hasPeriod && (
        <PeriodPicker
          presets={PERIOD_PRESETS}
          value={period}
          onChange={setPeriod}
        />
      )}
      <AppText variant="caption" className="px-1">
        {t(
          kind === 'shop'
            ? 'spreadsheets.export.shopHint'
            : 'spreadsheets.export.formatHint',
        )}
      </AppText>
    </Sheet>
  );
}
