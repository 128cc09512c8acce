import type { Resume } from '@stylist/domain/profiles/schema';
import { formatFullDate, formatMonth } from '@stylist/domain/text/format';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { CardList } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { LabeledValue } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { Avatar } from '../files/avatar';
import { SpecialtyBadges } from './specialties';
import { useProfilesTranslation } from './translations';

/** A résumé as salons see it. */
export function ResumeView({ resume, version }: { resume: Resume; version: number }): ReactNode {
  const t = useProfilesTranslation();
  const language = useLanguage();
  return (
    <CardList>
      <Column gap="md" padding="lg">
        <Row gap="lg">
          <Avatar photoUrl={resume.photoUrl} size={72} />
          <Column fill>
            <Text variant="caption" color="muted">
              {resume.nameKana}
            </Text>
            <Text variant="heading">{resume.name}</Text>
            <Text variant="support" color="muted">
              {t('version', { version })}
            </Text>
          </Column>
        </Row>
        {resume.specialties.length > 0 && <SpecialtyBadges specialties={resume.specialties} />}
      </Column>
      <Column gap="md" padding="lg">
        <Row gap="xxl" wrap>
          <LabeledValue label={t('birthDate')} value={formatFullDate(resume.birthDate, language)} />
          <LabeledValue
            label={t('yearsExperience')}
            value={t('yearCount', { count: resume.yearsExperience })}
          />
        </Row>
        <LabeledValue label={t('licenceNo')} value={resume.licenceNo} />
      </Column>
      {resume.history.length > 0 && (
        <Column gap="sm" padding="lg">
          <Text variant="support" color="muted">
            {t('history.title')}
          </Text>
          {resume.history.map(({ place, role, from, to }, index) => (
            <Column key={index}>
              <Text bold>{place}</Text>
              <Text variant="support" color="muted">
                {role} · {formatMonth(from, language)} –{' '}
                {to ? formatMonth(to, language) : t('history.present')}
              </Text>
            </Column>
          ))}
        </Column>
      )}
      {resume.intro !== '' && (
        <Column padding="lg">
          <LabeledValue label={t('intro')} value={resume.intro} />
        </Column>
      )}
    </CardList>
  );
}
