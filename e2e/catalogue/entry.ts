import type { Scenario } from './scenario';

/** A control to press: a translation key such as `common:save`, or a pattern of its name. */
export type Control = string | RegExp;

export interface CatalogueEntry {
  name: string;
  /** A route of app/src/app, optionally with a query string. */
  route: string;
  /** Replaces `[id]` in `route`. */
  getId?: (scenario: Scenario) => string;
  /** Holds the screen in a state by interfering with the search request, or by going offline. */
  network?: 'stalled' | 'failing' | 'malformed' | 'offline';
  /** Text to type once the screen has loaded, by the translation key of the field's label. */
  fields?: Record<string, string>;
  /** Further states, entered in order by pressing their controls. Sheets close after each. */
  states?: Record<string, Control[]>;
}

export interface CatalogueSection {
  name: string;
  /** Signed out if omitted. */
  user?: keyof Scenario['users'];
  entries: CatalogueEntry[];
}
