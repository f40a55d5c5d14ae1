import { SaxesParser } from "saxes";

import { createIssueError } from "../contentError";
import { readTextFile } from "../readTextFile";

export type XmlElement = {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** The text of the element and of its descendants. */
  text: string;
  line: number;
};

/** Calls `visitElement` with each outermost element named `name`, without keeping the whole tree. */
export function visitXmlElements(
  file: string,
  name: string,
  visitElement: (element: XmlElement) => void
): void {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];

  function appendText(text: string): void {
    for (const element of openElements) {
      element.text += text;
    }
  }

  parser.on("opentag", (tag) => {
    const parent = openElements.at(-1);
    if (parent || tag.name === name) {
      const element = {
        name: tag.name,
        attributes: tag.attributes,
        children: [],
        text: "",
        line: parser.line,
      };
      parent?.children.push(element);
      openElements.push(element);
    }
  });
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("closetag", () => {
    const element = openElements.pop();
    if (element && openElements.length === 0) {
      visitElement(element);
    }
  });
  parser.on("error", ({ message }) => {
    throw createIssueError([{ file, line: parser.line, message }]);
  });
  parser.write(readTextFile(file)).close();
}
