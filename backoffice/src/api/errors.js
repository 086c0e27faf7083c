/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends Error {
  constructor(status, body) {
    super(`status=${status} code=${body?.code} detail=${body?.detail}`);
    this.name = 'ApiError';
    this.status = status;
    this.code = body?.code;
    this.detail = body?.detail;
  }

  get isTransient() {
    return this.status === undefined || this.status >= 500;
  }
}

const MESSAGES_BY_CODE = {
  ACCOUNT_INACTIVE: 'This account has been deactivated.',
  AGENT_INACTIVE: 'This agent has been deactivated. Choose another.',
  CASH_CHANGED: 'The expected cash has just changed. Check the new amount, then close the sheet.',
  CASH_NOT_VOIDABLE: 'This cash can no longer be voided.',
  DECISION_NOT_ALLOWED: 'The shipment has changed since you opened this. Look at it again.',
  FORBIDDEN: 'Your account may not do this.',
  INVALID_CREDENTIALS: 'The employee ID, e-mail or password is wrong.',
  INVALID_REQUEST:
    'The server could not accept these values. Check what you entered, and the link.',
  NOT_COMPLETED: 'This shipment is not done, so it has no proof yet.',
  NOT_FOUND: 'It does not exist in this hub. Check the link.',
  REVIEW_SETTLED: 'Another supervisor has already settled this.',
  SELF_LOCKOUT: 'You cannot change your own role. Ask another supervisor.',
  SHEET_CLOSED: 'Another supervisor has already closed this sheet.',
  TASK_DONE: 'Shipments that are done can no longer be changed.',
  TOO_MANY_ATTEMPTS: 'Too many wrong passwords. Wait a few minutes, then try again.',
  UNAUTHENTICATED: 'Your session has ended.',
};

const FIELD_ERRORS_BY_CODE = {
  AWB_TAKEN: { awb: 'A shipment with this AWB and type already exists.' },
  EMAIL_TAKEN: { email: 'Another account has this e-mail address.' },
  EMPLOYEE_ID_TAKEN: { employeeId: 'Another account has this employee ID.' },
  WRONG_CURRENT_PASSWORD: { currentPassword: 'This is not your current password.' },
};

/** Replacements that turn the server's validation messages into a supervisor's words. */
const REWORDINGS = [
  [/.*valid (number|decimal).*/, 'Enter digits, with a point before any decimals.'],
  [/.*valid integer.*/, 'Enter a whole number.'],
  [/.*valid email.*/, 'Enter an address such as name@example.com.'],
  [/.*match pattern.*/, 'Leave out spaces and @.'],
  [/.*ASCII.*/, 'Use 4 to 40 letters, digits or signs.'],
  [/^(?:String|Input|Value|Decimal input) should (.*)/, 'This must $1.'],
];

/** Returns a sentence for the supervisor. */
export function getErrorMessage(error) {
  if (!(error instanceof ApiError)) return 'Something went wrong. Reload the page and try again.';
  if (error.status === undefined) return 'The server cannot be reached. Check your connection.';
  if (error.code === 'MISSING_FONT') return error.detail;
  if (error.isTransient) return 'The server has a problem. Try again in a moment.';
  // The remaining codes, such as INVALID_MANIFEST, come with a `detail` that is worded for people.
  return MESSAGES_BY_CODE[error.code] ?? error.detail ?? 'The server refused this. Try again.';
}

/** Maps field names to messages. A 422's `detail` reads "body.tasks.0.phone: problem; …". */
export function getFieldErrors(error) {
  if (error?.code !== 'INVALID_REQUEST') return FIELD_ERRORS_BY_CODE[error?.code] ?? {};
  return Object.fromEntries(
    [...error.detail.matchAll(/body[\w.]*\.(\w+): ([^;]+)/g)].map(([, name, problem]) => [
      name,
      REWORDINGS.reduce((text, rewording) => text.replace(...rewording), problem),
    ]),
  );
}
