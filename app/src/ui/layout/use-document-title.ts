/** Only a browser has a document title. */
export function useDocumentTitle(_screenTitle: string | null): void {}
