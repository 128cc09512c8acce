import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '../../ui/controls/chip';
import { StatusBadge } from '../../ui/feedback/badge';
import { FieldFrame } from '../../ui/forms/field-frame';
import { Row } from '../../ui/layout/flex';
import type { ProfileControl } from './profile-form';
import { SUGGESTED_SPECIALTIES, useProfilesTranslation } from './translations';

function useSpecialtyFormatter(): (specialty: string) => string {
  const t = useProfilesTranslation();
  return (specialty) => {
    const key = SUGGESTED_SPECIALTIES.find((suggested) => suggested === specialty);
    return key ? t(`specialtyNames.${key}`) : specialty;
  };
}

export function SpecialtyBadges({ specialties }: { specialties: string[] }): ReactNode {
  const formatSpecialty = useSpecialtyFormatter();
  return (
    <Row gap="sm" wrap>
      {specialties.map((specialty) => (
        <StatusBadge key={specialty} tone="primary" label={formatSpecialty(specialty)} />
      ))}
    </Row>
  );
}

export function SpecialtiesField({ control }: { control: ProfileControl }): ReactNode {
  const t = useProfilesTranslation();
  const formatSpecialty = useSpecialtyFormatter();
  const {
    field: { ref, value: selected, onChange },
    fieldState,
  } = useController({ control, name: 'specialties' });
  const [choices] = useState(() => [...new Set([...SUGGESTED_SPECIALTIES, ...selected])]);

  function toggleSpecialty(specialty: string): void {
    onChange(
      selected.includes(specialty)
        ? selected.filter((other) => other !== specialty)
        : [...selected, specialty],
    );
  }

  return (
    <FieldFrame ref={ref} label={t('specialties')} isOptional error={fieldState.error?.message}>
      <Row gap="sm" wrap>
        {choices.map((specialty) => (
          <Chip
            key={specialty}
            label={formatSpecialty(specialty)}
            isSelected={selected.includes(specialty)}
            onPress={() => toggleSpecialty(specialty)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
