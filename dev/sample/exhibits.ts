import type { Exhibit } from '../../src/types/exhibit';
import palletsPicture from './pictures/pallets.jpg';
import chartPicture from './pictures/temperature-chart.jpg';
import trailerPicture from './pictures/trailer.jpg';

export interface SampleExhibit extends Partial<Exhibit> {
  /** In lower case, this is also the id that other sample records link. */
  label: string;
  title: string;
  /** The paragraphs of each page of a generated PDF. */
  pages?: string[][];
  pictureAsset?: number;
}

export const SAMPLE_EXHIBITS: SampleExhibit[] = [
  {
    label: 'PX-1',
    title: 'Master Transportation Agreement',
    date: '2023-03-14',
    status: 'ready',
    description: 'Three-year carriage contract. Section 4.2 sets the 0°F limit.',
    batesStart: 'HM000001',
    batesEnd: 'HM000003',
    source: 'Client files',
    custodian: 'Inés Peña',
    issueIds: ['breach', 'notice'],
    authNotes: 'Authenticity stipulated in the pretrial order.',
    foundationNotes: 'Peña negotiated and signed it.',
    depositionNumbers: 'Lee Dep. Ex. 2',
    neutralDescription: 'Agreement dated March 14, 2023',
    sponsorWitnessId: 'pena',
    pages: [
      [
        'This Agreement is made on March 14, 2023 between Harbor Mill Foods, Inc. ("Shipper") and Penrose Freight Lines, LLC ("Carrier").',
        '1. Services. Carrier shall transport frozen fruit from Salem, Oregon to the destinations named in each bill of lading.',
        '2. Term. This Agreement runs for three years.',
        '3. Rates. Shipper shall pay the rates in Schedule A within thirty days of delivery.',
      ],
      [
        '4.1 Equipment. Carrier shall furnish refrigerated trailers in good repair.',
        '4.2 Temperature. Carrier shall keep each load at or below 0°F at all times from pickup to delivery.',
        '4.3 Alarms. Carrier shall notify Shipper within two hours of any temperature alarm.',
        '5. Liability. Carrier is liable for the full invoice value of goods lost or damaged in its custody.',
      ],
      [
        '6. Claims. Shipper shall give written notice of a claim within thirty days of delivery.',
        'Signed for Shipper: Inés Peña, Chief Operating Officer',
        'Signed for Carrier: Dana Lee, Vice President of Fleet Operations',
      ],
    ],
  },
  {
    label: 'PX-2',
    title: 'Bill of lading 88214',
    date: '2024-07-12',
    status: 'ready',
    description: 'Signed clean at pickup.',
    batesStart: 'HM000044',
    source: 'Client files',
    custodian: 'Inés Peña',
    issueIds: ['breach'],
    foundationNotes: 'Business record.',
    sponsorWitnessId: 'pena',
    pages: [
      [
        'Trailer R-4417. Salem, Oregon to Sacramento, California.',
        '22 pallets of frozen organic blueberries, 41,800 lb. KEEP AT OR BELOW 0°F.',
        'Product temperature at loading: -9°F. Received in good order by the driver, R. Castellano.',
      ],
    ],
  },
  {
    label: 'PX-3',
    title: 'Email deferring the compressor repair',
    date: '2024-06-27',
    status: 'ready',
    description: 'From Dana Lee to Tunde Okafor, June 27, 2024.',
    batesStart: 'PF001207',
    source: 'Penrose production, volume 2',
    custodian: 'Dana Lee',
    issueIds: ['breach', 'notice'],
    authNotes: 'Lee identified it at deposition.',
    foundationNotes: 'Statement of a party opponent.',
    depositionNumbers: 'Lee Dep. Ex. 7',
    neutralDescription: 'Email from D. Lee to T. Okafor',
    sponsorWitnessId: 'lee',
    servedObjection: '403',
    objectionResponses: [
      { objection: 'Hearsay', response: 'Written by an officer of Penrose about her own job.' },
    ],
    pages: [
      [
        'From: Dana Lee. To: Tunde Okafor. Sent: June 27, 2024, 4:52 PM. Subject: RE: R-4417 compressor.',
        'Tunde, we cannot pull a reefer in berry season. Clear the code and keep it rolling. We will book the repair in August.',
        'Dana',
      ],
    ],
  },
  {
    label: 'PX-4',
    title: 'Temperature chart for trailer R-4417',
    date: '2024-07-15',
    status: 'ready',
    description: 'Logger readings, July 12 to 15, 2024.',
    source: 'Expert',
    custodian: 'Linh Nguyễn',
    issueIds: ['breach', 'causation'],
    foundationNotes: 'Summary of the logger download.',
    sponsorWitnessId: 'nguyen',
    pictureAsset: chartPicture,
    custodyEntries: [
      {
        date: '2024-07-18',
        from: 'Penrose yard, Stockton',
        to: 'Linh Nguyễn',
        note: 'Logger removed and sealed, tag 0931.',
      },
      { date: '2024-08-02', from: 'Linh Nguyễn', to: 'Firm evidence room', note: 'Resealed after download.' },
    ],
  },
  {
    label: 'PX-5',
    title: 'Photograph of the trailer at Dock 4',
    date: '2024-07-15',
    status: 'ready',
    description: 'Taken on arrival in Sacramento.',
    batesStart: 'VG000012',
    source: 'Valley Grocers subpoena',
    custodian: 'Marcus Webb',
    issueIds: ['causation'],
    foundationNotes: 'Webb took it on arrival.',
    sponsorWitnessId: 'webb',
    pictureAsset: trailerPicture,
  },
  {
    label: 'PX-5A',
    title: 'Photograph of the rejected pallets',
    date: '2024-07-15',
    status: 'needsFoundation',
    batesStart: 'VG000013',
    source: 'Valley Grocers subpoena',
    custodian: 'Marcus Webb',
    issueIds: ['damages'],
    pictureAsset: palletsPicture,
    flag: { open: true, text: 'Confirm who took this one.' },
  },
  {
    label: 'PX-6',
    title: 'Notice of claim',
    date: '2024-07-22',
    status: 'ready',
    batesStart: 'HM000102',
    source: 'Client files',
    custodian: 'Inés Peña',
    issueIds: ['notice', 'damages'],
    foundationNotes: 'Peña wrote and mailed it.',
    sponsorWitnessId: 'pena',
    pages: [
      [
        'July 22, 2024. By certified mail to Penrose Freight Lines, LLC.',
        'Under section 6 of our Agreement, Harbor Mill claims $186,010 for the load rejected in Sacramento on July 15.',
        'Inés Peña, Chief Operating Officer',
      ],
    ],
  },
  {
    label: 'PX-7',
    title: 'Customer margin analysis',
    date: '2025-01-31',
    status: 'ready',
    confidentiality: 'attorneysEyesOnly',
    description: 'Lost profit on the Valley Grocers account.',
    batesStart: 'HM000310',
    source: 'Client files',
    custodian: 'Łukasz Nowak',
    issueIds: ['damages'],
    foundationNotes: 'Prepared from the general ledger.',
    neutralDescription: 'Financial analysis',
    sponsorWitnessId: 'nowak',
    pages: [
      [
        'Valley Grocers account, fiscal 2022 to 2024.',
        'Average annual sales: $2,140,000. Contribution margin: 19.5 percent.',
        'Lost profit for the remaining term: $625,950.',
      ],
    ],
  },
  {
    label: 'PX-8',
    title: 'Fleet maintenance budget review',
    date: '2024-05-06',
    status: 'needsFoundation',
    confidentiality: 'confidential',
    plannedUse: 'may',
    batesStart: 'PF002215',
    source: 'Penrose production, volume 3',
    custodian: 'Dana Lee',
    issueIds: ['notice'],
    pages: [
      [
        'Refrigeration repairs are 31 percent over budget.',
        'All work over $2,500 now needs the approval of Fleet Operations.',
      ],
    ],
  },
  {
    label: 'PX-9',
    title: 'Driver’s text messages',
    status: 'draft',
    plannedUse: 'impeachmentOnly',
    source: 'Castellano subpoena',
    issueIds: ['breach'],
  },
  {
    label: 'PX-10',
    title: 'Trade article on reefer failures',
    date: '2022-09-01',
    status: 'withdrawn',
    plannedUse: 'may',
    source: 'Public',
  },
  {
    label: 'DX-101',
    title: 'Rate confirmation',
    date: '2024-07-10',
    status: 'ready',
    offeringParty: 'defendant',
    batesStart: 'PF000031',
    source: 'Penrose production, volume 1',
    custodian: 'Dana Lee',
    issueIds: ['damages'],
    pages: [
      [
        'Load 88214. Line haul: $2,950.',
        'Released value: $0.50 per pound unless otherwise agreed in writing.',
      ],
    ],
  },
];
