import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ControlGroup } from '@/components/ui/ControlGroup';
import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { getPageFormat, getStampBoxSizeMm } from '@/core/layout/pageLayout';
import { getStampPosition, SEAL_DIAMETER_MM, type StampConfig, type StampRole } from '@/core/slip/stamps';
import { useSettings } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';
import type { Settings } from '@/schemas/settingsSchema';
import type { Typeface } from '@/schemas/slipSchema';

import { StampBoxes } from './StampBoxes';
import { StampBoxOverlay } from './StampBoxOverlay';

const BOX_SIZE = 86;

/** A5, A4 and A4 ×2 print the slip at the same size. */
const PAPER_FORMATS = {
  slip: getPageFormat('single', 'slip'),
  full: getPageFormat('single', 'A4'),
  quarter: getPageFormat('a4x4', 'A4'),
};

function getLastUsedPaper({ pageSize, exportOptions: { layout } }: Settings): keyof typeof PAPER_FORMATS {
  if (layout === 'a4x4') return 'quarter';
  return layout === 'single' && pageSize === 'slip' ? 'slip' : 'full';
}

interface PrintedSizePanelProps {
  config: StampConfig;
  typeface: Typeface;
  selectedRole: StampRole;
  onSelectRole(role: StampRole): void;
}

export function PrintedSizePanel({
  config,
  typeface,
  selectedRole,
  onSelectRole,
}: PrintedSizePanelProps): ReactElement {
  const { stamps } = useMessages();
  const [paper, setPaper] = useState(getLastUsedPaper(useSettings()));
  const printedSizeMm = getStampBoxSizeMm(PAPER_FORMATS[paper]);

  function renderBoxOverlay(role: StampRole): ReactElement {
    const label = `${stamps.positions[getStampPosition(role, config.stampCount)]}: ${config.stampTitles[role] || stamps.blankTitle}`;
    return (
      <StampBoxOverlay
        label={label}
        printedSizeMm={printedSizeMm}
        isSelected={role === selectedRole}
        onSelect={() => onSelectRole(role)}
      />
    );
  }

  return (
    <View style={styles.panel}>
      <StampBoxes
        config={config}
        typeface={typeface}
        boxSize={BOX_SIZE}
        raisedRole={selectedRole}
        renderBoxOverlay={renderBoxOverlay}
      />
      <ControlGroup isDisabled={config.stampCount === 0}>
        <SegmentedControl label={stamps.paper} options={stamps.papers} value={paper} onChange={setPaper} />
        <View style={styles.result}>
          <Icon name="checkmark-circle" size={17} color="accentText" />
          <AppText variant="label" color="accentText" style={styles.resultText}>
            {stamps.sealFits(printedSizeMm, SEAL_DIAMETER_MM)}
          </AppText>
        </View>
      </ControlGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
  result: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  resultText: { flexShrink: 1 },
});
