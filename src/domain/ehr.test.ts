import { ehrErrorText, ehrSettingsSchema, readEhrError, type EhrFailure } from './ehr';

const SETTINGS = { endpoint: 'https://ehr.example/fhir', keyRef: 'main', key: 's3cret' };

test('an address typed in full-width characters is read', () => {
  const endpoint = ' ｈｔｔｐｓ：／／ehr.example/fhir ';
  expect(ehrSettingsSchema.validateSync({ ...SETTINGS, endpoint })).toEqual(SETTINGS);
});

test.each([
  [{ endpoint: 'ehr.example' }, 'endpoint'],
  [{ endpoint: 'https://user:pass@ehr.example' }, 'endpoint'],
  [{ endpoint: 'https://ehr.example/?key=1' }, 'endpoint'],
  [{ key: 'two\nlines' }, 'ehrKey'],
  [{ keyRef: '' }, 'required'],
])('settings with %j are refused as %s', (fault, message) => {
  expect(() => ehrSettingsSchema.validateSync({ ...SETTINGS, ...fault })).toThrow(message);
});

test.each<EhrFailure>([
  { cause: 'timeout' },
  { cause: 'redirected' },
  { cause: 'status', status: 503 },
])('the failure %j is read back from its text', (failure) => {
  expect(readEhrError(ehrErrorText(failure))).toEqual(failure);
});
