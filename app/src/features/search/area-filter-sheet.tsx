import { Prefecture } from '@stylist/domain/directory/prefectures';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/controls/icon-button';
import { Column, Row } from '../../ui/layout/flex';
import { CitySelect, PrefectureSelect } from '../directory/directory-selects';
import { FilterSheet, type FilterEditorProps } from './filter-sheet';
import type { SearchArea } from './filters';
import { useSearchTranslation } from './translations';

export function AreaFilterSheet(props: FilterEditorProps<SearchArea>): ReactNode {
  const t = useSearchTranslation();
  const [draft, setDraft] = useState(props.value);
  return (
    <FilterSheet {...props} title={t('area.title')} draft={draft}>
      <PrefectureSelect
        label={t('area.prefecture')}
        placeholder={t('area.anyPrefecture')}
        value={draft?.prefecture ?? ''}
        onChange={(prefecture) => setDraft({ prefecture: Prefecture.assert(prefecture) })}
      />
      {draft && (
        <Row gap="xs" align="flex-end">
          <Column fill>
            <CitySelect
              label={t('area.city')}
              placeholder={t('area.anyCity')}
              prefecture={draft.prefecture}
              value={draft.city ?? ''}
              onChange={(city) => setDraft({ ...draft, city })}
            />
          </Column>
          {draft.city !== undefined && (
            <IconButton
              icon={X}
              label={t('area.clearCity')}
              onPress={() => setDraft({ prefecture: draft.prefecture })}
            />
          )}
        </Row>
      )}
    </FilterSheet>
  );
}
