import { calculatePriceYen } from '@stylist/domain/bookings/rules';
import type { Salon } from '@stylist/domain/salons/schema';
import { formatYen } from '@stylist/domain/text/format';
import { getJstDate, HOUR_MS } from '@stylist/domain/time/jst';
import { SLOT_MS } from '@stylist/domain/time/slots';
import Armchair from 'lucide-react-native/icons/armchair';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../core/clock/use-now';
import { Icon } from '../../ui/icon';
import { Card, CardList } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { LabeledValue, Section } from '../../ui/layout/section';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/theme';
import { AccessSection } from './access-section';
import { ExceptionList } from './exception-list';
import { groupExceptions } from './exception-periods';
import { HoursTable } from './hours-table';
import { PhotoCarousel } from './photo-carousel';
import { SlotPrice } from './slot-price';
import { useSalonsTranslation } from './translations';

const SLOTS_PER_HOUR = HOUR_MS / SLOT_MS;

/** A salon's listing as hairdressers see it. */
export function SalonDetails({ salon, badge }: { salon: Salon; badge: ReactNode }): ReactNode {
  const t = useSalonsTranslation();
  const exceptionPeriods = groupExceptions(salon.exceptions, getJstDate(useNow()));
  const hourlyPrice = formatYen(calculatePriceYen(SLOTS_PER_HOUR, salon.pricePerSlotYen));
  const cutoffText =
    salon.cancelCutoffHours === 0
      ? t('cutoff.untilStart')
      : t('cutoff.hours', { count: salon.cancelCutoffHours });

  return (
    <>
      <CardList>
        <PhotoCarousel photoUrls={salon.photos} />
        <Column padding="lg">
          <Row gap="sm" justify="space-between" wrap>
            <SlotPrice priceYen={salon.pricePerSlotYen} variant="title" />
            {badge}
          </Row>
          <Text variant="support" color="muted">
            {t('hourlyPrice', { price: hourlyPrice })}
          </Text>
        </Column>
        <Column padding="lg">
          <LabeledValue label={t('cutoff.title')} value={cutoffText} />
        </Column>
      </CardList>
      <AccessSection salon={salon} />
      <Section title={t('hours.title')}>
        <HoursTable weeklyHours={salon.hours} />
      </Section>
      {exceptionPeriods.length > 0 && (
        <Section title={t('exceptions.title')}>
          <ExceptionList periods={exceptionPeriods} />
        </Section>
      )}
      <SeatsSection salon={salon} />
      {salon.rules !== '' && (
        <Section title={t('rules')}>
          <Card>
            <Text variant="prose" selectable>
              {salon.rules}
            </Text>
          </Card>
        </Section>
      )}
    </>
  );
}

function SeatsSection({ salon }: { salon: Salon }): ReactNode {
  const t = useSalonsTranslation();
  const seats = salon.seats.filter((seat) => seat.active);
  return (
    <Section
      title={t('seats.title')}
      action={
        <Text variant="support" color="muted">
          {t('seats.count', { count: seats.length })}
        </Text>
      }
    >
      <Card>
        <Row wrap style={styles.seats}>
          {seats.length === 0 && <Text color="muted">{t('seats.empty')}</Text>}
          {seats.map((seat) => (
            <Row key={seat.id} gap="xs" style={styles.seat}>
              <Icon icon={Armchair} color="primary" size={18} />
              <Text>{seat.label}</Text>
            </Row>
          ))}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  seats: { columnGap: SPACE.xl, rowGap: SPACE.sm },
  seat: { maxWidth: '100%' },
});
