import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../services/ServicesContext';
import { useApi } from './ApiContext';

/** Resolves at once in the foreground. It relies on a mounted `useConnection`. */
export function waitForForeground(): Promise<void> {
  return new Promise(resolve => {
    if (focusManager.isFocused()) return resolve();
    const unsubscribe = focusManager.subscribe(isFocused => {
      if (!isFocused) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Keeps the socket open, and tells react-query when the app is online and in the foreground. */
export function useConnection() {
  const { lifecycle, network } = useServices();
  const { socket } = useApi();
  const queryClient = useQueryClient();

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe(isInForeground =>
      focusManager.setFocused(isInForeground)
    );
    return () => {
      unsubscribe();
      // Nothing reports the return to the foreground while the user is signed out.
      focusManager.setFocused(undefined);
    };
  }, [lifecycle]);

  useEffect(() => {
    let hasNetwork = true;
    let isServerReachable = true;
    const updateOnlineState = () => onlineManager.setOnline(hasNetwork && isServerReachable);

    const handleConnect = () => {
      isServerReachable = true;
      updateOnlineState();
      // Events are not replayed, so whatever was loaded before this connection may be stale.
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    };
    const handleConnectError = () => {
      isServerReachable = false;
      updateOnlineState();
    };
    const unsubscribeFromNetwork = network.subscribe(isOnline => {
      hasNetwork = isOnline;
      updateOnlineState();
    });
    socket.on('connect', handleConnect).on('connect_error', handleConnectError).connect();

    return () => {
      unsubscribeFromNetwork();
      socket.off('connect', handleConnect).off('connect_error', handleConnectError).disconnect();
      onlineManager.setOnline(true);
    };
  }, [network, socket, queryClient]);
}
