import { definePage } from '@stylist/domain/api';
import { SalonSearchQuery, SalonSearchResult } from '@stylist/domain/search/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { searchSalons } from './search-salons';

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
];
