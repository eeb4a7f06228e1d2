import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { parseAmountInput } from '@/core/slip/amountInput';
import { formatLineAmount, type LineDraft, updateLine } from '@/core/slip/draft';
import { TEXT_LIMITS } from '@/core/slip/limits';
import type { FieldFocus } from '@/hooks/useFieldFocus';
import { useGlyphWarning } from '@/hooks/useGlyphWarning';
import type { SlipForm } from '@/hooks/useSlipForm';
import { useIsLargeText, useMessages } from '@/providers/EnvironmentContext';
import type { Typeface } from '@/schemas/slipSchema';

const MIN_FIELD_WIDTH = 124;
/** An amount field needs its frame plus this much per character, and wraps to its own row when it lacks it. */
const AMOUNT_CHARACTER_WIDTH = 12;
const AMOUNT_FRAME_WIDTH = 46;

interface LineCardProps {
  line: LineDraft;
  lineNumber: number;
  typeface: Typeface;
  autoFocus: boolean;
  /** The amount input registers under `line.key`. */
  fieldFocus: FieldFocus;
  /** The field that Return moves to from the description. */
  nextFieldId: string;
  updateDraft: SlipForm['updateDraft'];
  onChooseAccount(lineKey: string): void;
  onRemove(line: LineDraft, lineNumber: number): void;
}

export const LineCard = memo(function LineCard({
  line,
  lineNumber,
  typeface,
  autoFocus,
  fieldFocus,
  nextFieldId,
  updateDraft,
  onChooseAccount,
  onRemove,
}: LineCardProps): ReactElement {
  const { editor } = useMessages();
  const isStacked = useIsLargeText();
  const amountInput = parseAmountInput(line.amountText);
  const descriptionFieldId = `${line.key}.description`;
  // Applied as `width`, because Yoga keeps a mounted node's first `flexBasis`.
  const amountWidth = Math.max(
    MIN_FIELD_WIDTH,
    AMOUNT_FRAME_WIDTH + line.amountText.length * AMOUNT_CHARACTER_WIDTH,
  );

  return (
    <Card style={styles.card}>
      <View style={[styles.row, styles.wrappingRow]}>
        <SelectField
          label={editor.lineField(editor.fields.accountTitle, lineNumber)}
          placeholder={editor.accountPlaceholder}
          value={line.accountTitle}
          onPress={() => onChooseAccount(line.key)}
          style={[styles.wrappingField, { width: isStacked ? '100%' : MIN_FIELD_WIDTH }]}
        />
        <TextField
          ref={fieldFocus.registerField(line.key)}
          label={editor.lineField(editor.fields.amount, lineNumber)}
          prefix="¥"
          isAmount
          value={line.amountText}
          isInvalid={amountInput.status === 'invalid'}
          autoFocus={autoFocus}
          inputMode="numeric"
          returnKeyType="next"
          inputAccessoryViewButtonLabel={editor.nextField}
          onChangeText={(amountText) => updateDraft((draft) => updateLine(draft, line.key, { amountText }))}
          onBlur={() => updateDraft((draft) => formatLineAmount(draft, line.key))}
          onSubmitEditing={() => fieldFocus.focusField(descriptionFieldId)}
          style={[styles.wrappingField, { width: isStacked ? '100%' : amountWidth }]}
        />
      </View>
      <FieldMessage
        errorMessage={amountInput.status === 'invalid' ? editor.amountErrors[amountInput.reason] : undefined}
        warningMessage={useGlyphWarning(line.accountTitle, typeface)}
      />
      <View style={[styles.row, styles.descriptionRow]}>
        <TextField
          ref={fieldFocus.registerField(descriptionFieldId)}
          label={editor.lineField(editor.fields.description, lineNumber)}
          prefix=""
          placeholder={editor.fields.description}
          value={line.description}
          lengthLimit={TEXT_LIMITS.description}
          warningMessage={useGlyphWarning(line.description, typeface)}
          returnKeyType="next"
          onChangeText={(description) => updateDraft((draft) => updateLine(draft, line.key, { description }))}
          onSubmitEditing={() => fieldFocus.focusField(nextFieldId)}
          style={styles.field}
        />
        <IconButton
          icon="remove-circle-outline"
          label={editor.removeLine(lineNumber)}
          variant="plain"
          color="secondaryText"
          onPress={() => onRemove(line, lineNumber)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  card: { padding: spacing.gap },
  descriptionRow: { marginTop: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  wrappingField: { flexGrow: 1, flexShrink: 1 },
  field: { flex: 1 },
});
