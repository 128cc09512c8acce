import { describe, expect } from 'vitest';
import { createHairdresser, signUpUser, type TestUser } from '../support/builders';
import { test as serverTest } from '../support/fixtures';
import { matchFieldError, matchRefusal } from '../support/responses';
import { SAMPLE_CONTRACT_DETAILS, SAMPLE_PROFILE } from '../support/sample-inputs';

// A save replaces the whole profile, so the table-driven tests can share one user.
const test = serverTest.extend<{ sharedUser: TestUser }>({
  sharedUser: [
    async ({ fileServer }, use) => use(await createHairdresser(fileServer)),
    { scope: 'file' },
  ],
});

function requestSave(user: TestUser, fields = {}) {
  return user.put('/me/profile', { ...SAMPLE_PROFILE, ...fields });
}

function requestSaveDetails(user: TestUser, fields = {}) {
  return requestSave(user, { contractDetails: { ...SAMPLE_CONTRACT_DETAILS, ...fields } });
}

test('has no profile before the first save', async ({ server }) => {
  const user = await signUpUser(server, 'hairdresser');

  expect(await user.get('/me/profile')).toMatchObject(matchRefusal(404, 'not_found'));
});

test('saves a résumé without a photo or contract details', async ({ server }) => {
  const user = await createHairdresser(server);

  expect((await user.get('/me/profile')).body).toEqual({
    ...SAMPLE_PROFILE,
    photoUrl: null,
    contractDetails: null,
    resumeVersion: 1,
  });
  expect((await user.get('/me')).body.hasProfile).toBe(true);
});

test('increments the résumé version for successful saves only', async ({ server }) => {
  const user = await createHairdresser(server);

  await requestSave(user);
  await requestSave(user, { birthDate: '2099-01-01' });

  expect((await user.get('/me/profile')).body.resumeVersion).toBe(2);
});

describe('résumé fields', () => {
  test.for([
    ['name', '　\uFA19田 花子 ', '\uFA19田 花子'],
    ['name', "<b>O'Mihon</b> 100% =1+1", "<b>O'Mihon</b> 100% =1+1"],
    ['licenceNo', '１２３４５６', '123456'],
    ['licenceNo', '第012345号', '012345'],
    ['nameKana', 'ﾐﾎﾝ ﾊﾅｺ', 'ミホン ハナコ'],
    ['nameKana', 'みほん　はなこ', 'ミホン ハナコ'],
    ['birthDate', '1990/4/1', '1990-04-01'],
    ['birthDate', '19900401', '1990-04-01'],
    ['birthDate', '1990年4月1日', '1990-04-01'],
    ['birthDate', '平成2年4月1日', '1990-04-01'],
    ['yearsExperience', '８年', 8],
    ['specialties', ['NULL', '{"a",b}', 'NULL'], ['NULL', '{"a",b}']],
    ['intro', '一行目\r\n二行目 ✂️', '一行目\n二行目 ✂️'],
  ] as const)('stores %s %j as %j', async ([field, input, expected], { sharedUser }) => {
    const { body } = await requestSave(sharedUser, { [field]: input });

    expect(body[field]).toEqual(expected);
  });

  test.for([
    ['name', '　', 'required'],
    ['licenceNo', '', 'required'],
    ['licenceNo', undefined, 'required'],
    ['licenceNo', '12345678901', 'licence_format'],
    ['nameKana', '見本 ハナコ', 'kana_format'],
    ['nameKana', 'Mihon', 'kana_format'],
    ['birthDate', '1990/2/30', 'date_format'],
    ['birthDate', '2027/1/8', 'date_in_future'],
    ['yearsExperience', -1, 'out_of_range'],
  ] as const)('refuses %s %j as %s', async ([field, input, code], { sharedUser }) => {
    expect(await requestSave(sharedUser, { [field]: input })).toMatchObject(
      matchFieldError(field, code),
    );
  });

  test.for(['あ', '𠮷', '💇‍♀️'])(
    'limits the introduction to 1000 of %s',
    async (character, { sharedUser }) => {
      const atLimit = await requestSave(sharedUser, { intro: character.repeat(1000) });
      const overLimit = await requestSave(sharedUser, { intro: character.repeat(1001) });

      expect(atLimit.status).toBe(200);
      expect(overLimit).toMatchObject(matchFieldError('intro', 'too_long', { max: 1000 }));
    },
  );

  test.for([
    [{ from: '2020/4', to: '2019/3' }, 'history.1.to', 'end_before_start'],
    [{ from: '2027/2', to: '' }, 'history.1.from', 'date_in_future'],
    [{ place: '' }, 'history.1.place', 'required'],
  ] as const)(
    'reports the history entry %j at %s',
    async ([fields, path, code], { sharedUser }) => {
      const [entry] = SAMPLE_PROFILE.history;

      const response = await requestSave(sharedUser, { history: [entry, { ...entry, ...fields }] });

      expect(response).toMatchObject(matchFieldError(path, code));
    },
  );

  test('reports every invalid field in one response', async ({ sharedUser }) => {
    const { body } = await requestSave(sharedUser, { name: '', nameKana: 'x', licenceNo: 'x' });

    const fields = body.errors.map(({ field }: { field: string }) => field);
    expect(fields.sort()).toEqual(['licenceNo', 'name', 'nameKana']);
  });
});

describe('contract details', () => {
  test.for([
    ['accountNo', '１２３４５６７', '1234567'],
    ['accountNo', '123-4567', '1234567'],
    ['invoiceNo', 't1234-5678-9012-3', 'T1234567890123'],
    ['invoiceNo', 'Ｔ１２３４５６７８９０１２３', 'T1234567890123'],
    ['invoiceNo', '', null],
    ['legalName', '髙﨑 𠮷\uFA19', '髙﨑 𠮷\uFA19'],
    ['legalName', '葛\u{E0100}見本', '葛\u{E0100}見本'],
    ['legalName', '見\u{E01EF}本', '見\u{E01EF}本'],
  ] as const)('stores %s %j as %j', async ([field, input, expected], { sharedUser }) => {
    const { body } = await requestSaveDetails(sharedUser, { [field]: input });

    expect(body.contractDetails).toEqual({ ...SAMPLE_CONTRACT_DETAILS, [field]: expected });
  });

  test.for([
    ['accountNo', '123456', 'account_no_too_short'],
    ['accountNo', '12345678', 'account_no_format'],
    ['accountType', 'futsu', 'invalid'],
    ['invoiceNo', '1234567890123', 'invoice_no_format'],
    ['bankName', '', 'required'],
    ['bankName', undefined, 'required'],
  ] as const)('refuses %s %j as %s', async ([field, input, code], { sharedUser }) => {
    expect(await requestSaveDetails(sharedUser, { [field]: input })).toMatchObject(
      matchFieldError(`contractDetails.${field}`, code),
    );
  });

  test('names a character that the PDF font lacks', async ({ sharedUser }) => {
    expect(await requestSaveDetails(sharedUser, { address: '見本町🏠1' })).toMatchObject(
      matchFieldError('contractDetails.address', 'unprintable_character', { character: '🏠' }),
    );
  });

  test.for([
    ['keeps', undefined, SAMPLE_CONTRACT_DETAILS],
    ['removes', null, null],
  ] as const)(
    '%s the stored details when given %s',
    async ([, contractDetails, expected], { sharedUser }) => {
      await requestSaveDetails(sharedUser);

      const { body } = await requestSave(sharedUser, { contractDetails });

      expect(body.contractDetails).toEqual(expected);
    },
  );
});
