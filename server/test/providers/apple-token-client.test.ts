import { describe, expect, it, onTestFinished } from 'vitest';
import { startAppleTokenMock } from '../../dev/providers/apple-token-mock.js';
import { createAppleTokenClient } from '../../src/infrastructure/identity/apple-token-client.js';
import type { AppleTokenClientOptions } from '../../src/infrastructure/identity/apple-token-client.js';

async function setUpClient(overrides: Partial<AppleTokenClientOptions> = {}) {
  const mock = await startAppleTokenMock();
  onTestFinished(mock.stop);
  return { mock, client: createAppleTokenClient({ ...mock.clientOptions, ...overrides }) };
}

describe('Apple token client', () => {
  it('exchanges an authorization code for a refresh token', async () => {
    const { mock, client } = await setUpClient();

    const refreshToken = await client.exchangeAuthorizationCode('c0de+/=&');

    expect(mock.refreshTokensByCode).toEqual(new Map([['c0de+/=&', refreshToken]]));
  });

  it('rejects a reused authorization code', async () => {
    const { client } = await setUpClient();
    await client.exchangeAuthorizationCode('c0de');

    await expect(client.exchangeAuthorizationCode('c0de')).rejects.toThrow(
      new Error('Apple POST /auth/token failed with status 400 (invalid_grant)'),
    );
  });

  it('revokes a refresh token', async () => {
    const { mock, client } = await setUpClient();

    await client.revokeRefreshToken('refresh-token');

    expect(mock.revokedTokens).toEqual(['refresh-token']);
  });

  it('rejects when Apple refuses the client secret', async () => {
    const { client } = await setUpClient({ teamId: 'OTHERTEAM1' });

    await expect(client.revokeRefreshToken('refresh-token')).rejects.toThrow('invalid_client');
  });

  it('rejects during an outage and revokes after it', async () => {
    const { mock, client } = await setUpClient();

    await mock.stop();
    await expect(client.revokeRefreshToken('refresh-token')).rejects.toThrow('fetch failed');

    await mock.restart();
    await client.revokeRefreshToken('refresh-token');
    expect(mock.revokedTokens).toEqual(['refresh-token']);
  });
});
