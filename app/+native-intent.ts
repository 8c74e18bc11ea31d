export { dropOauthRedirect as redirectSystemPath } from '@/services/auth/oauthRedirect';
