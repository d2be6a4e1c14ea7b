export const ROLES = ['owner', 'sales', 'plant'] as const;
export type Role = (typeof ROLES)[number];

export const UNITS = ['m', 'yd', 'kg', 'pcs'] as const;

export const LENGTH_UNITS = ['m', 'yd'] as const;

export const ACCENTS = ['indigo', 'teal', 'blue', 'plum', 'rust'] as const;

export const CREDIT_RATINGS = ['A', 'B', 'C', 'D'] as const;

export const DUE_BASES = ['orderDate', 'monthEnd'] as const;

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

export const PARTY_TYPES = ['customer', 'supplier'] as const;

export const PAYMENT_METHODS = [
  'cash',
  'bank',
  'wechat',
  'alipay',
  'other',
] as const;

export const SALES_MODES = ['woven', 'knit', 'garment'] as const;

export const POSTED_STATES = ['confirmed', 'voided'] as const;

export const RETURN_KINDS = ['sales', 'purchase', 'processing'] as const;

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
