import {type JsonSchema, toJsonSchema} from '@valibot/to-json-schema';
import * as v from 'valibot';
import {errorSchema} from '../schemas/error.js';
import {recordsSchema} from '../schemas/sync.js';
import type {Route} from './route.js';

const errorResponseSchema = v.object({error: errorSchema});
const namedSchemas: Record<string, v.GenericSchema> = {
  ErrorBody: errorSchema,
  Records: recordsSchema,
};

function convertSchema(schema: v.GenericSchema): JsonSchema {
  const jsonSchema = toJsonSchema(schema, {
    target: 'draft-2020-12',
    // `check` and `transform` actions have no JSON Schema form.
    errorMode: 'ignore',
    overrideSchema({valibotSchema}) {
      const name = Object.keys(namedSchemas).find(
        key => namedSchemas[key] === valibotSchema,
      );
      return name && valibotSchema !== schema
        ? {$ref: `#/components/schemas/${name}`}
        : undefined;
    },
  });
  return {...jsonSchema, $schema: undefined};
}

function describeParameters(
  location: 'path' | 'query',
  schema?: v.GenericSchema,
): object[] {
  const {properties = {}, required = []} = schema ? convertSchema(schema) : {};
  return Object.entries(properties).map(([name, property]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: property,
  }));
}

function describeContent(
  jsonSchema?: v.GenericSchema,
  binaryContentTypes: string[] = [],
): object | undefined {
  const entries: [string, object][] = binaryContentTypes.map(type => [
    type,
    {schema: {type: 'string', format: 'binary'}},
  ]);
  if (jsonSchema) {
    entries.push(['application/json', {schema: convertSchema(jsonSchema)}]);
  }
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function describeOperation(route: Route): object {
  const requestContent = describeContent(route.body, route.fileContentTypes);
  const responseContent = describeContent(
    route.response,
    route.responseContentTypes,
  );
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.roles ? [{bearerAuth: route.roles}] : [],
    parameters: [
      ...describeParameters('path', route.params),
      ...describeParameters('query', route.query),
    ],
    requestBody: requestContent && {required: true, content: requestContent},
    responses: {
      [responseContent ? 200 : 204]: {
        description: 'Success',
        content: responseContent,
      },
      default: {$ref: '#/components/responses/Error'},
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = {...paths[path], [route.method]: describeOperation(route)};
  }
  return {
    openapi: '3.1.0',
    info: {title: 'Weftbook API', version: '1.0.0'},
    paths,
    components: {
      securitySchemes: {
        bearerAuth: {type: 'http', scheme: 'bearer', bearerFormat: 'JWT'},
      },
      responses: {
        Error: {
          description: 'Error',
          content: describeContent(errorResponseSchema),
        },
      },
      schemas: Object.fromEntries(
        Object.entries(namedSchemas).map(([name, schema]) => [
          name,
          convertSchema(schema),
        ]),
      ),
    },
  };
}
