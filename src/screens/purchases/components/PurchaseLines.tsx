import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FieldError, ProductPickerSheet} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLineList} from '../../../hooks/useLineList';
import {useSuggestedPrices} from '../../../hooks/useSuggestedPrices';
import {suggestPurchasePrice} from '../../../services/purchases/purchasePrice.service';
import type {PurchaseForm, PurchaseLineValues} from '../purchase.validation';
import {createLineValues} from '../purchaseValues';
import {usePurchasableProducts} from '../usePurchasableProducts';
import {PurchaseLineCard} from './PurchaseLineCard';

export function PurchaseLines({
  form,
  direction,
}: {
  form: PurchaseForm;
  direction: 'planned' | 'inbound';
}): ReactElement {
  const {t} = useTranslation();
  const {scales} = useFormatter();
  const picker = useDisclosure();
  const lineList = useLineList<PurchaseLineValues>(form);
  const {lines, listError, getLineErrors, addLine, updateLine, removeLine} =
    lineList;
  const stocks = usePurchasableProducts(form, lines);
  useSuggestedPrices(lineList, scales, ({productId, unit}) => {
    const stock = stocks.get(productId);
    return stock && suggestPurchasePrice(stock, unit);
  });
  return (
    <>
      {lines.map((line, index) => {
        const stock = stocks.get(line.productId);
        return (
          stock && (
            <PurchaseLineCard
              key={line.key}
              direction={direction}
              line={line}
              stock={stock}
              errors={getLineErrors(index)}
              updateLine={updateLine}
              removeLine={removeLine}
            />
          )
        );
      })}
      <Button
        variant="secondary"
        icon="add"
        label={t('lines.addProduct')}
        onPress={picker.open}
      />
      <FieldError error={listError} />
      {picker.isOpen && (
        <ProductPickerSheet
          onPick={(product, colour) =>
            addLine(createLineValues(product, {colour}, scales))
          }
          onClose={picker.close}
        />
      )}
    </>
  );
}
