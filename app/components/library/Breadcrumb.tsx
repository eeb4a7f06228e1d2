import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { fontScales, spacing } from '@/constants/theme';
import { useMessages } from '@/providers/EnvironmentContext';
import type { Folder } from '@/schemas/librarySchema';

interface BreadcrumbProps {
  path: readonly Folder[];
  onAscend(levelCount: number): void;
}

export function Breadcrumb({ path, onAscend }: BreadcrumbProps): ReactElement {
  const { library } = useMessages();
  const scrollViewRef = useRef<ScrollView>(null);
  const ancestorNames = [library.root, ...path.slice(0, -1).map(({ name }) => name)];

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="navigation"
      aria-label={library.folderPath}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {ancestorNames.map((name, index) => (
        <Fragment key={index}>
          <Touchable feedback="dim" onPress={() => onAscend(path.length - index)} style={styles.part}>
            <AppText
              variant="label"
              color="secondaryText"
              maxScale={fontScales.control}
              numberOfLines={1}
              isCentered
            >
              {name}
            </AppText>
          </Touchable>
          <Icon name="chevron-forward" size={14} color="secondaryText" />
        </Fragment>
      ))}
      <AppText variant="control" maxScale={fontScales.control} numberOfLines={1} style={styles.part}>
        {path.at(-1)?.name}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', paddingHorizontal: spacing.gap, paddingTop: spacing.xs },
  part: { justifyContent: 'center', maxWidth: 180, paddingHorizontal: 6 },
});
