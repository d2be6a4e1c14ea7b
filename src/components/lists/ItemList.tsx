import {FlashList} from '@shopify/flash-list';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {useRuntime} from '../../context/runtimeContext';
import {useAction} from '../../hooks/useAction';

export interface ItemListProps<Item> {
  items: readonly Item[];
  getKey(item: Item): string;
  renderItem(item: Item, index: number): ReactElement;
  empty: ReactElement;
  /** The search bar and filters, which stay above the list. */
  controls?: ReactNode;
  /** Content that scrolls away with the list. */
  header?: ReactNode;
  /** Keeps a row's focused field above the keyboard. */
  hasInputs?: boolean;
  onEndReached?(): void;
}

const styles = StyleSheet.create({content: {paddingTop: 4, paddingBottom: 96}});

/** A recycling list that scrolls clear of the floating button, and syncs on pull to refresh. */
export function ItemList<Item>({
  items,
  getKey,
  renderItem,
  empty,
  controls,
  header,
  hasInputs,
  onEndReached,
}: ItemListProps<Item>): ReactElement {
  const runtime = useRuntime();
  const sync = useAction(() => runtime.getSyncEngine().syncNow());
  return (
    <View className="flex-1">
      {controls ? (
        <View className="gap-1 px-4 pb-1.5 pt-3">{controls}</View>
      ) : null}
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({item, index}) => (
          <View className="px-4 pb-2.5">{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={
          <View
            className={`gap-3 px-4 ${controls ? '' : 'pt-3'} ${header ? 'pb-3' : ''}`}>
            {header}
          </View>
        }
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
        renderScrollComponent={hasInputs ? KeyboardAwareScrollView : undefined}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a record that is inserted at the top would stay out of sight.
        maintainVisibleContentPosition={{disabled: true}}
        refreshing={sync.isRunning}
        onRefresh={sync.run}
        onEndReached={onEndReached}
      />
    </View>
  );
}
