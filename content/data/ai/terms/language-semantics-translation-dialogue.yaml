- headword: analyse sémantique
  english: semantic parsing
  domain: language
  minLevel: 6
  category: text-task
  texts: |
    Transformation d'une phrase en une formule précise, qui dit à l'ordinateur ce qu'elle signifie.
    Conversion automatique d'un énoncé en une écriture logique sans ambiguïté, avec laquelle un programme peut raisonner ou agir.
    Tâche générale qui associe à un énoncé une représentation formelle de son sens : formule logique, graphe ou programme. Elle dépasse la structure grammaticale en explicitant prédicats et arguments.
    Apprendre à partir des seuls résultats d'exécution évite d'annoter les formes logiques, mais récompense des programmes qui tombent juste par hasard. Un décodage contraint assure la bonne formation. Les modèles séquentiels généralisent mal aux combinaisons inédites de constructions pourtant connues.
  formalism: |
    « Tout chat dort » ↦ ∀x (chat(x) → dort(x))
  references: |
    Zettlemoyer et Collins | Learning to Map Sentences to Logical Form: Structured Classification with Probabilistic Categorial Grammars | 2005
  related: [représentation abstraite du sens, texte vers SQL, étiquetage en rôles sémantiques, compréhension du langage naturel]
- headword: étiquetage en rôles sémantiques
  english: semantic role labeling
  domain: language
  acronym: SRL
  minLevel: 6
  category: text-task
  texts: |
    Travail qui trouve dans une phrase qui fait quoi, à qui, où et quand.
    Repérage automatique des participants d'une action, comme celui qui agit et celui qui subit, que la phrase soit active ou passive.
    Tâche qui identifie les arguments de chaque prédicat d'une phrase et leur fonction dans l'événement : agent, patient, instrument, lieu. Ces fonctions restent stables à travers les alternances syntaxiques.
    PropBank numérote les arguments par sens de verbe, ARG0 et ARG1 approchant l'agent et le patient ; FrameNet les définit par cadre. Des contraintes de non-recouvrement lient les décisions. L'analyse reste superficielle : elle ignore la portée des quantificateurs et, le plus souvent, les arguments implicites.
  references: |
    Gildea et Jurafsky | Automatic Labeling of Semantic Roles | 2002
  related: [FrameNet, analyse sémantique, représentation abstraite du sens, extraction d'information]
- headword: représentation abstraite du sens
  english: abstract meaning representation
  domain: language
  acronym: AMR
  minLevel: 7
  texts: |
    Schéma de bulles et de flèches qui garde l'idée d'une phrase, mais pas sa façon de la dire.
    Notation qui décrit ce que dit une phrase par des concepts reliés, de sorte que plusieurs tournures équivalentes aient le même schéma.
    Formalisme qui code une phrase par un graphe orienté et enraciné de concepts, dont les arcs reprennent notamment les rôles de PropBank. Un même nœud peut être l'argument de plusieurs prédicats.
    Les nœuds ne sont pas ancrés aux mots, ce qui oblige à induire un alignement ou à générer un graphe linéarisé. Centré sur l'anglais, le formalisme omet temps, nombre et portée des quantificateurs. La métrique Smatch cherche le meilleur appariement de variables, problème NP-difficile.
  formalism: |
    « Le garçon veut dormir » :
    (w / want-01 :ARG0 (b / boy)
    :ARG1 (s / sleep-01 :ARG0 b))
  references: |
    Banarescu et al. | Abstract Meaning Representation for Sembanking | 2013
  related: [analyse sémantique, étiquetage en rôles sémantiques, graphe conceptuel]
- headword: désambiguïsation lexicale
  english: word sense disambiguation
  domain: language
  acronym: WSD
  minLevel: 5
  category: text-task
  texts: |
    Travail d'une machine qui décide si « souris », dans une phrase, désigne l'animal ou l'objet.
    Choix automatique du bon sens d'un mot parmi ceux du dictionnaire, d'après la phrase où il est employé.
    Tâche qui attribue à une occurrence d'un mot l'un des sens d'un inventaire, comme WordNet. L'algorithme de Lesk choisit celui dont la définition recoupe le plus le contexte.
    La distribution des sens étant très inégale, le sens le plus fréquent est une référence difficile à battre, et les sens rares manquent d'exemples ; encoder les définitions y remédie en partie. L'accord entre annotateurs plafonne l'évaluation. L'induction de sens se passe d'inventaire en regroupant les contextes.
  references: |
    Navigli | Word Sense Disambiguation: A Survey | 2009
  related: [polysémie, liage d'entités, WordNet, plongement contextuel]
- headword: polysémie
  english: polysemy
  domain: language
  minLevel: 3
  texts: |
    Fait qu'un même mot ait plusieurs sens, comme la « feuille » d'un arbre et celle d'un cahier.
    Propriété d'un mot qui possède plusieurs significations liées entre elles, et que seul le contexte permet de départager.
    Association d'une même unité lexicale à plusieurs sens apparentés, souvent par métaphore ou métonymie. Elle se distingue de l'homonymie, où des sens sans lien partagent une forme.
    Elle est en partie régulière, comme le passage du contenant au contenu, et croît avec la fréquence du mot. Les frontières entre sens sont graduelles, ce qui fragilise les inventaires discrets. Un plongement statique se comporte à peu près comme une moyenne des sens pondérée par leur fréquence.
  references: |
    Pustejovsky | The Generative Lexicon | 1995
  related: [désambiguïsation lexicale, plongement contextuel, WordNet]
- headword: compositionnalité
  english: compositionality
  domain: language
  aliases: [principe de Frege]
  minLevel: 6
  texts: |
    Idée qu'on comprend une phrase jamais entendue grâce à ses mots et à la façon dont ils s'assemblent.
    Principe selon lequel le sens d'un tout se déduit du sens de ses parties et de la manière dont elles sont combinées.
    Propriété d'un langage où la signification d'une expression complexe est fonction de celles de ses constituants et de la règle qui les unit. Elle explique qu'un lexique fini permette une infinité d'énoncés.
    Montague la formalise comme un homomorphisme de l'algèbre syntaxique vers l'algèbre sémantique ; sans contrainte sur l'une ou l'autre, elle est presque vide. Idiomes et effets de contexte la mettent à l'épreuve. Chez les réseaux, on la teste sur des combinaisons inédites d'éléments connus.
  formalism: |
    sens(r(a, b)) = fᵣ(sens(a), sens(b))
    r : règle syntaxique ; fᵣ : opération associée
  references: |
    Montague | Universal Grammar | 1970
  related: [analyse sémantique, expression polylexicale, réseau de neurones récursif]
- headword: pragmatique
  english: pragmatics
  domain: language
  minLevel: 5
  texts: |
    Étude de ce qu'on fait comprendre sans le dire : « J'ai froid » peut signifier « Ferme la fenêtre ».
    Branche de la linguistique qui étudie comment la situation et les intentions des interlocuteurs donnent leur sens aux paroles.
    Étude de l'interprétation des énoncés en contexte, au-delà de leur sens littéral. Elle couvre la deixis, les présuppositions, les implicatures et les actes de langage.
    Chez Grice, les implicatures se calculent à partir d'un principe de coopération et restent annulables, contrairement aux conséquences logiques : « quelques » suggère « pas tous ». Le cadre des actes de langage rationnels les modélise par une inférence bayésienne récursive entre locuteur et auditeur.
  references: |
    Grice | Logic and Conversation | 1975
  related: [acte de dialogue, langage naturel, théorie de l'esprit]
- headword: expression polylexicale
  english: multiword expression
  domain: language
  acronym: MWE
  aliases: [expression multimot, unité polylexicale]
  minLevel: 6
  texts: |
    Groupe de mots qui fonctionne comme un seul, tel que « pomme de terre » ou « poser un lapin ».
    Suite de mots plus ou moins figée, qu'il faut connaître en bloc parce que son sens ou son usage ne se devine pas mot à mot.
    Combinaison d'au moins deux mots présentant une irrégularité lexicale, syntaxique ou sémantique. Elle englobe idiomes, mots composés, locutions et constructions à verbe support.
    Le figement est graduel : les expressions verbales se fléchissent, admettent des insertions et se chevauchent, ce qui déjoue la recherche de chaînes comme l'étiquetage BIO simple. Certaines gardent une lecture littérale. L'identification chute fortement sur celles qui sont absentes de l'entraînement.
  references: |
    Sag et al. | Multiword Expressions: A Pain in the Neck for NLP | 2002
  related: [compositionnalité, cooccurrence, n-gramme]
- headword: résolution de coréférences
  english: coreference resolution
  domain: language
  minLevel: 6
  category: text-task
  texts: |
    Travail d'une machine qui comprend que « Léa », « elle » et « la fillette » sont la même personne.
    Repérage automatique de tous les mots d'un texte, noms ou pronoms, qui désignent un même être ou un même objet.
    Tâche qui détecte les mentions d'un document et les regroupe en chaînes renvoyant chacune à une même entité. Contrairement au liage d'entités, elle ne consulte aucune base externe.
    Noter toutes les paires de segments coûterait O(n⁴), d'où un élagage avant le choix des antécédents. L'anaphore associative n'en relève pas, et les schémas de Winograd demandent des connaissances sur le monde. Le score CoNLL moyenne MUC, B³ et CEAF, qui ont chacun leurs biais.
  references: |
    Lee et al. | End-to-end Neural Coreference Resolution | 2017
  related: [liage d'entités, schéma de Winograd, extraction d'information]
- headword: extraction d'information
  english: information extraction
  domain: language
  minLevel: 5
  category: text-task
  texts: |
    Travail d'une machine qui lit des documents pour remplir les cases d'une fiche.
    Ensemble des techniques qui transforment un texte libre en données rangées, par exemple un tableau d'événements tiré d'articles de presse.
    Famille de tâches qui convertissent du texte en enregistrements structurés : entités, relations et événements. Elle renvoie des faits, là où la recherche documentaire renvoie des documents.
    Formalisée par les conférences MUC, elle suit un schéma fixé ou, en version ouverte, reprend les prédicats du texte, qu'il faut ensuite normaliser. Une chaîne de modules propage ses erreurs ; un modèle génératif peut produire des valeurs absentes de la source. Négation et modalité conditionnent la validité des faits.
  references: |
    Grishman et Sundheim | Message Understanding Conference-6: A Brief History | 1996
  related: [extraction de relations, reconnaissance d'entités nommées, fouille de textes, remplissage de champs]
- headword: extraction de relations
  english: relation extraction
  domain: language
  minLevel: 6
  category: text-task
  texts: |
    Travail qui trouve dans une phrase le lien entre deux noms, comme « est née à » entre Marie Curie et Varsovie.
    Repérage automatique des liens qu'un texte affirme entre des personnes, des lieux ou des organisations, comme « travaille pour » ou « se situe en ».
    Tâche qui détecte et type le lien sémantique exprimé entre deux mentions d'entités. Elle produit des triplets sujet, prédicat, objet, qui alimentent un graphe de connaissances.
    La supervision distante étiquette toute phrase contenant une paire connue d'une base, au prix d'un bruit que traite l'apprentissage multi-instance. L'absence de lien domine largement parmi les paires. Les modèles s'appuient volontiers sur les noms et les types des entités plutôt que sur le contexte.
  references: |
    Mintz et al. | Distant Supervision for Relation Extraction without Labeled Data | 2009
  related: [extraction d'information, reconnaissance d'entités nommées, graphe de connaissances]
- headword: extraction de mots-clés
  english: keyword extraction
  domain: language
  minLevel: 4
  category: text-task
  texts: |
    Choix automatique des quelques termes qui disent le mieux de quoi parle un texte.
    Sélection, dans un document, d'une courte liste d'expressions qui en résument les sujets et aident à le retrouver.
    Tâche qui repère des termes candidats, souvent des groupes nominaux, et les classe selon leur représentativité. Les scores viennent de statistiques, d'un graphe de cooccurrences ou de plongements.
    TextRank applique PageRank au graphe des mots d'un seul document. Une part notable des termes choisis par les auteurs ne figure pas dans le texte, ce qui plafonne le rappel et motive la génération. La correspondance exacte pénalise les synonymes, et les listes demandent un contrôle de redondance.
  references: |
    Mihalcea et Tarau | TextRank: Bringing Order into Text | 2004
  related: [TF-IDF, résumé extractif, extraction d'information]
- headword: liage d'entités
  english: entity linking
  domain: language
  aliases: [liaison d'entités, désambiguïsation d'entités]
  minLevel: 6
  category: text-task
  texts: |
    Travail qui relie un nom à la bonne page d'encyclopédie : « Orange », la ville ou l'entreprise ?
    Association automatique de chaque nom propre d'un texte à la fiche qui lui correspond dans un répertoire, malgré les homonymes et les surnoms.
    Tâche qui rattache une mention à un identifiant unique d'une base de connaissances, comme Wikidata. Elle engendre des candidats, puis les classe d'après le contexte.
    La popularité a priori du candidat est une référence forte, qui éclipse les homonymes rares. La désambiguïsation collective exploite la cohérence entre mentions, mais son optimisation exacte est NP-difficile. Il faut prévoir une réponse NIL pour les absents ; encoder les descriptions permet de traiter des entrées nouvelles.
  references: |
    Milne et Witten | Learning to Link with Wikipedia | 2008
  related: [reconnaissance d'entités nommées, désambiguïsation lexicale, résolution de coréférences, Wikidata]
- headword: inférence en langage naturel
  english: natural language inference
  domain: language
  acronym: NLI
  aliases: [reconnaissance d'implication textuelle, RTE]
  minLevel: 6
  category: text-task
  texts: |
    Exercice où l'on dit si une phrase en rend une autre vraie, fausse, ou ne permet pas de savoir.
    Tâche qui consiste à décider si une seconde phrase découle d'une première, la contredit ou en est indépendante.
    Classification d'une paire formée d'une prémisse et d'une hypothèse en implication, contradiction ou neutralité. La relation est orientée et repose sur le jugement d'un lecteur ordinaire plutôt que sur une preuve.
    Dans SNLI et MultiNLI, un modèle qui ne lit que l'hypothèse dépasse nettement le hasard, signe d'artefacts d'annotation ; le recouvrement lexical est un autre raccourci. Les désaccords humains sont en partie irréductibles. Ces modèles servent aussi à vérifier la fidélité d'un résumé ou à classer sans exemple.
  references: |
    Bowman et al. | A Large Annotated Corpus for Learning Natural Language Inference | 2015
  related: [similarité textuelle sémantique, vérification automatique des faits, conséquence logique]
- headword: similarité textuelle sémantique
  english: semantic textual similarity
  domain: language
  acronym: STS
  minLevel: 6
  category: text-task
  texts: |
    Exercice où une machine note à quel point deux phrases veulent dire la même chose.
    Tâche qui consiste à chiffrer la ressemblance de sens entre deux phrases, même lorsqu'elles n'ont aucun mot en commun.
    Estimation d'un degré d'équivalence de sens entre deux énoncés, classiquement de 0 à 5. Graduée et symétrique, elle s'évalue par corrélation avec des jugements humains.
    La corrélation de Spearman ne juge que l'ordre des paires, non la calibration des scores. Une note unique confond plusieurs aspects : deux phrases contradictoires peuvent rester très proches. Un bon résultat prédit mal la qualité en recherche documentaire, où la relation entre question et passage est asymétrique.
  references: |
    Agirre et al. | SemEval-2012 Task 6: A Pilot on Semantic Textual Similarity | 2012
  related: [plongement de phrase, inférence en langage naturel, Sentence-BERT, similarité cosinus]
- headword: génération de paraphrases
  english: paraphrase generation
  domain: language
  aliases: [reformulation automatique]
  minLevel: 5
  category: text-task
  texts: |
    Travail d'une machine qui redit la même chose avec d'autres mots.
    Réécriture automatique d'une phrase dans la même langue, en changeant son vocabulaire ou sa tournure sans modifier son sens.
    Production d'un énoncé de même signification que la source, mais de forme différente, sans visée de raccourcissement ni de lisibilité. Un aller-retour par une autre langue en est une méthode classique.
    Fidélité et diversité s'opposent : recopier l'entrée obtient un bon score BLEU, d'où des métriques qui pénalisent la proximité avec la source. Des gabarits syntaxiques permettent de contrôler la variation. Elle sert à augmenter les données et à tester la robustesse, et affaiblit les tatouages de texte.
  references: |
    Bannard et Callison-Burch | Paraphrasing with Bilingual Parallel Corpora | 2005
  related: [simplification de texte, rétrotraduction, génération de texte]
- headword: simplification de texte
  english: text simplification
  domain: language
  minLevel: 4
  category: text-task
  texts: |
    Travail d'une machine qui rend un écrit plus facile à lire, avec des mots courants et des phrases courtes.
    Réécriture automatique d'un document pour le rendre accessible à des enfants, à des apprenants ou à des lecteurs en difficulté.
    Transformation qui réduit la complexité lexicale et syntaxique d'un écrit en préservant l'essentiel de son sens. Elle substitue, scinde, supprime ou explique, et peut donc allonger la source.
    La difficulté dépend du public, d'où des modèles pilotés par un niveau cible. SARI évalue ajouts, suppressions et conservations par rapport à la source et aux références ; les formules de lisibilité se manipulent facilement. Seuls des tests de compréhension établissent le bénéfice pour les lecteurs.
  references: |
    Xu et al. | Optimizing Statistical Machine Translation for Text Simplification | 2016
  related: [génération de paraphrases, résumé automatique, génération de texte]
- headword: correction grammaticale
  english: grammatical error correction
  domain: language
  acronym: GEC
  minLevel: 3
  category: text-task
  texts: |
    Travail d'une machine qui répare les accords et les conjugaisons, comme dans « les chat dort ».
    Repérage et réparation automatiques des fautes d'accord, de temps ou de construction, qu'on ne peut voir qu'en examinant toute la phrase.
    Tâche qui transforme une phrase fautive en phrase bien formée, avec le moins de changements possible. Elle se traite par règles, comme une traduction ou par prédiction d'opérations d'édition.
    Le score F0,5 sur les éditions privilégie la précision, une fausse alerte gênant plus qu'un oubli. Les corpus d'apprenants étant rares, on y ajoute des erreurs synthétiques. Les modèles génératifs tendent à surcorriger, en réécrivant le style de passages acceptables.
  references: |
    Bryant et al. | Grammatical Error Correction: A Survey of the State of the Art | 2023
  related: [correcteur orthographique, analyse syntaxique, post-édition]
- headword: identification de la langue
  english: language identification
  domain: language
  acronym: LID
  aliases: [détection de langue]
  minLevel: 3
  texts: |
    Travail d'une machine qui devine si un message est en français, en anglais ou en japonais.
    Reconnaissance automatique de l'idiome dans lequel un texte est écrit ou une phrase prononcée, souvent avant de les traduire.
    Classification d'un texte ou d'un enregistrement selon le système linguistique employé. À l'écrit, des fréquences de n-grammes de caractères suffisent dès que l'extrait est assez long.
    Textes courts, variétés proches, translittération et alternance codique restent difficiles. Sur le Web, le déséquilibre est tel qu'un infime taux de faux positifs noie une langue rare sous du bruit. Un classifieur fermé attribue en outre une étiquette connue à toute langue qu'il ignore.
  references: |
    Cavnar et Trenkle | N-Gram-Based Text Categorization | 1994
  related: [classification de textes, alternance codique, fastText]
- headword: fouille de textes
  english: text mining
  domain: language
  minLevel: 5
  texts: |
    Exploration par ordinateur de montagnes d'écrits, pour y découvrir ce que personne n'aurait le temps de lire.
    Ensemble des méthodes qui tirent des tendances et des connaissances nouvelles d'un très grand nombre de documents.
    Démarche de découverte de connaissances dans des collections de documents non structurés. Elle enchaîne collecte, traitement linguistique et méthodes statistiques pour dégager des régularités à l'échelle du corpus.
    La découverte fondée sur la littérature rapproche des résultats publiés séparément, comme Swanson reliant huile de poisson et syndrome de Raynaud. Les associations trouvées restent des hypothèses, exposées aux biais de collecte et aux tests multiples. La directive (UE) 2019/790 lui ouvre des exceptions au droit d'auteur.
  references: |
    Hearst | Untangling Text Data Mining | 1999
  related: [fouille de données, extraction d'information, textométrie, modèle thématique]
- headword: fouille d'arguments
  english: argument mining
  domain: language
  minLevel: 7
  category: text-task
  texts: |
    Travail qui repère dans un débat ce que chacun affirme et les raisons qu'il donne.
    Repérage automatique des thèses d'un texte, des justifications qui les soutiennent et des objections qui les combattent.
    Tâche qui segmente un texte en conclusions et en prémisses, puis prédit leurs relations de soutien ou d'attaque. Elle cherche pourquoi une opinion est tenue, et non seulement laquelle.
    Les prémisses implicites, la rareté des connecteurs et les liens à longue distance rendent les relations plus difficiles que les composants. Les schémas d'annotation varient selon le genre, ce qui limite le transfert. Reconstruire la structure ne dit rien de la validité du raisonnement.
  references: |
    Stab et Gurevych | Parsing Argumentation Structures in Persuasive Essays | 2017
  related: [détection de prise de position, argumentation abstraite, fouille de textes]
- headword: détection de prise de position
  english: stance detection
  domain: language
  minLevel: 6
  category: text-task
  texts: |
    Travail d'une machine qui devine si l'auteur d'un message est pour ou contre une idée.
    Tâche qui détermine si un texte approuve, rejette ou ne tranche pas une proposition donnée, quel que soit son ton.
    Classification de l'attitude d'un auteur envers une cible, qui peut ne pas être mentionnée : favorable, opposée ou neutre. Elle diffère du sentiment, un message négatif pouvant soutenir la cible.
    Les modèles apprennent des indices propres à chaque débat, comme les mots-dièse, et se transfèrent mal aux cibles nouvelles. Ironie, citations et fil de discussion changent l'interprétation. Appliquée à des personnes, elle peut inférer des opinions politiques, données sensibles au sens du RGPD.
  references: |
    Mohammad et al. | SemEval-2016 Task 6: Detecting Stance in Tweets | 2016
  related: [analyse de sentiments, fouille d'arguments, classification de textes]
- headword: analyse de sentiments par aspects
  english: aspect-based sentiment analysis
  domain: language
  acronym: ABSA
  minLevel: 6
  category: text-task
  texts: |
    Lecture d'un avis point par point : la pizza a plu, mais pas le service.
    Repérage automatique de ce qu'un client pense de chaque caractéristique d'un produit, comme le prix ou la batterie, plutôt que de son avis global.
    Tâche qui extrait d'un texte les attributs évalués d'une entité et associe une polarité à chacun. Une même phrase peut ainsi porter des jugements opposés.
    Sa forme complète prédit des quadruplets : terme, catégorie, expression d'opinion et polarité. La cible est parfois implicite, et l'orientation d'un mot en dépend : « longue » loue une autonomie et blâme une attente. Des jeux où chaque phrase n'a qu'une polarité masquent les erreurs de rattachement.
  references: |
    Hu et Liu | Mining and Summarizing Customer Reviews | 2004
  related: [analyse de sentiments, détection de prise de position, extraction d'information]
- headword: vérification automatique des faits
  english: automated fact-checking
  domain: language
  minLevel: 4
  texts: |
    Travail d'une machine qui cherche des preuves pour savoir si une information est vraie.
    Contrôle d'une affirmation par un programme, qui la confronte à des sources fiables et dit si elles la confirment ou la démentent.
    Chaîne qui repère les affirmations contrôlables, recherche des éléments de preuve et rend un verdict : étayée, réfutée ou indécidable faute d'information.
    Le verdict mesure l'accord avec des sources, dont la fiabilité et la date restent à établir. Des preuves postérieures à l'affirmation, comme l'article qui la dément, gonflent les scores. Les énoncés exacts mais trompeurs et les rumeurs sans contre-preuve échappent au schéma.
  references: |
    Thorne et al. | FEVER: a Large-scale Dataset for Fact Extraction and VERification | 2018
  related: [inférence en langage naturel, désinformation, factualité, ancrage factuel]
- headword: stylométrie
  english: stylometry
  domain: language
  minLevel: 5
  texts: |
    Enquête qui compte les petites manies d'écriture pour deviner qui a rédigé un texte.
    Étude chiffrée des habitudes d'un auteur, comme ses petits mots favoris ou sa ponctuation, pour attribuer ou dater un écrit.
    Analyse quantitative de la manière d'écrire, appliquée à l'attribution et à la vérification d'auteur. Elle exploite des traits peu conscients et peu liés au sujet, comme la fréquence des mots grammaticaux.
    Le Delta de Burrows est une distance de Manhattan entre fréquences standardisées. Genre, époque et thème sont des facteurs de confusion, et les textes courts ou imités dégradent la fiabilité. Une attribution en ensemble fermé désigne toujours quelqu'un, même si l'auteur réel manque parmi les candidats.
  formalism: |
    Δ(A, B) = (1/n) ∑ᵢ |zᵢ(A) − zᵢ(B)|
    zᵢ : fréquence centrée réduite du mot i
  references: |
    Mosteller et Wallace | Inference and Disputed Authorship: The Federalist | 1964
  related: [textométrie, mot vide, détection de texte généré]
- headword: textométrie
  english: textometry
  domain: language
  aliases: [lexicométrie, statistique textuelle]
  minLevel: 6
  texts: |
    Façon d'étudier des discours ou des romans en comparant les mots que chacun emploie plus que les autres.
    Méthode des sciences humaines qui compare par la statistique le vocabulaire des parties d'un corpus, en revenant sans cesse aux passages pour interpréter les chiffres.
    Approche d'analyse de corpus, développée surtout en France, qui associe calcul des spécificités, cooccurrences, analyse des correspondances et concordances. Sa visée est contrastive et interprétative plutôt que prédictive.
    Les spécificités de Lafon comparent la fréquence d'une forme dans une partie à un modèle hypergéométrique. Les mots arrivant en rafales, ce modèle d'urne exagère la significativité : l'indice sert surtout à classer. Les résultats sont relatifs au corpus, à sa partition et aux unités choisies.
  formalism: |
    P(X = k) = C(F, k) C(T − F, t − k) / C(T, t)
    T, t : tailles du corpus et de la partie
    F : fréquence totale ; C : coefficient binomial
  references: |
    Lebart et Salem | Statistique textuelle | 1994
  related: [stylométrie, concordancier, fouille de textes, analyse factorielle des correspondances]
- headword: concordancier
  english: concordancer
  domain: language
  minLevel: 5
  texts: |
    Outil qui affiche, les unes sous les autres, toutes les lignes d'un livre où figure un mot.
    Logiciel qui liste tous les emplois d'un mot dans des textes, aligné au centre avec ce qui le précède et ce qui le suit.
    Outil d'exploration de corpus qui présente chaque occurrence d'un motif entre ses contextes gauche et droit. Trier ces lignes fait apparaître constructions récurrentes et collocations.
    L'affichage KWIC repose sur un index positionnel ou un tableau de suffixes, et des langages comme CQL interrogent lemmes et catégories. La version bilingue s'appuie sur un corpus aligné. Pour un mot fréquent, il faut échantillonner et contrôler la dispersion, un seul document pouvant dominer.
  references: |
    Sinclair | Corpus, Concordance, Collocation | 1991
  related: [textométrie, cooccurrence, corpus]
- headword: résumé extractif
  english: extractive summarization
  domain: language
  aliases: [résumé par extraction]
  minLevel: 5
  category: text-task
  texts: |
    Version courte d'un texte, faite en recopiant ses phrases les plus importantes, comme avec un surligneur.
    Condensé d'un document obtenu en sélectionnant certaines de ses phrases, sans en changer un mot.
    Condensation d'un document par sélection de passages repris tels quels, sous une contrainte de longueur. Elle cherche à couvrir l'information saillante en évitant la redondance.
    La sélection optimale est NP-difficile ; pour un objectif sous-modulaire monotone et un nombre fixé de phrases, le glouton garantit 1 − 1/e de l'optimum. Dans la presse, les trois premières phrases sont une référence forte. Copier n'assure pas la fidélité : un pronom isolé peut changer de référent.
  references: |
    Luhn | The Automatic Creation of Literature Abstracts | 1958
  related: [résumé abstractif, résumé automatique, extraction de mots-clés]
- headword: résumé abstractif
  english: abstractive summarization
  domain: language
  aliases: [résumé par abstraction]
  minLevel: 5
  category: text-task
  texts: |
    Version courte d'un texte, qu'une machine raconte avec ses propres mots.
    Condensé d'un document rédigé en phrases nouvelles, qui reformulent et regroupent les idées au lieu de les recopier.
    Condensation d'un document par génération d'un texte nouveau, qui peut paraphraser, fusionner et généraliser. Plus concise et fluide que la sélection de phrases, elle risque d'introduire des erreurs.
    Les hallucinations sont intrinsèques si elles déforment la source, extrinsèques si elles y ajoutent ; des références elles-mêmes infidèles les encouragent. ROUGE les détecte mal, d'où des contrôles par implication ou par questions. Un mécanisme de copie améliore la fidélité, mais rapproche de l'extraction.
  references: |
    See et al. | Get To The Point: Summarization with Pointer-Generator Networks | 2017
  related: [résumé extractif, résumé automatique, fidélité à la source]
- headword: compréhension de lecture automatique
  english: machine reading comprehension
  domain: language
  acronym: MRC
  minLevel: 5
  category: text-task
  texts: |
    Exercice où une machine lit une histoire, puis répond à des questions dessus, comme à l'école.
    Tâche où un programme reçoit un passage et une question, et doit trouver la réponse à partir de ce seul passage.
    Tâche de questions-réponses dans laquelle le document pertinent est fourni, sans étape de recherche. La réponse est un segment du texte, un choix parmi plusieurs ou une phrase libre.
    La version extractive prédit les positions de début et de fin. Des questions rédigées face au passage en reprennent les mots, ce qui permet de réussir par simple appariement ; une phrase distractrice suffit alors à tromper le modèle. SQuAD 2.0 ajoute des questions sans réponse.
  formalism: |
    (i*, j*) = argmax P(début = i) P(fin = j)
    sous la contrainte i ≤ j
  references: |
    Rajpurkar et al. | SQuAD: 100,000+ Questions for Machine Comprehension of Text | 2016
  related: [système de questions-réponses, SQuAD, compréhension du langage naturel, raisonnement multi-sauts]
- headword: raisonnement multi-sauts
  english: multi-hop reasoning
  domain: language
  minLevel: 6
  texts: |
    Jeu de piste où il faut trouver un premier renseignement pour pouvoir chercher le suivant.
    Enchaînement de faits dispersés pour répondre à une question, par exemple trouver l'auteur d'un livre, puis sa ville de naissance.
    Inférence qui combine plusieurs faits issus de passages ou d'arêtes distincts, dont aucun ne suffit à répondre. Elle passe par une entité intermédiaire ou par une comparaison.
    Le second document ne ressemblant pas à la question, la recherche doit être itérative, et ses erreurs se cumulent. Beaucoup de questions des bancs d'essai se résolvent pourtant par un raccourci. Un modèle peut connaître chaque fait sans parvenir à les composer en une seule passe.
  references: |
    Yang et al. | HotpotQA: A Dataset for Diverse, Explainable Multi-hop Question Answering | 2018
  related: [système de questions-réponses, chaîne de pensée, GraphRAG]
- headword: texte vers SQL
  english: text-to-SQL
  domain: language
  aliases: [NL2SQL]
  minLevel: 5
  category: text-task
  texts: |
    Travail qui change une question ordinaire en ordre pour fouiller les grands tableaux d'un ordinateur.
    Traduction automatique d'une question, comme « Combien de clients habitent Lyon ? », en commande destinée à une base de données.
    Tâche qui convertit une question et le schéma d'une base relationnelle en requête exécutable. Elle doit rattacher les mots aux tables, aux colonnes et aux valeurs, puis trouver les jointures.
    Comparer les requêtes rejette des formulations équivalentes ; comparer leurs résultats accepte des coïncidences, d'où des tests sur plusieurs instances. Grands schémas et conventions métier implicites produisent des requêtes valides mais fausses. L'exécution doit se faire en lecture seule, avec des droits et une durée limités.
  references: |
    Yu et al. | Spider: A Large-Scale Human-Labeled Dataset for Complex and Cross-Domain Semantic Parsing and Text-to-SQL Task | 2018
  related: [analyse sémantique, génération de code, SQL]
- headword: génération de texte à partir de données
  english: data-to-text generation
  domain: language
  minLevel: 6
  category: text-task
  texts: |
    Travail d'une machine qui change un tableau de chiffres en phrases, comme un bulletin météo.
    Rédaction automatique d'un compte rendu d'après des informations chiffrées ou rangées en fiches, comme les statistiques d'un match.
    Verbalisation d'une entrée structurée, table, série ou ensemble de triplets. La chaîne classique sélectionne et ordonne le contenu, planifie les phrases, puis en réalise la forme grammaticale.
    Les gabarits assurent la fidélité, mais sont rigides ; les modèles neuronaux omettent ou inventent des valeurs, surtout si les références d'entraînement débordent les données. Un plan explicite et des agrégats calculés en amont réduisent ces erreurs. L'évaluation doit confronter la sortie à la source.
  references: |
    Wiseman et al. | Challenges in Data-to-Document Generation | 2017
  related: [génération de texte, données structurées, fidélité à la source]
- headword: traduction automatique neuronale
  english: neural machine translation
  domain: language
  acronym: NMT
  aliases: [TAN]
  minLevel: 5
  texts: |
    Passage d'une langue à une autre par un seul grand réseau, qui lit toute la phrase avant d'écrire.
    Façon de traduire où un unique réseau, entraîné sur des millions d'exemples, transforme la phrase en nombres puis la réécrit dans l'autre langue.
    Approche qui modélise la probabilité de la phrase cible sachant la source par un seul réseau, entraîné de bout en bout. Il s'agit typiquement d'un encodeur-décodeur avec attention, opérant sur des sous-mots.
    Sa fluidité peut masquer omissions et hallucinations, surtout hors domaine ou avec des données bruitées. Élargir le faisceau finit par dégrader la qualité, le mode du modèle étant souvent une sortie trop courte. Opérer phrase par phrase nuit aux pronoms et à la cohérence terminologique.
  formalism: |
    p(y | x) = ∏ₜ p(yₜ | y₁, …, yₜ₋₁, x)
    x : phrase source ; y : phrase cible
  references: |
    Bahdanau et al. | Neural Machine Translation by Jointly Learning to Align and Translate | 2015
  related: [traduction automatique, traduction automatique statistique, architecture encodeur-décodeur]
- headword: traduction automatique statistique
  english: statistical machine translation
  domain: language
  acronym: SMT
  minLevel: 5
  texts: |
    Ancienne façon de changer de langue, en recollant les bouts de phrases le plus souvent vus ensemble.
    Façon de traduire qui compte, dans des textes bilingues, les correspondances entre groupes de mots, puis assemble les plus probables.
    Approche qui combine une table de correspondances estimée sur un corpus parallèle, un modèle de réordonnancement et un modèle de langage à n-grammes. Ces composants sont appris séparément.
    Aux modèles de mots d'IBM, fondés sur le canal bruité, ont succédé des modèles log-linéaires à segments, dont les poids se règlent sur une métrique comme BLEU. Le décodage à réordonnancement libre étant NP-difficile, on limite la distorsion. Accords lointains et morphologie riche sont mal traités.
  formalism: |
    ŷ = argmax ∑ₖ λₖ hₖ(x, y), sur les y
    hₖ : scores des composants ; λₖ : leurs poids
  references: |
    Brown et al. | The Mathematics of Statistical Machine Translation: Parameter Estimation | 1993
    Koehn et al. | Statistical Phrase-Based Translation | 2003
  related: [traduction automatique, traduction automatique neuronale, alignement de mots, modèle du canal bruité]
- headword: traduction à base de règles
  english: rule-based machine translation
  domain: language
  acronym: RBMT
  minLevel: 5
  texts: |
    Façon de changer de langue en suivant un dictionnaire et une grammaire écrits à la main.
    Façon de traduire où l'ordinateur applique des lexiques et des instructions grammaticales rédigés par des linguistes, sans apprendre sur des exemples.
    Approche symbolique qui analyse la phrase source, en transfère la structure et génère la cible à l'aide de ressources linguistiques explicites. Elle ne demande pas de corpus parallèle.
    Le triangle de Vauquois ordonne approches directe, par transfert et par interlangue ; pour n langues, cette dernière demande 2n modules au lieu de n(n − 1) transferts. Prévisible, elle convient aux langues proches et aux sous-langages, mais les interactions entre exceptions rendent sa maintenance coûteuse.
  references: |
    Hutchins et Somers | An Introduction to Machine Translation | 1992
  related: [traduction automatique, traduction automatique statistique, IA symbolique]
- headword: corpus parallèle
  english: parallel corpus
  domain: language
  aliases: [bitexte]
  minLevel: 5
  texts: |
    Toute collection de phrases placées côte à côte avec leur version dans une autre langue.
    Type de recueil où chaque texte est accompagné de sa traduction, phrase par phrase, et qui sert à entraîner les traducteurs automatiques.
    Ensemble de textes alignés avec leurs traductions, en général au niveau de la phrase. Il se distingue d'un corpus comparable, dont les textes ne partagent que le domaine.
    L'alignement exploite les longueurs de phrases ou des plongements multilingues. Les sources institutionnelles et religieuses dominent, et le Web apporte paires mal alignées et traductions de machine. Le sens de traduction compte : un texte traduit, plus régulier, fausse l'évaluation s'il sert de source.
  references: |
    Gale et Church | A Program for Aligning Sentences in Bilingual Corpora | 1993
  related: [Europarl, mémoire de traduction, alignement de mots, corpus]
- headword: alignement de mots
  english: word alignment
  domain: language
  minLevel: 6
  category: text-task
  texts: |
    Jeu qui relie par des traits « chat » à « cat » et « noir » à « black » dans deux phrases jumelles.
    Repérage, dans une phrase et sa traduction, des termes qui se correspondent, même quand leur ordre diffère.
    Tâche qui établit les liens de traduction entre les positions de deux phrases parallèles. Les modèles IBM les traitent comme des variables latentes, estimées sans annotation par espérance-maximisation.
    Le modèle 1 ignore l'ordre et a une log-vraisemblance concave ; les suivants ajoutent distorsion et fertilité. Chaque mot généré n'ayant qu'une origine, éventuellement vide, on symétrise les deux directions. Les liens servent à extraire des lexiques et à projeter des annotations d'une langue à l'autre.
  formalism: |
    modèle 1 : p(y | x) ∝ ∏ⱼ ∑ᵢ t(yⱼ | xᵢ)
    t : probabilité de traduction ; x₀ : mot nul
  references: |
    Och et Ney | A Systematic Comparison of Various Statistical Alignment Models | 2003
  related: [corpus parallèle, traduction automatique statistique, algorithme espérance-maximisation]
- headword: rétrotraduction
  english: back-translation
  domain: language
  minLevel: 6
  texts: |
    Ruse qui fabrique des exercices d'anglais vers le français en faisant passer de vrais textes français en anglais.
    Technique qui crée des exemples bilingues en faisant traduire par une machine, dans le sens inverse, des textes écrits dans la langue d'arrivée.
    Augmentation de données qui traduit un corpus monolingue cible vers la langue source, puis entraîne le système sur ces paires. Les entrées sont synthétiques, mais les sorties de référence restent authentiques.
    Quand les données abondent, des sources échantillonnées ou bruitées apportent plus que celles de la recherche en faisceau ; les signaler par une étiquette a un effet voisin. Itérée dans les deux sens, elle fonde la traduction non supervisée. Son gain dépend du système inverse et du domaine.
  references: |
    Sennrich et al. | Improving Neural Machine Translation Models with Monolingual Data | 2016
  related: [augmentation de données, corpus parallèle, traduction automatique neuronale]
- headword: langue pivot
  english: pivot language
  domain: language
  aliases: [langue relais]
  minLevel: 4
  texts: |
    Escale dans une traduction : pour aller du breton au japonais, on passe d'abord par l'anglais.
    Idiome intermédiaire par lequel on fait passer un texte lorsqu'on manque d'exemples pour le traduire directement.
    Intermédiaire bien doté, souvent l'anglais, qui relie une source et une cible par deux traductions successives. Pour n langues, 2(n − 1) systèmes suffisent au lieu de n(n − 1).
    La cascade approche une marginalisation par la seule meilleure hypothèse, double la latence et cumule les erreurs. Elle efface les distinctions absentes de l'intermédiaire, comme le tutoiement ou certains genres en anglais. On peut aussi s'en servir hors ligne pour synthétiser un corpus direct.
  formalism: |
    p(y | x) ≈ ∑ p(y | z) p(z | x), somme sur z
    z : phrase intermédiaire
  related: [traduction automatique, langue peu dotée, modèle multilingue]
- headword: mémoire de traduction
  english: translation memory
  domain: language
  minLevel: 5
  texts: |
    Carnet informatique qui ressort à un traducteur son ancien travail quand une phrase presque pareille revient.
    Base où un professionnel conserve les phrases qu'il a déjà traduites, et qui les lui propose dès qu'un passage semblable se présente.
    Base de segments sources et cibles validés, qu'un outil d'aide au traducteur interroge par correspondance exacte ou approchée. Elle réutilise des textes existants sans en générer.
    Le taux de correspondance, dérivé d'une distance d'édition, mesure la forme et non le sens : une négation peut ne coûter que quelques points. Efficace sur les documents répétitifs, elle propage aussi les erreurs et les segments hors contexte. Le format TMX permet les échanges.
  related: [corpus parallèle, post-édition, distance de Levenshtein]
- headword: post-édition
  english: post-editing
  domain: language
  acronym: MTPE
  minLevel: 5
  texts: |
    Relecture par une personne d'un texte traduit par une machine, pour en réparer les fautes.
    Travail d'un traducteur qui corrige la version proposée par un logiciel, au lieu de partir d'une page blanche.
    Révision humaine de la sortie d'un système de traduction. Légère, elle vise un texte exact et compréhensible ; complète, une qualité comparable à celle d'une traduction humaine.
    L'effort est temporel, technique et cognitif ; le taux d'édition HTER n'en mesure que la part technique. Une sortie fluide rend les contresens moins visibles et amorce les choix du réviseur, d'où des textes plus calqués sur la source. La norme ISO 18587 encadre la version complète.
  references: |
    Snover et al. | A Study of Translation Edit Rate with Targeted Human Annotation | 2006
  related: [traduction automatique, mémoire de traduction, humain dans la boucle]
- headword: modèle du canal bruité
  english: noisy channel model
  domain: language
  minLevel: 6
  texts: |
    Idée qu'un message a été abîmé en route, comme au téléphone, et qu'on doit retrouver l'original.
    Méthode qui retrouve un message d'origine en pesant à la fois sa vraisemblance et les chances qu'il ait été déformé en ce qu'on observe.
    Cadre qui voit l'observation comme la version corrompue d'une source, et décode par la règle de Bayes. Il multiplie un modèle de langage par un modèle de déformation.
    Hérité de Shannon, il a structuré reconnaissance de la parole, correction et traduction. L'a priori s'apprend sur du texte non apparié, et la vraisemblance oblige la sortie à expliquer toute l'entrée. Le décodage est plus difficile qu'avec un modèle direct, et les deux termes sont repondérés en pratique.
  formalism: |
    ŷ = argmax P(x | y) P(y), sur les y
    x : observation ; y : message d'origine
  references: |
    Shannon | A Mathematical Theory of Communication | 1948
  related: [traduction automatique statistique, correcteur orthographique, théorème de Bayes]
- headword: modèle multilingue
  english: multilingual model
  domain: language
  minLevel: 4
  texts: |
    Tout programme polyglotte, capable à lui seul de lire ou d'écrire en français, en arabe, en chinois…
    Type de système entraîné sur des textes de nombreuses langues à la fois, et qui les traite toutes avec les mêmes réglages.
    Catégorie de réseaux dont les paramètres et le vocabulaire sont partagés entre plusieurs langues. Des représentations en partie communes y font profiter les moins dotées des données des autres.
    À capacité fixe, le transfert finit par céder à l'interférence. Élever les proportions à une puissance inférieure à 1 rééquilibre les langues, au risque de répéter les plus rares. La tokenisation crée des inégalités de coût, et des tests traduits de l'anglais ignorent les savoirs locaux.
  formalism: |
    qᵢ ∝ pᵢ^α, 0 < α < 1
    pᵢ : part de la langue i ; qᵢ : taux de tirage
  references: |
    Conneau et al. | Unsupervised Cross-lingual Representation Learning at Scale | 2020
  related: [transfert interlingue, XLM-R, BLOOM, NLLB]
- headword: transfert interlingue
  english: cross-lingual transfer
  domain: language
  aliases: [transfert translingue]
  minLevel: 6
  texts: |
    Fait qu'une machine ayant appris un exercice en anglais sache aussi le faire en espagnol.
    Réutilisation dans une langue d'une compétence apprise dans une autre, ce qui évite de refaire des exemples annotés pour chacune.
    Application à une langue cible d'un modèle supervisé dans une langue source, avec peu ou pas d'annotations cibles. Il repose sur des représentations partagées ou sur la traduction des données.
    Il dépend de la proximité typologique, de l'écriture et du volume de préentraînement dans la cible ; un vocabulaire commun n'est pas indispensable. Traduire le jeu d'entraînement reste une référence forte. Choisir le modèle sur une validation en langue cible invalide le protocole sans exemple.
  references: |
    Pires et al. | How Multilingual is Multilingual BERT? | 2019
  related: [modèle multilingue, apprentissage par transfert, langue peu dotée]
- headword: langue peu dotée
  english: low-resource language
  domain: language
  aliases: [langue à faibles ressources]
  minLevel: 4
  texts: |
    Parler, comme le breton ou le wolof, pour lequel les ordinateurs ont trop peu de textes à étudier.
    Idiome pour lequel on manque de textes numériques, d'enregistrements et d'outils, même s'il compte parfois des millions de locuteurs.
    Variété linguistique dont les corpus, lexiques et annotations sont insuffisants pour les méthodes usuelles de traitement automatique. La notion est relative à une tâche et distincte de celle de langue en danger.
    À la rareté s'ajoutent orthographe non stabilisée, variation dialectale, corpus web mal identifiés et absence de jeux de test. Sous-échantillonner l'anglais ne simule donc pas ces conditions. Transfert et données synthétiques aident, mais ne remplacent pas une collecte menée avec les locuteurs.
  references: |
    Joshi et al. | The State and Fate of Linguistic Diversity and Inclusion in the NLP World | 2020
  related: [transfert interlingue, modèle multilingue, NLLB]
- headword: alternance codique
  english: code-switching
  domain: language
  minLevel: 5
  texts: |
    Mélange de deux langues quand on parle, comme dans « On y va, let's go ! ».
    Passage d'une langue à une autre au cours d'une même conversation ou d'une même phrase, courant chez les personnes bilingues.
    Emploi successif de plusieurs langues par un locuteur, entre les phrases ou à l'intérieur de l'une d'elles. Elle se distingue de l'emprunt, intégré au lexique de la langue d'accueil.
    Les points de bascule suivent des régularités, que décrivent la contrainte d'équivalence ou le modèle de la langue matrice. Surtout orale et informelle, elle est rare dans les corpus et impose d'identifier la langue mot par mot. Un modèle entraîné sur plusieurs corpus monolingues ne la maîtrise pas d'office.
  references: |
    Myers-Scotton | Duelling Languages: Grammatical Structure in Codeswitching | 1993
  related: [identification de la langue, modèle multilingue, parole spontanée]
- headword: dialogue orienté tâche
  english: task-oriented dialogue
  domain: language
  acronym: TOD
  aliases: [dialogue finalisé]
  minLevel: 5
  texts: |
    Conversation avec une machine dans un but précis, comme réserver un billet de train.
    Échange où un assistant pose les questions nécessaires pour rendre un service déterminé, par opposition à une discussion libre.
    Interaction en plusieurs tours visant à accomplir un objectif de l'utilisateur dans un domaine délimité, en lien avec une base ou un service. La chaîne classique comprend compréhension, suivi d'état, politique et génération.
    On mesure le taux de réussite et le nombre de tours. Évaluer chaque réponse sur un historique de référence masque l'accumulation des erreurs, d'où les simulateurs d'utilisateurs, eux-mêmes biaisés. Les modèles de bout en bout gagnent en souplesse, mais garantissent mal le respect des règles métier.
  references: |
    Young et al. | POMDP-Based Statistical Spoken Dialog Systems: A Review | 2013
  related: [agent conversationnel, gestionnaire de dialogue, suivi de l'état du dialogue, détection d'intention]
- headword: détection d'intention
  english: intent detection
  domain: language
  aliases: [classification d'intentions]
  minLevel: 5
  category: text-task
  texts: |
    Travail d'un assistant qui devine le service demandé : mettre un réveil, jouer une chanson ou donner la météo.
    Reconnaissance du but d'une demande parmi une liste de services prévus, quelle que soit la façon dont elle est formulée.
    Classification d'un énoncé selon l'objectif de l'utilisateur, dans un inventaire propre à l'application. Elle choisit l'action à mener, dont le remplissage de champs fournit les paramètres.
    La difficulté principale est le rejet des demandes hors périmètre, auxquelles une softmax fermée attribue une classe avec assurance. Catégories voisines, demandes multiples et ellipses dépendant du tour précédent compliquent la tâche. L'inventaire évoluant sans cesse, on privilégie les méthodes à peu d'exemples.
  references: |
    Larson et al. | An Evaluation Dataset for Intent Classification and Out-of-Scope Prediction | 2019
  related: [remplissage de champs, acte de dialogue, classification de textes, compréhension du langage naturel]
- headword: remplissage de champs
  english: slot filling
  domain: language
  minLevel: 6
  category: text-task
  texts: |
    Travail d'un assistant qui relève les détails d'une demande : dans « un train pour Lille demain », où et quand.
    Repérage, dans une phrase adressée à un assistant, des précisions nécessaires pour agir, comme la destination, la date ou le nombre de personnes.
    Extraction, dans un seul énoncé, des valeurs des paramètres associés à une intention. Contrairement aux entités nommées, les étiquettes portent un rôle : ville de départ ou ville d'arrivée.
    On le traite par étiquetage BIO, souvent conjointement avec l'intention, ou par génération structurée. Les segments doivent ensuite être normalisés, « demain » devenant une date. Valeurs à vocabulaire ouvert, autocorrections et erreurs de transcription dominent les échecs.
  references: |
    Mesnil et al. | Using Recurrent Neural Networks for Slot Filling in Spoken Language Understanding | 2015
  related: [détection d'intention, suivi de l'état du dialogue, reconnaissance d'entités nommées, extraction d'information]
- headword: suivi de l'état du dialogue
  english: dialogue state tracking
  domain: language
  acronym: DST
  minLevel: 6
  category: text-task
  texts: |
    Tenue d'un pense-bête pendant une conversation, comme un serveur qui rature la commande quand on change d'avis.
    Mise à jour, après chaque réplique, de tout ce que l'utilisateur a demandé depuis le début de la conversation.
    Estimation, à chaque tour, des contraintes cumulées de l'utilisateur, sous forme de paires attribut-valeur ou d'une distribution sur celles-ci. Elle intègre corrections et références aux tours antérieurs.
    La mise à jour incrémentale propage ses erreurs, tandis que relire tout l'historique coûte davantage. L'exactitude jointe exige que tous les attributs soient justes, ce qui la rend très sensible au bruit d'annotation. Décrire le schéma en langue naturelle permet de traiter des services inconnus.
  formalism: |
    bₜ = f(bₜ₋₁, aₜ₋₁, uₜ)
    b : état ; a : action du système ; u : énoncé
  references: |
    Williams et al. | The Dialog State Tracking Challenge | 2013
  related: [gestionnaire de dialogue, remplissage de champs, dialogue orienté tâche, état de croyance]
- headword: acte de dialogue
  english: dialogue act
  domain: language
  minLevel: 6
  texts: |
    Ce qu'on fait en disant une phrase : saluer, demander, accepter ou remercier.
    Rôle que joue une réplique dans une conversation, comme questionner, confirmer ou refuser, indépendamment du sujet abordé.
    Unité qui décrit la fonction communicative d'un énoncé, éventuellement accompagnée d'un contenu. Issue de la théorie des actes de langage, elle couvre aussi la gestion de l'échange, comme les signaux d'écoute.
    La forme ne détermine pas la fonction : « oui » peut répondre, approuver ou seulement marquer l'attention, et une question peut valoir requête. Un segment en remplit souvent plusieurs, d'où les schémas multidimensionnels DAMSL et ISO 24617-2. Les paires adjacentes justifient un étiquetage séquentiel.
  references: |
    Stolcke et al. | Dialogue Act Modeling for Automatic Tagging and Recognition of Conversational Speech | 2000
  related: [détection d'intention, pragmatique, gestionnaire de dialogue]
- headword: gestionnaire de dialogue
  english: dialogue manager
  domain: language
  minLevel: 6
  texts: |
    Partie d'un assistant qui décide quoi faire ensuite : poser une question, vérifier ou agir.
    Module qui conduit la conversation d'un assistant, en choisissant sa prochaine action d'après ce qu'il sait déjà et ce qui lui manque.
    Composant placé entre la compréhension et la génération, qui applique une politique à l'état de la conversation pour choisir l'action du système. Il repose sur un automate, un formulaire ou un modèle appris.
    Le formuler comme un POMDP permet d'arbitrer entre le coût d'une confirmation et le risque d'une erreur de reconnaissance. La résolution exacte étant hors de portée, on apprend sur des états résumés et des utilisateurs simulés. L'initiative mixte assouplit l'échange, mais multiplie les situations à couvrir.
  references: |
    Young et al. | POMDP-Based Statistical Spoken Dialog Systems: A Review | 2013
  related: [suivi de l'état du dialogue, dialogue orienté tâche, acte de dialogue]
