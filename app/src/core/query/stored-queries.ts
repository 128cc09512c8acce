import { definePage } from '@stylist/domain/api';
import { Schedule } from '@stylist/domain/bookings/grid-schema';
import { Booking } from '@stylist/domain/bookings/schema';
import { Message, MESSAGE_PAGE_SIZE, Thread } from '@stylist/domain/chat/schema';
import { Badges } from '@stylist/domain/notifications/schema';
import { Profile } from '@stylist/domain/profiles/schema';
import { Salon } from '@stylist/domain/salons/schema';
import type { InfiniteData } from '@tanstack/react-query';
import { type, type Type } from 'arktype';
import type { GetPath } from '../api/create-api';

const MAX_STORED_PAGES = 5;

export interface StoragePolicy {
  /** Restored data that fails this schema was stored by another version of the app, and is dropped. */
  schema: { allows: (data: unknown) => boolean };
  /** Returns the part of the query's data to store. All of it is stored by default. */
  selectData?: (data: never) => unknown;
}

function defineListPolicy<Item>(item: Type<Item>): StoragePolicy {
  return {
    schema: type.raw({ pages: [definePage(item), '[]'] }),
    selectData: ({ pages, pageParams }: InfiniteData<unknown>) => ({
      pages: pages.slice(0, MAX_STORED_PAGES),
      pageParams: pageParams.slice(0, MAX_STORED_PAGES),
    }),
  };
}

/**
 * The only queries that reach the device's storage. Never add contracts or applicants' résumés.
 * A booking, salon or thread is read from its list, which unlike its own query is kept current.
 */
export const STORAGE_POLICIES: Partial<Record<GetPath, StoragePolicy>> = {
  '/bookings': defineListPolicy(Booking),
  '/me/badges': { schema: Badges },
  '/me/profile': {
    schema: Profile.omit('contractDetails').or('null'),
    selectData: (profile: Profile | null) => profile && { ...profile, contractDetails: undefined },
  },
  '/me/salons': { schema: definePage(Salon) },
  '/salons/{id}/schedule': { schema: Schedule },
  '/threads': defineListPolicy(Thread),
  '/threads/{id}/messages': {
    schema: Message.array(),
    selectData: (messages: Message[]) => messages.slice(-MESSAGE_PAGE_SIZE),
  },
};
