// Invented replies in the public layouts, dated for the evening of 17 August 2026.
export const LIVE_DAY = '2026-08-17T18:00:00Z';

const hoursOn = (hours: number): string =>
  new Date(Date.parse(LIVE_DAY) + hours * 3_600_000).toISOString().slice(0, 19);

export const launchRow = (changes: object = {}) => ({
  id: 'survey',
  name: 'Test Rocket | Ocean Survey',
  net: '2026-08-19T14:30:00Z',
  window_end: '2026-08-19T16:00:00Z',
  net_precision: { id: 1, abbrev: 'MIN' },
  status: { id: 1, abbrev: 'Go' },
  launch_service_provider: { name: 'North Launch' },
  mission: { description: 'Maps currents; tides, too.' },
  pad: {
    name: 'Pad 7',
    latitude: '28.56',
    longitude: '-80.58',
    location: { name: 'Florida, USA' },
  },
  ...changes,
});

export const launchReply = () => ({
  results: [
    launchRow(),
    launchRow({
      id: 'relay',
      name: 'Other Rocket | Relay',
      net: '2026-10-01T00:00:00Z',
      net_precision: { id: 7, abbrev: 'M' },
      status: { id: 2, abbrev: 'TBD' },
      launch_service_provider: { name: 'South Launch' },
    }),
  ],
});

/** The forecast file, with a storm in its past and another in its future. */
export const kpReply = (kpNow: number) => [
  { time_tag: hoursOn(-48), kp: 7, observed: 'observed' },
  { time_tag: hoursOn(-3), kp: kpNow, observed: 'observed' },
  { time_tag: hoursOn(0), kp: 5.33, observed: 'estimated' },
  { time_tag: hoursOn(3), kp: 0, observed: 'predicted' },
  { time_tag: hoursOn(24), kp: 6.67, observed: 'predicted' },
];

export const windReply = () =>
  [466.9, 450, 431].map((speed, at) => ({
    time_tag: hoursOn(-at / 4),
    active: true,
    proton_speed: speed,
  }));

export const crewReply = () => ({
  people: [
    { name: 'First Tester', craft: 'ISS' },
    { name: 'Second Tester', craft: 'Tiangong' },
    { name: 'Third Tester', craft: 'ISS' },
  ],
});
