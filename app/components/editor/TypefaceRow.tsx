import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ControlRow } from '@/components/ui/ControlRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsLargeText, useMessages } from '@/providers/EnvironmentContext';
import type { Typeface } from '@/schemas/slipSchema';

interface TypefaceRowProps {
  typeface: Typeface;
  onChange(typeface: Typeface): void;
}

export function TypefaceRow({ typeface, onChange }: TypefaceRowProps): ReactElement {
  const { editor } = useMessages();
  const isLargeText = useIsLargeText();
  return (
    <ControlRow label={editor.typeface}>
      <SegmentedControl
        label={editor.typeface}
        options={editor.typefaces}
        value={typeface}
        onChange={onChange}
        style={isLargeText ? styles.stacked : styles.inline}
      />
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  inline: { width: '62%' },
  stacked: { width: '100%' },
});
