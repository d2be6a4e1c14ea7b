import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  FieldError,
  ProductPickerSheet,
  Section,
  StockLineCard,
  type StockLineValues,
  createStockLineValues,
  parsePartialLine,
} from '../../../components';
import {allocateLoadedLines} from '../../../domain/stockAllocation';
import {stockApi} from '../../../features/stock/stockApi';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useLineList} from '../../../hooks/useLineList';
import {removeDuplicates} from '../../../utils/collections';
import type {ProcessingForm} from '../processing.validation';

export function InputLines({form}: {form: ProcessingForm}): ReactElement {
  const {t} = useTranslation();
  const picker = useDisclosure();
  const {lines, listError, getLineErrors, addLine, updateLine, removeLine} =
    useLineList<StockLineValues>(form);
  const {data: stocks = []} = stockApi.useListProductStocksQuery(
    removeDuplicates(lines.map(line => line.productId)),
  );
  const allocatedLines = allocateLoadedLines(
    lines.map(parsePartialLine),
    stocks,
  );
  return (
    <Section title={t('processing.form.inputs')}>
      {lines.map((line, index) => {
        const allocatedLine = allocatedLines[index];
        return (
          allocatedLine && (
            <StockLineCard
              key={line.key}
              {...allocatedLine}
              direction="outbound"
              line={line}
              errors={getLineErrors(index)}
              autoFocus={line.quantity === ''}
              onChange={update => updateLine(line.key, update)}
              onRemove={() => removeLine(line.key)}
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
            addLine(createStockLineValues(product, colour))
          }
          onClose={picker.close}
        />
      )}
    </Section>
  );
}
