import { readdirSync } from 'node:fs';
import path from 'node:path';
import { listPhoneSources, readProjectFile, ROOT_DIRECTORY } from './project.mjs';

const MANIFEST = 'apps/mobile/android/app/src/main/AndroidManifest.xml';
const KOTLIN_DIRECTORY = 'apps/mobile/android/app/src/main/java/app/quintet';
const INFO_PLIST = 'apps/mobile/ios/Quintet/Info.plist';
const PODFILE = 'apps/mobile/ios/Podfile';

const inManifest = name => [
  MANIFEST,
  `<uses-permission android:name="android.permission.${name}" />`,
];
const inInfoPlist = name => [INFO_PLIST, `<key>NS${name}UsageDescription</key>`];

function convertToPascalCase(constantName) {
  return constantName.toLowerCase().replace(/(?:^|_)(\w)/g, (_, letter) => letter.toUpperCase());
}

// Each rule maps a use in the code to the texts that the native projects must then contain.
const RULES = [
  [/PERMISSIONS\.ANDROID\.(\w+)/g, name => [inManifest(name)]],
  [
    /PERMISSIONS\.IOS\.(\w+)/g,
    name => [inInfoPlist(convertToPascalCase(name)), [PODFILE, `'${convertToPascalCase(name)}'`]],
  ],
  [
    /FOREGROUND_SERVICE_TYPE_(\w+)/g,
    name => [inManifest('FOREGROUND_SERVICE'), inManifest(`FOREGROUND_SERVICE_${name}`)],
  ],
  [/requestNotifications\(/g, () => [inManifest('POST_NOTIFICATIONS')]],
  [/setCommunicationDevice\(/g, () => [inManifest('MODIFY_AUDIO_SETTINGS')]],
  [/react-native-haptic-feedback/g, () => [inManifest('VIBRATE')]],
  [/NetInfo\.addEventListener\(/g, () => [inManifest('ACCESS_NETWORK_STATE')]],
  [/launchImageLibrary\(/g, () => [inInfoPlist('PhotoLibrary')]],
  // The share sheet offers "Save Image".
  [/Share\.open\(/g, () => [inInfoPlist('PhotoLibraryAdd')]],
];

export function checkPermissions() {
  const kotlinFiles = readdirSync(path.join(ROOT_DIRECTORY, KOTLIN_DIRECTORY)).map(
    name => `${KOTLIN_DIRECTORY}/${name}`
  );
  const code = [...listPhoneSources(), ...kotlinFiles].map(readProjectFile).join('\n');
  return RULES.flatMap(([pattern, listDeclarations]) =>
    [...code.matchAll(pattern)].flatMap(([use, name]) =>
      listDeclarations(name)
        .filter(([file, declaration]) => !readProjectFile(file).includes(declaration))
        .map(([file, declaration]) => `${use} needs ${declaration} in ${file}`)
    )
  );
}
