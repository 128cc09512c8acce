import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  useWindowDimensions,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { MAX_FONT_SCALE, Text } from '../text';
import { createThemedStyles, SPACE, TEXT_STYLES, useColors } from '../theme';
import { useFieldBoxStyle } from './field-frame';

// `maxLength` is excluded because it cuts text during Japanese composition; schemas check lengths.
export interface TextInputProps extends Omit<NativeTextInputProps, 'maxLength' | 'defaultValue'> {
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  hasError?: boolean;
  /** A unit such as 円, or a control such as an `IconButton`, shown after the text. */
  suffix?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

type AutoComplete = NativeTextInputProps['autoComplete'];

/** react-native-web passes the token through, although HTML has another name for a birth date. */
function toPlatformAutoComplete(token: AutoComplete): AutoComplete {
  return Platform.OS === 'web' && token === 'birthdate-full' ? ('bday' as AutoComplete) : token;
}

/**
 * The native input is uncontrolled, because setting its value interrupts Japanese composition on
 * iOS. It is remounted when `value` is changed by something other than typing.
 */
export function TextInput({
  label,
  value,
  onChangeText,
  hasError = false,
  suffix,
  autoComplete,
  onFocus,
  onBlur,
  style,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useFieldBoxStyle({ hasError, isFocused });

  const [shownText, setShownText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  const [mount, setMount] = useState({ key: 0, initialText: value });
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== shownText) {
      setShownText(value);
      setMount({ key: mount.key + 1, initialText: value });
    }
  }

  // A change of its text attributes resets the native input to `defaultValue`.
  const textAttributes = `${colors.ink} ${useWindowDimensions().fontScale}`;
  const [previousTextAttributes, setPreviousTextAttributes] = useState(textAttributes);
  if (textAttributes !== previousTextAttributes) {
    setPreviousTextAttributes(textAttributes);
    setMount({ key: mount.key + 1, initialText: shownText });
  }

  return (
    <View style={boxStyle}>
      <NativeTextInput
        key={mount.key}
        aria-label={label}
        aria-invalid={hasError}
        autoFocus={isFocused}
        placeholderTextColor={colors.muted}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoComplete={toPlatformAutoComplete(autoComplete)}
        {...props}
        defaultValue={mount.initialText}
        onChangeText={(text) => {
          setShownText(text);
          onChangeText(text);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
      />
      {typeof suffix === 'string' ? (
        <Text variant="support" color="muted" style={styles.unit}>
          {suffix}
        </Text>
      ) : (
        suffix
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    color: colors.ink,
    flex: 1,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    minWidth: 0,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: SPACE.md,
    paddingVertical: 11,
  },
  multiline: { height: 140, textAlignVertical: 'top' },
  unit: { paddingRight: SPACE.md },
}));
