import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ControlGroup } from '@/components/ui/ControlGroup';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Sheet } from '@/components/ui/Sheet';
import {
  getStampRoles,
  hasOverlongStampTitle,
  type StampConfig,
  type StampRole,
  toStampDefaults,
} from '@/core/slip/stamps';
import { useWriteOutcome } from '@/hooks/useWriteOutcome';
import { useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';
import type { Typeface } from '@/schemas/slipSchema';

import { PrintedSizePanel } from './PrintedSizePanel';
import { StampStepper } from './StampStepper';
import { StampTitleEditor } from './StampTitleEditor';

interface StampSheetProps {
  /** Holds the titles as typed, also past their limit. */
  config: StampConfig;
  typeface: Typeface;
  canSaveAsDefault?: boolean;
  onChange(changes: Partial<StampConfig>): void;
  onClose(): void;
}

export function StampSheet({
  config,
  typeface,
  canSaveAsDefault,
  onChange,
  onClose,
}: StampSheetProps): ReactElement {
  const { common, stamps } = useMessages();
  const { settings } = useStores();
  const reportWrite = useWriteOutcome();
  const [tappedRole, setTappedRole] = useState<StampRole>('approver');
  const selectedRole = getStampRoles(config.stampCount).includes(tappedRole) ? tappedRole : 'approver';
  const isInvalid = hasOverlongStampTitle(config);

  function saveAsDefault(): void {
    void reportWrite(settings.updateValue(toStampDefaults(config)), { message: stamps.savedAsDefault });
  }

  const footer = (
    <ButtonRow>
      {canSaveAsDefault && (
        <Button label={stamps.saveAsDefault} variant="outline" disabled={isInvalid} onPress={saveAsDefault} />
      )}
      <Button label={common.done} disabled={isInvalid} onPress={onClose} />
    </ButtonRow>
  );

  return (
    <Sheet title={stamps.title} subtitle={stamps.subtitle} footer={footer} onClose={onClose}>
      <PrintedSizePanel
        config={config}
        typeface={typeface}
        selectedRole={selectedRole}
        onSelectRole={setTappedRole}
      />
      <SectionTitle title={stamps.count}>
        <StampStepper config={config} onChange={(stampCount) => onChange({ stampCount })} />
      </SectionTitle>
      <ControlGroup isDisabled={config.stampCount === 0}>
        <StampTitleEditor
          config={config}
          typeface={typeface}
          role={selectedRole}
          onChange={(stampTitles) => onChange({ stampTitles })}
        />
      </ControlGroup>
    </Sheet>
  );
}
