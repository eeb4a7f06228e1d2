import type { ReactElement } from 'react';

import { EditorHeader } from '@/components/editor/EditorHeader';
import { EditorOverlayView } from '@/components/editor/EditorOverlayView';
import { PreviewDock } from '@/components/editor/PreviewDock';
import { SlipFormFields } from '@/components/editor/SlipFormFields';
import { KeyboardSpacer } from '@/components/ui/KeyboardSpacer';
import { Screen } from '@/components/ui/Screen';
import { useEditorActions } from '@/hooks/useEditorActions';
import { useSlipForm } from '@/hooks/useSlipForm';
import type { ScreenProps } from '@/navigation/routes';

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>): ReactElement {
  const { slipNumber, scanSelection } = route.params;
  const form = useSlipForm(slipNumber, scanSelection);
  const actions = useEditorActions(form);
  const { overlay, closeOverlay } = actions;

  return (
    <Screen sheet={overlay && <EditorOverlayView overlay={overlay} form={form} onClose={closeOverlay} />}>
      <EditorHeader
        slipNumber={slipNumber}
        saveStatus={form.saveStatus}
        onBack={navigation.goBack}
        onScan={actions.openScan}
        onExport={actions.openExport}
      />
      <SlipFormFields form={form} actions={actions} />
      <PreviewDock slip={form.slip} onPress={actions.openZoom} />
      <KeyboardSpacer />
    </Screen>
  );
}
