import { fireEvent, screen } from '@testing-library/react-native';

import { createMaximalSlip, createSampleSlip } from '../../dev/samples/slips';
import { changeAppState, launchEditor, pressButton, pressControl, selectOption } from '../renderApp';

const blankSlip = createSampleSlip({ payee: '', lines: [] });

async function launchScan(switches = {}, slip = blankSlip) {
  const app = await launchEditor(slip, { switches });
  await pressButton('Scan a receipt');
  return app;
}

async function launchAndCapture(switches, slip) {
  await launchScan(switches, slip);
  fireEvent(screen.getByTestId('viewfinder'), 'layout', {
    nativeEvent: { layout: { width: 358, height: 560 } },
  });
  await pressButton('Take photo');
}

describe('the camera', () => {
  it.each([
    ['cameraPromptSlow', 'Allow the camera'],
    ['cameraDenied', 'Camera access is off'],
    ['cameraUnavailable', 'Camera unavailable'],
  ])('explains the state %s', async (switchName, expectedTitle) => {
    await launchScan({ [switchName]: true });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('leaves manual entry available when denied', async () => {
    await launchScan({ cameraDenied: true });

    await pressButton('Type it in');

    expect(screen.getByLabelText('Amount, line 1')).toBeOnTheScreen();
  });

  it('checks the permission again on return from the system settings', async () => {
    await launchScan({ cameraDenied: true });
    await pressButton('Open settings');

    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  it('turns the torch on', async () => {
    await launchScan();

    await pressControl('switch', 'Torch');

    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });
});

describe('a capture', () => {
  it.each([
    ['recognitionSlow', 'Reading…'],
    ['recognitionEmpty', 'Nothing readable — retake or type in.'],
    ['recognitionFails', 'Couldn’t read the photo'],
  ])('explains the state %s', async (switchName, expectedText) => {
    await launchAndCapture({ [switchName]: true });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('can be retaken', async () => {
    await launchAndCapture();

    await pressButton('Retake');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('the result', () => {
  it('fills the payee and the first amount with the best candidates', async () => {
    await launchAndCapture();

    await pressButton('Fill in slip');

    expect(screen.getByLabelText('Payee')).toHaveDisplayValue('喫茶こもれび');
    expect(screen.getByLabelText('Amount, line 1')).toHaveDisplayValue('1,760');
  });

  it('leaves the amount unchanged on request', async () => {
    await launchAndCapture();
    fireEvent.press(screen.getAllByRole('radio', { name: 'Leave unchanged' })[1]);

    await pressButton('Fill in slip');

    expect(screen.getByLabelText('Total ¥0')).toBeOnTheScreen();
  });

  it('keeps a typed payee', async () => {
    await launchAndCapture({}, createSampleSlip());

    await pressButton('Fill in slip');

    expect(screen.getByLabelText('Payee')).toHaveDisplayValue('株式会社 山田文具店');
  });

  it('replaces a typed payee with one that the user picks', async () => {
    await launchAndCapture({}, createSampleSlip());
    await selectOption('神田駅前店');

    await pressButton('Fill in slip');

    expect(screen.getByLabelText('Payee')).toHaveDisplayValue('神田駅前店');
  });

  it('names the line that the amount fills', async () => {
    await launchAndCapture({}, createSampleSlip());

    expect(screen.getByText('Fills line 3')).toBeOnTheScreen();
  });

  it('says that five amounts stay unchanged', async () => {
    await launchAndCapture({}, createMaximalSlip());

    expect(screen.getByText('All 5 lines have an amount, so none will be changed.')).toBeOnTheScreen();
  });
});
