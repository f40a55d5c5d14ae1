import { groupBy } from "../../domain/collections";
import type { AuthoredTerm } from "./termCollection";

/** No corpus gives a frequency, so terms rank by `minLevel`, then by their inbound link count. */
export function rankTerms(terms: AuthoredTerm[]): AuthoredTerm[] {
  const linksByHeadword = groupBy(
    terms.flatMap(({ related }) => related),
    (headword) => headword
  );
  const countLinks = ({ headword }: AuthoredTerm): number =>
    linksByHeadword.get(headword)?.length ?? 0;
  return terms.toSorted(
    (left, right) => left.minLevel - right.minLevel || countLinks(right) - countLinks(left)
  );
}
