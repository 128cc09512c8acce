import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { createThemedStyles, RADIUS, SPACE } from '../theme';

interface CardProps {
  children: ReactNode;
  /** Removes the padding, for content such as a photo that reaches the card's edges. */
  flush?: boolean;
  highlighted?: boolean;
  onPress?: () => void;
  testID?: string;
}

export function Card({ flush, highlighted, onPress, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const style = [styles.card, !flush && styles.padded, highlighted && styles.highlighted];
  return onPress ? (
    <Touchable {...props} style={style} onPress={onPress} />
  ) : (
    <View {...props} style={style} />
  );
}

/** A card of rows, such as `ListRow`s, with a divider between them. */
export function CardList({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card flush>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  padded: { padding: SPACE.lg, gap: SPACE.sm },
  highlighted: { borderColor: colors.primary },
  divider: { height: 1, backgroundColor: colors.line },
}));
