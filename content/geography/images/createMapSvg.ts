import { sumBy } from "../../../domain/collections";
import type { LandPolygon } from "./atlas";
import type { MapView } from "./mapView";
import {
  createProjection,
  measureAngle,
  type Pixel,
  type Projection,
  toUnitVector,
  type Vector,
} from "./projection";

// Lengths are in pixels and areas in square pixels. The origin is the centre of the map.
const HALF_WIDTH = 360;
const HALF_HEIGHT = 225;
const CLAMP_MARGIN = 4;
const MIN_SEGMENT_LENGTH = 2;
const MAX_RINGED_AREA = 500;
const MAX_DOTTED_AREA = 30;
const MIN_RING_RADIUS = 24;
const MAX_RING_RADIUS = 90;
const RING_MARGIN = 12;
const POINT_RADIUS = 6;
const ISLET_RADIUS = 3;

// Mid-tones and translucent land read on both the light and the dark card.
const LAND_STYLE = 'fill="#968870" fill-opacity="0.33" stroke="#968870"';
const HIGHLIGHT_STYLE = 'fill="#4E9659" stroke="#4E9659"';
const RING_STYLE = 'fill="none" stroke="#4E9659" stroke-width="3.5"';

function clampCoordinate(value: number, halfSize: number): number {
  return Math.max(-halfSize - CLAMP_MARGIN, Math.min(halfSize + CLAMP_MARGIN, value));
}

/** Rasterization time follows the vertex count, so hidden and nearly coincident vertices collapse. */
function formatRing(ring: Vector[], project: Projection): string {
  const vertices: string[] = [];
  let [previousX, previousY] = [Infinity, Infinity];
  for (const vector of ring) {
    const pixel = project(vector);
    const x = clampCoordinate(pixel[0], HALF_WIDTH);
    const y = clampCoordinate(pixel[1], HALF_HEIGHT);
    if ((x - previousX) ** 2 + (y - previousY) ** 2 >= MIN_SEGMENT_LENGTH ** 2) {
      vertices.push(`${x.toFixed(1)},${y.toFixed(1)}`);
      [previousX, previousY] = [x, y];
    }
  }
  // An islet that collapsed to one vertex stays visible as a one-pixel stroke.
  return `M${vertices.join(" ")}${vertices.length === 1 ? "h1" : "Z"}`;
}

function createPaths(polygons: LandPolygon[], project: Projection, style: string): string {
  const paths = polygons.map(
    ({ vectorRings }) =>
      `<path d="${vectorRings.map((ring) => formatRing(ring, project)).join("")}"/>`
  );
  return `<g ${style} stroke-linejoin="bevel">${paths.join("")}</g>`;
}

function createCircle([x, y]: Pixel, radius: number, style: string): string {
  return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius.toFixed(1)}" ${style}/>`;
}

/** Keeps one of each group of nearby pixels, so that their rings do not overlap. */
function selectClusterCenters(pixels: Pixel[]): Pixel[] {
  const centers: Pixel[] = [];
  for (const [x, y] of pixels) {
    if (centers.every((center) => Math.hypot(center[0] - x, center[1] - y) > 2 * MIN_RING_RADIUS)) {
      centers.push([x, y]);
    }
  }
  return centers;
}

/** Rings a territory that is too small to notice, and draws a dot for each invisible part. */
function createMarkers(view: MapView, project: Projection, scale: number): string[] {
  const { highlightedPolygons: polygons, territoryRadius } = view;
  const getPixelArea = ({ area }: LandPolygon): number => area * scale ** 2;
  if (sumBy(polygons, getPixelArea) > MAX_RINGED_AREA) {
    return [];
  }
  const getPixel = ({ centroid }: LandPolygon): Pixel => project(centroid);
  const ringRadius = Math.max(MIN_RING_RADIUS, territoryRadius * scale + RING_MARGIN);
  const rings =
    ringRadius > MAX_RING_RADIUS
      ? selectClusterCenters(polygons.map(getPixel)).map((pixel) =>
          createCircle(pixel, MIN_RING_RADIUS, RING_STYLE)
        )
      : [createCircle([0, 0], ringRadius, RING_STYLE)];
  const dots =
    polygons.length === 0
      ? [createCircle([0, 0], POINT_RADIUS, HIGHLIGHT_STYLE)]
      : polygons
          .filter((polygon) => getPixelArea(polygon) < MAX_DOTTED_AREA)
          .map((polygon) => createCircle(getPixel(polygon), ISLET_RADIUS, HIGHLIGHT_STYLE));
  return [...rings, ...dots];
}

export function createMapSvg(view: MapView, land: LandPolygon[]): string {
  const { center, halfHeight, highlightedPolygons } = view;
  const scale = HALF_HEIGHT / halfHeight;
  const project = createProjection(center, scale);
  const centerVector = toUnitVector(center);
  const cornerAngle = 2 * Math.asin(Math.hypot(HALF_WIDTH, HALF_HEIGHT) / scale / 2);
  const backgroundPolygons = land.filter(
    (polygon) =>
      measureAngle(centerVector, polygon.centroid) - polygon.radius < cornerAngle &&
      !highlightedPolygons.includes(polygon)
  );
  const viewBox = [-HALF_WIDTH, -HALF_HEIGHT, 2 * HALF_WIDTH, 2 * HALF_HEIGHT].join(" ");
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">`,
    createPaths(backgroundPolygons, project, LAND_STYLE),
    createPaths(highlightedPolygons, project, HIGHLIGHT_STYLE),
    ...createMarkers(view, project, scale),
    "</svg>",
  ].join("");
}
