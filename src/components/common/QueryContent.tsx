import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

type QueryContentProps<Data> = {
  query: { data: Data | null | undefined; isError: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
};

/** Renders a query's data, or its loading, error or not-found (null data) state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>) {
  if (query.data === null) {
    return <EmptyState icon={SearchX} title="Not found" message="This record has been deleted." />;
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="Could not load"
        message="Your records have not been changed."
      >
        <Button label="Try again" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return <LoadingState />;
}
