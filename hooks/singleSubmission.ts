import { useRef } from "react";

import type { Mutation } from "./profileData";

/**
 * Returns a function that runs `mutation` once, and again only if it failed. A ref is needed,
 * because the second tap of a double tap can arrive before the next render.
 */
export function useSingleSubmission<Variables, Result>(
  mutation: Mutation<Variables, Result>
): (variables: Variables, onSuccess: (result: Result) => void) => void {
  const isSubmitted = useRef(false);
  return (variables, onSuccess) => {
    if (isSubmitted.current) {
      return;
    }
    isSubmitted.current = true;
    mutation.mutate(variables, {
      onSuccess,
      onError: () => {
        isSubmitted.current = false;
      },
    });
  };
}
