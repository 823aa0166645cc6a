import { DEFAULT_SWITCHES, type SchoolEvent } from '@kayoeru/contract/event';

export function anEvent(fields: Partial<SchoolEvent> = {}): SchoolEvent {
  return {
    id: 'talk',
    schoolId: 'tsukimi',
    school: { id: 'tsukimi', name: '月見坂女子中学校', shortName: '月見坂', fictional: true },
    title: '学校説明会',
    type: 'info_session',
    startsAt: '2037-05-23T10:00:00+09:00',
    endsAt: null,
    venue: null,
    audience: null,
    bookingOpensAt: null,
    bookingOpensText: null,
    bookingClosesAt: null,
    bookingUrl: null,
    capacityStatus: 'unknown',
    sourceUrl: null,
    sourceHash: '',
    checkedAt: null,
    updatedAt: '2037-05-01T00:00:00+09:00',
    pref: DEFAULT_SWITCHES,
    changes: [],
    ...fields,
  };
}
