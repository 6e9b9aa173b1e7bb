import { parseModelSettings, parseServerSettings } from '../settings.js';

describe('parseModelSettings', () => {
  it('names every missing setting', () => {
    expect(() => parseModelSettings({})).toThrow(/MODEL_BASE_URL.*MODEL_NAME.*MODEL_API_KEY/);
  });

  it.each([
    [' ', 'MODEL_BASE_URL: must be set'],
    ['localhost:8000/v1', 'MODEL_BASE_URL: must be an http or https URL'],
  ])('rejects the base URL %j', (baseUrl, expectedMessage) => {
    expect(() => parseModelSettings({ MODEL_BASE_URL: baseUrl })).toThrow(expectedMessage);
  });
});

describe('parseServerSettings', () => {
  it('uses the defaults for absent and empty variables', () => {
    expect(parseServerSettings({ PORT: '' })).toEqual({
      port: 8787,
      trustProxyHops: 0,
      dailyLimits: { perInstall: 200, perAddress: 2000, total: 20_000 },
    });
  });

  it('quotes a value that is not a number', () => {
    expect(() => parseServerSettings({ DAILY_LIMIT_TOTAL: '20,000' })).toThrow(
      'DAILY_LIMIT_TOTAL: must be a whole number, received "20,000"',
    );
  });

  it.each([
    ['PORT', '70000'],
    ['TRUST_PROXY_HOPS', 'true'],
    ['DAILY_LIMIT_TOTAL', '0'],
  ])('rejects %s=%s', (name, value) => {
    expect(() => parseServerSettings({ [name]: value })).toThrow(name);
  });
});
