import type { ReactNode } from "react";

import { useServices } from "../../../contexts/services";

export default function TabsLayout(): ReactNode {
  const { TabLayout } = useServices();
  return <TabLayout />;
}
