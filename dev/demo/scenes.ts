// The demo diary's pictures: things on a table, seen from above. The origin is the picture's centre.

const disc = (radius: number, fill: string, x = 0, y = 0): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
const oval = (rx: number, ry: number, fill: string): string =>
  `<ellipse rx="${rx}" ry="${ry}" fill="${fill}"/>`;
const bar = (width: number, height: number, fill: string, radius = Math.min(width, height) / 2): string =>
  `<rect x="${-width / 2}" y="${-height / 2}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
const line = (path: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
const at = (x: number, y: number, angle: number, shape: string): string =>
  `<g transform="translate(${x} ${y}) rotate(${angle})">${shape}</g>`;
const raised = (shape: string): string => `<g filter="url(#shadow)">${shape}</g>`;
const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** Spreads shapes evenly over a disc, as the seeds of a sunflower lie. */
function scatter(count: number, radius: number, ...shapes: string[]): string {
  return repeat(count, (index) => {
    const distance = radius * Math.sqrt((index + 0.5) / count);
    const angle = index * 2.4 + count;
    return at(
      distance * Math.cos(angle),
      distance * Math.sin(angle),
      index * 67,
      shapes[index % shapes.length]!,
    );
  });
}

function table(ground: string, ...things: string[]): string {
  const shadow =
    '<filter id="shadow" x="-50%" y="-50%" width="200%" height="200%"><feDropShadow dx="8" dy="14" stdDeviation="12" flood-opacity=".3"/></filter>';
  const planks = repeat(5, (index) => line(`M-500 ${index * 170 - 340}H500`, '#00000014', 4));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="-480 -360 960 720">${shadow}${bar(960, 720, ground, 0)}${planks}${things.join('')}</svg>`;
}

const dish = (rim: string, inside: string): string => raised(disc(310, rim)) + disc(268, inside);
const HEART = 'M0 95C-150 -5 -85 -125 0 -50C85 -125 150 -5 0 95Z';
const leaf = (fill: string): string => oval(62, 34, fill) + line('M-48 0H48', '#ffffff40', 4);
const fruit = (fill: string): string =>
  raised(disc(74, fill)) + disc(18, '#ffffff45', -26, -26) + at(22, 0, 0, oval(22, 10, '#4C7A3A'));

export const SCENES = {
  latte: table(
    '#A9805B',
    dish('#F3EFE8', '#E7E1D6'),
    raised(at(235, 60, 15, bar(150, 62, '#FBF9F5')) + disc(215, '#FBF9F5')),
    disc(184, '#8A5630') + disc(166, '#BC8650'),
    `<path d="${HEART}" fill="#FAF0DF"/>`,
  ),
  pho: table(
    '#3F4C56',
    dish('#EDF1F2', '#C79A55'),
    scatter(26, 175, line('M-70 0Q-30 -45 0 0T70 0', '#F6EBD0', 13)),
    scatter(5, 170, oval(66, 42, '#8A6350')),
    scatter(34, 235, line('M-9 0H9', '#5C9440', 15), oval(24, 12, '#39703A')),
    raised(at(330, 0, 8, bar(14, 620, '#DDBE8A')) + at(366, 0, 5, bar(14, 620, '#DDBE8A'))),
  ),
  pizza: table(
    '#5E4A3C',
    dish('#D69E56', '#D9803E'),
    scatter(22, 215, disc(48, '#F5D98A'), disc(40, '#FAE9B4')),
    scatter(15, 225, disc(32, '#A9643C'), oval(34, 17, '#4B7F38'), disc(15, '#3A3530')),
    repeat(3, (index) => at(0, 0, index * 60 + 12, line('M-305 0H305', '#5E4A3C90', 5))),
  ),
  salad: table(
    '#D9D2C3',
    dish('#4F6F87', '#2F5232'),
    scatter(44, 215, leaf('#6FA548'), leaf('#9CC765'), leaf('#4B843C')),
    scatter(13, 215, oval(44, 34, '#FFFDF6') + disc(20, '#F3BE3C'), bar(40, 40, '#D9AE68', 8)),
  ),
  bread: table(
    '#8FA3A8',
    raised(at(0, 0, -8, bar(740, 520, '#E5CDA3', 40))),
    raised(at(0, 0, -22, oval(290, 175, '#A8672F') + oval(262, 146, '#C08340'))),
    at(
      0,
      0,
      -22,
      repeat(4, (index) => at(index * 110 - 165, 0, 22, oval(19, 100, '#F2DCAE'))),
    ),
    scatter(60, 140, disc(3, '#FFF7E6')),
  ),
  buns: table(
    '#2F3A3A',
    dish('#D3AC6C', '#A9824A'),
    repeat(7, (index) => line(`M-180 ${index * 60 - 180}H180`, '#8E6B39', 8)),
    repeat(3, (index) =>
      at(
        0,
        0,
        index * 120,
        at(
          0,
          -134,
          0,
          raised(disc(110, '#FAF4E8')) +
            repeat(8, (fold) => at(0, 0, fold * 45, line('M8 0Q40 -16 66 8', '#DDD0B8', 6))),
        ),
      ),
    ),
  ),
  fruit: table(
    '#C9B79A',
    dish('#F4F1EA', '#DAD4C6'),
    scatter(9, 205, fruit('#F0A132'), fruit('#A5C24C'), fruit('#EBCB4B')),
  ),
  lemonade: table(
    '#6E9AA3',
    raised(disc(270, '#E4F1F1')) + disc(244, '#F3E292'),
    scatter(6, 170, bar(104, 104, '#FFFFFF90', 22)),
    at(
      70,
      -60,
      0,
      disc(104, '#E9BE2E') +
        disc(88, '#F8E07A') +
        repeat(4, (index) => at(0, 0, index * 45, line('M-86 0H86', '#FFFBE4', 7))),
    ),
    at(-90, 90, 30, leaf('#4B843C')) + raised(at(-190, -170, -48, bar(28, 360, '#35506B'))),
  ),
};

export type Scene = keyof typeof SCENES;

const cutOut = (path: string, fill: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="-128 -128 256 256"><path d="${path}" fill="${fill}" stroke="#FFFFFF" stroke-width="14" stroke-linejoin="round"/></svg>`;

export const CUT_OUTS = [
  cutOut(HEART, '#6C9BD2'),
  cutOut('M0 -110L32 -40L108 -32L52 20L68 96L0 58L-68 96L-52 20L-108 -32L-32 -40Z', '#F2C744'),
  cutOut('M0 -112Q16 -16 112 0Q16 16 0 112Q-16 16 -112 0Q-16 -16 0 -112Z', '#8CCFC1'),
];
