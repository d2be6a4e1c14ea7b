import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, EmptyState, ItemList} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import type {
  RestockPlan,
  RestockSuggestion,
} from '../../../services/restock/restockPlan.service';
import {groupBy, removeDuplicates} from '../../../utils/collections';
import {SuggestionCard} from './SuggestionCard';

function SupplierHeading({
  suggestion: {supplier, leadTimeDays},
  onSelectAll,
}: {
  suggestion: RestockSuggestion;
  onSelectAll(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-1 pb-1.5">
      <View className="flex-1">
        <AppText variant="strong" role="heading">
          {supplier?.name ?? t('restock.noSupplier')}
        </AppText>
        <AppText variant="caption">
          {t(supplier ? 'restock.leadTime' : 'restock.assumedLeadTime', {
            count: leadTimeDays,
          })}
        </AppText>
      </View>
      <Button
        variant="link"
        label={t('common.selectAll')}
        onPress={onSelectAll}
      />
    </View>
  );
}

/** The suggestions under their last supplier. The selection becomes one purchase order, so it has one supplier. */
export function SuggestionList({
  plan,
  header,
}: {
  plan: RestockPlan;
  header: ReactNode;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {showToast} = useFeedback();
  const [selection, setSelection] = useState<RestockSuggestion[]>([]);
  const supplierId = selection.find(({supplier}) => supplier)?.supplier?.id;
  const rows = useMemo(
    () =>
      [
        ...groupBy(plan.suggestions, ({supplier}) => supplier?.id).values(),
      ].flatMap(group => group.map(suggestion => ({suggestion, group}))),
    [plan],
  );

  function addToSelection(additions: RestockSuggestion[]): void {
    const [{supplier}] = additions;
    if (supplier && supplierId && supplier.id !== supplierId) {
      showToast(t('restock.supplierChanged', {name: supplier.name}), 'warning');
      setSelection(additions);
    } else {
      setSelection(removeDuplicates([...selection, ...additions]));
    }
  }

  function toggleSuggestion(suggestion: RestockSuggestion): void {
    if (selection.includes(suggestion)) {
      setSelection(selection.filter(selected => selected !== suggestion));
    } else {
      addToSelection([suggestion]);
    }
  }

  function openPurchaseForm(): void {
    navigate('PurchaseForm', {
      supplierId,
      // The form fills a line without a price with the last price paid.
      lines: selection.map(({product, colour, quantity}) => ({
        productId: product.id,
        colour,
        quantity,
        unitPrice: null,
      })),
    });
  }

  const emptyState = plan.hasSales ? 'covered' : 'noSales';
  return (
    <>
      <ItemList
        header={header}
        items={rows}
        getKey={({suggestion}) => suggestion.id}
        empty={
          <EmptyState
            icon="refresh-outline"
            title={t(`restock.${emptyState}.title`)}
            message={t(`restock.${emptyState}.message`)}
          />
        }
        renderItem={({suggestion, group}) => (
          <>
            {suggestion === group[0] && (
              <SupplierHeading
                suggestion={suggestion}
                onSelectAll={() => addToSelection(group)}
              />
            )}
            <SuggestionCard
              suggestion={suggestion}
              isSelected={selection.includes(suggestion)}
              onToggle={() => toggleSuggestion(suggestion)}
            />
          </>
        )}
      />
      {rows.length > 0 && (
        <View className="gap-2 px-4 pb-3 pt-2">
          <AppText variant="caption" className="text-center">
            {selection.length > 0
              ? t('restock.selected', {selectedCount: selection.length})
              : t('restock.selectionHint')}
          </AppText>
          <Button
            label={t('restock.createOrder')}
            isDisabled={selection.length === 0}
            onPress={openPurchaseForm}
          />
        </View>
      )}
    </>
  );
}
