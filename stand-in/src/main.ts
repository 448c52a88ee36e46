import type { Scenario } from './agency';
import { startStandIn } from './stand-in';

// Started by the `demo` command, which passes the scenario and any start time in ms.
const [name, givenStartMs] = process.argv.slice(2);
const scenario: Scenario = (await import(`./scenarios/${name}.ts`)).default;

const startMs = scenario.clockStart ? Date.parse(scenario.clockStart) : Number(givenStartMs);
const offsetMs = startMs ? startMs - Date.now() : 0;
const nowMs = (): number => Date.now() + offsetMs;

const { url } = await startStandIn(scenario, nowMs);
process.send?.({ url, clockStart: startMs ? new Date(nowMs()).toISOString() : undefined });
process.on('disconnect', () => process.exit());
