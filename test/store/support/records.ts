/** Records and files in the base `appSchema: 1` shape, without the fields that Loupebook adds. */

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

const minute = (index) => new Date(Date.UTC(2020, 0, 1, 0, index)).toISOString();

export const bareSpecimen = (index, fields = {}) => ({
  id: `specimen-${index}`,
  name: `Stone ${index}`,
  mineralId: null,
  status: 'unknown',
  carat: 1.25,
  lengthMm: 7,
  widthMm: null,
  depthMm: null,
  originNotes: '',
  authenticityConfirmed: false,
  notes: '',
  photos: [],
  createdAt: minute(index),
  updatedAt: minute(index),
  ...fields,
});

export const bareSession = (index, fields = {}) => ({
  id: `session-${index}`,
  createdAt: minute(index),
  ri: { mode: 'single', value: 1.544, min: null, max: null },
  birefringence: null,
  sg: null,
  color: null,
  opticCharacter: null,
  specimenId: null,
  results: [{ mineralId: 'quartz', matchPct: 100, riDistance: 0.0045 }],
  topMineralId: 'quartz',
  libraryVersion: '1',
  ...fields,
});

export const bareExport = (fields = {}) => ({
  exportedAt: minute(0),
  appSchema: 1,
  settings: { units: 'metric', decimal: 'dot', showHints: true, autoSave: false },
  specimens: [],
  sessions: [],
  ...fields,
});

export const fileOf = (text) => ({ name: 'export.json', text });

export const exportFile = (fields) => fileOf(JSON.stringify(bareExport(fields)));

export const exportFolder = (fields, photos) => ({
  name: 'export',
  entries: { 'export.json': exportFile(fields).text, photos },
});
