test('a count of one has words in both languages on an engine with no plural rules', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { i18n } = require('./index');
  expect(i18n.t('shops.count', { lng: 'ko', count: 1 })).toBe('1곳');
  expect(i18n.t('shops.count', { lng: 'en', count: 1 })).toBe('1 shop');
});
