import { QueryClientProvider } from '@tanstack/react-query';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { createQueryClient } from '../../core/query/query-client';
import { ToastHost } from '../../ui/feedback/toast';
import { KeyboardRoot } from '../../ui/layout/keyboard';
import { useColors } from '../../ui/theme';

export function RootLayout(): ReactNode {
  const colors = useColors();
  // Serves the signed-out screens. Each signed-in user gets a client of their own.
  const [publicQueryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={publicQueryClient}>
      <ThemeProvider
        value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } }}
      >
        <KeyboardRoot>
          <StatusBar style="auto" />
          <Stack screenOptions={{ headerShown: false }} />
          <ToastHost />
        </KeyboardRoot>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
