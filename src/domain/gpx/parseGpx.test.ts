import { buildFix } from '../../../test/builders/buildFix';
import { buildGpx, buildGpxSegment } from '../../../test/builders/buildGpx';
import { GpxError } from './GpxError';
import { parseGpx } from './parseGpx';

const FIXES = [buildFix(), buildFix({ timestampMs: Date.UTC(2027, 5, 9, 9, 0, 5), offsetEastM: 8 })];
const CLEAN_GPX = buildGpx(`<name>Tom</name>${buildGpxSegment(FIXES)}`);

function getProblem(text) {
  try {
    parseGpx(text);
    return null;
  } catch (error) {
    if (!(error instanceof GpxError)) throw error;
    return error.problem;
  }
}

function parseFirstPoint(fields) {
  return parseGpx(buildGpx(buildGpxSegment(FIXES, () => fields)))[0].segments.flat()[0];
}

test.each([
  ['a byte-order mark', `\uFEFF${CLEAN_GPX}`],
  ['CRLF', CLEAN_GPX.replaceAll('\n', '\r\n')],
  ['comments', CLEAN_GPX.replaceAll('<time>', '<!-- <time>x</time> --><time><!-- UTC -->')],
  ['a comment after the root', `${CLEAN_GPX}<!-- end -->`],
  ['CDATA', CLEAN_GPX.replace(/<(time|name)>(.*?)</g, '<$1><![CDATA[$2]]><')],
  ['character references', CLEAN_GPX.replace('Tom', 'T&#111;m').replaceAll('lon="-', 'lon="&#x2d;')],
  ['a namespace prefix', CLEAN_GPX.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ['prefixed attributes', CLEAN_GPX.replace(/ (lat|lon)=/g, ' g:$1=')],
  ['upper-case attributes', CLEAN_GPX.replaceAll('lat=', 'LAT=').replaceAll('lon=', 'LON=')],
  ['another attribute order', CLEAN_GPX.replace(/(lat=".*?") (lon=".*?")/g, '$2\n$1')],
  ['single quotes', CLEAN_GPX.replaceAll('"', "'")],
  ['decimal commas', CLEAN_GPX.replaceAll('51.', '51,')],
  ['GPX 1.0', CLEAN_GPX.replace('version="1.1"', 'version="1.0"')],
  ['a link with content', CLEAN_GPX.replace('<trk>', '<trk><link href="a"><text>b</text></link>')],
  ['a DOCTYPE', CLEAN_GPX.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "b">]><gpx')],
])('reads the same track with %s', (_, text) => {
  expect(parseGpx(text)).toEqual(parseGpx(CLEAN_GPX));
});

test('decodes the predefined entities', () => {
  expect(parseGpx(CLEAN_GPX.replace('Tom', 'Tom &amp; &lt;Jerry&gt;'))[0].name).toBe('Tom & <Jerry>');
});

test.each(['Tom <!-- c -->and Jerry', 'Tom <![CDATA[and]]> Jerry'])('keeps the spaces in %s', (name) => {
  expect(parseGpx(CLEAN_GPX.replace('Tom', name))[0].name).toBe('Tom and Jerry');
});

test('does not expand entities that a DOCTYPE declares', () => {
  const text = CLEAN_GPX.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "&a;&a;">]><gpx').replace('Tom', '&a;');

  expect(parseGpx(text)[0].name).toBe('&a;');
});

test.each([
  ['GPX 1.0', '<speed>2.5</speed>'],
  ['Apple Health', '<extensions><speed>2.5</speed><course>80</course><hAcc>2</hAcc></extensions>'],
  [
    'Garmin',
    '<extensions><ns3:TrackPointExtension><ns3:speed>2.5</ns3:speed></ns3:TrackPointExtension></extensions>',
  ],
])('reads speed as %s writes it', (_, fields) => {
  expect(parseFirstPoint(fields).speedMps).toBe(2.5);
});

test.each([
  '<gpxtpx:TrackPointExtension><gpxtpx:hr>131</gpxtpx:hr></gpxtpx:TrackPointExtension>',
  '<gpxdata:hr>131.0</gpxdata:hr>',
  '<heartrate>131</heartrate>',
  '<hr>131</hr>',
])('reads heart rate from %s', (fields) => {
  expect(parseFirstPoint(`<extensions>${fields}</extensions>`).heartRateBpm).toBe(131);
});

test('ignores a heart rate of 0', () => {
  expect(parseFirstPoint('<hr>0</hr>').heartRateBpm).toBeNull();
});

test.each([
  ['empty', 'white space', ' \n'],
  ['notGpx', 'CSV', 'date,distance\n'],
  ['notGpx', 'TCX', '<TrainingCenterDatabase></TrainingCenterDatabase>'],
  ['utf16', 'UTF-16', Buffer.from(CLEAN_GPX, 'utf16le').toString()],
  ['malformed', 'a mismatched end tag', CLEAN_GPX.replace('</time>', '</ele>')],
  ['malformed', 'an unclosed style element', CLEAN_GPX.replace('</trk>', '<style></trk>')],
  ['malformed', 'an unclosed script element', CLEAN_GPX.replace('</trk>', '<script></trk>')],
  ['malformed', 'deep nesting', buildGpx(`${'<a>'.repeat(100_000)}${'</a>'.repeat(100_000)}`)],
  ['newerGpxVersion', 'GPX 2.0', CLEAN_GPX.replace('version="1.1"', 'version="2.0"')],
  ['newerAppVersion', 'extension version 2', buildGpx('<extensions><h:ridingLog version="2"/></extensions>')],
  ['malformed', 'an incomplete extension', buildGpx('<extensions><h:ridingLog version="1"/></extensions>')],
  ['plannedRoute', 'a route', '<gpx><rte><rtept lat="1" lon="1"/></rte></gpx>'],
  ['noTracks', 'waypoints', '<gpx><wpt lat="1" lon="1"/></gpx>'],
])('reports %s for %s', (expectedProblem, _, text) => {
  expect(getProblem(text)).toBe(expectedProblem);
});

test('reports truncation at every index inside the root element', () => {
  const problems = new Set();
  for (let length = CLEAN_GPX.indexOf('version="1.1"'); length < CLEAN_GPX.trim().length; length++) {
    problems.add(getProblem(CLEAN_GPX.slice(0, length)));
  }

  expect([...problems]).toEqual(['truncated']);
});
