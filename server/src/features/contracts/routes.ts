import { IdParams } from '@stylist/domain/api';
import { Contract, OfferInput, SignatureInput, VoidInput } from '@stylist/domain/contracts/schema';
import { defineRoute, type Route } from '../../core/http/route';
import { getContract, readContractPdf } from './get-contract';
import { offerContract } from './offer-contract';
import { signContract } from './sign-contract';
import { voidContract } from './void-contract';

export const contractRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    path: '/applications/:id/contract',
    summary: 'Offer a contract to an applicant',
    access: 'salon',
    params: IdParams,
    body: OfferInput,
    idempotent: true,
    status: 201,
    response: Contract,
    handle: ({ deps, actor, params, body, idempotencyKey }) =>
      offerContract(deps, actor, params.id, body, idempotencyKey),
  }),
  defineRoute({
    method: 'GET',
    path: '/contracts/:id',
    summary: 'Get a contract',
    access: 'party',
    params: IdParams,
    response: Contract,
    handle: ({ deps, actor, params }) => getContract(deps.db, actor, params.id),
  }),
  defineRoute({
    method: 'GET',
    path: '/contracts/:id/pdf',
    summary: 'Get the PDF of a signed contract',
    access: 'party',
    params: IdParams,
    binaryResponse: { contentType: 'application/pdf' },
    handle: ({ deps, actor, params }) => readContractPdf(deps, actor, params.id),
  }),
  defineRoute({
    method: 'POST',
    path: '/contracts/:id/sign',
    summary: 'Sign an offered contract',
    access: 'hairdresser',
    params: IdParams,
    body: SignatureInput,
    idempotent: true,
    response: Contract,
    handle: ({ deps, actor, params, body, idempotencyKey }) =>
      signContract(deps, actor, params.id, body, idempotencyKey),
  }),
  defineRoute({
    method: 'POST',
    path: '/contracts/:id/void',
    summary: 'Void an offer or end a signed contract',
    access: 'party',
    params: IdParams,
    body: VoidInput,
    response: Contract,
    handle: ({ deps, actor, params, body }) => voidContract(deps, actor, params.id, body),
  }),
];
