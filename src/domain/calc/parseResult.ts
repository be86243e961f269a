/** The value of a field, or the message to show beside it. Both are null while it is empty. */
export type ParseResult<Value> =
  { value: Value; error: null } | { value: null; error: string | null };
