import type { ScreenEntry } from '../../types/screens';
import { AccountScreen } from '../account/AccountScreen';
import { ChangeEmailScreen } from '../account/ChangeEmailScreen';
import { ChangePasswordScreen } from '../account/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../account/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../account/DeleteAccountScreen';
import { EditProfileScreen } from '../account/EditProfileScreen';

/** Every role has these. */
export const accountScreens: ScreenEntry[] = [
  { name: 'Account', path: 'account', tab: 'Account', component: AccountScreen },
  { name: 'EditProfile', path: 'account/profile', tab: 'Account', component: EditProfileScreen },
  { name: 'ConfirmEmail', path: 'account/confirm-email', tab: 'Account', component: ConfirmEmailScreen },
  { name: 'ChangeEmail', path: 'account/email', tab: 'Account', component: ChangeEmailScreen },
  { name: 'ChangePassword', path: 'account/password', tab: 'Account', component: ChangePasswordScreen },
  { name: 'DeleteAccount', path: 'account/delete', tab: 'Account', component: DeleteAccountScreen },
];
