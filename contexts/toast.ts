import { createContext } from "react";

import type { IconName } from "../constants/icons";
import { useRequiredContext } from "./useRequiredContext";

export type Toast = {
  message: string;
  /** A toast replaces the previous one of its kind. The default is "info". */
  kind?: "info" | "error" | "celebration";
  icon?: IconName;
  onUndo?: () => void;
};

export const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ToastContext, "ToastContext");
}
