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
    woven: 'Total weight',
    knit: 'Yarn needed',
    garment: 'Fabric needed',
  },
  formulas: {
    woven: 'GSM × width in metres ÷ 1000',
    knit: 'Fabric weight ÷ (1 − loss)',
    garment: 'Usage per piece × pieces × (1 + waste)',
  },
  weightPerMetre: 'Weight per metre',
  lengthHint: 'Enter a length to get its total weight.',
  copy: 'Copy: {{result}}',
  copied: 'Copied {{result}}',
  addToOrder: 'Add to order',
  errors: {lossTooHigh: 'Enter less than 50%.'},
};
