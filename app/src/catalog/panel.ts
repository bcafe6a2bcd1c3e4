import controls from '@checkride/content/aircraft/cessna-162/panel/controls.json' with { type: 'json' };
import fixed from '@checkride/content/aircraft/cessna-162/panel/fixed.webp';
import whole from '@checkride/content/aircraft/cessna-162/panel/panel.webp';
import sheet from '@checkride/content/aircraft/cessna-162/panel/parts.json' with { type: 'json' };
import parts from '@checkride/content/aircraft/cessna-162/panel/parts.webp';
import regions from '@checkride/content/aircraft/cessna-162/panel/regions.json' with { type: 'json' };
import unlabelled from '@checkride/content/aircraft/cessna-162/panel/unlabelled.webp';
import type { Cockpit, Panel, SpriteSheet } from '@checkride/core/drills';

export const panel: Panel = regions;
export const cockpit: Cockpit = controls;
export const spriteSheet: SpriteSheet = sheet;

/** `fixed` lacks the moving parts, which a drill lays over it from `parts`. */
export const panelPictures = { whole, unlabelled, fixed, parts };
