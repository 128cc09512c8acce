import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { createContext, memo, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { IconButton } from '../controls/icon-button';
import { Text } from '../text';
import { SPACE } from '../theme';
import { Column, Row } from './flex';

/** Provided when a screen is shown as the detail pane beside a list; the function closes the pane. */
export const ClosePaneContext = createContext<(() => void) | null>(null);

/** Actions that every root screen below the provider shows after its own. */
export const RootActionsContext = createContext<ReactNode>(null);

/** Goes back, or to the home screen if the current screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Marks a tab or other first screen, which has a large title and no back button. */
  isRoot?: boolean;
  /** Takes the width between the title and the actions. For wide layouts. */
  toolbar?: ReactNode;
  actions?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({
  title,
  subtitle,
  isRoot,
  toolbar,
  actions,
}: ScreenHeaderProps): ReactNode {
  const t = useCommonTranslation();
  const closePane = use(ClosePaneContext);
  const rootActions = use(RootActionsContext);
  const hasBackButton = !isRoot && !closePane;
  const hasToolbar = Boolean(toolbar);
  // A root screen has several actions, which leave a phone no room for a subtitle beside them.
  const isSubtitleBelowRow = isRoot && !hasToolbar;
  const subtitleText = subtitle !== undefined && (
    <Text variant="support" color="muted" numberOfLines={2}>
      {subtitle}
    </Text>
  );
  return (
    <Column justify="center" style={[styles.header, hasBackButton && styles.withBackButton]}>
      <Row>
        {hasBackButton && <IconButton icon={ChevronLeft} label={t('back')} onPress={goBack} />}
        <Column
          fill={!hasToolbar}
          style={[hasToolbar && styles.titleBeforeToolbar, !actions && styles.titleAtEdge]}
        >
          <Text variant={isRoot ? 'title' : 'heading'} role="heading" numberOfLines={2}>
            {title}
          </Text>
          {!isSubtitleBelowRow && subtitleText}
        </Column>
        {hasToolbar && <Column fill>{toolbar}</Column>}
        {actions}
        {isRoot && rootActions}
        {closePane && <IconButton icon={X} label={t('close')} onPress={closePane} />}
      </Row>
      {isSubtitleBelowRow && subtitleText}
    </Column>
  );
});

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.sm,
  },
  // Keeps the toolbar from moving under the pointer when the title changes.
  titleBeforeToolbar: { minWidth: 172 },
  titleAtEdge: { paddingRight: SPACE.md },
  withBackButton: { paddingLeft: SPACE.xs },
});
