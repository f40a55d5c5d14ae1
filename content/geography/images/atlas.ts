import { geoArea, geoCentroid } from "d3-geo";
import type { Polygon } from "geojson";
import { merge } from "topojson-client";
import { z } from "zod";

import { groupBy } from "../../../domain/collections";
import { readJsonFile } from "../../sources/readSourceFile";
import { readPackageCountries } from "../packageData";
import { correctBorders, type CountryPolygon } from "./correctBorders";
import { measureAngleRange, toUnitVector, type Vector } from "./projection";

/** `radius` is in radians and `area` in steradians. */
export type LandPolygon = CountryPolygon & {
  vectorRings: Vector[][];
  centroid: Vector;
  radius: number;
  area: number;
};

/** Shapes that have no ISO code, or that are merged into another one. */
const CODE_BY_SHAPE_NAME: Record<string, string> = {
  Kosovo: "XK",
  Somaliland: "SO",
  "N. Cyprus": "CY",
  // `correctBorders` splits the merged shape again, along the recognized boundary.
  "W. Sahara": "MA",
};

const pointSchema = z.tuple([z.number(), z.number()]);
const ringIndexesSchema = z.array(z.array(z.int()));
const shapeSchema = z.object({
  id: z.string().optional(),
  properties: z.object({ name: z.string() }),
});

const topologySchema = z.object({
  type: z.literal("Topology"),
  transform: z.object({ scale: pointSchema, translate: pointSchema }),
  arcs: z.array(z.array(pointSchema)),
  objects: z.object({
    countries: z.object({
      type: z.literal("GeometryCollection"),
      geometries: z.array(
        z.discriminatedUnion("type", [
          shapeSchema.extend({ type: z.literal("Polygon"), arcs: ringIndexesSchema }),
          shapeSchema.extend({ type: z.literal("MultiPolygon"), arcs: z.array(ringIndexesSchema) }),
        ])
      ),
    }),
  }),
});

const ringsSchema = z.array(z.array(pointSchema));

export function readLandPolygons(): LandPolygon[] {
  const topology = readJsonFile(require.resolve("world-atlas/countries-50m.json"), topologySchema);
  const codeByNumericCode = new Map<string | undefined, string>(
    Array.from(readPackageCountries(), ([code, { numericCode }]) => [numericCode, code])
  );
  const shapesByCode = groupBy(
    topology.objects.countries.geometries,
    ({ id, properties: { name } }) => CODE_BY_SHAPE_NAME[name] ?? codeByNumericCode.get(id) ?? name
  );
  const polygons = [...shapesByCode].flatMap(([code, shapes]) =>
    merge(topology, shapes).coordinates.map((rings) => ({ code, rings: ringsSchema.parse(rings) }))
  );
  return correctBorders(polygons).map((polygon) => {
    const geometry: Polygon = { type: "Polygon", coordinates: polygon.rings };
    const centroid = toUnitVector(geoCentroid(geometry));
    const vectorRings = polygon.rings.map((ring) => ring.map(toUnitVector));
    const radius = measureAngleRange(centroid, vectorRings.flat()).max;
    return { ...polygon, vectorRings, centroid, radius, area: geoArea(geometry) };
  });
}
