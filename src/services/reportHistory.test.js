import { buildLines } from '../../server/test/support/requestBodies';
import { buildMemberTrend, listUnfiledMonths } from './reportHistory';

function buildReport(month, status, full = 100) {
  return { month, status, lines: buildLines({ full }) };
}

describe('listUnfiledMonths on June 10, 2026', () => {
  function listMonths({ firstPctMonth = '2026-05-01', reports = [], drafts = [] }) {
    const affiliate = { id: 'local', firstPctMonth };
    return listUnfiledMonths({ affiliate, reports, drafts, currentDate: '2026-06-10' }).map(
      ({ month }) => month,
    );
  }

  test('lists the months from the first owed to the previous one', () => {
    expect(listMonths({ firstPctMonth: '2026-03-01' })).toEqual([
      '2026-03-01',
      '2026-04-01',
      '2026-05-01',
    ]);
  });

  test('looks back one year at most', () => {
    expect(listMonths({ firstPctMonth: '2010-01-01' })[0]).toBe('2025-06-01');
  });

  test('lists nothing for an affiliate that owes no reports', () => {
    expect(listMonths({ firstPctMonth: null })).toEqual([]);
  });

  test.each([
    ['draft', 1],
    ['submitted', 0],
    ['returned', 0],
    ['accepted', 0],
  ])('counts a %s report as %i unfiled months', (status, expectedCount) => {
    expect(listMonths({ reports: [buildReport('2026-05-01', status)] })).toHaveLength(
      expectedCount,
    );
  });

  test.each([
    ['editing', 1],
    ['failed', 1],
    ['queued', 0],
  ])('counts a draft that is %s as %i unfiled months', (syncState, expectedCount) => {
    const draft = {
      kind: 'pct_report',
      affiliateId: 'local',
      payload: { month: '2026-05-01' },
      syncState,
    };

    expect(listMonths({ drafts: [draft] })).toHaveLength(expectedCount);
  });
});

describe('buildMemberTrend', () => {
  test('ends at the latest signed report and leaves a gap for a missing month', () => {
    const trend = buildMemberTrend([
      buildReport('2026-05-01', 'draft', 5),
      buildReport('2026-04-01', 'submitted', 120),
      buildReport('2026-02-01', 'accepted', 110),
    ]);

    expect(trend.map(point => point.memberCount)).toEqual([...Array(9).fill(null), 110, null, 120]);
  });

  test('is empty without a signed report', () => {
    expect(buildMemberTrend([buildReport('2026-05-01', 'draft')])).toEqual([]);
  });
});
