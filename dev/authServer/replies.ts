export interface Reply {
  status: number;
  body?: object;
}

const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  invalid_session: 401,
  unknown_credential: 404,
  not_found: 404,
  service_unavailable: 503,
};

export function createErrorReply(code: keyof typeof STATUS_BY_ERROR_CODE, message: string): Reply {
  return { status: STATUS_BY_ERROR_CODE[code], body: { error: { code, message } } };
}
