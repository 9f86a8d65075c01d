import { useCallback, useState } from 'react';
import { useDrafts } from '../../data/drafts';

interface Draft<Value> {
  draft: Value;
  /** Changes the named fields and keeps the rest. */
  updateDraft: (change: Partial<Value>) => void;
  clearDraft: () => void;
}

/** What a person has typed, kept for their account across restarts until it is cleared. */
export function useDraft<Value extends object>(key: string, blank: Value): Draft<Value> {
  const [firstBlank] = useState(blank);
  const saved = useDrafts((drafts) => drafts[key]) as Value | undefined;
  const updateDraft = useCallback(
    (change: Partial<Value>) =>
      useDrafts.setState((drafts) => ({ [key]: { ...(drafts[key] ?? firstBlank), ...change } })),
    [key, firstBlank],
  );
  const clearDraft = useCallback(() => useDrafts.setState({ [key]: undefined }), [key]);
  return { draft: saved ?? firstBlank, updateDraft, clearDraft };
}
