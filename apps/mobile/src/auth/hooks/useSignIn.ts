import { limits } from '@quintet/contracts';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getFailureCode, type FailureCode } from '../../api/apiError';
import { createAuthApi } from '../../api/auth';
import { useCountdown } from '../../common/hooks/useCountdown';
import { useServices } from '../../services/ServicesContext';

const RESEND_DELAY_SECONDS = 30;
/** For these, the cause helps the user more than "Sign-in failed". */
const EXPLAINED_CODES: readonly FailureCode[] = ['invalid_email', 'network', 'rate_limited'];

export type SignInFlow = ReturnType<typeof useSignIn>;

export function useSignIn(onSignIn: (token: string) => Promise<void>) {
  const { t } = useTranslation();
  const { device, serverUrl } = useServices();
  const api = useMemo(() => createAuthApi(serverUrl), [serverUrl]);
  const resendCountdown = useCountdown();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const [pendingRequest, setPendingRequest] = useState<'send' | 'verify' | null>(null);
  const [error, setError] = useState<string | null>(null);

  async function runRequest(name: 'send' | 'verify', request: () => Promise<void>) {
    if (pendingRequest) return;
    setPendingRequest(name);
    setError(null);
    try {
      await request();
    } catch (failure) {
      const failureCode = getFailureCode(failure);
      setError(
        EXPLAINED_CODES.includes(failureCode) ? t(`errors.${failureCode}`) : t('auth.failed')
      );
    } finally {
      setPendingRequest(null);
    }
  }

  function sendCode() {
    if (email.trim().length < limits.Email.minLength) return setError(t('errors.invalid_email'));
    void runRequest('send', async () => {
      await api.requestCode({ email });
      setCode('');
      setSentCodeCount(count => count + 1);
      resendCountdown.start(RESEND_DELAY_SECONDS);
    });
  }

  function verifyCode(digits: string) {
    if (digits.length < limits.SignInCode.minLength) return setError(t('auth.codeIncomplete'));
    void runRequest('verify', async () => {
      const request = { email, code: digits, deviceKind: device.kind, deviceName: device.name };
      await onSignIn((await api.verifyCode(request)).token);
    });
  }

  function editEmail(text: string) {
    setEmail(text);
    setError(null);
  }

  /** Takes a pasted "123 456" too, and verifies as soon as the code is complete. */
  function editCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, limits.SignInCode.maxLength);
    if (digits === code) return;
    setCode(digits);
    setError(null);
    if (digits.length === limits.SignInCode.maxLength) verifyCode(digits);
  }

  function returnToEmail() {
    setSentCodeCount(0);
    setError(null);
  }

  return {
    email,
    code,
    error,
    pendingRequest,
    sentCodeCount,
    resendDelaySeconds: resendCountdown.remainingSeconds,
    editEmail,
    editCode,
    sendCode,
    verifyCode,
    returnToEmail,
  };
}
