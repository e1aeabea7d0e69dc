describe('i18n', () => {
  afterEach(() => jest.restoreAllMocks());

  it('selects plural forms without Intl.PluralRules, which Hermes lacks', async () => {
    jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
      throw new TypeError('Intl.PluralRules is not a constructor');
    });
    const { i18n } = await import('./index');

    const labels = [0, 1, 2].map((count) => i18n.t('signIn:code.triesLeft', { count }));

    expect(labels).toEqual(['0 tries left', '1 try left', '2 tries left']);
  });

  it('interpolates user text literally', async () => {
    const { i18n } = await import('./index');
    const title = '<b>R&D</b> $t(appName) {{title}} $&';

    expect(i18n.t('thread:leave.title', { title })).toBe(`Leave “${title}”?`);
  });
});
