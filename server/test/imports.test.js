import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { importFile, listImportKinds } from '../src/modules/imports/imports.service.js';
import { defineErrors } from '../src/shared/errors.js';
import { runCli } from './support/cli.js';
import { useTestServer } from './support/test-server.js';

const HEADER = 'id,operator,name,nameMy,dataMB,validityDays,priceMMK';
const ROW = 'test-1,MPT,Data 2,ဒေတာ 2,2000,7,1500';
const SAVED_PACK = { id: 'test-1', name: 'Data 2', name_my: 'ဒေတာ 2', price_mmk: '1500' };

const server = useTestServer();
let admin;

const importLines = (lines, query) => admin.importCsv('packs', lines.join('\n'), query);
const listErrors = async (lines) => (await importLines(lines)).body.errors;
const selectTestPacks = () =>
  server.queryRows(`select id, name, name_my, price_mmk from packs where id like 'test-%'`);

beforeAll(async () => {
  admin = await server.createStaffClient('admin');
});

beforeEach(() => server.queryRows(`delete from packs where id like 'test-%'`));

test.each([
  ['plain text', `${HEADER}\n${ROW}\n`],
  ['a byte-order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
  ['semicolons', `${HEADER}\n${ROW}`.replaceAll(',', ';')],
  ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
  ['quoted cells', `${HEADER}\n${ROW}`.replace(/[^,\n]+/g, '"$&"')],
  ['header case and spaces', `ID, Operator ,NAME,Name My,data_mb,Validity Days,Price MMK\n${ROW}`],
  ['empty rows', `\n,,,\n${HEADER}\n\n${ROW}\n,,,,,,\n`],
  ['empty trailing columns', `${HEADER},,\n${ROW},,`],
  ['Myanmar digits', `${HEADER}\n${ROW.replace('1500', '၁၅၀၀')}`],
  ['a thousands separator', `${HEADER}\n${ROW.replace('1500', '"1,500"')}`],
])('a file with %s gives the same row', async (_, file) => {
  const response = await admin.importCsv('packs', file);

  expect(response.body).toEqual({ importedCount: 1, isDryRun: false });
  expect(await selectTestPacks()).toEqual([SAVED_PACK]);
});

test('a repeated import updates the row with that key', async () => {
  await importLines([HEADER, ROW]);

  await importLines([HEADER, ROW.replace('1500', '1800')]);

  expect(await selectTestPacks()).toEqual([{ ...SAVED_PACK, price_mmk: '1800' }]);
});

test('a dry run counts the rows and saves none', async () => {
  const response = await importLines([HEADER, ROW], { dryRun: true });

  expect(response.body).toEqual({ importedCount: 1, isDryRun: true });
  expect(await selectTestPacks()).toEqual([]);
});

test('one invalid row saves none', async () => {
  const response = await importLines([HEADER, ROW, 'test-2,MPT,Data,ဒေတာ,2000,7,free']);

  expect(response.status).toBe(422);
  expect(await selectTestPacks()).toEqual([]);
});

test('each error names its spreadsheet row, column and value', async () => {
  const response = await importLines([
    HEADER,
    'test-1,MPT,"Two\nlines",ဒေတာ,2000,7,5.5',
    '',
    'test-2,MPT,,ဒေတာ,2000,7,1500',
  ]);

  expect(response.body.message.split('\n')).toEqual([
    'Nothing was imported.',
    'Row 2, column priceMMK: must be an integer, without a decimal part, received "5.5"',
    'Row 4, column name: must not be empty',
  ]);
});

test.each([
  [
    'a title above the header',
    ['Packs for January', '', HEADER, ROW],
    1,
    'header, which is in row 3',
  ],
  ['no header', [ROW], 1, 'no header was found'],
  ['no rows', [HEADER], 2, 'no row follows the header'],
  ['a misspelled column', [`${HEADER},isActiv`, ROW], 1, '"isActiv" is not a known column'],
  ['a repeated column', [`${HEADER},name`, ROW], 1, 'name occurs twice'],
  ['a missing column', [HEADER.replace(',priceMMK', '')], 1, 'priceMMK is missing'],
  ['a repeated key', [HEADER, ROW, ROW], 3, 'repeats the key of row 2'],
  ['an unquoted separator', [HEADER, ROW.replace('1500', '1,500')], 2, 'a cell has no column'],
  ['an unclosed quote', [HEADER, ROW, 'test-2,"MPT'], 3, 'quotation marks'],
  ['Burmese saved as "?"', [HEADER, ROW.replace('ဒေတာ', '????')], 2, 'wrong encoding'],
])('a file with %s is refused with that cause', async (_, lines, row, cause) => {
  expect(await listErrors(lines)).toMatchObject([{ row, message: expect.stringContaining(cause) }]);
});

test('a UTF-16 file is refused for its encoding', async () => {
  const file = Buffer.from(`\ufeff${HEADER}\n${ROW}`, 'utf16le');

  expect((await admin.importCsv('packs', file)).body.code).toBe('IMPORT_NOT_UTF8');
});

test('the errors stop at 50', async () => {
  const invalidRows = Array(500).fill(ROW.replace('1500', 'free'));

  expect(await listErrors([HEADER, ...invalidRows])).toHaveLength(50);
});

test('a file of many chunks keeps its Burmese text', async () => {
  const rows = Array.from({ length: 3000 }, (_, index) => ROW.replace('-1', `-${index}`));

  await importLines([HEADER, ...rows]);

  const names = (await selectTestPacks()).map((pack) => pack.name_my);
  expect(names).toEqual(Array(3000).fill('ဒေတာ 2'));
});

test('a row that saveRows refuses is named by its spreadsheet row', async () => {
  const { IN_USE } = defineErrors({ IN_USE: { status: 409, technical: 'is in use' } });
  const kind = {
    rowSchema: z.object({ id: z.string() }),
    keyField: 'id',
    saveRows: () => Promise.reject(IN_USE({ rowIndex: 1, column: 'id' })),
  };
  const context = { ...server.context, modules: [{ imports: { kind } }] };

  const importing = importFile(context, { kind: 'kind', file: Buffer.from('id\na\n\nb') });

  await expect(importing).rejects.toThrow('Row 4, column id: is in use');
});

test('the documented sample of every kind passes a dry run', async () => {
  for (const kind of listImportKinds(server.context.modules)) {
    const file = readFileSync(`../docs/imports/${kind}.csv`);

    const response = await admin.importCsv(kind, file, { dryRun: true });

    expect({ kind, ...response.body }).toEqual({
      kind,
      importedCount: expect.any(Number),
      isDryRun: true,
    });
  }
});

describe('the import command', () => {
  const runImport = (filePath) =>
    runCli({ ...server.env, INIT_CWD: '..' }, ['import', '--kind', 'packs', '--file', filePath]);

  test('reads a path relative to the directory in which npm was called', async () => {
    const { stdout } = await runImport('docs/imports/packs.csv');

    expect(stdout).toMatch(/^Imported \d+ rows of packs/);
  });

  test('prints the errors and exits with code 1', async () => {
    expect(await runImport('package.json')).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('Row 1: no header was found'),
    });
  });
});
