import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { LiveSession } from '../liveSession';
import type { LiveState } from '../liveState';

/** Provided by the Live Huddle and Car Audio screens. */
export const LiveSessionContext = createContext<LiveSession | null>(null);

export function useLiveSession(): LiveSession {
  const session = useContext(LiveSessionContext);
  if (!session) throw new Error('useLiveSession requires a LiveSessionContext provider');
  return session;
}

/** Re-renders only when the identity of the selected value changes. */
export function useLiveState<Value>(selectValue: (state: LiveState) => Value): Value {
  return useStore(useLiveSession().store, selectValue);
}
