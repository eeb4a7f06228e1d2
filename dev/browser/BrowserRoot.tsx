import { App } from '@/App';
import { storageService } from '@/services/device/storageService';
import { type ReactElement, use, useState } from 'react';

import { createFakeCamera } from '../camera.fake';
import { DevButtons } from '../DevButtons';
import { DevPanel } from '../DevPanel';
import { SAMPLE_FACTORIES, writeSampleData } from '../samples/libraries';
import { SWITCH_LABELS, type Switches } from '../switches';
import { BrowserDatePicker } from './BrowserDatePicker';
import { BrowserMenu } from './BrowserMenu';
import { createBrowserServices } from './browserServices';
import { readLaunchOptions } from './launchOptions';
import { setUpPage } from './pageSetup';
import { PhoneFrame } from './PhoneFrame';

declare global {
  /** Lets a browser test change a switch while the app runs. */
  var devSwitches: Switches;
}

const options = readLaunchOptions();
const services = createBrowserServices(options.switches);
const views = {
  Menu: BrowserMenu,
  DatePicker: BrowserDatePicker,
  Camera: createFakeCamera(options.switches),
};
globalThis.devSwitches = options.switches;

async function loadInitialSample(): Promise<void> {
  if (!options.sampleName || localStorage.length > 0) return;
  await writeSampleData(storageService, SAMPLE_FACTORIES[options.sampleName](services.getCurrentTime()));
}

const preparation = Promise.all([setUpPage(), loadInitialSample()]);

export default function BrowserRoot(): ReactElement {
  use(preparation);
  const [launchCount, setLaunchCount] = useState(0);
  const [language, setLanguage] = useState(options.language);
  const [fontScale, setFontScale] = useState(options.fontScale);

  return (
    <>
      <PhoneFrame>
        <App key={launchCount} services={services} views={views} language={language} fontScale={fontScale} />
      </PhoneFrame>
      {!options.isPanelHidden && (
        <DevPanel
          services={services}
          switches={options.switches}
          switchLabels={SWITCH_LABELS}
          onRelaunch={() => setLaunchCount(launchCount + 1)}
        >
          <DevButtons title="Language" options={['ja', 'en']} onSelect={setLanguage} />
          <DevButtons<number> title="Text size" options={[1, 1.3, 2]} onSelect={setFontScale} />
        </DevPanel>
      )}
    </>
  );
}
