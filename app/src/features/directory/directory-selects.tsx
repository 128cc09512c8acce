import {
  Prefecture,
  PREFECTURE_ENGLISH_NAMES,
  PREFECTURES,
} from '@stylist/domain/directory/prefectures';
import type { DirectoryEntry } from '@stylist/domain/directory/schema';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import type { ApiQuery } from '../../core/query/api-query';
import { useRuntime } from '../../core/runtime';
import { QueryFallback } from '../../ui/feedback/query-view';
import { Select, type SelectValueProps } from '../../ui/forms/select';

// Directory data changes only with a new server release.
const STATIC_DATA = { staleTime: 'static' } as const;

export function PrefectureSelect(props: SelectValueProps): ReactNode {
  const { api } = useRuntime();
  const language = useLanguage();
  // The names are built in; the server adds only the readings that a search matches.
  const { data } = useQuery(api.queryOptions('get', '/directory/prefectures', {}, STATIC_DATA));
  const options = PREFECTURES.map((name) => {
    const englishName = PREFECTURE_ENGLISH_NAMES[name];
    const reading = data?.items.find((entry) => entry.name === name)?.keywords ?? '';
    return {
      value: name,
      label: language === 'ja' ? name : englishName,
      keywords: `${name} ${englishName} ${reading}`,
    };
  });
  return <Select {...props} options={options} isSearchable />;
}

/** A searchable list that also accepts a typed name, because no directory is complete. */
function OpenListSelect({
  query,
  ...props
}: SelectValueProps & { query: ApiQuery<{ items: DirectoryEntry[] }> }): ReactNode {
  const options = useMemo(
    () =>
      query.data?.items.map(({ name, keywords }) => ({ value: name, label: name, keywords })) ?? [],
    [query.data],
  );
  const emptyState = query.isEnabled && !query.data ? <QueryFallback query={query} /> : undefined;
  return (
    <Select {...props} options={options} emptyState={emptyState} isSearchable allowsTypedValue />
  );
}

export function CitySelect({
  prefecture,
  ...props
}: SelectValueProps & { prefecture: string }): ReactNode {
  const { api } = useRuntime();
  const params = { query: { prefecture: prefecture as Prefecture } };
  const query = useQuery(
    api.queryOptions(
      'get',
      '/directory/cities',
      { params },
      { ...STATIC_DATA, enabled: Prefecture.allows(prefecture) },
    ),
  );
  return <OpenListSelect {...props} query={query} />;
}

export function BankSelect(props: SelectValueProps): ReactNode {
  const { api } = useRuntime();
  const query = useQuery(api.queryOptions('get', '/directory/banks', {}, STATIC_DATA));
  return <OpenListSelect {...props} query={query} />;
}

export function BranchSelect({
  bankName,
  ...props
}: SelectValueProps & { bankName: string }): ReactNode {
  const { api } = useRuntime();
  const params = { query: { bankName } };
  const query = useQuery(
    api.queryOptions(
      'get',
      '/directory/branches',
      { params },
      { ...STATIC_DATA, enabled: bankName !== '' },
    ),
  );
  return <OpenListSelect {...props} query={query} />;
}
