import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Card } from '../layout/card';
import { Column } from '../layout/flex';
import { createThemedStyles, RADIUS } from '../theme';

interface CardSkeletonProps {
  cardCount?: number;
  lineCount?: number;
  /** Adds a photo area of this height to the top of each card. */
  photoHeight?: number;
}

export function CardSkeleton({
  cardCount = 3,
  lineCount = 2,
  photoHeight = 0,
}: CardSkeletonProps): ReactNode {
  const t = useCommonTranslation();
  const styles = useStyles();
  return (
    <Column gap="md" role="progressbar" aria-label={t('loading')}>
      {Array.from({ length: cardCount }, (_card, cardIndex) => (
        <Card key={cardIndex} flush>
          <View style={[styles.photo, { height: photoHeight }]} />
          <Column gap="md" padding="lg">
            {Array.from({ length: lineCount }, (_line, lineIndex) => (
              <View
                key={lineIndex}
                style={[styles.line, { width: lineIndex === 0 ? '45%' : '80%' }]}
              />
            ))}
          </Column>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { backgroundColor: colors.sunken },
  line: { backgroundColor: colors.sunken, borderRadius: RADIUS.pill, height: 14 },
}));
