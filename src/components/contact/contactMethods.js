// A contact `method` is `phone` or `email`.
import { Linking } from 'react-native';
import { buildMailtoUrl, buildTelUrl } from '../../utils/contactValues';

export const ICON_BY_CONTACT_METHOD = { phone: 'phone', email: 'mail' };

/** Returns the methods for which `contact` (a member, affiliate or officer) has a value. */
export function listContactMethods(contact) {
  return ['phone', 'email'].filter(method => contact[method]);
}

/** Opens the dialer or the mail app. Rejects if the device has none. */
export function openContactApp(method, value) {
  return Linking.openURL(method === 'phone' ? buildTelUrl(value) : buildMailtoUrl(value));
}
