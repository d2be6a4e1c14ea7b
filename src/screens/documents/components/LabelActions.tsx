import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, FieldRow} from '../../../components';
import {useCapabilities} from '../../../context/runtimeContext';
import {useShop} from '../../../context/shopContext';
import {useAction} from '../../../hooks/useAction';
import {
  type PrintedLabel,
  renderLabelReceipt,
  renderLabelSheet,
} from '../../../services/printing/labelRenderers';
import {usePrinting} from '../usePrinting';
import {PrinterFailureBanner} from './PrinterFailureBanner';

export function LabelActions({labels}: {labels: PrintedLabel[]}): ReactElement {
  const {t} = useTranslation();
  const {today, formatter} = useShop();
  const {pdf, sharing} = useCapabilities();
  const printing = usePrinting(paperWidth =>
    renderLabelReceipt(labels, paperWidth),
  );
  const pdfSharing = useAction(async () =>
    sharing.shareFile(
      await pdf.renderHtml(renderLabelSheet(labels, formatter.language)),
      `${t('documents.labels.title')} ${today}.pdf`,
    ),
  );
  const isDisabled = labels.length === 0;
  return (
    <View className="gap-2 px-4 pb-3 pt-2">
      <PrinterFailureBanner action={printing} />
      <FieldRow>
        <Button
          label={t('documents.sharePdf')}
          isDisabled={isDisabled}
          isBusy={pdfSharing.isRunning}
          onPress={pdfSharing.run}
        />
        <Button
          label={t('common.print')}
          isDisabled={isDisabled}
          isBusy={printing.isRunning}
          onPress={printing.run}
        />
      </FieldRow>
    </View>
  );
}
