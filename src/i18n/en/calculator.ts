export const calculator = {
  title: 'Calculator',
  fields: {
    gsm: 'Weight (GSM)',
    widthCm: 'Width',
    length: 'Length (optional)',
    fabricWeight: 'Fabric weight',
    loss: 'Loss',
    usagePerPiece: 'Usage per piece',
    pieceCount: 'Pieces',
    waste: 'Waste',
  },
  results: {
    woven: 'Weight per metre',
    knit: 'Yarn needed',
    garment: 'Fabric needed',
  },
  formulas: {
    woven: 'GSM × width in metres ÷ 1000',
    knit: 'Fabric weight ÷ (1 − loss)',
    garment: 'Usage per piece × pieces × (1 + waste)',
  },
  totalWeight: 'Total weight',
  lengthHint: 'Enter a length to put its weight on an order.',
  copy: 'Copy',
  copied: 'Copied {{result}}',
  addToOrder: 'Add to order',
  errors: {lossTooHigh: 'Enter less than 50%.'},
};
