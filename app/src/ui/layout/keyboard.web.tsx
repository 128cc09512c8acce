import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

/** Asks mobile browsers to resize the page for the keyboard instead of covering it. */
export function KeyboardRoot({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <meta
        name="viewport"
        content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
      />
      {children}
    </>
  );
}

/** The page itself shrinks for the keyboard, so the view needs no inset of its own. */
export function KeyboardInsetView(props: ViewProps): ReactNode {
  return <View {...props} />;
}
