import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";

import { getLocalDate, type LocalDate } from "../domain/localDate";
import { useServices } from "./services";
import { useRequiredContext } from "./useRequiredContext";

/** Polling covers midnight, daylight saving and a change of time zone alike. */
const POLL_INTERVAL_MS = 10_000;

const TodayContext = createContext<LocalDate | null>(null);

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { getNow } = useServices();
  const [today, setToday] = useState(() => getLocalDate(getNow()));

  useEffect(() => {
    const refreshToday = (): void => setToday(getLocalDate(getNow()));
    const timer = setInterval(refreshToday, POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", refreshToday);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getNow]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

export function useToday(): LocalDate {
  return useRequiredContext(TodayContext, "TodayContext");
}
