import type { ReactElement } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { NamePickerSheet } from '@/components/lists/NamePickerSheet';
import { StampSheet } from '@/components/stamps/StampSheet';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { parseCalendarDate, toCalendarDate } from '@/core/slip/calendarDate';
import { updateLine } from '@/core/slip/draft';
import type { EditorOverlay } from '@/hooks/useEditorActions';
import type { SlipForm } from '@/hooks/useSlipForm';
import { useMessages, useNativeViews } from '@/providers/EnvironmentContext';

interface EditorOverlayViewProps {
  overlay: EditorOverlay;
  form: SlipForm;
  onClose(): void;
}

export function EditorOverlayView({ overlay, form, onClose }: EditorOverlayViewProps): ReactElement {
  const { draft, slip, updateFields, updateDraft } = form;
  const { DatePicker } = useNativeViews();
  const { editor } = useMessages();

  switch (overlay.kind) {
    case 'date':
      return (
        <DatePicker
          value={parseCalendarDate(draft.date)}
          onSelect={(date) => updateFields({ date: toCalendarDate(date) })}
          onClose={onClose}
        />
      );
    case 'payee':
      return (
        <NamePickerSheet
          kind="payee"
          currentName={slip.payee}
          onSelect={(payee) => updateFields({ payee })}
          onClose={onClose}
        />
      );
    case 'account':
      return (
        <NamePickerSheet
          kind="account"
          currentName={draft.lines.find(({ key }) => key === overlay.lineKey)?.accountTitle ?? ''}
          onSelect={(accountTitle) =>
            updateDraft((current) => updateLine(current, overlay.lineKey, { accountTitle }))
          }
          onClose={onClose}
        />
      );
    case 'stamps':
      return (
        <StampSheet
          config={draft}
          typeface={draft.typeface}
          canSaveAsDefault
          onChange={updateFields}
          onClose={onClose}
        />
      );
    case 'export':
      return <ExportSheet slips={[slip]} onClose={onClose} />;
    case 'leave':
      return (
        <ConfirmSheet
          title={editor.leaveTitle}
          message={overlay.message}
          confirmLabel={editor.leave}
          cancelLabel={editor.keepEditing}
          onConfirm={overlay.onConfirm}
          onClose={onClose}
        />
      );
  }
}
