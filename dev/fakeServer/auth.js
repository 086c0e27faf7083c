const { randomUUID } = require('node:crypto');
const { Router } = require('express');
const { ApiError, requireFields } = require('./errors');

const TOKEN_LIFETIME_SECONDS = 72 * 60 * 60;
const MIN_PASSWORD_LENGTH = 8;

const encodeSegment = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

function createAuth(store) {
  const claimsByToken = new Map();

  function createSession({ password, ...user }) {
    const iat = Math.floor(store.getCurrentTimeMs() / 1000);
    const claims = { sub: user.id, iat, exp: iat + TOKEN_LIFETIME_SECONDS };
    const token = [{ typ: 'JWT' }, claims, randomUUID()].map(encodeSegment).join('.');
    claimsByToken.set(token, claims);
    return { token, user: { ...user, hubId: store.hub.id, hub: store.hub } };
  }

  function findUserByToken(token) {
    const claims = claimsByToken.get(token);
    return claims?.exp * 1000 > store.getCurrentTimeMs() ? store.users.get(claims.sub) : undefined;
  }

  function revokeTokens(userId) {
    for (const [token, claims] of claimsByToken) {
      if (claims.sub === userId) claimsByToken.delete(token);
    }
  }

  function requireUser(request, response, next) {
    request.user = findUserByToken(request.get('Authorization')?.replace('Bearer ', ''));
    if (!request.user) throw new ApiError(401, 'UNAUTHENTICATED', 'token is invalid or expired');
    next();
  }

  const router = Router();

  router.post('/login', (request, response) => {
    requireFields(request.body, ['identifier', 'password']);
    const user = store.findUser(request.body.identifier.trim());
    if (user?.password !== request.body.password) {
      throw new ApiError(401, 'INVALID_CREDENTIALS', 'identifier or password is wrong');
    }
    if (!user.active) throw new ApiError(403, 'ACCOUNT_INACTIVE', 'account has active=false');
    response.json(createSession(user));
  });

  router.post('/refresh', requireUser, ({ user }, response) => {
    response.json(createSession(user));
  });

  router.post('/password', requireUser, ({ user, body }, response) => {
    requireFields(body, ['currentPassword', 'newPassword']);
    if (body.newPassword.length < MIN_PASSWORD_LENGTH) {
      const detail = `newPassword has fewer than ${MIN_PASSWORD_LENGTH} characters`;
      throw new ApiError(422, 'INVALID_REQUEST', detail);
    }
    if (body.currentPassword !== user.password) {
      throw new ApiError(422, 'WRONG_CURRENT_PASSWORD', 'currentPassword is wrong');
    }
    user.password = body.newPassword;
    revokeTokens(user.id);
    response.json(createSession(user));
  });

  return { router, requireUser, findUserByToken, revokeTokens };
}

module.exports = { createAuth };
