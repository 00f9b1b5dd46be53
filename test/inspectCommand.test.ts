import { utils, write } from '@e965/xlsx';
import { execSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'casebound-'));
afterAll(() => rmSync(directory, { recursive: true }));

// Node resolves the zip library differently from Metro and Jest, so only a real run covers it.
test('the inspect command reads a zipped Office file', () => {
  const filePath = path.join(directory, 'list.xlsx');
  const sheet = utils.json_to_sheet([{ Number: 'PX-1', Title: 'Lease' }]);
  writeFileSync(filePath, write(utils.book_new(sheet), { type: 'buffer' }));
  const output = execSync(`npm run -s inspect -- exhibit-list "${filePath}"`, { encoding: 'utf8' });
  expect(JSON.parse(output).exhibits).toMatchObject([{ number: 'PX-1', title: 'Lease' }]);
});
