import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {LineRoll} from '../../domain/rolls';
import {getProductTitle, joinParts} from '../../utils/text';
import {AppText} from '../display/AppText';
import {ColourSwatch} from '../display/ColourSwatch';
import {RollGrid} from './RollGrid';

interface DocumentLineProps {
  product: {name: string; code: string};
  colour: string;
  caption: string;
  value: string;
  rolls?: LineRoll[];
}

/** A line of a posted document, inside a `Card`. */
export function DocumentLine({
  product,
  colour,
  caption,
  value,
  rolls = [],
}: DocumentLineProps): ReactElement {
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center gap-2.5">
        <ColourSwatch colour={colour} />
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">
            {joinParts(getProductTitle(product), colour)}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        <AppText variant="heading">{value}</AppText>
      </View>
      {rolls.length > 0 && <RollGrid rolls={rolls} />}
    </View>
  );
}
