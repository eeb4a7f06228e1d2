import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ControlRow } from '@/components/ui/ControlRow';
import { Divider } from '@/components/ui/Divider';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { LinkRow } from '@/components/ui/LinkRow';
import { spacing } from '@/constants/theme';
import { TEXT_LIMITS } from '@/core/slip/limits';
import { hasOverlongStampTitle, type StampConfig } from '@/core/slip/stamps';
import { useMessages } from '@/providers/EnvironmentContext';
import type { Typeface } from '@/schemas/slipSchema';

import { StampBoxes } from './StampBoxes';
import { StampStepper } from './StampStepper';

const BOX_SIZE = 76;

interface StampCardProps extends StampConfig {
  typeface: Typeface;
  onChange(changes: Partial<StampConfig>): void;
  onOpenSheet(): void;
}

export const StampCard = memo(function StampCard({
  typeface,
  onChange,
  onOpenSheet,
  ...config
}: StampCardProps): ReactElement {
  const { field, stamps } = useMessages();
  return (
    <Card>
      <ControlRow label={stamps.title}>
        <StampStepper config={config} onChange={(stampCount) => onChange({ stampCount })} />
      </ControlRow>
      {/* A shortcut for touch. A screen reader uses the row below. */}
      <Pressable accessible={false} tabIndex={-1} onPress={onOpenSheet} style={styles.picture}>
        <StampBoxes config={config} typeface={typeface} boxSize={BOX_SIZE} />
        <FieldMessage
          errorMessage={hasOverlongStampTitle(config) ? field.tooLong(TEXT_LIMITS.stampTitle) : undefined}
        />
      </Pressable>
      <Divider />
      <LinkRow label={stamps.openSheet} onPress={onOpenSheet} />
    </Card>
  );
});

const styles = StyleSheet.create({
  picture: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
