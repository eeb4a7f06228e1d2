import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ExportPlan } from '@/core/export/exportPlan';
import { getPageFormat } from '@/core/layout/pageLayout';
import { useSettings } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';
import type { ExportFormat, ExportOptions } from '@/schemas/settingsSchema';

import { LayoutIcon } from './LayoutIcon';
import { TileGroup } from './TileGroup';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document-text-outline',
  png: 'image-outline',
  svg: 'shapes-outline',
  csv: 'grid-outline',
};

interface ExportOptionsFormProps {
  options: ExportOptions;
  plan: ExportPlan;
  onChange(changes: Partial<ExportOptions>): void;
}

export function ExportOptionsForm({ options, plan, onChange }: ExportOptionsFormProps): ReactElement {
  const messages = useMessages().export;
  const { pageSize } = useSettings();
  return (
    <>
      <TileGroup
        label={messages.format}
        options={messages.formats}
        value={options.format}
        renderIcon={(format) => <Icon name={FORMAT_ICONS[format]} size={24} />}
        onChange={(format) => onChange({ format })}
      />
      {plan.format !== 'csv' && plan.packaging !== 'zipOfSlips' && (
        <>
          <SectionTitle title={messages.layout} />
          <TileGroup
            label={messages.layout}
            options={messages.layouts}
            value={options.layout}
            renderIcon={(layout) => <LayoutIcon format={getPageFormat(layout, pageSize)} />}
            onChange={(layout) => onChange({ layout })}
          />
        </>
      )}
      {plan.slips.length > 1 && (
        <SegmentedControl
          label={messages.bundling}
          options={messages.bundlings}
          value={options.bundling}
          onChange={(bundling) => onChange({ bundling })}
        />
      )}
    </>
  );
}
