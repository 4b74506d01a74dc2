import type { ServerEvents } from '@quintet/contracts';
import { useEffect, useEffectEvent } from 'react';
import type { Socket } from 'socket.io-client';
import { useApi } from './ApiContext';

export function useSocketEvent<Name extends keyof ServerEvents>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void
) {
  // socket.io's listener type does not resolve for a generic event name.
  const socket: Socket = useApi().socket;
  const onEvent = useEffectEvent(listener);
  useEffect(() => {
    const handleEvent = (payload: ServerEvents[Name]) => {
      onEvent(payload);
    };
    socket.on<string>(name, handleEvent);
    return () => {
      socket.off<string>(name, handleEvent);
    };
  }, [socket, name]);
}
