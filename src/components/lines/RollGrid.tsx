import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../context/shopContext';
import type {Quantity} from '../../domain/numbers';
import {AppText} from '../display/AppText';

/** A roll list, five to a row as on a paper bill. */
export function RollGrid({
  rolls,
}: {
  rolls: readonly {quantity: Quantity}[];
}): ReactElement {
  const {formatQuantity} = useFormatter();
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {rolls.map((roll, index) => (
        <View key={index} className="min-w-[20%] p-0.5">
          <View className="items-center rounded-lg bg-raised px-1 py-1.5">
            <AppText variant="strong">{formatQuantity(roll.quantity)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}
