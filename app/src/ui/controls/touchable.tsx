import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

interface WebKeyEvent {
  key: string;
  preventDefault: () => void;
}

/** The base of everything that can be tapped. It dims while pressed, and is a button by default. */
export function Touchable({
  role = 'button',
  onPress,
  style,
  ...props
}: TouchableProps): ReactNode {
  // react-native-web handles Space for buttons only, but it also activates the other roles.
  const webKeyHandler = role !== 'button' && {
    onKeyDown(event: WebKeyEvent) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...props}
      {...(webKeyHandler as object)}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
