import type { Thread } from '@stylist/domain/chat/schema';
import { useCurrentUser } from '../../core/session/user-scope';
import { useChatTranslation } from './translations';

export function useCounterpartName({ salonName, hairdresserName }: Thread): string {
  const t = useChatTranslation();
  const { role } = useCurrentUser();
  return role === 'hairdresser' ? salonName : (hairdresserName ?? t('unnamedHairdresser'));
}
