import { DeviceApp } from '@/DeviceApp';
import { deviceServices } from '@/services/device/deviceServices';
import { type ReactElement, useState } from 'react';

import { createFakeBilling } from './billing.fake';
import { DevPanel } from './DevPanel';
import { BILLING_SWITCH_LABELS, type Switches } from './switches';

const switches: Switches = {};
const services = { ...deviceServices, billing: createFakeBilling(switches, deviceServices.getCurrentTime) };

/** The real app on a development build, with only billing replaced. */
export default function PhoneRoot(): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);
  return (
    <>
      <DeviceApp key={launchCount} services={services} />
      <DevPanel
        services={services}
        switches={switches}
        switchLabels={BILLING_SWITCH_LABELS}
        onRelaunch={() => setLaunchCount(launchCount + 1)}
      />
    </>
  );
}
