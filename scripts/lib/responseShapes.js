const {createHash} = require('node:crypto');

/** Lists `path:type` for `schema` and for each value that it requires, recursively. */
function listRequiredValues(schema, path, schemasByName) {
  if (schema.$ref) {
    const name = schema.$ref.split('/').at(-1);
    return listRequiredValues(schemasByName[name], path, schemasByName);
  }
  const variants = schema.allOf ?? schema.anyOf ?? schema.oneOf ?? [];
  const children = [
    ...variants.map(variant => [variant, path]),
    ...(schema.items ? [[schema.items, `${path}[]`]] : []),
    ...(schema.required ?? []).map(name => [
      schema.properties[name],
      `${path}.${name}`,
    ]),
  ];
  return [
    `${path}:${schema.type}`,
    ...children.flatMap(([child, childPath]) =>
      listRequiredValues(child, childPath, schemasByName),
    ),
  ];
}

/** Hashes the required fields of the GET responses in the OpenAPI `document`. */
function hashResponseShapes({paths, components}) {
  const values = Object.entries(paths).flatMap(([path, {get}]) => {
    const schema = get?.responses[200]?.content?.['application/json']?.schema;
    return schema ? listRequiredValues(schema, path, components.schemas) : [];
  });
  return createHash('sha256')
    .update(values.sort().join())
    .digest()
    .readUInt32BE();
}

module.exports = {hashResponseShapes};
