// What every renderer receives. All values are formatted text, so the screen, the PDF and the receipt cannot disagree.

export interface PrintedField {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export interface PrintedBatch {
  /** The batch number and the roll count. Empty when it has neither. */
  caption: string;
  quantity: string;
  rolls: string[];
}

/** One product and colour. */
export interface PrintedLine {
  title: string;
  batches: PrintedBatch[];
  /** The steps from the physical quantity to `quantity`. */
  deductions: PrintedField[];
  quantity: string;
  unitPrice?: string;
  amount?: string;
}

export interface PrintedDocument {
  title: string;
  documentNumber: string;
  /** Marks a document that is voided, cancelled or a draft. */
  statusMark?: string;
  fields: PrintedField[];
  columnTitles: Record<'goods' | 'quantity' | 'unitPrice' | 'amount', string>;
  lines: PrintedLine[];
  totals: PrintedField[];
  /** The customer's account, as of the order. */
  balances: PrintedField[];
  /** The amount in words, the note and the shop's terms. */
  notes: PrintedField[];
  /** Set when the document shows the shop's payment QR image. */
  paymentCaption?: string;
  signatures: string[];
}

/** Omits the fields that do not apply or have no value. */
export function listFields(
  ...fields: (PrintedField | false | null)[]
): PrintedField[] {
  return fields.flatMap(field => (field && field.value !== '' ? field : []));
}

/** The rows below a line's batches on narrow paper. They end with "500.2 m × 12.80" and the amount. */
export function listChargeFields({
  batches,
  deductions,
  quantity,
  unitPrice,
  amount,
}: PrintedLine): PrintedField[] {
  if (!amount) {
    // A single batch already shows the quantity.
    return batches.length === 1
      ? []
      : [{label: '', value: quantity, isEmphasized: true}];
  }
  return [
    ...deductions,
    {
      label: unitPrice ? `${quantity} × ${unitPrice}` : quantity,
      value: amount,
      isEmphasized: true,
    },
  ];
}
