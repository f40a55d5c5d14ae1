import type { SenseBody } from "../../domain/entry";
import type { Definition } from "../authored/collection";

type Texts = { child: string; text: string };

const CHILD_LEVEL = 1;
const STANDARD_LEVEL = 3;

export function listDefinitions({ child, text }: Texts): Definition[] {
  return [
    { level: CHILD_LEVEL, text: child, path: ["child"] },
    { level: STANDARD_LEVEL, text, path: ["text"] },
  ];
}

export function createSense({ child, text }: Texts): SenseBody {
  return { textByLevel: { [CHILD_LEVEL]: child, [STANDARD_LEVEL]: text } };
}
