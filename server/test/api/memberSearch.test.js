import { beforeEach, describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createMember } from '../support/factories.js';

let officerClient;

beforeEach(async () => {
  officerClient = await createApiClient({ role: 'officer' });
});

function createOwnMember(overrides) {
  return createMember({ affiliateId: officerClient.affiliateId, ...overrides });
}

async function searchMemberIds(query) {
  const response = await officerClient.get(`/members?${new URLSearchParams(query)}`);
  return response.body.items.map(member => member.id);
}

describe('search by name', () => {
  test.each([
    ['smi', 'John', 'Smith'],
    ['JOH', 'John', 'Smith'],
    ['john smith', 'John', 'Smith'],
    ['j   sm', 'John', 'Smith'],
    ['smith, jo', 'John', 'Smith'],
    ['smith,jo', 'John', 'Smith'],
    ['smith,', 'John', 'Smith'],
    ['munoz', 'Ana', 'Muñoz'],
    ['muñoz', 'Ana', 'Munoz'],
    ['muñoz', 'Ana', 'Mun\u0303oz'],
    ['obrien', 'Sean', "O'Brien"],
    ['O’Brien', 'Sean', "O'Brien"],
    ['o brien', 'Sean', 'O’Brien'],
    ['kaai', 'Leilani', 'Kaʻai'],
    ['dang', 'Minh', 'Đặng'],
    ['lukasz sorensen', 'Łukasz', 'Sørensen'],
    ['strauss', 'Uwe', 'Strauß'],
    ['ilker yildiz', 'İlker', 'Yıldız'],
    ['lopez', 'María', 'García-López'],
    ['lopez', 'María', 'García\u2011López'],
    ['garcia lopez', 'María', 'García-López'],
    ['maria lopez', 'María', 'García-López'],
    ['lopez, ma', 'María', 'García-López'],
    ['mary ann', 'Mary Ann', 'Smith'],
    ['mary ann smith', 'Mary Ann', 'Smith'],
    ['mary smith', 'Mary Ann', 'Smith'],
    ['smith, mary ann', 'Mary Ann', 'Smith'],
    ['jean luc cote', 'Jean-Luc', 'Côté'],
    ['de la cruz', 'Juan', 'De La Cruz'],
    ['delacruz', 'Juan', 'De La Cruz'],
    ['cruz', 'Juan', 'De La Cruz'],
    ['maria de los angeles de la cruz', 'María de los Ángeles', 'de la Cruz'],
    ['van der berg, jo', 'Johan', 'van der Berg'],
    ['st pierre', 'Luc', 'St. Pierre'],
    ['smith jr', 'John', 'Smith Jr.'],
    ['Smith, Jr.', 'John', 'Smith, Jr.'],
    ['john smith j', 'John', 'Smith Jr.'],
    ['John Smith, Jr.', 'John', 'Smith Jr'],
    ['john smith jr', 'John', 'Smith'],
    ['john smith jr', 'John Jr.', 'Smith'],
    ['Smith Jr., John', 'John', 'Smith'],
    ['Smith, Jr., John', 'John', 'Smith Jr.'],
    ['smith, john iii', 'John', 'Smith III'],
    ['lopez', 'Luis', 'García-López, Jr.'],
    ['anna iv', 'Anna', 'Ivanova'],
    ['petrov, iv', 'Ivan', 'Petrov'],
    ['петр иванов', 'Пётр', 'Иванов'],
    ['ΚΩΣ', 'Κώστας', 'Παππάς'],
    ['山田, 太郎', '太郎', '山田'],
    ['민준 김', '민준', '김'],
    ['احمد', 'أَحْمَد', 'حسن'],
    ['शर्मा', 'राहुल', 'शर्मा'],
  ])('"%s" finds %s %s', async (q, firstName, lastName) => {
    const member = await createOwnMember({ firstName, lastName });
    await createOwnMember({ firstName: 'Alex', lastName: 'Quinn' });

    expect(await searchMemberIds({ q })).toEqual([member.id]);
  });

  test.each([
    ['mith', 'John', 'Smith'],
    ['jane smith', 'John', 'Smith'],
    ['smith, ja', 'John', 'Smith'],
    ['john, smith', 'John', 'Smith'],
    ['smith, jo', 'Alice', 'Smith-Jones'],
    ['anna iv', 'Anna', 'Smith'],
    ['s_ith', 'John', 'Smith'],
    ['петров', 'Пётр', 'Иванов'],
  ])('"%s" does not find %s %s', async (q, firstName, lastName) => {
    await createOwnMember({ firstName, lastName });

    expect(await searchMemberIds({ q })).toEqual([]);
  });

  test.each(['%%', '__', '\\\\', ',,', "''", '--', '％％', '🙂'])('"%s" finds nobody', async q => {
    await createOwnMember();

    expect(await searchMemberIds({ q })).toEqual([]);
  });

  test('lists a member once if both names match', async () => {
    const member = await createOwnMember({ firstName: 'John', lastName: 'Johnson' });

    expect(await searchMemberIds({ q: 'john' })).toEqual([member.id]);
  });
});

describe('search by number', () => {
  test.each([
    ['0048213', '0048213'],
    ['004', '0048213'],
    ['ab', 'AB-1234'],
    ['ab-12', 'AB-1234'],
    ['AB1234', 'AB-1234'],
    ['214 0077', '214-0077'],
  ])('"%s" finds member number %s', async (q, memberNumber) => {
    const member = await createOwnMember({ memberNumber });
    await createOwnMember({ memberNumber: '7700001' });

    expect(await searchMemberIds({ q })).toEqual([member.id]);
  });

  test('does not match the middle of a member number', async () => {
    await createOwnMember({ memberNumber: '1048213' });

    expect(await searchMemberIds({ q: '48213' })).toEqual([]);
  });

  test('four digits match both the SSN and the start of a member number', async () => {
    const ssnMatch = await createOwnMember({ lastName: 'Adams', ssnLast4: '0421' });
    const numberMatch = await createOwnMember({ lastName: 'Baker', memberNumber: '0421987' });

    expect(await searchMemberIds({ q: '0421' })).toEqual([ssnMatch.id, numberMatch.id]);
  });

  test.each(['042', '421', '04210'])('"%s" does not match SSN digits 0421', async q => {
    await createOwnMember({ ssnLast4: '0421' });

    expect(await searchMemberIds({ q })).toEqual([]);
  });
});

describe('filters', () => {
  test('status selects members without any search text', async () => {
    const suspendedMember = await createOwnMember({ status: 'suspended' });
    await createOwnMember({ status: 'active' });

    expect(await searchMemberIds({ status: 'suspended' })).toEqual([suspendedMember.id]);
  });

  test('paidThrough selects members paid through that date or later', async () => {
    await createOwnMember({ paidThrough: '2026-05-30' });
    const paidOnDate = await createOwnMember({ lastName: 'Adams', paidThrough: '2026-05-31' });
    const paidLater = await createOwnMember({ lastName: 'Baker', paidThrough: '2026-06-01' });

    expect(await searchMemberIds({ paidThrough: '2026-05-31' })).toEqual([
      paidOnDate.id,
      paidLater.id,
    ]);
  });

  test('paidBefore selects members paid only to an earlier date', async () => {
    const paidEarlier = await createOwnMember({ paidThrough: '2026-05-30' });
    await createOwnMember({ paidThrough: '2026-05-31' });

    expect(await searchMemberIds({ paidBefore: '2026-05-31' })).toEqual([paidEarlier.id]);
  });

  test('a member must match the text and every filter', async () => {
    const values = { lastName: 'Smith', status: 'retired', paidThrough: '2026-01-31' };
    const member = await createOwnMember(values);
    await createOwnMember({ ...values, lastName: 'Jones' });
    await createOwnMember({ ...values, status: 'active' });
    await createOwnMember({ ...values, paidThrough: '2026-06-30' });

    const memberIds = await searchMemberIds({
      q: 'smith',
      status: 'retired',
      paidBefore: '2026-03-01',
    });

    expect(memberIds).toEqual([member.id]);
  });
});

describe('order', () => {
  test('is by last name, then first name, ignoring case and accents', async () => {
    const zamora = await createOwnMember({ firstName: 'Abel', lastName: 'Zamora' });
    const secondAvila = await createOwnMember({ firstName: 'Fay', lastName: 'Avila' });
    const deLeon = await createOwnMember({ firstName: 'Abel', lastName: 'de León' });
    const firstAvila = await createOwnMember({ firstName: 'Éric', lastName: 'Ávila' });

    const memberIds = await searchMemberIds({ status: 'active' });

    expect(memberIds).toEqual([firstAvila.id, secondAvila.id, deLeon.id, zamora.id]);
  });

  test.each([{ q: 'john' }, { status: 'active' }])(
    'paging through identical names with %o repeats and skips no member',
    async query => {
      const expectedIds = [];
      for (const [firstName, lastName] of [
        ['John', 'Adams'],
        ['John', 'Johnson'],
        ['Mary', 'Johnson'],
      ]) {
        const createdMembers = await Promise.all(
          Array.from({ length: 60 }, () => createOwnMember({ firstName, lastName })),
        );
        expectedIds.push(...createdMembers.map(member => member.id).sort());
      }

      const pages = await Promise.all(
        [1, 2, 3, 4].map(page => searchMemberIds({ ...query, page })),
      );

      expect(pages.flat()).toEqual(expectedIds);
    },
  );
});
