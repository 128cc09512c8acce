// The viewport settings in public/index.html make the browser resize the page for the keyboard,
// so neither a provider nor an inset is necessary.
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export function KeyboardInsetView({ style, children }: ViewProps): ReactNode {
  return <View style={style}>{children}</View>;
}
