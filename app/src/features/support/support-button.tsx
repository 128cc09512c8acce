import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../ui/controls/button';
import { useLegalLinks } from '../auth/queries';
import { useSupportTranslation } from './translations';

/** Opens the operator's contact page, if one is configured. */
export function SupportButton(): ReactNode {
  const t = useSupportTranslation();
  const supportUrl = useLegalLinks().data?.supportUrl;
  if (!supportUrl) return null;
  return (
    <Button
      variant="text"
      icon={LifeBuoy}
      label={t('contact')}
      onPress={() => void Linking.openURL(supportUrl)}
    />
  );
}
