import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FieldError} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {useLineList} from '../../../hooks/useLineList';
import {useSuggestedPrices} from '../../../hooks/useSuggestedPrices';
import {suggestPurchasePrice} from '../../../services/purchases/purchasePrice.service';
import type {PurchaseLineDetails} from '../../../services/purchases/purchaseDetails.service';
import {getProductTitle, joinParts} from '../../../utils/text';
import type {PurchaseForm, PurchaseLineValues} from '../purchase.validation';
import {copyOrderedLine} from '../purchaseValues';
import {usePurchasableProducts} from '../usePurchasableProducts';
import {PurchaseLineCard} from './PurchaseLineCard';

/** A card for each batch that arrived, grouped by ordered line. */
export function ReceiptLines({
  form,
  orderedLines,
}: {
  form: PurchaseForm;
  orderedLines: PurchaseLineDetails[];
}): ReactElement {
  const {t} = useTranslation();
  const {scales, formatQuantity} = useFormatter();
  const lineList = useLineList<PurchaseLineValues>(form);
  const {lines, listError, getLineErrors, addLine, updateLine, removeLine} =
    lineList;
  const stocks = usePurchasableProducts(form, orderedLines);
  useSuggestedPrices(lineList, scales, ({productId, unit}) => {
    const stock = stocks.get(productId);
    return stock && suggestPurchasePrice(stock, unit);
  });
  return (
    <>
      {orderedLines.map(orderedLine => {
        const {id, product, colour, unit, outstanding} = orderedLine;
        const stock = stocks.get(product.id);
        return (
          <Fragment key={id}>
            {lines.map(
              (line, index) =>
                stock &&
                line.purchaseLineId === id && (
                  <PurchaseLineCard
                    key={line.key}
                    direction="inbound"
                    line={line}
                    stock={stock}
                    caption={t('purchases.outstandingQuantity', {
                      quantity: formatQuantity(outstanding.quantity, unit),
                    })}
                    errors={getLineErrors(index)}
                    updateLine={updateLine}
                    removeLine={removeLine}
                  />
                ),
            )}
            <Button
              variant="link"
              icon="add"
              label={t('purchases.receipt.addBatch', {
                product: joinParts(getProductTitle(product), colour),
              })}
              onPress={() => addLine(copyOrderedLine(orderedLine, scales))}
            />
          </Fragment>
        );
      })}
      <FieldError error={listError} />
    </>
  );
}
