import type { Download, Locator, Page } from '@playwright/test';

import { catalogs, type Language } from '@/locales/catalogs';
import type { Messages } from '@/locales/en';

import type { SampleName } from '../../dev/samples/libraries';
import type { SwitchName } from '../../dev/switches';

export interface LaunchQuery {
  sample?: SampleName;
  switches?: SwitchName[];
  fontScale?: number;
}

/** Operates the browser preview by role and label. */
export class AppDriver {
  readonly messages: Messages;

  constructor(
    readonly page: Page,
    private readonly baseUrl: string,
    private readonly language: Language = 'en',
  ) {
    this.messages = catalogs[language];
  }

  async launchApp({ sample = 'empty', switches = [], fontScale = 1 }: LaunchQuery = {}): Promise<void> {
    const query = new URLSearchParams({
      language: this.language,
      sample,
      fontScale: String(fontScale),
      hidePanel: '',
    });
    for (const name of switches) query.append('switch', name);
    await this.page.goto(`${this.baseUrl}/?${query}`);
  }

  async setSwitch(name: SwitchName, isOn: boolean = true): Promise<void> {
    await this.page.evaluate((changes) => void Object.assign(devSwitches, changes), { [name]: isOn });
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).first();
  }

  async pressButton(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getControl('button', name).click();
  }

  async selectOption(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) await this.getControl('radio', name).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.getControl('textbox', label).fill(text);
  }

  async selectMenuItem(itemName: string, title: string): Promise<void> {
    await this.pressButton(this.messages.common.moreActions(itemName));
    await this.getControl('menuitem', title).click();
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Presses the Export sheet's main button. */
  async downloadExport(fileType: string): Promise<Download> {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.pressButton(this.messages.export.submit(fileType)),
    ]);
    return download;
  }
}
