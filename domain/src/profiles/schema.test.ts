import { expect, test } from 'vitest';
import { createValidator } from '../validation/validate';
import { ProfileInput } from './schema';

const validateFields = createValidator(ProfileInput.partial());

test.each([
  ['nameKana', 'ヴィー・ミホンヶオカ', 'ヴィー・ミホンヶオカ'],
  ['nameKana', 'ﾐﾎﾝ･ﾒｱﾘｰ', 'ミホン・メアリー'],
  ['licenceNo', '第 １２３４５６ 号', '123456'],
  ['licenceNo', '1', '1'],
  ['licenceNo', '0000000001', '0000000001'],
  ['yearsExperience', '0', 0],
  ['yearsExperience', '10 years', 10],
])('reads %s %j as %j', (field, input, expected) => {
  expect(validateFields({ [field]: input })).toEqual({
    isValid: true,
    value: { [field]: expected },
  });
});

test.each([
  ['nameKana', '　', 'required'],
  ['nameKana', 'ミホン1', 'kana_format'],
  ['licenceNo', '第号', 'licence_format'],
  ['licenceNo', 'A12345', 'licence_format'],
  ['licenceNo', 123456, 'invalid'],
  ['yearsExperience', '1.5', 'integer_format'],
  ['specialties', Array(21).fill('cut'), 'too_many'],
  ['photoUrl', 'https://example.com/photo.jpg', 'invalid'],
])('refuses %s %j as %s', (field, input, code) => {
  expect(validateFields({ [field]: input })).toMatchObject({ errors: [{ field, code }] });
});

test.each([{}, { to: '' }, { to: null }])('a history entry with %j is a current job', (end) => {
  const history = [{ place: 'サンプル美容室', role: '店長', from: '2020年4月', ...end }];

  expect(validateFields({ history })).toMatchObject({
    value: { history: [{ from: '2020-04-01', to: null }] },
  });
});
