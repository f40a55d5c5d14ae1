import path from "node:path";

import sharp from "sharp";

import { ACCENT_COLORS, SCHEME_COLORS } from "../../constants/colors";

const ASSET_DIRECTORY = path.join(__dirname, "../../assets");
const BACKGROUND = ACCENT_COLORS.french.light;
const FOREGROUND = SCHEME_COLORS.light.surface;

// The drawings use a 100 x 100 view box.
const LETTER = `<path fill="${FOREGROUND}" fill-rule="evenodd" d="M19 20h24c12 0 19 5.5 19 15.5
  S54.5 52 42 52h-5.5v12c0 2 1 2.6 3 2.9l4.5.7V72H19v-4.4l4-.7c2-.3 2.8-1 2.8-2.9V28
  c0-1.9-.8-2.6-2.8-2.9l-4-.7zM36.5 25.5v21H40c7.5 0 11-3.5 11-10.7S47.5 25.5 40.5 25.5z"/>`;
const STEPS = `<path fill="${FOREGROUND}" opacity="0.3" d="M0 84h55V67h22V50h23v50H0z"/>`;
const SQUARE_ICON = `<rect width="100" height="100" fill="${BACKGROUND}"/>${STEPS}${LETTER}`;

const DRAWINGS = {
  "icon.png": SQUARE_ICON,
  "logo.png": `<clipPath id="corners"><rect width="100" height="100" rx="24"/></clipPath>
    <g clip-path="url(#corners)">${SQUARE_ICON}</g>`,
  // Android shows only the central two thirds, so the letter shrinks and the steps run to the edges.
  "adaptive-icon.png": `<path fill="${FOREGROUND}" opacity="0.3" d="M0 71h56V61h12V51h32v49H0z"/>
    <g transform="translate(25 22) scale(0.56)">${LETTER}</g>`,
};

async function generateIcons(): Promise<void> {
  for (const [fileName, drawing] of Object.entries(DRAWINGS)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="0 0 100 100">${drawing}</svg>`;
    await sharp(Buffer.from(svg)).png().toFile(path.join(ASSET_DIRECTORY, fileName));
  }
}

void generateIcons();
