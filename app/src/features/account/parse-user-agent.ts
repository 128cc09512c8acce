export interface Device {
  /** The kind of device, such as `iPhone` or `Windows`. Null if it is not recognized. */
  platform: string | null;
  /** Null for the phone app, and for a browser that is not recognized. */
  browser: string | null;
  isPhoneApp: boolean;
  isHandheld: boolean;
}

type NamedPatterns = [name: string, pattern: RegExp][];

// In both lists the first match wins, because a user agent also names the products that it imitates.
const PLATFORMS: NamedPatterns = [
  ['iPhone', /iPhone/],
  ['iPad', /iPad/],
  ['iOS', /CFNetwork/],
  ['Android', /Android|okhttp/],
  ['Windows', /Windows/],
  ['Mac', /Macintosh/],
  ['Chromebook', /CrOS/],
  ['Linux', /Linux/],
];
const BROWSERS: NamedPatterns = [
  ['LINE', /\bLine\//],
  ['Edge', /Edg(A|iOS)?\//],
  ['Firefox', /(Firefox|FxiOS)\//],
  ['Chrome', /(Chrome|CriOS)\//],
  ['Safari', /Safari\//],
];

// The phone app sends the default user agent of its platform's HTTP client.
const NATIVE_HTTP_CLIENT = /CFNetwork|okhttp/;

function findName(patterns: NamedPatterns, userAgent: string): string | null {
  return patterns.find(([, pattern]) => pattern.test(userAgent))?.[0] ?? null;
}

export function parseUserAgent(userAgent: string): Device {
  const isPhoneApp = NATIVE_HTTP_CLIENT.test(userAgent);
  return {
    platform: findName(PLATFORMS, userAgent),
    browser: findName(BROWSERS, userAgent),
    isPhoneApp,
    isHandheld: isPhoneApp || /Mobile|Android/.test(userAgent),
  };
}
