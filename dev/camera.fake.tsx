import { AppText } from '@/components/ui/AppText';
import type { CameraProps } from '@/interfaces/nativeViews.interface';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { SAMPLE_RECEIPTS } from './samples/receipts';
import { type Switches, throwIfSwitchedOn } from './switches';

/** Returns a camera that is pointed at a sample receipt. Tapping it shows the next receipt. */
export function createFakeCamera(switches: Switches): ComponentType<CameraProps> {
  return function FakeCamera({ ref, isTorchOn, onReady, onError }: CameraProps): ReactElement {
    throwIfSwitchedOn(switches, 'cameraThrows');
    const [receiptIndex, setReceiptIndex] = useState(0);
    const { uri, headings, rows } = SAMPLE_RECEIPTS[receiptIndex];
    const reportStartup = useEffectEvent(() => (switches.cameraUnavailable ? onError() : onReady()));

    useEffect(() => void reportStartup(), []);
    useImperativeHandle(ref, () => ({ takePhoto: async () => uri }));

    return (
      <Pressable
        role="button"
        aria-label="Next sample receipt"
        onPress={() => setReceiptIndex((receiptIndex + 1) % SAMPLE_RECEIPTS.length)}
        style={[styles.scene, isTorchOn && styles.illuminated]}
      >
        <View style={styles.receipt}>
          {headings.map((heading, index) => (
            <AppText key={heading} variant={index === 0 ? 'section' : 'caption'} maxScale={1} isCentered>
              {heading}
            </AppText>
          ))}
          <View style={styles.rule} />
          {rows.map((cells) => (
            <View key={cells[0]} style={styles.row}>
              {cells.map((text) => (
                <AppText key={text} variant="caption" maxScale={1}>
                  {text}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </Pressable>
    );
  };
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#3B3733' },
  illuminated: { backgroundColor: '#6B645C' },
  receipt: { width: 210, gap: 6, padding: 18, backgroundColor: '#F4F1EA', transform: [{ rotate: '1.5deg' }] },
  rule: { marginVertical: 4, borderTopWidth: 1, borderStyle: 'dashed', borderColor: '#8A8A8A' },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
});
