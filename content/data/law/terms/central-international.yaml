- headword: État
  domain: international
  minLevel: 2
  plain: Pays indépendant, avec son territoire, ses habitants et ceux qui le dirigent.
  licence: Personne morale souveraine, constituée d'un territoire, d'une population et d'un pouvoir politique organisé. Sa forme est unitaire ou fédérale.
  master: Sujet originaire du droit international, dont l'existence est un fait que la reconnaissance, selon l'opinion dominante, se borne à déclarer. Pouvoir institutionnalisé, il survit à ses gouvernants ; Weber le caractérise par le monopole de la violence légitime, Kelsen l'identifie à son ordre juridique.
  related: [souveraineté, personne morale]
- headword: souveraineté
  domain: international
  minLevel: 3
  plain: Pouvoir d'un pays de décider lui-même, sans obéir à aucune autorité supérieure.
  licence: Caractère d'un pouvoir suprême à l'intérieur de ses frontières et indépendant à l'extérieur. En France, ce pouvoir appartient au peuple.
  master: Puissance suprême théorisée par Bodin, que la doctrine allemande définit comme la compétence de la compétence. Dans l'ordre international, elle fonde l'égalité des États, la non-intervention et les immunités ; s'engager par traité en est un exercice et non un abandon.
  articles: [const 3, onu 2]
  related: [État, référendum]
- headword: traité
  domain: international
  minLevel: 2
  plain: Accord écrit entre des pays, qui s'engagent à le respecter.
  licence: Accord écrit conclu entre États ou organisations internationales pour produire des effets de droit. Ratifié et publié, il a en France une autorité supérieure à celle des lois.
  master: Source conventionnelle du droit international, quelle que soit sa dénomination, qui doit être exécutée de bonne foi sans que le droit interne puisse servir d'excuse. Il ne lie pas les tiers, admet les réserves compatibles avec son objet et son but, et est nul s'il heurte le jus cogens.
  articles: [const 55, cvdt 2, cvdt 26]
  synonyms: [convention internationale]
  contrasts: [coutume internationale]
  related: [contrôle de conventionnalité]
- headword: coutume internationale
  domain: international
  minLevel: 5
  plain: Règle non écrite que les pays suivent depuis longtemps parce qu'ils s'y sentent obligés.
  licence: Norme non écrite issue d'une pratique générale et constante des États, acceptée par eux comme étant le droit.
  master: Source formée d'une pratique et de l'opinio juris, de même rang que le traité, qui peut la codifier ou la faire naître. Elle est inopposable à l'objecteur persistant ; devant le juge administratif français, elle s'applique sans prévaloir sur la loi.
  related: [coutume]
- headword: contrôle de conventionnalité
  domain: international
  minLevel: 5
  plain: Vérification, par n'importe quel juge, qu'une loi respecte les accords signés avec d'autres pays.
  licence: Examen par le juge ordinaire de la compatibilité d'une norme interne avec un traité. La loi contraire est écartée du litige, sans être abrogée.
  master: Contrôle diffus fondé sur l'article 55 de la Constitution, décliné par le Conseil constitutionnel en 1975 et assumé par les arrêts Jacques Vabre et Nicolo. D'abord abstrait, il s'exerce aussi in concreto, lorsque l'application d'une loi porte une atteinte disproportionnée à un droit garanti.
  articles: [const 55]
  related: [traité, hiérarchie des normes]
- headword: conflit de lois
  domain: international
  minLevel: 5
  plain: Question de savoir de quel pays on applique les règles quand une affaire en concerne plusieurs.
  licence: Situation dans laquelle un rapport de droit privé se rattache à plusieurs pays, ce qui oblige à choisir l'ordre juridique qui le régira.
  master: Concours d'ordres juridiques, résolu depuis Savigny par une règle bilatérale qui associe à chaque catégorie un critère de rattachement. Qualification, renvoi, ordre public international et lois de police en infléchissent le jeu, aujourd'hui largement fixé par des règlements européens.
  articles: [civ 3]
  related: [exequatur, ordre public]
- headword: exequatur
  domain: international
  minLevel: 5
  plain: Autorisation donnée par un juge français de faire appliquer en France une décision rendue à l'étranger.
  licence: Décision qui confère force exécutoire, sur le territoire national, à un jugement étranger ou à une sentence arbitrale.
  master: Procédure de contrôle sans révision au fond depuis l'arrêt Munzer. L'arrêt Cornelissen n'exige plus du jugement étranger que la compétence indirecte de son auteur, la conformité à l'ordre public international et l'absence de fraude ; le règlement Bruxelles I bis en dispense.
  articles: [cpc 509, cpc 1487]
  related: [arbitrage, conflit de lois]
- headword: extradition
  domain: international
  minLevel: 4
  plain: Remise d'une personne par un pays à un autre, qui veut la juger ou lui faire subir sa peine.
  licence: Procédure par laquelle un État livre une personne trouvée sur son territoire à un autre État, aux fins de poursuite ou d'exécution d'une peine.
  master: Entraide répressive soumise à la double incrimination et à la spécialité, accordée par décret après un avis de la chambre de l'instruction, qui lie s'il est défavorable. La France la refuse pour ses nationaux et les infractions politiques ; dans l'Union, le mandat d'arrêt européen la remplace.
  articles: [cpp 696, cpp 696-4]
  related: [droit d'asile]
- headword: droit d'asile
  domain: international
  minLevel: 3
  plain: Protection qu'un pays accorde à un étranger menacé de persécution dans le sien.
  licence: Protection accordée par un État à l'étranger exposé dans son pays à des persécutions ou à des atteintes graves. Elle prend la forme du statut de réfugié ou de la protection subsidiaire.
  master: Garantie issue du Préambule de 1946 et de la convention de Genève de 1951, qui implique le non-refoulement et, en principe, le maintien sur le territoire pendant l'examen. L'OFPRA statue, sous le contrôle de plein contentieux de la Cour nationale du droit d'asile.
  articles: [const 53-1]
  related: [extradition]
