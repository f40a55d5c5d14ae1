import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyleHook } from "../../contexts/theme";
import type { DictId } from "../../domain/dictionary";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";

function Letters({ text }: { text: string }): ReactNode {
  return (
    <AppText font="semibold" color="accent" maxScale={1}>
      {text}
    </AppText>
  );
}

const GLYPHS: Record<DictId, ReactNode> = {
  french: <Letters text="Aa" />,
  latin: <Icon name="latin" color="accent" size={22} />,
  greek: <Letters text="Ω" />,
  law: <Icon name="law" color="accent" size={22} />,
  geography: <Icon name="geography" color="accent" size={22} />,
  ai: <Icon name="ai" color="accent" size={22} />,
};

export function DictionaryIcon({ dictId }: { dictId: DictId }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      {GLYPHS[dictId]}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    backgroundColor: colors.accentSoft,
  },
}));
