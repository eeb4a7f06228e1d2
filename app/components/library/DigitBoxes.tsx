import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors } from '@/constants/colors';
import { radii } from '@/constants/theme';
import { formatYen } from '@/core/slip/amounts';
import { isGroupBoundary, MIN_DIGIT_BOX_COUNT, YEN_SIGN } from '@/core/slip/digitBoxes';
import { useMessages } from '@/providers/EnvironmentContext';

const MAX_LARGE_BOX_COUNT = 11;

/** An amount in the app's digit-box motif. */
export function DigitBoxes({ amount }: { amount: bigint }): ReactElement {
  const { common } = useMessages();
  const characters = `${YEN_SIGN}${amount}`.padStart(MIN_DIGIT_BOX_COUNT).split('');
  return (
    <View accessible role="img" aria-label={common.total(formatYen(amount))} style={styles.row}>
      {characters.map((character, index) => (
        <View
          key={index}
          style={[
            styles.box,
            index > 0 && styles.thinRule,
            isGroupBoundary(index, characters.length) && styles.thickRule,
          ]}
        >
          <AppText
            variant={characters.length > MAX_LARGE_BOX_COUNT ? 'title' : 'display'}
            color={character === YEN_SIGN ? 'accent' : 'chromeText'}
            maxScale={1}
          >
            {character}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    minHeight: 56,
    borderWidth: 1,
    borderColor: colors.chromeBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.chromeSunken,
  },
  box: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  thinRule: { borderLeftWidth: 1, borderColor: colors.chromeBorder },
  thickRule: { borderLeftWidth: 2, borderColor: colors.inputBorder },
});
