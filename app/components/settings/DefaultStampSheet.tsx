import { type ReactElement, useState } from 'react';

import { StampSheet } from '@/components/stamps/StampSheet';
import { getDefaultStampConfig, type StampConfig, toStampDefaults } from '@/core/slip/stamps';
import { useWriteOutcome } from '@/hooks/useWriteOutcome';
import { useSettings, useStores } from '@/providers/DataContext';

export function DefaultStampSheet({ onClose }: { onClose(): void }): ReactElement {
  const settings = useSettings();
  const { updateValue } = useStores().settings;
  const reportWrite = useWriteOutcome();
  const [config, setConfig] = useState(getDefaultStampConfig(settings));

  function handleChange(changes: Partial<StampConfig>): void {
    const nextConfig = { ...config, ...changes };
    setConfig(nextConfig);
    void reportWrite(updateValue(toStampDefaults(nextConfig)));
  }

  return (
    <StampSheet
      config={config}
      typeface={settings.defaultTypeface}
      onChange={handleChange}
      onClose={onClose}
    />
  );
}
