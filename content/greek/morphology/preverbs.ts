import { applyReplacements, type Replacement } from "../../../domain/replacements";
import { parseSpelling } from "./accents";

export const PREVERBS = parseSpelling(
  "ἀμφι ἀνα ἀντι ἀπο δια εἰσ ἐκ ἐν ἐπι κατα μετα παρα περι προ προσ συν ὑπερ ὑπο"
).split(" ");

/** `+` stands between the preverb and the verb. */
const JUNCTION_REPLACEMENTS: Replacement[] = [
  [/(?<!περ|πρ)[αιο]\+(?=[αεηιουω])/, "+"],
  [/π\+(?=[αεηιουω]{1,2}\u0314)/, "φ+"],
  [/τ\+(?=[αεηιουω]{1,2}\u0314)/, "θ+"],
  [/κ\+(?=[αεηιουω])/, "ξ+"],
  [/ν\+(?=[πβφψμ])/, "μ+"],
  [/ν\+(?=[κγχξ])/, "γ+"],
  [/ν\+λ/, "λ+λ"],
  [/συν\+(?=ζ|σ[^αεηιουω])/, "συ+"],
  [/συν\+([σρ])/, "συ$1+$1"],
  [/(?<=[αιο])\+ρ/, "ρ+ρ"],
  [/ο\+([ιυ])[\u0313\u0314]/, "ο+$1\u0308"],
  [/\+(\p{L}{1,2})[\u0313\u0314]/u, "+$1"],
  [/\+/, ""],
];

/** Joins `preverbs` to `form`, with elision, aspiration and assimilation. */
export function attachPreverbs(preverbs: string[], form: string): string {
  return preverbs.reduceRight(
    (compound, preverb) => applyReplacements(`${preverb}+${compound}`, JUNCTION_REPLACEMENTS),
    form
  );
}
