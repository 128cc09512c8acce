import type { ReactNode } from 'react';
import type { ApiQuery } from '../../core/query/api-query';
import { QueryFallback } from '../feedback/query-view';
import { Screen } from './screen';
import type { ScreenHeaderProps } from './screen-header';

interface QueryScreenProps<Data> extends ScreenHeaderProps {
  query: ApiQuery<Data>;
  skeleton?: ReactNode;
  /** Renders the whole `Screen`, whose header and footer can then depend on the data. */
  children: (data: Data) => ReactNode;
}

/** Shows a screen in its loading, offline or error state until `query` has data. */
export function QueryScreen<Data>({
  query,
  skeleton,
  children,
  ...headerProps
}: QueryScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <Screen {...headerProps}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
