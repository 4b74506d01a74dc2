// Checks what ships, as far as that is possible without Xcode and the Android SDK.
// Run `npm run bundle` first: the phone's checks read the bundles' source maps.
import { checkAutolinking, checkCodegen } from './release/nativeModules.mjs';
import { checkPermissions } from './release/permissions.mjs';
import { checkPhoneRuntime } from './release/phoneRuntime.mjs';
import { checkStandIns } from './release/standIns.mjs';
import { buildWebClient, checkFirstLoad } from './release/webClient.mjs';

const webClient = await buildWebClient();

// Each check returns a list of problems.
const checks = {
  'no stand-in in a bundle or in the server': () => checkStandIns(webClient),
  'every native library is autolinked': checkAutolinking,
  'codegen accepts every native module': checkCodegen,
  'every requested permission is declared': checkPermissions,
  'the phone uses only what Hermes has': checkPhoneRuntime,
  'the first load of the web client is within its budget': () => checkFirstLoad(webClient),
};

for (const [name, runCheck] of Object.entries(checks)) {
  const problems = runCheck();
  console.log(`${problems.length === 0 ? 'ok  ' : 'FAIL'} ${name}`);
  for (const problem of problems) console.log(`       ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
}
