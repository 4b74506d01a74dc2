import { useEffect } from 'react';
import { useApi } from '../../api/ApiContext';
import { useServices } from '../../services/ServicesContext';
import { watchDeletedHuddles } from '../deletedHuddles';

/** Removes what the device keeps of each deleted huddle. Mount it once. */
export function useDeletedHuddles() {
  const api = useApi();
  const services = useServices();
  useEffect(() => watchDeletedHuddles(api, services), [api, services]);
}
