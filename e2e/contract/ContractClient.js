import fs from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { SERVER_DIRECTORY } from '../../dev/scripts/environment';
import { ApiClient } from '../support/ApiClient';

const document = JSON.parse(fs.readFileSync(path.join(SERVER_DIRECTORY, 'openapi.json')));
const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

// Responses carry every declared field, as null when it has no value, and no other field.
const schemas = Object.fromEntries(
  Object.entries(document.components.schemas).map(([name, schema]) => [
    name,
    schema.properties
      ? { ...schema, required: Object.keys(schema.properties), additionalProperties: false }
      : schema,
  ]),
);

function expectDocumentedResponse(method, routePath, { status, body }) {
  const description = `${method} ${routePath} with status=${status}`;
  const documentedResponse = document.paths[routePath][method.toLowerCase()].responses[status];
  expect(documentedResponse, `${description} is in openapi.json`).toBeDefined();
  if (body === null) return;

  const { schema } = documentedResponse.content['application/json'];
  ajv.validate({ ...schema, components: { schemas } }, body);
  expect(ajv.errors, `schema errors of ${description}`).toBeNull();
}

/** Returns `{status, body, headers}` of each request, once it matches server/openapi.json. */
export class ContractClient extends ApiClient {
  async requestJson(method, routePath, options) {
    const response = await this.send(method, routePath, options);
    const text = await response.text();
    const result = {
      status: response.status,
      body: text ? JSON.parse(text) : null,
      headers: Object.fromEntries(response.headers),
    };
    expectDocumentedResponse(method, routePath, result);
    return result;
  }

  signIn(identifier, password) {
    return this.post('/auth/login', { identifier, password });
  }

  async getRunSheets() {
    return (await this.get('/runsheets')).body.runSheets;
  }
}
