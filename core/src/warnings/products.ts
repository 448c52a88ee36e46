import { CYCLONE_SOURCE } from '../cyclones/state';
import { SENSOR_SOURCES } from '../sensors/kinds';
import { OFFICES, officesOver, warningsSourceId } from './offices';

export const FLOOD_ADVISORIES = 'flood-advisories';

interface ProductRow {
  /** The ids in /status of the sources that issue it. */
  sourceIds: readonly string[];
  /** Which of them speak for a province; none where the product is never issued for it. */
  sourcesFor(province: string): readonly string[];
}

const nationwide = (sourceId: string): ProductRow => ({
  sourceIds: [sourceId],
  sourcesFor: () => [sourceId],
});

const BY_OFFICE: ProductRow = {
  sourceIds: OFFICES.map(warningsSourceId),
  sourcesFor: (province) => officesOver(province).map(warningsSourceId),
};

/** Only the Pasig, Marikina and Tullahan basins have stream gauges. */
const GAUGED_PROVINCES = ['Metro Manila', 'Rizal'];

/** Every official product that is served as a warning. At equal severity, the earlier row leads. */
const PRODUCTS = {
  'wind-signal': nationwide(CYCLONE_SOURCE.bulletins),
  'storm-surge': nationwide(CYCLONE_SOURCE.bulletins),
  'rainfall-warning': BY_OFFICE,
  river: {
    sourceIds: SENSOR_SOURCES.stream,
    sourcesFor: (province) => (GAUGED_PROVINCES.includes(province) ? SENSOR_SOURCES.stream : []),
  },
  'flood-advisory': nationwide(FLOOD_ADVISORIES),
  'rain-advisory': BY_OFFICE,
  'rain-outlook': nationwide(CYCLONE_SOURCE.weatherAdvisories),
} satisfies Record<string, ProductRow>;

export type WarningProduct = keyof typeof PRODUCTS;
export const PRODUCT_IDS = Object.keys(PRODUCTS) as WarningProduct[];

/** A newer server may send a product that is not in the table. */
export const isKnownProduct = (product: string): product is WarningProduct =>
  (PRODUCT_IDS as string[]).includes(product);

export const isSignal = ({ product }: { product: string }): boolean => product === 'wind-signal';

const ROWS: ProductRow[] = Object.values(PRODUCTS);

export const WARNING_SOURCE_IDS = [...new Set(ROWS.flatMap(({ sourceIds }) => sourceIds))];

/** The sources that must all be read before a province can be called clear. */
export const sourcesFor = (province: string): string[] => [
  ...new Set(ROWS.flatMap((row) => row.sourcesFor(province))),
];

/** What is not known while a source is unread. Empty for a source that is not in the table. */
export const productsOf = (sourceId: string): WarningProduct[] =>
  PRODUCT_IDS.filter((product) => (PRODUCTS[product] as ProductRow).sourceIds.includes(sourceId));
