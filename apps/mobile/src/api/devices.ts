import type { DeviceSessionList, GlassesCode } from '@quintet/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApi } from './ApiContext';
import { userKeys } from './user';

export function useDevices() {
  const { http } = useApi();
  return useQuery({
    queryKey: userKeys.devices,
    queryFn: async ({ signal }) =>
      (await http.get<DeviceSessionList>('/me/devices', { signal })).data.devices,
  });
}

export function useRevokeDevice() {
  const { http } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (deviceSessionId: string) => http.delete(`/me/devices/${deviceSessionId}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: userKeys.devices }),
  });
}

export function useCreateGlassesCode() {
  const { http } = useApi();
  return useMutation({
    mutationFn: async () => (await http.post<GlassesCode>('/glasses/code')).data,
  });
}
