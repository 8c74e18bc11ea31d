import axios, { AxiosError } from 'axios';

export const SERVER_URLS = {
  functionsBaseUrl: 'https://functions.test',
  catalogueBaseUrl: 'https://catalogue.test',
};

/**
 * Answers axios requests from `handlers`, keyed by function name or `catalogue`. A handler receives
 * the request's body or query, and returns the response's body or throws `{ code }` for an error
 * response. A request without a handler fails as if the server were unreachable.
 */
export function stubHttpRequests(handlers) {
  const requests = [];

  axios.defaults.adapter = async (config) => {
    const url = new URL(axios.getUri(config));
    const isCatalogue = url.origin === SERVER_URLS.catalogueBaseUrl;
    const name = isCatalogue ? 'catalogue' : url.pathname.slice(1);
    const body = isCatalogue ? Object.fromEntries(url.searchParams) : JSON.parse(config.data);
    requests.push({ name, body });

    if (!handlers[name]) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    try {
      return { status: 200, headers: {}, config, data: await handlers[name](body) };
    } catch ({ code = 'internal', message = code }) {
      const response = { status: 500, headers: {}, config, data: { error: { code, message } } };
      throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
  };

  /** Returns the bodies of the requests sent to `name`, oldest first. */
  return function getRequests(name: string) {
    return requests.filter((request) => request.name === name).map(({ body }) => body);
  };
}

/** Returns a handler that responds with the error `code`. */
export function failWith(code) {
  return () => {
    throw { code };
  };
}
