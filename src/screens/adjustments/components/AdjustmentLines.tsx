import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FieldError,
  ProductPickerSheet,
  Section,
  SegmentedControl,
  StockLineCard,
  createStockLineValues,
  parsePartialLine,
} from '../../../components';
import {DIRECTIONS, getLineDirection} from '../../../domain/adjustment';
import {allocateLoadedLines} from '../../../domain/stockAllocation';
import {stockApi} from '../../../features/stock/stockApi';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLineList} from '../../../hooks/useLineList';
import {removeDuplicates} from '../../../utils/collections';
import type {
  AdjustmentForm,
  AdjustmentLineValues,
} from '../adjustment.validation';

export function AdjustmentLines({form}: {form: AdjustmentForm}): ReactElement {
  const {t} = useTranslation();
  const picker = useDisclosure();
  const type = useWatch({control: form.control, name: 'type'});
  const {lines, listError, getLineErrors, addLine, updateLine, removeLine} =
    useLineList<AdjustmentLineValues>(form);
  const {data: stocks = []} = stockApi.useListProductStocksQuery(
    removeDuplicates(lines.map(line => line.productId)),
  );
  const outboundLines = lines.filter(
    line => getLineDirection(type, line) === 'out',
  );
  const allocatedLines = allocateLoadedLines(
    outboundLines.map(parsePartialLine),
    stocks,
  );
  const effect = type === 'correction' ? type : getLineDirection(type, {});
  return (
    <Section title={t(`stock.adjustments.effects.${effect}`)}>
      {lines.map((line, index) => {
        const stock = stocks.find(({product}) => product.id === line.productId);
        const direction = getLineDirection(type, line);
        return (
          stock && (
            <StockLineCard
              key={line.key}
              stock={stock}
              allocation={
                allocatedLines[outboundLines.indexOf(line)]?.allocation
              }
              // A correction of either sign picks existing batches and rolls.
              direction={effect === 'in' ? 'inbound' : 'outbound'}
              line={line}
              errors={getLineErrors(index)}
              onChange={update => updateLine(line.key, update)}
              onRemove={() => removeLine(line.key)}>
              {type === 'correction' && (
                <SegmentedControl
                  value={direction}
                  onChange={value => updateLine(line.key, {direction: value})}
                  options={DIRECTIONS.map(value => ({
                    value,
                    label: t(`stock.adjustments.directions.${value}`),
                  }))}
                />
              )}
            </StockLineCard>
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
            addLine(createStockLineValues(product, colour))
          }
          onClose={picker.close}
        />
      )}
    </Section>
  );
}
