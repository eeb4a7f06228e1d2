import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

interface ActionBarButtonProps extends TouchableProps {
  icon: IconName;
  label: string;
}

export function ActionBarButton({ icon, label, ...touchableProps }: ActionBarButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={styles.button} {...touchableProps}>
      <Icon name={icon} size={24} color="chromeText" />
      <AppText variant="tab" color="chromeText" maxScale={1} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10, paddingBottom: 6 },
  // The longest label is slightly wider than its button on a 320 pt screen.
  label: { alignSelf: 'stretch', marginHorizontal: -6 },
});
