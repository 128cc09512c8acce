import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { SalonIllustration } from '../salon-illustration';
import { Text } from '../text';
import { createThemedStyles, useIsWideLayout } from '../theme';
import { Card } from './card';
import { Column } from './flex';
import { ClosePaneContext } from './screen-header';

const LIST_WIDTH = 380;
const SIDE_PANE_WIDTH = 320;

export interface ListDetailControls {
  /** The item shown in the detail pane; always undefined in a narrow layout. */
  selectedId: string | undefined;
  openItem: (id: string) => void;
}

interface ListDetailProps {
  /** The route that shows an item in a narrow layout. */
  getDetailPath: (id: string) => string;
  renderDetail: (id: string) => ReactNode;
  /** Gives the width to the list, and shows a narrow pane only while an item is selected. */
  isListPrimary?: boolean;
  children: (controls: ListDetailControls) => ReactNode;
}

function closePane(): void {
  router.setParams({ selected: undefined });
}

/** Opens an item beside its list in a wide layout, and as a screen of its own otherwise. */
export function ListDetail({
  getDetailPath,
  renderDetail,
  isListPrimary,
  children,
}: ListDetailProps): ReactNode {
  const t = useCommonTranslation();
  const styles = useStyles();
  const isWide = useIsWideLayout();
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const selectedId = isWide ? selected : undefined;
  const hasPane = isWide && (selectedId !== undefined || !isListPrimary);

  function openItem(id: string): void {
    if (isWide) router.setParams({ selected: id });
    else router.push(getDetailPath(id));
  }

  return (
    <View style={styles.container}>
      <View style={isWide && !isListPrimary ? styles.narrow : styles.wide}>
        {children({ selectedId, openItem })}
      </View>
      {hasPane && (
        <View key={selectedId} style={[styles.pane, isListPrimary ? styles.side : styles.wide]}>
          {selectedId === undefined ? (
            <Column fill justify="center" gap="lg" style={styles.placeholder}>
              <Card flush>
                <SalonIllustration height={120} />
              </Card>
              <Text variant="support" color="muted" align="center">
                {t('selectItem')}
              </Text>
            </Column>
          ) : (
            <ClosePaneContext value={closePane}>{renderDetail(selectedId)}</ClosePaneContext>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  narrow: { width: LIST_WIDTH },
  side: { width: SIDE_PANE_WIDTH },
  placeholder: { alignSelf: 'center', width: SIDE_PANE_WIDTH },
  wide: { flex: 1 },
  pane: { borderLeftColor: colors.line, borderLeftWidth: 1 },
}));
