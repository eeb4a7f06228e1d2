import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createSampleSlip } from '../../dev/samples/slips';
import { advanceTime, launchEditor, launchNewSlip, pressButton, typeText } from '../renderApp';

const AMOUNT = 'Amount, line 1';

describe('the amount field', () => {
  it.each([
    [['7,000'], 7000],
    [['１２００'], 1200],
    [['5', ''], null],
    [['1', '1.', '1.5'], null],
  ])('stores the edits %j as %s', async (texts, expectedAmount) => {
    const app = await launchEditor(createSampleSlip());

    texts.forEach((text) => typeText(AMOUNT, text));
    await advanceTime(500);

    expect((await app.readStoredSlip(12)).lines[0].amount).toBe(expectedAmount);
  });

  it('groups the digits on blur', async () => {
    await launchNewSlip();
    typeText(AMOUNT, '１２００');

    fireEvent(screen.getByLabelText(AMOUNT), 'blur');

    expect(screen.getByLabelText(AMOUNT)).toHaveDisplayValue('1,200');
  });
});

describe('an invalid amount', () => {
  beforeEach(async () => {
    await launchNewSlip();
    typeText(AMOUNT, '-500');
  });

  it('gets a message that names the cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent('An amount can’t be negative.');
  });

  it('is announced to a screen reader', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('An amount can’t be negative.');
  });

  it('blocks Export', async () => {
    await pressButton('Export');

    expect(screen.getByText('Correct this first: Amount, line 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
  });

  it('is named before leaving', async () => {
    await pressButton('Back');

    expect(
      screen.getByText('Amount, line 1: the amount isn’t valid and will be left empty.'),
    ).toBeOnTheScreen();
  });

  it('can be left after confirming', async () => {
    await pressButton('Back', 'Leave');

    expect(screen.getByText('All slips')).toBeOnTheScreen();
  });
});
