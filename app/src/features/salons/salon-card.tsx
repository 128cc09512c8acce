import { formatArea } from '@stylist/domain/salons/address';
import type { SalonSummary } from '@stylist/domain/salons/schema';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../core/i18n/language';
import { CheckboxMark } from '../../ui/controls/checkbox';
import { Touchable } from '../../ui/controls/touchable';
import { CardSkeleton } from '../../ui/feedback/skeleton';
import { Card } from '../../ui/layout/card';
import { Column, Row } from '../../ui/layout/flex';
import { useWrappingStyle } from '../../ui/layout/use-wrapping-style';
import { Text } from '../../ui/text';
import { createThemedStyles, RADIUS, SPACE } from '../../ui/theme';
import { SalonPhoto } from '../files/salon-photo';
import { SlotPrice } from './slot-price';

const SKELETON_PHOTO_HEIGHT = 132;
const MIN_TEXT_WIDTH = 120;

export interface SalonCardProps {
  salon: SalonSummary;
  /** A `StatusBadge`, shown beside the name. */
  badge: ReactNode;
  onPress?: () => void;
  highlighted?: boolean;
  /** If defined, the card is a checkbox that `onPress` toggles. */
  isChecked?: boolean;
  /** A line below the price, inside the pressable area. */
  note?: ReactNode;
  /** Rendered outside the pressable area, so it may contain buttons. */
  footer?: ReactNode;
}

export function SalonCard({
  salon,
  badge,
  onPress,
  highlighted,
  isChecked,
  note,
  footer,
}: SalonCardProps): ReactNode {
  const language = useLanguage();
  const styles = useStyles();
  // With large text, the badge and the price wrap below the text instead of narrowing it.
  const textStyle = useWrappingStyle(MIN_TEXT_WIDTH);
  const content = (
    <>
      <View style={styles.photo}>
        <SalonPhoto photoUrl={salon.photos[0]} height="100%" />
      </View>
      {isChecked !== undefined && (
        <View style={styles.checkbox}>
          <CheckboxMark isChecked={isChecked} />
        </View>
      )}
      <Column style={styles.summary}>
        <Row gap="xs" wrap>
          <Text variant="heading" numberOfLines={2} style={textStyle}>
            {salon.name}
          </Text>
          <Row style={styles.badge}>{badge}</Row>
        </Row>
        <Row gap="xs" align="baseline" wrap>
          <Text variant="support" color="muted" style={textStyle}>
            {formatArea(salon, language)}
          </Text>
          <SlotPrice priceYen={salon.pricePerSlotYen} variant="heading" />
        </Row>
        {Boolean(note) && <View style={styles.note}>{note}</View>}
      </Column>
    </>
  );

  return (
    <Card flush highlighted={highlighted}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={onPress}
        >
          {content}
        </Touchable>
      ) : (
        content
      )}
      {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

export function SalonCardSkeleton({ cardCount }: { cardCount?: number }): ReactNode {
  return <CardSkeleton cardCount={cardCount} photoHeight={SKELETON_PHOTO_HEIGHT} />;
}

const useStyles = createThemedStyles((colors) => ({
  // A fixed ratio crops the cover alike at every width.
  photo: { aspectRatio: 2.7 },
  // The background keeps the checkbox visible on any photo.
  checkbox: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.control,
    left: SPACE.sm,
    padding: SPACE.sm,
    position: 'absolute',
    top: SPACE.sm,
  },
  note: { paddingTop: SPACE.xs },
  summary: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  badge: { maxWidth: '100%' },
  footer: { gap: SPACE.sm, paddingBottom: SPACE.md, paddingHorizontal: SPACE.lg },
}));
