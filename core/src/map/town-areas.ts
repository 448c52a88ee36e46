// It brings the towns' outlines with it, so the app imports it lazily.
import type { MultiLineString, MultiPolygon } from 'geojson';
import { merge, mesh } from 'topojson-client';
import { presimplify } from 'topojson-simplify';
import type { GeometryObject, MultiPolygon as TownShape } from 'topojson-specification';

import type { Bounds, Position } from '../geo/position';
import type { PackedTown } from '../places/boundaries/packed';
import { mergeTowns, townsIn, townTopology } from '../places/outlines';
import { LAND_BOUNDS } from './land';
import { type Outline, outlineOf } from './outlines';

/** What a phone's map can draw over a playing loop. */
export const MOST_POINTS = 5000;

/** A triangle, closed. */
const LEAST_RING_POINTS = 4;

type Ring = number[][];

export const TOWNS = townsIn(LAND_BOUNDS);

/** Gives each point a third figure: the area that the ring would gain or lose without it. */
const weigh = (ring: Ring): Ring =>
  presimplify({ type: 'Topology', objects: {}, arcs: [ring] }).arcs[0];

/** The weight that at most `MOST_POINTS` exceed. A ring's ends last only as long as it does. */
const cutOff = (rings: readonly Ring[]): number => {
  const weights: number[] = [];
  for (const ring of rings) {
    const inner = ring.slice(1, -1).map((point) => point[2]);
    const lastsUntil = [...inner].sort((a, b) => b - a)[1] ?? 0;
    for (const point of ring) weights.push(Math.min(point[2], lastsUntil));
  }
  return Float64Array.from(weights).sort()[weights.length - 1 - MOST_POINTS] ?? -1;
};

/**
 * Each set of towns as one area, with at most `MOST_POINTS` among them all. Given bounds, towns that
 * lie outside are left out, which leaves more points for the rest.
 */
export const areasOf = (
  townSets: readonly (readonly string[])[],
  within: Bounds = LAND_BOUNDS,
): Outline[][] => {
  const near = new Set(townsIn(within).map(({ id }) => id));
  const areas = townSets.map((ids) =>
    mergeTowns(ids.filter((id) => near.has(id))).coordinates.map((rings) => rings.map(weigh)),
  );
  const least = cutOff(areas.flat(2));
  const isRing = ({ length }: Ring): boolean => length >= LEAST_RING_POINTS;
  return areas.map((polygons) =>
    polygons
      .map((rings) => rings.map((ring) => ring.filter((point) => point[2] > least)))
      .filter(([outer]) => isRing(outer))
      .map((rings) => outlineOf(rings.filter(isRing))),
  );
};

/** Where an area's name goes. */
export interface Label extends Position {
  name: string;
  /** The side of a square as large as its main piece of land. */
  spanDeg: number;
}

const centroidOf = (ring: Ring): Omit<Label, 'name'> => {
  let [twiceArea, lon, lat] = [0, 0, 0];
  for (let at = 1; at < ring.length; at += 1) {
    const [from, to] = [ring[at - 1], ring[at]];
    const cross = from[0] * to[1] - to[0] * from[1];
    twiceArea += cross;
    lon += (from[0] + to[0]) * cross;
    lat += (from[1] + to[1]) * cross;
  }
  const spanDeg = Math.sqrt(Math.abs(twiceArea) / 2);
  return { lon: lon / (3 * twiceArea), lat: lat / (3 * twiceArea), spanDeg };
};

const widestFirst = (a: { spanDeg: number }, b: { spanDeg: number }): number =>
  b.spanDeg - a.spanDeg;

const labelOf = (name: string, { coordinates }: MultiPolygon): Label => ({
  name,
  ...coordinates.map(([outer]) => centroidOf(outer)).sort(widestFirst)[0],
});

const boxArea = ({ box: [west, south, east, north] }: PackedTown): number =>
  (east - west) * (north - south);

const SPOTS = 2;

/** The middles of the largest of these towns, for labels that must lie among them. */
export const spotsIn = (ids: readonly string[], within: Bounds = LAND_BOUNDS): Label[] => {
  const wanted = new Set(ids);
  return townsIn(within)
    .filter(({ id }) => wanted.has(id))
    .sort((a, b) => boxArea(b) - boxArea(a))
    .slice(0, 2 * SPOTS)
    .map(({ id, name }) => labelOf(name, mergeTowns([id])))
    .sort(widestFirst)
    .slice(0, SPOTS);
};

export interface DetailedLand {
  /** Large lakes are its holes. */
  land: MultiPolygon;
  provinceLines: MultiLineString;
  townLines: MultiLineString;
  /** Both are largest first. */
  provinces: Label[];
  towns: Label[];
}

/** A base map of the country, for one that has no tiles. */
export const detailedLand = (): DetailedLand => {
  const topology = townTopology();
  const { towns } = topology.objects;
  const shapes = towns.geometries as TownShape[];
  const provinceById = new Map(TOWNS.map(({ id, province }) => [id, province]));
  const provinceOf = ({ id }: GeometryObject): string => provinceById.get(id as string)!;
  return {
    land: merge(topology, shapes),
    provinceLines: mesh(topology, towns, (a, b) => provinceOf(a) !== provinceOf(b)),
    townLines: mesh(topology, towns, (a, b) => a !== b && provinceOf(a) === provinceOf(b)),
    provinces: [...new Set(provinceById.values())]
      .map((name) =>
        labelOf(
          name,
          merge(
            topology,
            shapes.filter((shape) => provinceOf(shape) === name),
          ),
        ),
      )
      .sort(widestFirst),
    towns: TOWNS.map(({ name }, at) => labelOf(name, merge(topology, [shapes[at]]))).sort(
      widestFirst,
    ),
  };
};
