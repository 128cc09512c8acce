import type { Resume } from '@stylist/domain/profiles/schema';
import { formatFullDate, formatMonth } from '@stylist/domain/text/format';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { CardList } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { LabeledValue } from '../../ui/layout/section';
import { useWrappingStyle } from '../../ui/layout/use-wrapping-style';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { Avatar } from '../files/avatar';
import { SpecialtyBadges } from './specialties';
import { useProfilesTranslation } from './translations';

const AVATAR_SIZE = 72;
const MIN_NAME_WIDTH = 140;

export function ResumeSkeleton(): ReactNode {
  return <CardSkeleton cardCount={1} lineCount={8} thumbnailSize={AVATAR_SIZE} />;
}

/** A résumé as salons see it. */
export function ResumeView({ resume, version }: { resume: Resume; version: number }): ReactNode {
  const t = useProfilesTranslation();
  const language = useLanguage();
  const nameStyle = useWrappingStyle(MIN_NAME_WIDTH);
  return (
    <CardList>
      <Column gap="md" padding="lg">
        <Row gap="lg" wrap>
          <Avatar photoUrl={resume.photoUrl} size={AVATAR_SIZE} />
          <Column style={nameStyle}>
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
        <Row wrap style={{ columnGap: SPACE.xxl, rowGap: SPACE.md }}>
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
