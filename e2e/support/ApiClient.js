/** A JSON client of the API. It throws on a status other than 2xx. */
export class ApiClient {
  constructor(baseUrl, token) {
    this.baseUrl = baseUrl;
    this.token = token;
  }

  static async signIn(baseUrl, { employeeId, password }) {
    const credentials = { identifier: employeeId, password };
    const { token } = await new ApiClient(baseUrl).post('/auth/login', credentials);
    return new ApiClient(baseUrl, token);
  }

  /** Returns the `Response`, whatever its status. `body` is a JSON value or a `FormData`. */
  send(method, path, { body, query, headers } = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(`${this.baseUrl}${path}${query ? `?${new URLSearchParams(query)}` : ''}`, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  async requestJson(method, path, options) {
    const response = await this.send(method, path, options);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  get(path, query) {
    return this.requestJson('GET', path, { query });
  }

  post(path, body) {
    return this.requestJson('POST', path, { body });
  }

  patch(path, body) {
    return this.requestJson('PATCH', path, { body });
  }
}
