import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { GPX_MAX_BYTES } from '@/config/limits';
import { measureLine, segmentsOf } from '@/core/geo/line';
import { gpxDocument, longHikeGpx, ONE_TRACK_TWO_WAYPOINTS } from '@/e2e/support/gpxFiles';
import { hasRealData, realDataPath } from '@/e2e/support/realData';
import { gpxFileName, importedName } from './fileNames';
import { readGpx, readGpxText } from './readGpx';

const read = (text: string) => readGpx(Buffer.from(text));
const readBody = (body: string) => read(gpxDocument(body));
const track = (points: string, name = '') =>
  `<trk><name>${name}</name><trkseg>${points}</trkseg></trk>`;
const at = (lat: number | string, inner = '') => `<trkpt lat="${lat}" lon="6">${inner}</trkpt>`;
const readPoint = (inner: string) => readBody(track(at(45, inner)));
const waypointWith = (inner: string) =>
  readBody(`<wpt lat="1" lon="2">${inner}</wpt>`).waypoints[0];

describe('what is taken', () => {
  test('a track and its waypoints', () => {
    const { line, waypoints } = read(ONE_TRACK_TWO_WAYPOINTS);
    expect(line.name).toBe("Col <d'Izoard> & lac");
    expect(line.points[1]).toEqual({
      lat: 44.835,
      lon: 6.735,
      ele: 2360,
      t: '2024-07-14T09:00:00Z',
    });
    expect(waypoints).toEqual([
      { lat: 44.82, lon: 6.735, ele: 2060, name: '007', description: '', icon: 'generic' },
      { lat: 44.835, lon: 6.735, name: "Lac de l'Échaillon", description: '', icon: 'spring' },
    ]);
  });

  test('the first track with points, ahead of any route', () => {
    const route = '<rte><rtept lat="9" lon="9"/></rte>';
    const content = readBody(route + track('', 'Empty') + track(at(1), 'First') + track(at(2)));
    expect(content).toMatchObject({ line: { name: 'First' }, skippedTracks: 1, skippedRoutes: 1 });
    expect(readBody(track('') + route).line.points).toEqual([{ lat: 9, lon: 9 }]);
  });

  test('segments, without the empty ones', () => {
    const segments = ['', at(1) + at(2), '', at(99), at(3)].map(
      (points) => `<trkseg>${points}</trkseg>`,
    );
    expect(readBody(`<trk>${segments.join('')}</trk>`).line.segmentStarts).toEqual([2]);
  });

  test('no point from a comment, a CDATA section or an extension', () => {
    const hidden = `<!-- ${at(2)} --><![CDATA[${at(3)}]]><extensions>${at(4)}</extensions>`;
    expect(readBody(track(at(1) + hidden + at(5))).line.points.map(({ lat }) => lat)).toEqual([
      1, 5,
    ]);
  });

  test('the activity, where the file states one', () => {
    const activityOf = (type: string) =>
      readBody(`<trk><type>${type}</type><trkseg>${at(1)}</trkseg></trk>`).line.activity;
    expect(
      ['mountain_biking', 'Running', 'Randonnée', 'Ski de rando', '9'].map(activityOf),
    ).toEqual(['bike', 'run', 'hike', 'ski', null]);
  });

  test('a long file in many steps of rising progress', () => {
    const fractions = [...readGpxText(longHikeGpx(5000))];
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual([...fractions].sort());
  });
});

describe('values', () => {
  test.each(['91', '-90.1', '', ' ', 'NaN', 'Infinity', '0x10', '1.2.3', '-', 'north'])(
    'a latitude of "%s" is left out and counted, never read as 0',
    (lat) => {
      const content = readBody(track(at(1) + at(lat) + '<trkpt lon="6"/>' + at(2)));
      expect(content.line.points.map((point) => point.lat)).toEqual([1, 2]);
      expect(content.skippedPoints).toBe(2);
    },
  );

  test.each([' 45.5 ', '+45.5', '4.55E1', '45,5', '045.50'])(
    'a latitude of "%s" is 45.5',
    (lat) => {
      expect(readBody(track(at(lat))).line.points[0].lat).toBe(45.5);
    },
  );

  test.each([
    ['0', 0, 0],
    ['\n 1234,5 ', 1234.5, 0],
    ['', undefined, 0],
    ['NaN', undefined, 1],
    ['-32768', undefined, 1],
    ['1,234', undefined, 1],
    ['300 ft', undefined, 1],
  ])('a height of %j is %s', (text, ele, skippedHeights) => {
    const content = readPoint(`<ele>${text}</ele>`);
    expect([content.line.points[0].ele, content.skippedHeights]).toEqual([ele, skippedHeights]);
  });

  test.each([
    ['2024-07-14T08:00:00', '2024-07-14T08:00:00Z'],
    ['2024-07-14 08:00', '2024-07-14T08:00:00Z'],
    ['2024-07-14T08:00:00,5+0200', '2024-07-14T08:00:00.5+02:00'],
    ['2024-07-14T08:00:00-07', '2024-07-14T08:00:00-07:00'],
    ['2023-02-29T08:00:00Z', undefined],
    ['9999-12-31T23:59:59Z', undefined],
    ['07/04/2024 08:00', undefined],
  ])('a time of %s is %s', (text, t) => {
    const content = readPoint(`<time>${text}</time>`);
    expect([content.line.points[0].t, content.skippedTimes]).toEqual([t, t ? 0 : 1]);
  });

  test.each([
    ['1e3', '1e3'],
    ['true', 'true'],
    ['Caf&#233; &#x1F3D4;', 'Café 🏔'],
    ['&amp;lt;', '&lt;'],
    ['Bed & Breakfast', 'Bed & Breakfast'],
    ['Col <![CDATA[<du> &amp;]]> Lac', 'Col <du> &amp; Lac'],
    ['\n  Two\n  lines\x00\x07', 'Two lines'],
    ['Col\u00a0du\u202fLac', 'Col du Lac'],
    [' ', null],
    ['x'.repeat(58) + '🏔🏔', `${'x'.repeat(58)}…`],
  ])('the name %j reads as %j', (text, name) => {
    expect(waypointWith(`<name>${text}</name>`).name).toBe(name);
  });

  test('long texts are shortened, not refused', () => {
    expect(waypointWith(`<desc>${'&amp;'.repeat(150_000)}</desc>`).description).toHaveLength(1000);
    expect(readBody(track(at(1), 'n'.repeat(500))).line.name).toHaveLength(80);
  });
});

describe('the same file, saved another way', () => {
  const text = ONE_TRACK_TWO_WAYPOINTS;
  const utf16 = () => Buffer.from(`\ufeff${text.replace('UTF-8', 'UTF-16')}`, 'utf16le');
  test.each(
    Object.entries({
      'a byte order mark': Buffer.from(`\ufeff${text}`),
      'UTF-16 little-endian': utf16(),
      'UTF-16 big-endian': utf16().swap16(),
      'Latin-1': Buffer.from(text.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
      'Windows line ends': Buffer.from(text.replaceAll('\n', '\r\n')),
      'blank lines first': Buffer.from(`\n  ${text}`),
      'padding at the end': Buffer.from(`${text}\0\0\x1a`),
      'comments and a document type': Buffer.from(
        `${text.replace('<gpx', '<!-- <kml> -->\n<!DOCTYPE gpx>\n<gpx')}<!-- </end> -->`,
      ),
      'a prefix': Buffer.from(text.replace(/<(\/?)(?=\w)/g, '<$1g:')),
      'single quotes': Buffer.from(text.replaceAll('"', "'")),
      'no trkseg': Buffer.from(text.replace(/<\/?trkseg>/g, '')),
    }),
  )('%s', (_, bytes) => expect(readGpx(bytes)).toEqual(read(text)));
});

describe('what is refused', () => {
  const laughs = Array.from(
    { length: 9 },
    (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`,
  );
  test.each([
    ['an empty file', ' \n', /empty/],
    ['over 10 MB', ONE_TRACK_TWO_WAYPOINTS.padEnd(GPX_MAX_BYTES), /10 MB/],
    ['no points', gpxDocument(track('')), /no points/],
    ['an empty root', '<gpx version="1.1"/>', /no points/],
    ['impossible points only', gpxDocument(track(at(95))), /no points with valid coordinates/],
    ['KML', '<?xml version="1.0"?><kml xmlns="x"><Document/></kml>', /KML/],
    ['TCX', '<TrainingCenterDatabase></TrainingCenterDatabase>', /TCX/],
    ['FIT', Buffer.from([14, 16, 0xd9, 7, 0xe2, 0x82, 0xac, 0, 46, 70, 73, 84, 0]), /FIT/],
    ['a web page', '<!DOCTYPE html><html><body>Sign in to get <gpx></body></html>', /web page/],
    ['GeoJSON', '{"type":"FeatureCollection"}', /GeoJSON/],
    ['a ZIP archive', 'PK\x03\x04', /ZIP/],
    ['gzip', gzipSync(ONE_TRACK_TWO_WAYPOINTS), /gzip/],
    ['plain text', 'lat,lon\n1,2', /not a GPX file/],
    [
      'expanding entities',
      `<!DOCTYPE gpx [${laughs.join('')}]><gpx>${track(at(1), '&e9;')}</gpx>`,
      /entities/,
    ],
    [
      'an external entity',
      `<!DOCTYPE gpx [<!ENTITY e SYSTEM "name.txt">]><gpx>${track(at(1), '&e;')}</gpx>`,
      /entities/,
    ],
    [
      'entities after the root opens',
      `<gpx><!DOCTYPE gpx [${laughs.join('')}]>${track(at(1), '&e9;')}</gpx>`,
      /entities/,
    ],
    ['deep nesting', gpxDocument('<a>'.repeat(200_000) + '</a>'.repeat(200_000)), /nests/],
    [
      'deep nesting in a point',
      gpxDocument(track(at(1, '<a>'.repeat(99) + '</a>'.repeat(99)))),
      /nests/,
    ],
    ['two files joined', ONE_TRACK_TWO_WAYPOINTS.repeat(2), /damaged/],
  ])('%s', (_, content, message) => expect(() => readGpx(Buffer.from(content))).toThrow(message));

  test('a file of exactly 10 MB is read', () => {
    const bytes = Buffer.alloc(GPX_MAX_BYTES, ' ');
    bytes.write(ONE_TRACK_TWO_WAYPOINTS);
    expect(readGpx(bytes).line.points).toHaveLength(3);
  });

  test('a file cut off anywhere', () => {
    const text = ONE_TRACK_TWO_WAYPOINTS.trim();
    for (let end = text.indexOf('<wpt'); end < text.length; end++) {
      expect(() => read(text.slice(0, end))).toThrow(/truncated/);
    }
  });

  test.each([
    ['in a point', '<ele>2360</ele>', '<ele>2360</time>'],
    ['that leaves a point open', '09:00:00Z</time></trkpt>', '09:00:00Z</time>'],
    ['after the points', '</trkseg>', '</trkse>'],
    ['before the points', '</name><trkseg>', '</nam><trkseg>'],
  ])('damage %s is given its line in the file', (_, good, bad) => {
    const text = ONE_TRACK_TWO_WAYPOINTS;
    const line = text.slice(0, text.indexOf(good)).split('\n').length;
    expect(() => read(text.replace(good, bad))).toThrow(`damaged near line ${line}.`);
  });
});

test('names of lines and of files', () => {
  const { line } = readBody(track(at(1)));
  expect(importedName(line, 'Tour 2.GPX.xml')).toBe('Tour 2');
  expect(importedName(line, '')).toBe('Imported route');
  expect(readBody(`<metadata><name>Tour</name></metadata>${track(at(1))}`).line.name).toBe('Tour');
  expect(["Col <d'Izoard> & lac", '../a/b%20#1', '???'].map(gpxFileName)).toEqual([
    "Col d'Izoard & lac.gpx",
    'a b 20 1.gpx',
    'Track.gpx',
  ]);
});

describe.runIf(hasRealData)('files from real devices and sites', () => {
  const inFolder = (name: string) => readFileSync(realDataPath('gpx', name));
  const expected = hasRealData ? JSON.parse(inFolder('expected.json').toString()) : {};

  test.each(Object.entries<any>(expected))('%s', (name, file) => {
    if (file.totalPoints === 0) return expect(() => readGpx(inFolder(name))).toThrow(/no points/);
    const { line, waypoints, ...skipped } = readGpx(inFolder(name));
    expect(waypoints).toHaveLength(file.waypoints);
    expect(waypoints[0]?.name ?? null).toBe(file.firstWaypointName);
    const withPoints = file.tracks.filter(({ points }) => points > 0);
    expect(skipped).toMatchObject({
      skippedTracks: Math.max(0, withPoints.length - 1),
      skippedPoints: 0,
      skippedHeights: 0,
      skippedTimes: 0,
    });

    const first = file.firstNonEmptyTrack ?? file.firstRoute;
    if (!first) return expect(line).toBeNull();
    if (first.name) expect(line.name).toBe(first.name);
    expect(segmentsOf(line).map(({ length }) => length)).toEqual(
      withPoints[0]?.pointsPerSegment.filter(Boolean) ?? [first.points],
    );
    expect(line.points.filter(({ ele }) => ele != null)).toHaveLength(first.pointsWithEle);
    expect(line.points.filter(({ t }) => t)).toHaveLength(first.pointsWithTime);
    expect(measureLine(line).distanceM).toBeCloseTo(first.distanceWithinSegmentsM, 1);
  });
});
