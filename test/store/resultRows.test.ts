import * as fc from 'fast-check';

import { createRecordParser, exportedSession } from '@/utils/export/exportedRecords';
import { createResultsPacker, createResultsWriter } from '@/utils/export/resultRows';
import { packCandidates, unpackCandidates } from '@/utils/sessions/snapshot';
import { parseJson } from '@/utils/storage/jsonText';

import exportV1 from './fixtures/export-v1.json';
import { bareSession } from './support/records';

const { results: _, ...FIELDS } = bareSession(0);
const RESULTS = unpackCandidates(
  packCandidates(exportV1.sessions.flatMap(({ results }) => results).slice(0, 3)),
);
const SNAPSHOT = packCandidates(RESULTS);

/** The text with a few characters replaced. */
const spoiled = (text) =>
  fc
    .tuple(
      fc.nat(text.length),
      fc.nat(3),
      fc.constantFrom('', '0', '9', '-', '"', '\\"', ',', ' ', '],[', ']', '}', 'é', 'e999'),
    )
    .map(([at, cut, junk]) => text.slice(0, at) + junk + text.slice(at + cut));

const RUNS = { seed: 1, numRuns: 3000, unbiased: true };

test('results as the app writes them are packed straight from their text', () => {
  expect(createResultsPacker()(createResultsWriter()(SNAPSHOT))).toBe(SNAPSHOT);
});

test('results are written as they unpack, whatever has happened to the snapshot', () => {
  const write = createResultsWriter();
  fc.assert(
    fc.property(spoiled(SNAPSHOT), (snapshot) => {
      expect(JSON.stringify(JSON.parse(write(snapshot)))).toBe(
        JSON.stringify(unpackCandidates(snapshot)),
      );
    }),
    RUNS,
  );
});

test('the quick parser accepts and refuses the same sessions as the plain one', () => {
  const parsers = [createRecordParser(), parseJson];
  fc.assert(
    fc.property(spoiled(JSON.stringify({ ...FIELDS, results: RESULTS })), (text) => {
      const [quick, plain] = parsers.map((parse) => {
        const session = exportedSession.safeParse(parse(text)).data;
        return session && { ...session, snapshot: unpackCandidates(session.snapshot) };
      });
      expect(quick).toEqual(plain);
    }),
    RUNS,
  );
});
