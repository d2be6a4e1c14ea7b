import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, SwitchRow} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {shopApi} from '../../../features/shop/shopApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';

export function PriceSharingCard(): ReactElement {
  const {t} = useTranslation();
  const {shop} = useShop();
  const updateShop = useAction(useCommand(shopApi.endpoints.updateShop));
  return (
    <Card isPadded={false}>
      <SwitchRow
        label={t('restock.prices.share')}
        value={shop.sharesPrices}
        onChange={sharesPrices => updateShop.run({sharesPrices})}
      />
      <AppText variant="caption" className="-mt-2 px-4 pb-3">
        {t('restock.prices.shareHint')}
      </AppText>
    </Card>
  );
}
