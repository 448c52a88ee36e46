import type { LayerDef } from '@tfm/core/schemas/layers';

import { type Endpoint, type Resource, useResource } from './resource';

export const layersEndpoint: Endpoint<LayerDef[]> = { path: '/layers', essential: true };

export const useLayerDefs = (): Resource<LayerDef[]> => useResource(layersEndpoint);
