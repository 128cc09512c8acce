import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../feedback/connection-banner';
import { useToastClearance } from '../feedback/toast';
import { useRefreshControl } from '../feedback/use-refresh-control';
import { PinnedTextScope } from '../text';
import { createThemedStyles, MAX_CONTENT_WIDTH, SPACE, useIsWideLayout } from '../theme';
import { KeyboardInsetView } from './keyboard';
import { ClosePaneContext, ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { ScrollArea } from './scroll-area';
import { useDocumentTitle } from './use-document-title';

export interface ScreenProps extends ScreenHeaderProps {
  /**
   * `scroll`, the default, puts the children in a padded scrolling column. `fixed` is for children
   * that scroll by themselves, such as a list. `full` is `fixed` without the width limit.
   */
  layout?: 'scroll' | 'fixed' | 'full';
  /** Pinned above the keyboard and the safe area; holds the screen's one filled button. */
  footer?: ReactNode;
  /** Enables pull to refresh in the `scroll` layout. */
  onRefresh?: () => Promise<unknown>;
  /** Replaces the default text of the offline banner. */
  offlineMessage?: string;
  children: ReactNode;
}

export function Screen({
  layout = 'scroll',
  footer,
  onRefresh,
  offlineMessage,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isWide = useIsWideLayout();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isAboveTabBar = tabBarHeight !== undefined && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const isPane = use(ClosePaneContext) !== null;
  const widthStyle = layout !== 'full' && styles.limitedWidth;
  const [footerHeight, setFooterHeight] = useState(0);
  useToastClearance(footerHeight + (isAboveTabBar ? tabBarHeight : 0));
  useDocumentTitle(isPane ? null : headerProps.title);

  return (
    <KeyboardInsetView
      bottomInset={bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <PinnedTextScope>
        <View style={widthStyle}>
          <ScreenHeader {...headerProps} />
        </View>
        {!isPane && <ConnectionBanner offlineMessage={offlineMessage} />}
      </PinnedTextScope>
      {layout === 'scroll' ? (
        <ScrollArea refreshControl={refreshControl}>{children}</ScrollArea>
      ) : (
        <View style={[styles.body, widthStyle]}>{children}</View>
      )}
      <View
        style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {Boolean(footer) && (
          <View style={[styles.footerContent, styles.limitedWidth]}>
            <PinnedTextScope>{footer}</PinnedTextScope>
          </View>
        )}
      </View>
    </KeyboardInsetView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  limitedWidth: { alignSelf: 'center', maxWidth: MAX_CONTENT_WIDTH, width: '100%' },
  body: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopColor: colors.line, borderTopWidth: 1 },
  footerContent: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
