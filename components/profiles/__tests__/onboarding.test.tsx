import { screen } from "@testing-library/react-native";

import { readDefinition } from "../../../dev/testing/basePacks";
import { getButton, pickLevel } from "../../../dev/testing/flows";
import { doublePressButton, pressButton, typeText } from "../../../dev/testing/interactions";
import { getEntryUrl, launchApp } from "../../../dev/testing/renderApp";
import { TestDevice } from "../../../dev/testing/TestDevice";

const NAME_ERROR = "Enter a name of 1 to 30 characters.";

it("previews a definition at the chosen level", async () => {
  await launchApp(new TestDevice());

  await pickLevel("CP-CE2");

  expect(screen.getByText(await readDefinition("french:éphémère", 1))).toBeOnTheScreen();
});

it.each(["", "   ", "a".repeat(31)])("refuses the name %j", async (name) => {
  await launchApp(new TestDevice());
  expect(screen.queryByRole("alert")).not.toBeOnTheScreen();

  await typeText("First name", name);
  await pressButton("Create profile");

  expect(screen.getByRole("alert", { name: NAME_ERROR })).toBeOnTheScreen();
});

it("accepts a name of 30 characters, without its surrounding spaces", async () => {
  const name = "a".repeat(30);
  await launchApp(new TestDevice());

  await typeText("First name", ` ${name} `);
  await pressButton("Create profile");

  expect(getButton(`${name}, switch profile`)).toBeOnTheScreen();
});

it("creates one profile on a double tap", async () => {
  await launchApp(new TestDevice());

  await typeText("First name", "Léa");
  await doublePressButton("Create profile");
  await pressButton("Léa, switch profile");

  expect(screen.getAllByRole("button", { name: "Léa" })).toHaveLength(1);
});

it("comes before a deep link when there is no profile", async () => {
  await launchApp(new TestDevice(), getEntryUrl("french:maison"));

  expect(getButton("Create profile")).toBeOnTheScreen();
});
