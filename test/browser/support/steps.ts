import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

const CORUNDUM = { 'Refractive Index': '1.762', 'Specific Gravity': '4.00' };

/** The app's controls, and the steps that more than one test takes. */
export function driveApp(page) {
  // Screens out of sight stay mounted. A search by role skips them, but one by text does not.
  const inSight = page.locator(':not([aria-hidden="true"] *):visible');
  const byRole =
    (role, scope = page) =>
    (name) =>
      scope.getByRole(role, { name, exact: true });

  const app = {
    page,
    button: byRole('button'),
    dialog: byRole('dialog'),
    dialogButton: byRole('button', page.getByRole('dialog')),
    field: byRole('textbox'),
    heading: byRole('heading'),
    radio: byRole('radio'),
    switch: byRole('switch'),
    tab: byRole('tab'),
    text: (text) => page.getByText(text, { exact: true }).and(inSight),
    alert: (text) => page.getByRole('alert').filter({ hasText: text }),
    candidates: byRole('button')(/, \d+%, /),
    minerals: byRole('button')(/ RI (\d|not measurable)/),
    sessions: byRole('button')(/\d{4}, \d\d:\d\d/),
    specimens: byRole('button')(/, (Unknown|Needs Testing|Identified)$/),

    async fill(fields) {
      for (const [name, text] of Object.entries(fields)) await app.field(name).fill(text);
    },

    async useRange(reading) {
      await byRole('radio', byRole('radiogroup')(`${reading} mode`))('Range').click();
    },

    async identify(readings = CORUNDUM) {
      await app.fill(readings);
      await app.button('Identify').click();
      await expect(app.heading('Results')).toBeVisible();
    },

    async saveSession() {
      await app.button('Save session').click();
      await expect(app.button('Saved')).toBeVisible();
    },

    async startSpecimen(fields = {}) {
      await app.tab('Collection').click();
      await app.button('Add specimen').click();
      await expect(app.heading('New specimen')).toBeVisible();
      await app.fill(fields);
    },

    async saveSpecimen() {
      await app.button('Save').click();
      await expect(app.button('Identify this specimen')).toBeVisible();
    },

    async chooseFiles(button, files) {
      const chooser = page.waitForEvent('filechooser');
      await app.button(button).click();
      await (await chooser).setFiles(files);
    },

    async addPhotos(files, total = files.length) {
      await app.chooseFiles('Gallery', files);
      await expect(app.heading(`Photos (${total} of 6)`)).toBeVisible();
      await expect(app.button('Save')).toBeEnabled();
    },

    async remove(noun) {
      await app.button(`Delete ${noun}`).click();
      await app.dialogButton('Delete').click();
    },

    async exportJson() {
      const started = page.waitForEvent('download');
      await app.button('Export Collection and History').click();
      const download = await started;
      expect(download.suggestedFilename()).toMatch(/^loupebook-export-.+\.json$/);
      return JSON.parse(await readFile(await download.path(), 'utf8'));
    },

    async confirmRestore() {
      await app.dialogButton('Restore').click();
      await expect(app.alert(/^Restored /)).toBeVisible();
    },

    /** Toasts and armed buttons lapse within seconds, which a busy machine can outlast. */
    async holdCountdowns() {
      await page.evaluate(() => {
        const start = window.setTimeout;
        window.setTimeout = (run, ms, ...rest) => start(run, ms >= 4000 ? 3_600_000 : ms, ...rest);
      });
    },

    async tapTwice(label) {
      await app.holdCountdowns();
      await app.button(label).click();
      await app.button(`Tap again: ${label}`).click();
    },
  };
  return app;
}
