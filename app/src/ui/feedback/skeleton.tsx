import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useCommonTranslation } from '../../core/i18n/common-translations';
import { Card, CardList } from '../layout/card';
import { Column, Row } from '../layout/flex';
import { CONTROL_HEIGHT, RADIUS, useColors } from '../theme';

const LINE_HEIGHT = 14;
const ROW_COUNT = 4;

/** Stacks placeholder shapes, which assistive technology reads as one progress indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const t = useCommonTranslation();
  return (
    <Column gap="md" role="progressbar" aria-label={t('loading')}>
      {children}
    </Column>
  );
}

export function SkeletonBlock(
  layout: Pick<ViewStyle, 'width' | 'height' | 'alignSelf' | 'borderRadius'>,
): ReactNode {
  const colors = useColors();
  return (
    <View style={[{ backgroundColor: colors.sunken, borderRadius: RADIUS.control }, layout]} />
  );
}

interface CardSkeletonProps {
  cardCount?: number;
  lineCount?: number;
  /** Adds a photo area of this height to the top of each card. */
  photoHeight?: number;
  /** Adds a square of this size before the lines of each card. */
  thumbnailSize?: number;
}

export function CardSkeleton({
  cardCount = 3,
  lineCount = 2,
  photoHeight,
  thumbnailSize,
}: CardSkeletonProps): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_card, cardIndex) => (
        <Card key={cardIndex} flush>
          {photoHeight !== undefined && <SkeletonBlock height={photoHeight} borderRadius={0} />}
          <Row gap="md" padding="lg" align="flex-start">
            {thumbnailSize !== undefined && (
              <SkeletonBlock width={thumbnailSize} height={thumbnailSize} />
            )}
            <Column gap="md" fill>
              {Array.from({ length: lineCount }, (_line, lineIndex) => (
                <SkeletonBlock
                  key={lineIndex}
                  width={lineIndex % 2 === 0 ? '45%' : '80%'}
                  height={LINE_HEIGHT}
                />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

export function ListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <CardList>
        {Array.from({ length: ROW_COUNT }, (_row, index) => (
          <Row key={index} padding="lg" justify="space-between">
            <SkeletonBlock width="45%" height={LINE_HEIGHT} />
            <SkeletonBlock width="15%" height={2 * LINE_HEIGHT} />
          </Row>
        ))}
      </CardList>
    </Skeleton>
  );
}

export function FormSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: ROW_COUNT }, (_field, index) => (
        <Column key={index} gap="sm">
          <SkeletonBlock width="30%" height={LINE_HEIGHT} />
          <SkeletonBlock height={CONTROL_HEIGHT} borderRadius={RADIUS.field} />
        </Column>
      ))}
    </Skeleton>
  );
}
