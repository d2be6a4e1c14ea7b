export const stocktakes = {
  actions: {
    postAdjustment: 'Adjusted stock',
    startStocktake: 'Started a stocktake',
    recordCount: 'Counted stock',
    reviewStocktake: 'Finished counting',
    resumeStocktake: 'Went back to counting',
    cancelStocktake: 'Cancelled a stocktake',
    postStocktakePart: 'Posted part of a stocktake',
    postStocktake: 'Posted a stocktake',
    reconcileCount: 'Kept stock at its counted quantity',
  },
  errors: {
    correctionBatchRequired:
      'This colour has several batches. Choose the one to correct.',
    stocktakeCounting: 'This stocktake is still being counted.',
    stocktakeInReview:
      'This stocktake is in review. Go back to counting to change it.',
    stocktakeClosed: 'This stocktake is closed and cannot be changed.',
    nothingCounted: 'Count at least one batch first.',
    outsideStocktake: '{{product}} is not part of this stocktake.',
    invalidCount: 'Enter 0 or more, such as 97.5.',
    batchCountedAsTotal:
      'This batch is already counted as one total. Clear the total to count its rolls.',
    countedRollNotInStock:
      'The books show this roll as used up. Measure it and type its count.',
    insufficientHiddenStock:
      'There is not enough {{product}} in stock. The quantity is hidden during the blind count.',
  },
};
