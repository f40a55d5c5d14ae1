import sharp from "sharp";

import type { PackImage } from "../../types";
import type { ResolvedCountry } from "../resolveCountries";
import { readLandPolygons } from "./atlas";
import { createMapSvg } from "./createMapSvg";
import { createMapView } from "./mapView";

const FLAG_WIDTH = 480;
const FLAG_HEIGHT = 360;

async function renderFlag(name: string, iconCode: string): Promise<PackImage> {
  const webpBytes = await sharp(require.resolve(`flag-icons/flags/4x3/${iconCode}.svg`))
    .resize(FLAG_WIDTH, FLAG_HEIGHT)
    // In lossless mode, `quality` trades encoding time for size.
    .webp({ lossless: true, effort: 1, quality: 10 })
    .toBuffer();
  return { name, webpBytes };
}

async function renderMap(name: string, svg: string): Promise<PackImage> {
  const webpBytes = await sharp(Buffer.from(svg))
    .webp({ quality: 75, alphaQuality: 60, effort: 1 })
    .toBuffer();
  return { name, webpBytes };
}

export function renderImages(countries: ResolvedCountry[]): Promise<PackImage[]> {
  const land = readLandPolygons();
  const flags = countries.flatMap(({ flagAsset, flagIcon, code }) =>
    flagAsset ? [renderFlag(flagAsset, flagIcon ?? code.toLowerCase())] : []
  );
  const maps = countries.map((country) =>
    renderMap(country.mapAsset, createMapSvg(createMapView(country, land), land))
  );
  return Promise.all([...flags, ...maps]);
}
