import { z } from "zod";

/** Parses `input`, or throws one readable error that names `inputName` and each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new Error(`Invalid ${inputName}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}
