import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { apiDocs, apiDocsFile } from './api-docs.ts';

test('docs/api.md matches the contract (run `npm run docs:api` if not)', () => {
  assert.equal(readFileSync(apiDocsFile, 'utf8'), apiDocs());
});
