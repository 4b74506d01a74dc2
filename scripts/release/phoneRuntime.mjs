import { parseSync, transformSync, traverse } from '@babel/core';
import globals from 'globals';
import { listPhoneSources, readProjectFile } from './project.mjs';

const PHONE_GLOBALS = new Set([
  ...Object.keys(globals.es2021),
  ...['AbortController', 'FormData', 'console', 'performance', 'process', 'queueMicrotask'],
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  ...['requestAnimationFrame', 'cancelAnimationFrame'],
]);
const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
// Methods that browsers have, and that Hermes or React Native's polyfills lack on a platform.
const MISSING_METHODS = ['formatRange', 'formatToParts', 'throwIfAborted', 'toSorted'];

function parseWithoutTypes(file) {
  const options = { filename: file, babelrc: false, configFile: false };
  const typescript = ['@babel/plugin-transform-typescript', { isTSX: file.endsWith('.tsx') }];
  const { code } = transformSync(readProjectFile(file), { ...options, plugins: [typescript] });
  return parseSync(code, { ...options, parserOpts: { plugins: ['jsx'] } });
}

function listMissingFeatures(file) {
  const features = [];
  traverse(parseWithoutTypes(file), {
    Program({ scope }) {
      features.push(...Object.keys(scope.globals).filter(name => !PHONE_GLOBALS.has(name)));
    },
    'MemberExpression|OptionalMemberExpression'({ node: { object, property } }) {
      if (object.name === 'Intl' && !HERMES_INTL_MEMBERS.includes(property.name)) {
        features.push(`Intl.${property.name}`);
      }
      if (MISSING_METHODS.includes(property.name)) features.push(`.${property.name}`);
    },
  });
  return features;
}

export function checkPhoneRuntime() {
  return listPhoneSources().flatMap(file =>
    listMissingFeatures(file).map(feature => `${file} uses ${feature}`)
  );
}
