/** Thrown by a route to answer with the API's `{code, detail}` error body. */
export default class HttpError extends Error {
  constructor(status, code, detail = code) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}
