export const stock = {
  low: 'Low',
  negative: 'Below zero',
  movements: 'Movements',
  noMovements: 'No movements yet',
  noMovementsHint: 'Receipts, sales and adjustments appear here.',
  balance: 'Left {{quantity}}',
  reversal: '{{document}}, voided',
};
