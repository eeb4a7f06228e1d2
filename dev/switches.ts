export const BILLING_SWITCH_LABELS = {
  billingSlow: 'Store: slow (3 s)',
  billingUnreachable: 'Store: unreachable',
  billingCancelled: 'Store: purchase cancelled',
  billingDeclined: 'Store: purchase declined',
};

export const SWITCH_LABELS = {
  ...BILLING_SWITCH_LABELS,
  storageReadSlow: 'Storage: slow launch',
  storageReadFails: 'Storage: reads fail',
  storageWriteFails: 'Storage: writes fail',
  fileWriteFails: 'Export: file writes fail',
  pdfSlow: 'Export: slow PDF',
  pdfFails: 'Export: PDF rendering fails',
  cameraPromptSlow: 'Camera: prompt stays open',
  cameraDenied: 'Camera: permission denied',
  cameraUnavailable: 'Camera: unavailable',
  cameraThrows: 'Camera: render error',
  recognitionSlow: 'Scan: slow',
  recognitionEmpty: 'Scan: nothing readable',
  recognitionFails: 'Scan: recognition fails',
};

export type SwitchName = keyof typeof SWITCH_LABELS;

/** The stand-ins read this object on every call, so tests and the dev panel change it in place. */
export type Switches = Partial<Record<SwitchName, boolean>>;

const SLOW_DELAY_MS = 3000;

export async function delayIfSlow(isSlow: boolean | undefined): Promise<void> {
  if (isSlow) await new Promise((resolve) => setTimeout(resolve, SLOW_DELAY_MS));
}

export function throwIfSwitchedOn(switches: Switches, name: SwitchName): void {
  if (switches[name]) throw new Error(`switch ${name} is on`);
}
