import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ActionTiles,
  AppText,
  Card,
  Collapsible,
  RollGrid,
} from '../../../components';
import {usePermission} from '../../../context/shopContext';
import {useStockHiding, useStockText} from '../../../hooks/useStockText';
import type {StockDetails} from '../../../services/stock/stockDetails.service';
import {getProductTitle, joinParts} from '../../../utils/text';
import {BatchCostRows} from '../../trace/components/BatchCostRows';
import {useBatchText} from '../../trace/useBatchText';
import {BlindCountBanner} from './BlindCountBanner';

const MAX_UNFOLDED_ROLL_COUNT = 10;

/** The stock of a product or of one batch, and what can be done with it. */
export function StockSummary({
  product,
  batches,
  batch,
  quantity,
  rolls,
}: StockDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const canViewCost = usePermission('viewCost');
  const getStockText = useStockText();
  const getBatchText = useBatchText();
  const isStockHidden = useStockHiding();
  const isHidden = isStockHidden(product);
  const batchIds = batch ? [batch.id] : batches.map(({id}) => id);
  return (
    <>
      {isHidden && <BlindCountBanner />}
      <Card>
        <View className="gap-0.5">
          <AppText variant="heading">{getProductTitle(product)}</AppText>
          {batch && (
            <AppText variant="caption">
              {joinParts(batch.colour, getBatchText(batch))}
            </AppText>
          )}
          <AppText variant="display">{getStockText(product, quantity)}</AppText>
        </View>
        {!isHidden && rolls.length > 0 && (
          <Collapsible
            key={batch?.id}
            title={t('lines.rollCount', {count: rolls.length})}
            isInitiallyOpen={rolls.length <= MAX_UNFOLDED_ROLL_COUNT}>
            <RollGrid rolls={rolls} />
          </Collapsible>
        )}
        {canViewCost && batch && (
          <BatchCostRows
            product={product}
            batch={batch}
            quantityOnHand={quantity}
          />
        )}
      </Card>
      <ActionTiles
        actions={[
          {
            icon: 'options-outline',
            label: t('stock.adjust'),
            permission: 'manageStock',
            onPress: () =>
              navigate('AdjustmentForm', {
                productId: product.id,
                unit: product.unit,
                colour:
                  (batch ?? batches.at(0))?.colour ??
                  product.colours.at(0) ??
                  '',
                batchId: batch?.id ?? null,
              }),
          },
          batch !== null && {
            icon: 'git-branch-outline',
            label: t('stock.trace'),
            onPress: () => navigate('BatchTrace', {batchId: batch.id}),
          },
          !isHidden &&
            quantity > 0 && {
              icon: 'pricetags-outline',
              label: t('stock.labels'),
              onPress: () => navigate('Labels', {batchIds}),
            },
        ]}
      />
    </>
  );
}
