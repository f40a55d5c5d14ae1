import { getInitial, profileNameSchema } from "../profile";

it.each([
  ["A", "A"],
  ["Léa\0", "Léa"],
  ["  Jean \n Luc ", "Jean Luc"],
  ["e\u0301".repeat(30), "é".repeat(30)],
  ["🦊".repeat(30), "🦊".repeat(30)],
])("accepts and normalizes the name %j", (name, expected) => {
  expect(profileNameSchema.parse(name)).toBe(expected);
});

it.each(["", "   ", "\u200b", "a".repeat(31)])("rejects the name %j", (name) => {
  expect(profileNameSchema.safeParse(name).success).toBe(false);
});

it("takes a whole upper-case character as the initial", () => {
  expect(["élodie", "🦊 Léo"].map(getInitial)).toEqual(["É", "🦊"]);
});
