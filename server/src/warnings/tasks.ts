export { readAdvisoryIndex, readFloodAdvisory } from './sources/flood-advisories/read';
export { readRegionalPage } from './sources/regional-pages/read';

declare module '../workers/pool' {
  interface TaskGroups {
    warnings: typeof import('./tasks');
  }
}
