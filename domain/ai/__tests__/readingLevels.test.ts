import { LEVELS } from "../../level";
import { getReadingLevel } from "../readingLevels";

it("maps the seven levels to four reading levels", () => {
  expect(LEVELS.map((level) => getReadingLevel(level).name).join(" ")).toBe(
    "everyday everyday curious curious student student expert"
  );
});
