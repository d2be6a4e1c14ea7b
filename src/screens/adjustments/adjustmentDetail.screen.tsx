import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  Button,
  Card,
  DocumentLine,
  QueryView,
  Screen,
  ScrollBody,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {adjustmentsApi} from '../../features/adjustments/adjustmentsApi';
import {useStockHiding, useStockText} from '../../hooks/useStockText';
import {joinParts} from '../../utils/text';
import {useBatchText} from '../trace/useBatchText';

export function AdjustmentDetailScreen({
  navigation,
  route: {params},
}: ScreenProps<'AdjustmentDetail'>): ReactElement {
  const {t} = useTranslation();
  const {formatFullDate} = useFormatter();
  const getStockText = useStockText();
  const isStockHidden = useStockHiding();
  const getBatchText = useBatchText();
  const query = adjustmentsApi.useGetAdjustmentDetailsQuery(
    params.adjustmentId,
  );
  return (
    <Screen title={t('common.documentTypes.adjustment')}>
      <QueryView query={query}>
        {({adjustment: {stocktakeId, ...adjustment}, lines, authorName}) => (
          <ScrollBody>
            <Card>
              <View className="gap-0.5">
                <AppText variant="title">
                  {t(`audit.choices.adjustmentType.${adjustment.type}`)}
                </AppText>
                <AppText variant="caption">
                  {joinParts(
                    adjustment.documentNumber,
                    formatFullDate(adjustment.businessDate),
                    authorName,
                  )}
                </AppText>
              </View>
              {adjustment.note !== '' && <AppText>{adjustment.note}</AppText>}
            </Card>
            {lines.map(({product, batch, quantity, rolls}) => (
              <Card
                key={batch.id}
                onPress={() =>
                  navigation.push('StockHistory', {
                    productId: product.id,
                    batchId: batch.id,
                  })
                }>
                <DocumentLine
                  product={product}
                  colour={batch.colour}
                  caption={getBatchText(batch)}
                  value={getStockText(product, quantity, {isSigned: true})}
                  rolls={isStockHidden(product) ? [] : rolls}
                />
              </Card>
            ))}
            {stocktakeId !== null && (
              <Button
                variant="secondary"
                icon="clipboard-outline"
                label={t('stock.adjustments.openStocktake')}
                onPress={() => navigation.push('Stocktake', {stocktakeId})}
              />
            )}
            <AppText variant="caption" className="px-1">
              {t('stock.adjustments.isFinal')}
            </AppText>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
