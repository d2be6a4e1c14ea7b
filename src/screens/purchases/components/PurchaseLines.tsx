import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FieldError, ProductPickerSheet} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLineList} from '../../../hooks/useLineList';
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
  const {lines, listError, getLineErrors, addLine, updateLine, removeLine} =
    useLineList<PurchaseLineValues>(form);
  const stocks = usePurchasableProducts(form, lines);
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
