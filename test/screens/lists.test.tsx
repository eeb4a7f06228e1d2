import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleSlip } from '../../dev/samples/slips';
import { launchApp, launchNewSlip, pressButton, selectMenuItem, selectOption, typeText } from '../renderApp';
import { readStoredState } from '../storeSetup';

const payees = ['渡邊生花', '大和交通'];
let app;

async function readStoredLabels(kind = 'payee') {
  return (await readStoredState(app.documents)).lists[kind].map(({ label }) => label);
}

it.each(['Payees', 'Account titles'])('starts %s empty', async (tabName) => {
  await launchApp();
  await pressButton('Lists');

  await selectOption(tabName);

  expect(screen.getByText('Add names you use often.')).toBeOnTheScreen();
});

describe('the Lists screen', () => {
  beforeEach(async () => {
    app = await launchApp({ payees, slips: [createSampleSlip({ payee: '大和交通' })] });
    await pressButton('Lists');
  });

  async function submitName(name, buttonName) {
    typeText('Name', name);
    await pressButton(buttonName);
  }

  it('adds a name at the end', async () => {
    await pressButton('Add a payee');

    await submitName('青葉書房', 'Add');

    expect(await readStoredLabels()).toEqual(['渡邊生花', '大和交通', '青葉書房']);
  });

  it('rejects a duplicate', async () => {
    await pressButton('Add a payee');

    await submitName(' 大和交通', 'Add');

    expect(screen.getByRole('alert')).toHaveTextContent('This name is already in the list.');
  });

  it('renames an item without rewriting a slip', async () => {
    await selectMenuItem('大和交通', 'Rename');

    await submitName('大和タクシー', 'Save');

    expect(await readStoredLabels()).toEqual(['渡邊生花', '大和タクシー']);
    expect((await app.readStoredSlip(12)).payee).toBe('大和交通');
  });

  it('deletes an item', async () => {
    await selectMenuItem('渡邊生花', 'Delete');

    expect(await readStoredLabels()).toEqual(['大和交通']);
  });

  it('undoes a delete into its position', async () => {
    await selectMenuItem('渡邊生花', 'Delete');

    await pressButton('Undo');

    expect(await readStoredLabels()).toEqual(payees);
  });

  it('moves an item through a screen reader action', async () => {
    await fireEvent(screen.getByRole('button', { name: '大和交通' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect(await readStoredLabels()).toEqual(['大和交通', '渡邊生花']);
  });

  it('adds a standard account title in one tap', async () => {
    await selectOption('Account titles');

    await pressButton('Add 旅費交通費');

    expect(await readStoredLabels('account')).toEqual(['旅費交通費']);
  });
});

describe('the Editor’s pickers', () => {
  const getOptionLabels = () => screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

  beforeEach(async () => {
    app = await launchNewSlip({ payees });
  });

  it('list payees in the user’s order', async () => {
    await pressButton('Choose a payee');

    expect(getOptionLabels()).toEqual(payees);
  });

  it('filter by typing', async () => {
    await pressButton('Choose a payee');

    typeText('Search or type', '交通');

    expect(getOptionLabels()).toEqual(['大和交通']);
  });

  it('replace typed text with the picked payee', async () => {
    typeText('Payee', 'やま');
    await pressButton('Choose a payee');

    await selectOption('大和交通');

    expect(screen.getByLabelText('Payee')).toHaveDisplayValue('大和交通');
  });

  it('save the payee that is in the field', async () => {
    typeText('Payee', '青葉書房');

    await pressButton('Choose a payee', 'Save “青葉書房” to the list');

    expect(await readStoredLabels()).toEqual([...payees, '青葉書房']);
  });

  it('offer standard account titles without set-up', async () => {
    await pressButton('Account title, line 1');

    await selectOption('会議費');

    expect(screen.getByRole('button', { name: 'Account title, line 1: 会議費' })).toBeOnTheScreen();
  });

  it('use a typed account title as it is', async () => {
    await pressButton('Account title, line 1');
    typeText('Search or type', '慶弔費');

    await pressButton('Use “慶弔費”');

    expect(screen.getByRole('button', { name: 'Account title, line 1: 慶弔費' })).toBeOnTheScreen();
  });
});
