import { screen } from '@testing-library/react-native';

import { advanceTime, changeAppState, launchNewSlip, pressButton, typeText } from '../renderApp';

let app;

async function readStoredPayee() {
  return (await app.readStoredSlip(1)).payee;
}

beforeEach(async () => {
  app = await launchNewSlip();
});

describe('autosave', () => {
  it.each([
    [499, ''],
    [500, '山田'],
  ])('%d ms after the last change has stored %j', async (delayMs, expectedPayee) => {
    typeText('Payee', '山');
    await advanceTime(400);
    typeText('Payee', '山田');

    await advanceTime(delayMs);

    expect(await readStoredPayee()).toBe(expectedPayee);
  });

  it('saves a keystroke made 100 ms before Back', async () => {
    typeText('Payee', '山田');
    await advanceTime(100);

    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^No\. 1 山田/ })).toBeOnTheScreen();
    expect(await readStoredPayee()).toBe('山田');
  });

  it('saves at once when the app goes to the background', async () => {
    typeText('Payee', '山田');

    await changeAppState('background');

    expect(await readStoredPayee()).toBe('山田');
  });

  it('saves a change that reverts the text while the earlier save is in flight', async () => {
    const { setItem } = app.services.storage;
    app.services.storage.setItem = (key, value) =>
      new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), 200));
    typeText('Payee', '山');
    await advanceTime(600);

    typeText('Payee', '');
    await advanceTime(600);
    await advanceTime(1000);

    expect(await readStoredPayee()).toBe('');
  });

  it('neither resets nor remounts an input that is composing こうつうひ', async () => {
    const input = screen.getByLabelText('Description, line 1');

    typeText('Description, line 1', 'こうつうひ');
    await advanceTime(500);

    expect(screen.getByLabelText('Description, line 1') === input).toBe(true);
    expect([input.props.value, input.props.defaultValue, input.props.maxLength]).toEqual([
      undefined,
      '',
      undefined,
    ]);
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    app.switches.storageWriteFails = true;
    typeText('Payee', '山田');
    await advanceTime(500);
  });

  it('is shown', () => {
    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  });

  it('is retried with the typed text', async () => {
    app.switches.storageWriteFails = false;

    await advanceTime(3000);

    expect(await readStoredPayee()).toBe('山田');
  });

  it('asks before leaving', async () => {
    await pressButton('Back');

    expect(screen.getByText('Your latest changes couldn’t be saved and will be lost.')).toBeOnTheScreen();
  });
});
