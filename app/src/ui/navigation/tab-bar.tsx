import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Touchable } from '../controls/touchable';
import { CountBadge } from '../feedback/badge';
import { Icon } from '../icon';
import { Text } from '../text';
import { CONTROL_HEIGHT, createThemedStyles, RADIUS, SPACE, useIsWideLayout } from '../theme';

const RAIL_WIDTH = 210;
const BAR_PADDING = SPACE.xs;
const LONGEST_LABEL_WIDTH = 84;

interface TabItem {
  routeName: string;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

interface TabBarProps extends BottomTabBarProps {
  items: TabItem[];
  /** Shown at the top of the side rail. */
  railTitle: string;
}

/** Bottom tabs are equally wide, unless that leaves too little room for the longest label. */
function getMinTabWidth(windowWidth: number, tabCount: number): number {
  const barWidth = windowWidth - 2 * BAR_PADDING;
  return Math.min(barWidth / tabCount, (barWidth - LONGEST_LABEL_WIDTH) / (tabCount - 1));
}

/** Bottom tabs, or a side rail in a wide layout. */
export function TabBar({ items, railTitle, state, navigation, insets }: TabBarProps): ReactNode {
  const styles = useStyles();
  const isRail = useIsWideLayout();
  const minTabWidth = getMinTabWidth(useWindowDimensions().width, items.length);
  const tabs = items.map((item) => (
    <Tab
      key={item.routeName}
      item={item}
      isRail={isRail}
      minWidth={isRail ? undefined : minTabWidth}
      isSelected={state.routes[state.index]?.name === item.routeName}
      onPress={() => navigation.navigate(item.routeName)}
    />
  ));

  if (!isRail)
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {tabs}
      </View>
    );
  return (
    <View style={[styles.rail, { paddingTop: insets.top }]}>
      <Text variant="heading" numberOfLines={3} style={styles.railTitle}>
        {railTitle}
      </Text>
      <View role="tablist" style={styles.railTabs}>
        {tabs}
      </View>
    </View>
  );
}

interface TabProps {
  item: TabItem;
  isRail: boolean;
  minWidth: number | undefined;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({
  item: { label, icon, badgeCount = 0 },
  isRail,
  minWidth,
  isSelected,
  onPress,
}: TabProps): ReactNode {
  const t = useCommonTranslation();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${t('unreadCount', { count: badgeCount })}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={
        isRail
          ? [styles.railTab, isSelected && styles.selectedRailTab]
          : [styles.barTab, { minWidth }]
      }
    >
      <Icon icon={icon} color={color} size={22} />
      <Text
        variant={isRail ? 'body' : 'caption'}
        color={color}
        bold={isSelected}
        fill={isRail}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {label}
      </Text>
      <View style={!isRail && styles.barBadge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    borderTopWidth: 1,
    flexDirection: 'row',
    paddingHorizontal: BAR_PADDING,
  },
  barTab: { alignItems: 'center', flexGrow: 1, gap: 2, paddingVertical: SPACE.sm },
  barBadge: { left: '54%', position: 'absolute', top: SPACE.xs },
  rail: {
    backgroundColor: colors.surface,
    borderRightColor: colors.line,
    borderRightWidth: 1,
    width: RAIL_WIDTH,
  },
  railTitle: { marginHorizontal: SPACE.xl, marginVertical: SPACE.lg },
  railTabs: { gap: SPACE.xs, paddingHorizontal: SPACE.md },
  railTab: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.md,
  },
  selectedRailTab: { backgroundColor: colors.primarySoft },
}));
