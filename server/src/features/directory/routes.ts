import { definePage, toSinglePage } from '@stylist/domain/api';
import { BranchQuery, CityQuery, DirectoryEntry } from '@stylist/domain/directory/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { listBanks, listBranches } from './banks';
import { listCities, listPrefectures } from './places';

const DirectoryPage = definePage(DirectoryEntry);

export const directoryRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/directory/prefectures',
    summary: 'List the prefectures',
    access: 'user',
    response: DirectoryPage,
    handle: () => toSinglePage(listPrefectures()),
  }),
  defineRoute({
    method: 'GET',
    path: '/directory/cities',
    summary: 'List the cities and wards of a prefecture',
    access: 'user',
    query: CityQuery,
    response: DirectoryPage,
    handle: ({ query }) => toSinglePage(listCities(query.prefecture)),
  }),
  defineRoute({
    method: 'GET',
    path: '/directory/banks',
    summary: 'List the banks',
    access: 'user',
    response: DirectoryPage,
    handle: () => toSinglePage(listBanks()),
  }),
  defineRoute({
    method: 'GET',
    path: '/directory/branches',
    summary: 'List the branches of a bank',
    access: 'user',
    query: BranchQuery,
    response: DirectoryPage,
    handle: ({ query }) => toSinglePage(listBranches(query.bankName)),
  }),
];
