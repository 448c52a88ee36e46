import { writeFileSync } from 'node:fs';

import { buildTownList } from './towns/town-list';

// npx tsx scripts/build-towns.ts: rewrites the server's town list, one town a line.
const towns = buildTownList();
writeFileSync(
  new URL('../server/src/places/towns.generated.json', import.meta.url),
  `[\n${towns.map((town) => JSON.stringify(town)).join(',\n')}\n]\n`,
);
console.log(`Wrote ${towns.length} towns.`);
