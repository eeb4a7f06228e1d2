import { hex as getContrastRatio } from 'wcag-contrast';

import { colors } from './colors';

const BACKGROUNDS_BY_TEXT_COLOR = {
  text: ['background', 'card', 'control', 'accentTint'],
  secondaryText: ['background', 'card', 'accentTint'],
  accentText: ['background', 'card', 'accentTint'],
  danger: ['background', 'card', 'control', 'dangerTint'],
  onAccent: ['accent'],
  accent: ['chrome', 'chromeRaised'],
  chromeText: ['chrome', 'chromeRaised', 'danger'],
  chromeSecondaryText: ['chrome', 'chromeRaised'],
  chromeDanger: ['chromeRaised'],
};

it.each(
  Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(([text, backgrounds]) =>
    backgrounds.map((background) => [text, background]),
  ),
)('%s on %s has a contrast of at least 4.5:1', (text, background) => {
  expect(getContrastRatio(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
});
