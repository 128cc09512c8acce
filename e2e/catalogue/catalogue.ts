import type { CatalogueEntry, CatalogueSection } from './entry';
import { HAIRDRESSER_SCREENS, NEW_HAIRDRESSER_SCREENS } from './hairdresser-screens';
import {
  COLLEAGUE_SCREENS,
  NEW_OWNER_SCREENS,
  NEW_STAFF_SCREENS,
  OWNER_SCREENS,
} from './salon-screens';

const SIGNED_OUT_SCREENS: CatalogueEntry[] = [
  { name: 'sign-in', route: '/sign-in' },
  { name: 'sign-up', route: '/sign-up', states: { invalid: ['auth:signUp.submit'] } },
  {
    name: 'reset-password',
    route: '/reset-password',
    fields: { 'auth:email': 'sample@example.com' },
    states: { code: ['auth:code.send'] },
  },
  { name: 'not-found', route: '/no-such-route' },
];

const SETTINGS_SCREENS: CatalogueEntry[] = [
  { name: 'menu', route: '/settings', states: { 'sign-out': ['settings:signOut.action'] } },
  { name: 'email', route: '/settings/email' },
  { name: 'password', route: '/settings/password' },
  {
    name: 'devices',
    route: '/settings/devices',
    states: { 'end-all': ['account:devices.endAll'] },
  },
  { name: 'blocked', route: '/settings/blocked' },
  {
    name: 'delete-account',
    route: '/settings/delete-account',
    states: { confirm: ['accountDeletion:proceed'] },
  },
];

/** The sections in groups of similar size. A test visits one group, with one scenario. */
export const SECTION_GROUPS: Record<string, CatalogueSection[]> = {
  hairdresser: [{ name: 'hairdresser', user: 'hairdresser', entries: HAIRDRESSER_SCREENS }],
  salon: [
    { name: 'salon', user: 'owner', entries: OWNER_SCREENS },
    { name: 'colleague', user: 'colleague', entries: COLLEAGUE_SCREENS },
  ],
  account: [
    { name: 'new-hairdresser', user: 'newHairdresser', entries: NEW_HAIRDRESSER_SCREENS },
    { name: 'new-staff', user: 'newStaff', entries: NEW_STAFF_SCREENS },
    { name: 'new-salon', user: 'newOwner', entries: NEW_OWNER_SCREENS },
    { name: 'settings', user: 'hairdresser', entries: SETTINGS_SCREENS },
    { name: 'signed-out', entries: SIGNED_OUT_SCREENS },
  ],
};

/** Every screen of the app, for the accessibility tests and the screenshots. */
export const CATALOGUE = Object.values(SECTION_GROUPS).flat();
