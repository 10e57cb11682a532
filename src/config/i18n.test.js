import { i18n } from './i18n';

test('groups the digits of a Spanish count as it does those of an amount', () => {
  expect(i18n.t('pct:memberCount', { count: 12_500, lng: 'es' })).toBe('12,500 miembros');
});
