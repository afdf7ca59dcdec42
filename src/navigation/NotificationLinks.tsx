import { useLinkTo, type NavigationContainerRef } from '@react-navigation/native';
import { appLinks, pathOfLink } from '@sikka/contract/notifications';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../hooks/useServices';
import type { Routes } from './routes';

/**
 * Opens a tapped notification's screen, and holds back banners for the chat in view.
 * It must come after the stack, which is then ready for the tap that started the app.
 */
export function NotificationLinks({ navigator }: { navigator: NavigationContainerRef<Routes> }) {
  const { push, banners } = useServices();
  const linkTo = useLinkTo();

  useEffect(() => push?.onOpen(link => linkTo(pathOfLink(link))), [push, linkTo]);

  useEffect(() => {
    banners.holdBackWhen(link => {
      const route = navigator.getCurrentRoute();
      if (route?.name !== 'Chat' || AppState.currentState !== 'active') return false;
      return link === appLinks.chat((route.params as Routes['Chat']).id);
    });
  }, [banners, navigator]);

  return null;
}
