import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Product} from '../../database/schema/catalogue';
import {listColours} from '../../domain/productColours';
import {type ProductStock, sumQuantities} from '../../domain/stockAllocation';
import {useSpecificationText} from '../../hooks/useSpecificationText';
import {useStockText} from '../../hooks/useStockText';
import {getProductTitle} from '../../utils/text';
import {Chip, ChipRow} from '../controls/Chip';
import {ColourSwatch} from '../display/ColourSwatch';
import {Card} from '../layout/Card';
import {Row} from '../lists/Row';

/** A product with a chip per colour. Pressing the product itself picks its first colour that is in stock. */
export function ProductChoice({
  stock,
  onPick,
}: {
  stock: ProductStock<Product>;
  onPick(colour: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const getStockText = useStockText();
  const getSpecificationText = useSpecificationText();
  const {product, batches} = stock;
  const colours = listColours(stock);
  const defaultColour =
    colours.find(colour =>
      batches.some(batch => batch.colour === colour && batch.quantity > 0),
    ) ?? colours[0];
  return (
    <Card isPadded={false} className="overflow-hidden py-1">
      <Row
        title={getProductTitle(product)}
        subtitle={getSpecificationText(product)}
        value={getStockText(product, sumQuantities(batches))}
        onPress={() => onPick(defaultColour)}
      />
      {colours.length > 1 && (
        <View className="px-4 pb-1">
          <ChipRow>
            {colours.map(colour => (
              <Chip
                key={colour}
                label={colour || t('lines.noColour')}
                leading={<ColourSwatch colour={colour} size={16} />}
                onPress={() => onPick(colour)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </Card>
  );
}
