import type {Statement} from '../../database/schema/statements';
import type {LocalFile} from '../../platform/files';
import type {Pdf} from '../../platform/pdf';
import {attachStatementPdf} from '../../services/statements/statement.service';
import type {StatementDetails} from '../../services/statements/statementDetails.service';
import {renderStatementPage} from '../../services/statements/statementPage';
import {
  type MediaContext,
  loadMediaDataUri,
  storeMedia,
} from '../../sync/media';

const PDF_KEY_PREFIXES = {customer: 'statement', supplier: 'supplierStatement'};

/** A logo that cannot be loaded is left out. A signature that cannot be loaded is an error. */
export async function renderStatementPdf(
  context: MediaContext,
  pdf: Pdf,
  details: StatementDetails,
): Promise<LocalFile> {
  const {workspace} = context;
  const {signatureKey} = details.statement;
  const logoKey = await workspace.runQuery(
    async ({shop}) => shop.logoKey,
    undefined,
  );
  const page = await workspace.runQuery(renderStatementPage, {
    ...details,
    logoUri:
      logoKey && (await loadMediaDataUri(context, logoKey).catch(() => null)),
    signatureUri:
      signatureKey && (await loadMediaDataUri(context, signatureKey)),
  });
  return pdf.renderHtml(page);
}

/** Queues `file` as the PDF of a frozen statement that has none. The server requires the version in its key. */
export async function storeStatementPdf(
  context: MediaContext,
  {id, version, partyType, frozenContent, pdfKey}: Statement,
  {uri, mimeType}: LocalFile,
): Promise<void> {
  if (frozenContent && !pdfKey && mimeType === 'application/pdf') {
    const keyPrefix = `${PDF_KEY_PREFIXES[partyType]}-${version}`;
    await context.workspace.runCommand(attachStatementPdf, {
      id,
      version,
      pdfKey: await storeMedia(context, keyPrefix, {uri, mimeType}),
    });
  }
}
