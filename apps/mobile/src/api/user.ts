import type { Capabilities, User, UserUpdate } from '@quintet/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { useSocketEvent } from './useSocketEvent';

export const userKeys = {
  user: ['user'] as const,
  devices: ['user', 'devices'] as const,
  capabilities: ['capabilities'] as const,
};

/** The user's settings and `creditBalance` stay current through socket events. */
export function useUser() {
  const { http } = useApi();
  return useQuery({
    queryKey: userKeys.user,
    queryFn: async ({ signal }) => (await http.get<User>('/me', { signal })).data,
  });
}

export function useCapabilities() {
  const { http } = useApi();
  return useQuery({
    queryKey: userKeys.capabilities,
    queryFn: async ({ signal }) => (await http.get<Capabilities>('/capabilities', { signal })).data,
  });
}

function applyUpdate(user: User, update: UserUpdate): User {
  return { ...user, ...update, settings: { ...user.settings, ...update.settings } };
}

/** Shows the change at once, and takes it back if the server refuses it. */
export function useUpdateUser() {
  const { http } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (update: UserUpdate) => (await http.patch<User>('/me', update)).data,
    onMutate: async update => {
      await queryClient.cancelQueries({ queryKey: userKeys.user, exact: true });
      const previousUser = queryClient.getQueryData<User>(userKeys.user);
      if (previousUser) queryClient.setQueryData(userKeys.user, applyUpdate(previousUser, update));
      return previousUser;
    },
    onError: (_error, _update, previousUser) =>
      queryClient.setQueryData(userKeys.user, previousUser),
  });
}

export function useUserEvents() {
  const queryClient = useQueryClient();
  useSocketEvent('account', () => {
    void queryClient.invalidateQueries({ queryKey: userKeys.user });
  });
  useSocketEvent('credits', ({ balance }) => {
    queryClient.setQueryData<User>(
      userKeys.user,
      user => user && { ...user, creditBalance: balance }
    );
  });
}

/** Closes the socket first, or the server closing it would look like a revocation from elsewhere. */
function useSessionEndingMutation(method: 'post' | 'delete', url: string) {
  const { http, socket } = useApi();
  return useMutation({
    mutationFn: () => http.request({ method, url }),
    onMutate: () => socket.disconnect(),
    onError: () => socket.connect(),
  });
}

export function useRevokeToken() {
  return useSessionEndingMutation('post', '/auth/sign-out');
}

export function useDeleteUser() {
  return useSessionEndingMutation('delete', '/me');
}
