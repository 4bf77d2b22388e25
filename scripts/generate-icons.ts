import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import appConfig from '../app.json';

const LOGO_SVG = readFileSync(path.join(__dirname, '../assets/logo.svg'), 'utf8');
const LOGO_SIZE = 96;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');

interface Icon {
  sizePx: number;
  /** The elements of logo.svg to draw. */
  elementIds: readonly ('background' | 'symbol')[];
  /** Added to each side of the logo's viewBox, in its units. A negative value crops. */
  padding: number;
  backgroundColor?: string;
}

const ICONS: Record<string, Icon> = {
  // Opaque and square, because the system applies its own mask.
  app: {
    sizePx: 1024,
    elementIds: ['symbol'],
    padding: 2,
    backgroundColor: appConfig.expo.primaryColor,
  },
  // Within the central 66 of 108 dp that every Android mask shows. Android tints a monochrome icon
  // by its alpha channel, so this file serves as that layer too.
  'adaptive-foreground': { sizePx: 1024, elementIds: ['symbol'], padding: 28 },
  notification: { sizePx: 96, elementIds: ['symbol'], padding: -9 },
  // Drawn on the light or the dark splash color in app.json.
  splash: { sizePx: 512, elementIds: ['background', 'symbol'], padding: 0 },
};

function renderIcon({ sizePx, elementIds, padding, backgroundColor }: Icon): Buffer {
  const size = LOGO_SIZE + 2 * padding;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="${-padding} ${-padding} ${size} ${size}">
      <defs>${LOGO_SVG}</defs>
      ${elementIds.map((elementId) => `<use href="#${elementId}" />`).join('')}
    </svg>`;
  return new Resvg(svg, {
    background: backgroundColor,
    fitTo: { mode: 'width', value: sizePx },
    font: { loadSystemFonts: false },
  })
    .render()
    .asPng();
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, icon] of Object.entries(ICONS)) {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), renderIcon(icon));
}
