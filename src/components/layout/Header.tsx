import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {shopApi} from '../../features/shop/shopApi';
import {sumBy} from '../../utils/collections';
import {IconButton} from '../controls/IconButton';
import {HeaderBar} from './HeaderBar';
import {SyncPill} from './SyncPill';

export interface HeaderProps {
  title: string;
  /** At most one `IconButton` with the tone `onFill`. */
  headerAction?: ReactNode;
}

function AlertsButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: alerts = []} = shopApi.useListAlertsQuery();
  return (
    <IconButton
      icon="notifications-outline"
      tone="onFill"
      label={t('settings.alerts.title')}
      badgeCount={sumBy(alerts, alert => alert.count)}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}

/** A tab has the bell, and any other screen has a back button. */
export function Header({title, headerAction}: HeaderProps): ReactElement {
  const isTab = useNavigation().getState()?.type === 'tab';
  return (
    <HeaderBar title={title} hasBackButton={!isTab}>
      <SyncPill />
      {headerAction}
      {isTab && <AlertsButton />}
    </HeaderBar>
  );
}
