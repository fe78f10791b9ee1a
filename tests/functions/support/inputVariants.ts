interface InputField {
  /** Such as `days.0.name`. */
  path: string;
  value: unknown;
}

/** Lists the primitive values of `input`, at any depth. */
export function listFields(input: object, pathPrefix = ''): InputField[] {
  return Object.entries(input).flatMap(([key, value]) =>
    typeof value === 'object'
      ? listFields(value, `${pathPrefix}${key}.`)
      : [{ path: `${pathPrefix}${key}`, value }],
  );
}

export function replaceField(input: object, { path, value }: InputField) {
  const copy = structuredClone(input);
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[keys.at(-1)] = value;
  return copy;
}
