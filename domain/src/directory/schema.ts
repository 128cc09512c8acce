import { type } from 'arktype';
import { defineText } from '../validation/text-fields';
import { Prefecture } from './prefectures';

/** A prefecture, city, bank or branch. `keywords` holds its readings and code, for searching. */
export const DirectoryEntry = type({ name: 'string', keywords: 'string' });
export type DirectoryEntry = typeof DirectoryEntry.infer;

export const CityQuery = type({ prefecture: Prefecture });
export const BranchQuery = type({ bankName: defineText({ maxLength: 50 }) });
