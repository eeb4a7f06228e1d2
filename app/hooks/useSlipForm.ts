import { useCallback, useMemo, useState } from 'react';

import { getSlip } from '@/core/library/queries';
import {
  applyScanSelection,
  createDraft,
  type DraftError,
  findDraftErrors,
  type ScanSelection,
  type SlipDraft,
  toSlipContent,
} from '@/core/slip/draft';
import { useStores } from '@/providers/DataContext';
import type { PrintableSlip } from '@/schemas/slipSchema';

import { type Autosave, useAutosave } from './useAutosave';

export interface SlipForm extends Autosave {
  draft: SlipDraft;
  /** What the draft prints and saves. */
  slip: PrintableSlip;
  errors: DraftError[];
  updateFields(changes: Partial<SlipDraft>): void;
  updateDraft(applyChange: (draft: SlipDraft) => SlipDraft): void;
}

/** Holds the Editor's draft of a slip, and applies each new `scanSelection` to it once. */
export function useSlipForm(slipNumber: number, scanSelection: ScanSelection | undefined): SlipForm {
  const { library } = useStores();
  const [draft, setDraft] = useState(() => createDraft(getSlip(library.state.getState(), slipNumber)));
  const [appliedSelection, setAppliedSelection] = useState(scanSelection);
  if (scanSelection && scanSelection !== appliedSelection) {
    setAppliedSelection(scanSelection);
    setDraft(applyScanSelection(draft, scanSelection));
  }

  const content = useMemo(() => toSlipContent(draft), [draft]);
  const slip = useMemo(() => ({ ...content, number: slipNumber }), [content, slipNumber]);
  const autosave = useAutosave(content, (value) => library.saveSlip(slipNumber, value));
  const updateFields = useCallback(
    (changes: Partial<SlipDraft>) => setDraft((current) => ({ ...current, ...changes })),
    [],
  );

  return {
    ...autosave,
    draft,
    slip,
    errors: findDraftErrors(draft),
    updateFields,
    updateDraft: setDraft,
  };
}
