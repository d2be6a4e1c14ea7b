import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps, FieldRow} from '../../../components';
import {useCapabilities, useRuntime} from '../../../context/runtimeContext';
import {useShop} from '../../../context/shopContext';
import {getMediaContext} from '../../../features/media/mediaApi';
import {useAction} from '../../../hooks/useAction';
import {useMediaUri} from '../../../hooks/useMediaUri';
import type {ViewRef} from '../../../platform/viewCapture';
import {renderDocumentHtml} from '../../../services/printing/documentHtml';
import type {PrintedDocument} from '../../../services/printing/documentModel';
import {renderDocumentReceipt} from '../../../services/printing/documentReceipt';
import {loadMediaDataUri} from '../../../sync/media';
import {usePrinting} from '../usePrinting';
import {PrinterFailureBanner} from './PrinterFailureBanner';

interface DocumentActionsProps {
  printedDocument: PrintedDocument;
  paperRef: ViewRef;
  /** Selects the main button. */
  intent: 'share' | 'print';
}

/** Returns the function that reads an image as a `data:` URI, or as null while its file is not on this phone. */
function useImageReader(mediaKey: string | null): () => Promise<string | null> {
  const runtime = useRuntime();
  const localUri = useMediaUri(mediaKey);
  return async () =>
    mediaKey && localUri
      ? loadMediaDataUri(getMediaContext(runtime), mediaKey)
      : null;
}

export function DocumentActions({
  printedDocument,
  paperRef,
  intent,
}: DocumentActionsProps): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const {pdf, sharing, viewCapture} = useCapabilities();
  const readLogo = useImageReader(shop.logoKey);
  const readPaymentQr = useImageReader(shop.paymentQrKey);
  const fileName = `${printedDocument.title} ${printedDocument.documentNumber}`;

  const printing = usePrinting(paperWidth =>
    renderDocumentReceipt(printedDocument, shop, paperWidth),
  );
  const imageSharing = useAction(async () =>
    sharing.shareFile(
      await viewCapture.capturePng(paperRef),
      `${fileName}.png`,
    ),
  );
  const pdfSharing = useAction(async () => {
    const page = renderDocumentHtml(printedDocument, {
      shop,
      language: formatter.language,
      logoUri: await readLogo(),
      paymentQrUri: await readPaymentQr(),
    });
    await sharing.shareFile(await pdf.renderHtml(page), `${fileName}.pdf`);
  });

  const buttonsByIntent: Record<typeof intent, ButtonProps> = {
    share: {
      label: t('documents.shareImage'),
      isBusy: imageSharing.isRunning,
      onPress: imageSharing.run,
    },
    print: {
      label: t('common.print'),
      isBusy: printing.isRunning,
      onPress: printing.run,
    },
  };
  return (
    <>
      <PrinterFailureBanner action={printing} />
      <FieldRow>
        <Button
          variant="secondary"
          {...buttonsByIntent[intent === 'share' ? 'print' : 'share']}
        />
        <Button
          variant="secondary"
          label={t('documents.sharePdf')}
          isBusy={pdfSharing.isRunning}
          onPress={pdfSharing.run}
        />
      </FieldRow>
      <Button icon={`${intent}-outline`} {...buttonsByIntent[intent]} />
    </>
  );
}
