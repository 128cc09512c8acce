import { expect } from 'vitest';
import { signUpUser } from '../support/builders';
import { test } from '../support/fixtures';
import { matchRefusal } from '../support/responses';
import { PASSWORD } from '../support/sample-inputs';

test('signs in with the email in any case', async ({ server }) => {
  const { id, email } = await signUpUser(server, 'hairdresser');

  const response = await server.anonymous.post('/auth/sign-in', {
    email: ` ${email.toUpperCase()} `,
    password: PASSWORD,
  });

  expect(response).toMatchObject({ status: 200, body: { user: { id } } });
});

test.for([
  ['trimmed', 'Ｓample pass 42'],
  ['lowercased', ' ｓample pass 42 '],
  ['converted to half width', ' Sample pass 42 '],
])('refuses the password when it is %s', async ([, password], { server }) => {
  const { email } = await signUpUser(server, 'hairdresser', { password: ' Ｓample pass 42 ' });

  const response = await server.anonymous.post('/auth/sign-in', { email, password });

  expect(response).toMatchObject(matchRefusal(401, 'invalid_credentials'));
});

test('answers an unknown email exactly like a wrong password', async ({ server }) => {
  const { email } = await signUpUser(server, 'hairdresser');
  const password = 'another passphrase';

  const known = await server.anonymous.post('/auth/sign-in', { email, password });
  const unknown = await server.anonymous.post('/auth/sign-in', { email: `x${email}`, password });

  expect(unknown).toMatchObject(matchRefusal(401, 'invalid_credentials'));
  expect(unknown.body).toEqual(known.body);
});
