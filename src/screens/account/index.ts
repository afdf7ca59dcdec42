import type { ScreenList } from '../../navigation/screenList';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens = {
  EditProfile: { getComponent: () => EditProfileScreen, link: 'profile/edit' },
  Settings: { getComponent: () => SettingsScreen, link: 'settings' },
  DeleteAccount: { getComponent: () => DeleteAccountScreen, link: 'settings/delete-account' },
} satisfies ScreenList;
