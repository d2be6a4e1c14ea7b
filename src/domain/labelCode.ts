export interface LabelReference {
  entity: 'roll' | 'batch';
  id: string;
}

/** The content of a label's QR code. Upper case fits the compact alphanumeric mode. Printed labels depend on this format. */
export function formatLabelCode({entity, id}: LabelReference): string {
  return `weftbook:${entity}:${id}`.toUpperCase();
}

export function parseLabelCode(code: string): LabelReference | null {
  const [prefix, entity, id] = code.toLowerCase().split(':');
  return prefix === 'weftbook' &&
    (entity === 'roll' || entity === 'batch') &&
    id
    ? {entity, id}
    : null;
}
