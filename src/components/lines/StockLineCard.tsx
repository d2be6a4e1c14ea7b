import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useFormatter} from '../../context/shopContext';
import {getStockQuantity} from '../../domain/stockLine';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStockHiding, useStockText} from '../../hooks/useStockText';
import {QUANTITY_SCALE} from '../../utils/scales';
import {joinParts} from '../../utils/text';
import {formatFieldValue} from '../../utils/validation';
import {Input, NumberInput} from '../forms/Input';
import {Card} from '../layout/Card';
import {LineHeader} from './LineHeader';
import type {StockLineProps} from './lineProps';
import {RollGrid} from './RollGrid';
import {type RollEntry, RollSheet} from './RollSheet';
import {createRollValues, parsePartialLine} from './stockLine.validation';

interface StockLineCardProps extends StockLineProps {
  /** Shown beside the quantity. */
  priceInput?: ReactNode;
  autoFocus?: boolean;
  /** The content of the open roll sheet, for a form that outlives the app. It reopens the sheet. */
  rollEntry?: RollEntry;
  onRollEntryChange?(entry: RollEntry | undefined): void;
  onRemove?(): void;
}

/** The batch, roll and quantity input of every document. Batches and rolls are optional. */
export function StockLineCard({
  priceInput,
  autoFocus,
  rollEntry,
  onRollEntryChange,
  children,
  ...props
}: PropsWithChildren<StockLineCardProps>): ReactElement {
  const {t} = useTranslation();
  const {formatUnit} = useFormatter();
  const getStockText = useStockText();
  const isStockHidden = useStockHiding();
  const rollSheet = useDisclosure(rollEntry !== undefined);
  const {
    line,
    stock: {product, batches},
    direction,
    allocation,
    errors,
    onChange,
  } = props;

  const hasRollList = line.rolls.length > 0;
  const isHidden = isStockHidden(product);
  const shownRolls =
    hasRollList || isHidden
      ? line.rolls
      : (allocation?.parts ?? []).flatMap(part => part.rolls);
  const canPickRolls = direction === 'outbound' && line.unit === product.unit;
  const pickableRolls = batches
    .filter(
      batch =>
        canPickRolls &&
        (line.batchId
          ? batch.id === line.batchId
          : batch.colour === line.colour),
    )
    .flatMap(batch =>
      batch.rolls.map(roll => ({
        ...roll,
        isHidden,
        caption: joinParts(
          batch.batchNumber,
          getStockText(product, roll.quantity),
        ),
      })),
    );

  return (
    <Card isInvalid={allocation?.isShort}>
      <LineHeader {...props} />
      {direction === 'inbound' && line.batchId === null && (
        <Input
          label={t('lines.batchNumber')}
          placeholder={t('lines.batchNumber')}
          isLabelHidden
          autoCapitalize="characters"
          value={line.batchNumber}
          error={errors?.batchNumber}
          onChange={batchNumber => onChange({batchNumber})}
        />
      )}
      {shownRolls.length > 0 && (
        <Pressable
          role="button"
          aria-label={t('lines.editRolls')}
          onPress={rollSheet.open}
          className="-my-1.5 min-h-11 justify-center py-1.5 active:opacity-70">
          <RollGrid rolls={shownRolls} />
        </Pressable>
      )}
      <View className="flex-row gap-2.5">
        <View className="flex-[4]">
          <NumberInput
            label={t('common.quantity')}
            placeholder="0"
            isLabelHidden
            autoFocus={autoFocus}
            readOnly={hasRollList}
            suffix={formatUnit(line.unit)}
            action={
              direction !== 'planned' &&
              product.unit !== 'pcs' && {
                label: t('lines.rolls'),
                onPress: rollSheet.open,
              }
            }
            value={line.quantity}
            error={errors?.quantity}
            onChange={quantity => onChange({quantity})}
          />
        </View>
        {priceInput ? <View className="flex-[3]">{priceInput}</View> : null}
      </View>
      {line.unit !== product.unit && (
        <NumberInput
          label={t('lines.stockQuantity', {unit: formatUnit(product.unit)})}
          hint={t('lines.stockQuantityHint')}
          isLabelHidden
          suffix={formatUnit(product.unit)}
          placeholder={formatFieldValue(
            getStockQuantity(parsePartialLine(line), product),
            QUANTITY_SCALE,
          )}
          value={line.stockQuantity}
          error={errors?.stockQuantity}
          onChange={stockQuantity => onChange({stockQuantity})}
        />
      )}
      {children}
      {rollSheet.isOpen && (
        <RollSheet
          unit={line.unit}
          rolls={shownRolls}
          pickableRolls={pickableRolls}
          onSave={rolls =>
            onChange(rolls.length > 0 ? createRollValues(rolls) : {rolls})
          }
          unsavedEntry={rollEntry}
          onEntryChange={onRollEntryChange}
          onClose={() => {
            rollSheet.close();
            onRollEntryChange?.(undefined);
          }}
        />
      )}
    </Card>
  );
}
