import { type PropsWithChildren, type ReactElement, type ReactNode, useRef } from "react";
import { Keyboard, type StyleProp, useWindowDimensions, View, type ViewStyle } from "react-native";
import { Dropdown, type IDropdownRef } from "react-native-element-dropdown";

import { RADIUS, SPACING } from "../../constants/layout";
import { createStyleHook, useColors } from "../../contexts/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import type { SelectorOption, SelectorProps } from "./selector";
import { Touchable } from "./Touchable";

type Props<Value> = PropsWithChildren<SelectorProps<Value>> & {
  triggerStyle?: StyleProp<ViewStyle>;
};

const BACKDROP_COLOR = "rgba(25, 21, 16, 0.45)";
const MAX_MENU_WIDTH = 420;
const MAX_MENU_HEIGHT_RATIO = 0.8;

/** `children` is the content of the button that opens the list. */
export function DropdownMenu<Value>({
  label,
  options,
  value,
  onChange,
  triggerStyle,
  children,
}: Props<Value>): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const dropdownRef = useRef<IDropdownRef>({ open: () => undefined, close: () => undefined });
  const menuSize = {
    width: Math.min(width - 2 * SPACING.lg, MAX_MENU_WIDTH),
    maxHeight: height * MAX_MENU_HEIGHT_RATIO,
  };

  function openMenu(): void {
    Keyboard.dismiss();
    dropdownRef.current.open();
  }

  function selectByLabel(optionLabel: string): void {
    const option = options.find((candidate) => candidate.label === optionLabel);
    if (option) {
      onChange(option.value);
    }
  }

  function renderOption(option: SelectorOption<Value>): ReactElement {
    const isSelected = option.value === value;
    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        style={[styles.option, isSelected && styles.selectedOption]}
        onPress={() => {
          dropdownRef.current.close();
          onChange(option.value);
        }}
      >
        <OptionLabel option={option} />
        {isSelected && <Icon name="check" color="accent" size={20} />}
      </Touchable>
    );
  }

  return (
    <View>
      <Touchable
        aria-label={label}
        // The library's backdrop hides the list from VoiceOver, so each option is also an action.
        accessibilityActions={options.map((option) => ({
          name: option.label,
          label: option.label,
        }))}
        onAccessibilityAction={({ nativeEvent }) => selectByLabel(nativeEvent.actionName)}
        onPress={openMenu}
        style={triggerStyle}
      >
        {children}
      </Touchable>
      {/* The library's own button has no accessibility role, so only its list is shown. */}
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        data={options}
        labelField="label"
        valueField="label"
        placeholder=""
        autoScroll={false}
        flatListProps={{ role: "radiogroup", accessibilityLabel: label }}
        onChange={(option) => onChange(option.value)}
        renderItem={renderOption}
        renderRightIcon={() => null}
        activeColor={colors.accentSoft}
        backgroundColor={BACKDROP_COLOR}
        style={styles.anchor}
        containerStyle={[styles.menu, menuSize]}
      />
    </View>
  );
}

export function OptionLabel({ option }: { option: SelectorOption<unknown> }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.optionLabel}>
      <AppText>{option.label}</AppText>
      <AppText variant="detail" color="textMuted">
        {option.detail}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  anchor: { height: 0, overflow: "hidden" },
  menu: {
    // On a tablet, the library aligns the list with its button, even past the edge of the screen.
    left: 0,
    alignSelf: "center",
    backgroundColor: colors.surface,
    borderColor: colors.separator,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  option: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  selectedOption: { backgroundColor: colors.accentSoft },
  optionLabel: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.md,
  },
}));
