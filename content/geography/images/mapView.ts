import { geoCentroid } from "d3-geo";

import { ContentError } from "../../contentError";
import type { CountryRecord } from "../countrySchema";
import type { LandPolygon } from "./atlas";
import type { Point } from "./correctBorders";
import { measureAngle, measureAngleRange, toUnitVector, type Vector } from "./projection";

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
const MAX_ISLET_GAP = 500 / EARTH_RADIUS_KM;
const MAX_ISLET_AREA_RATIO = 0.05;
const MIN_MAINLAND_AREA = 20_000 / EARTH_RADIUS_KM ** 2;
const MIN_REFERENCE_AREA = 90_000 / EARTH_RADIUS_KM ** 2;

function selectPolygons(
  { code, location }: Pick<CountryRecord, "code" | "location">,
  land: LandPolygon[]
): LandPolygon[] {
  if (!location) {
    return land.filter((polygon) => polygon.code === code);
  }
  const [longitude, latitude, radiusKm = 0] = location;
  const center = toUnitVector([longitude, latitude]);
  return land.filter(
    (polygon) =>
      polygon.code === code || measureAngle(polygon.centroid, center) < radiusKm / EARTH_RADIUS_KM
  );
}

/** Leaves out remote parts, such as French Guiana, which would shrink the mainland to a dot. */
function selectFramedPolygons(polygons: LandPolygon[]): LandPolygon[] {
  const [mainland] = [...polygons].sort((left, right) => right.area - left.area);
  if (!mainland) {
    return [];
  }
  return polygons.filter(({ centroid, area }) => {
    const isIslet =
      mainland.area > MIN_MAINLAND_AREA && area < mainland.area * MAX_ISLET_AREA_RATIO;
    const gap = measureAngle(centroid, mainland.centroid) - mainland.radius;
    return gap < (isIslet ? MAX_ISLET_GAP : MAX_OUTLIER_GAP);
  });
}

/** Returns the angle from `center` to the nearest land that is large enough to be recognized. */
function measureReferenceDistance(center: Vector, land: LandPolygon[]): number {
  const references = land.filter(({ area }) => area > MIN_REFERENCE_AREA);
  // The bounding circles rule out most polygons, whose vertices are then not measured.
  const maxDistance = Math.min(
    ...references.map(({ centroid, radius }) => measureAngle(center, centroid) + radius)
  );
  return Math.min(
    ...references
      .filter(({ centroid, radius }) => measureAngle(center, centroid) - radius <= maxDistance)
      .flatMap(({ vectorRings }) => vectorRings.map((ring) => measureAngleRange(center, ring).min))
  );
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
  const centerVector = toUnitVector(center);
  const territoryRadius = measureAngleRange(
    centerVector,
    framedPolygons.flatMap(({ vectorRings }) => vectorRings.flat())
  ).max;
  const halfHeight = Math.max(
    territoryRadius + Math.min(territoryRadius, MAX_MARGIN),
    measureReferenceDistance(centerVector, land) + MIN_HALF_HEIGHT
  );
  return {
    center,
    halfHeight: Math.min(halfHeight, MAX_HALF_HEIGHT),
    territoryRadius,
    highlightedPolygons,
  };
}
