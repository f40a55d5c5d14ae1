/**
 * The classes of terms that the odd-one-out quiz contrasts. The categories of one group exclude
 * each other, and a question never mixes two groups.
 */
export const CATEGORIES = {
  activation: { group: "network", plural: "des fonctions d’activation" },
  loss: { group: "network", plural: "des fonctions de perte" },
  optimizer: { group: "network", plural: "des algorithmes d’optimisation" },
  architecture: { group: "network", plural: "des architectures de réseaux de neurones" },
  predictor: { group: "algorithm", plural: "des méthodes d’apprentissage supervisé" },
  clustering: { group: "algorithm", plural: "des méthodes de partitionnement de données" },
  reduction: { group: "algorithm", plural: "des méthodes de réduction de dimension" },
  search: { group: "algorithm", plural: "des méthodes d’exploration d’un graphe d’états" },
  distribution: { group: "mathematics", plural: "des lois de probabilité" },
  distance: { group: "mathematics", plural: "des mesures d’écart ou de ressemblance" },
  "image-task": { group: "task", plural: "des tâches qui portent sur des images" },
  "text-task": { group: "task", plural: "des tâches qui ne portent que sur du texte" },
  "audio-task": { group: "task", plural: "des tâches qui portent sur du son" },
  dataset: { group: "resource", plural: "des jeux de données ou des bancs d’essai" },
  software: { group: "resource", plural: "des bibliothèques ou des outils logiciels" },
  sensor: { group: "device", plural: "des capteurs" },
  processor: { group: "device", plural: "des circuits de calcul" },
  robot: { group: "device", plural: "des sortes de robots" },
} as const;

export type Category = keyof typeof CATEGORIES;
