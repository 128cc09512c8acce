import type { TimeSuggestions } from '@stylist/domain/search/schema';
import { formatDateTimeRange, formatYen } from '@stylist/domain/text/format';
import { parseRange } from '@stylist/domain/time/ranges';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useLanguage } from '../../core/i18n/language';
import { Button } from '../../ui/controls/button';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Row } from '../../ui/layout/flex';
import { Section } from '../../ui/layout/section';
import { useWrappingStyle } from '../../ui/layout/use-wrapping-style';
import { Text } from '../../ui/text';
import { getPickerPath, type SearchedTimeParams } from '../salons/salon-paths';
import type { SalonTime } from './quick-book-sheet';
import { useQuickBookingTranslation } from './translations';

const MIN_NAME_WIDTH = 120;

interface NearestTimesProps {
  suggestions: TimeSuggestions[];
  searchedTime: SearchedTimeParams;
  onSelect: (salonTime: SalonTime) => void;
}

export function NearestTimes({
  suggestions,
  searchedTime,
  onSelect,
}: NearestTimesProps): ReactNode {
  const t = useQuickBookingTranslation();
  const language = useLanguage();
  const nameStyle = useWrappingStyle(MIN_NAME_WIDTH);
  return (
    <Section title={t('suggestions.title')} description={t('suggestions.description')}>
      {suggestions.map(({ salon, times, isWatchable }) => (
        <Card key={salon.id}>
          <Row gap="sm" wrap>
            <Icon icon={Store} color="primary" />
            <Text bold numberOfLines={2} style={nameStyle}>
              {salon.name}
            </Text>
            {times[0] && <Text>{formatYen(times[0].priceYen)}</Text>}
          </Row>
          {times.map((time) => (
            <Button
              key={time.startAt}
              label={formatDateTimeRange(parseRange(time), language)}
              onPress={() => onSelect({ salon, time })}
            />
          ))}
          {isWatchable && (
            <Button
              variant="text"
              icon={Bell}
              label={t('suggestions.watch')}
              onPress={() => router.push(getPickerPath(salon.id, searchedTime))}
            />
          )}
        </Card>
      ))}
    </Section>
  );
}
