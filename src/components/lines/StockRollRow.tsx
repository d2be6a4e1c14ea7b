import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import type {RollStock} from '../../domain/stockLine';
import {QUANTITY_SCALE} from '../../utils/scales';
import {formatFieldValue} from '../../utils/validation';
import {AppText} from '../display/AppText';
import {Icon} from '../display/Icon';
import {NumberInput} from '../forms/Input';

export type PickableRoll = RollStock & {
  caption: string;
  /** Leaves the quantity to be typed, because a blind count hides it. */
  isHidden?: boolean;
};

interface StockRollRowProps {
  roll: PickableRoll;
  /** The quantity taken from the roll. Undefined when the roll is not picked. */
  value: string | undefined;
  error?: string;
  onChange(value: string | undefined): void;
}

/** Returns the text that the quantity of a picked `roll` starts with. */
export function formatWholeRoll(roll: PickableRoll): string {
  return formatFieldValue(roll.isHidden ? null : roll.quantity, QUANTITY_SCALE);
}

/** Picks a whole roll. Typing a smaller quantity cuts it. */
export function StockRollRow({
  roll,
  value,
  error,
  onChange,
}: StockRollRowProps): ReactElement {
  const {t} = useTranslation();
  const isPicked = value !== undefined;
  return (
    <View className="flex-row items-center gap-3 px-4 py-1">
      <Pressable
        role="checkbox"
        aria-checked={isPicked}
        onPress={() => onChange(isPicked ? undefined : formatWholeRoll(roll))}
        className="min-h-14 flex-1 flex-row items-center gap-3 active:opacity-70">
        <Icon
          name={isPicked ? 'checkbox' : 'square-outline'}
          tone={isPicked ? 'accent' : 'muted'}
          size={24}
        />
        <View className="flex-1">
          <AppText variant="strong">
            {t('lines.roll', {number: roll.rollNumber})}
          </AppText>
          <AppText variant="caption">{roll.caption}</AppText>
        </View>
      </Pressable>
      {isPicked && (
        <View className="w-28">
          <NumberInput
            label={t('lines.rollQuantity', {number: roll.rollNumber})}
            isLabelHidden
            value={value}
            error={error}
            onChange={onChange}
          />
        </View>
      )}
    </View>
  );
}
