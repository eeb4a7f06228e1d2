import { useCallback, useEffect, useRef } from 'react';

import {
  canRestoreLine,
  isBlankLine,
  type LineDraft,
  removeLine,
  restoreLine,
  type SlipDraft,
} from '@/core/slip/draft';
import { useMessages } from '@/providers/EnvironmentContext';

import type { SlipForm } from './useSlipForm';
import { useToast } from './useToast';

/** Returns a stable function that removes a line and offers Undo for as long as the Editor is open. */
export function useLineRemoval(
  draft: SlipDraft,
  updateDraft: SlipForm['updateDraft'],
): (line: LineDraft, lineNumber: number) => void {
  const { editor } = useMessages();
  const showToast = useToast();
  const latestDraftRef = useRef(draft);
  const dismissToastRef = useRef<() => void>(undefined);

  useEffect(() => {
    latestDraftRef.current = draft;
  });
  useEffect(() => () => dismissToastRef.current?.(), []);

  return useCallback(
    (line, lineNumber) => {
      function undoRemoval(): void {
        if (canRestoreLine(latestDraftRef.current))
          updateDraft((current) => restoreLine(current, line, lineNumber - 1));
        else showToast({ tone: 'error', message: editor.lineLimit });
      }

      updateDraft((current) => removeLine(current, line.key));
      if (isBlankLine(line)) return;
      dismissToastRef.current = showToast({
        tone: 'info',
        message: editor.lineRemoved(lineNumber),
        onUndo: undoRemoval,
      });
    },
    [updateDraft, showToast, editor],
  );
}
