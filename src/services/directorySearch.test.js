import { listCouncilLocals, searchAffiliates } from './directorySearch';

const KEYWORDS_BY_TYPE = { local: 'local union', district_council: 'district council' };

function buildAffiliate(id, name = 'Builders', officerNames = []) {
  const [typeName, number] = id.split(' ');
  const type = typeName === 'Local' ? 'local' : 'district_council';
  return { id, type, number, name, officers: officerNames.map(personName => ({ personName })) };
}

const AFFILIATES = [
  buildAffiliate('Local 214', 'Lakeshore Laborers', ['Ray Okafor', 'Seán O’Brien']),
  buildAffiliate('Local 33', 'Métiers de Montréal', ['Ana García-López', 'Đặng Nguyễn']),
  buildAffiliate('Council 33', 'St. John’s Trades', ['Søren Wałęsa', 'Иван Петров', '王伟']),
];

function searchIds(searchText, affiliates = AFFILIATES) {
  return searchAffiliates(affiliates, searchText, KEYWORDS_BY_TYPE).map(
    match => match.affiliate.id,
  );
}

test('lists every affiliate in natural number order for blank text', () => {
  const ids = ['Local 1035', 'Local 10B', 'Local 9', 'Local 10a', 'Local 10', 'Council 10'];

  expect(
    searchIds(
      ' ',
      ids.map(id => buildAffiliate(id)),
    ),
  ).toEqual(['Local 9', 'Council 10', 'Local 10', 'Local 10a', 'Local 10B', 'Local 1035']);
});

test.each([
  ['214', ['Local 214']],
  ['33', ['Council 33', 'Local 33']],
  ['local 33', ['Local 33']],
  ['Local Union #214', ['Local 214']],
  ['district council 33', ['Council 33']],
  ['loc', ['Local 33', 'Local 214']],
  ['LABORERS lake', ['Local 214']],
  ['montreal', ['Local 33']],
  ["st john's", ['Council 33']],
  ['obrien', ['Local 214']],
  ["O'Brien, Sean", ['Local 214']],
  ['garcia lopez', ['Local 33']],
  ['Garci\u0301a-Lo\u0301pez', ['Local 33']],
  ['dang nguyen', ['Local 33']],
  ['soren walesa', ['Council 33']],
  ['петров', ['Council 33']],
  ['王', ['Council 33']],
])('"%s" finds %j', (searchText, expectedIds) => {
  expect(searchIds(searchText)).toEqual(expectedIds);
});

test.each(['council 214', 'ray obrien', '.*', '%%', 'zzz'])('"%s" finds nothing', searchText => {
  expect(searchIds(searchText)).toEqual([]);
});

test('returns the officer whose name matches', () => {
  const [match] = searchAffiliates(AFFILIATES, 'local 214 sean', KEYWORDS_BY_TYPE);

  expect(match.officer).toEqual({ personName: 'Seán O’Brien' });
});

test('returns no officer if the affiliate itself matches', () => {
  const affiliate = buildAffiliate('Local 9', 'Walsh County Builders', ['Dana Walsh']);

  expect(searchAffiliates([affiliate], 'walsh', KEYWORDS_BY_TYPE)).toEqual([{ affiliate }]);
});

test.each([
  [[''], 0],
  [['', 'd', 'da', 'dan'], 1],
])('the searches %j index the officers %i times', (searchTexts, expectedCount) => {
  const getOfficers = jest.fn(() => []);
  const affiliates = [
    Object.defineProperty(buildAffiliate('Local 9', 'Dane County'), 'officers', {
      get: getOfficers,
    }),
  ];

  searchTexts.forEach(searchText => searchIds(searchText, affiliates));

  expect(getOfficers).toHaveBeenCalledTimes(expectedCount);
});

test('lists only the locals of the council, in natural number order', () => {
  const affiliates = [
    { ...buildAffiliate('Local 10'), parentCouncilId: 'Council 3' },
    { ...buildAffiliate('Local 4'), parentCouncilId: 'Council 12' },
    { ...buildAffiliate('Local 9'), parentCouncilId: 'Council 3' },
  ];

  expect(listCouncilLocals(affiliates, 'Council 3').map(({ id }) => id)).toEqual([
    'Local 9',
    'Local 10',
  ]);
});
