import { SCENARIOS } from './scenarios';
import { startStandIn } from './stand-in';

const refuse = (reason: string): never => {
  console.error(reason);
  process.exit(1);
};

const choices = [...SCENARIOS]
  .map(([name, { about }]) => `  ${name.padEnd(19)}${about}`)
  .join('\n');

// Started by the `demo` command, which passes the scenario and any start time in ms.
const [name, givenStartMs] = process.argv.slice(2);
const scenario =
  SCENARIOS.get(name) ?? refuse(`There is no scenario "${name}". Choose from:\n${choices}`);

const startMs = scenario.clockStart ? Date.parse(scenario.clockStart) : Number(givenStartMs);
const offsetMs = startMs ? startMs - Date.now() : 0;
const nowMs = (): number => Date.now() + offsetMs;

const { url } = await startStandIn(scenario, nowMs).catch((error: Error) =>
  refuse(`Scenario ${name}: ${error.message}`),
);
process.send?.({ url, clockStart: startMs ? new Date(nowMs()).toISOString() : undefined });
process.on('disconnect', () => process.exit());
