import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { describeMove } from '../../../../core/src/drills/cockpit.ts';
import {
  cockpitSchema,
  panelSchema,
  spriteSheetSchema,
} from '../../../../core/src/drills/panelSchema.ts';
import { regionsOf } from '../../../../core/src/drills/regions.ts';
import procedures from '../procedures.json' with { type: 'json' };
import cockpit from './controls.json' with { type: 'json' };
import sheet from './parts.json' with { type: 'json' };
import panel from './regions.json' with { type: 'json' };

const regionIds = regionsOf(panel).map(({ id }) => id);
const unknownAmong = (known: string[], ids: string[]) => ids.filter((id) => !known.includes(id));

test('the panel has at least 35 controls besides its placards, each with its own id', () => {
  expect(panelSchema.parse(panel)).toEqual(panel);
  expect(new Set(regionIds).size).toBe(regionIds.length);
  expect(regionIds.filter((id) => !id.endsWith('placard')).length).toBeGreaterThanOrEqual(35);
});

test('regions name only cards that exist', () => {
  const folder = join(import.meta.dirname, '../cards');
  const cardIds = readdirSync(folder)
    .filter((file) => file.endsWith('.json'))
    .flatMap((file) =>
      JSON.parse(readFileSync(join(folder, file), 'utf8')).cards.map(({ id }) => id),
    );
  expect(
    unknownAmong(
      cardIds,
      regionsOf(panel).flatMap(({ cards }) => cards),
    ),
  ).toEqual([]);
});

test('every drill control is in the tray, or on the panel within a close-up', () => {
  const { controls, closeUps, tray } = cockpitSchema.parse(cockpit);
  const onPanel = controls.filter(
    ({ regions, closeUp }) => regions.length > 0 && closeUps.some(({ id }) => id === closeUp),
  );
  expect(new Set([...tray, ...onPanel.map(({ id }) => id)])).toEqual(
    new Set(controls.map(({ id }) => id)),
  );
  expect(
    unknownAmong(
      regionIds,
      controls.flatMap(({ regions }) => regions),
    ),
  ).toEqual([]);
});

test('procedures and moving parts name only positions that exist', () => {
  const moves = [
    ...procedures.flatMap(({ steps }) => steps.flatMap((step) => step.moves)),
    ...procedures.flatMap(({ start }) =>
      Object.entries(start).map(([control, position]) => ({ control, position })),
    ),
    ...spriteSheetSchema
      .parse(sheet)
      .parts.flatMap(({ control, poses }) =>
        Object.keys(poses).map((position) => ({ control, position })),
      ),
  ];
  for (const move of moves) expect(() => describeMove(cockpit, move)).not.toThrow();
});

test.each([
  ['panel.webp', panel.bounds],
  ['unlabelled.webp', panel.bounds],
  ['fixed.webp', panel.bounds],
  ['parts.webp', sheet.bounds],
])(
  '%s has the shape of its bounds, and decodes to under Android’s 100 MB',
  async (file, bounds) => {
    const { width, height } = await sharp(join(import.meta.dirname, file)).metadata();
    expect(width / height).toBeCloseTo(bounds.width / bounds.height, 5);
    expect(width * height * 4).toBeLessThan(100e6);
  },
);
