import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MARKER_ICONS, PRESET_COLORS } from '@/config/choices';
import { haversineM } from '@/core/geo/sphere';
import { seededRandom } from '@/e2e/support/random';
import { geoUri, placeLink, shareMessage } from './placeLinks';
import { decimalText, degreesMinutesText, dmsText, utmText } from './positionText';
import { readPosition } from './readPosition';

const MONT_BLANC = { lat: 45.832622, lon: 6.865175 };
const BREST = { lat: 48.390833, lon: -4.485556 };
const EIFFEL_TOWER = { lat: 48.858194, lon: 2.294489 };
const APP = 'https://maps.example';

const READABLE: [string, { lat: number; lon: number; name?: string }][] = [
  ['45.832622, 6.865175', MONT_BLANC],
  ['45.832622,6.865175', MONT_BLANC],
  ['  45.832622\t6.865175\r\n', MONT_BLANC],
  ['(45.832622, 6.865175)', MONT_BLANC],
  ['+45.832622 +6.865175.', MONT_BLANC],
  ['\u200e45.832622,\u00a06.865175\u200e', MONT_BLANC],
  ['45.832622° N, 6.865175° E', MONT_BLANC],
  ['6.865175°E 45.832622°N', MONT_BLANC],
  ['N45.832622 E6.865175', MONT_BLANC],
  ['E 6.865175, N 45.832622', MONT_BLANC],
  ['Latitude: 45.832622\nLongitude: 6.865175', MONT_BLANC],
  ['lon=6.865175 lat=45.832622', MONT_BLANC],
  ['Lat 45.832622 N Long 6.865175 E', MONT_BLANC],
  ['GPS : 45.832622 / 6.865175', MONT_BLANC],
  [`45°49'57.4"N 6°51'54.6"E`, MONT_BLANC],
  ['45° 49′ 57.4″ N, 6° 51′ 54.6″ E', MONT_BLANC],
  ['45º49’57.4”N 6º51’54.6”E', MONT_BLANC],
  [`45°49'57.4''N 6°51'54.6''E`, MONT_BLANC],
  [`45 deg 49' 57.40" N, 6 deg 51' 54.60" E`, MONT_BLANC],
  ['45 49 57.4 6 51 54.6', MONT_BLANC],
  ['45:49:57.4N 6:51:54.6E', MONT_BLANC],
  [`N 45° 49.957' E 006° 51.911'`, MONT_BLANC],
  ['N45 49.957 E6 51.911', MONT_BLANC],
  ['45,832622 ; 6,865175', MONT_BLANC],
  ['45,832622 6,865175', MONT_BLANC],
  ['45,832622, 6,865175', MONT_BLANC],
  ['45,832622,6,865175', MONT_BLANC],
  [`45°49'57,4"N, 6°51'54,6"E`, MONT_BLANC],
  ['45,832622° Nord 6,865175° Ost', MONT_BLANC],
  ['48° 23′ 27″ nord, 4° 29′ 08″ ouest', BREST],
  ['48,390833° N 4,485556° O', BREST],
  ['48.390833, 4.485556 W', BREST],
  ['48.390833 W 4.485556', BREST],
  ['48.390833, −4.485556', BREST],
  ['48.390833 -4.485556', BREST],
  [`-0°30' 10°15'`, { lat: -0.5, lon: 10.25 }],
  ['45, 6', { lat: 45, lon: 6 }],
  ['45,-6', { lat: 45, lon: -6 }],
  ['-90 180', { lat: -90, lon: 180 }],
  ['31 N 448251 5411932', EIFFEL_TOWER],
  ['31U 448251 5411932', EIFFEL_TOWER],
  ['UTM 31U 0448251mE 5411932mN', EIFFEL_TOWER],
  ['31U DQ 48251 11932', EIFFEL_TOWER],
  ['31UDQ4825111932', EIFFEL_TOWER],
  ['56 S 334873 6252266', { lat: -33.857, lon: 151.215 }],
  ['56H 334873 6252266', { lat: -33.857, lon: 151.215 }],
  ['geo:45.832622,6.865175;u=10', MONT_BLANC],
  ['geo:0,0?q=45.832622,6.865175(Mont%20Blanc)', { ...MONT_BLANC, name: 'Mont Blanc' }],
  ['GEO:1,2?z=14&q=45.832622,6.865175', MONT_BLANC],
  ['https://www.google.com/maps/@45.832622,6.865175,15z', MONT_BLANC],
  ['https://www.google.com/maps/place/X/@45.1,6.1,15z/data=!3d45.832622!4d6.865175', MONT_BLANC],
  ['https://www.google.com/maps/place/45.832622,6.865175/@45.1,6.1,15z', MONT_BLANC],
  ['Here: https://www.google.com/maps/search/?api=1&query=45.832622%2C6.865175', MONT_BLANC],
  [
    'https://maps.apple.com/?ll=45.832622,6.865175&q=Mont+Blanc',
    { ...MONT_BLANC, name: 'Mont Blanc' },
  ],
  ['https://www.openstreetmap.org/?mlat=45.832622&mlon=6.865175#map=9/45.1/6.1', MONT_BLANC],
  ['https://www.openstreetmap.org/#map=15/45.832622/6.865175', MONT_BLANC],
  ['https://yandex.com/maps/?ll=6.865175%2C45.832622&z=12', MONT_BLANC],
  ['Meet here\n45.832622, 6.865175\nat noon', MONT_BLANC],
];

describe('reading a position', () => {
  test.each(READABLE)('%s', (text, expected) => {
    const { place, problem } = readPosition(text) ?? {};
    expect(problem).toBeUndefined();
    expect(haversineM(place, expected)).toBeLessThan(1.5);
    expect(place.name).toBe(expected.name);
  });

  test.each([
    ['91, 6', /Latitude must be between -90 and 90/],
    ['-118.29, 36.57', /Latitude comes first/],
    ['45, 181', /Longitude must be between -180 and 180/],
    ['45,6', /decimal mark or a separator/],
    ['45,5,6', /decimal mark or a separator/],
    [`45°60'N 6°10'E`, /below 60/],
    [`45.5°30'N 6°10'E`, /last number/],
    [`45°49'`, /one angle/],
    ['45 N 6 S', /N or S, and the other E or W/],
    ['-45 N 6 E', /not both/],
    ['45.1, 6.2, 3000', /two angles/],
    ['11S 384409 4048901', /"11 north" or "11 south"/],
    ['31T 448251 9000000', /band T/],
    ['61U 448251 5411932', /outside the UTM grid/],
    ['31U DQ 4825 119', /same number of digits/],
    ['geo:95,6', /Latitude/],
    ['geo:0,0?q=Chamonix', /Search for "Chamonix"/],
    ['geo:45,6;crs=moon', /WGS 84/],
    ['https://maps.app.goo.gl/abc', /no coordinates/],
    [placeLink(MONT_BLANC, APP).slice(0, -8), /cut short/],
    ['1'.repeat(20_000), /too long/],
  ])('refuses %#, naming the cause', (text, cause) => {
    expect(readPosition(text)?.problem).toMatch(cause);
  });

  test.each(['', 'Comapedrosa', 'Les 2 Alpes', 'GR 20', 'N 20', '3000', 'Pic Nord', '7 Laux'])(
    'leaves "%s" to the search',
    (text) => expect(readPosition(text)).toBeNull(),
  );

  test('10,000 mutated strings give a position in range, a message or nothing', () => {
    const random = seededRandom(7);
    const noise = [...`0159.,;-+ °'"NSEWO%#&?=/()\n\0😀`, '\ud800', '9'.repeat(400), '1e9'];
    let read = 0;
    for (let round = 0; round < 10_000; round++) {
      const chars = [...READABLE[random.int(READABLE.length)][0]];
      for (let edits = 1 + random.int(3); edits > 0; edits--) {
        chars.splice(random.int(chars.length + 1), random.int(3), noise[random.int(noise.length)]);
      }
      const { place, problem } = readPosition(chars.join('')) ?? {};
      if (problem !== undefined) expect(problem).toMatch(/\.$/);
      if (!place) continue;
      read++;
      const isSound =
        Math.abs(place.lat) <= 90 && Math.abs(place.lon) <= 180 && Number.isFinite(place.ele ?? 0);
      expect(isSound, chars.join('')).toBe(true);
    }
    expect(read).toBeGreaterThan(500);
  });
});

const positions = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lon: fc.double({ min: -180, max: 180, noNaN: true }),
});
const evenPositions = fc.noBias(
  fc.record({
    lat: fc.integer({ min: -9e8, max: 9e8 }).map((units) => units / 1e7),
    lon: fc.integer({ min: -18e8, max: 18e8 }).map((units) => units / 1e7),
  }),
);

describe('writing a position', () => {
  test('gives the four spellings', () => {
    expect(decimalText(MONT_BLANC)).toBe('45.832622, 6.865175');
    expect(dmsText(MONT_BLANC)).toBe('45°49′57.4″N 6°51′54.6″E');
    expect(degreesMinutesText(MONT_BLANC)).toBe('N 45°49.957′ E 6°51.911′');
    expect(utmText(EIFFEL_TOWER)).toBe('31U 448251 5411932');
  });

  test('carries when rounding, and has no negative zero', () => {
    expect(dmsText({ lat: 45.3, lon: -6.9999999 })).toBe('45°18′00.0″N 7°00′00.0″W');
    expect(decimalText({ lat: -1e-9, lon: 1e-7 })).toBe('0.000000, 0.000000');
    expect(utmText({ lat: 85, lon: 0 })).toBeNull();
  });

  test('every spelling reads back within 3 m, anywhere', () => {
    fc.assert(
      fc.property(fc.oneof(positions, evenPositions), (position) => {
        for (const write of [decimalText, dmsText, degreesMinutesText, utmText, geoUri]) {
          const text = write(position);
          if (text) expect(haversineM(readPosition(text).place, position), text).toBeLessThan(3);
        }
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('a shared message', () => {
  test('holds the name, the coordinates, a geo URI and a link with its data in the fragment', () => {
    expect(
      shareMessage(
        { ...MONT_BLANC, name: 'Top (north)', icon: 'summit', color: '#007AFF' },
        APP,
      ).split('\n'),
    ).toEqual([
      'Top (north)',
      '45.832622, 6.865175',
      'geo:45.832622,6.865175?q=45.832622,6.865175(Top%20%28north%29)',
      `${APP}/place#name=Top+%28north%29&icon=summit&color=007AFF&at=45.832622%2C6.865175&v=1`,
    ]);
  });

  test('brings name, icon and colour across, whatever the name holds', () => {
    const names = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1, maxLength: 12 }),
      fc.constantFrom(
        'geo:1,2',
        '12.5, 13.5',
        'x/place#at=1,2&v=1',
        'a&b=c#d 100% + (e)',
        '<b>007</b>',
      ),
    );
    fc.assert(
      fc.property(
        fc.record({
          name: names
            .map((name) => name.trim())
            .filter((name) => name.length > 0 && name.length <= 60),
          icon: fc.constantFrom(...MARKER_ICONS),
          color: fc.constantFrom(...Object.values(PRESET_COLORS)),
          description: fc.string({ unit: 'grapheme', minLength: 1 }),
        }),
        (fields) => {
          const place = { ...MONT_BLANC, ele: 4806, ...fields };
          expect(readPosition(shareMessage(place, APP)).place).toEqual({ ...place });
          expect(readPosition(geoUri(place)).place).toMatchObject({
            ...MONT_BLANC,
            name: fields.name,
          });
        },
      ),
      { seed: 2, numRuns: 500 },
    );
  });

  test('still gives its position when a text message cut the link off', () => {
    const message = shareMessage({ ...MONT_BLANC, name: 'Top' }, APP).slice(0, -12);
    expect(readPosition(message).place).toMatchObject({ ...MONT_BLANC, name: 'Top' });
  });
});
