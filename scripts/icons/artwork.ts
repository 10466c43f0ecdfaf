import { COLORS } from '../../src/theme/colors';
import { MEDICATION_PALETTES } from '../../src/theme/medicationColors';

const BRAND_COLOR = COLORS.light.primary;
const CAPSULE_AXIS = 'rotate(-45 512 512)';
const LOWER_HALF = 'M512 362H322a150 150 0 0 0 0 300h190z';
const UPPER_HALF = 'M512 362h190a150 150 0 0 1 0 300H512z';
/** Upright, at the center of the capsule's upper half. */
const CHECK_MARK = 'M566 398l48 48 88-96';
const CHECK_STROKE = 'fill="none" stroke-width="40" stroke-linecap="round" stroke-linejoin="round"';

const BACKGROUND_GRADIENT = `<linearGradient id="background" x2="0" y2="1">
  <stop stop-color="#149488"/><stop offset="1" stop-color="#085C55"/>
</linearGradient>`;

/** A capsule with a check mark: a dose that was taken. */
const COLOR_MARK = `<filter id="shadow" x="-30%" y="-30%" width="160%" height="160%">
  <feDropShadow dy="18" stdDeviation="18" flood-color="#03302C" flood-opacity="0.35"/>
</filter>
<g filter="url(#shadow)"><g transform="${CAPSULE_AXIS}">
  <rect x="172" y="362" width="680" height="300" rx="150" fill="#FFFFFF"/>
  <path d="${LOWER_HALF}" fill="${MEDICATION_PALETTES.yellow.base}"/>
  <path d="M322 424h126" stroke="#FFFFFF" stroke-opacity="0.6" stroke-width="32" stroke-linecap="round"/>
</g></g>
<path d="${CHECK_MARK}" stroke="${BRAND_COLOR}" ${CHECK_STROKE}/>`;

/** Android reads only the alpha channel of this mark. */
const SILHOUETTE_MARK = `<mask id="silhouette">
  <g transform="${CAPSULE_AXIS}" fill="#FFFFFF">
    <path d="${LOWER_HALF}" transform="translate(-16)"/><path d="${UPPER_HALF}" transform="translate(16)"/>
  </g>
  <path d="${CHECK_MARK}" transform="translate(11 -11)" stroke="#000000" ${CHECK_STROKE}/>
</mask>
<rect width="1024" height="1024" fill="#FFFFFF" mask="url(#silhouette)"/>`;

function scaleMark(mark: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${mark}</g>`;
}

/** Keeps the mark inside the circle of 66/108 that every Android launcher mask shows. */
const ADAPTIVE_SCALE = 0.76;

/** Each `content` is SVG markup in a 1024 by 1024 coordinate space. */
export const ICONS = [
  {
    fileName: 'icon.png',
    size: 1024,
    content: `${BACKGROUND_GRADIENT}<rect width="1024" height="1024" fill="url(#background)"/>${scaleMark(COLOR_MARK, 1.14)}`,
  },
  { fileName: 'adaptive-icon.png', size: 1024, content: scaleMark(COLOR_MARK, ADAPTIVE_SCALE) },
  { fileName: 'monochrome-icon.png', size: 1024, content: scaleMark(SILHOUETTE_MARK, ADAPTIVE_SCALE) },
  { fileName: 'notification-icon.png', size: 96, content: scaleMark(SILHOUETTE_MARK, 1.55) },
  {
    fileName: 'splash-icon.png',
    size: 1024,
    content: `${BACKGROUND_GRADIENT}<circle cx="512" cy="512" r="480" fill="url(#background)"/>${COLOR_MARK}`,
  },
];
