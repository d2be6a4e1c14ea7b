import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {describeError} from '../../domain/errors';
import {useErrorText} from '../../hooks/useErrorText';
import {Card} from '../layout/Card';
import {EmptyState} from './EmptyState';

/** The part of an RTK Query hook's result that the views use. */
export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}

export function Skeleton(): ReactElement {
  const {t} = useTranslation();
  return (
    <View accessible aria-label={t('common.loading')} className="gap-2.5 p-4">
      {['w-1/2', 'w-2/3', 'w-2/5'].map(width => (
        <Card key={width}>
          <View className={`h-3.5 rounded-full bg-chip ${width}`} />
          <View className="h-3 w-4/5 rounded-full bg-raised" />
        </Card>
      ))}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): void;
}): ReactElement {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  const isOffline = describeError(error).code === 'needsNetwork';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'warning' : 'danger'}
      title={getErrorText(error)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}

/** Renders the loading, offline and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({
  query,
  children,
}: {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}): ReactNode {
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? <Skeleton /> : children(query.data);
}
