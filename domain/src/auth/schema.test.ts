import { expect, test } from 'vitest';
import { createValidator } from '../validation/validate';
import { Email } from './schema';

const validateEmail = createValidator(Email);

test.each([
  [' Mihon@Example.COM ', 'mihon@example.com'],
  ['ｍｉｈｏｎ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'mihon@example.com'],
  ['mihon+salon@mail.example.com', 'mihon+salon@mail.example.com'],
  ['mihon..hanako.@example.com', 'mihon..hanako.@example.com'],
])('reads the email %j as %s', (input, value) => {
  expect(validateEmail(input)).toEqual({ isValid: true, value });
});

test.each([
  'mihon',
  'mihon@example',
  'mihon@example,com',
  'mihon@@example.com',
  'mihon hanako@example.com',
  'mihon@example.com, hanako@example.com',
  'みほん@example.com',
])('refuses the email %j', (input) => {
  expect(validateEmail(input)).toMatchObject({ errors: [{ code: 'email_format' }] });
});
