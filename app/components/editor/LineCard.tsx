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

/** An amount of this many characters fits half of the row. A longer one takes width from the account title. */
const HALF_ROW_AMOUNT_LENGTH = 9;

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
  const amountFlex = Math.min(2, Math.max(1, line.amountText.length / HALF_ROW_AMOUNT_LENGTH));

  return (
    <Card style={styles.card}>
      <View style={isStacked ? styles.column : styles.row}>
        <SelectField
          label={editor.lineField(editor.fields.accountTitle, lineNumber)}
          placeholder={editor.fields.accountTitle}
          value={line.accountTitle}
          onPress={() => onChooseAccount(line.key)}
          style={!isStacked && styles.field}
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
          style={!isStacked && { flex: amountFlex }}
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
  column: { gap: spacing.sm },
  field: { flex: 1 },
});
