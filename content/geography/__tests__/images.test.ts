import { geoAzimuthalEqualArea, geoContains, geoDistance } from "d3-geo";
import fc from "fast-check";
import sharp from "sharp";

import type { PackImage } from "../../types";
import { readLandPolygons } from "../images/atlas";
import type { Point } from "../images/correctBorders";
import { createMapSvg } from "../images/createMapSvg";
import { createMapView } from "../images/mapView";
import { createProjection, toUnitVector } from "../images/projection";
import { renderImages } from "../images/renderImages";
import { resolveCountries } from "../resolveCountries";
import { createCountryRecord } from "./fixtures";

const land = readLandPolygons();

it.each<[string, string, Point]>([
  ["Simferopol", "UA", [34.1, 44.95]],
  ["Krasnodar", "RU", [38.98, 45.04]],
  ["Smara", "EH", [-11.67, 26.74]],
  ["Marrakesh", "MA", [-8, 31.63]],
  ["the Golan Heights", "SY", [35.75, 33]],
  ["Nazareth", "IL", [35.3, 32.7]],
  ["Hargeisa", "SO", [44.06, 9.56]],
  ["northern Cyprus", "CY", [33.6, 35.27]],
])("assigns %s to %s", (_name, expectedCode, point) => {
  const polygons = land.filter(({ rings }) =>
    geoContains({ type: "Polygon", coordinates: rings }, point)
  );
  expect(polygons.map(({ code }) => code)).toEqual([expectedCode]);
});

it("projects a point to the same pixel as d3-geo", () => {
  const pointArbitrary = fc.tuple(
    fc.integer({ min: -180, max: 180 }),
    fc.integer({ min: -89, max: 89 })
  );
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (center, point) => {
      fc.pre(geoDistance(center, point) < 3);
      const reference = geoAzimuthalEqualArea()
        .rotate([-center[0], -center[1]])
        .scale(500)
        .translate([0, 0]);
      expect(createProjection(center, 500)(toUnitVector(point))).toEqual(
        reference(point)?.map((value) => expect.closeTo(value))
      );
    }),
    { seed: 1 }
  );
});

it.each([
  ["MT", true],
  ["FR", false],
])("decides whether to ring code=%s", (code, expected) => {
  expect(createMapSvg(createMapView({ code }, land), land).includes("<circle")).toBe(expected);
});

it("highlights only the island within the radius of a location", () => {
  const view = createMapView({ code: "RE", location: [55.53, -21.12, 60] }, land);
  expect(view.highlightedPolygons.map(({ code }) => code)).toEqual(["FR"]);
});

it("rejects a territory that has neither a shape nor a location", () => {
  expect(() => createMapView({ code: "GB-SCT" }, land)).toThrow("code=GB-SCT has no shape");
});

describe("renderImages", () => {
  const countries = resolveCountries([createCountryRecord({ flag: "Une croix rouge." })]);
  let images: PackImage[];

  beforeAll(async () => {
    images = await renderImages(countries);
  });

  it("renders an opaque 4:3 flag and a transparent 16:10 map", async () => {
    expect(
      await Promise.all(images.map(({ webpBytes }) => sharp(webpBytes).metadata()))
    ).toMatchObject([
      { format: "webp", width: 480, height: 360, hasAlpha: false },
      { format: "webp", width: 720, height: 450, hasAlpha: true },
    ]);
  });

  it("renders the same bytes on each call", async () => {
    expect(await renderImages(countries)).toEqual(images);
  });
});
