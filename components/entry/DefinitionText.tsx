import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderHandlers, StyleSheet, Text } from "react-native";

import { listWords, splitWords } from "../../domain/words";
import { AppText } from "../ui/AppText";

type Props = { text: string; labels?: string[]; onLookUp: (word: string) => void };

const LONG_PRESS_DELAY_MS = 450;
/** Screen readers get one action per word of at least this length. */
const MIN_ACTION_WORD_LENGTH = 6;

/** A definition in which a long press on a word looks it up. */
export function DefinitionText({ text, labels = [], onLookUp }: Props): ReactNode {
  const { t } = useTranslation();
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const cancelPress = (): void => clearTimeout(timer.current);
  useEffect(() => cancelPress, []);

  // One timer serves all the words. Scrolling or lifting the finger cancels it.
  function createPressHandlers(word: string): GestureResponderHandlers {
    return {
      onStartShouldSetResponder: () => true,
      onResponderGrant: () => {
        timer.current = setTimeout(() => onLookUp(word), LONG_PRESS_DELAY_MS);
      },
      onResponderRelease: cancelPress,
      onResponderTerminate: cancelPress,
    };
  }

  const actionWords = new Set(
    listWords(text).filter((word) => word.length >= MIN_ACTION_WORD_LENGTH)
  );
  return (
    <AppText
      accessibilityActions={Array.from(actionWords, (word) => ({
        name: word,
        label: t("entry.lookUp", { word }),
      }))}
      onAccessibilityAction={({ nativeEvent }) => onLookUp(nativeEvent.actionName)}
      style={styles.text}
    >
      {labels.length > 0 && (
        <AppText font="italic" color="textMuted">{`(${labels.join(", ")}) `}</AppText>
      )}
      {splitWords(text).map(({ offset, value, isWord }) =>
        isWord ? (
          <Text key={offset} role="none" {...createPressHandlers(value)}>
            {value}
          </Text>
        ) : (
          value
        )
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { userSelect: "none" } });
