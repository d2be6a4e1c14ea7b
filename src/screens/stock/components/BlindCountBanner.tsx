import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';

export function BlindCountBanner(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <Banner
      text={t('stock.hiddenByCount')}
      action={{
        label: t('stocktakes.title'),
        onPress: () => navigate('Stocktakes'),
      }}
    />
  );
}
