import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FieldError,
  ProductPickerSheet,
  SegmentedControl,
  createStockLineValues,
  useField,
} from '../../../components';
import {useShop} from '../../../context/shopContext';
import type {Product} from '../../../database/schema/catalogue';
import {SALES_MODES} from '../../../domain/enums';
import {getModeUnit, getUnitMode} from '../../../domain/salesOrder';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLineList} from '../../../hooks/useLineList';
import {joinParts} from '../../../utils/text';
import type {OrderLineValues} from '../order.validation';
import type {OrderForm} from '../useOrderForm';
import {useOrderStock} from '../useOrderStock';
import {OrderLineCard} from './OrderLineCard';

export function OrderLines({form}: {form: OrderForm}): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const picker = useDisclosure();
  const [modeField] = useField({control: form.control, name: 'mode'});
  const {lines, listError, getLineErrors, addLine, updateLine, removeLine} =
    useLineList<OrderLineValues>(form);
  const allocatedLines = useOrderStock(form);

  function addProduct(product: Product, colour: string): void {
    const productMode = getUnitMode(product.unit);
    if (lines.length === 0) {
      modeField.onChange(productMode);
    }
    addLine({
      ...createStockLineValues(product, colour),
      unit: getModeUnit(productMode, shop.lengthUnit),
      unitPrice: '',
      isPriceTyped: false,
    });
  }

  return (
    <>
      <SegmentedControl
        {...modeField}
        options={SALES_MODES.map(value => ({
          value,
          label: joinParts(
            t(`sales.modes.${value}`),
            formatter.formatUnit(getModeUnit(value, shop.lengthUnit)),
          ),
        }))}
      />
      {lines.map((line, index) => {
        const allocatedLine = allocatedLines[index];
        return (
          allocatedLine && (
            <OrderLineCard
              key={line.key}
              {...allocatedLine}
              line={line}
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
        <ProductPickerSheet onPick={addProduct} onClose={picker.close} />
      )}
    </>
  );
}
