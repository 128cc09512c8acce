import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return <KeyboardProvider>{children}</KeyboardProvider>;
}

/** A view that shrinks by the part of it that the keyboard covers. */
export function KeyboardInsetView(props: ViewProps): ReactNode {
  return <KeyboardAvoidingView {...props} behavior="padding" />;
}
