import { definePage, toSinglePage } from '@stylist/domain/api';
import {
  SalonSearchQuery,
  SalonSearchResult,
  SuggestionQuery,
  TimeSuggestions,
} from '@stylist/domain/search/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { searchSalons } from './search-salons';
import { suggestTimes } from './suggest-times';

export const searchRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/salons',
    summary: 'Search salons by area and free time',
    access: 'user',
    query: SalonSearchQuery,
    response: definePage(SalonSearchResult),
    handle: ({ deps, actor, query }) => searchSalons(deps, actor, query),
  }),
  defineRoute({
    method: 'GET',
    path: '/time-suggestions',
    summary: 'List the nearest free times at contracted salons where a time is not bookable',
    access: 'hairdresser',
    query: SuggestionQuery,
    response: definePage(TimeSuggestions),
    handle: ({ deps, actor, query }) => suggestTimes(deps, actor, query).then(toSinglePage),
  }),
];
