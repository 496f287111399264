import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { router } from 'expo-router';
import fc from 'fast-check';

import { createFilledPhone, readAllRows } from '../builders/buildBackup';
import { renderApp, runOutsideUi } from '../renderApp';
import { expectUsableScreen } from './screenState';

const RANDOM_LINK_COUNT = 2;
const PARAMETER_NAMES = [
  'id',
  'kind',
  'lessonId',
  'mode',
  'trim',
  'horseId',
  'instructorId',
  'disciplineId',
  'fromDate',
  'toDate',
];
const HUGE_VALUE = 'x'.repeat(5000);

/** As in `/ride/[id]/map`. */
const ROUTE_PATTERNS = readdirSync(join(__dirname, '../../src/app'), { recursive: true, encoding: 'utf8' })
  .filter((path) => path.endsWith('.tsx') && !path.includes('_layout'))
  .map((path) => `/${path.replaceAll('\\', '/').replace(/\(tabs\)\/|\/?index\.tsx$|\.tsx$/g, '')}`);

/** Percent-encoded, where the encoding is not itself the fault. */
const malformedValues = fc.oneof(
  fc.constantFrom(
    '%',
    '%E0%A4%A',
    '%00',
    '%20',
    '%2F',
    '%25',
    'null',
    'NaN',
    '-1',
    '__proto__',
    'constructor',
  ),
  fc.constantFrom('0000-01-01', '9999-12-31', '2027-02-30', "'%20OR%201=1--"),
  fc.string({ unit: 'binary', minLength: 1 }).map(encodeURIComponent),
);

function buildQuery(getValues: (name: string) => string[]) {
  return PARAMETER_NAMES.flatMap((name) => getValues(name).map((value) => `${name}=${value}`)).join('&');
}

beforeEach(() => {
  // expo-router warns of each query parameter that has the name of a path segment.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

test.each(ROUTE_PATTERNS)('any link to %s opens a usable screen and changes no data', async (pattern) => {
  const phone = await createFilledPhone();
  const idsBySection: Record<string, string> = { ride: 'second-ride', lesson: phone.lessonId };
  const validId = idsBySection[pattern.split('/')[1]] ?? phone.horseId;
  const validPath = pattern.replace('[id]', validId).replace('[kind]', 'horse');
  const seed = ROUTE_PATTERNS.indexOf(pattern);
  const valueLists = fc.sample(
    fc.array(malformedValues, { minLength: PARAMETER_NAMES.length, maxLength: PARAMETER_NAMES.length }),
    { seed, numRuns: RANDOM_LINK_COUNT },
  );
  const links = [
    `${validPath}?${buildQuery(() => [phone.lessonId, phone.horseId])}`,
    `${validPath}?${buildQuery(() => [''])}`,
    `${pattern.replace('[id]', HUGE_VALUE).replace('[kind]', 'horse')}?${buildQuery(() => [HUGE_VALUE])}`,
    ...valueLists.map((values, linkIndex) => {
      const path = linkIndex === 0 ? validPath : pattern.replace(/\[\w+\]/g, values[0]);
      return `${path}?${buildQuery((name) => [values[PARAMETER_NAMES.indexOf(name)]])}`;
    }),
  ];
  const initialRows = readAllRows(phone);
  await renderApp(phone, { initialUrl: links.pop() });
  expectUsableScreen();

  for (const link of links) {
    await runOutsideUi(() => router.replace(link));

    expectUsableScreen();
  }

  expect(phone.logger.entries).toEqual([]);
  expect(readAllRows(phone)).toEqual(initialRows);
});
