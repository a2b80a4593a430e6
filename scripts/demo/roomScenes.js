// Four rooms as SVG, on a 400×300 canvas whose floor starts at y = 220.

const box = (x, y, width, height, fill, radius = 2) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const oval = (x, y, rx, ry, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;
const line = (path, stroke, width = 1) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
const repeat = (count, draw) => Array.from({ length: count }, (_, index) => draw(index));

const OAK = '#b98a5e';
const WALNUT = '#7a5539';
const STEEL = '#9aa5ad';
const LINEN = '#fbf9f4';

const shadow = (x, y, rx) => oval(x, y, rx, 5, '#0002');

const shell = (wall, floor) => [
  box(0, 0, 400, 220, wall, 0),
  box(0, 220, 400, 80, floor, 0),
  repeat(17, (index) => line(`M${index * 25} 220L${index * 40 - 120} 300`, '#0002', 0.6)),
  box(0, 213, 400, 7, LINEN, 0),
];

const tiles = (top, rows, fill) => [
  box(0, top, 400, rows * 12, fill, 0),
  repeat(rows + 1, (row) => line(`M0 ${top + row * 12}h400`, '#fff9', 0.7)),
  repeat(17, (column) => line(`M${column * 24} ${top}v${rows * 12}`, '#fff9', 0.7)),
];

const windowPane = (x, y, width, height) => [
  box(x - 4, y - 4, width + 8, height + 8, LINEN),
  box(x, y, width, height, '#bfe3f5', 0),
  box(x, y + height * 0.68, width, height * 0.32, '#5aa9cf', 0),
  oval(x + width * 0.28, y + height * 0.25, 11, 4, '#fff'),
  line(`M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}`, LINEN, 2.5),
];

const painting = (x, y, width, height) => [
  box(x, y, width, height, WALNUT, 1),
  box(x + 2, y + 2, width - 4, height - 4, '#f6ecd9', 0),
  oval(x + width * 0.7, y + height * 0.35, 6, 6, '#e59a5b'),
  shape(
    `M${x + 2} ${y + height - 2}l${width * 0.3} ${-height * 0.55}L${x + width - 2} ${y + height - 2}z`,
    '#6f9488',
  ),
];

const plant = (x, y, scale) => [
  `<g transform="translate(${x} ${y}) scale(${scale})">`,
  repeat(7, (leaf) => [
    `<g transform="rotate(${leaf * 17 - 51} 0 -20)">`,
    oval(0, -50, 6, 28, leaf % 2 ? '#4f8a5b' : '#3c7049'),
    '</g>',
  ]),
  shape('M-14-24h28l-4 24h-20z', '#c9744d'),
  '</g>',
];

const nightstand = (x) => [
  shadow(x + 20, 228, 24),
  box(x, 184, 40, 44, OAK),
  line(`M${x + 3} 205h34M${x + 16} 195h8M${x + 16} 216h8`, WALNUT, 1.4),
  oval(x + 20, 150, 27, 27, '#ffe9b055'),
  box(x + 18, 160, 4, 24, WALNUT),
  shape(`M${x + 11} 140h18l6 23h-30z`, '#fff1cf'),
];

const towels = (x, y) =>
  repeat(3, (index) => [
    box(x, y - index * 9, 44, 9, index === 1 ? '#8fbcd0' : '#fff', 4),
    line(`M${x + 8} ${y + 5 - index * 9}h34`, '#0002', 0.7),
  ]);

const cupboards = (x, y, count, height, handleY) =>
  repeat(count, (index) => [
    box(x + index * 44, y, 43, height, '#5f8479', 1),
    box(x + index * 44 + 4, y + 4, 35, height - 8, '#6b9186', 1),
    line(`M${x + index * 44 + 16} ${y + handleY}h11`, '#e6c98d', 2),
  ]);

const SCENES = {
  bedroom: [
    shell('#d9e2e0', '#cfa97f'),
    windowPane(318, 45, 58, 78),
    painting(160, 48, 76, 46),
    shape('M75 240h250l40 52H35z', '#e9e0cf'),
    nightstand(68),
    nightstand(290),
    box(118, 116, 162, 80, WALNUT, 9),
    shadow(199, 272, 108),
    shape('M122 174h154l26 66v28H96v-28z', LINEN),
    repeat(2, (index) => box(132 + index * 70, 148, 64, 32, '#fff', 11)),
    repeat(2, (index) => box(162 + index * 40, 162, 34, 24, '#d9a05b', 7)),
    line('M116 192h166', '#0001', 3),
    shape('M107 212h184l11 28v24H96v-24z', '#3f6f8f'),
    line('M96 240h206', '#0002', 1.5),
    towels(177, 220),
  ],
  bathroom: [
    shell('#eef1ee', '#aab4b8'),
    tiles(106, 9, '#bcd9dc'),
    oval(110, 78, 38, 38, WALNUT),
    oval(110, 78, 35, 35, '#dcebf2'),
    line('M92 84l24-26M102 92l24-26', '#fff', 2.5),
    shadow(120, 238, 78),
    box(48, 168, 144, 68, OAK),
    line('M50 202h140M108 185h24M108 219h24', WALNUT, 1.6),
    box(44, 162, 152, 7, LINEN),
    line('M104 150v-17q0-8 9-8t9 8', STEEL, 3.5),
    shape('M78 146h62q-3 17-18 17h-26q-15 0-18-17z', '#fff'),
    box(56, 143, 10, 19, '#b8743c', 3),
    towels(148, 153),
    line('M340 150V56q0-12-14-12h-16v8', STEEL, 3.5),
    box(296, 52, 28, 5, STEEL),
    line('M222 96h56', STEEL, 3),
    repeat(2, (index) => box(227 + index * 25, 93, 21, 54, index ? '#8fbcd0' : '#fff', 3)),
    shadow(296, 242, 70),
    shape('M216 178h160q-2 62-40 62h-80q-38 0-40-62z', '#fff'),
    box(211, 172, 170, 9, '#f3f5f6', 4),
    shape('M150 256h130l14 26H136z', '#f4efe4'),
  ],
  kitchen: [
    shell('#f1e9dc', '#c39b72'),
    tiles(100, 5, '#e2dccf'),
    cupboards(22, 36, 2, 62, 52),
    windowPane(130, 44, 68, 72),
    shape('M238 20h24v50l22 24h-68l22-24z', STEEL),
    shadow(200, 236, 190),
    cupboards(22, 166, 4, 68, 11),
    box(198, 166, 18, 68, '#5f8479', 1),
    box(216, 166, 68, 68, '#c4cbd0'),
    box(223, 186, 54, 38, '#2e363c', 3),
    repeat(4, (index) => oval(229 + index * 14, 175, 3, 3, '#2e363c')),
    box(18, 158, 272, 8, WALNUT),
    line('M160 158v-22q0-9 9-9t9 9', STEEL, 3),
    box(138, 156, 54, 3, STEEL),
    box(228, 140, 32, 18, '#c8553d', 4),
    line('M225 140h38M242 136h4', '#8f3a29', 3),
    repeat(3, (index) => oval(82 + index * 9, 145, 5, 5, index === 1 ? '#9bbf4a' : '#f0a23b')),
    shape('M72 147h38q-4 11-19 11t-19-11z', '#fff'),
    plant(42, 158, 0.45),
    box(296, 62, 76, 172, '#dfe4e7', 6),
    line('M296 124h76M305 96v18M305 136v32', STEEL, 2.5),
  ],
  living: [
    shell('#eadfd2', '#b98f66'),
    windowPane(34, 42, 70, 104),
    repeat(2, (index) => box(18 + index * 84, 32, 18, 150, '#d8c3a0', 3)),
    painting(168, 58, 50, 58),
    painting(228, 70, 62, 46),
    shape('M100 240h236l40 52H60z', '#efe8da'),
    shadow(222, 232, 104),
    box(134, 142, 176, 60, '#47708c', 12),
    repeat(2, (index) => box(144 + index * 79, 186, 77, 22, '#5b86a3', 6)),
    box(134, 206, 176, 20, '#3d627b', 3),
    repeat(2, (index) => box(122 + index * 178, 170, 22, 58, '#3d627b', 9)),
    box(150, 158, 32, 30, '#e0a458', 7),
    box(262, 158, 32, 30, LINEN, 7),
    line('M182 250l-8 28M262 250l8 28', WALNUT, 4),
    oval(222, 246, 58, 11, OAK),
    box(192, 238, 28, 6, '#c8553d'),
    plant(244, 246, 0.3),
    line('M352 100v128M340 229h24', '#333', 2.5),
    shape('M340 72h24l9 30h-42z', '#fff1cf'),
    plant(76, 236, 1),
  ],
};

export const ROOMS = Object.keys(SCENES);

export const sceneOf = (room) => SCENES[room].flat(Infinity).join('');

const WINE = '#6d1230b8';

/** By room: a mark on the folded towels, and a glass of wine spilt on the sofa. */
export const STAINS = {
  bathroom: oval(166, 139, 7, 3.2, '#9a6a35bb') + oval(175, 141, 2.5, 1.5, '#9a6a35bb'),
  living: [
    shape('M238 192q8-5 17-3t14-1q12-1 17 4t2 8q-1 6-10 6t-15 1q-9 1-14-3t-11-4q-5-4 0-8z', WINE),
    shape('M246 195q9-4 17-1t15 1q3 6-6 8t-14-1q-12 0-12-8z', WINE),
    line('M250 204v5M259 206v9M265 207v15M277 206v6', WINE, 2),
    shape('M238 190q-10-4-15 1q2 7 13 6z', '#e8f1f5cc'),
    line('M223 191l-9-2M215 185l-2 8', '#e8f1f5', 1.2),
  ].join(''),
};
