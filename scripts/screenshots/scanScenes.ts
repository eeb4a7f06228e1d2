import { NEWEST_SLIP, type Scene } from './scene';

export const SCAN_SCENES: Scene[] = [
  {
    switches: ['cameraPromptSlow', 'cameraDenied'],
    steps: {
      'scan-asking': (app, { scan }) => app.pressButton(NEWEST_SLIP, scan.title),
      'scan-denied': (app, { scan }) => app.waitForText(scan.deniedTitle),
    },
  },
  {
    switches: ['cameraUnavailable', 'recognitionSlow'],
    steps: {
      'scan-unavailable': (app, { library, scan }) => app.pressButton(library.newSlip, scan.title),
      async 'scan-ready'(app, { common }) {
        await app.setSwitch('cameraUnavailable', false);
        await app.pressButton(common.retry);
      },
      'scan-reading': (app, { scan }) => app.pressButton(scan.capture),
      'scan-result': (app, { scan }) => app.waitForText(scan.resultTitle),
    },
  },
  {
    steps: {
      'scan-result-filled-slip': (app, { scan }) => app.pressButton(NEWEST_SLIP, scan.title, scan.capture),
      async 'scan-unreadable'(app, { scan }) {
        await app.setSwitch('recognitionEmpty');
        await app.pressButton(scan.retake, scan.capture);
      },
      async 'scan-failed'(app, { scan }) {
        await app.setSwitch('recognitionFails');
        await app.pressButton(scan.retake, scan.capture);
      },
    },
  },
];
