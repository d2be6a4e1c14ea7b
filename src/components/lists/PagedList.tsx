import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ItemPage} from '../../features/localApi';
import {EmptyState} from '../feedback/EmptyState';
import {type QueryState, QueryView} from '../feedback/QueryView';
import {ItemList, type ItemListProps} from './ItemList';

interface PagedListProps<Item> extends Omit<
  ItemListProps<Item>,
  'items' | 'onEndReached'
> {
  /** The result of the hook of a `definePagedQuery` endpoint. */
  query: QueryState<{pages: ItemPage<Item>[]}> & {
    hasNextPage: boolean;
    fetchNextPage(): unknown;
  };
  /** Replaces `empty` by "Nothing found". */
  isFiltered?: boolean;
}

export function PagedList<Item>({
  query,
  isFiltered,
  empty,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const {t} = useTranslation();
  const {data, error} = query;
  const items = useMemo(
    () => (data && !error ? data.pages.flatMap(page => page.items) : []),
    [data, error],
  );
  const noMatches = (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
  return (
    <ItemList
      {...listProps}
      items={items}
      onEndReached={query.hasNextPage ? () => query.fetchNextPage() : undefined}
      empty={
        <QueryView query={query}>
          {() => (isFiltered ? noMatches : empty)}
        </QueryView>
      }
    />
  );
}
