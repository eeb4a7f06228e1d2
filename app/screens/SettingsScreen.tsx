import type { ReactElement } from 'react';

import { TypefaceRow } from '@/components/editor/TypefaceRow';
import { PlanStatusCard } from '@/components/pro/PlanStatusCard';
import { DefaultStampSheet } from '@/components/settings/DefaultStampSheet';
import { StampStepper } from '@/components/stamps/StampStepper';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ControlRow } from '@/components/ui/ControlRow';
import { Divider } from '@/components/ui/Divider';
import { Header } from '@/components/ui/Header';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TitleBar } from '@/components/ui/TitleBar';
import { getDefaultStampConfig } from '@/core/slip/stamps';
import { useOverlay } from '@/hooks/useOverlay';
import { usePurchases } from '@/hooks/usePurchases';
import { useWriteOutcome } from '@/hooks/useWriteOutcome';
import { describeStampTitles } from '@/locales/descriptions';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings, useStores } from '@/providers/DataContext';
import { useMessages } from '@/providers/EnvironmentContext';
import type { Settings } from '@/schemas/settingsSchema';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const messages = useMessages();
  const labels = messages.settings;
  const settings = useSettings();
  const { updateValue } = useStores().settings;
  const reportWrite = useWriteOutcome();
  const { pendingRequest, restorePurchases } = usePurchases();
  const { overlay, openOverlay, closeOverlay } = useOverlay<'stamps'>();
  const stampConfig = getDefaultStampConfig(settings);
  const updateSettings = (changes: Partial<Settings>): void => void reportWrite(updateValue(changes));

  return (
    <Screen sheet={overlay && <DefaultStampSheet onClose={closeOverlay} />}>
      <Header>
        <TitleBar title={labels.title} onExit={navigation.goBack} />
      </Header>
      <ScreenBody>
        <PlanStatusCard onOpenPro={() => navigation.navigate('Pro', {})} />
        <SectionTitle title={labels.pageSize} />
        <Card isPadded>
          <SegmentedControl
            label={labels.pageSize}
            options={labels.pageSizes}
            value={settings.pageSize}
            onChange={(pageSize) => updateSettings({ pageSize })}
          />
          <AppText variant="caption" color="secondaryText" isCentered>
            {labels.pageSizeHint}
          </AppText>
        </Card>
        <SectionTitle title={labels.defaults} />
        <Card>
          <TypefaceRow
            typeface={settings.defaultTypeface}
            onChange={(defaultTypeface) => updateSettings({ defaultTypeface })}
          />
          <Divider />
          <ControlRow label={labels.stampCount}>
            <StampStepper
              config={stampConfig}
              onChange={(defaultStampCount) => updateSettings({ defaultStampCount })}
            />
          </ControlRow>
          <Divider />
          <LinkRow
            label={labels.stampTitles}
            value={describeStampTitles(stampConfig, messages)}
            onPress={() => openOverlay('stamps')}
          />
        </Card>
        <Card>
          <LinkRow icon="list" label={labels.lists} onPress={() => navigation.navigate('Lists')} />
          <Divider />
          <LinkRow
            icon="refresh"
            label={pendingRequest ? messages.pro.buying : messages.pro.restore}
            disabled={pendingRequest !== null}
            onPress={restorePurchases}
          />
          <Divider />
          <LinkRow
            icon="information"
            label={messages.about.title}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScreenBody>
    </Screen>
  );
}
