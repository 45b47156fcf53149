import {useState} from 'react';

export type DraftState<Draft> = {
  draft: Draft;
  hasChanges: boolean;
  change: (changes: Partial<Draft>) => void;
};

export const useDraft = <Draft>(create: () => Draft): DraftState<Draft> => {
  const [first] = useState(create);
  const [draft, setDraft] = useState(first);
  return {
    draft,
    hasChanges: JSON.stringify(draft) !== JSON.stringify(first),
    change: changes => setDraft(old => ({...old, ...changes})),
  };
};
