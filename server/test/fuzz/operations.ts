import openApiDocument from '../../openapi.json' with { type: 'json' };

function describeOperation(path, method, { parameters = [], requestBody, responses }) {
  const [contentType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  const bodyFields = Object.keys(content?.schema.properties ?? {});
  return {
    name: `${method.toUpperCase()} ${path}`,
    path,
    method,
    statuses: Object.keys(responses).map(Number),
    contentType,
    bodyFields,
    queryFields: parameters.filter((parameter) => parameter.in === 'query').map(({ name }) => name),
    fields: [...parameters.map(({ name }) => name), ...bodyFields],
  };
}

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) =>
    describeOperation(path, method, operation),
  ),
);

function toBuffer(value) {
  const isRaw = typeof value === 'string' || Buffer.isBuffer(value);
  return Buffer.from(isRaw ? value : String(JSON.stringify(value)));
}

function listDefinedEntries(values, fields) {
  return Object.entries(values).filter(
    ([field, value]) => fields.includes(field) && value !== undefined,
  );
}

/** Returns the request with its path and query parameters taken from `values`. */
export function startRequest(agent, { method, path, queryFields }, values) {
  const url = path.replace(/{(\w+)}/g, (_match, field) =>
    encodeURIComponent(toBuffer(values[field]).toString()),
  );
  const query = new URLSearchParams();
  for (const [field, value] of listDefinedEntries(values, queryFields)) {
    for (const item of [value].flat()) query.append(field, toBuffer(item).toString());
  }
  return agent[method](`${url}?${query}`);
}

export function sendRequest(agent, operation, values) {
  const pendingRequest = startRequest(agent, operation, values);
  const bodyEntries = listDefinedEntries(values, operation.bodyFields);
  if (operation.contentType === 'application/json') {
    return pendingRequest.send(Object.fromEntries(bodyEntries));
  }
  for (const [field, value] of bodyEntries) {
    if (field === 'file') pendingRequest.attach(field, toBuffer(value), 'upload');
    else pendingRequest.field(field, toBuffer(value).toString());
  }
  return pendingRequest;
}
