import type { ScreenList } from '../../navigation/screenList';
import { EditProfileScreen } from './EditProfileScreen';
import { SettingsScreen } from './SettingsScreen';

export const accountScreens = {
  EditProfile: { component: EditProfileScreen, link: 'profile/edit' },
  Settings: { component: SettingsScreen, link: 'settings' },
} satisfies ScreenList;
