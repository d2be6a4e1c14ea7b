import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {CardRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {ProcessingSummary} from '../../../services/processing/orderList.service';
import {getProductTitle, joinParts} from '../../../utils/text';
import {useDueText} from '../useDueText';
import {
  ProcessingStateBadge,
  TONE_BY_PROCESSING_STATE,
} from './ProcessingStateBadge';

export function ProcessingRow({
  order,
  state,
  receivedQuantity,
  processorName,
  outputProduct,
}: ProcessingSummary): ReactElement {
  const navigation = useNavigation();
  const {formatQuantity, formatDate} = useFormatter();
  const getDueText = useDueText();
  const expectedText = formatQuantity(
    order.expectedQuantity,
    outputProduct.unit,
  );
  return (
    <CardRow
      title={joinParts(getProductTitle(outputProduct), order.outputColour)}
      subtitle={[
        joinParts(processorName, order.process),
        joinParts(
          order.documentNumber,
          getDueText(state, order.expectedDate) ??
            formatDate(order.businessDate),
        ),
      ].join('\n')}
      value={
        receivedQuantity > 0
          ? `${formatQuantity(receivedQuantity)} / ${expectedText}`
          : expectedText
      }
      statusTone={TONE_BY_PROCESSING_STATE[state]}
      trailing={<ProcessingStateBadge state={state} />}
      onPress={() =>
        navigation.navigate('ProcessingDetail', {documentId: order.id})
      }
    />
  );
}
