import { type PropsWithChildren, type ReactNode, useMemo } from "react";

import { createColors } from "../../constants/colors";
import { ColorsContext, useScheme } from "../../contexts/theme";
import type { DictId } from "../../domain/dictionary";

/** Gives its children the colours of the system's scheme, with the accent of `dictId`. */
export function AccentProvider({
  dictId,
  children,
}: PropsWithChildren<{ dictId: DictId }>): ReactNode {
  const scheme = useScheme();
  // Style sheets are cached by the identity of this object.
  const colors = useMemo(() => createColors(scheme, dictId), [scheme, dictId]);
  return <ColorsContext value={colors}>{children}</ColorsContext>;
}
