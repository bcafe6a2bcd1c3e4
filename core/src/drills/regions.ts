import { type Random, shuffle } from '../random/index.ts';
import { centreOf, distanceTo, itemAt, type Point } from './geometry.ts';
import type { Panel, Rect, Region } from './panelSchema.ts';

const TARGETS_PER_ROUND = 10;
const PLACES_OFFERED = 4;

/** How far outside a region a touch may land, in panel units: about a fingertip. */
const REACH = 6;

export function regionsOf({ groups }: Panel): Region[] {
  return groups.flatMap(({ regions }) => regions);
}

export function boxesOf({ box, twin }: Region): Rect[] {
  return twin ? [box, twin] : [box];
}

export function boxNearest({ box, twin }: Region, point: Point): Rect {
  return twin && distanceTo(twin, point) < distanceTo(box, point) ? twin : box;
}

export function regionAt(panel: Panel, point: Point): Region | undefined {
  return itemAt(regionsOf(panel), boxesOf, point, REACH);
}

/** What a student touched when asked for the target. Any part of a display counts as the display. */
export function regionMeant(panel: Panel, target: Region, point: Point): Region | undefined {
  return boxesOf(target).some((box) => distanceTo(box, point) === 0)
    ? target
    : regionAt(panel, point);
}

export interface FindQuestion {
  target: Region;
  /** The target and some others, for answering by place in words. */
  choices: Region[];
}

/** A round of Find the control. It takes from each group in turn, or breakers would fill it. */
export function findQuestions(panel: Panel, random: Random): FindQuestion[] {
  const findable = shuffle(panel.groups, random)
    .flatMap(({ regions }) =>
      shuffle(
        regions.filter((region) => region.findable),
        random,
      ).map((region, turn) => ({ region, turn })),
    )
    .sort((a, b) => a.turn - b.turn)
    .map(({ region }) => region);

  return shuffle(findable.slice(0, TARGETS_PER_ROUND), random).map((target) => {
    const elsewhere = findable.filter((other) => !overlap(other, target));
    const others = shuffle(elsewhere, random).slice(0, PLACES_OFFERED - 1);
    return { target, choices: shuffle([target, ...others], random) };
  });
}

/** "The left screen" is no wrong answer for the airspeed tape. */
function overlap(a: Region, b: Region): boolean {
  const holds = (outer: Region, inner: Region): boolean =>
    boxesOf(outer).some((box) =>
      boxesOf(inner).some((other) => distanceTo(box, centreOf(other)) === 0),
    );
  return holds(a, b) || holds(b, a);
}
