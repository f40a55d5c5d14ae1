import { z } from "zod";

import { writeTestFile } from "../../__tests__/testFiles";
import { readJsonFile, readTsvFile } from "../readSourceFile";
import { visitXmlElements, type XmlElement } from "../readXmlFile";

const wordSchema = z.object({ word: z.string(), count: z.coerce.number() });

function readSentences(text: string) {
  const elements: XmlElement[] = [];
  visitXmlElements(writeTestFile("a.xml", text), "s", (element) => elements.push(element));
  return elements;
}

it.each([
  ["a syntax error", '[\n{"word": "a",\n"count": }]', "a.json:3: SyntaxError"],
  ["a wrong type", '[\n{"count": 1,\n"word": 2}]', "a.json:3: 0.word: Invalid input"],
  ["a missing field", '[\n{"count": 1}]', "a.json:2: 0.word: Invalid input"],
])("locates %s in JSON", (_, text, expectedMessage) => {
  expect(() => readJsonFile(writeTestFile("a.json", text), z.array(wordSchema))).toThrow(
    expectedMessage
  );
});

it("reads TSV rows by the names of the header", () => {
  const file = writeTestFile("a.tsv", "\uFEFFcount\tnote\tword\r\n2\t\te\u0301te\u0301\r\n\r\n");
  expect(readTsvFile(file, wordSchema)).toEqual([{ word: "été", count: 2 }]);
});

it("locates a malformed TSV cell", () => {
  const file = writeTestFile("a.tsv", "a\t1\nb\tmany\n");
  expect(() => readTsvFile(file, wordSchema, ["word", "count"])).toThrow("a.tsv:2: count: Invalid");
});

it("reads an XML element with the text of its descendants", () => {
  expect(readSentences('<text>\n<s n="1">a &amp; <w>b</w></s></text>')).toMatchObject([
    { line: 2, attributes: { n: "1" }, text: "a & b", children: [{ name: "w", text: "b" }] },
  ]);
});

it("locates the end of a truncated XML file", () => {
  expect(() => readSentences("<text>\n<s>a")).toThrow(/a\.xml:2: .*unclosed tag/);
});
