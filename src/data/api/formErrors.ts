import {getFieldErrors, type ApiError} from './errors';

/** Shows the validation messages of `error` at those of `fields` that it names. Returns whether there were any. */
export function showFieldErrors<Field extends string>(
  error: ApiError,
  fields: readonly Field[],
  setError: (field: NoInfer<Field>, fieldError: {message?: string}) => void,
): boolean {
  const messages = getFieldErrors(error);
  const refusedFields = fields.filter(field => messages[field]);
  refusedFields.forEach(field => setError(field, {message: messages[field]}));
  return refusedFields.length > 0;
}
