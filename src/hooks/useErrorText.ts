import {useTranslation} from 'react-i18next';
import {describeError} from '../domain/errors';
import {maskStockError} from '../domain/stocktake';
import {shopApi} from '../features/shop/shopApi';

/** Returns the function that turns any error into a sentence for the user. */
export function useErrorText(): (error: unknown) => string {
  const {t} = useTranslation();
  const {currency, hiddenScopes = []} =
    shopApi.endpoints.getShopProfile.useQueryState(undefined, {
      selectFromResult: ({data}) => ({
        currency: data?.shop.currency,
        hiddenScopes: data?.hiddenScopes,
      }),
    });
  return error => {
    const {code, details} = maskStockError(describeError(error), hiddenScopes);
    // A newer server can send a code that this version has no sentence for.
    return t([`errors.${code}`, 'errors.unexpected'], {
      replace: {...details, currency},
      currency,
      unit: details.unit,
    });
  };
}
