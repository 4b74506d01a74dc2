import { readFile, writeFile } from 'node:fs/promises';
import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const DOCUMENT_URL = new URL('../../server/api/openapi.yaml', import.meta.url);
const HEADER = '// Generated from server/api/openapi.yaml by `npm run generate`. Do not edit.\n\n';
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'maxItems', 'enum'];

function collectLimits(schemas) {
  const limitEntries = Object.entries(schemas).flatMap(([name, schema]) => {
    const limits = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
    return limits.length > 0 ? [[name, Object.fromEntries(limits)]] : [];
  });
  return Object.fromEntries(limitEntries);
}

function writeModule(fileName, source) {
  return writeFile(new URL(`src/${fileName}`, import.meta.url), HEADER + source);
}

const types = await openapiTS(DOCUMENT_URL, { rootTypes: true, rootTypesNoSchemaPrefix: true });
await writeModule('api.generated.ts', astToString(types));

const document = parse(await readFile(DOCUMENT_URL, 'utf8'));
const limits = JSON.stringify(collectLimits(document.components.schemas), null, 2);
await writeModule('limits.generated.ts', `export const limits = ${limits} as const;\n`);
