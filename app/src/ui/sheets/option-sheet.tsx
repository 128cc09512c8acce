import { FlashList } from '@shopify/flash-list';
import { toSearchKey } from '@stylist/domain/text/normalize';
import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Touchable } from '../controls/touchable';
import { TextInput } from '../forms/text-input';
import { Icon } from '../icon';
import { Column } from '../layout/flex';
import { Text } from '../text';
import { CONTROL_HEIGHT, createThemedStyles, SPACE } from '../theme';
import { Sheet } from './sheet';

const ROWS_ABOVE_SELECTION = 4;

export interface Option {
  value: string;
  label: string;
  /** Additional text that a search matches, such as a reading in kana. */
  keywords?: string;
}

export interface OptionListProps {
  options: readonly Option[];
  isSearchable?: boolean;
  /** Offers the searched text itself as a value, for a list that may be incomplete. */
  allowsTypedValue?: boolean;
  /** Replaces "Nothing matches", for example while the options are loading. */
  emptyState?: ReactNode;
}

interface OptionSheetProps extends OptionListProps {
  title: string;
  value: string | undefined;
  onSelect: (value: string) => void;
  onClose: () => void;
}

export function OptionSheet({
  title,
  options,
  value,
  isSearchable,
  allowsTypedValue,
  emptyState,
  onSelect,
  onClose,
}: OptionSheetProps): ReactNode {
  const t = useCommonTranslation();
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const searchKeys = useMemo(
    () => options.map(({ label, keywords = '' }) => toSearchKey(`${label}|${keywords}`)),
    [options],
  );

  const typedValue = searchText.trim();
  const typedKey = toSearchKey(typedValue);
  const shownOptions = options.filter((_option, index) => searchKeys[index]?.includes(typedKey));
  if (
    allowsTypedValue &&
    typedValue !== '' &&
    !options.some((option) => option.value === typedValue)
  ) {
    shownOptions.push({ value: typedValue, label: t('useTypedValue', { text: typedValue }) });
  }
  const selectedIndex = shownOptions.findIndex((option) => option.value === value);

  return (
    <Sheet title={title} onClose={onClose} isList>
      {isSearchable && (
        <View style={styles.search}>
          <TextInput
            label={t('search')}
            placeholder={t('search')}
            value={searchText}
            onChangeText={setSearchText}
            autoCorrect={false}
          />
        </View>
      )}
      <FlashList
        key={typedKey}
        role="radiogroup"
        aria-label={title}
        data={shownOptions}
        initialScrollIndex={
          selectedIndex > ROWS_ABOVE_SELECTION ? selectedIndex - ROWS_ABOVE_SELECTION : undefined
        }
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <Column padding="lg">{emptyState ?? <Text color="muted">{t('noMatches')}</Text>}</Column>
        }
        renderItem={({ item }) => (
          <Touchable
            role="radio"
            aria-checked={item.value === value}
            style={styles.option}
            onPress={() => {
              onSelect(item.value);
              onClose();
            }}
          >
            <Text fill bold={item.value === value}>
              {item.label}
            </Text>
            {item.value === value && <Icon icon={Check} color="primary" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  search: { paddingBottom: SPACE.sm, paddingHorizontal: SPACE.lg },
  option: {
    alignItems: 'center',
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
    flexDirection: 'row',
    marginHorizontal: SPACE.lg,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
}));
