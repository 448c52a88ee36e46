export const LAYER_GROUPS = [
  'par',
  'overview',
  'doppler',
  'sensors',
  'outlook',
  'hazards',
] as const;
export type LayerGroup = (typeof LAYER_GROUPS)[number];

/** What a raster's colours can stand for. */
export const LAYER_MEASURES = [
  'cloud',
  'sunlight',
  'radar',
  'gauges',
  'rain-rate',
  'temperature',
  'pressure',
  'humidity',
  'chance-of-rain',
  'rain-forecast',
] as const;
export type LayerMeasure = (typeof LAYER_MEASURES)[number];

/** Ids of the layers that the app draws from its own data. Rasters are listed by the server. */
export const VECTOR_LAYER = {
  par: 'par',
  weatherStations: 'weather-stations',
  streamGauges: 'stream-gauges',
  rainGauges: 'rain-gauges',
  tideLevels: 'tide-levels',
  weatherOutlook: 'weather-outlook',
  cycloneUpdate: 'cyclone-update',
  floodAreas: 'flood-areas',
  landslideAreas: 'landslide-areas',
  windSignals: 'wind-signals',
  otherWarnings: 'other-warnings',
} as const;

export const SATELLITE_OPAQUE = 'satellite-opaque';
export const SATELLITE_TRANSPARENT = 'satellite-transparent';

/** The views of a cyclone that exist only while JMA aims its satellite's target area at it. */
export const TARGET_VIEWS = ['rapid', 'daylight'] as const;
export type TargetView = (typeof TARGET_VIEWS)[number];
export type CycloneView = 'close-up' | TargetView;

export const MISSING_VIEW_CAUSES = ['elsewhere', 'night', 'unavailable'] as const;
export type MissingViewCause = (typeof MISSING_VIEW_CAUSES)[number];

export const viewLayerId = (view: CycloneView, cycloneId: string): string => `${view}-${cycloneId}`;

export const closeUpLayerId = (cycloneId: string): string => viewLayerId('close-up', cycloneId);

/** The cyclone on which each of a layer's frames is centred. */
export const followedCycloneId = (def: {
  typhoonId?: string;
  cycloneView?: { cycloneId: string };
}): string | undefined => def.typhoonId ?? def.cycloneView?.cycloneId;

export const RAPID_STEP_MIN = 2.5;

/** A rapid scan is watched for its pace, so its loop has every frame, whatever step is chosen. */
export const isRapidId = (layerId: string | null): boolean =>
  layerId?.startsWith(viewLayerId('rapid', '')) ?? false;

/** The choices of time between the frames of a loop. */
export const FRAME_STEPS_MIN = [10, 30, 60] as const;

export interface LayerState {
  layerId: string;
  group: LayerGroup;
  visible: boolean;
  /** 0 to 1. */
  opacity: number;
}

export const DEFAULT_LAYER_STATES: LayerState[] = [
  { layerId: VECTOR_LAYER.par, group: 'par', visible: true, opacity: 1 },
  { layerId: SATELLITE_TRANSPARENT, group: 'overview', visible: true, opacity: 1 },
  { layerId: VECTOR_LAYER.cycloneUpdate, group: 'outlook', visible: true, opacity: 1 },
];

/** The signal map is on until the user turns it off. It draws nothing while no signal is up. */
export const isLayerOn = (states: readonly LayerState[], id: string): boolean =>
  states.find(({ layerId }) => layerId === id)?.visible ?? id === VECTOR_LAYER.windSignals;

export const isSatelliteId = (layerId: string | null): boolean =>
  layerId === SATELLITE_OPAQUE || layerId === SATELLITE_TRANSPARENT;

export const isRasterId = (layerId: string): boolean =>
  !Object.values<string>(VECTOR_LAYER).includes(layerId);

/** Turns a layer on or off. Turning a raster on turns every other raster off. */
export const withLayer = (
  states: readonly LayerState[],
  { id, group }: { id: string; group: LayerGroup },
  visible: boolean,
): LayerState[] => {
  const exclusive = visible && isRasterId(id);
  const others = states
    .filter(({ layerId }) => layerId !== id)
    .map((state) =>
      exclusive && isRasterId(state.layerId) ? { ...state, visible: false } : state,
    );
  const opacity = states.find(({ layerId }) => layerId === id)?.opacity ?? 1;
  return [...others, { layerId: id, group, visible, opacity }];
};

export const isLayerState = (value: unknown): value is LayerState => {
  const { layerId, group, visible, opacity } = (value ?? {}) as LayerState;
  return (
    typeof layerId === 'string' &&
    LAYER_GROUPS.includes(group) &&
    typeof visible === 'boolean' &&
    typeof opacity === 'number' &&
    opacity >= 0 &&
    opacity <= 1
  );
};
