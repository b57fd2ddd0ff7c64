import { mkdirSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/icons');
const VIEW_BOX_SIZE = 1024;

interface MarkColors {
  hanger: string;
  fabric: string;
  stripe: string;
  /** The inside of the neck, the seams and the ribbing. */
  shade: string;
}

const ON_GREEN = { hanger: '#DDB574', fabric: '#F7F0DF', stripe: '#245542', shade: '#CDC2A6' };
const ON_DARK = { ...ON_GREEN, stripe: '#2F6E55' };
const ON_LIGHT = { hanger: '#B98A55', fabric: '#245542', stripe: '#F7F0DF', shade: '#143528' };
const GRAYSCALE = { hanger: '#BBB', fabric: '#FFF', stripe: '#444', shade: '#BBB' };
const MASK = { hanger: '#FFF', fabric: '#FFF', stripe: '#000', shade: '#000' };

const GREEN_BACKGROUND = `
  <linearGradient id="background" x2="0" y2="1">
    <stop stop-color="#316D56" /><stop offset="1" stop-color="#1A4132" />
  </linearGradient>
  <rect width="100%" height="100%" fill="url(#background)" />`;

/* Paths are centered on the origin. A half path is drawn a second time, mirrored. */
const BODY_PATH = `M-74-172Q0-104 74-172L178-136Q168-60 170 0Q174 150 168 262L162 312Q161 322 150 323
  Q0 334-150 323Q-161 322-162 312L-168 262Q-174 150-170 0Q-168-60-178-136Z`;
const SLEEVE_HALF_PATH = `M176-137Q226-118 244-62Q290 84 306 218L302 258Q301 266 293 267L245 272
  Q237 272 235 264L224 226Q206 110 168 4Q164-70 176-137Z`;

function drawStripes(color: string, firstY: number, stripeCount: number): string {
  const path = Array.from(
    { length: stripeCount },
    (_, index) => `M-400 ${firstY + index * 58}q400 36 800 0`,
  );
  return `<path d="${path.join('')}" fill="none" stroke="${color}" stroke-width="21" />`;
}

/** Draws a striped sweater on a hanger. */
function drawMark({ hanger, fabric, stripe, shade }: MarkColors, scale: number): string {
  const sleeve = `
    <path d="${SLEEVE_HALF_PATH}" fill="${fabric}" />
    <g clip-path="url(#sleeve)">
      <g transform="rotate(-13 170 -40)">${drawStripes(stripe, -58, 5)}</g>
      <path d="${SLEEVE_HALF_PATH}" fill="none" stroke="${fabric}" stroke-width="14" />
      <path d="M220 230L310 220" stroke="${shade}" stroke-width="5" />
    </g>
    <path d="M178-134Q166-70 170 6" fill="none" stroke="${shade}" stroke-width="5" />`;
  return `
    <clipPath id="body"><path d="${BODY_PATH}" /></clipPath>
    <clipPath id="sleeve"><path d="${SLEEVE_HALF_PATH}" /></clipPath>
    <g transform="translate(512 512) scale(${scale}) translate(0 10)" stroke-linecap="round">
      <path d="M-48-292A48 48 0 1 1 24-250Q0-236 0-210V-196" fill="none" stroke="${hanger}" stroke-width="19" />
      <path d="M-110-140L-20-184Q0-193 20-184L110-140" fill="${hanger}" stroke="${hanger}" stroke-width="30" />
      <path d="M-74-172Q0-152 74-172V-120H-74Z" fill="${shade}" />
      <path d="${BODY_PATH}" fill="${fabric}" />
      <g clip-path="url(#body)" fill="none">
        ${drawStripes(stripe, -58, 6)}
        <path d="${BODY_PATH}" stroke="${fabric}" stroke-width="14" />
        <path d="M-104-168Q0-62 104-168M-170 282Q0 296 170 282" stroke="${shade}" stroke-width="5" />
      </g>
      ${sleeve}<g transform="scale(-1 1)">${sleeve}</g>
    </g>`;
}

/** Android tints monochrome and notification icons, and reads only their alpha channel. */
function drawSilhouette(scale: number): string {
  return `
    <mask id="mark">${drawMark(MASK, scale)}</mask>
    <rect width="100%" height="100%" fill="#FFF" mask="url(#mark)" />`;
}

/** An adaptive icon and Android's splash screen are cropped to a circle, hence their small scale. */
const ICONS = [
  { name: 'icon', content: GREEN_BACKGROUND + drawMark(ON_GREEN, 1.12), isOpaque: true },
  { name: 'icon-dark', content: drawMark(ON_DARK, 1.12) },
  { name: 'icon-tinted', content: drawMark(GRAYSCALE, 1.12), isOpaque: true },
  { name: 'adaptive-foreground', content: drawMark(ON_GREEN, 0.7) },
  { name: 'adaptive-monochrome', content: drawSilhouette(0.7) },
  { name: 'notification', content: drawSilhouette(1.35), edgePixels: 96 },
  { name: 'splash-light', content: drawMark(ON_LIGHT, 1.05) },
  { name: 'splash-dark', content: drawMark(ON_DARK, 1.05) },
];

async function renderAppIcons(): Promise<void> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const { name, content, isOpaque = false, edgePixels = VIEW_BOX_SIZE } of ICONS) {
    const svg = `<svg width="${VIEW_BOX_SIZE}" height="${VIEW_BOX_SIZE}">${content}</svg>`;
    await sharp(Buffer.from(svg))
      .resize(edgePixels)
      .flatten(isOpaque)
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${name}.png`));
  }
}

void renderAppIcons();
