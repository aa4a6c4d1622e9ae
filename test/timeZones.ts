const TIME_ZONES = ['America/New_York', 'Europe/London', 'Asia/Shanghai'];

// Defined by timeZoneEnvironment.js, which the "logic" project uses.
declare function setProcessTimeZone(timeZone?: string): void;

afterEach(() => setProcessTimeZone());

/** Changes the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}

/** Runs the tests once in each of New York, London and Shanghai. Create dates inside each test. */
export function describeInTimeZones(title: string, defineTests: () => void): void {
  describe.each(TIME_ZONES)(`${title} in %s`, (timeZone) => {
    beforeEach(() => setTimeZone(timeZone));
    defineTests();
  });
}
