import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';
import { Path } from 'react-native-svg';

import { createLines, createSampleSlip } from '../../dev/samples/slips';
import { readPreviewElements } from '../previewReading';
import {
  advanceTime,
  launchApp,
  launchEditor,
  launchNewSlip,
  pressButton,
  selectOption,
  typeText,
} from '../renderApp';
import { readDigitBoxes, readTextLines } from '../slipReading';

const AMOUNT = 'Amount, line 1';

describe('acceptance check 1: fresh install', () => {
  beforeEach(async () => {
    await launchNewSlip();
    typeText(AMOUNT, '12345');
  });

  it('previews 12345 in the right-hand boxes, between ¥ and the hyphen', () => {
    expect(readDigitBoxes(readPreviewElements(), 'line0.amount')).toBe(' | | | |¥|1|2|3|4|5|-');
  });

  it('shows the total 12,345', () => {
    expect(screen.getByLabelText('Total ¥12,345')).toBeOnTheScreen();
  });
});

it('acceptance check 3: line limit offers no sixth line', async () => {
  await launchNewSlip();

  await pressButton('Add line', 'Add line', 'Add line', 'Add line');

  expect(screen.getAllByLabelText(/^Amount, line/)).toHaveLength(5);
  expect(screen.queryByRole('button', { name: 'Add line' })).toBeNull();
});

describe('the date', () => {
  it('is 1 April for a slip created at 08:30 JST on 1 April', async () => {
    const app = await launchNewSlip({ now: new Date('2027-04-01T08:30:00+09:00') });

    expect((await app.readStoredSlip(1)).date).toBe('2027-04-01');
  });

  it('follows the Yesterday chip', async () => {
    await launchNewSlip();

    await selectOption('Yesterday');

    expect(screen.getByRole('button', { name: 'Date: Jan 8, 2027' })).toBeOnTheScreen();
  });

  it('takes the local day from the picker', async () => {
    const app = await launchNewSlip();
    await pressButton(/^Date:/);

    fireEvent(screen.getByLabelText('Date picker'), 'select', new Date('2026-12-25T00:10:00+09:00'));
    await advanceTime(500);

    expect((await app.readStoredSlip(1)).date).toBe('2026-12-25');
  });
});

describe('the preview', () => {
  it.each([
    ['Description, line 1', 'A&B 新宿<->渋谷', 'line0.description'],
    ['Payee', '𠮷田 髙﨑', 'payee'],
  ])('draws the %s %s', async (label, text, key) => {
    await launchNewSlip();

    typeText(label, text);

    expect(readTextLines(readPreviewElements(text), key)).toEqual([text.replace(' ', '')]);
  });

  it('follows the typeface', async () => {
    await launchNewSlip();

    await selectOption('Gothic');

    expect(readTextLines(readPreviewElements('出金伝票', 'gothic'), 'title')).toEqual(['出金伝票']);
  });

  it('re-renders only the changed text line on a keystroke', async () => {
    await launchEditor(createSampleSlip());
    const renderPath = jest.spyOn(Path.prototype, 'render');

    typeText('Payee', '株式会社 山田文具');

    expect(renderPath.mock.contexts.map(({ props }) => props.testID)).toEqual(['payee.0']);
  });

  it('reads out the payee and the total', async () => {
    await launchEditor(createSampleSlip());

    expect(
      screen.getByRole('button', { name: 'Slip preview. 株式会社 山田文具店, total ¥12,345' }),
    ).toBeOnTheScreen();
  });
});

describe('removing a line', () => {
  it('can be undone into its position', async () => {
    await launchEditor(createSampleSlip({ lines: createLines(['', '', 1], ['', '', 2]) }));

    await pressButton('Remove line 1', 'Undo');

    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('1');
  });

  it('is announced to a screen reader', async () => {
    await launchEditor(createSampleSlip());

    await pressButton('Remove line 2');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Line 2 removed');
  });

  it('withdraws Undo when the Editor closes', async () => {
    await launchEditor(createSampleSlip());

    await pressButton('Remove line 1', 'Back');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });
});

it.each([
  ['Payee', AMOUNT],
  [AMOUNT, 'Description, line 1'],
  ['Description, line 1', 'Amount, line 2'],
  ['Description, line 2', 'Memo'],
])('moves from %s to %s on Return', async (label, expectedLabel) => {
  await launchEditor(createSampleSlip());

  fireEvent(screen.getByLabelText(label), 'submitEditing');

  expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual([
    expectedLabel,
  ]);
});

it('counts on past a text limit', async () => {
  await launchNewSlip();

  typeText('Payee', '𠮷'.repeat(62));

  expect(screen.getByText('62 / 60')).toBeOnTheScreen();
});

it('names a character that cannot be printed', async () => {
  await launchNewSlip();

  typeText('Payee', '寿司🍣');

  expect(screen.getByText('🍣 can’t be printed and will appear as 〓.')).toBeOnTheScreen();
});

it('creates one slip on a double tap', async () => {
  const app = await launchApp();
  const [button] = screen.getAllByRole('button', { name: 'New slip' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);

  expect(screen.getByText('No. 1')).toBeOnTheScreen();
  expect(await app.readStoredSlip(2)).toBeUndefined();
});

it('duplicates the typed content with today’s date and a new number', async () => {
  const slip = createSampleSlip();
  const app = await launchEditor(slip);
  typeText('Payee', '大和交通');

  await pressButton('Duplicate');

  expect(screen.getByText('No. 13')).toBeOnTheScreen();
  expect(await app.readStoredSlip(13)).toMatchObject({
    payee: '大和交通',
    lines: slip.lines,
    date: '2027-01-09',
  });
});

it('deletes the slip and returns to the Library', async () => {
  await launchEditor(createSampleSlip());

  await pressButton('Delete');

  expect(screen.getByText('No slips yet')).toBeOnTheScreen();
});
