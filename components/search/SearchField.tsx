import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { MAX_QUERY_LENGTH } from "../../domain/search/cleanQuery";
import { Icon } from "../ui/Icon";
import { IconButton } from "../ui/IconButton";
import { TextField } from "../ui/TextField";

type Props = { query: string; onChange: (query: string) => void };

export function SearchField({ query, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const hasQuery = useRef(false);

  useEffect(() => {
    hasQuery.current = query !== "";
  }, [query]);

  // Back from an entry, the query is selected, so that the next word replaces it.
  useFocusEffect(
    useCallback(() => {
      const frame = requestAnimationFrame(() => hasQuery.current && inputRef.current?.focus());
      return () => {
        cancelAnimationFrame(frame);
        inputRef.current?.blur();
      };
    }, [])
  );

  function clearQuery(): void {
    onChange("");
    inputRef.current?.focus();
  }

  return (
    <TextField
      ref={inputRef}
      role="searchbox"
      label={t("search.placeholder")}
      placeholder={t("search.placeholder")}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      selectTextOnFocus
      leading={<Icon name="search" />}
      trailing={
        query !== "" && (
          <IconButton icon="closeCircle" label={t("search.clearQuery")} onPress={clearQuery} />
        )
      }
    />
  );
}
