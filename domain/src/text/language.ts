import { type } from 'arktype';

export const Language = type("'ja' | 'en'");
export type Language = typeof Language.infer;
