import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Badge,
  CardRow,
  ChipChoice,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {useFormatter} from '../../context/shopContext';
import {ADJUSTMENT_TYPES, type AdjustmentType} from '../../domain/enums';
import {adjustmentsApi} from '../../features/adjustments/adjustmentsApi';
import {useStockText} from '../../hooks/useStockText';
import type {AdjustmentSummary} from '../../services/adjustments/adjustmentList.service';
import {removeDuplicates} from '../../utils/collections';
import {getProductTitle, joinParts} from '../../utils/text';

function AdjustmentRow({adjustment, lines}: AdjustmentSummary): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatDate} = useFormatter();
  const getStockText = useStockText();
  return (
    <CardRow
      title={joinParts(
        ...removeDuplicates(lines.map(line => getProductTitle(line.product))),
      )}
      subtitle={`${joinParts(formatDate(adjustment.businessDate), adjustment.documentNumber)}\n${adjustment.note}`.trim()}
      statusTone={
        lines.every(line => line.quantity > 0) ? 'success' : 'warning'
      }
      value={
        lines.length === 1
          ? getStockText(lines[0].product, lines[0].quantity, {isSigned: true})
          : t('stocktakes.batchCount', {count: lines.length})
      }
      trailing={
        <Badge label={t(`audit.choices.adjustmentType.${adjustment.type}`)} />
      }
      onPress={() =>
        navigate('AdjustmentDetail', {adjustmentId: adjustment.id})
      }
    />
  );
}

export function AdjustmentsScreen({
  navigation,
}: ScreenProps<'Adjustments'>): ReactElement {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const [type, setType] = useState<AdjustmentType | null>(null);
  const query = adjustmentsApi.useListAdjustmentsInfiniteQuery({search, type});
  const newAdjustment = {
    label: t('stock.adjustments.new'),
    onPress: () => navigation.navigate('AdjustmentForm'),
  };
  return (
    <Screen
      title={t('settings.links.Adjustments')}
      floatingActions={[{icon: 'add', ...newAdjustment}]}>
      <PagedList
        query={query}
        controls={
          <>
            <SearchBar
              placeholder={t('stock.adjustments.search')}
              value={search}
              onChange={setSearch}
            />
            <ChipChoice
              value={type}
              onChange={setType}
              options={[
                {value: null, label: t('common.all')},
                ...ADJUSTMENT_TYPES.map(value => ({
                  value,
                  label: t(`audit.choices.adjustmentType.${value}`),
                })),
              ]}
            />
          </>
        }
        isFiltered={search !== '' || type !== null}
        empty={
          <EmptyState
            icon="options-outline"
            title={t('stock.adjustments.empty')}
            message={t('stock.adjustments.emptyHint')}
            action={newAdjustment}
          />
        }
        getKey={({adjustment}) => adjustment.id}
        renderItem={summary => <AdjustmentRow {...summary} />}
      />
    </Screen>
  );
}
