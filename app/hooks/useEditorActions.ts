import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { getEntry, selectSlip } from '@/core/library/libraryIndex';
import { findAmountTargetIndex } from '@/core/slip/draft';
import { describeField } from '@/locales/descriptions';
import type { AppNavigation } from '@/navigation/routes';
import { useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';

import { useCreateSlip } from './useCreateSlip';
import { type OverlayState, useOverlay } from './useOverlay';
import { useSingleFlight } from './useSingleFlight';
import type { SlipForm } from './useSlipForm';
import { useToast } from './useToast';
import { useTrashItems } from './useTrashItems';

export type EditorOverlay =
  | { kind: 'date' | 'payee' | 'stamps' | 'export' }
  | { kind: 'account'; lineKey: string }
  | { kind: 'leave'; message: string; onConfirm(): void };

export interface EditorActions extends OverlayState<EditorOverlay> {
  openScan(): void;
  openZoom(): void;
  openExport(): void;
  duplicateSlip(): void;
  deleteSlip(): void;
}

/** The Editor's ways out, each of which first deals with unsaved or invalid input. */
export function useEditorActions({ draft, slip, errors, saveStatus, flushChanges }: SlipForm): EditorActions {
  const navigation = useNavigation<AppNavigation>();
  const { library } = useStores();
  const messages = useMessages();
  const { editor } = messages;
  const overlayState = useOverlay<EditorOverlay>();
  const showToast = useToast();
  const createSlip = useCreateSlip();
  const trashItems = useTrashItems();
  const runSingleFlight = useSingleFlight();
  const isDeletedRef = useRef(false);

  useEffect(() => {
    if (saveStatus === 'failed') showToast({ tone: 'error', message: editor.saveFailed });
  }, [saveStatus, showToast, editor]);

  async function leaveEditor(action: NavigationAction): Promise<void> {
    const losses = errors.map((error) => {
      const fieldName = describeField(error, messages);
      return error.field === 'amount' ? editor.droppedAmount(fieldName) : editor.droppedText(fieldName);
    });
    if (!(await flushChanges())) losses.push(editor.droppedChanges);

    const onConfirm = (): void => navigation.dispatch(action);
    if (losses.length === 0 || isDeletedRef.current) onConfirm();
    else overlayState.openOverlay({ kind: 'leave', message: losses.join('\n'), onConfirm });
  }

  usePreventRemove(saveStatus !== 'saved' || errors.length > 0, ({ data }) => void leaveEditor(data.action));

  function validateFields(): boolean {
    if (errors.length === 0) return true;
    const fieldNames = errors
      .map((error) => describeField(error, messages))
      .join(messages.common.listSeparator);
    showToast({ tone: 'error', message: editor.fixErrors(fieldNames) });
    return false;
  }

  async function saveOrReport(): Promise<boolean> {
    const isSaved = await flushChanges();
    if (!isSaved) showToast({ tone: 'error', message: editor.saveFailed });
    return isSaved;
  }

  return {
    ...overlayState,
    openScan() {
      Keyboard.dismiss();
      navigation.navigate('Scan', {
        slipNumber: slip.number,
        currentPayee: slip.payee.trim(),
        amountLineIndex: findAmountTargetIndex(draft),
      });
    },
    openZoom() {
      Keyboard.dismiss();
      navigation.navigate('PreviewZoom', { slip });
    },
    openExport() {
      if (!validateFields()) return;
      // The sheet exports the draft's slip, so a failed save does not block it.
      void flushChanges();
      overlayState.openOverlay({ kind: 'export' });
    },
    duplicateSlip: () =>
      runSingleFlight(async () => {
        if (!validateFields() || !(await saveOrReport())) return;
        const { folderId } = getEntry(library.state.getState().index, slip.number);
        await createSlip({ folderId, sourceNumber: slip.number });
      }),
    deleteSlip: () =>
      runSingleFlight(async () => {
        if ((await saveOrReport()) && (await trashItems(selectSlip(slip.number)))) {
          isDeletedRef.current = true;
          navigation.goBack();
        }
      }),
  };
}
