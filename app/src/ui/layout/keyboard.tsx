import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

interface KeyboardInsetViewProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The safe-area padding at the bottom of the content, which the keyboard may cover. */
  bottomInset: number;
}

/** A view that shrinks by the part of it that the keyboard covers. */
export function KeyboardInsetView({ bottomInset, ...props }: KeyboardInsetViewProps): ReactNode {
  return (
    <KeyboardAvoidingView {...props} behavior="padding" keyboardVerticalOffset={-bottomInset} />
  );
}
