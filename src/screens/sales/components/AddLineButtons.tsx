import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton, ProductPickerSheet} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import type {Product} from '../../../database/schema/catalogue';
import type {LinePrefill} from '../../../domain/orderPrefill';
import {chooseLineUnit, getModeUnit} from '../../../domain/salesOrder';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {getProductTitle} from '../../../utils/text';
import {CalculatorSheet} from '../../calculator/components/CalculatorSheet';
import {OrderScanButton} from '../../scanning/components/OrderScanButton';
import type {OrderForm} from '../hooks/useOrderForm';

/** The ways to add a line to the order. */
export function AddLineButtons({form}: {form: OrderForm}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {
    shop: {lengthUnit},
    formatter: {formatUnit},
  } = useShop();
  const picker = useDisclosure();
  const calculator = useDisclosure();
  const addition = useAction((line: LinePrefill) =>
    form.appendPrefill({lines: [line]}),
  );

  function addProduct(product: Product, colour: string): void {
    const {mode, isModeChosen} = form.getValues();
    const modeUnit = getModeUnit(mode, lengthUnit);
    const unit = chooseLineUnit(product, mode, lengthUnit);
    if (isModeChosen && unit !== modeUnit) {
      showToast(
        t('sales.modeNotApplied', {
          product: getProductTitle(product),
          modeUnit: formatUnit(modeUnit),
          unit: formatUnit(unit),
        }),
        'warning',
      );
    }
    addition.run({productId: product.id, colour});
  }

  return (
    <View className="flex-row items-center gap-2.5">
      <View className="flex-1">
        <Button
          variant="secondary"
          icon="add"
          label={t('lines.addProduct')}
          onPress={picker.open}
        />
      </View>
      <OrderScanButton form={form} />
      <IconButton
        icon="calculator-outline"
        isTinted
        label={t('calculator.title')}
        onPress={calculator.open}
      />
      {picker.isOpen && (
        <ProductPickerSheet onPick={addProduct} onClose={picker.close} />
      )}
      {calculator.isOpen && (
        <CalculatorSheet onAddLine={addition.run} onClose={calculator.close} />
      )}
    </View>
  );
}
