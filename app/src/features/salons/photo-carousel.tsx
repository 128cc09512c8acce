import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/touchable';
import { StatusBadge } from '../../ui/feedback/badge';
import { IconCircle } from '../../ui/icon';
import { MIN_TOUCH_SIZE, SPACE, useIsWideLayout } from '../../ui/theme';
import { SalonPhoto } from '../files/salon-photo';
import { useSalonsTranslation } from './translations';

const NARROW_HEIGHT = 208;
const WIDE_HEIGHT = 300;
const ARROW_DIAMETER = 32;

/** Pages through photos by swiping, or by buttons for a mouse, a keyboard or a screen reader. */
export function PhotoCarousel({ photoUrls }: { photoUrls: string[] }): ReactNode {
  const t = useSalonsTranslation();
  const height = useIsWideLayout() ? WIDE_HEIGHT : NARROW_HEIGHT;
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const photoCount = photoUrls.length;
  if (photoCount <= 1) return <SalonPhoto photoUrl={photoUrls[0]} height={height} />;

  function scrollByPages(pageCount: number): void {
    const targetIndex = (index + pageCount + photoCount) % photoCount;
    scrollView.current?.scrollTo({ x: targetIndex * width });
  }

  return (
    <View style={{ height }}>
      <ScrollView
        ref={scrollView}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => {
          if (width > 0) setIndex(Math.round(nativeEvent.contentOffset.x / width));
        }}
      >
        {photoUrls.map((photoUrl) => (
          <View key={photoUrl} style={{ width }}>
            <SalonPhoto photoUrl={photoUrl} height={height} />
          </View>
        ))}
      </ScrollView>
      <Touchable
        aria-label={t('photos.previous')}
        style={[styles.arrow, styles.previous]}
        onPress={() => scrollByPages(-1)}
      >
        <IconCircle icon={ChevronLeft} diameter={ARROW_DIAMETER} />
      </Touchable>
      <Touchable
        aria-label={t('photos.next')}
        style={[styles.arrow, styles.next]}
        onPress={() => scrollByPages(1)}
      >
        <IconCircle icon={ChevronRight} diameter={ARROW_DIAMETER} />
      </Touchable>
      <View aria-live="polite" style={styles.position}>
        <StatusBadge
          tone="primary"
          label={t('photos.position', { number: index + 1, total: photoCount })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  arrow: {
    marginTop: -MIN_TOUCH_SIZE / 2,
    padding: (MIN_TOUCH_SIZE - ARROW_DIAMETER) / 2,
    position: 'absolute',
    top: '50%',
  },
  previous: { left: SPACE.xs },
  next: { right: SPACE.xs },
  position: { bottom: SPACE.sm, position: 'absolute', right: SPACE.sm },
});
