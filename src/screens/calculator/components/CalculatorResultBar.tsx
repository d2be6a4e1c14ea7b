import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  IconButton,
  ProductPickerSheet,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useCapabilities} from '../../../context/runtimeContext';
import {useFormatter, usePermission} from '../../../context/shopContext';
import {WEIGHT_PER_METRE_SCALE} from '../../../domain/calculator';
import type {LinePrefill} from '../../../domain/orderPrefill';
import {useAction} from '../../../hooks/useAction';
import {useDisclosure} from '../../../hooks/useDisclosure';
import {formatFieldValue} from '../../../utils/validation';
import type {Calculator} from '../useCalculator';

/** `figure` is blank until the inputs are valid. It is copied without `unit`, so that it pastes into a number field. */
function ResultRow({
  label,
  figure,
  unit,
}: {
  label: string;
  figure: string;
  unit: string;
}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {clipboard} = useCapabilities();
  const copying = useAction(async () => {
    await clipboard.copyText(figure);
    showToast(t('calculator.copied', {result: figure}));
  });
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View aria-live="polite" className="flex-1">
        <AppText variant="label">{label}</AppText>
        <AppText variant="title">
          {figure === '' ? '–' : `${figure} ${unit}`}
        </AppText>
      </View>
      {figure !== '' && (
        <IconButton
          icon="copy-outline"
          isTinted
          label={t('calculator.copy', {result: label})}
          onPress={copying.run}
        />
      )}
    </View>
  );
}

interface CalculatorResultBarProps {
  calculator: Calculator;
  onAddLine(line: LinePrefill): void;
}

/** The footer of the calculator, which keeps the result above the keyboard. */
export function CalculatorResultBar({
  calculator: {mode, result},
  onAddLine,
}: CalculatorResultBarProps): ReactElement {
  const {t} = useTranslation();
  const {scales, formatUnit} = useFormatter();
  const canSell = usePermission('sell');
  const picker = useDisclosure();
  const {quantity = 0, unit = 'kg', weightPerMetre} = result ?? {};
  return (
    <Card isPadded={false} className="gap-2 px-4 py-3">
      {mode === 'woven' && (
        <ResultRow
          label={t('calculator.weightPerMetre')}
          figure={formatFieldValue(weightPerMetre, WEIGHT_PER_METRE_SCALE, 2)}
          unit={`${formatUnit('kg')}/${formatUnit('m')}`}
        />
      )}
      {(mode !== 'woven' || quantity > 0) && (
        <ResultRow
          label={t(`calculator.results.${mode}`)}
          figure={formatFieldValue(quantity || null, scales.quantity)}
          unit={formatUnit(unit)}
        />
      )}
      {canSell && quantity > 0 && (
        <Button
          variant="secondary"
          icon="add"
          label={t('calculator.addToOrder')}
          onPress={picker.open}
        />
      )}
      {picker.isOpen && (
        <ProductPickerSheet
          onPick={(product, colour) =>
            onAddLine({productId: product.id, colour, unit, quantity})
          }
          onClose={picker.close}
        />
      )}
    </Card>
  );
}
