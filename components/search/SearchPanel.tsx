import { type PropsWithChildren, type ReactNode, useState } from "react";

import type { DictId } from "../../domain/dictionary";
import { cleanQuery } from "../../domain/search/cleanQuery";
import { PackGate } from "../dictionaries/PackGate";
import { ScreenToolbar } from "../ui/Screen";
import { SearchField } from "./SearchField";
import { SearchHome } from "./SearchHome";
import { SearchResults } from "./SearchResults";

/** `children` go under the field. Since they come from the parent, typing does not render them. */
export function SearchPanel({
  dictId,
  children,
}: PropsWithChildren<{ dictId: DictId }>): ReactNode {
  const [input, setInput] = useState("");
  const query = cleanQuery(input);
  return (
    <>
      <ScreenToolbar>
        <SearchField query={input} onChange={setInput} />
        {children}
      </ScreenToolbar>
      <PackGate dictId={dictId}>
        {(pack) =>
          query === "" ? (
            <SearchHome pack={pack} />
          ) : (
            <SearchResults dictId={dictId} query={query} />
          )
        }
      </PackGate>
    </>
  );
}
