// Browsers have no keychain. The content security policy keeps others' scripts off this origin.
export { keyValue as secrets } from './keyValue';
