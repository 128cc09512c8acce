// Hermes has no `Intl.PluralRules`, which i18next requires.
import 'intl-pluralrules';

class MessageEventPolyfill extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data?: unknown } = {}) {
    super(type);
    this.data = data;
  }
}

// React Native has no global `MessageEvent`, and partysocket constructs one for every message.
if (!('MessageEvent' in globalThis)) {
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}
