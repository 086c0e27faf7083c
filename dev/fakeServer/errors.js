class ApiError extends Error {
  constructor(status, code, detail) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}

function requireFields(record, fieldNames) {
  const missingName = fieldNames.find((name) => record?.[name] == null);
  if (missingName) {
    throw new ApiError(422, 'INVALID_REQUEST', `${missingName} is required`);
  }
}

function createIdReuseError(id) {
  return new ApiError(422, 'ID_REUSED', `id=${id} belongs to a different record`);
}

/** Express identifies an error handler by its four parameters. */
function handleError(error, request, response, next) {
  if (!error.status) {
    next(error);
    return;
  }
  response
    .status(error.status)
    .json({ code: error.code ?? 'INVALID_REQUEST', detail: error.message });
}

module.exports = { ApiError, createIdReuseError, handleError, requireFields };
