import { createRandom, type Random } from './random';

export interface DemoPhoto {
  id: string;
  seed: number;
  /** Null draws a dead stem. */
  heightM: number | null;
}

const DEMO_PHOTO_SIZE = { width: 1200, height: 900 };

const GROUND_Y = 790;
const STEM_X = 570;
const POLE_BAND_HEIGHT = 66;
const SKY_COLORS = ['#bfe0f2', '#d5e7ee', '#a9d3ee', '#f1e3c4'];
const GRASS_COLORS = ['#8fb562', '#a3b868', '#79a85c', '#b9b66e'];
const LEAF_COLORS = ['#1f6128', '#2e7d32', '#3d8f3f', '#57a552'];

/** Returns an SVG of a sapling beside a measuring pole, in place of a field photo. */
export function drawTreePhoto({ seed, heightM }: DemoPhoto): string {
  const random = createRandom(seed);
  const { width, height } = DEMO_PHOTO_SIZE;
  const pickY = (min: number, max: number): number => random.pickInteger(min, max);
  const drawHill = (y: number, color: string): string =>
    `<path fill="${color}" d="M0 ${pickY(y - 40, y + 40)}C400 ${pickY(y - 130, y + 60)} 800 ${pickY(y - 60, y + 90)} ${width} ${pickY(y - 60, y + 30)}V${height}H0z"/>`;

  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">`,
    `<rect width="${width}" height="${height}" fill="${random.pickItem(SKY_COLORS)}"/>`,
    `<rect x="${random.pickInteger(100, 900)}" y="${pickY(70, 190)}" width="240" height="56" rx="28" fill="#fff" opacity=".7"/>`,
    drawHill(400, '#9dbdb4'),
    drawHill(500, '#a9c79a'),
    drawHill(620, random.pickItem(GRASS_COLORS)),
    `<ellipse cx="${STEM_X}" cy="${GROUND_Y}" rx="200" ry="44" fill="#8a5a3b"/>`,
    drawPole(),
    drawSapling(random, heightM),
    '</svg>',
  ].join('');
}

function drawPole(): string {
  return Array.from({ length: 10 }, (_, bandIndex) => {
    const y = GROUND_Y - (bandIndex + 1) * POLE_BAND_HEIGHT;
    const color = bandIndex % 2 === 0 ? '#d8452f' : '#fafafa';
    return `<rect x="840" y="${y}" width="16" height="${POLE_BAND_HEIGHT}" fill="${color}"/>`;
  }).join('');
}

function drawSapling(random: Random, heightM: number | null): string {
  const stemHeight = Math.min(600, 190 + (heightM ?? 0.3) * 240);
  const leafCount = Math.round(stemHeight / 28);
  const leaves = Array.from({ length: leafCount }, (_, leafIndex) => {
    const progress = leafIndex / (leafCount - 1);
    const y = Math.round(GROUND_Y - stemHeight * (0.3 + 0.7 * progress));
    const angle = (leafIndex % 2 === 0 ? 1 : -1) * (85 - 65 * progress + random.pickNumber(-9, 9));
    const scale = random.pickNumber(0.85, 1.15) * (0.7 + stemHeight / 800 - 0.4 * progress);
    const shape =
      heightM === null
        ? 'd="M0 0Q8-40 0-70" fill="none" stroke="#6b4f35" stroke-width="5"'
        : `d="M0 0C-44-50-30-110 0-150C30-110 44-50 0 0" fill="${random.pickItem(LEAF_COLORS)}"`;
    return `<path transform="translate(${STEM_X} ${y}) rotate(${angle.toFixed(0)}) scale(${scale.toFixed(2)})" ${shape}/>`;
  });
  const stem = `<path d="M${STEM_X - 9} ${GROUND_Y}l6 ${-stemHeight}h6l6 ${stemHeight}z" fill="#5b4129"/>`;
  return leaves.join('') + stem;
}
