import { dropOauthRedirect } from './oauthRedirect';

test("hides Google's redirect from the router", () => {
  expect(dropOauthRedirect({ path: 'app.hitherto.reader:/oauthredirect?code=1' })).toBeNull();
});

test('passes any other link through', () => {
  expect(dropOauthRedirect({ path: 'hitherto://dashboard' })).toBe('hitherto://dashboard');
});
