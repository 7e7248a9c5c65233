import { apiRoot } from './apiRoot';

/** The app's own scheme, and the web app's address, whose links open the app where it is installed. */
export const appLinkPrefixes = ['lawncare://', apiRoot.replace(/\/api$/, '')];
