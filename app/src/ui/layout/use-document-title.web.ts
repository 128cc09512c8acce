import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { updateDocumentTitle } from '../../core/document-title.web';

/** Names the browser's tab and history entry after the focused screen, unless `screenTitle` is null. */
export function useDocumentTitle(screenTitle: string | null): void {
  useFocusEffect(
    useCallback(() => {
      if (screenTitle !== null) updateDocumentTitle({ screenTitle });
    }, [screenTitle]),
  );
}
