import { jwtDecode } from 'jwt-decode';
import { expect, test } from './fixtures';

const NEW_PASSWORD = 'another-test-password';

test('signs in with any letter case, for 72 hours', async ({ anonymousClient, agent }) => {
  const { body } = await anonymousClient.signIn(agent.employeeId.toLowerCase(), agent.password);

  const { iat, exp } = jwtDecode(body.token);
  expect(exp - iat).toBe(72 * 60 * 60);
  expect(body.user).toMatchObject({ id: agent.id, role: 'agent', hub: { currency: 'INR' } });
});

test('refuses a wrong password', async ({ anonymousClient, agent }) => {
  const response = await anonymousClient.signIn(agent.employeeId, 'wrong-password');

  expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_CREDENTIALS' } });
});

test('refuses the sign-in of an inactive account', async ({ anonymousClient, hub, agent }) => {
  await hub.setUserActive(agent, false);

  const response = await anonymousClient.signIn(agent.employeeId, agent.password);

  expect(response).toMatchObject({ status: 403, body: { code: 'ACCOUNT_INACTIVE' } });
});

test('revokes the token of a deactivated account', async ({ client, hub, agent }) => {
  await hub.setUserActive(agent, false);

  expect((await client.get('/runsheets')).status).toBe(401);
});

test('refuses a request without a token', async ({ anonymousClient }) => {
  const response = await anonymousClient.get('/runsheets');

  expect(response).toMatchObject({ status: 401, body: { code: 'UNAUTHENTICATED' } });
});

test('refuses a supervisor on an agent route', async ({ createClient, hub }) => {
  const supervisorClient = await createClient(hub.supervisor);

  expect((await supervisorClient.get('/runsheets')).status).toBe(403);
});

test('renews a token', async ({ client }) => {
  client.token = (await client.post('/auth/refresh')).body.token;

  expect((await client.get('/runsheets')).status).toBe(200);
});

test('replaces the token when the password changes', async ({ client, agent }) => {
  const change = { currentPassword: agent.password, newPassword: NEW_PASSWORD };

  const { body } = await client.post('/auth/password', change);

  expect((await client.get('/runsheets')).status).toBe(401);
  client.token = body.token;
  expect((await client.get('/runsheets')).status).toBe(200);
});

test('answers a wrong current password with 422', async ({ client }) => {
  const change = { currentPassword: 'wrong-password', newPassword: NEW_PASSWORD };

  const response = await client.post('/auth/password', change);

  expect(response).toMatchObject({ status: 422, body: { code: 'WRONG_CURRENT_PASSWORD' } });
});
