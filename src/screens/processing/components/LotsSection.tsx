import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  ColourSwatch,
  IconTile,
  RollGrid,
  Row,
  RowGroup,
  Section,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';
import {joinParts} from '../../../utils/text';
import {useBatchText} from '../../trace/useBatchText';

/** The lots that arrived, each opening its batch's trace, and the returns made from them. */
export function LotsSection({
  lots,
  returns,
  outputProduct: {unit},
}: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatQuantity, formatDate} = useFormatter();
  const getBatchText = useBatchText();
  return (
    <Section title={t('processing.lots')}>
      <RowGroup>
        {lots.map(({lot, batch}) => (
          <View key={lot.id}>
            <Row
              leading={<ColourSwatch colour={batch.colour} />}
              title={getBatchText(batch)}
              subtitle={joinParts(
                lot.documentNumber,
                formatDate(lot.businessDate),
                lot.note,
              )}
              value={formatQuantity(lot.quantity, unit)}
              hasChevron
              onPress={() => navigate('BatchTrace', {batchId: batch.id})}
            />
            {lot.rolls.length > 0 && (
              <View className="px-4 pb-3.5">
                <RollGrid rolls={lot.rolls} />
              </View>
            )}
          </View>
        ))}
        {returns.map(
          ({goodsReturn: {id, documentNumber, businessDate}, quantity}) => (
            <Row
              key={id}
              leading={
                <IconTile
                  name="return-down-back-outline"
                  tone="warning"
                  size={24}
                />
              }
              title={t('common.documentTypes.processingReturn')}
              subtitle={joinParts(documentNumber, formatDate(businessDate))}
              value={formatQuantity(-quantity, unit)}
              hasChevron
              onPress={() => navigate('ReturnDetail', {returnId: id})}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
