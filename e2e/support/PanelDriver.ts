import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

const ACTION_TIMEOUT_MS = 90_000;

/** Operates the control panel, which is a sheet at phone sizes. Each method leaves the sheet closed. */
export class PanelDriver {
  private readonly panel: Locator;

  constructor(
    private readonly page: Page,
    private readonly app: AppDriver,
  ) {
    this.panel = page.getByTestId('control-panel');
  }

  /** Opens the sheet for `operation`, then waits until the action that it started has finished. */
  async operatePanel(operation: (panel: Locator) => Promise<unknown>): Promise<void> {
    await this.openSheet();
    await operation(this.panel);
    await expect(this.panel).toHaveAttribute('aria-busy', 'false', { timeout: ACTION_TIMEOUT_MS });
    expect(await this.panel.getByRole('alert').allTextContents(), 'Control panel errors').toEqual([]);
    await this.page.getByRole('button', { name: 'Close controls' }).click();
  }

  /** For example `chooseOption('Location', 'Permission', 'Denied')`. */
  async chooseOption(sectionTitle: string, choiceLabel: string, optionLabel: string): Promise<void> {
    await this.operatePanel(() =>
      this.getSection(sectionTitle)
        .getByRole('radiogroup', { name: choiceLabel, exact: true })
        .getByRole('radio', { name: optionLabel, exact: true })
        .click(),
    );
  }

  async pressButton(sectionTitle: string, name: string | RegExp): Promise<void> {
    await this.operatePanel(() =>
      this.getSection(sectionTitle).getByRole('button', { name, exact: true }).click(),
    );
  }

  /** An open ride receives the simulated fixes of the skipped time. */
  async skipMinutes(durationMin: number): Promise<void> {
    await this.operatePanel(() => this.pressDurationButton('Skip ahead', durationMin));
  }

  /** Returns with the app in the foreground again. */
  async backgroundApp(durationMin: number): Promise<void> {
    await this.operatePanel(() => this.pressDurationButton('Background for', durationMin));
  }

  /** Kills the app, and launches it `deadTimeMin` later. */
  async restartApp(deadTimeMin = 0): Promise<void> {
    await this.relaunchApp(() =>
      deadTimeMin > 0
        ? this.pressDurationButton('Kill for', deadTimeMin)
        : this.getSection('App').getByRole('button', { name: 'Restart' }).click(),
    );
  }

  /** Erases the database and the phone's state, which is what a new phone has. */
  async reinstallApp(): Promise<void> {
    await this.relaunchApp(() =>
      this.getSection('App').getByRole('button', { name: 'Erase and reinstall' }).click(),
    );
  }

  async loadSampleRides(): Promise<void> {
    await this.pressButton('Sample data', 'Load a year of rides');
  }

  private async relaunchApp(pressButton: () => Promise<void>): Promise<void> {
    await this.openSheet();
    const pageLoad = this.page.waitForEvent('load', { timeout: ACTION_TIMEOUT_MS });
    await pressButton();
    await pageLoad;
    await this.app.waitUntilReady();
  }

  private getSection(title: string): Locator {
    return this.panel.getByRole('group', { name: title, exact: true });
  }

  private async openSheet(): Promise<void> {
    await this.page.getByRole('button', { name: 'Open controls' }).click();
  }

  private async pressDurationButton(name: string, durationMin: number): Promise<void> {
    await this.panel.getByRole('textbox', { name: 'Minutes' }).fill(String(durationMin));
    await this.panel.getByRole('button', { name }).click();
  }
}
