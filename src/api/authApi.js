export function createAuthApi(sendRequest) {
  async function requestToken(url, options) {
    const response = await sendRequest({
      method: 'POST',
      url,
      isExpected: (body) => typeof body.token === 'string' && Boolean(body.user?.hub),
      ...options,
    });
    return response.data;
  }

  return {
    signIn: ({ identifier, password }) =>
      requestToken('/auth/login', { data: { identifier, password } }),

    renewToken: (token, signal) => requestToken('/auth/refresh', { token, signal }),

    changePassword: (token, { currentPassword, newPassword }) =>
      requestToken('/auth/password', { token, data: { currentPassword, newPassword } }),
  };
}
