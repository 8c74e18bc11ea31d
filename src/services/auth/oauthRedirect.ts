export const OAUTH_REDIRECT_PATH = '/oauthredirect';

/** Android delivers Google's redirect to the router as well, where it would match no route. */
export function dropOauthRedirect({ path }: { path: string }): string | null {
  return path.includes(`:${OAUTH_REDIRECT_PATH}`) ? null : path;
}
