import { expect } from '@playwright/test';

import { restingBox } from './gestures';
import { CORRUPT_JPEG, smallPhotos } from './images';
import { exportText, jsonFile, openWith, session, SETTINGS, specimen } from './logbook';

/**
 * Between them, the tours stop at every screen, sheet, picker and dialog: empty, full and in error.
 * `stop` takes the scene's name and a control that shows it has arrived. `enter` fills fields, with
 * the separator that the settings ask for.
 */
const TOURS = {
  async 'empty screens'({ app, open, stop }) {
    await open({});
    await app.tab('Identify').click();
    await stop('Identify', app.heading('Identify'));
    await app.button('Link specimen').click();
    await stop('specimen picker', app.heading('Link a specimen'));
    await app.dialogButton('Back').click();
    await app.tab('History').click();
    await stop('History', app.heading('No sessions yet'));
    await app.tab('Collection').click();
    await stop('Collection', app.heading(/^No specimens yet/));
    await app.button('Add specimen').click();
    await stop('form', app.heading('New specimen'));
    await app.page.goto('/specimen/missing');
    await stop('missing link', app.button('Go back'));
  },

  async 'Identify and Results'({ app, open, stop, enter }) {
    await open();
    await app.tab('Identify').click();
    await app.button('Link specimen').click();
    await stop('specimen picker', app.dialogButton(/ ct · /).first());
    await app
      .dialogButton(/ ct · /)
      .first()
      .click();
    await app.button('From weights').click();
    await enter({ 'Weight in air': '0.50', 'Weight in water': '0.75' });
    await stop('weights in error', app.alert(/./));
    await enter({ 'Weight in water': '0.375' });
    await stop('weights', app.text('Possible range'));
    await app.button('Use this range').click();
    await app.useRange('RI');
    await enter({ 'Refractive Index min': '1.770', 'Refractive Index max': '1.762' });
    await enter({ Birefringence: '0.9' });
    await app.button('Red').click();
    await stop('Identify in error', app.button('Swap'));
    await app.button('Swap').click();
    await app.button('More tests').click();
    await app.button('Doubling').click();
    await stop('more tests', app.field('Note'));
    await app.identify({});
    await stop('Results', app.candidates.nth(5));
    await app.candidates.first().click();
    await stop('candidate', app.heading('Your readings'));
    await app.button('Back').click();
    await app.holdCountdowns();
    await app.button(/^Input Summary/).click();
    await stop('toast', app.button('Save'));
    await app.button('Clear all').click();
    await enter({ 'Specific Gravity': '0.80' });
    await app.identify({});
    await stop('no results', app.heading('No close matches'));
  },

  async Reference({ app, open, stop, enter }) {
    await open({});
    await app.tab('Reference').click();
    await stop('list', app.minerals.first());
    await app.minerals.first().click();
    await stop('mineral', app.heading('Properties'));
    await app.button('Back').click();
    await app.button('Filters').click();
    await stop('filters', app.dialogButton('Reset'));
    await enter({ 'RI Min': '1.70', 'RI Max': '9.5' });
    await stop('filters in error', app.alert(/./));
    await enter({ 'RI Max': '1.80' });
    await app.button(/^Show \d+/).click();
    await enter({ 'Search name or variety': 'qqqq'.repeat(20) });
    await stop('no minerals', app.heading('No minerals match these filters'));
  },

  async Collection({ app, open, stop, enter }) {
    await open();
    await app.tab('Collection').click();
    await enter({ 'Search specimens': 'qqqq' });
    await stop('no specimens', app.heading('No specimens match this search'));
    await app.button('Clear search').click();
    await app.specimens.first().click();
    await app.button('Edit').click();
    await app.addPhotos([...(await smallPhotos('red', 'green', 'blue')), CORRUPT_JPEG], 3);
    await enter({ Carat: '0' });
    await app.field(/^Length/).fill('99999');
    await app.button('Save').click();
    await stop('form in error', app.alert('Length must be at most'));
    await app.button(/Identified mineral/).click();
    await stop('mineral picker', app.minerals.first());
    await enter({ 'Search name or variety': 'qqqq' });
    await stop('no such mineral', app.button(/^Use ‘qqqq’ as typed/));
    await app.dialogButton('Back').click();
    await app.button('Back').click();
    await stop('discard dialog', app.button('Keep editing'));
    await app.button('Keep editing').click();
    await enter({ Carat: '99999.999' });
    await app.field(/^Length/).fill('390');
    await stop('form', app.text(/^= /));
    await app.saveSpecimen();
    await stop('specimen', app.button('Open photo 1 of 3'));
    await app.button('Open photo 1 of 3').click();
    await stop('photo viewer', app.button('Next photo'));
    await app.button('Close').click();
    await app.button('Delete specimen').click();
    await stop('delete dialog', app.button('Cancel'));
    await app.button('Cancel').click();
    await app.button('Back').click();
    await stop('grid', app.specimens.first());
    await app.tab('Settings').click();
    await app.exportJson();
    await stop('export dialog', app.button('Choose folder'));
  },

  async 'History and Settings'({ app, open, stop }) {
    await open();
    await stop('Settings', app.heading('Settings'));
    await app.chooseFiles('Restore file', jsonFile(exportText({ specimens: [specimen(9), {}] })));
    await stop('restore dialog', app.button('Cancel'));
    await app.button('Cancel').click();
    await app.chooseFiles('Restore file', jsonFile('{'));
    await app.holdCountdowns();
    await app.button('Clear all data').click();
    await expect(app.button('Tap again: Clear all data')).toBeEnabled();
    await stop('Settings in error', app.alert('Nothing was changed'));
    await app.tab('History').click();
    await stop('History', app.sessions.first());
    await app.sessions.first().click();
    await stop('session', app.heading('Results as saved'));
    await app.page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('The disk is full', 'QuotaExceededError');
      };
    });
    await app.button('Unlink specimen').click();
    await stop('failed write', app.button('Retry'));
  },
};

export const TOUR_NAMES = Object.keys(TOURS);

/**
 * Takes a tour, and gives whatever `inspect` finds at its stops. `changes` goes into every specimen.
 */
export async function takeTour(name, app, inspect, { settings = SETTINGS, changes = {} } = {}) {
  const findings = [];
  const full = {
    specimens: ['identified', 'needs_testing', 'unknown'].map((status, index) =>
      specimen(index + 1, { status, ...changes }),
    ),
    sessions: [
      session(1, {
        specimenId: 'specimen-1',
        color: 'red',
        opticCharacter: 'uniaxial',
        widenings: 1,
      }),
      session(2, { results: [], topMineralId: null }),
    ],
  };
  await TOURS[name]({
    app,
    open: (records = full) => openWith(app, { settings, ...records }),
    async enter(fields) {
      for (const [label, text] of Object.entries(fields)) {
        await app.field(label).fill(settings.decimal === 'comma' ? text.replace('.', ',') : text);
        await app.field(label).blur();
      }
    },
    async stop(scene, landmark) {
      await restingBox(landmark);
      findings.push(...(await inspect(app.page)).map((finding) => `${scene}: ${finding}`));
    },
  });
  return findings;
}
