import type { SeededClient } from '@dev/data/seedClient';
import type { ClientSeed } from '@dev/data/seedTypes';
import type { DeviceEvent, DeviceEventOfType, Outcomes } from '@dev/fakes/deviceState';
import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { API_URL } from './addresses';

import type { AuthSession } from '@/api/generated';
import type { Plan } from '@/domain/types';

interface AccountOptions {
  plan?: Plan;
  planExpiresAt?: string;
  /** Null leaves the business profile unset. */
  businessName?: string | null;
}

/** The app in one browser page, with the controls of its fake device. */
export class Phone {
  readonly email = `sitter-${randomUUID()}@example.com`;

  constructor(readonly page: Page) {}

  /** A second call restarts the app, which keeps its data and resets the scripted outcomes. */
  async launchApp(): Promise<void> {
    await this.page.goto('/');
    await this.page.waitForFunction(() => window.automation);
  }

  /** Creates or changes this phone's account on the server, without involving the app. */
  async saveServerAccount(options: AccountOptions = {}): Promise<AuthSession> {
    const response = await this.page.request.post(`${API_URL}/dev/sessions`, {
      data: { email: this.email, ...options },
      failOnStatusCode: true,
    });
    return response.json();
  }

  /** Opens the app signed in, by default with a business profile and the lifetime plan. */
  async signIn({
    clients = [],
    ...options
  }: AccountOptions & { clients?: ClientSeed[] } = {}): Promise<SeededClient[]> {
    const session = await this.saveServerAccount({
      plan: 'pro_lifetime',
      businessName: 'Happy Tails Pet Care',
      ...options,
    });
    await this.launchApp();
    return this.page.evaluate(
      (input) => window.automation.startSession(input.session, input.clients),
      { session, clients }
    );
  }

  async setOutcomes(outcomes: Partial<Outcomes>): Promise<void> {
    await this.page.evaluate((values) => window.automation.device.setOutcomes(values), outcomes);
  }

  listEvents<Type extends DeviceEvent['type']>(type: Type): Promise<DeviceEventOfType<Type>[]> {
    return this.page.evaluate(`window.automation.device.listEvents(${JSON.stringify(type)})`);
  }

  /** Returns the latest event of `type`, once there is one. */
  async waitForEvent<Type extends DeviceEvent['type']>(
    type: Type
  ): Promise<DeviceEventOfType<Type>> {
    await expect.poll(async () => (await this.listEvents(type)).length).toBeGreaterThan(0);
    return (await this.listEvents(type)).at(-1)!;
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that stay mounted below the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text)
      .and(this.page.locator(':not([aria-hidden=true] *)'))
      .filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Presses the button that opens the camera or the library, and picks `filePaths`. */
  async pickFiles(buttonName: string | RegExp, filePaths: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.pressButton(buttonName),
    ]);
    await fileChooser.setFiles(filePaths);
  }

  async readFile(uri: string): Promise<Buffer> {
    const bytes = await this.page.evaluate(
      async (fileUri) => new Uint8Array(await (await fetch(fileUri)).arrayBuffer()),
      uri
    );
    return Buffer.from(bytes);
  }
}
