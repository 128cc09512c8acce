import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/controls/icon-button';
import { useSettingsTranslation } from './translations';

export function SettingsButton(): ReactNode {
  const t = useSettingsTranslation();
  return <IconButton icon={Settings} label={t('title')} onPress={() => router.push('/settings')} />;
}
