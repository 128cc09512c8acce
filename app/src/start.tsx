import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { initializeI18n } from './core/i18n/language';
import { createRuntime, RuntimeContext } from './core/runtime';
import type { Services } from './core/services';
import { Routes } from './routes';
import { ColorSchemeContext } from './ui/theme';

export function startApp(services: Services): void {
  initializeI18n(services.storage);
  const runtime = createRuntime(services);

  function App(): ReactNode {
    const colorScheme = useColorScheme();
    return (
      <RuntimeContext value={runtime}>
        <ColorSchemeContext value={colorScheme}>
          <Routes />
        </ColorSchemeContext>
      </RuntimeContext>
    );
  }
  registerRootComponent(App);
}
