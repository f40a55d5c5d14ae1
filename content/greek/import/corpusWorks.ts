export type CorpusWork = { id: string; author: string; title: string; isProse: boolean };

function listWorks(
  authorId: string,
  author: string,
  genre: "prose" | "verse",
  works: string
): CorpusWork[] {
  return works.split(/,\s+/).map((work) => {
    const [workId, ...titleWords] = work.split(" ");
    const title = titleWords.join(" ");
    return { id: `${authorId}-${workId}`, author, title, isProse: genre === "prose" };
  });
}

/** The GLAUx texts that the builder reads, by TLG number. Quotations come from the earliest listed. */
export const INDEXED_WORKS: CorpusWork[] = [
  ...listWorks(
    "0032",
    "Xénophon",
    "prose",
    `006 Anabase, 002 Mémorables, 005 Apologie de Socrate, 009 Agésilas,
    010 Constitution des Lacédémoniens, 011 Les Revenus, 012 Le Commandant de la cavalerie,
    013 De l’art équestre, 014 L’Art de la chasse`
  ),
  ...listWorks(
    "0059",
    "Platon",
    "prose",
    "003 Criton, 004 Phédon, 011 Le Banquet, 023 Gorgias, 031 Timée"
  ),
  ...listWorks("0010", "Isocrate", "prose", "007 À Démonicos, 011 Panégyrique"),
  ...listWorks("0540", "Lysias", "prose", "002 Oraison funèbre, 006 Contre Andocide"),
  ...listWorks(
    "0014",
    "Démosthène",
    "prose",
    `002 Deuxième Olynthienne, 003 Troisième Olynthienne, 006 Deuxième Philippique,
    009 Troisième Philippique, 019 Sur l’ambassade`
  ),
  ...listWorks("0096", "Ésope", "prose", "002b Fables"),
  ...listWorks("0062", "Lucien", "prose", "012 Histoires vraies"),
  ...listWorks(
    "0086",
    "Aristote",
    "prose",
    "010 Éthique à Nicomaque, 034 Poétique, 038 Rhétorique"
  ),
  ...listWorks("0557", "Épictète", "prose", "002 Manuel"),
  ...listWorks("0562", "Marc Aurèle", "prose", "001 Pensées"),
  ...listWorks(
    "0007",
    "Plutarque",
    "prose",
    "001 Vie de Thésée, 007 Vie de Solon, 012 Vie de Périclès, 047 Vie d’Alexandre"
  ),
  ...listWorks("0548", "Pseudo-Apollodore", "prose", "001 Bibliothèque, 002 Épitomé"),
  ...listWorks(
    "0011",
    "Sophocle",
    "verse",
    `002 Antigone, 004 Œdipe roi, 001 Les Trachiniennes, 003 Ajax, 005 Électre, 006 Philoctète,
    007 Œdipe à Colone`
  ),
  ...listWorks(
    "0006",
    "Euripide",
    "verse",
    "002 Alceste, 003 Médée, 005 Hippolyte, 016 Oreste, 017 Les Bacchantes"
  ),
  ...listWorks("0012", "Homère", "verse", "001 Iliade, 002 Odyssée"),
  ...listWorks("0020", "Hésiode", "verse", "001 Théogonie, 002 Les Travaux et les Jours"),
  ...listWorks(
    "0085",
    "Eschyle",
    "verse",
    `003 Prométhée enchaîné, 001 Les Suppliantes, 002 Les Perses, 004 Les Sept contre Thèbes,
    005 Agamemnon, 006 Les Choéphores, 007 Les Euménides`
  ),
  ...listWorks(
    "0019",
    "Aristophane",
    "verse",
    "003 Les Nuées, 006 Les Oiseaux, 009 Les Grenouilles"
  ),
];
