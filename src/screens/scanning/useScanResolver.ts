import {useTranslation} from 'react-i18next';
import {scanningApi} from '../../features/scanning/scanningApi';
import type {ScannedGoods} from '../../services/scanning/scan.service';
import {getProductTitle, joinParts} from '../../utils/text';

/** Returns the function that finds and names the goods of a code. The `description` holds no quantity. */
export function useScanResolver(): (
  code: string,
) => Promise<ScannedGoods & {description: string}> {
  const {t} = useTranslation();
  const [queryGoods] = scanningApi.useLazyResolveScanQuery();
  return async code => {
    const goods = await queryGoods(code).unwrap();
    const {product, batch, roll} = goods;
    return {
      ...goods,
      description: joinParts(
        getProductTitle(product),
        batch?.colour,
        batch?.batchNumber,
        roll && t('lines.roll', {number: roll.rollNumber}),
      ),
    };
  };
}
