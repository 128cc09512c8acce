import type { Salon } from '@stylist/domain/salons/schema';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Clock from 'lucide-react-native/icons/clock';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { NextStepCard } from '../../ui/feedback/next-step-card';
import { findSetupStep, type SetupStep } from './setup-step';
import { useSalonSetupTranslation } from './translations';

const SETUP_STEPS: Record<SetupStep, { icon: LucideIcon; path: string }> = {
  seats: { icon: Armchair, path: '/salon/seats' },
  hours: { icon: Clock, path: '/salon/edit' },
  photos: { icon: ImagePlus, path: '/salon/edit' },
  terms: { icon: ScrollText, path: '/salon/edit' },
};

/** Renders nothing once the listing of `salon` is complete. */
export function SetupPrompt({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonSetupTranslation();
  const step = findSetupStep(salon);
  if (!step) return null;
  const { icon, path } = SETUP_STEPS[step];
  return (
    <NextStepCard
      icon={icon}
      title={t(`steps.${step}.title`)}
      body={t(`steps.${step}.body`)}
      onPress={() => router.push(path)}
    />
  );
}
