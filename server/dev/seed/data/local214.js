// Fixed values for Local 214, the local of most test logins, so that tests can name them.
import accounts from '../../../../dev/accounts.json' with { type: 'json' };

export const LOCAL_214 = {
  streetAddress: '410 Foundry Street',
  officerNameByTitle: {
    'Business Manager': 'Ray Okafor',
    'Secretary-Treasurer': accounts.officer.fullName,
    President: 'Elena Cruz',
    'Vice President': 'Tom Becker',
    'Recording Secretary': 'Pat Nguyen',
    'Sergeant-at-Arms': 'Walt Kowalski',
  },
};

/** Each `paidMonthOffset` is the last paid month, relative to the current month. */
export const FIXED_MEMBER_BY_NUMBER = {
  2140018: { firstName: 'Mark', lastName: 'O’Brien', status: 'withdrawn', paidMonthOffset: -22 },
  2140077: { firstName: 'Leon', lastName: 'Marsh', status: 'retired', paidMonthOffset: -1 },
  2140146: {
    firstName: 'José',
    lastName: 'Martínez',
    status: 'active',
    paidMonthOffset: -1,
    pctCategory: 'full',
    classification: 'Journey worker',
    initiationDate: '2014-05-12',
    ssnLast4: '4821',
    phone: '(312) 555-0146',
    email: 'jose.martinez@mail.example',
  },
  2140266: { firstName: 'Mary', lastName: 'Tran', status: 'active', paidMonthOffset: 0 },
  2140290: { firstName: 'Owen', lastName: 'Martin', status: 'suspended', paidMonthOffset: -5 },
  2140381: { firstName: 'Ana', lastName: 'Marín', status: 'active', paidMonthOffset: 0 },
  2140455: { firstName: 'Marcus', lastName: 'Reed', status: 'active', paidMonthOffset: 0 },
  2140512: { firstName: 'Kim', lastName: 'Marshall', status: 'active', paidMonthOffset: 1 },
  2140633: { firstName: 'Rosa', lastName: 'Martínez', status: 'active', paidMonthOffset: 0 },
  2140702: { firstName: 'Maria', lastName: 'Silva', status: 'active', paidMonthOffset: -2 },
};
