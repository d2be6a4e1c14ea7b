import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, EmptyState, IconTile, Row, RowGroup} from '../../../components';
import {usePermission, usePermittedItems} from '../../../context/shopContext';
import type {SetupProgress} from '../../../services/shop/setup.service';

const STEPS = [
  {
    name: 'product',
    progress: 'hasProduct',
    icon: 'shirt-outline',
    route: 'ProductForm',
    permission: 'manageProducts',
  },
  {
    name: 'customer',
    progress: 'hasCustomer',
    icon: 'person-add-outline',
    route: 'CustomerForm',
    permission: 'sell',
  },
  {
    name: 'order',
    progress: 'hasOrder',
    icon: 'receipt-outline',
    route: 'OrderForm',
    permission: 'sell',
  },
] as const;

/** The dashboard of a shop without orders. */
export function SetupSteps({
  progress,
}: {
  progress: SetupProgress;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const canImport = usePermission('manageShop');
  return (
    <>
      <EmptyState
        icon="storefront-outline"
        title={t('analysis.setup.title')}
        message={t('analysis.setup.message')}
      />
      <RowGroup>
        {usePermittedItems(STEPS).map(step => (
          <Row
            key={step.name}
            title={t(`analysis.setup.${step.name}`)}
            subtitle={t(`analysis.setup.${step.name}Hint`)}
            hasChevron
            leading={
              progress[step.progress] ? (
                <IconTile name="checkmark" tone="success" />
              ) : (
                <IconTile name={step.icon} />
              )
            }
            onPress={() => navigation.navigate(step.route)}
          />
        ))}
      </RowGroup>
      {canImport && (
        <View className="items-start">
          <Button
            variant="link"
            icon="download-outline"
            label={t('analysis.setup.import')}
            onPress={() => navigation.navigate('Import')}
          />
        </View>
      )}
    </>
  );
}
