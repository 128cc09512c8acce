import { createContext, use, useState, type ReactNode } from 'react';
import { createStore, type Store } from '../../core/store';

const EmailDraftContext = createContext<Store<string> | null>(null);

/** Passes a typed email between screens in memory, because a URL reaches the history and logs. */
export function EmailDraftProvider({ children }: { children: ReactNode }): ReactNode {
  const [emailDraft] = useState(() => createStore(''));
  return <EmailDraftContext value={emailDraft}>{children}</EmailDraftContext>;
}

export function useEmailDraft(): Store<string> {
  const emailDraft = use(EmailDraftContext);
  if (!emailDraft) throw new Error('useEmailDraft requires an EmailDraftProvider');
  return emailDraft;
}
