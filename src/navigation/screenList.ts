import type { PathConfigMap } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { Routes, ScreenProps } from './routes';

/** An area's screens. `link` is the path that opens one, after `sikka://`. */
export type ScreenList = {
  [Name in keyof Routes]?: {
    /** Metro inlines imports, so the screen's modules are evaluated on the first call. */
    getComponent(): ComponentType<ScreenProps<Name>>;
    link: PathConfigMap<Routes>[Name];
  };
};
