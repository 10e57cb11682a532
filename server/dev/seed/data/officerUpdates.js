/** By local number. `ageDays` is the number of days since the last action on the update. */
export const OFFICER_UPDATES_BY_LOCAL = {
  17: [
    {
      status: 'accepted',
      ageDays: 96,
      changeType: 'add',
      title: 'Trustee',
      personName: 'Gloria Whitfield',
      reason: 'The membership voted to add a second trustee.',
    },
  ],
  88: [
    {
      status: 'submitted',
      ageDays: 4,
      changeType: 'replace',
      title: 'President',
      personName: 'Yvonne Castellano',
      reason: 'Elected in a special election after the president retired.',
    },
  ],
  214: [
    {
      status: 'draft',
      ageDays: 2,
      changeType: 'replace',
      title: 'Recording Secretary',
      personName: 'Chris Dubois',
      reason: 'Pat is moving out of state. The executive board appointed Chris.',
    },
    {
      status: 'returned',
      ageDays: 6,
      changeType: 'replace',
      title: 'Sergeant-at-Arms',
      personName: 'Nadia Petrov',
      reason: 'Elected at the regular membership meeting.',
      returnComment: 'Use the installation date, not the election date.',
    },
    {
      status: 'accepted',
      ageDays: 70,
      changeType: 'replace',
      title: 'Trustee',
      personName: 'Luis Ortega',
      reason: 'Appointed to finish the term after a resignation.',
    },
  ],
  300: [
    {
      status: 'accepted',
      ageDays: 41,
      changeType: 'remove',
      title: 'Executive Board',
      reason: 'Took a staff job with the district council.',
    },
  ],
  412: [
    {
      status: 'submitted',
      ageDays: 2,
      changeType: 'remove',
      title: 'Delegate',
      reason: 'Transferred to another local.',
    },
  ],
  502: [
    {
      status: 'submitted',
      ageDays: 3,
      changeType: 'add',
      title: 'Auditor',
      personName: 'Harold Boateng',
      reason: 'Our amended bylaws call for a second auditor.',
    },
  ],
};
