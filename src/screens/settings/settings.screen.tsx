import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen, ScrollBody} from '../../components';
import {usePermission} from '../../context/shopContext';
import {LinkGroup, type ScreenLink} from '../more/components/LinkGroup';
import {PhoneSettings} from './components/PhoneSettings';
import {ShopSettings} from './components/ShopSettings';
import {SignOutButton} from './components/SignOutButton';

const SHOP_LINKS: ScreenLink[] = [
  {route: 'ShopDetails', icon: 'storefront-outline', permission: 'manageShop'},
  {route: 'Staff', icon: 'people-outline', permission: 'manageShop'},
  {route: 'Account', icon: 'key-outline'},
  {route: 'Printer', icon: 'print-outline'},
];

const DATA_LINKS: ScreenLink[] = [
  {route: 'Backup', icon: 'cloud-upload-outline'},
  {route: 'AuditLog', icon: 'time-outline', permission: 'manageShop'},
];

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  const canManageShop = usePermission('manageShop');
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <LinkGroup title={t('settings.shop')} links={SHOP_LINKS} />
        <LinkGroup title={t('settings.data')} links={DATA_LINKS} />
        {canManageShop && <ShopSettings />}
        <PhoneSettings />
        <SignOutButton />
      </ScrollBody>
    </Screen>
  );
}
