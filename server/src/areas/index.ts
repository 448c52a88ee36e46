import type { Services } from '../services';
import { SettingError } from '../settings';
import { alertsArea } from './alerts';
import type { Area, FileReader } from './area';
import { cycloneReaders, cyclonesArea } from './cyclones';
import { forecastArea, forecastReaders } from './forecast';
import { hazardReaders, hazardsArea } from './hazards';
import { imageryArea, imageryReaders } from './imagery';
import { placesArea } from './places';
import { sensorReaders, sensorsArea } from './sensors';

export const createAreas = (services: Services): Area[] => {
  const cyclones = cyclonesArea(services);
  const sensors = sensorsArea(services);
  const forecast = forecastArea(services, sensors);
  const areas = [
    placesArea(),
    cyclones,
    imageryArea(services, cyclones),
    sensors,
    forecast,
    hazardsArea(services),
    alertsArea(services, forecast),
  ];

  const sources = areas.flatMap((area) => area.sources);
  const ids = sources.map(({ id }) => id);
  const { SOURCES_OFF, SOURCE_HEADERS } = services.settings;
  for (const [setting, named] of [
    ['SOURCES_OFF', SOURCES_OFF],
    ['SOURCE_HEADERS', Object.keys(SOURCE_HEADERS)],
  ] as const) {
    const unknown = named.find((id) => !ids.includes(id));
    if (unknown) throw new SettingError(setting, `"${unknown}" is not one of ${ids.join(', ')}`);
  }
  services.health.watch(sources);
  return areas;
};

export const FILE_READERS: Record<string, FileReader> = {
  ...forecastReaders,
  ...imageryReaders,
  ...cycloneReaders,
  ...sensorReaders,
  ...hazardReaders,
};
