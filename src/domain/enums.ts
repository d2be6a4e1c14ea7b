export const ROLES = ['owner', 'sales', 'plant'] as const;
export type Role = (typeof ROLES)[number];

export const UNITS = ['m', 'yd', 'kg', 'pcs'] as const;
export type Unit = (typeof UNITS)[number];

export const LENGTH_UNITS = ['m', 'yd'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

export const ACCENTS = ['indigo', 'teal', 'blue', 'plum', 'rust'] as const;
export type Accent = (typeof ACCENTS)[number];

export const CREDIT_RATINGS = ['A', 'B', 'C', 'D'] as const;
export type CreditRating = (typeof CREDIT_RATINGS)[number];

export const DUE_BASES = ['orderDate', 'monthEnd'] as const;
export type DueBasis = (typeof DUE_BASES)[number];

export const DOCUMENT_TYPES = [
  'openingStock',
  'salesOrder',
  'salesReturn',
  'goodsReceipt',
  'purchaseReturn',
  'processingOrder',
  'incomingGoods',
  'processingReturn',
  'adjustment',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export const LEDGER_KINDS = [
  'sale',
  'purchase',
  'processingFee',
  'processingExtra',
  'priceCorrection',
  'return',
  'receipt',
  'payment',
  'payout',
  'writeOff',
  'openingBalance',
  'openingCash',
  'income',
  'expense',
] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

export const PARTY_TYPES = ['customer', 'supplier'] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

export const PAYMENT_METHODS = [
  'cash',
  'bank',
  'wechat',
  'alipay',
  'other',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const SALES_MODES = ['woven', 'knit', 'garment'] as const;
export type SalesMode = (typeof SALES_MODES)[number];

export const POSTED_STATES = ['confirmed', 'voided'] as const;

export const RETURN_KINDS = ['sales', 'purchase', 'processing'] as const;
export type ReturnKind = (typeof RETURN_KINDS)[number];

export const ADJUSTMENT_TYPES = [
  'damage',
  'loss',
  'surplus',
  'sample',
  'transferIn',
  'transferOut',
  'returnToStock',
  'correction',
] as const;
export type AdjustmentType = (typeof ADJUSTMENT_TYPES)[number];
