export type CorpusWork = {
  edition: string;
  author: string;
  title: string;
  /** The books that someone else wrote. */
  authorByBook?: Record<string, string>;
};

/**
 * The works that give quotations and attested forms, the most read at school first. The coverage
 * benchmark reads other works.
 */
export const INDEXED_WORKS: CorpusWork[] = [
  {
    edition: "phi0448.phi001.perseus-lat2",
    author: "César",
    title: "Guerre des Gaules",
    authorByBook: { 8: "Hirtius" },
  },
  { edition: "phi0474.phi013.perseus-lat2", author: "Cicéron", title: "Catilinaires" },
  { edition: "phi0474.phi052.perseus-lat2", author: "Cicéron", title: "De l’amitié" },
  { edition: "phi0474.phi051.perseus-lat1", author: "Cicéron", title: "De la vieillesse" },
  { edition: "phi0690.phi003.perseus-lat2", author: "Virgile", title: "Énéide" },
  { edition: "phi0690.phi001.perseus-lat2", author: "Virgile", title: "Bucoliques" },
  { edition: "phi0690.phi002.perseus-lat2", author: "Virgile", title: "Géorgiques" },
  { edition: "phi1017.phi015.perseus-lat2", author: "Sénèque", title: "Lettres à Lucilius" },
  { edition: "phi0631.phi001.perseus-lat3", author: "Salluste", title: "Conjuration de Catilina" },
  { edition: "phi0959.phi006.perseus-lat2", author: "Ovide", title: "Métamorphoses" },
  { edition: "phi0893.phi001.perseus-lat2", author: "Horace", title: "Odes" },
  { edition: "phi1318.phi001.perseus-lat1", author: "Pline le Jeune", title: "Lettres" },
  { edition: "phi1351.phi001.perseus-lat1", author: "Tacite", title: "Agricola" },
  { edition: "phi0134.phi001.perseus-lat2", author: "Térence", title: "L’Andrienne" },
];
