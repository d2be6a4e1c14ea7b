import {useTranslation} from 'react-i18next';
import type {Product} from '../database/schema/catalogue';
import {joinParts} from '../utils/text';

/** Returns the function that describes a product as in "T/C 65/35 · 150 cm · 200 gsm". */
export function useSpecificationText(): (product: Product) => string {
  const {t} = useTranslation();
  return ({composition, widthCm, gsm, category}) =>
    joinParts(
      composition,
      widthCm !== null && `${widthCm} ${t('products.centimetres')}`,
      gsm !== null && `${gsm} ${t('products.gramsPerSquareMetre')}`,
    ) || category;
}
