import { ETYMON_PARSERS } from "../parseEtymons";

it.each([
  ["Du grec ancien θρόνος, thrónos (« siège »).", ["θρόνος"]],
  ["Du latin schola (« leçon »), du grec ancien σχολή, skholế.", ["σχολή"]],
  ["Formé du grec ancien ἵππος, híppos (« cheval ») et de δρόμος, drómos.", ["ἵππος", "δρόμος"]],
  ["Pris au grec ναυτικός, dérivé de ναῦς, apparenté au verbe de νέω.", ["ναυτικός", "ναῦς"]],
  ["Du grec ἄτομος, de ἀ- et de τέμνω.", ["ἄτομος", "τέμνω"]],
  ["Du latin pater, apparenté au grec ancien πατήρ.", []],
  ["Du latin conscientia, calque du grec συνείδησις.", []],
  ["Peut-être du grec ancien κόπτω.", []],
  ["Du latin nox. On le retrouve du grec νύξ au sanskrit.", []],
])("reads in « %s » the Greek etymons %j", (etymology, expectedEtymons) => {
  expect(ETYMON_PARSERS.greek(etymology).map(({ etymon }) => etymon)).toEqual(expectedEtymons);
});
