import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  ChipChoice,
  DocumentLine,
  NumberInput,
  RollSheet,
  createRollValues,
  memoizeLine,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {UNITS, type Unit} from '../../../domain/enums';
import {getReturnableQuantity} from '../../../domain/goodsReturn';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {useErrorText} from '../../../hooks/useErrorText';
import type {LineList} from '../../../hooks/useLineList';
import {useStockHiding, useStockText} from '../../../hooks/useStockText';
import {getMaximumReturn} from '../../../services/returns/returnLines';
import type {SourceLine} from '../../../services/returns/returnSource.service';
import {joinParts} from '../../../utils/text';
import {formatFieldValue} from '../../../utils/validation';
import {type ReturnLineValues, previewTypedLine} from '../return.validation';

interface ReturnLineCardProps extends Pick<
  LineList<ReturnLineValues>,
  'updateLine'
> {
  line: ReturnLineValues;
  sourceLine: SourceLine;
  /** The translated error of the typed quantity. */
  fieldError: string | undefined;
}

function LineCard({
  line,
  sourceLine,
  fieldError,
  updateLine,
}: ReturnLineCardProps): ReactElement {
  const {t} = useTranslation();
  const {scales, formatAmount, formatQuantity, formatUnit} = useFormatter();
  const getErrorText = useErrorText();
  const getStockText = useStockText();
  const isStockHidden = useStockHiding();
  const rollSheet = useDisclosure();
  const {key, unit} = line;
  const {amount, error} = previewTypedLine(sourceLine, line);
  const returnableQuantity = getReturnableQuantity(sourceLine, unit) ?? 0;
  // The rolls and the maximum of received goods are capped by the stock, and those of sold goods are not.
  const isHidden =
    sourceLine.quantityOnHand !== null && isStockHidden(sourceLine.product);
  const maximumQuantity = isHidden
    ? returnableQuantity
    : getMaximumReturn(sourceLine, unit);
  const units = UNITS.filter(
    candidate => getReturnableQuantity(sourceLine, candidate) !== null,
  );

  function changeUnit(nextUnit: Unit): void {
    if (nextUnit !== unit) {
      updateLine(key, {
        unit: nextUnit,
        ...(line.rolls.length > 0 && createRollValues([])),
      });
    }
  }

  return (
    <Card isInvalid={error !== null}>
      <DocumentLine
        product={sourceLine.product}
        colour={sourceLine.colour}
        caption={joinParts(
          sourceLine.batchNumber,
          maximumQuantity < returnableQuantity
            ? t('lines.onlyInStock', {
                quantity: getStockText(
                  sourceLine.product,
                  sourceLine.quantityOnHand ?? 0,
                ),
              })
            : t('returns.returnable', {
                quantity: formatQuantity(returnableQuantity, unit),
              }),
        )}
        value={formatAmount(amount)}
        rolls={line.rolls}
      />
      <NumberInput
        label={t('returns.quantity')}
        placeholder={t('returns.quantity')}
        isLabelHidden
        suffix={formatUnit(unit)}
        action={
          sourceLine.unit !== 'pcs' && {
            label: t('lines.rolls'),
            onPress: rollSheet.open,
          }
        }
        value={line.quantity}
        error={fieldError ?? (error ? getErrorText(error) : undefined)}
        onChange={quantity => updateLine(key, {quantity, rolls: []})}
      />
      <View className="-my-2 flex-row flex-wrap items-center justify-between">
        <ChipChoice
          isWrapped
          value={unit}
          onChange={changeUnit}
          options={units.map(value => ({value, label: formatUnit(value)}))}
        />
        <Button
          variant="link"
          label={t('returns.returnAll')}
          onPress={() =>
            updateLine(key, {
              quantity: formatFieldValue(maximumQuantity, scales.quantity),
              rolls: [],
            })
          }
        />
      </View>
      {rollSheet.isOpen && (
        <RollSheet
          unit={sourceLine.unit}
          rolls={line.rolls}
          pickableRolls={sourceLine.rolls.map(roll => ({
            ...roll,
            isHidden,
            caption: isHidden
              ? getStockText(sourceLine.product, roll.stockQuantity)
              : formatQuantity(roll.quantity, sourceLine.unit),
          }))}
          onSave={rolls =>
            updateLine(
              key,
              rolls.length > 0
                ? {unit: sourceLine.unit, ...createRollValues(rolls)}
                : {rolls},
            )
          }
          onClose={rollSheet.close}
        />
      )}
    </Card>
  );
}

export const ReturnLineCard = memoizeLine(LineCard);
