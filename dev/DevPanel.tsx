import type { AppServices } from '@/interfaces/services.interface';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Switch, Text, View } from 'react-native';

import { DevButtons } from './DevButtons';
import { SAMPLE_FACTORIES, type SampleName, writeSampleData } from './samples/libraries';
import type { Switches, SwitchName } from './switches';

interface DevPanelProps {
  services: AppServices;
  switches: Switches;
  switchLabels: Partial<Record<SwitchName, string>>;
  onRelaunch(): void;
  children?: ReactNode;
}

/** A tab at the left edge that opens the sample data and the stand-ins' switches. */
export function DevPanel({
  services,
  switches,
  switchLabels,
  onRelaunch,
  children,
}: DevPanelProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [shownSwitches, setShownSwitches] = useState(switches);

  function relaunchApp(): void {
    setIsOpen(false);
    onRelaunch();
  }

  async function loadSample(name: SampleName): Promise<void> {
    await writeSampleData(services.storage, SAMPLE_FACTORIES[name](services.getCurrentTime()));
    relaunchApp();
  }

  return (
    <View style={styles.container}>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <DevButtons
            title="Replace all data with a sample"
            options={Object.keys(SAMPLE_FACTORIES) as SampleName[]}
            onSelect={loadSample}
          />
          <DevButtons title="App" options={['relaunch']} onSelect={relaunchApp} />
          {children}
          {(Object.keys(switchLabels) as SwitchName[]).map((name) => (
            <View key={name} style={styles.switchRow}>
              <Text>{switchLabels[name]}</Text>
              <Switch
                aria-label={switchLabels[name]}
                value={Boolean(shownSwitches[name])}
                onValueChange={(isOn) => setShownSwitches({ ...Object.assign(switches, { [name]: isOn }) })}
              />
            </View>
          ))}
        </ScrollView>
      )}
      <Pressable
        role="button"
        aria-label="Dev panel"
        hitSlop={8}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    width: 280,
    maxHeight: '88%',
    borderTopRightRadius: 12,
    borderBottomRightRadius: 12,
    backgroundColor: '#FFFFFF',
    boxShadow: '0 4px 24px #00000055',
  },
  content: { gap: 10, padding: 14 },
  switchRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tab: {
    width: 10,
    height: 56,
    borderTopRightRadius: 8,
    borderBottomRightRadius: 8,
    backgroundColor: '#8A8A8A66',
  },
});
