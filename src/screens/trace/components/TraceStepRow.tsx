import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  CardRow,
  ColourSwatch,
  Icon,
  type IconName,
  IconTile,
  type Tone,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {DocumentType} from '../../../domain/enums';
import {useOpenDocument} from '../../../hooks/useOpenDocument';
import {useStockText} from '../../../hooks/useStockText';
import type {
  TraceStep,
  TracedBatch,
  TracedDocument,
} from '../../../services/trace/batchTrace.service';
import {getProductTitle, joinParts} from '../../../utils/text';
import {useBatchText} from '../useBatchText';

const RETURN_ICON = {
  name: 'return-down-back-outline',
  tone: 'warning',
} as const;
const ICON_BY_DOCUMENT_TYPE: Record<
  DocumentType,
  {name: IconName; tone: Tone}
> = {
  openingStock: {name: 'archive-outline', tone: 'neutral'},
  goodsReceipt: {name: 'cart-outline', tone: 'accent'},
  processingOrder: {name: 'color-fill-outline', tone: 'accent'},
  incomingGoods: {name: 'color-fill-outline', tone: 'accent'},
  salesOrder: {name: 'person-outline', tone: 'success'},
  salesReturn: RETURN_ICON,
  purchaseReturn: RETURN_ICON,
  processingReturn: RETURN_ICON,
  adjustment: {name: 'options-outline', tone: 'neutral'},
};

/** Deeper steps stop indenting, so that they still fit a narrow screen. */
const INDENT_CLASSES = ['w-0', 'w-5', 'w-9', 'w-12'];

function DocumentRow(document: TracedDocument): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const getStockText = useStockText();
  const getPressHandler = useOpenDocument();
  const {
    documentType,
    documentNumber,
    partyName,
    process,
    businessDate,
    quantity,
    product,
  } = document;
  const description = process ?? t(`common.documentTypes.${documentType}`);
  return (
    <CardRow
      isCompact
      leading={<IconTile {...ICON_BY_DOCUMENT_TYPE[documentType]} size={32} />}
      title={partyName ?? description}
      subtitle={joinParts(partyName && description, documentNumber)}
      value={getStockText(product, quantity)}
      trailing={<AppText variant="caption">{formatDate(businessDate)}</AppText>}
      onPress={getPressHandler(document)}
    />
  );
}

function BatchRow({product, batch, quantityOnHand}: TracedBatch): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const getStockText = useStockText();
  const getBatchText = useBatchText();
  return (
    <CardRow
      leading={<ColourSwatch colour={batch.colour} size={32} />}
      title={joinParts(getProductTitle(product), batch.colour)}
      subtitle={joinParts(
        getBatchText(batch),
        t('lines.inStock', {quantity: getStockText(product, quantityOnHand)}),
      )}
      hasChevron
      onPress={() =>
        navigation.dispatch(
          StackActions.push('BatchTrace', {batchId: batch.id}),
        )
      }
    />
  );
}

export function TraceStepRow({step}: {step: TraceStep}): ReactElement {
  return (
    <View className="flex-row items-center">
      <View
        className={`items-end ${INDENT_CLASSES[Math.min(step.depth, INDENT_CLASSES.length - 1)]}`}>
        {step.type === 'batch' && <Icon name="return-down-forward" size={16} />}
      </View>
      <View className="flex-1">
        {step.type === 'batch' ? (
          <BatchRow {...step} />
        ) : (
          <DocumentRow {...step} />
        )}
      </View>
    </View>
  );
}
