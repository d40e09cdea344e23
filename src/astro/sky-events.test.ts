import { upcomingSkyEvents } from './sky-events';

const year = (number) => upcomingSkyEvents(Date.UTC(number, 0, 1, 3), 365);

test.each([
  ['Total solar eclipse', '2024-04-08T18:17Z'],
  ['New Moon', '2024-04-08T18:21Z'],
  ['Total lunar eclipse', '2025-03-14T06:59Z'],
  ['Full Moon', '2025-03-14T06:55Z'],
  ['Total solar eclipse', '2027-08-02T10:07Z'],
])('%s at %s', (title, time) => {
  const event = year(Number(time.slice(0, 4))).find(
    ({ id }) => id === `${title} ${time.slice(0, 10)}`,
  );
  expect(Math.abs(Date.parse(event.peakTime) - Date.parse(time))).toBeLessThan(
    90_000,
  );
});

test('each year through 2040 has its showers, eclipses and moons, in order', () => {
  for (let number = 2024; number <= 2040; number++) {
    const events = year(number);
    const count = (type) =>
      events.filter((event) => event.type === type).length;
    expect(count('meteor')).toBe(12);
    expect(count('solarEclipse')).toBeGreaterThanOrEqual(2);
    expect([12, 13]).toContain(count('fullMoon'));
    expect(
      events.find(({ title }) => title === 'Perseids peak').peakTime,
    ).toMatch(/-08-1[23]T/);
    expect(events.map(({ peakTime }) => peakTime)).toEqual(
      events.map(({ peakTime }) => peakTime).sort(),
    );
  }
});
