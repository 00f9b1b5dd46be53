import { matchHeading } from '../../../src/readers/exhibitList/headings';
import { importList } from '../../builders/exhibitLists';

test.each([
  ['Ex. No.', 'number'],
  ['Trial Exhibit #', 'number'],
  ['EXHIBIT_NUMBER', 'number'],
  ['PLF. NO.', 'plaintiffNumber'],
  ['Gov’t Ex.', 'plaintiffNumber'],
  ['Defendant’s Exhibit No.', 'defendantNumber'],
  ['Depo. Ex. No.', 'depositionNumbers'],
  ['BegBates', 'batesStart'],
  ['PRODBEG', 'batesStart'],
  ['Bates No(s). (if any)', 'batesStart'],
  ['Control Number', 'batesStart'],
  ['Ending Bates No.', 'batesEnd'],
  ['Bates (End)', 'batesEnd'],
  ['Production::End Bates', 'batesEnd'],
  ['ENDDOC#', 'batesEnd'],
  ['Email Subject', 'title'],
  ['DOCDATE', 'date'],
  ['Date Offered', 'rulingDate'],
  ['Sponsoring Witness', 'sponsorWitnessId'],
  ['Defendant’s Objection(s)', 'servedObjection'],
  ['Offered By', 'offeringParty'],
  ['BegAttach Bates', null],
  ['Response to Objection', null],
  ['Case No.', null],
])('reads the heading %s as %s', (heading, expectedField) => {
  expect(matchHeading(heading).field).toBe(expectedField);
});

test.each([
  ['title rows', 'Smith v. Acme\nCase No.,1:23-cv-4\nExhibits\n\nEx.,Description\n1,Lease\n2,Invoice'],
  ['a repeated header', 'Ex.,Description\n1,Lease\nPage 1 of 2\nEx.,Description\n2,Invoice'],
  ['section rows', 'Ex.,Description\nContracts\n1,Lease\nBilling records,\n2,Invoice'],
  ['a total row', 'Title,Pages\nLease,3\nInvoice,4\nTotal,7'],
  ['a row counter beside the numbers', '#,Exhibit No.,Title\n7,1,Lease\n8,2,Invoice'],
  ['an empty number column', 'Ex. No.,Title\n,Lease\n,Invoice'],
  ['titles under the heading Exhibit', 'No.,Exhibit\n1,Lease\n2,Invoice'],
  ['numbers under no heading', ',Description\n1,Lease\n2,Invoice'],
  ['titles under an unknown heading', 'Exhibit,What it is\n1,Lease\n2,Invoice'],
  ['empty columns at the left', ',,Ex.,Title\n,,1,Lease\n,,2,Invoice'],
  ['a lone column', 'Description\nLease\nInvoice'],
  ['no header', 'PX-1\tLease\nPX-2\tInvoice'],
  ['numbered lines', 'Exhibit 1: Lease\nExhibit 2 - Invoice'],
  ['a second header in another order', 'Ex.,Title\n1,Lease\nTitle,Ex.\nInvoice,2'],
  ['a title that falls back to the file name', 'Subject,File Name,Custodian\nLease,a.msg,Lee\n,Invoice,Lee'],
])('reads a list with %s', async (_layout, text) => {
  expect(await importList(text)).toMatchObject({ lines: ['PX-1 Lease', 'PX-2 Invoice'], rejections: [] });
});

describe('a court form with a number column for each party', () => {
  const COURT_FORM = [
    'PRESIDING JUDGE,,,PLAINTIFF’S ATTORNEY,,DEFENDANT’S ATTORNEY',
    'PLF.,DEF.,DATE,MARKED,ADMITTED,DESCRIPTION OF EXHIBITS* AND WITNESSES',
    'NO.,NO.,OFFERED,,,',
    ',,2/16/2027,,,Dana Lee sworn',
    '1,,2/16/2027,X,X,Lease',
    ',A,2/17/2027,X,,Invoice',
    '* Note where any exhibit is held.',
  ].join('\n');

  test('gives each party its series', async () => {
    expect((await importList(COURT_FORM)).lines).toEqual(['PX-1 Lease', 'DX-A Invoice']);
  });

  test('rejects a witness line, which has no number', async () => {
    expect((await importList(COURT_FORM)).rejections).toEqual(['4: No exhibit number.']);
  });

  test('takes the date offered for the ruling and not for the document', async () => {
    const { nextCase } = await importList(COURT_FORM);
    expect(nextCase.exhibits).toMatchObject([
      { status: 'admitted', date: null },
      { status: 'draft', date: null },
    ]);
    expect(nextCase.recordEntries).toMatchObject([{ kind: 'admitted', date: '2027-02-16' }]);
  });
});

test.each([
  ['below', 'Ex.,Title,Bates,,Custodian\n,,Begin,End,\n1,Lease,HM001,HM004,Lee'],
  ['above', ',,Bates,,\nEx.,Title,Begin,End,Custodian\n1,Lease,HM001,HM004,Lee'],
])('reads a grouped heading with its second row %s', async (_position, text) => {
  expect((await importList(text)).exhibits).toMatchObject([
    { batesStart: 'HM001', batesEnd: 'HM004', custodian: 'Lee' },
  ]);
});

test.each([
  ['its section', 'No.,Title\nDefendant’s Exhibits\n4,Lease', 'DX-4 Lease'],
  ['its heading', 'DTX No.,Title\n4,Lease', 'DTX-4 Lease'],
  ['a prefix column', 'Prefix,Number,Title\nJX,4,Lease', 'JX-4 Lease'],
  ['the party in its cell', 'No.,Title\nDef. Ex. 4,Lease', 'DX-4 Lease'],
])('takes a number’s prefix from %s', async (_source, text, expectedLine) => {
  expect((await importList(text)).lines).toEqual([expectedLine]);
});

test('reads hyphenated sub-exhibits, and rejects a range', async () => {
  const { lines, rejections } = await importList('No.,Title\n3-1,Front\n3-2,Back\n4-9,Reserved');
  expect(lines).toEqual(['PX-3.1 Front', 'PX-3.2 Back']);
  expect(rejections).toEqual([expect.stringContaining('4: “4-9” isn’t one exhibit number')]);
});

test('keeps an exhibit whose title starts with Total', async () => {
  expect((await importList('Title,Custodian\nTotal sales by region,Lee')).lines).toEqual([
    'PX-1 Total sales by region',
  ]);
});

test('reads B-1 as a sub-exhibit in a list of letters', async () => {
  const { lines } = await importList('Ex.,Title\nB,Lease\nB-1,Rider', { barePrefix: 'DX' });
  expect(lines).toEqual(['DX-B Lease', 'DX-B.1 Rider']);
});

test.each(['1', 'A'])(
  'gives each party of a party column its series when the second starts at %s',
  async (ordinal) => {
    const { lines } = await importList(`Party,No.,Title\nPlaintiff,1,Lease\nDefendant,${ordinal},Invoice`);
    expect(lines).toEqual(['PX-1 Lease', `DX-${ordinal} Invoice`]);
  },
);

test('keeps the numbers of a first column whose heading it does not know', async () => {
  expect((await importList('Ref,Title,Custodian\n4,Lease,Lee\n9,Invoice,Lee')).lines).toEqual([
    'PX-4 Lease',
    'PX-9 Invoice',
  ]);
});

test('finds a confidentiality column by its values', async () => {
  const { exhibits } = await importList('Ex.,Title,Legend\n1,Lease,CONFIDENTIAL');
  expect(exhibits[0].confidentiality).toBe('confidential');
});
