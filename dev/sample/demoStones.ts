import type { Readings } from '@/types/reading';
import type { Specimen } from '@/types/specimen';
import type { CutName } from '@/utils/drawing/gemCuts';

import { DEMO_PIECES } from './demoPieces';
import { range, single } from './records';
import type { Dimensions } from './records';
import type { GroundName, Tone } from './types';

/** A stone is identified unless it says otherwise, and gets one picture for each ground. */
interface DemoStone extends Partial<Specimen> {
  body?: { cut: CutName; dimensions: Dimensions; sg: number };
  look?: { tone: Tone; grounds: GroundName[] };
  tests?: Partial<Readings>[];
}

/** Oldest first. */
export const DEMO_STONES: DemoStone[] = [
  {
    name: 'First amethyst',
    acquiredOn: '2009',
    source: 'A gift',
    mineralId: 'quartz',
    color: 'purple',
    storagePlace: 'Display case, top shelf',
    originNotes: 'Artigas, Uruguay.',
    notes: 'The stone that started the collection. Angular color zoning under the table.',
    body: { cut: 'oval', dimensions: [14.1, 11.3, 7.42], sg: 2.65 },
    look: { tone: [274, 58, 44, 22], grounds: ['mist'] },
    tests: [{ ri: range(1.544, 1.553), sg: single(2.65) }],
  },
  {
    name: 'Flame-fusion ruby',
    mineralId: 'synthetic-corundum',
    color: 'red',
    storagePlace: 'Teaching set',
    notes: 'Curved growth lines and two gas bubbles. Kept for comparison.',
    body: { cut: 'oval', dimensions: [10.02, 8.01, 4.96], sg: 4 },
    tests: [
      {
        ri: range(1.762, 1.77),
        sg: single(4),
        observations: { loupe: ['bubbles', 'curved_lines'] },
      },
    ],
  },
  {
    name: 'Imperial topaz',
    mineralId: 'topaz',
    color: 'orange',
    storagePlace: 'Cabinet A, tray 3',
    originNotes: 'Ouro Preto, Minas Gerais, Brazil.',
    body: { cut: 'cushion', dimensions: [8.44, 7.9, 5.21], sg: 3.53 },
    tests: [{ ri: range(1.63, 1.638), sg: single(3.53), opticCharacter: 'biaxial' }],
  },
  {
    name: 'Pink stone from a mixed parcel',
    status: 'unknown',
    color: 'pink',
    storagePlace: 'Bench tray',
    originNotes: 'Gem gravel from Ilakaka, Madagascar.',
    body: { cut: 'round', dimensions: [5.62, 5.58, 3.6], sg: 3.6 },
  },
  {
    name: 'Blue-sheen moonstone',
    mineralId: 'orthoclase',
    variety: 'Moonstone',
    color: 'white',
    storagePlace: 'Cabinet B, tray 1',
    originNotes: 'Meetiyagoda, Sri Lanka.',
    notes: 'The sheen sits squarely on the dome. Centipede inclusions near the base.',
    body: { cut: 'cabochon', dimensions: [13.2, 10.55, 6.1], sg: 2.57 },
    look: { tone: [222, 34, 70, -14], grounds: ['slate'] },
    tests: [{ ri: single(1.52), sg: single(2.57), observations: { phenomenon: 'sheen' } }],
  },
  {
    name: 'Sapat peridot',
    mineralId: 'peridot',
    color: 'green',
    storagePlace: 'Cabinet A, tray 3',
    originNotes: 'Sapat, Kohistan, Pakistan.',
    notes: 'Strong doubling of the back facets, and a few black needles.',
    body: { cut: 'cushion', dimensions: [9.8, 9.12, 6.05], sg: 3.34 },
    tests: [{ ri: range(1.654, 1.69), birefringence: single(0.036), sg: single(3.34) }],
  },
  {
    name: 'Santa Maria aquamarine',
    mineralId: 'beryl',
    color: 'blue',
    storagePlace: 'Cabinet A, tray 2',
    originNotes: 'Santa Maria de Itabira, Minas Gerais, Brazil.',
    notes: 'Eye clean, with fine growth tubes along its length.',
    body: { cut: 'step', dimensions: [13.6, 10.04, 6.72], sg: 2.71 },
    look: { tone: [200, 68, 60, -14], grounds: ['paper', 'slate'] },
    tests: [{ ri: range(1.576, 1.583), sg: single(2.71), opticCharacter: 'uniaxial' }],
  },
  {
    name: 'Golden stone from a brooch',
    status: 'unknown',
    color: 'yellow',
    storagePlace: 'Bench tray',
    originNotes: 'Loose in a box of estate jewelry.',
    notes: 'Feels heavy for citrine. Clean the table before taking a reading.',
    body: { cut: 'oval', dimensions: [9.9, 8.02, 5.14], sg: 3.72 },
    look: { tone: [42, 92, 50, 12], grounds: ['velvet'] },
  },
  ...DEMO_PIECES,
  {
    name: 'Mandarin garnet',
    mineralId: 'spessartine',
    color: 'orange',
    storagePlace: 'Cabinet A, tray 1',
    originNotes: 'Kunene region, Namibia.',
    notes: 'Drawn to a magnet. Fine fibers give it a soft glow.',
    body: { cut: 'round', dimensions: [7.52, 7.48, 4.81], sg: 4.12 },
    look: { tone: [22, 96, 49, 18], grounds: ['mist', 'slate'] },
    tests: [{ ri: single(1.795), sg: single(4.12), opticCharacter: 'isotropic' }],
  },
  {
    name: 'Emerald, sold as Muzo',
    variety: 'Emerald',
    status: 'needs_testing',
    mineralId: 'beryl',
    color: 'green',
    storagePlace: 'Bench tray',
    originNotes: 'Said to be from Muzo, Boyacá, Colombia. No report.',
    notes: 'The readings fit a hydrothermal synthetic too. Look for three-phase inclusions.',
    body: { cut: 'step', dimensions: [8.92, 6.6, 4.55], sg: 2.71 },
    look: { tone: [160, 88, 31, -14], grounds: ['linen', 'velvet'] },
    tests: [{ ri: range(1.572, 1.578) }],
  },
  {
    name: 'Mahenge spinel',
    mineralId: 'spinel',
    color: 'red',
    storagePlace: 'Safe, box 1',
    originNotes: 'Mahenge, Morogoro, Tanzania.',
    notes: 'Glows red under long-wave UV. A row of tiny octahedra near the girdle.',
    authenticityConfirmed: true,
    body: { cut: 'cushion', dimensions: [7.86, 7.44, 4.92], sg: 3.6 },
    look: { tone: [348, 88, 46, -10], grounds: ['slate', 'paper'] },
    tests: [
      {
        ri: single(1.716),
        sg: single(3.6),
        opticCharacter: 'isotropic',
        observations: { polariscope: 'single', longWave: 'strong' },
      },
    ],
  },
  {
    name: 'Cornflower sapphire',
    mineralId: 'corundum',
    color: 'blue',
    storagePlace: 'Safe, box 1',
    originNotes: 'Ratnapura, Sri Lanka.',
    acquiredOn: '2024-03-25',
    source: 'The cutter, in Beruwala',
    price: '$2,400',
    notes: 'Intact silk and a zircon halo, so probably unheated.',
    authenticityConfirmed: true,
    body: { cut: 'oval', dimensions: [9.84, 7.92, 5.31], sg: 4 },
    look: { tone: [226, 80, 46, -14], grounds: ['paper', 'slate', 'linen'] },
    tests: [
      { ri: single(1.765) },
      {
        ri: range(1.762, 1.77),
        birefringence: single(0.008),
        sg: single(4),
        opticCharacter: 'uniaxial',
      },
    ],
  },
];

/** Stones that were tested and never joined the collection. */
export const DEMO_LOOSE_TESTS: Partial<Readings>[] = [
  {
    ri: range(1.691, 1.7),
    sg: single(3.35),
    color: 'purple',
    observations: { pleochroism: 'strong' },
  },
  { ri: range(1.624, 1.644), birefringence: single(0.02), sg: single(3.06), color: 'green' },
];
