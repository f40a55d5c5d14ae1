import { useState } from "react";

import type { Level } from "../domain/level";
import { type ProfileInput, profileNameSchema } from "../domain/profile";

export type ProfileForm = ProfileInput & {
  isDirty: boolean;
  isNameRejected: boolean;
  setName: (name: string) => void;
  setLevel: (level: Level) => void;
  submitForm: () => void;
};

/** An empty name is reported on submission, and a long one as soon as it is typed. */
export function useProfileForm(
  initialInput: ProfileInput,
  onSubmit: (input: ProfileInput) => void
): ProfileForm {
  const [name, setName] = useState(initialInput.name);
  const [level, setLevel] = useState(initialInput.level);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedName = profileNameSchema.safeParse(name);

  function submitForm(): void {
    setWasSubmitted(true);
    if (parsedName.success) {
      onSubmit({ name: parsedName.data, level });
    }
  }

  const isNameRejected = !parsedName.success && (wasSubmitted || name.trim() !== "");
  const isDirty = name !== initialInput.name || level !== initialInput.level;
  return { name, level, isDirty, isNameRejected, setName, setLevel, submitForm };
}
