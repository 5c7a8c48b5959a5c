import { getStateFromPath, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { create } from 'zustand';

import type { Routes } from './routes';

const useLinkStore = create<{ pendingPath: string | null }>(() => ({ pendingPath: null }));

/** Opens the screen of a deep link or notification. While the user is signed out, the link waits. */
export function openLink(path: string): void {
  useLinkStore.setState({ pendingPath: path });
}

/**
 * Call from the component that renders the main stack. A navigator publishes its initial state in its mount
 * effect, which would overwrite an action that one of its screens dispatched on mount.
 */
export function usePendingLink(routes: Routes): void {
  const navigation = useNavigation();
  const pendingPath = useLinkStore((state) => state.pendingPath);
  useEffect(() => {
    if (pendingPath === null) return;
    useLinkStore.setState({ pendingPath: null });
    const screens = Object.fromEntries(
      Object.entries(routes).flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
    );
    const route = getStateFromPath(pendingPath, { screens })?.routes[0];
    if (route && navigation.getState()?.routeNames.some((name) => name === route.name)) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  }, [navigation, pendingPath, routes]);
}
