import { geoAzimuthalEquidistant, geoDistance, geoPath, type GeoProjection } from "d3-geo";

import { sumBy } from "../../../domain/collections";
import type { LandPolygon } from "./atlas";
import type { MapView } from "./mapView";

const MAP_WIDTH = 720;
const MAP_HEIGHT = 450;

// Mid-tones and translucent land read on both the light and the dark card.
const LAND_STYLE = 'fill="#968870" fill-opacity="0.33" stroke="#968870" stroke-width="1"';
const HIGHLIGHT_COLOR = "#4E9659";

/** In pixels, and square pixels for areas. */
const MAX_RINGED_AREA = 500;
const MAX_DOTTED_AREA = 30;
const MIN_RING_RADIUS = 24;
const RING_MARGIN = 12;
const POINT_RADIUS = 6;
const ISLET_RADIUS = 3;

function createPath(polygons: LandPolygon[], projection: GeoProjection, style: string): string {
  const geometries = polygons.map(({ geometry }) => geometry);
  const pathData = geoPath(projection).digits(1)({ type: "GeometryCollection", geometries });
  return `<path d="${pathData ?? ""}" ${style} stroke-linejoin="bevel"/>`;
}

function createCircle([x, y]: [number, number], radius: number, style: string): string {
  return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius.toFixed(1)}" ${style}/>`;
}

/** Rings a territory that is too small to notice, and draws a dot for each invisible part. */
function createMarkers(view: MapView, projection: GeoProjection): string[] {
  const { highlightedPolygons, territoryRadius } = view;
  const getPixelArea = ({ area }: LandPolygon): number => area * projection.scale() ** 2;
  if (sumBy(highlightedPolygons, getPixelArea) > MAX_RINGED_AREA) {
    return [];
  }
  const ringRadius = Math.max(MIN_RING_RADIUS, territoryRadius * projection.scale() + RING_MARGIN);
  const ring = createCircle(
    projection.translate(),
    ringRadius,
    `fill="none" stroke="${HIGHLIGHT_COLOR}" stroke-width="3.5"`
  );
  const dotStyle = `fill="${HIGHLIGHT_COLOR}"`;
  if (highlightedPolygons.length === 0) {
    return [ring, createCircle(projection.translate(), POINT_RADIUS, dotStyle)];
  }
  const dots = highlightedPolygons
    .filter((polygon) => getPixelArea(polygon) < MAX_DOTTED_AREA)
    .flatMap(({ centroid }) => {
      const position = projection(centroid);
      return position ? [createCircle(position, ISLET_RADIUS, dotStyle)] : [];
    });
  return [ring, ...dots];
}

export function createMapSvg(view: MapView, land: LandPolygon[]): string {
  const { center, halfHeight, highlightedPolygons } = view;
  const scale = MAP_HEIGHT / 2 / halfHeight;
  const cornerDistance = Math.hypot(MAP_WIDTH, MAP_HEIGHT) / 2 / scale;
  const projection = geoAzimuthalEquidistant()
    .rotate([-center[0], -center[1]])
    .scale(scale)
    .translate([MAP_WIDTH / 2, MAP_HEIGHT / 2])
    .precision(0)
    // The clip edge lies outside the image, so that its stroke is not drawn.
    .clipExtent([
      [-2, -2],
      [MAP_WIDTH + 2, MAP_HEIGHT + 2],
    ]);
  const backgroundPolygons = land.filter(
    (polygon) =>
      geoDistance(center, polygon.centroid) - polygon.radius < cornerDistance &&
      !highlightedPolygons.includes(polygon)
  );
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${MAP_WIDTH}" height="${MAP_HEIGHT}">`,
    createPath(backgroundPolygons, projection, LAND_STYLE),
    createPath(
      highlightedPolygons,
      projection,
      `fill="${HIGHLIGHT_COLOR}" stroke="${HIGHLIGHT_COLOR}"`
    ),
    ...createMarkers(view, projection),
    "</svg>",
  ].join("");
}
