import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  FieldError,
  SegmentedControl,
  useField,
} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {SALES_MODES, type SalesMode} from '../../../domain/enums';
import {chooseLineUnit, getModeUnit} from '../../../domain/salesOrder';
import {useLineList} from '../../../hooks/useLineList';
import {useSuggestedPrices} from '../../../hooks/useSuggestedPrices';
import {suggestUnitPrice} from '../../../services/sales/priceSuggestion.service';
import {joinParts} from '../../../utils/text';
import type {OrderForm} from '../hooks/useOrderForm';
import {useOrderStock} from '../hooks/useOrderStock';
import type {OrderLineValues} from '../orderLine.validation';
import {AddLineButtons} from './AddLineButtons';
import {OrderLineCard} from './OrderLineCard';

export function OrderLines({form}: {form: OrderForm}): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const [modeField] = useField({control: form.control, name: 'mode'});
  const lineList = useLineList<OrderLineValues>(form);
  const {lines, listError, getLineErrors, updateLine, removeLine} = lineList;
  const {stockByLineKey, isLoaded} = useOrderStock(form);
  useSuggestedPrices(lineList, formatter.scales, ({key, unit}) => {
    const stock = stockByLineKey.get(key)?.stock;
    return stock && suggestUnitPrice(stock, unit);
  });

  /** A line with a typed quantity or price keeps its unit, because those figures are in it. */
  function chooseMode(mode: SalesMode): void {
    modeField.onChange(mode);
    form.setValue('isModeChosen', true);
    const updatesByKey = new Map<string, Partial<OrderLineValues>>();
    for (const {key, quantity, isPriceTyped} of lines) {
      const product = stockByLineKey.get(key)?.stock.product;
      if (product && quantity === '' && !isPriceTyped) {
        updatesByKey.set(key, {
          unit: chooseLineUnit(product, mode, shop.lengthUnit),
        });
      }
    }
    lineList.updateLines(updatesByKey);
  }

  return (
    <>
      <SegmentedControl
        value={modeField.value}
        onChange={chooseMode}
        options={SALES_MODES.map(value => ({
          value,
          label: joinParts(
            t(`sales.modes.${value}`),
            formatter.formatUnit(getModeUnit(value, shop.lengthUnit)),
          ),
        }))}
      />
      {lines.map((line, index) => {
        const lineStock = stockByLineKey.get(line.key);
        if (lineStock) {
          return (
            <OrderLineCard
              key={line.key}
              {...lineStock}
              line={line}
              errors={getLineErrors(index)}
              updateLine={updateLine}
              removeLine={removeLine}
            />
          );
        }
        return (
          isLoaded && (
            <Banner
              key={line.key}
              tone="danger"
              text={t('errors.productMissing')}
              action={{
                label: t('common.remove'),
                onPress: () => removeLine(line.key),
              }}
            />
          )
        );
      })}
      <AddLineButtons form={form} />
      <FieldError error={listError} />
    </>
  );
}
