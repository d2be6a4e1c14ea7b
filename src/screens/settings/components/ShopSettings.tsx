import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CurrencyInput,
  FieldFrame,
  RowGroup,
  Section,
  SegmentedControl,
  SwitchRow,
} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {LENGTH_UNITS} from '../../../domain/enums';
import {shopApi} from '../../../features/shop/shopApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {WriteOffCapInput} from '../../finance/components/WriteOffCapInput';

export function ShopSettings(): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const {run: updateShop} = useAction(useCommand(shopApi.endpoints.updateShop));
  return (
    <Section title={t('settings.trading')}>
      <RowGroup>
        <SwitchRow
          label={t('settings.allowNegativeStock')}
          hint={t('settings.allowNegativeStockHint')}
          value={shop.allowNegativeStock}
          onChange={allowNegativeStock => updateShop({allowNegativeStock})}
        />
      </RowGroup>
      <FieldFrame label={t('settings.lengthUnit')}>
        <SegmentedControl
          value={shop.lengthUnit}
          onChange={lengthUnit => updateShop({lengthUnit})}
          options={LENGTH_UNITS.map(value => ({
            value,
            label: formatter.formatUnit(value),
          }))}
        />
      </FieldFrame>
      <CurrencyInput
        value={shop.currency}
        onChange={currency => updateShop({currency})}
      />
      <WriteOffCapInput />
    </Section>
  );
}
