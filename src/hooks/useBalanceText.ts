import {useTranslation} from 'react-i18next';
import {useFormatter} from '../context/shopContext';
import type {Money} from '../domain/numbers';

/** Returns the function that describes a customer's balance. */
export function useBalanceText(): (balance: Money) => string {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  return balance =>
    balance === 0
      ? t('customers.settled')
      : t(balance > 0 ? 'customers.owes' : 'customers.inCredit', {
          amount: formatMoney(Math.abs(balance)),
        });
}
