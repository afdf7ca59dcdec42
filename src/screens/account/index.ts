import type { ScreenList } from '../../navigation/screenList';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens = {
  EditProfile: { component: EditProfileScreen, link: 'profile/edit' },
  Settings: { component: SettingsScreen, link: 'settings' },
  DeleteAccount: { component: DeleteAccountScreen, link: 'settings/delete-account' },
} satisfies ScreenList;
