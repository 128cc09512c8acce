import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Notice } from '../feedback/notice';
import { Column } from './flex';
import { ListRow } from './list-row';

interface ExternalLinkRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  url: string;
}

/** Opens `url` in another app, and says so if the device has none, as a tablet has no dialer. */
export function ExternalLinkRow({ url, ...rowProps }: ExternalLinkRowProps): ReactNode {
  const t = useCommonTranslation();
  const opening = useMutation({ mutationFn: () => Linking.openURL(url) });
  return (
    <>
      <ListRow {...rowProps} onPress={opening.mutate} />
      {opening.isError && (
        <Column padding="sm">
          <Notice tone="danger" message={t('noAppForLink')} />
        </Column>
      )}
    </>
  );
}
