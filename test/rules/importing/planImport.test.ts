import { encodeManifest } from '../../../src/writers/manifest';
import { createLinkResolver } from '../../../src/rules/importing/listLinks';
import { buildCase, buildExhibit, buildIssue, buildWitness } from '../../builders/caseRecords';
import { importList } from '../../builders/exhibitLists';

const JOINT_LIST = 'Ex.,Title,Witness\nPX-1,Lease,Dana Lee\nDX-1,Invoice,Sam Ortiz';

const buildCaseWith = (...exhibits) => buildCase({ exhibits: exhibits.map(buildExhibit) });

describe('a first import', () => {
  test('rejects the later of two rows with one number', async () => {
    const { rejections } = await importList('Ex.,Title\nPX-1,Lease\npx 001,Invoice');
    expect(rejections).toEqual(['3: Number already used. Row 2 has it.']);
  });

  test('rejects what the form would refuse', async () => {
    const { rejections } = await importList('Ex.,Title,Bates\n1,Lease,HM400-350\n2,,');
    expect(rejections).toEqual(['2: Bates end must not be below Bates start.', '3: Title is required.']);
  });

  test('gives rows the next numbers when there is no number column', async () => {
    const { lines } = await importList('BegBates,Custodian\nHM001,Lee\nHM002,Lee', {
      caseData: buildCaseWith({ number: 7 }),
    });
    expect(lines).toEqual(['PX-8 HM001', 'PX-9 HM002']);
  });

  test('gives a bare number the default prefix', async () => {
    const caseData = buildCase({ details: { defaultPrefix: 'GX' } });
    expect((await importList('Ex.,Title\n4,Lease', { caseData })).lines).toEqual(['GX-4 Lease']);
  });

  test.each([
    [['JX-007', 'JX-120'], { style: 'numbers', padding: 3, firstNumber: 1 }],
    [['JX-503', 'JX-504'], { padding: 1, firstNumber: 501 }],
    [['JX-1', 'JX-002'], { style: 'numbers', padding: 1 }],
    [['JX-Z', 'JX-AA', 'JX-AB'], { style: 'letters' }],
    [['JX-Z', 'JX-AA', 'JX-BB'], { style: 'repeatedLetters' }],
    [['JX-001', 'JX-1'], { padding: 3 }],
  ])('takes a new series’ style from the accepted rows of %j', async (labels, expectedStyle) => {
    const { nextCase } = await importList(`Ex.,Title\n${labels.map((label) => `${label},Lease`).join('\n')}`);
    expect(nextCase.numberSeries).toMatchObject([{ prefix: 'JX', ...expectedStyle }]);
  });

  test('keeps the style of a series that has exhibits', async () => {
    const { lines } = await importList('Ex.,Title\nPX-002,Lease', { caseData: buildCaseWith({ number: 1 }) });
    expect(lines).toEqual(['PX-2 Lease']);
  });

  test('gives an unrecognized confidentiality the highest level, and says so', async () => {
    const { exhibits, warnings } = await importList('Title,Confidentiality\nLease,Restricted');
    expect(exhibits[0].confidentiality).toBe('attorneysEyesOnly');
    expect(warnings).toEqual([expect.stringContaining('“Restricted” isn’t recognized')]);
  });

  test('reads a tick as its heading', async () => {
    const { exhibits } = await importList(
      'Title,Confidential?,AEO,Expect to Offer,May Offer\nLease,Yes,No,,X',
    );
    expect(exhibits[0]).toMatchObject({ confidentiality: 'confidential', plannedUse: 'may' });
  });

  test('reads the fields of a court list', async () => {
    const witness = buildWitness({ name: 'Dana Lee' });
    const { exhibits } = await importList(
      'Title,Neutral Description,Offering Party,Use,Sponsor,Objection\nBad lease,Lease,Def.,Impeachment,D. Lee,FRE 802',
      { caseData: buildCase({ witnesses: [witness] }) },
    );
    expect(exhibits[0]).toMatchObject({
      neutralDescription: 'Lease',
      offeringParty: 'defendant',
      plannedUse: 'impeachmentOnly',
      sponsorWitnessId: witness.id,
      servedObjection: 'FRE 802',
    });
  });

  test.each([
    ['Lee, Dana M.', 'Dana Lee', true],
    ['Dr. Lee', 'Dana Lee, M.D.', true],
    ['Dana Lee, Jr.', 'Dana Lee', false],
    ['Omar Lee', 'Lee', false],
  ])('the sponsor "%s" is the witness "%s": %s', (typedName, name, expected) => {
    const witness = buildWitness({ name });
    const { resolveWitness } = createLinkResolver(buildCase({ witnesses: [witness] }), () => 'new');
    expect(resolveWitness(typedName) === witness.id).toBe(expected);
  });

  test('a surname becomes ambiguous once the list adds a second witness with it', () => {
    const { resolveWitness } = createLinkResolver(buildCase({ witnesses: [buildWitness()] }), () => 'new');
    resolveWitness('Lee');
    resolveWitness('Omar Lee');
    expect(resolveWitness('Lee')).toBeNull();
  });

  test('adds the issues and witnesses of accepted rows only', async () => {
    const { nextCase } = await importList(
      'Ex.,Title,Issues,Witness\n1,Lease,breach; Notice,Dana Lee\n2,,Fraud,Sam Ortiz',
      { caseData: buildCase({ issues: [buildIssue()] }) },
    );
    expect(nextCase).toMatchObject({
      issues: [{ code: 'Breach' }, { code: 'Notice' }],
      witnesses: [{ name: 'Dana Lee' }],
    });
  });

  test.each([
    ['plaintiff', ['ours', 'opposing']],
    ['defendant', ['opposing', 'ours']],
    [null, ['neutral', 'neutral']],
  ])('when our side is %s, the sponsors of PX-1 and DX-1 are %j', async (ourSide, expectedSides) => {
    const { nextCase } = await importList(JOINT_LIST, { caseData: buildCase({ details: { ourSide } }) });
    expect(nextCase.witnesses.map(({ side }) => side)).toEqual(expectedSides);
  });

  test('links our exhibits, and not the other side’s, to their sponsors', async () => {
    const { nextCase } = await importList(JOINT_LIST, {
      caseData: buildCase({ details: { ourSide: 'plaintiff' } }),
    });
    expect(nextCase.witnesses.map(({ exhibitIds }) => exhibitIds)).toEqual([[nextCase.exhibits[0].id], []]);
  });

  test('takes the order of day and month from the column', async () => {
    const { exhibits } = await importList('Title,Date\nLease,3/4/2023\nInvoice,14/4/2023');
    expect(exhibits[0].date).toBe('2023-04-03');
  });

  test('offers the date order when the column does not prove one', async () => {
    const { plan } = await importList('Title,Date\nLease,3/4/2023');
    expect(plan.relevantOptions.dateOrder).toBe(true);
  });
});

describe('a second import', () => {
  test.each([
    ['numbers', 'Ex.,Title,Issues,Witness,Status\n001,Lease,Breach,Dana Lee,Admitted\n002,Invoice,,,'],
    ['Bates numbers', 'Bates,Title\nHM001,Lease\nHM001,Rider'],
    ['titles alone', 'Title,Custodian\nEmail,Lee\nEmail,Ortiz'],
  ])('of a list with %s changes nothing', async (_key, text) => {
    const { nextCase: caseData } = await importList(text);
    expect((await importList(text, { caseData })).nextCase).toBe(caseData);
  });

  test('changes only the cells that have a value', async () => {
    const caseData = buildCaseWith({ custodian: 'Lee', foundationNotes: 'Signed', source: 'Acme' });
    const { exhibits } = await importList('Ex.,Custodian,Notes\n1,Ortiz,', { caseData });
    expect(exhibits).toEqual([{ ...caseData.exhibits[0], custodian: 'Ortiz' }]);
  });

  test('adds to a note without losing what was typed', async () => {
    const caseData = buildCaseWith({ foundationNotes: 'Lee signed it.' });
    const { exhibits } = await importList('Ex.,Notes\n1,Need a clean copy', { caseData });
    expect(exhibits[0].foundationNotes).toBe('Lee signed it.\nNeed a clean copy');
  });

  test.each([
    [false, 'attorneysEyesOnly'],
    [true, 'none'],
  ])('with lowering allowed %s leaves the level at %s', async (allowsLowerConfidentiality, expectedLevel) => {
    const caseData = buildCaseWith({ confidentiality: 'attorneysEyesOnly' });
    const { exhibits } = await importList('Ex.,Confidentiality\n1,Public', {
      caseData,
      allowsLowerConfidentiality,
    });
    expect(exhibits[0].confidentiality).toBe(expectedLevel);
  });

  test('does not clear a ruling', async () => {
    const { exhibits } = await importList('Ex.,Status\n1,Ready', {
      caseData: buildCaseWith({ status: 'admitted' }),
    });
    expect(exhibits[0].status).toBe('admitted');
  });

  test('matches by Bates start when no exhibit has the row’s number', async () => {
    const { lines } = await importList('Ex.,Title,Bates\n9,Lease,hm-1', {
      caseData: buildCaseWith({ batesStart: 'HM001' }),
    });
    expect(lines).toEqual(['PX-1 Lease']);
  });

  test.each(['DX-9', 'PX-1A'])('adds %s beside the exhibit with the same Bates start', async (label) => {
    const { outcomes } = await importList(`Ex.,Title,Bates\n${label},Lease,HM001`, {
      caseData: buildCaseWith({ batesStart: 'HM001' }),
    });
    expect(outcomes).toEqual(['new']);
  });

  test('rejects a row whose number has since gone to another document', async () => {
    const caseData = buildCaseWith(
      { title: 'Invoice' },
      { number: 2, title: 'Lease', formerLabels: ['PX-1'] },
    );
    const { rejections } = await importList('Ex.,Title\n1,Lease', { caseData });
    expect(rejections).toEqual(['2: In the binder this document is PX-2, and PX-1 is another.']);
  });

  test('does not write "[withheld]" over real text', async () => {
    const { outcomes } = await importList('Ex.,Source\n1,[withheld]', {
      caseData: buildCaseWith({ source: 'Acme' }),
    });
    expect(outcomes).toEqual(['unchanged']);
  });
});

test('the CSV manifest imports back to the same exhibits', async () => {
  const issues = [buildIssue({ code: 'Damages, punitive' }), buildIssue({ code: '=Notice' })];
  const exhibits = [
    {
      label: 'PX-001',
      title: 'Total',
      batesStart: 'HM-100-105',
      custodian: '-Lee',
      issueIds: [issues[0].id],
    },
    {
      label: 'PX-001A',
      suffix: 'A',
      title: 'Title',
      confidentiality: 'attorneysEyesOnly',
      issueIds: issues.map(({ id }) => id),
    },
    {
      label: 'PX-002.1',
      number: 2,
      suffix: '.1',
      title: 'Nguyễn\nlease',
      batesStart: 'A9',
      batesEnd: '12',
      status: 'excluded',
    },
    {
      prefix: 'DX',
      number: 28,
      label: 'DX-AB',
      title: '=SUM(A1), "net"',
      status: 'needsFoundation',
      source: 'N/A',
      batesStart: '000120',
      custodian: '="007"',
    },
  ].map(buildExhibit);
  const manifest = encodeManifest(buildCase({ issues, exhibits }));
  const { nextCase } = await importList(manifest);
  const omitIds = ({ id, issueIds, ...fields }) => fields;
  expect(nextCase.exhibits.map(omitIds)).toEqual(exhibits.map(omitIds));
  expect(encodeManifest(nextCase)).toEqual(manifest);
});
