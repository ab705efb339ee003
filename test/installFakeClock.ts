/** Runs each test of the calling file with fake timers, from Friday 2027-01-08 12:00 in Seoul. */
export function installFakeClock(): void {
  beforeEach(() => {
    jest.useFakeTimers({ now: new Date("2027-01-08T12:00:00+09:00") });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}
