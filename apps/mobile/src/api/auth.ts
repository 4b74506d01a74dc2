import type { SignInCodeRequest, SignInRequest, SignInResult } from '@quintet/contracts';
import { createHttpClient } from './httpClient';

/** The calls that need no token. */
export function createAuthApi(serverUrl: string) {
  const http = createHttpClient({ serverUrl });
  return {
    async requestCode(request: SignInCodeRequest): Promise<void> {
      await http.post('/auth/code', request);
    },
    async verifyCode(request: SignInRequest): Promise<SignInResult> {
      return (await http.post<SignInResult>('/auth/verify', request)).data;
    },
  };
}
