import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { fontScales, spacing } from '@/constants/theme';
import { formatYen, getSlipTotal } from '@/core/slip/amounts';
import { addLine } from '@/core/slip/draft';
import { MAX_LINE_COUNT } from '@/core/slip/limits';
import type { FieldFocus } from '@/hooks/useFieldFocus';
import { useLineRemoval } from '@/hooks/useLineRemoval';
import type { SlipForm } from '@/hooks/useSlipForm';
import { useMessages } from '@/providers/EnvironmentContext';

import { LineCard } from './LineCard';

interface LinesSectionProps {
  form: SlipForm;
  fieldFocus: FieldFocus;
  /** The field that Return moves to from the last line. */
  nextFieldId: string;
  onChooseAccount(lineKey: string): void;
}

export function LinesSection({
  form: { draft, slip, updateDraft },
  fieldFocus,
  nextFieldId,
  onChooseAccount,
}: LinesSectionProps): ReactElement {
  const { common, editor } = useMessages();
  const handleRemove = useLineRemoval(draft, updateDraft);
  const [addedLineKey, setAddedLineKey] = useState<string>();
  const total = formatYen(getSlipTotal(slip));

  function handleAdd(): void {
    setAddedLineKey(addLine(draft).lines.at(-1)?.key);
    updateDraft(addLine);
  }

  return (
    <>
      <SectionTitle title={editor.lines} caption={`${draft.lines.length} / ${MAX_LINE_COUNT}`}>
        <View accessible role="summary" aria-label={common.total(total)} style={styles.total}>
          <AppText variant="caption" color="secondaryText" maxScale={fontScales.chrome}>
            {editor.total}
          </AppText>
          <AppText variant="title" maxScale={fontScales.chrome}>
            {total}
          </AppText>
        </View>
      </SectionTitle>
      {draft.lines.map((line, index) => (
        <LineCard
          key={line.key}
          line={line}
          lineNumber={index + 1}
          typeface={draft.typeface}
          autoFocus={line.key === addedLineKey}
          fieldFocus={fieldFocus}
          nextFieldId={draft.lines[index + 1]?.key ?? nextFieldId}
          updateDraft={updateDraft}
          onChooseAccount={onChooseAccount}
          onRemove={handleRemove}
        />
      ))}
      {draft.lines.length < MAX_LINE_COUNT ? (
        <Button
          label={editor.addLine}
          icon="add"
          variant="plain"
          color="accentText"
          size="small"
          onPress={handleAdd}
          style={styles.addButton}
        />
      ) : (
        <AppText variant="caption" color="secondaryText" isCentered>
          {editor.lineLimit}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
    flexShrink: 1,
  },
  addButton: { marginVertical: -spacing.sm },
});
