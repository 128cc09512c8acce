import { DeletionPreview, LegalLinks } from '@stylist/domain/account/schema';
import { PasswordConfirmation } from '@stylist/domain/auth/recovery-schema';
import { defineRoute, type Route } from '../../core/http/route';
import { clearRefreshCookie } from '../auth/refresh-cookie';
import { deleteAccount } from './delete-account';
import { exportAccount } from './export-account';
import { previewDeletion } from './preview-deletion';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    path: '/legal-links',
    summary: 'Get the URLs of the terms of service, the privacy policy and the contact page',
    access: 'public',
    response: LegalLinks,
    handle: ({ deps }) => deps.config.legalLinks,
  }),
  defineRoute({
    method: 'GET',
    path: '/me/export',
    summary: 'Download the personal data as a JSON file',
    access: 'user',
    rateLimits: ['exportPerUser'],
    binaryResponse: { contentType: 'application/json' },
    handle: ({ deps, actor }) => exportAccount(deps, actor),
  }),
  defineRoute({
    method: 'GET',
    path: '/me/deletion-preview',
    summary: 'Get what deleting the account would cancel',
    access: 'user',
    response: DeletionPreview,
    handle: ({ deps, actor }) => previewDeletion(deps.db, actor, deps.clock.now()),
  }),
  defineRoute({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    access: 'user',
    body: PasswordConfirmation,
    async handle({ deps, actor, body, reply }) {
      await deleteAccount(deps, actor, body.password);
      clearRefreshCookie(deps, reply);
    },
  }),
];
