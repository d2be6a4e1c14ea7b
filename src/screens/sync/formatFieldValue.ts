import type {EntityName} from '../../database/entities';
import {
  type AuditField,
  type AuditLine,
  type AuditValue,
  FIELD_FORMATS,
  type FieldDescription,
} from '../../domain/auditFields';
import type {Formatter} from '../../i18n/formatter';
import {MESSAGES, type Messages} from '../../i18n/messages';

/** Returns the words for the values of a `choice` field. A value without one is the user's own text. */
export function getChoiceLabels(
  {
    audit: {choices},
    common,
    customers,
    finance,
    processing,
    returns,
    sales,
    staff,
  }: Messages,
  entity: EntityName,
  field: AuditField,
): Map<string, string> {
  const labels: {[Field in AuditField]?: Record<string, string>} = {
    role: common.roles,
    kind: entity === 'ledgerEntry' ? finance.kinds : returns.kinds,
    type: choices.adjustmentType,
    state: choices.state,
    signState: choices.signState,
    mode: entity === 'stocktake' ? choices.stocktakeMode : sales.modes,
    process: processing.processes,
    unit: common.units,
    lengthUnit: common.units,
    feeBasis: processing.feeBases,
    refundMethod: returns.methods,
    paymentMethod: common.paymentMethods,
    category: entity === 'ledgerEntry' ? finance.categories : {},
    dueBasis: customers.dueBases,
    accent: staff.shop.accents,
  };
  return new Map(Object.entries(labels[field] ?? {}));
}

function formatLine(
  formatter: Formatter,
  {title, quantity, unit, unitPrice}: AuditLine,
): string {
  const quantityText = formatter.formatQuantity(quantity, unit ?? undefined);
  const priceText =
    unitPrice === null ? '' : ` × ${formatter.formatUnitPrice(unitPrice)}`;
  return `${title}\n${quantityText}${priceText}`.trim();
}

function formatValue(
  formatter: Formatter,
  entity: EntityName,
  {field, unit, after}: FieldDescription,
  value: AuditValue,
): string {
  const messages = MESSAGES[formatter.language];
  if (value === null) {
    return messages.common.notSet;
  }
  if (typeof value === 'boolean') {
    return value ? messages.audit.yes : messages.audit.no;
  }
  if (Array.isArray(value)) {
    return value.map(line => formatLine(formatter, line)).join('\n');
  }
  const format = FIELD_FORMATS[field];
  if (typeof value === 'number') {
    switch (format) {
      case 'money':
        return formatter.formatMoney(value);
      case 'unitPrice':
        return formatter.currencySymbol + formatter.formatUnitPrice(value);
      case 'quantity':
        return formatter.formatQuantity(value, unit ?? undefined);
      default:
        return String(value);
    }
  }
  switch (format) {
    case 'date':
      return Number.isNaN(Date.parse(value))
        ? value
        : formatter.formatFullDate(value);
    case 'image':
      return value === after
        ? messages.audit.newPicture
        : messages.audit.picture;
    case 'choice':
      return getChoiceLabels(messages, entity, field).get(value) ?? value;
    default:
      return value;
  }
}

/** Returns "¥20.00 → ¥22.00", or only the new value when no earlier one is known. */
export function formatFieldValue(
  formatter: Formatter,
  entity: EntityName,
  description: FieldDescription,
): string {
  const {before, after} = description;
  return (before === undefined ? [after] : [before, after])
    .map(value => formatValue(formatter, entity, description, value))
    .join(Array.isArray(after) ? '\n↓\n' : ' → ');
}
