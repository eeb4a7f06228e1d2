import { screen } from '@testing-library/react-native';

import { launchApp, pressButton, selectOption, typeText } from '../renderApp';

let app;

beforeEach(async () => {
  app = await launchApp();
  await pressButton('Settings');
});

it('applies the page size to the Export sheet', async () => {
  await selectOption('Slip');

  await pressButton('Back', 'New slip', 'Export');

  expect(screen.getByText('Slip 180 × 90 mm · 1 page · Stamp box 18 mm')).toBeOnTheScreen();
});

it('applies the default typeface to a new slip', async () => {
  await selectOption('Gothic');

  await pressButton('Back', 'New slip');

  expect((await app.readStoredSlip(1)).typeface).toBe('gothic');
});

it('applies the default stamp titles to a new slip', async () => {
  await pressButton(/^Titles,/);
  typeText('Left box', '園長');

  await pressButton('Done', 'Back', 'New slip');

  expect((await app.readStoredSlip(1)).stampTitles).toEqual({
    approver: '園長',
    accountant: '会計印',
    writer: '係印',
  });
});

it('says in About what ML Kit sends on iOS', async () => {
  await pressButton('About');

  expect(screen.getByText(/On iPhone, ML Kit sends Google usage metrics/)).toBeOnTheScreen();
});
