import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { TodayProvider } from "../../contexts/today";
import { AppearanceProvider } from "./AppearanceProvider";
import { BundledPackGate } from "./BundledPackGate";
import { MutationErrorReporter } from "./MutationErrorReporter";
import { ProfileSelectionProvider } from "./ProfileSelectionProvider";
import { StorageProvider } from "./StorageProvider";
import { ToastProvider } from "./ToastProvider";

const CACHE_DURATION_MS = 30_000;

/** All data is local: it never goes stale by itself, and needs no network. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: "always",
        staleTime: Infinity,
        gcTime: CACHE_DURATION_MS,
        retry: false,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

export function AppProviders({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        <QueryClientProvider client={queryClient}>
          <StorageProvider>
            <ProfileSelectionProvider>
              <ToastProvider>
                <MutationErrorReporter />
                <BundledPackGate>
                  <TodayProvider>{children}</TodayProvider>
                </BundledPackGate>
              </ToastProvider>
            </ProfileSelectionProvider>
          </StorageProvider>
        </QueryClientProvider>
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}
