export function serializeNullableJson(value: object | null): string | null {
  return value === null ? null : JSON.stringify(value);
}

export function parseNullableJson<Value>(json: string | null): Value | null {
  return json === null ? null : (JSON.parse(json) as Value);
}
