import type { Scenario } from '../agency';

export default {
  about: 'Every agency answers 500',
  agencies: () => [() => ({ status: 500, type: 'text/plain', body: 'Internal Server Error' })],
} satisfies Scenario;
