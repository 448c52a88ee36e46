// Node does not pass a TypeScript loader on to worker threads, so a checkout starts them here.
// The build bundles worker.ts under this same name.
import { register } from 'tsx/esm/api';

register();

export default (await import('./worker.ts')).default;
