import { geoContains } from "d3-geo";

export type Point = [longitude: number, latitude: number];

export type CountryPolygon = { code: string; rings: Point[][] };

const SIMFEROPOL: Point = [34.1, 44.95];

/** The parallel 27° 40′ N. */
const WESTERN_SAHARA_NORTH_LATITUDE = 27 + 40 / 60;

/** The Golan Heights lie north-east of this point, beyond the upper Jordan and Lake Tiberias. */
const GOLAN_SOUTH_WEST_CORNER: Point = [35.63, 32.65];

function reassignCrimea(polygon: CountryPolygon): CountryPolygon {
  const isCrimea =
    polygon.code === "RU" &&
    geoContains({ type: "Polygon", coordinates: polygon.rings }, SIMFEROPOL);
  return isCrimea ? { ...polygon, code: "UA" } : polygon;
}

/** Sutherland-Hodgman clipping of a closed ring against one parallel. */
function clipRing(ring: Point[], latitude: number, side: "north" | "south"): Point[] {
  const isInside = (point: Point): boolean =>
    side === "north" ? point[1] >= latitude : point[1] < latitude;
  const points = ring.flatMap((end, index): Point[] => {
    const start = ring[index - 1];
    if (!start) {
      return [];
    }
    const keptPoints = isInside(end) ? [end] : [];
    if (isInside(start) === isInside(end)) {
      return keptPoints;
    }
    const ratio = (latitude - start[1]) / (end[1] - start[1]);
    return [[start[0] + ratio * (end[0] - start[0]), latitude], ...keptPoints];
  });
  return [...points, ...points.slice(0, 1)];
}

function splitWesternSahara(polygon: CountryPolygon): CountryPolygon[] {
  if (polygon.code !== "MA") {
    return [polygon];
  }
  const clipRings = (side: "north" | "south"): Point[][] =>
    polygon.rings.map((ring) => clipRing(ring, WESTERN_SAHARA_NORTH_LATITUDE, side));
  return [
    { code: "MA", rings: clipRings("north") },
    { code: "EH", rings: clipRings("south") },
  ];
}

/** Moves Israel's vertices on the Golan Heights west, in every polygon that shares them. */
function moveGolanBoundary(polygons: CountryPolygon[]): CountryPolygon[] {
  const [westLongitude, southLatitude] = GOLAN_SOUTH_WEST_CORNER;
  const movedPointKeys = new Set(
    polygons
      .filter(({ code }) => code === "IL")
      .flatMap(({ rings }) => rings.flat())
      .filter(([longitude, latitude]) => longitude > westLongitude && latitude > southLatitude)
      .map(String)
  );
  const movePoint = (point: Point): Point =>
    movedPointKeys.has(String(point)) ? [westLongitude, point[1]] : point;
  return polygons.map((polygon) =>
    ["IL", "SY", "LB", "JO"].includes(polygon.code)
      ? { ...polygon, rings: polygon.rings.map((ring) => ring.map(movePoint)) }
      : polygon
  );
}

/** Natural Earth draws lines of control. This restores the internationally recognized borders. */
export function correctBorders(polygons: CountryPolygon[]): CountryPolygon[] {
  return moveGolanBoundary(polygons.map(reassignCrimea).flatMap(splitWesternSahara));
}
