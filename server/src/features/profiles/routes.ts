import { Profile, ProfileInput } from '@stylist/domain/profiles/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { getProfile } from './get-profile';
import { saveProfile } from './save-profile';

export const profileRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/me/profile',
    summary: 'Get the résumé and contract details; 404 until the first save',
    access: 'hairdresser',
    response: Profile,
    handle: ({ deps, actor }) => getProfile(deps.db, actor.userId),
  }),
  defineRoute({
    method: 'PUT',
    path: '/me/profile',
    summary: 'Save the profile and increment the résumé version',
    access: 'hairdresser',
    body: ProfileInput,
    response: Profile,
    handle: ({ deps, actor, body }) => saveProfile(deps, actor, body),
  }),
];
