import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { TitleBar } from '@/components/ui/TitleBar';
import { Wordmark } from '@/components/ui/Wordmark';
import { colors } from '@/constants/colors';
import { FONT_COPYRIGHTS } from '@/constants/fontCopyrights';
import { spacing } from '@/constants/theme';
import type { ScreenProps } from '@/navigation/routes';
import { useMessages } from '@/providers/EnvironmentContext';

import { version } from '../../package.json';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactElement {
  const { about } = useMessages();
  const sections = [
    { title: about.dataTitle, paragraphs: [about.dataMessage], notes: [] },
    { title: about.scanTitle, paragraphs: [about.scanMessage, about.scanMetricsMessage], notes: [] },
    { title: about.fontsTitle, paragraphs: [about.fontsMessage], notes: FONT_COPYRIGHTS },
  ];

  return (
    <Screen>
      <Header>
        <TitleBar title={about.title} onExit={navigation.goBack} />
      </Header>
      <ScreenBody>
        <Card style={styles.identity}>
          <Wordmark />
          <AppText variant="caption" color="chromeSecondaryText">
            {about.version(version)}
          </AppText>
        </Card>
        {sections.map(({ title, paragraphs, notes }) => (
          <Fragment key={title}>
            <SectionTitle title={title} />
            <Card style={styles.section}>
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph}>{paragraph}</AppText>
              ))}
              {notes.map((note) => (
                <AppText key={note} variant="caption" color="secondaryText">
                  {note}
                </AppText>
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', padding: spacing.section, backgroundColor: colors.chromeRaised },
  section: { gap: spacing.gap, padding: spacing.gutter },
});
