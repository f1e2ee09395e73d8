import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { expect, test, vi } from 'vitest';
import { finish } from '@/core/steps';
import { faultOf } from '@/core/sync/recordRules';
import { gpxDocument, longHikeGpx, ONE_TRACK_TWO_WAYPOINTS } from '@/e2e/support/gpxFiles';
import { seededRandom } from '@/e2e/support/random';
import { markerSchema, routeSchema } from '@/types/records';
import { GpxError } from './content';
import { plainPointPattern } from './plainPoint';
import { PointRun } from './PointRun';
import { contentOf, readGpx, readGpxText } from './readGpx';
import { WaypointRun } from './WaypointRun';
import { childrenOf, parseXml } from './xml';
import { parseXmlInPieces } from './xmlPieces';

/** The whole document through fast-xml-parser, with nothing lifted out. */
function fullParse(text: string) {
  return contentOf(
    parseXml(text, (line) => line),
    (parent, tag) => {
      const run = tag === 'wpt' ? new WaypointRun() : new PointRun();
      for (const element of childrenOf(parent, tag)) run.addElement(element);
      return [run];
    },
  );
}

function outcomeOf<T>(read: () => T): T | 'refused' {
  try {
    return read();
  } catch (error) {
    if (error instanceof GpxError) return 'refused';
    throw error;
  }
}

const mostly = <T>(usual: fc.Arbitrary<T>, ...odd: T[]) =>
  fc.oneof({ weight: 5, arbitrary: usual }, { weight: 1, arbitrary: fc.constantFrom(...odd) });
const joined = (parts: fc.Arbitrary<string>, maxLength: number) =>
  fc.array(parts, { maxLength, size: 'max' }).map((list) => list.join(''));

const space = fc.constantFrom('', '', ' ', '\n    ', '\r\n\t');
const number = mostly(
  fc.integer({ min: -95_000, max: 95_000 }).map((value) => String(value / 1000)),
  ...['', '-', '.', '5.', '.5', '1.2.3', '1-2', ' 7 ', '1e1', '4,5', '&#52;2', 'NaN', '99999'],
);
const time = mostly(
  fc
    .date({ min: new Date(0), max: new Date(2e12), noInvalidDate: true })
    .map((date) => date.toISOString()),
  ...['', '2024-02-30T00:00:00Z', '2024-01-01 10:00', ' 2024-01-01T10:00:00+01:00\n', 'noon'],
);
const extra = fc.constantFrom(
  ...['<sat>7</sat>', '<name>a &amp; b</name>', '<extensions/>', '<ele/>', '<x:ele>5</x:ele>'],
  '<extensions><t:a> <t:hr>90</t:hr> <t:b/></t:a><ele>1</ele><time>x</time></extensions>',
  ...[
    '<link href="a>b"/>',
    '<t:a xmlns:t="http://t/"><t:hr>9</t:hr></t:a>',
    '<!-- </trkpt> -->',
    '<desc><![CDATA[</trkpt><ele>9</ele>]]></desc>',
  ],
);
const child = fc.oneof(
  number.map((text) => `<ele>${text}</ele>`),
  time.map((text) => `<time>${text}</time>`),
  extra,
);
const point = (tag: string) =>
  fc
    .tuple(
      number,
      number,
      fc.boolean(),
      fc.constantFrom('"', "'"),
      space,
      joined(
        fc.tuple(child, space).map((pair) => pair.join('')),
        3,
      ),
    )
    .map(([lat, lon, isLonFirst, quote, gap, inner]) => {
      const attributes = [`lat=${quote}${lat}${quote}`, `lon=${quote}${lon}${quote}`];
      const open = `<${tag} ${(isLonFirst ? attributes.reverse() : attributes).join(` ${gap}`)}${gap}`;
      return inner ? `${open}>${gap}${inner}</${tag}>${gap}` : `${open}/>${gap}`;
    });
const wrapped = (tag: string, inner: fc.Arbitrary<string>) =>
  inner.map((xml) => `<${tag}>${xml}</${tag}>`);
const part = fc.oneof(
  point('wpt'),
  wrapped('rte', joined(point('rtept'), 6)),
  wrapped(
    'trk',
    joined(
      wrapped(
        'trkseg',
        joined(mostly(point('trkpt'), '<!-- <trkpt lat="1" lon="1"/> -->', '<extensions/>'), 8),
      ),
      3,
    ),
  ),
);
const document = fc.tuple(joined(part, 4), fc.boolean()).map(([body, isPrefixed]) => {
  const text = gpxDocument(body);
  return isPrefixed ? text.replace(/<(\/?)(?=\w+[\s/>])/g, '<$1g:') : text;
});

test('the fast path reads what the full parse reads', () => {
  fc.assert(
    fc.property(document, (text) => {
      expect(outcomeOf(() => finish(readGpxText(text)))).toEqual(outcomeOf(() => fullParse(text)));
    }),
    { seed: 7, numRuns: 1500 },
  );
});

/** Leaves out empty texts, which an element has or not by how its tags were written. */
const treeOf = (parse: () => object) =>
  JSON.parse(JSON.stringify(outcomeOf(parse), (_, value) => (value === '' ? undefined : value)));

function expectSameInPieces(text: string, pieceChars: number) {
  expect(
    treeOf(() => finish(parseXmlInPieces(text, (line) => line, pieceChars))),
    text,
  ).toEqual(treeOf(() => parseXml(text, (line) => line)));
}

test('a document that is cut into pieces gives the same tree, wherever the cuts fall', () => {
  fc.assert(fc.property(document, fc.integer({ min: 1, max: 200 }), expectSameInPieces), {
    seed: 8,
    numRuns: 300,
  });
  const odd = `<!DOCTYPE gpx >\r\n<gpx a='>'><name>a &amp; b & &#233;&#x1F600;\r\nR&${'d'.repeat(31)}\r\nc<?pi <b>?></name ></gpx>`;
  for (let pieceChars = 1; pieceChars < 30; pieceChars++) {
    expectSameInPieces(odd, pieceChars);
  }
});

const POINTS = '<trkpt lat="1" lon="2"/><trkpt lat="1.1" lon="2"/>';
const EXTRAS = '<x:segment id="12345" types="0,1"/>\n'.repeat(5000);
test.each([
  [
    'a route kept in extensions',
    `<trk><trkseg>${POINTS}<extensions>${EXTRAS}</extensions></trkseg></trk>`,
  ],
  [
    'extensions in one point',
    `<rte><rtept lat="1" lon="2"><extensions>${EXTRAS}</extensions></rtept></rte>`,
  ],
  ['a long description', `<wpt lat="1" lon="2"><desc>${'&lt;é\r\n'.repeat(30_000)}</desc></wpt>`],
  ['many tracks', `<trk><name>A</name><trkseg>${POINTS}</trkseg></trk>`.repeat(3000)],
])('%s reaches the parser in small pieces', (_, body) => {
  const text = gpxDocument(body);
  const expected = fullParse(text);
  const parse = vi.spyOn(XMLParser.prototype, 'parse');
  expect(finish(readGpxText(text))).toEqual(expected);
  expect(Math.max(...parse.mock.calls.map(([xml]) => xml.length))).toBeLessThan(25_000);
  parse.mockRestore();
});

test('damage deep in a long stretch without points is reported on its own line', () => {
  const text = gpxDocument(
    `<trk><trkseg>\n${POINTS.replace('><', '>\n<')}\n${EXTRAS}</oops>\n${EXTRAS}</trkseg></trk>`,
  );
  const line = text.split('\n').indexOf('</oops>') + 1;
  expect(() => finish(readGpxText(text))).toThrow(`damaged near line ${line}.`);
});

test('points as watches write them take the fast path, across many steps', () => {
  const text = longHikeGpx(1000, { hasSensors: true });
  expect(text.match(new RegExp(plainPointPattern('', 'trkpt').source, 'g'))).toHaveLength(1000);
  expect(finish(readGpxText(text))).toEqual(fullParse(text));
});

const SPLICES = ['<', '>', '"', "'", '&', '/', '-', ',', 'e9', '\0', '<!--', '-->', '<![CDATA[', ']]>', '<?', '</trkpt>', '<trkpt ', '</trkseg><trkseg>', '<wpt/>', '&#0;', '&#xD800;', '<__proto__/>', ' lifted-run="0"', '<!DOCTYPE a>']; // prettier-ignore

function mutate(bytes: Buffer, random: ReturnType<typeof seededRandom>): Buffer {
  const start = random.int(bytes.length);
  const end = start + random.int(random() < 0.7 ? 4 : 120);
  const middles = [
    () => Buffer.alloc(0),
    () => Buffer.from([random.int(256)]),
    () => Buffer.from(String(random.int(1000))),
    () => Buffer.from(SPLICES[random.int(SPLICES.length)]),
    () => Buffer.concat([bytes.subarray(start, end), bytes.subarray(start, end)]),
  ];
  return Buffer.concat([
    bytes.subarray(0, start),
    middles[random.int(middles.length)](),
    bytes.subarray(end),
  ]);
}

test('10,000 mutated files are refused with a message, or read as the full parse reads them', () => {
  const random = seededRandom(10);
  const originals = [
    ONE_TRACK_TWO_WAYPOINTS,
    longHikeGpx(4, { hasSensors: true }),
    gpxDocument(
      '<rte><name><![CDATA[R]]></name><rtept lat="1.5" lon="-179.9"/><!-- c --><rtept lon="179.9" lat="1.6"><ele>3</ele></rtept></rte>',
    ),
  ].map((text) => Buffer.from(text));
  const lineFields = routeSchema.pick({ name: true, points: true, segmentStarts: true });
  const markerFields = markerSchema.pick({
    name: true,
    lat: true,
    lon: true,
    ele: true,
    description: true,
  });

  let accepted = 0;
  for (let run = 0; run < 10_000; run++) {
    let bytes = originals[run % originals.length];
    for (let count = 1 + random.int(2); count > 0; count--) bytes = mutate(bytes, random);
    const content = outcomeOf(() => readGpx(bytes));
    if (content === 'refused') continue;
    if (accepted++ % 4 === 0) expectSameInPieces(bytes.toString().replace(/[^>]*$/, ''), 40);
    expect(content, bytes.toString()).toEqual(
      outcomeOf(() => fullParse(bytes.toString().replace(/[^>]*$/, ''))),
    );
    if (content.line) lineFields.parse({ ...content.line, name: content.line.name ?? 'Unnamed' });
    if (content.line) expect(faultOf({ kind: 'route', record: content.line } as any)).toBeNull();
    for (const waypoint of content.waypoints)
      markerFields.parse({ ...waypoint, name: waypoint.name ?? 'Unnamed' });
  }
  expect(accepted).toBeGreaterThan(1000);
  expect(accepted).toBeLessThan(9000);
});
