import { createContext, type PropsWithChildren, type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

import { useRequiredContext } from "../../contexts/useRequiredContext";

// Stand-ins for the two native views under NativeTabs, which draw no tab bar in Jest.

type TabSelection = { selectedScreenKey: string; provenance: number; actionOrigin: "user" };

type HostProps = {
  navStateRequest: { selectedScreenKey: string; baseProvenance: number };
  onTabSelected: (event: { nativeEvent: TabSelection }) => void;
};

const HostContext = createContext<HostProps | null>(null);

export function Host({ children, ...props }: PropsWithChildren<HostProps>): ReactNode {
  return <HostContext value={props}>{children}</HostContext>;
}

/** The content stays mounted once selected. Mounting all five tabs would slow every test. */
export function Screen({
  screenKey,
  title,
  children,
}: PropsWithChildren<{ screenKey: string; title: string }>): ReactNode {
  const { navStateRequest, onTabSelected } = useRequiredContext(HostContext, "HostContext");
  const isSelected = navStateRequest.selectedScreenKey === screenKey;
  const [isMounted, setIsMounted] = useState(isSelected);
  if (isSelected && !isMounted) {
    setIsMounted(true);
  }
  const nativeEvent: TabSelection = {
    selectedScreenKey: screenKey,
    provenance: navStateRequest.baseProvenance + 1,
    actionOrigin: "user",
  };
  return (
    <>
      <Pressable
        role="tab"
        aria-label={title}
        aria-selected={isSelected}
        onPress={() => onTabSelected({ nativeEvent })}
      />
      <View aria-hidden={!isSelected}>{isMounted && children}</View>
    </>
  );
}
