import {useTranslation} from 'react-i18next';
import {createRollValues} from '../../components';
import type {LineRoll} from '../../domain/rolls';
import type {StockLine} from '../../domain/stockLine';
import {useStockText} from '../../hooks/useStockText';
import type {ScannedGoods} from '../../services/scanning/scan.service';
import {joinParts} from '../../utils/text';
import type {OrderForm} from '../sales/hooks/useOrderForm';
import type {OrderLineValues} from '../sales/orderLine.validation';
import type {ScanHandler} from './useScanQueue';
import {useScanResolver} from './useScanResolver';

function isOnLine(
  {product, batch, roll}: ScannedGoods,
  line: OrderLineValues,
): boolean {
  if (roll) {
    return line.rolls.some(({rollId}) => rollId === roll.id);
  }
  return batch ? line.batchId === batch.id : line.productId === product.id;
}

/** Joins the line of the same batch and unit, unless that would overwrite a typed quantity. */
async function addRoll(
  form: OrderForm,
  goods: Pick<StockLine, 'productId' | 'colour' | 'batchId' | 'unit'>,
  roll: LineRoll,
): Promise<void> {
  const lines = form.getValues('lines');
  const batchLine = lines.find(
    line =>
      line.batchId === goods.batchId &&
      line.unit === goods.unit &&
      !line.isSample &&
      (line.rolls.length > 0 || line.quantity === ''),
  );
  if (!batchLine) {
    await form.appendPrefill({lines: [{...goods, rolls: [roll]}]});
    return;
  }
  form.setValue(
    'lines',
    lines.map(line =>
      line === batchLine
        ? {...line, ...createRollValues([...line.rolls, roll])}
        : line,
    ),
  );
  form.clearErrors('lines');
}

/** Returns the handler that adds a scan to the order. A batch or a product ends the scanning, because its quantity must be typed. */
export function useOrderScan(form: OrderForm): ScanHandler {
  const {t} = useTranslation();
  const resolveScan = useScanResolver();
  const getStockText = useStockText();
  return async code => {
    const goods = await resolveScan(code);
    const {product, batch, roll, description} = goods;
    if (form.getValues('lines').some(line => isOnLine(goods, line))) {
      return {
        tone: 'warning',
        text: t('documents.scanning.alreadyAdded', {goods: description}),
      };
    }
    if (!batch || !roll) {
      await form.appendPrefill({
        lines: [
          {
            productId: product.id,
            colour: batch?.colour ?? null,
            batchId: batch?.id,
          },
        ],
      });
      return 'finished';
    }
    // The product's unit keeps the roll's quantity exact.
    await addRoll(
      form,
      {
        productId: product.id,
        colour: batch.colour,
        batchId: batch.id,
        unit: product.unit,
      },
      {rollId: roll.id, quantity: roll.quantity},
    );
    return {
      tone: 'success',
      text: t('documents.scanning.added', {
        goods: joinParts(description, getStockText(product, roll.quantity)),
      }),
    };
  };
}
