import type {Editable} from '../rules/records';

type SampleEvent = [
  yearsAgo: number,
  monthAndDay: string,
  Editable<'event'>['type'],
  title: string,
  note?: string,
];
type SampleVisit = {
  yearsAgo: number;
  monthAndDay: string;
  notes: string;
  fate: number;
};

export type SampleClient = {
  name: string | null;
  age?: number;
  skin: string;
  contextNotes?: string;
  visits: SampleVisit[];
  events: SampleEvent[];
};

/** Made-up clients. Dates count back from this year, so the demo never ages. */
export const sampleClients: SampleClient[] = [
  {
    name: 'Asha Rao (sample)',
    age: 39,
    skin: '#d9a07c',
    contextNotes:
      'Architect in Pune. Comes before big decisions, usually with her sister.',
    visits: [
      {
        yearsAgo: 11,
        monthAndDay: '02-14',
        fate: 0.62,
        notes: 'First visit. Fate line ends at the head line.',
      },
      {
        yearsAgo: 8,
        monthAndDay: '06-09',
        fate: 0.74,
        notes: 'Fate line now crosses the head line.',
      },
      {
        yearsAgo: 3,
        monthAndDay: '01-04',
        fate: 0.88,
        notes: 'Heart line deeper on the right.',
      },
      {
        yearsAgo: 1,
        monthAndDay: '03-21',
        fate: 1,
        notes: 'Fate line reaches the mount.',
      },
    ],
    events: [
      [17, '', 'career', 'First job', 'Junior architect in Mumbai.'],
      [11, '04-22', 'marriage', 'Married'],
      [11, '09', 'relocation', 'Moved to Pune'],
      [8, '07-30', 'birth_of_child', 'Daughter born'],
      [6, '', 'loss', 'Father died', 'After a short illness.'],
      [3, '05', 'career', 'Opened her own studio', 'With two partners.'],
      [1, '08-12', 'health', 'Knee surgery', 'Walking again in six weeks.'],
      [1, '11', 'career', 'Won a civic project'],
      [-1, '06', 'relocation', 'Plans to move to Goa'],
    ],
  },
  {
    name: 'सुनील वर्मा (sample)',
    age: 58,
    skin: '#b57a55',
    contextNotes: 'Retired from the railways. Prefers Hindi.',
    visits: [
      {yearsAgo: 7, monthAndDay: '10-02', fate: 0.9, notes: ''},
      {
        yearsAgo: 2,
        monthAndDay: '10-19',
        fate: 0.95,
        notes: 'Little change in five years.',
      },
    ],
    events: [
      [35, '', 'career', 'Joined the railways'],
      [31, '02', 'marriage', 'Married'],
      [28, '', 'birth_of_child', 'Son born'],
      [4, '12', 'health', 'Bypass surgery'],
    ],
  },
  {
    name: 'Meenakshi Iyer (sample)',
    age: 27,
    skin: '#8d5a3b',
    visits: [
      {
        yearsAgo: 2,
        monthAndDay: '04-14',
        fate: 0.7,
        notes: 'Asked about study abroad.',
      },
    ],
    events: [[1, '09', 'relocation', 'Moved to Toronto']],
  },
  {
    name: null,
    skin: '#ecc0a0',
    visits: [{yearsAgo: 3, monthAndDay: '07-07', fate: 0.8, notes: ''}],
    events: [],
  },
];
