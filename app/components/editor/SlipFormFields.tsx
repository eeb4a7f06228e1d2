import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { StampCard } from '@/components/stamps/StampCard';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { TEXT_LIMITS } from '@/core/slip/limits';
import type { EditorActions } from '@/hooks/useEditorActions';
import { useFieldFocus } from '@/hooks/useFieldFocus';
import { useGlyphWarning } from '@/hooks/useGlyphWarning';
import type { SlipForm } from '@/hooks/useSlipForm';
import { useMessages } from '@/providers/EnvironmentContext';

import { DateRow } from './DateRow';
import { LinesSection } from './LinesSection';
import { TypefaceRow } from './TypefaceRow';

const MEMO_FIELD_ID = 'memo';

interface SlipFormFieldsProps {
  form: SlipForm;
  actions: EditorActions;
}

export function SlipFormFields({ form, actions }: SlipFormFieldsProps): ReactElement {
  const { draft, updateFields } = form;
  const { openOverlay } = actions;
  const { common, editor } = useMessages();
  const fieldFocus = useFieldFocus();
  const openAccountPicker = useCallback(
    (lineKey: string) => openOverlay({ kind: 'account', lineKey }),
    [openOverlay],
  );
  const openStampSheet = useCallback(() => openOverlay({ kind: 'stamps' }), [openOverlay]);

  return (
    <FormScrollView contentStyle={styles.content}>
      <Card isPadded>
        <DateRow
          date={draft.date}
          onChange={(date) => updateFields({ date })}
          onOpenPicker={() => openOverlay({ kind: 'date' })}
        />
        <TextField
          label={editor.fields.payee}
          value={draft.payee}
          lengthLimit={TEXT_LIMITS.payee}
          warningMessage={useGlyphWarning(draft.payee, draft.typeface)}
          accessory={
            <IconButton
              icon="chevron-down"
              label={editor.choosePayee}
              variant="plain"
              color="secondaryText"
              onPress={() => openOverlay({ kind: 'payee' })}
            />
          }
          returnKeyType="next"
          onChangeText={(payee) => updateFields({ payee })}
          onSubmitEditing={() => fieldFocus.focusField(draft.lines[0]?.key ?? MEMO_FIELD_ID)}
        />
      </Card>
      <LinesSection
        form={form}
        fieldFocus={fieldFocus}
        nextFieldId={MEMO_FIELD_ID}
        onChooseAccount={openAccountPicker}
      />
      <Card isPadded>
        <TextField
          ref={fieldFocus.registerField(MEMO_FIELD_ID)}
          label={editor.fields.memo}
          value={draft.memo}
          lengthLimit={TEXT_LIMITS.memo}
          warningMessage={useGlyphWarning(draft.memo, draft.typeface)}
          multiline
          onChangeText={(memo) => updateFields({ memo })}
        />
      </Card>
      <StampCard
        stampCount={draft.stampCount}
        stampTitles={draft.stampTitles}
        typeface={draft.typeface}
        onChange={updateFields}
        onOpenSheet={openStampSheet}
      />
      <Card>
        <TypefaceRow typeface={draft.typeface} onChange={(typeface) => updateFields({ typeface })} />
      </Card>
      <ButtonRow isEven>
        <Button
          label={common.duplicate}
          icon="copy-outline"
          variant="neutral"
          size="small"
          onPress={actions.duplicateSlip}
        />
        <Button
          label={common.delete}
          icon="trash-outline"
          variant="neutral"
          color="danger"
          size="small"
          onPress={actions.deleteSlip}
        />
      </ButtonRow>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, padding: spacing.gutter, paddingTop: spacing.gap },
});
