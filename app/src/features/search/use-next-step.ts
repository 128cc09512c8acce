import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import { useCurrentUser } from '../../core/session/user-scope';
import type { NextStep } from '../../ui/feedback/next-step-card';
import { useApplications } from '../applications/queries';
import { useSearchTranslation } from './translations';

/** Returns what the hairdresser has to do before they can book, or null if nothing is up to them. */
export function useNextStep(): NextStep | null {
  const t = useSearchTranslation();
  const { hasProfile } = useCurrentUser();
  const applications = useApplications().data;

  if (!hasProfile) {
    return {
      icon: FileText,
      title: t('nextStep.resume.title'),
      body: t('nextStep.resume.body'),
      onPress: () => router.navigate('/profile'),
    };
  }
  if (applications?.length === 0) {
    return { icon: Send, title: t('nextStep.apply.title'), body: t('nextStep.apply.body') };
  }
  const offer = applications?.find(({ status }) => status === 'offered');
  if (!offer?.contract) return null;
  const contractPath = `/contracts/${offer.contract.id}`;
  return {
    icon: Signature,
    title: t('nextStep.sign.title'),
    body: offer.salon.name,
    maxBodyLines: 2,
    onPress: () => router.push(contractPath),
  };
}
