import { fireEvent, screen } from '@testing-library/react-native';

import { createSampleSlips } from '../../dev/samples/slips';
import {
  advanceTime,
  changeAppState,
  launchApp,
  pressButton,
  selectMenuItem,
  selectOption,
} from '../renderApp';
import { PRO_CACHE } from '../storeSetup';

const LAST_SLIP_NAME = 'No. 20 青葉書房';

function launchAtLimit(options) {
  return launchApp({ slips: createSampleSlips(20), ...options });
}

async function launchPro(switches = {}) {
  const app = await launchApp({ slips: createSampleSlips(3), switches });
  await pressButton('Free plan, 3 / 20 slips used');
  return app;
}

describe('acceptance check 5: free limit', () => {
  it('opens Pro on New slip with 20 live slips', async () => {
    await launchAtLimit();

    await pressButton('New slip');

    expect(screen.getByText(/You’ve used all 20 free slips/)).toBeOnTheScreen();
  });

  it('creates the slip after one is deleted', async () => {
    await launchAtLimit();
    await selectMenuItem(LAST_SLIP_NAME, 'Delete');

    await pressButton('New slip');

    expect(screen.getByRole('heading', { name: 'No. 21' })).toBeOnTheScreen();
  });
});

describe('acceptance check 12: Pro unavailable', () => {
  it('shows the message with a Retry button', async () => {
    await launchPro({ billingUnreachable: true });

    expect(screen.getByText('Plan information unavailable')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  });

  it('loads the three plans on Retry', async () => {
    const app = await launchPro({ billingUnreachable: true });
    app.switches.billingUnreachable = false;

    await pressButton('Retry');

    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Monthly plan, ¥300, Renews every month',
      'Yearly plan, ¥2,400, Renews every year',
      'One-time purchase, ¥4,800, Pay once, keep forever',
    ]);
  });
});

describe('at the free limit', () => {
  it('opens the requested duplicate after a purchase', async () => {
    await launchAtLimit();
    await pressButton(/^No\. 20 /, 'Duplicate');

    await pressButton('Buy yearly plan');

    expect(screen.getByRole('heading', { name: 'No. 21' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Payee')).toHaveDisplayValue('青葉書房');
  });

  it('blocks Duplicate from the Library', async () => {
    const app = await launchAtLimit();

    await selectMenuItem(LAST_SLIP_NAME, 'Duplicate');

    expect(screen.getByText('20/20')).toBeOnTheScreen();
    expect(await app.readStoredSlip(21)).toBeUndefined();
  });

  it('honours a cached purchase offline', async () => {
    await launchAtLimit({ entitlement: PRO_CACHE, switches: { billingUnreachable: true } });

    await pressButton('New slip');

    expect(screen.getByRole('heading', { name: 'No. 21' })).toBeOnTheScreen();
  });

  it('asks to connect after 7 days offline', async () => {
    await launchAtLimit({
      entitlement: PRO_CACHE,
      switches: { billingUnreachable: true },
      now: new Date('2027-01-17'),
    });

    await pressButton('New slip');

    expect(screen.getByText(/Connect to the internet to verify it/)).toBeOnTheScreen();
  });
});

describe('the Pro screen', () => {
  it('shows that plans are loading from a slow store', async () => {
    await launchPro({ billingSlow: true });

    expect(screen.getByText('Loading plans…')).toBeOnTheScreen();
  });

  it('shows the plan and its expiry after a purchase', async () => {
    await launchPro();
    await selectOption(/^Monthly plan/);

    await pressButton('Buy monthly plan');

    expect(screen.getByText('Monthly plan · Active until Feb 9, 2027')).toBeOnTheScreen();
  });

  it.each([
    ['billingCancelled', 'Purchase cancelled'],
    ['billingDeclined', 'Payment declined. Check your payment method.'],
  ])('reports %s', async (switchName, expectedMessage) => {
    await launchPro({ [switchName]: true });

    await pressButton('Buy yearly plan');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('buys once on a double tap', async () => {
    const app = await launchPro();
    const purchase = jest.spyOn(app.services.billing, 'purchase');
    const button = screen.getByRole('button', { name: 'Buy yearly plan' });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(0);

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('reports that there is nothing to restore', async () => {
    await launchPro();

    await pressButton('Restore purchases');

    expect(screen.getByText('No purchases to restore')).toBeOnTheScreen();
  });
});

describe('a purchase made on another device', () => {
  beforeEach(async () => {
    const app = await launchApp();
    await app.services.billing.purchase('pro_lifetime');
  });

  it('is restored from Settings', async () => {
    await pressButton('Settings', 'Restore purchases');

    expect(screen.getByText('One-time purchase · Never expires')).toBeOnTheScreen();
  });

  it('is found on return to the foreground', async () => {
    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'You have Pro' })).toBeOnTheScreen();
  });
});
