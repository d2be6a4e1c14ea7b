import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/shopContext';
import {UNITS, type Unit} from '../../domain/enums';
import {listColours} from '../../domain/productColours';
import {useStockText} from '../../hooks/useStockText';
import {joinParts, getProductTitle} from '../../utils/text';
import {Button} from '../controls/Button';
import {ChipChoice} from '../controls/Chip';
import {SegmentedControl} from '../controls/SegmentedControl';
import {Icon} from '../display/Icon';
import {FieldFrame} from '../forms/FieldFrame';
import {Input} from '../forms/Input';
import {RowGroup} from '../layout/Card';
import {Sheet} from '../layout/Sheet';
import {Row} from '../lists/Row';
import type {StockLineProps} from './lineProps';
import {type StockLineValues, createRollValues} from './stockLine.validation';

function RadioIcon({isSelected}: {isSelected: boolean}): ReactElement {
  return (
    <Icon
      name={isSelected ? 'radio-button-on' : 'radio-button-off'}
      tone={isSelected ? 'accent' : 'muted'}
    />
  );
}

/** Changes a line's colour, unit and batch. */
export function LineOptionsSheet({
  line,
  stock,
  direction,
  onChange,
  onClose,
}: StockLineProps & {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatUnit} = useFormatter();
  const getStockText = useStockText();
  const isOutbound = direction === 'outbound';

  /** Rolls that were picked from stock belong to the previous choice, so they are dropped. Typed rolls stay. */
  function changeChoice<Field extends 'colour' | 'unit' | 'batchId'>(
    field: Field,
    value: StockLineValues[Field],
    resets: Partial<StockLineValues> = {},
  ): void {
    if (value !== line[field]) {
      const typedRolls = line.rolls.filter(roll => roll.rollId === null);
      onChange({
        [field]: value,
        ...resets,
        ...(typedRolls.length < line.rolls.length &&
          createRollValues(typedRolls)),
      });
    }
  }
  const changeColour = (colour: string): void =>
    changeChoice('colour', colour, {batchId: null});
  /** A price is per the previous unit, so a line that has one asks for it again. */
  const changeUnit = (unit: Unit): void =>
    changeChoice('unit', unit, {
      stockQuantity: '',
      ...('unitPrice' in line && {unitPrice: ''}),
    });

  return (
    <Sheet
      title={getProductTitle(stock.product)}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <FieldFrame label={t('lines.colour')}>
        {!isOutbound && (
          <Input
            label={t('lines.colour')}
            isLabelHidden
            value={line.colour}
            onChange={changeColour}
            maxLength={200}
          />
        )}
        <ChipChoice
          isWrapped
          value={line.colour}
          onChange={changeColour}
          options={listColours(stock).map(value => ({
            value,
            label: value || t('lines.noColour'),
          }))}
        />
      </FieldFrame>
      <FieldFrame label={t('lines.unit')}>
        <SegmentedControl
          value={line.unit}
          onChange={changeUnit}
          options={UNITS.map(value => ({value, label: formatUnit(value)}))}
        />
      </FieldFrame>
      {direction !== 'planned' && (
        <FieldFrame label={t('lines.batch')}>
          <RowGroup>
            <Row
              title={t(isOutbound ? 'lines.automaticBatch' : 'lines.newBatch')}
              subtitle={isOutbound ? t('lines.automaticBatchHint') : undefined}
              isCompact
              leading={<RadioIcon isSelected={line.batchId === null} />}
              onPress={() => changeChoice('batchId', null)}
            />
            {stock.batches
              .filter(batch => batch.colour === line.colour)
              .map(batch => (
                <Row
                  key={batch.id}
                  title={batch.batchNumber || t('lines.unnumberedBatch')}
                  isCompact
                  subtitle={joinParts(
                    batch.rolls.length > 0 &&
                      t('lines.rollCount', {count: batch.rolls.length}),
                    formatDate(batch.receivedDate),
                  )}
                  value={getStockText(stock.product, batch.quantity)}
                  leading={<RadioIcon isSelected={line.batchId === batch.id} />}
                  onPress={() => changeChoice('batchId', batch.id)}
                />
              ))}
          </RowGroup>
        </FieldFrame>
      )}
    </Sheet>
  );
}
