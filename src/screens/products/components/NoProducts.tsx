import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';
import {usePermission} from '../../../context/shopContext';

export function NoProducts(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canCreate = usePermission('manageProducts');
  return (
    <EmptyState
      icon="shirt-outline"
      title={t('products.empty')}
      message={t(
        canCreate ? 'products.emptyHint' : 'products.emptyHintForStaff',
      )}
      action={
        canCreate && {
          label: t('lines.addProduct'),
          icon: 'add',
          onPress: () => navigation.navigate('ProductForm'),
        }
      }
    />
  );
}
