import type { Scene } from './scene';

export const PRO_SCENES: Scene[] = [
  {
    switches: ['billingSlow'],
    steps: {
      'pro-loading': (app, { pro, settings }) => app.pressButton(settings.title, pro.seePro),
      'pro-plans': (app, { pro }) => app.waitForText(pro.terms.pro_lifetime),
      'pro-buying': (app, { pro }) => app.pressButton(pro.buy.pro_yearly),
      'pro-purchased': (app, { pro }) => app.waitForText(pro.purchased),
      'pro-active': (app, { pro }) => app.page.getByText(pro.purchased).click(),
      'pro-settings': (app, { common }) => app.pressButton(common.close),
      async 'pro-restored'(app, { pro }) {
        await app.setSwitch('billingSlow', false);
        await app.pressButton(pro.restore);
      },
    },
  },
  {
    sample: 'freeLimit',
    switches: ['billingDeclined'],
    steps: {
      'pro-limit': (app, { library }) => app.pressButton(library.newSlip),
      'pro-declined': (app, { pro }) => app.pressButton(pro.buy.pro_yearly),
      async 'pro-cancelled'(app, { pro }) {
        await app.setSwitch('billingCancelled');
        await app.pressButton(pro.buy.pro_yearly);
      },
      'pro-nothing-to-restore': (app, { pro }) => app.pressButton(pro.restore),
    },
  },
  {
    switches: ['billingUnreachable'],
    steps: { 'pro-unavailable': (app, { pro, settings }) => app.pressButton(settings.title, pro.seePro) },
  },
  {
    sample: 'lapsedPro',
    switches: ['billingUnreachable'],
    steps: { 'pro-lapsed': (app, { library }) => app.pressButton(library.newSlip) },
  },
];
