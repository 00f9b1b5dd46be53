import type { Clip } from '../../src/types/clip';
import type { Designation } from '../../src/types/designation';

export interface SampleExchange {
  question: string;
  answer: string;
  clip?: Pick<Clip, 'id' | 'issueIds'> & Partial<Clip>;
  designation?: Partial<Designation>;
}

export interface SampleDeposition {
  name: string;
  date: string;
  witnessId: string;
  firstPage: number;
  exchanges: SampleExchange[];
}

export const SAMPLE_DEPOSITIONS: SampleDeposition[] = [
  {
    name: 'Lee Dep.',
    date: '2025-10-08',
    witnessId: 'lee',
    firstPage: 44,
    exchanges: [
      {
        question: 'Ms. Lee, what was your job at Penrose in the summer of 2024?',
        answer:
          'Vice president of fleet operations. I had about two hundred trailers, sixty of them refrigerated.',
      },
      { question: 'I am handing you Exhibit 2. Is that your signature on the last page?', answer: 'It is.' },
      {
        question: 'You understood that every Harbor Mill load had to stay at or below zero degrees?',
        answer: 'Yes. That was the whole point of the contract.',
        clip: { id: 'lee-limit', issueIds: ['breach'] },
      },
      {
        question: 'Who decided when a trailer came out of service?',
        answer: 'The shop made a recommendation. Anything over twenty-five hundred dollars came to me.',
      },
      {
        question: 'Did the shop make a recommendation about trailer R-4417?',
        answer: 'Mr. Okafor thought the compressor should be looked at.',
      },
      { question: 'Looked at, or replaced?', answer: 'I believe he said replaced.' },
      {
        question: 'So on June 27 you knew that the compressor was failing?',
        answer: 'I knew it had thrown a code three times. I made the call to keep it running until August.',
        clip: {
          id: 'lee-knew',
          issueIds: ['notice', 'breach'],
          note: 'Use if she denies knowing before the load.',
        },
      },
      {
        question: 'Did you tell anyone at Harbor Mill?',
        answer: 'We do not share maintenance records with customers.',
      },
      {
        question: 'The alarm reached your dispatch office at 4:06 on Saturday morning. Who was on duty?',
        answer: 'We had moved to an answering service on weekends.',
      },
      {
        question: 'Did Penrose notify Harbor Mill within two hours?',
        answer: 'No. Nobody saw the alarm until Sunday evening.',
        clip: { id: 'lee-alarm', issueIds: ['breach'] },
      },
      {
        question: 'And on Sunday evening, did anyone call?',
        answer: 'The driver got the unit restarted and we thought the load would pull back down.',
      },
      { question: 'That is a no?', answer: 'That is a no.' },
    ],
  },
  {
    name: 'Webb Dep.',
    date: '2025-11-19',
    witnessId: 'webb',
    firstPage: 16,
    exchanges: [
      {
        question: 'Mr. Webb, where do you work?',
        answer: 'I have run receiving at the Valley Grocers warehouse in Sacramento for eleven years.',
        designation: {},
      },
      {
        question: 'What did you see when the doors were opened on July 15?',
        answer:
          'Juice running out of the back of the trailer. The bottom cases had collapsed and the berries had refrozen into blocks.',
        clip: { id: 'webb-doors', issueIds: ['causation', 'damages'] },
        designation: {},
      },
      {
        question: 'Do you know why that happened?',
        answer: 'One of my loaders heard that Penrose never fixes anything.',
        designation: { objection: 'Hearsay', response: 'Offered for notice.', ruling: 'sustained' },
      },
      {
        question: 'You did not open every pallet, did you?',
        answer: 'No. We probed six of the twenty-two.',
        designation: { party: 'defendant', kind: 'counter' },
      },
      {
        question: 'Could any part of the load have been sold?',
        answer: 'Not by us and not by anybody. I rejected all of it.',
        clip: { id: 'webb-rejected', issueIds: ['damages'] },
        designation: { objection: 'Lay opinion', response: 'Based on his own inspection.' },
      },
    ],
  },
];
