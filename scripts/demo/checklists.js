import { drawRoom } from './drawRoom.js';

// Title, instruction, and where the camera points in the room's scene.
const ROOMS = {
  Bedroom: [
    'bedroom',
    ['Bed made', 'Fresh linen, throw folded over the foot of the bed.'],
    ['Pillows and cushions', 'Two pillows behind, two cushions in front.', [199, 172, 2.1]],
  ],
  Bathroom: [
    'bathroom',
    ['Towels folded', 'Three beside the basin, the blue one in the middle.', [150, 135, 2.6]],
    ['Bath and shower', 'Taps polished, two towels on the rail.', [285, 150, 1.85]],
  ],
  Kitchen: [
    'kitchen',
    ['Worktop and sink', 'Wiped dry, with fruit in the bowl.', [125, 135, 1.8]],
    ['Hob and oven', 'No crumbs or grease.', [250, 165, 2]],
  ],
  'Living room': ['living', ['Sofa and table', 'Cushions in the corners, book on the table.']],
};

/** The plan that `createChecklist` takes. */
export const planFor = (roomNames = Object.keys(ROOMS)) =>
  Object.fromEntries(
    roomNames.map((name) => [
      name,
      ROOMS[name].slice(1).map(([title, instruction]) => ({ title, instruction })),
    ]),
  );

const VIEWS = Object.fromEntries(
  Object.values(ROOMS).flatMap(([room, ...items]) =>
    items.map(([title, , focus]) => [title, { room, focus }]),
  ),
);

let takes = 0;

/** A new photo of the item with this title. `closeUp` may give another `focus`. */
export const photoOf = ({ title }, stained = false, closeUp = {}) =>
  drawRoom({ ...VIEWS[title], ...closeUp, take: takes++, stained })
    .jpeg({ quality: 70 })
    .toBuffer();
