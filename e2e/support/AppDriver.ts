import { expect, type Locator, type Page } from '@playwright/test';

/** Covers Metro's first bundle on a slow machine. */
const LAUNCH_TIMEOUT_MS = 120_000;

type Role = Parameters<Locator['getByRole']>[0];

/** Operates the app inside the simulated phone. A string matches a whole label. */
export class AppDriver {
  /** The phone's screen, without the control panel. */
  readonly screen: Locator;

  constructor(private readonly page: Page) {
    this.screen = page.getByTestId('phone-screen');
  }

  /** Launches the app at `route`, as a deep link does. Stored data is kept. */
  async openRoute(route: string): Promise<void> {
    await this.page.goto(route);
    await this.waitUntilReady();
  }

  /** Follows a link to `route` in the running app, which keeps the query cache and the panel's settings. */
  async navigateToRoute(route: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, route);
  }

  async reloadPage(): Promise<void> {
    await this.page.reload();
    await this.waitUntilReady();
  }

  async waitUntilReady(): Promise<void> {
    await expect(this.screen).toHaveAttribute('aria-busy', 'false', { timeout: LAUNCH_TIMEOUT_MS });
  }

  getByRole(role: Role, name: string | RegExp): Locator {
    return this.screen.getByRole(role, { name, exact: true });
  }

  /** Skips the screens that are still mounted under the current one. */
  getByText(text: string | RegExp): Locator {
    return this.screen.getByText(text, { exact: true }).filter({ visible: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getByRole('button', name).click();
  }

  async holdButton(name: string | RegExp, durationMs: number): Promise<void> {
    await this.getByRole('button', name).click({ delay: durationMs });
  }

  async openTab(name: string): Promise<void> {
    await this.getByRole('tab', new RegExp(name)).click();
  }

  /** A date field takes `2027-06-10`, a time field `17:30`. */
  async fillField(label: string | RegExp, text: string): Promise<void> {
    const labeledElements = this.screen.getByLabel(label, { exact: true });
    await labeledElements.and(this.page.locator('input:visible, textarea:visible')).fill(text);
  }

  /** Turns the mouse wheel over the middle of the screen. A positive `distancePx` scrolls down. */
  async scrollScreen(distancePx: number): Promise<void> {
    await this.screen.hover();
    await this.page.mouse.wheel(0, distancePx);
  }
}
