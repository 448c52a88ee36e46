import { HAZARD_CREDIT } from '@tfm/core/hazards/sources';
import { VECTOR_LAYER } from '@tfm/core/layers';
import { hazardAreaSchema } from '@tfm/core/schemas/hazards';
import { toIso } from '@tfm/core/time';
import { type Office, OFFICES, warningsSourceId } from '@tfm/core/warnings/offices';
import { FLOOD_ADVISORIES } from '@tfm/core/warnings/products';
import { z } from 'zod';

import { openDocument } from '../feeds/documents';
import { productRoute } from '../http/product-route';
import { vectorLayer } from '../raster/layer';
import type { Services } from '../services';
import type { FileReader, Subject } from '../subject';
import { areasOfAdvisory, areasOfWarning } from './areas';
import { type HazardDocuments, listHazards } from './hazard-list';
import { readAdvisoryIndex, readFloodAdvisory } from './sources/flood-advisories/read';
import { floodAdvisorySource } from './sources/flood-advisories/source';
import { readWarningsPage } from './sources/rainfall-warnings/read';
import { rainfallWarningSource } from './sources/rainfall-warnings/source';

const LAYERS = [
  { id: VECTOR_LAYER.floodAreas, name: 'Flood areas' },
  { id: VECTOR_LAYER.landslideAreas, name: 'Landslide areas' },
].map((layer) => vectorLayer({ ...layer, group: 'hazards', credit: HAZARD_CREDIT }));

export const warningsSubject = (services: Services): Subject => {
  const documents: HazardDocuments = {
    advisories: openDocument(services, FLOOD_ADVISORIES),
    warnings: OFFICES.map((office) => ({
      office,
      held: openDocument(services, warningsSourceId(office)),
    })),
  };
  return {
    sources: [
      floodAdvisorySource(documents.advisories, services.clock),
      ...documents.warnings.map(({ office, held }) => rainfallWarningSource(office, held)),
    ],
    layers: () => LAYERS,
    routes: (app) =>
      productRoute(app, {
        url: '/hazard-areas',
        summary: 'Places under a flood advisory or a heavy rainfall warning, worst first',
        response: z.array(hazardAreaSchema),
        load: () => listHazards(services, documents),
      }),
  };
};

/** A saved page has no address, but its warnings are tagged with their office: `#NCR_PRSD`. */
const officeNamedIn = (page: Buffer): Office => {
  const office = OFFICES.find((name) =>
    new RegExp(`#${name.replace('prsd', '_?prsd')}`, 'i').test(page.toString()),
  );
  if (!office) throw new Error('the warning does not name its office');
  return office;
};

export const warningReaders: Record<string, FileReader> = {
  'flood-advisory-index': (bytes) =>
    readAdvisoryIndex(bytes).entries.map(({ updatedMs, ...entry }) => ({
      ...entry,
      updated: toIso(updatedMs),
    })),
  'flood-advisory': (bytes) => areasOfAdvisory(readFloodAdvisory(bytes)),
  'rainfall-warnings': (bytes) => {
    const warning = readWarningsPage(bytes);
    return warning ? areasOfWarning(warning, officeNamedIn(bytes)) : [];
  },
};
