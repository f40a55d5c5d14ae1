import { geoCentroid, geoDistance } from "d3-geo";

import { ContentError } from "../../contentError";
import type { CountryRecord } from "../countrySchema";
import { type LandPolygon, measureRadius } from "./atlas";
import type { Point } from "./correctBorders";

/** Angles are in radians. */
export type MapView = {
  center: Point;
  /** From the centre to the top edge of the map. */
  halfHeight: number;
  /** From the centre to the farthest framed point of the territory. */
  territoryRadius: number;
  highlightedPolygons: LandPolygon[];
};

const EARTH_RADIUS_KM = 6371;
const MIN_HALF_HEIGHT = 650 / EARTH_RADIUS_KM;
const MAX_HALF_HEIGHT = 5200 / EARTH_RADIUS_KM;
const MAX_MARGIN = 800 / EARTH_RADIUS_KM;
const MAX_OUTLIER_GAP = 2500 / EARTH_RADIUS_KM;
const MIN_REFERENCE_AREA = 90_000 / EARTH_RADIUS_KM ** 2;

function selectPolygons(
  { code, location }: Pick<CountryRecord, "code" | "location">,
  land: LandPolygon[]
): LandPolygon[] {
  if (!location) {
    return land.filter((polygon) => polygon.code === code);
  }
  const [longitude, latitude, radiusKm = 0] = location;
  return land.filter(
    (polygon) =>
      polygon.code === code ||
      geoDistance(polygon.centroid, [longitude, latitude]) < radiusKm / EARTH_RADIUS_KM
  );
}

/** Leaves out remote parts, such as French Guiana, which would shrink the mainland to a dot. */
function selectFramedPolygons(polygons: LandPolygon[]): LandPolygon[] {
  const [mainland] = [...polygons].sort((left, right) => right.area - left.area);
  return polygons.filter(
    ({ centroid }) =>
      mainland && geoDistance(centroid, mainland.centroid) < mainland.radius + MAX_OUTLIER_GAP
  );
}

/** Returns the angle from `center` to the nearest land that is large enough to be recognized. */
function measureReferenceDistance(center: Point, land: LandPolygon[]): number {
  let distance = MAX_HALF_HEIGHT;
  for (const { area, centroid, radius, rings } of land) {
    if (area > MIN_REFERENCE_AREA && geoDistance(center, centroid) - radius < distance) {
      const [outerRing = []] = rings;
      distance = outerRing.reduce(
        (minimum, point) => Math.min(minimum, geoDistance(center, point)),
        distance
      );
    }
  }
  return distance;
}

export function createMapView(
  country: Pick<CountryRecord, "code" | "location">,
  land: LandPolygon[]
): MapView {
  const { code, location } = country;
  const highlightedPolygons = selectPolygons(country, land);
  if (!location && highlightedPolygons.length === 0) {
    throw new ContentError(`Country code=${code} has no shape in world-atlas: expected a location`);
  }
  const framedPolygons = selectFramedPolygons(highlightedPolygons);
  const center: Point = location
    ? [location[0], location[1]]
    : geoCentroid({ type: "MultiPolygon", coordinates: framedPolygons.map(({ rings }) => rings) });
  const territoryRadius = measureRadius(center, framedPolygons);
  const halfHeight = Math.max(
    territoryRadius + Math.min(territoryRadius, MAX_MARGIN),
    measureReferenceDistance(center, land) + MIN_HALF_HEIGHT
  );
  return {
    center,
    halfHeight: Math.min(halfHeight, MAX_HALF_HEIGHT),
    territoryRadius,
    highlightedPolygons,
  };
}
