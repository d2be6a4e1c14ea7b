import type {ReactElement} from 'react';
import {ErrorState, type QueryState, Sheet} from '../../../components';

interface QuerySheetProps<Data> {
  query: QueryState<Data>;
  title: string;
  onClose(): void;
  children(data: Data): ReactElement;
}

/** Renders the sheet of `children` once `query` has data. */
export function QuerySheet<Data>({
  query,
  children,
  ...sheetProps
}: QuerySheetProps<Data>): ReactElement | null {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <Sheet {...sheetProps}>
      <ErrorState error={query.error} onRetry={query.refetch} />
    </Sheet>
  ) : null;
}
