/** Record 1 is the newest, so that it heads its list. */
const momentOf = (number) => new Date(Date.UTC(2024, 5, 1) - number * 60_000).toISOString();
const single = (value) => ({ mode: 'single', value, min: null, max: null });

export const SETTINGS = { units: 'metric', decimal: 'dot', showHints: true, autoSave: false };

export function specimen(number, changes = {}) {
  return {
    id: `specimen-${number}`,
    name: `Stone ${number}`,
    mineralId: 'corundum',
    status: 'identified',
    carat: 2.15,
    lengthMm: 25.4,
    widthMm: 7,
    depthMm: 4.52,
    originNotes: 'Ratnapura',
    authenticityConfirmed: true,
    notes: 'Oval mixed cut',
    photos: [],
    createdAt: momentOf(number),
    updatedAt: momentOf(number),
    ...changes,
  };
}

/** Session 1 reads RI 1.761, session 2 reads RI 1.762, and so on. */
export function session(number, changes = {}) {
  return {
    id: `session-${number}`,
    createdAt: momentOf(number),
    ri: single((1760 + number) / 1000),
    birefringence: null,
    sg: single(4),
    color: null,
    opticCharacter: null,
    specimenId: null,
    results: [{ mineralId: 'corundum', matchPct: 100, riDistance: 0.004 }],
    topMineralId: 'corundum',
    libraryVersion: '2024-1',
    ...changes,
  };
}

export function several(count, make) {
  return Array.from({ length: count }, (_, index) => make(index + 1));
}

export function exportText({ settings = SETTINGS, specimens = [], sessions = [], ...rest }) {
  const head = { exportedAt: momentOf(0), appSchema: 1 };
  return JSON.stringify({ ...head, settings, specimens, sessions, ...rest });
}

export function jsonFile(text) {
  return { name: 'export.json', mimeType: 'application/json', buffer: Buffer.from(text) };
}

/** Opens the app at Settings and fills it the way a user would, by restoring an export. */
export async function openWith(app, logbook) {
  await app.page.goto('/settings');
  if (exportText(logbook) === exportText({})) return;
  await app.chooseFiles('Restore file', jsonFile(exportText(logbook)));
  await app.confirmRestore();
}
