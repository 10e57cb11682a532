import { ESLint } from 'eslint';

const eslint = new ESLint();

describe.each(['src/example.js', 'server/contract/example.js'])('ESLint in %s', filePath => {
  test.each([
    'crypto.randomUUID()',
    "new Intl.PluralRules('en')",
    "new Intl.RelativeTimeFormat('en')",
    "new Intl.ListFormat('en')",
    "new Intl.NumberFormat('en').formatToParts(1)",
    '[2, 1].toSorted()',
    "new Intl.NumberFormat('en', { signDisplay: 'always' })",
  ])('rejects %s, which Hermes lacks', async expression => {
    const [{ messages }] = await eslint.lintText(`export default ${expression};`, { filePath });

    expect(messages.map(({ message }) => message)).toContainEqual(
      expect.stringContaining('Hermes'),
    );
  });
});
