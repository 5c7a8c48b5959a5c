/** Each test file starts at `START_TIME`, and time then passes at real speed. Jest's fake `Date` would lag. */
const START_TIME = new Date('2027-03-10T10:00:00+08:00');

const getSystemTime = Date.now;
const offsetMs = START_TIME.getTime() - getSystemTime();

Date.now = () => getSystemTime() + offsetMs;
globalThis.Date = new Proxy(Date, {
  construct: (SystemDate, parameters) =>
    Reflect.construct(SystemDate, parameters.length > 0 ? parameters : [Date.now()]),
});
