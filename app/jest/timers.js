// The app leaves short timers running, such as the delayed write of its cache's index. They would
// outlive their test file, and keep Jest waiting.
const { setTimeout: start, clearTimeout: stop } = global;
const started = [];
global.setTimeout = Object.assign((...args) => started[started.push(start(...args)) - 1], start);
afterAll(() => started.forEach((timer) => stop(timer)));
