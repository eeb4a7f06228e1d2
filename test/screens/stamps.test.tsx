import { fireEvent, screen } from '@testing-library/react-native';

import { readPreviewElements } from '../previewReading';
import { advanceTime, launchNewSlip, pressButton, selectOption, typeText } from '../renderApp';
import { readRules } from '../slipReading';

const ADD_BOX = 'Add a stamp box';
const REMOVE_BOX = 'Remove a stamp box';
let app;

function getStepper() {
  return screen.getByRole('adjustable', { name: 'Stamp boxes' });
}

/** The frame holds the rule under the titles and one divider fewer than its boxes. */
function countPreviewBoxes() {
  return readRules(readPreviewElements(), 'stamp.rules').length;
}

beforeEach(async () => {
  app = await launchNewSlip();
});

describe('acceptance check 4: stamp count', () => {
  beforeEach(() => pressButton(REMOVE_BOX, REMOVE_BOX, REMOVE_BOX));

  it('previews 0 boxes', () => {
    expect(countPreviewBoxes()).toBe(0);
  });

  it('does not go below 0', () => {
    expect(screen.getByRole('button', { name: REMOVE_BOX })).toBeDisabled();
  });

  it('previews 3 boxes again', async () => {
    await pressButton(ADD_BOX, ADD_BOX, ADD_BOX);

    expect(countPreviewBoxes()).toBe(3);
  });

  it('does not go past 3', async () => {
    await pressButton(ADD_BOX, ADD_BOX, ADD_BOX);

    expect(screen.getByRole('button', { name: ADD_BOX })).toBeDisabled();
  });
});

it.each([
  ['decrement', '2 boxes: 承認印・係印'],
  ['increment', '3 boxes: 承認印・会計印・係印'],
])('answers a screen reader’s %s with %j', (actionName, text) => {
  fireEvent(getStepper(), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(getStepper()).toHaveAccessibilityValue({ text });
});

describe('the stamp sheet', () => {
  beforeEach(() => pressButton('Titles and printed size'));

  it('retitles the tapped box from the common titles', async () => {
    await selectOption('Right box: 係印', '受領印');

    expect(getStepper()).toHaveAccessibilityValue({ text: '3 boxes: 承認印・会計印・受領印' });
  });

  it('keeps a typed title through 3 → 0 → 3', async () => {
    await selectOption('Middle box: 会計印');
    typeText('Middle box', '検印');

    await pressButton(REMOVE_BOX, REMOVE_BOX, REMOVE_BOX, ADD_BOX, ADD_BOX, ADD_BOX);

    expect(getStepper()).toHaveAccessibilityValue({ text: '3 boxes: 承認印・検印・係印' });
  });

  it('rejects a title of 7 characters', () => {
    typeText('Left box', '代表取締役社長');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 6 characters or fewer.');
  });

  it.each([
    ['Slip', 18],
    ['A5 · A4', 20],
    ['A4 ×4', 13.8],
  ])('shows a 12 mm seal on %s in a box of %d mm', async (paper, sizeMm) => {
    await selectOption(paper);

    expect(screen.getByText(`${sizeMm} mm square · fits a 12 mm seal`)).toBeOnTheScreen();
    expect(screen.getAllByTestId('seal-guide')[0]).toHaveStyle({ width: `${1200 / sizeMm}%` });
  });

  it('keeps the count and a preset’s titles through a relaunch', async () => {
    await selectOption('社長・部長・担当');
    await pressButton(REMOVE_BOX);
    await advanceTime(500);

    await app.relaunchApp();
    await pressButton(/^No\. 1 /);

    expect(getStepper()).toHaveAccessibilityValue({ text: '2 boxes: 社長・担当' });
  });

  it('saves the count and titles for new slips', async () => {
    await selectOption('承認・経理・受領印');

    await pressButton(REMOVE_BOX, 'Use for new slips', 'Done', 'Back', 'New slip');

    expect(getStepper()).toHaveAccessibilityValue({ text: '2 boxes: 承認・受領印' });
  });
});

it('leaves an existing slip unchanged when the default changes', async () => {
  await pressButton('Back', 'Settings', REMOVE_BOX, 'Back', /^No\. 1 /);

  expect(countPreviewBoxes()).toBe(3);
});
