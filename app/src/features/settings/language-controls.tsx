import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { chooseLanguage, useLanguage } from '../../core/i18n/language';
import { useRuntime } from '../../core/runtime';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Section } from '../../ui/layout/section';
import { useSettingsTranslation } from './translations';

// Each language is named in itself, so that it can be found from the other one.
const JAPANESE = { value: 'ja', label: '日本語' } as const;
const ENGLISH = { value: 'en', label: 'English' } as const;

export function LanguageSection(): ReactNode {
  const t = useSettingsTranslation();
  const language = useLanguage();
  const { storage } = useRuntime().services;
  return (
    <Section title={t('language')}>
      <SegmentedControl
        label={t('language')}
        options={[JAPANESE, ENGLISH]}
        value={language}
        onChange={(choice) => chooseLanguage(storage, choice)}
      />
    </Section>
  );
}

/** Switches to the other language. */
export function LanguageButton(): ReactNode {
  const { storage } = useRuntime().services;
  const { value, label } = useLanguage() === 'ja' ? ENGLISH : JAPANESE;
  return (
    <Button
      variant="text"
      icon={Languages}
      label={label}
      onPress={() => chooseLanguage(storage, value)}
    />
  );
}
