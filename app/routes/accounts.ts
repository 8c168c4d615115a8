import { common } from '../../i18n/common';
import { MyProfileScreen } from '../common/MyProfileScreen';
import type { Area } from './route';

export type AccountsParams = {
  MyProfile: undefined;
};

export const accountsArea: Area<AccountsParams> = {
  routes: { MyProfile: { path: 'profile', title: common.loading, screen: () => MyProfileScreen } },
};
