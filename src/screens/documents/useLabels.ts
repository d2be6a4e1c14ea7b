import {useTranslation} from 'react-i18next';
import {useShop} from '../../context/shopContext';
import {type LabelReference, formatLabelCode} from '../../domain/labelCode';
import {useSpecificationText} from '../../hooks/useSpecificationText';
import {useStockHiding} from '../../hooks/useStockText';
import type {PrintedLabel} from '../../services/printing/labelRenderers';
import type {LabelledBatch} from '../../services/printing/labels.service';
import {getProductTitle, joinParts} from '../../utils/text';

export type LabelKind = LabelReference['entity'];

/** Returns the labels of `batches`. A batch without tracked rolls gets a batch label for either `kind`. */
export function useLabels(
  batches: LabelledBatch[],
  kind: LabelKind,
): PrintedLabel[] {
  const {t} = useTranslation();
  const {
    shop,
    today,
    formatter: {formatFullDate, formatQuantity},
  } = useShop();
  const getSpecificationText = useSpecificationText();
  const isStockHidden = useStockHiding();
  const printDate = formatFullDate(today);

  return batches.flatMap(({product, batch}) => {
    const title = joinParts(getProductTitle(product), batch.colour);
    const batchText =
      batch.batchNumber &&
      t('lines.numberedBatch', {number: batch.batchNumber});
    const details = [getSpecificationText(product), shop.name].filter(Boolean);
    if (kind === 'batch' || batch.rolls.length === 0) {
      return {
        code: formatLabelCode({entity: 'batch', id: batch.id}),
        title,
        subtitle: batchText,
        details: [
          t('documents.labels.received', {
            date: formatFullDate(batch.receivedDate),
          }),
          ...details,
        ],
      };
    }
    return batch.rolls.map(({id, rollNumber, quantity}) => ({
      code: formatLabelCode({entity: 'roll', id}),
      title,
      subtitle: joinParts(batchText, t('lines.roll', {number: rollNumber})),
      details: isStockHidden(product)
        ? details
        : [
            t('documents.labels.datedQuantity', {
              quantity: formatQuantity(quantity, product.unit),
              date: printDate,
            }),
            ...details,
          ],
    }));
  });
}
