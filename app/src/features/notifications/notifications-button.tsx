import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { IconButton } from '../../ui/controls/icon-button';
import { CountBadge } from '../../ui/feedback/badge';
import { useBadges } from './queries';
import { useNotificationsTranslation } from './translations';

export function NotificationsButton(): ReactNode {
  const t = useNotificationsTranslation();
  const tCommon = useCommonTranslation();
  const count = useBadges().data?.unreadNotificationCount ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        label={count > 0 ? `${t('title')}, ${tCommon('unreadCount', { count })}` : t('title')}
        onPress={() => router.push('/notifications')}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { pointerEvents: 'none', position: 'absolute', right: 2, top: 2 },
});
