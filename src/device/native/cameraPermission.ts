import { Camera } from 'react-native-vision-camera';

/** Shows the system's dialog only while the user has not decided. */
export const mayUseCamera = async () => (await Camera.requestCameraPermission()) === 'granted';
