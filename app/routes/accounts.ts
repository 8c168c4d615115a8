import { AccountMenuRows } from '../../components/accounts/AccountMenuRows';
import { LeavingRows } from '../../components/accounts/LeavingRows';
import { ownProfileWords, ownSettingsWords, passwordWords } from '../../i18n/accountSettings';
import { ChangePasswordScreen } from '../common/ChangePasswordScreen';
import { MyProfileScreen } from '../common/MyProfileScreen';
import { SettingsScreen } from '../common/SettingsScreen';
import type { Area } from './route';

export type AccountsParams = {
  MyProfile: undefined;
  Settings: undefined;
  ChangePassword: undefined;
};

export const accountsArea: Area<AccountsParams> = {
  routes: {
    MyProfile: { path: 'profile', title: ownProfileWords.title, screen: () => MyProfileScreen },
    Settings: { path: 'settings', title: ownSettingsWords.title, screen: () => SettingsScreen },
    ChangePassword: { path: 'password', title: passwordWords.title, screen: () => ChangePasswordScreen },
  },
  menu: [
    { group: 'data', row: () => LeavingRows },
    { group: 'account', row: () => AccountMenuRows },
  ],
};
