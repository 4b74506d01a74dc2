import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { getFailureCode } from '../../api/apiError';
import { useHuddleRequests } from '../../api/huddles';
import { waitForForeground } from '../../api/useConnection';
import { useOpenHuddle } from '../../live/hooks/useOpenHuddle';
import { useServices } from '../../services/ServicesContext';
import { removeHuddleDraft } from '../huddleDraft';
import { createHuddleStarter, type StartRequest } from '../huddleStarter';

/** Starts a huddle and opens it, or opens Credits if the server finds the balance empty. */
export function useStartHuddle() {
  const navigation = useNavigation();
  const requests = useHuddleRequests();
  const { storage } = useServices();
  const { startHuddle } = useOpenHuddle();
  const [starter] = useState(() => createHuddleStarter(requests, waitForForeground));

  return useMutation({
    mutationFn: (request: StartRequest) => starter.startHuddle(request),
    onSuccess: async huddle => {
      if (!huddle) return;
      // The user left while it was starting. Nobody would hear it, so it must not be charged.
      if (!navigation.isFocused()) return requests.pauseHuddle(huddle);
      startHuddle(huddle);
      await removeHuddleDraft(storage);
    },
    onError: error => {
      const isOutOfCredits = getFailureCode(error) === 'out_of_credits';
      if (isOutOfCredits && navigation.isFocused()) navigation.navigate('GetCredits');
    },
  });
}
