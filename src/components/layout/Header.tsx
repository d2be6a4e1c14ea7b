import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {shopApi} from '../../features/shop/shopApi';
import {sumBy} from '../../utils/collections';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../display/AppText';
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
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const isTab = navigation.getState()?.type === 'tab';
  return (
    <View className="bg-accentFill" style={{paddingTop: top}}>
      <View
        className={`min-h-14 flex-row items-center pr-2 ${isTab ? 'pl-4' : 'pl-1'}`}>
        {!isTab && (
          <IconButton
            icon="arrow-back"
            tone="onFill"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          variant="header"
          tone="onFill"
          role="heading"
          numberOfLines={2}
          className="flex-1">
          {title}
        </AppText>
        <SyncPill />
        {headerAction}
        {isTab && <AlertsButton />}
      </View>
    </View>
  );
}
