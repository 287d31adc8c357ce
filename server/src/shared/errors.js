/** A refusal that the client receives as `{code, message, ...details}`. */
export class ApiError extends Error {
  constructor(code, definition, details) {
    const renderText = (text) => (typeof text === 'function' ? text(details) : text);
    const messages = { en: renderText(definition.en), my: renderText(definition.my) };
    super(definition.technical ? renderText(definition.technical) : messages.en);
    this.code = code;
    this.status = definition.status;
    this.details = details;
    this.messages = messages;
  }
}

/**
 * Turns `{CODE: {status, en, my, technical}}` into `{CODE: (details) => ApiError}`. Subscribers read
 * `en` or `my`; staff and network clients read `technical`, or `en` without it. Each text is a
 * string or a function of `details`, which the response includes.
 */
export function defineErrors(definitions) {
  return Object.fromEntries(
    Object.entries(definitions).map(([code, definition]) => [
      code,
      (details = {}) => new ApiError(code, definition, details),
    ]),
  );
}
