import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { initializeI18n } from './core/i18n/language';
import { createRuntime, RuntimeContext } from './core/runtime';
import type { Services } from './core/services';
import { Routes } from './routes';

export function startApp(services: Services): void {
  initializeI18n(services.storage);
  const runtime = createRuntime(services);

  function App(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <Routes />
      </RuntimeContext>
    );
  }
  registerRootComponent(App);
}
