import type {ReactElement} from 'react';
import {View} from 'react-native';
import {findSwatchColor} from '../../utils/swatches';
import {IconTile} from './Icon';

export function ColourSwatch({
  colour,
  size = 24,
}: {
  colour: string;
  size?: number;
}): ReactElement {
  const backgroundColor = findSwatchColor(colour);
  return backgroundColor ? (
    <View
      className="rounded-full border border-muted"
      style={{width: size, height: size, backgroundColor}}
    />
  ) : (
    <IconTile name="layers-outline" tone="neutral" size={size} />
  );
}
