import type {Shop} from '../../database/schema/shop';
import type {PaperWidth} from '../../platform/printer';
import {
  type PrintedDocument,
  type PrintedLine,
  listChargeFields,
} from './documentModel';
import {ReceiptBuilder} from './receiptBuilder';

const HEADING_STYLE = {isCentered: true, isBold: true, isDoubleHeight: true};

function addLine(receipt: ReceiptBuilder, line: PrintedLine): void {
  receipt.addRule();
  receipt.addText(line.title, {isBold: true});
  for (const {caption, quantity, rolls} of line.batches) {
    receipt.addFields([{label: caption, value: quantity}]);
    receipt.addGrid(rolls);
  }
  receipt.addFields(listChargeFields(line));
}

/** Returns the ESC/POS bytes of `printedDocument`. */
export function renderDocumentReceipt(
  printedDocument: PrintedDocument,
  shop: Pick<Shop, 'name' | 'address' | 'phone'>,
  paperWidth: PaperWidth,
): Uint8Array {
  const {
    title,
    documentNumber,
    statusMark,
    fields,
    lines,
    totals,
    balances,
    notes,
    signatures,
  } = printedDocument;
  const receipt = new ReceiptBuilder(paperWidth);
  receipt.addText(shop.name, HEADING_STYLE);
  receipt.addText(shop.address, {isCentered: true});
  receipt.addText(shop.phone, {isCentered: true});
  receipt.addRule('=');
  receipt.addFields([
    {label: title, value: documentNumber, isEmphasized: true},
  ]);
  if (statusMark) {
    receipt.addText(`*** ${statusMark} ***`, HEADING_STYLE);
  }
  receipt.addFields(fields);
  lines.forEach(line => addLine(receipt, line));
  receipt.addRule('=');
  receipt.addFields(totals);
  if (balances.length > 0) {
    receipt.addRule();
    receipt.addFields(balances);
  }
  receipt.addRule();
  notes.forEach(({label, value}) => receipt.addText(`${label}: ${value}`));
  for (const signature of signatures) {
    receipt.addBlankRow();
    receipt.addText(signature);
    receipt.addRule('_');
  }
  receipt.addCut();
  return receipt.getBytes();
}

/** A page that shows whether Chinese prints, and whether `paperWidth` matches the paper. */
export function renderTestReceipt(
  {title, hint}: {title: string; hint: string},
  paperWidth: PaperWidth,
): Uint8Array {
  const receipt = new ReceiptBuilder(paperWidth);
  receipt.addText(title, HEADING_STYLE);
  receipt.addRule('=');
  receipt.addFields([
    {label: 'ABC abc 123', value: `${paperWidth} mm`},
    {label: '销售码单', value: `${paperWidth} 毫米`},
  ]);
  receipt.addRule('=');
  receipt.addText(hint);
  receipt.addCut();
  return receipt.getBytes();
}
