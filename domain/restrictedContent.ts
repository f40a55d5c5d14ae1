import { type EntryBody, mapLinks } from "./entry";

/** Returns `body` without the senses and linked words that children must not see. */
export function removeRestrictedContent(body: EntryBody): EntryBody {
  return {
    ...body,
    senses: body.senses.filter((sense) => !sense.isRestricted),
    etymology: body.isEtymologyRestricted ? undefined : body.etymology,
    links: mapLinks(body.links ?? {}, (links) => links.filter((link) => !link.isRestricted)),
  };
}
