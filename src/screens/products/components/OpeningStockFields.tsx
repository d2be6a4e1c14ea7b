import {type ReactElement, useEffect} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Card,
  ColourSwatch,
  Input,
  NumberInput,
  RollGrid,
  RollSheet,
  Section,
  createRollValues,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Unit} from '../../../domain/enums';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {type LineErrors, useLineList} from '../../../hooks/useLineList';
import type {ValidatedForm} from '../../../hooks/useValidatedForm';
import {
  type OpeningStockValues,
  type ProductOutput,
  type ProductValues,
  alignOpeningStock,
} from '../product.validation';

interface OpeningStockCardProps {
  line: OpeningStockValues;
  unit: Unit;
  errors: LineErrors<OpeningStockValues>;
  onChange(update: Partial<OpeningStockValues>): void;
}

function OpeningStockCard({
  line,
  unit,
  errors,
  onChange,
}: OpeningStockCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatUnit} = useFormatter();
  const rollSheet = useDisclosure();
  const {colour, rolls} = line;
  return (
    <Card>
      {colour !== '' && (
        <View className="flex-row items-center gap-2">
          <ColourSwatch colour={colour} size={20} />
          <AppText variant="strong" className="flex-1">
            {colour}
          </AppText>
        </View>
      )}
      {rolls.length > 0 && <RollGrid rolls={rolls} />}
      <View className="flex-row gap-2.5">
        <View className="flex-[4]">
          <NumberInput
            label={
              colour
                ? t('products.openingStockOfColour', {colour})
                : t('products.openingStock')
            }
            isLabelHidden
            placeholder="0"
            suffix={formatUnit(unit)}
            readOnly={rolls.length > 0}
            action={
              unit !== 'pcs' && {
                label: t('lines.rolls'),
                onPress: rollSheet.open,
              }
            }
            value={line.quantity}
            error={errors.quantity}
            onChange={quantity => onChange({quantity})}
          />
        </View>
        <View className="flex-[3]">
          <Input
            label={t('lines.batchNumber')}
            placeholder={t('lines.batch')}
            isLabelHidden
            autoCapitalize="characters"
            value={line.batchNumber}
            error={errors.batchNumber}
            onChange={batchNumber => onChange({batchNumber})}
          />
        </View>
      </View>
      {rollSheet.isOpen && (
        <RollSheet
          unit={unit}
          rolls={rolls}
          onSave={savedRolls => onChange(createRollValues(savedRolls))}
          onClose={rollSheet.close}
        />
      )}
    </Card>
  );
}

/** One opening stock card for each colour that the form lists. */
export function OpeningStockFields({
  form,
}: {
  form: ValidatedForm<ProductValues, ProductOutput>;
}): ReactElement {
  const {t} = useTranslation();
  const {control, getValues, setValue} = form;
  const [colourText, unit] = useWatch({control, name: ['colours', 'unit']});
  const {lines, getLineErrors, updateLine} =
    useLineList<OpeningStockValues>(form);
  useEffect(
    () => setValue('lines', alignOpeningStock(getValues('lines'), colourText)),
    [colourText, getValues, setValue],
  );
  return (
    <Section title={t('products.openingStock')}>
      {lines.map((line, index) => (
        <OpeningStockCard
          key={line.key}
          line={line}
          unit={unit}
          errors={getLineErrors(index)}
          onChange={update => updateLine(line.key, update)}
        />
      ))}
    </Section>
  );
}
