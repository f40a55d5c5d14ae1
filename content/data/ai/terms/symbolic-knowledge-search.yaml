- headword: programmation logique
  english: logic programming
  domain: symbolic
  minLevel: 5
  texts: |
    Façon de commander un ordinateur en lui donnant des faits et des règles, puis en lui posant des questions.
    Style d'écriture de logiciels où l'on déclare des faits et des règles, la machine se chargeant d'en déduire les réponses aux questions posées.
    Paradigme déclaratif où un programme est un ensemble de clauses et où l'exécution est une recherche de preuve. Les réponses sont les substitutions qui font de la requête une conséquence du programme.
    Pour les clauses définies, plus petit modèle de Herbrand, plus petit point fixe de l'opérateur de conséquence immédiate et ensemble des succès de la résolution SLD coïncident. La stratégie de contrôle décide toutefois de la terminaison, et la négation admet plusieurs sémantiques concurrentes.
  formalism: |
    h ← b₁, …, bₙ
    h est vrai si tous les bᵢ le sont
  references: |
    Kowalski | Predicate Logic as Programming Language | 1974
  related: [Prolog, Datalog, programmation par ensembles-réponses, clause de Horn]
- headword: Prolog
  english: Prolog
  domain: symbolic
  minLevel: 5
  texts: |
    Langage informatique inventé à Marseille, où l'on écrit des faits et des règles avant de poser des questions.
    Langage créé en 1972 par Alain Colmerauer et Philippe Roussel, dans lequel l'ordinateur répond à une question en enchaînant des règles logiques.
    Langage fondé sur les clauses de Horn, exécuté par unification, chaînage arrière et retour sur trace. Les clauses sont essayées dans l'ordre du texte et les sous-buts de gauche à droite.
    Son parcours en profondeur rend la résolution SLD incomplète : une récursion à gauche peut masquer une solution. La coupure, les effets de bord et l'omission du test d'occurrence l'écartent de la lecture déclarative. Beaucoup d'implémentations le compilent vers la machine abstraite de Warren.
  formalism: |
    ancetre(X, Y) :- parent(X, Y).
    ancetre(X, Y) :- parent(X, Z), ancetre(Z, Y).
  references: |
    Colmerauer et Roussel | The Birth of Prolog | 1993
  related: [programmation logique, Datalog, chaînage arrière, clause de Horn]
- headword: Lisp
  english: Lisp
  domain: symbolic
  minLevel: 5
  texts: |
    Très ancien langage informatique plein de parenthèses, où tout s'écrit sous forme de listes.
    Langage créé en 1958 par John McCarthy pour manipuler des listes de symboles, dans lequel furent écrits beaucoup des premiers programmes d'intelligence artificielle.
    Famille de langages où code et données partagent la même représentation en listes parenthésées, les S-expressions. Inspirée du lambda-calcul, elle a répandu la récursivité, les fonctions passées en arguments et le ramasse-miettes.
    L'homoïconicité permet des macros qui transforment la syntaxe et un évaluateur écrit dans le langage lui-même. Les premiers dialectes liaient les variables dynamiquement ; Scheme a adopté la portée lexicale et un espace de noms unique, là où Common Lisp sépare fonctions et valeurs.
  references: |
    McCarthy | Recursive Functions of Symbolic Expressions and Their Computation by Machine, Part I | 1960
  related: [lambda-calcul, Prolog, récursivité, IA symbolique]
- headword: Datalog
  english: Datalog
  domain: symbolic
  minLevel: 6
  texts: |
    Petit langage de règles pour interroger des tableaux d'informations, et dont les calculs finissent toujours.
    Langage de règles pour interroger une base de données, capable de suivre des liens en chaîne, comme retrouver tous les ancêtres d'une personne, sans jamais boucler.
    Langage de requêtes formé de clauses de Horn sans symboles de fonction, dont l'évaluation termine toujours. Il ajoute la récursion aux requêtes conjonctives, et son résultat ne dépend pas de l'ordre des règles.
    L'évaluation est P-complète en la taille des données et EXPTIME-complète en complexité combinée. La méthode semi-naïve ne recalcule qu'à partir des faits nouveaux, et les ensembles magiques orientent le calcul vers la requête. L'inclusion entre deux programmes est indécidable.
  formalism: |
    chemin(X, Y) :- arc(X, Y).
    chemin(X, Y) :- chemin(X, Z), arc(Z, Y).
  references: |
    Abiteboul et al. | Foundations of Databases | 1995
  related: [Prolog, programmation logique, chaînage avant, SPARQL]
- headword: programmation par ensembles-réponses
  english: answer set programming
  domain: symbolic
  acronym: ASP
  minLevel: 6
  texts: |
    Façon de décrire un casse-tête par des choix et des interdits, pour obtenir chaque solution comme une liste de faits.
    Méthode où l'on décrit un problème par des règles avec exceptions, un solveur calculant les groupes de faits cohérents et justifiés qui en forment les solutions.
    Paradigme déclaratif où les solutions d'un problème sont les modèles stables d'un programme logique avec négation. Les règles sont d'abord instanciées, puis un solveur engendre des candidats et écarte ceux qui violent les contraintes.
    Chaque atome vrai doit avoir une justification non circulaire, ce qui exprime l'accessibilité plus directement qu'en SAT. L'existence d'un modèle stable est NP-complète pour les programmes normaux instanciés, Σ₂ᵖ-complète avec disjonction. La taille de l'instanciation limite souvent le passage à l'échelle.
  formalism: |
    M stable ⇔ M = plus petit modèle de Pᴹ
    Pᴹ : P sans les règles ayant « not a », a ∈ M,
    puis sans les littéraux « not » restants
  references: |
    Gelfond et Lifschitz | The Stable Model Semantics for Logic Programming | 1988
  related: [programmation logique, programmation par contraintes, négation par l'échec, problème SAT]
- headword: programmation logique inductive
  english: inductive logic programming
  domain: symbolic
  acronym: PLI
  aliases: [ILP]
  minLevel: 6
  texts: |
    Méthode où la machine découvre, à partir d'exemples, des règles lisibles comme « un grand-père est le père d'un parent ».
    Forme d'apprentissage qui construit des règles « si… alors » entre objets, à partir d'exemples, de contre-exemples et de connaissances déjà acquises.
    Apprentissage de clauses du premier ordre qui, jointes à une théorie du domaine, impliquent les exemples positifs et aucun négatif. La recherche parcourt un espace d'hypothèses ordonné par généralité, en spécialisant ou en généralisant.
    L'implication entre clauses étant indécidable, on lui substitue la θ-subsomption, NP-complète. FOIL spécialise de façon gloutonne, Progol borne la recherche par une clause la plus spécifique. Peu d'exemples suffisent si le biais de langage convient ; bruit, récursion et invention de prédicats restent difficiles.
  formalism: |
    ∀e ∈ E⁺, B ∪ H ⊨ e ; ∀e ∈ E⁻, B ∪ H ⊭ e
    B : connaissances ; H : hypothèse apprise
  references: |
    Muggleton | Inductive Logic Programming | 1991
  related: [programmation logique, induction, synthèse de programmes]
- headword: réseau logique de Markov
  english: Markov logic network
  domain: symbolic
  acronym: MLN
  minLevel: 7
  texts: |
    Liste de règles plus ou moins solides : en enfreindre une rend une situation moins probable, sans l'interdire.
    Modèle qui donne un poids à des règles générales, de sorte qu'une situation est d'autant plus probable qu'elle respecte les règles les plus lourdes.
    Ensemble de formules du premier ordre pondérées, qui définit sur un domaine fini une loi log-linéaire sur les mondes possibles. Chaque atome clos devient une variable, chaque instance de formule un facteur d'un modèle graphique non orienté.
    Des poids tendant vers l'infini redonnent des contraintes dures. L'instanciation croît exponentiellement avec le nombre de variables par formule, et l'inférence exacte est #P-difficile ; on emploie MC-SAT ou des méthodes exploitant les symétries. Les poids appris se transposent mal à un domaine d'une autre taille.
  formalism: |
    P(x) = exp(∑ᵢ wᵢ nᵢ(x)) / Z
    nᵢ(x) : instances vraies de la formule i
    wᵢ : poids ; Z : normalisation
  references: |
    Richardson et Domingos | Markov Logic Networks | 2006
  related: [logique du premier ordre, réseau bayésien, comptage de modèles]
- headword: algorithme de Rete
  english: Rete algorithm
  domain: symbolic
  minLevel: 6
  texts: |
    Astuce qui évite de relire toutes les règles d'un programme, en ne regardant que les faits qui ont changé.
    Méthode qui trouve rapidement les règles applicables d'un système expert, en gardant en mémoire les conditions déjà vérifiées d'un cycle à l'autre.
    Méthode de filtrage incrémental qui compile les conditions des règles de production en un réseau de tests partagés. Les nœuds alpha examinent les faits isolés ; les nœuds bêta effectuent les jointures et conservent les appariements partiels.
    Il échange de la mémoire contre du temps, en supposant que peu de faits changent par cycle. Un mauvais ordre des jointures fait exploser les résultats intermédiaires, et un retrait coûte autant qu'un ajout dans la version d'origine. TREAT renonce aux mémoires bêta.
  references: |
    Forgy | Rete: A Fast Algorithm for the Many Pattern/Many Object Pattern Match Problem | 1982
  related: [règle de production, chaînage avant, moteur d'inférence]
- headword: ingénierie des connaissances
  english: knowledge engineering
  domain: symbolic
  minLevel: 5
  texts: |
    Métier qui consiste à questionner des spécialistes pour mettre leur savoir dans un ordinateur.
    Travail de recueil du savoir des experts d'un métier, puis de traduction de ce savoir en règles et en catégories utilisables par un programme.
    Discipline qui organise l'acquisition, la modélisation, la validation et la maintenance de l'expertise dans un système informatique. Elle s'appuie sur des entretiens, l'observation et l'analyse de textes pour bâtir règles et ontologies.
    Le caractère tacite de l'expertise fait de l'acquisition le goulet d'étranglement signalé par Feigenbaum. Des méthodes comme CommonKADS remplacent l'idée d'un simple transfert par la construction de modèles, séparant domaine, inférences et tâches, indépendamment du langage d'implémentation.
  references: |
    Studer et al. | Knowledge Engineering: Principles and Methods | 1998
  related: [représentation des connaissances, système expert, ontologie, base de connaissances]
- headword: réseau sémantique
  english: semantic network
  domain: symbolic
  minLevel: 5
  texts: |
    Dessin où des idées sont reliées par des flèches : un canari « est un » oiseau, qui « a » des ailes.
    Schéma de notions reliées par des liens comme « est un » ou « fait partie de », où chacune hérite des propriétés des notions plus générales.
    Graphe étiqueté dont les nœuds sont des concepts et les arcs des relations, proposé par Quillian comme modèle de la mémoire. On y raisonne par héritage le long des liens hiérarchiques et par propagation d'activation.
    Woods et Brachman ont critiqué l'ambiguïté de ses liens, qui confondent notamment appartenance et inclusion ; leur clarification a conduit à KL-ONE et aux logiques de description. L'héritage multiple avec exceptions crée des conflits, et négation, disjonction et quantification s'y expriment mal.
  references: |
    Quillian | Semantic Memory | 1968
  related: [graphe de connaissances, graphe conceptuel, ontologie, ConceptNet]
- headword: cadre de Minsky
  english: frame
  domain: symbolic
  minLevel: 6
  texts: |
    Fiche préremplie qui décrit une situation habituelle : pour un anniversaire, on attend un gâteau et des cadeaux.
    Fiche décrivant un objet ou une situation typique au moyen de cases, remplies par des valeurs habituelles tant qu'on n'en sait pas plus.
    Structure représentant une situation stéréotypée par des attributs dotés de valeurs par défaut, de contraintes et de procédures attachées. Ces structures forment une hiérarchie, où les plus spécifiques héritent des autres et peuvent les contredire.
    Décrivant des prototypes plutôt que des conditions nécessaires et suffisantes, le formalisme est non monotone et se prête mal à la classification automatique. Les procédures déclenchées à la lecture ou à l'écriture rendent son sens dépendant de l'exécution ; les logiques de description en formalisent la partie stricte.
  references: |
    Minsky | A Framework for Representing Knowledge | 1974
  related: [réseau sémantique, représentation des connaissances, logique de description]
- headword: graphe conceptuel
  english: conceptual graph
  domain: symbolic
  minLevel: 6
  texts: |
    Dessin du sens d'une phrase, avec des rectangles pour les choses et des ovales pour leurs liens.
    Notation due à John Sowa, qui traduit une phrase en un schéma de notions et de relations sur lequel un programme peut raisonner.
    Formalisme de Sowa représentant un énoncé par une structure bipartie de nœuds d'entités typées et de nœuds de relations. L'inférence s'y fait par projection, c'est-à-dire par un homomorphisme respectant la hiérarchie des types.
    Sa version simple équivaut au fragment existentiel, positif et conjonctif du premier ordre. La projection y est correcte, et complète si la cible est sous forme normale ; en décider l'existence est NP-complet, mais polynomial pour une requête arborescente. La notation s'inspire des graphes existentiels de Peirce.
  references: |
    Sowa | Conceptual Structures: Information Processing in Mind and Machine | 1984
  related: [réseau sémantique, graphe de connaissances, logique du premier ordre]
- headword: taxonomie
  english: taxonomy
  domain: symbolic
  aliases: [taxinomie]
  minLevel: 4
  texts: |
    Rangement en familles et en sous-familles : les caniches parmi les chiens, les chiens parmi les animaux.
    Classement de notions en catégories emboîtées, de la plus générale à la plus précise, souvent dessiné comme un arbre.
    Hiérarchie de classes ordonnées par la seule relation « est une sorte de ». Elle forme l'ossature d'une ontologie, qui y ajoute d'autres relations et des axiomes, et permet l'héritage des propriétés.
    Cet ordre partiel est un arbre ou, avec héritage multiple, un graphe acyclique. Y mêler les liens d'instance ou de partie à tout fausse les inférences par transitivité ; la méthode OntoClean repère certains liens abusifs à l'aide de critères de rigidité, d'identité et d'unité.
  related: [ontologie, subsomption, réseau sémantique]
- headword: subsomption
  english: subsumption
  domain: symbolic
  minLevel: 6
  texts: |
    Lien entre une grande famille et une plus petite qu'elle contient entièrement, comme les animaux et les chats.
    Relation entre deux catégories lorsque tout membre de l'une appartient forcément à l'autre, plus générale, comme « carré » et « rectangle ».
    Relation de généralité entre deux concepts, vérifiée quand l'extension de l'un contient celle de l'autre dans tout modèle de la terminologie. La calculer pour tous les couples de concepts nommés revient à classifier une ontologie.
    Si le langage offre conjonction et négation, elle se ramène à l'insatisfiabilité de C ⊓ ¬D. Entre clauses, sa variante θ demande qu'une instance de l'une soit incluse dans l'autre : ce test NP-complet entraîne l'implication logique, sans lui être équivalent.
  formalism: |
    C ⊑ D ⇔ I(C) ⊆ I(D) pour tout modèle I
    on dit que D subsume C
  related: [logique de description, taxonomie, ontologie]
- headword: analyse formelle de concepts
  english: formal concept analysis
  domain: symbolic
  acronym: FCA
  minLevel: 6
  texts: |
    Méthode qui trouve, dans un tableau à cocher, tous les groupes d'objets ayant des qualités en commun.
    Méthode qui part d'un tableau indiquant quels objets ont quelles propriétés, et en tire une hiérarchie de groupes définis par leurs points communs.
    Théorie qui extrait d'une relation binaire entre objets et attributs ses rectangles maximaux, couples d'une extension et d'une intension. Ordonnés par inclusion des extensions, ces couples forment un treillis complet, dit de Galois.
    Les deux opérateurs de dérivation forment une correspondance de Galois, dont les intensions sont les motifs fermés de la fouille de données. Le treillis peut être exponentiel et il est sensible au bruit. La base de Duquenne-Guigues résume les implications entre attributs avec un nombre minimal de règles.
  formalism: |
    (A, B) est un concept ⇔ A′ = B et B′ = A
    A′ : attributs communs aux objets de A
    B′ : objets ayant tous les attributs de B
  references: |
    Ganter et Wille | Formal Concept Analysis: Mathematical Foundations | 1999
  related: [taxonomie, subsomption, ontologie]
- headword: Web sémantique
  english: Semantic Web
  domain: symbolic
  minLevel: 5
  texts: |
    Projet d'un Internet où les pages portent des étiquettes qui expliquent leur sens aux machines.
    Projet lancé par Tim Berners-Lee pour décrire le sens des informations en ligne, afin que des programmes puissent les combiner et en tirer des conclusions.
    Extension de la Toile fondée sur une pile de normes du W3C, qui rend les données interprétables par des machines. Les IRI identifient les ressources, RDF les décrit, OWL définit les vocabulaires et SPARQL les interroge.
    L'architecture, décentralisée, suppose un monde ouvert sans unicité des noms. Le raisonnement à grande échelle se heurte aux incohérences, à l'hétérogénéité des vocabulaires et au coût de l'annotation ; les usages se sont concentrés sur des schémas légers comme schema.org et sur les graphes de connaissances.
  references: |
    Berners-Lee et al. | The Semantic Web | 2001
  related: [données liées, RDF, OWL, SPARQL]
- headword: RDF
  english: Resource Description Framework
  domain: symbolic
  minLevel: 5
  texts: |
    Façon commune d'écrire des faits pour les machines, en trois morceaux : Paris, capitale de, France.
    Norme du Web qui décrit toute information par de petites phrases à trois éléments : un sujet, une propriété et une valeur.
    Modèle de données du W3C représentant les faits par des triplets sujet-prédicat-objet, qui forment un graphe orienté étiqueté. Il est indépendant de sa syntaxe d'échange, par exemple Turtle ou JSON-LD.
    Les nœuds anonymes se lisent comme des variables existentielles, ce qui rend l'implication simple entre graphes NP-complète. Les relations étant binaires, dater ou sourcer un fait demande une réification, un graphe nommé ou un triplet cité. RDFS y ajoute classes, domaines et hiérarchies.
  formalism: |
    (s, p, o) ∈ (I ∪ B) × I × (I ∪ B ∪ L)
    I : IRI ; B : nœuds anonymes ; L : littéraux
  related: [Web sémantique, OWL, SPARQL, graphe de connaissances]
- headword: OWL
  english: Web Ontology Language
  domain: symbolic
  minLevel: 6
  texts: |
    Langage d'Internet pour expliquer aux machines des familles de choses : aucun chat n'est un chien, par exemple.
    Langage normalisé du Web pour définir des catégories, leurs propriétés et leurs incompatibilités, afin qu'un programme en déduise des faits ou repère des contradictions.
    Langage d'ontologies du W3C, fondé sur les logiques de description. Il exprime équivalence et disjonction de classes, restrictions de cardinalité et propriétés transitives ou inverses, en monde ouvert et sans supposer l'unicité des noms.
    Dans sa deuxième version, la variante DL correspond à SROIQ, décidable mais N2EXPTIME-complète, tandis que la variante Full est indécidable. Trois profils restent traitables : EL pour les grandes terminologies, QL pour la réécriture de requêtes, RL pour les moteurs de règles.
  related: [logique de description, ontologie, RDF, Web sémantique]
- headword: SPARQL
  english: SPARQL
  domain: symbolic
  minLevel: 5
  texts: |
    Langage pour poser des questions à trous aux grands réseaux de faits d'Internet : « qui est né à Lyon ? »
    Langage normalisé pour interroger des bases de faits reliés, comme Wikidata, en décrivant un motif dont certaines cases sont inconnues.
    Langage de requêtes et protocole du W3C pour les graphes RDF. Une requête apparie des motifs de triplets contenant des variables, puis combine les résultats par jointures, unions, filtres, parties facultatives et agrégats.
    L'évaluation est PSPACE-complète en complexité combinée, notamment à cause de l'opérateur OPTIONAL, mais polynomiale à requête fixée. Les chemins de propriétés expriment l'accessibilité, et SERVICE fédère plusieurs sources. Les faits implicites ne sont pris en compte que sous un régime d'inférence adapté.
  references: |
    Pérez et al. | Semantics and Complexity of SPARQL | 2009
  related: [RDF, Web sémantique, Wikidata, Datalog]
- headword: données liées
  english: linked data
  domain: symbolic
  aliases: [Web des données]
  minLevel: 5
  texts: |
    Informations publiées sur Internet avec des liens entre elles, pour qu'une machine passe d'une collection à l'autre.
    Manière de publier des informations en donnant à chaque chose une adresse web et en renvoyant vers d'autres bases qui en parlent.
    Principes de publication énoncés par Berners-Lee : nommer les entités par des URI HTTP, fournir une description normalisée à ces adresses et pointer vers d'autres jeux. Des sources indépendantes forment ainsi un graphe navigable.
    Ces principes n'imposent pas de licence ouverte. L'interconnexion repose beaucoup sur owl:sameAs, dont la transitivité propage les identifications abusives. Adresses disparues, points d'accès indisponibles et vocabulaires divergents limitent les requêtes fédérées, d'où le recours fréquent à des copies locales.
  references: |
    Bizer et al. | Linked Data - The Story So Far | 2009
  related: [Web sémantique, RDF, DBpedia, Wikidata]
- headword: alignement d'ontologies
  english: ontology alignment
  domain: symbolic
  minLevel: 6
  texts: |
    Recherche des cases qui veulent dire la même chose dans deux classements, comme « auto » et « voiture ».
    Mise en correspondance des catégories de deux vocabulaires conçus séparément, pour que des systèmes différents puissent échanger leurs informations.
    Recherche de relations d'équivalence ou de subsomption entre les classes et les propriétés de deux modèles de connaissances. Elle combine la ressemblance des libellés, la structure des hiérarchies, les instances communes et des ressources externes.
    Des correspondances plausibles isolément peuvent rendre des classes insatisfiables après fusion, d'où une étape de réparation logique. La comparaison exhaustive est quadratique et ne couvre pas les correspondances complexes entre expressions. Les campagnes OAEI mesurent précision et rappel par rapport à des références.
  references: |
    Euzenat et Shvaiko | Ontology Matching | 2007
  related: [ontologie, données liées, subsomption]
- headword: plongement de graphe de connaissances
  english: knowledge graph embedding
  domain: symbolic
  acronym: KGE
  minLevel: 6
  texts: |
    Façon de placer des choses et leurs liens sur une carte de nombres, pour deviner les liens manquants.
    Technique qui transforme les entités et les relations d'une base de faits en listes de nombres, afin de prédire des faits qui n'y figurent pas.
    Représentation vectorielle des entités et des relations, apprise pour qu'une fonction de score classe les triplets observés avant des triplets corrompus. TransE, par exemple, modélise chaque relation comme une translation du sujet vers l'objet.
    Le score fixe les motifs représentables : TransE traite mal symétrie et relations multivaluées, DistMult est toujours symétrique, ComplEx lève cette limite. En monde ouvert, les négatifs tirés peuvent être vrais ; les relations inverses présentes dans FB15k et WN18 ont gonflé les évaluations.
  formalism: |
    TransE : score(h, r, t) = −‖h + r − t‖
    h : sujet ; r : relation ; t : objet
  references: |
    Bordes et al. | Translating Embeddings for Modeling Multi-relational Data | 2013
  related: [graphe de connaissances, plongement, rang réciproque moyen]
- headword: Wikidata
  english: Wikidata
  domain: symbolic
  minLevel: 4
  texts: |
    Grande réserve de faits, sœur de Wikipédia, que tout le monde peut compléter et que les machines savent lire.
    Base de faits libre et multilingue lancée en 2012 par le mouvement Wikimédia, modifiable par tous, où chaque sujet reçoit un identifiant unique.
    Graphe de connaissances collaboratif de Wikimédia, sous licence CC0, dont les éléments (Q) sont décrits par des propriétés (P) indépendantes de la langue. Ses déclarations acceptent qualificatifs et références, et s'interrogent en SPARQL.
    Le modèle enregistre des affirmations attribuées, éventuellement contradictoires, que des rangs départagent. Les contraintes de propriétés signalent les anomalies sans les interdire ; la hiérarchie mêle parfois instances et sous-classes, et la couverture reflète les intérêts des contributeurs et les imports automatiques.
  references: |
    Vrandečić et Krötzsch | Wikidata: A Free Collaborative Knowledgebase | 2014
  related: [DBpedia, graphe de connaissances, SPARQL, données liées]
- headword: DBpedia
  english: DBpedia
  domain: symbolic
  minLevel: 6
  texts: |
    Réserve de faits recopiés automatiquement depuis les encadrés des pages de Wikipédia.
    Base de faits lancée en 2007 par des universitaires allemands, obtenue en extrayant automatiquement les informations des encadrés de Wikipédia.
    Graphe RDF extrait des infoboîtes de Wikipédia, au moyen de correspondances vers une ontologie maintenue par une communauté. Ses identifiants, tirés des titres d'articles, ont servi de pivot à l'interconnexion des données liées.
    Contrairement à Wikidata, ses faits ne sont pas édités directement : il hérite des lacunes des articles et ajoute des erreurs d'extraction. Les propriétés brutes, nombreuses et hétérogènes, coexistent avec des propriétés normalisées, plus fiables mais moins couvrantes ; les éditions linguistiques peuvent se contredire.
  references: |
    Auer et al. | DBpedia: A Nucleus for a Web of Open Data | 2007
  related: [Wikidata, données liées, graphe de connaissances, RDF]
- headword: ConceptNet
  english: ConceptNet
  domain: symbolic
  minLevel: 6
  texts: |
    Grande toile d'évidences, comme « un couteau sert à couper », rassemblées au départ par des internautes bénévoles.
    Réseau libre et multilingue né au MIT, qui relie des mots courants par des liens de bon sens comme « sert à » ou « se trouve dans ».
    Graphe de sens commun issu du projet participatif Open Mind Common Sense, dont les nœuds sont des mots ou des expressions. Ses arcs pondérés utilisent un petit jeu de relations et intègrent aussi le Wiktionnaire et WordNet.
    Ses nœuds sont peu désambiguïsés et ses assertions expriment le typique, sans quantification : enchaîner les arcs fait vite dériver le sens. Les liens lexicaux y dominent en nombre. Les plongements Numberbatch combinent sa structure avec des vecteurs distributionnels.
  references: |
    Speer et al. | ConceptNet 5.5: An Open Multilingual Graph of General Knowledge | 2017
  related: [Cyc, réseau sémantique, raisonnement de sens commun, graphe de connaissances]
- headword: Cyc
  english: Cyc
  domain: symbolic
  minLevel: 6
  texts: |
    Projet géant commencé en 1984 pour écrire, règle après règle, tout le bon sens humain dans un ordinateur.
    Projet lancé en 1984 par Douglas Lenat, où des spécialistes ont saisi pendant des décennies des millions d'énoncés logiques décrivant le monde ordinaire.
    Base de connaissances de sens commun et moteur d'inférence développés sous la direction de Lenat. Les assertions, écrites dans un langage logique très expressif, sont réparties en microthéories, contextes cohérents qui peuvent se contredire entre eux.
    Le langage CycL dépasse le premier ordre ; l'inférence sacrifie la complétude et délègue à de nombreux modules spécialisés. Le pari d'une masse critique permettant ensuite d'apprendre seul n'a pas été démontré, et le caractère propriétaire du système a limité les évaluations indépendantes.
  references: |
    Lenat | CYC: A Large-Scale Investment in Knowledge Infrastructure | 1995
  related: [ConceptNet, raisonnement de sens commun, base de connaissances, ontologie]
- headword: MYCIN
  english: MYCIN
  domain: symbolic
  minLevel: 5
  texts: |
    Programme des années 1970 qui posait des questions au médecin pour conseiller un médicament contre des microbes.
    Système expert conçu à Stanford dans les années 1970 pour identifier les bactéries responsables d'infections graves et proposer des antibiotiques.
    Système expert de Shortliffe pour le traitement des bactériémies et des méningites, fondé sur plusieurs centaines de règles en chaînage arrière. Il pondère ses conclusions par des facteurs de certitude et sait expliquer pourquoi il pose une question.
    Jugées en aveugle, ses prescriptions ont soutenu la comparaison avec celles de spécialistes, mais il n'a jamais servi en pratique clinique. La séparation des règles et du moteur a donné le générateur EMYCIN ; la stratégie diagnostique restait toutefois implicite dans l'ordre des prémisses.
  references: |
    Shortliffe | Computer-Based Medical Consultations: MYCIN | 1976
  related: [système expert, facteur de certitude, DENDRAL, chaînage arrière]
- headword: DENDRAL
  english: DENDRAL
  domain: symbolic
  minLevel: 6
  texts: |
    Programme des années 1960 qui aidait les chimistes à deviner comment les atomes d'une substance sont assemblés.
    Programme commencé à Stanford en 1965 pour retrouver la structure d'une molécule à partir de mesures, souvent considéré comme le premier système expert.
    Système de Feigenbaum, Lederberg, Buchanan et Djerassi qui infère la structure de molécules organiques d'après leur spectre de masse. Il déduit des contraintes, engendre les structures compatibles, puis compare leurs spectres prédits aux mesures.
    Son générateur énumère les isomères sans omission ni doublon, et les connaissances chimiques réduisent l'espace avant l'énumération. Il a étayé l'idée que la performance tient au savoir spécialisé plus qu'à une méthode générale. Meta-DENDRAL apprenait des règles de fragmentation à partir d'exemples.
  related: [système expert, MYCIN, ingénierie des connaissances]
- headword: Logic Theorist
  english: Logic Theorist
  domain: symbolic
  minLevel: 5
  texts: |
    Programme de 1956, l'un des tout premiers à trouver seul des preuves de mathématiques.
    Programme créé en 1956 par Newell, Shaw et Simon, qui a redémontré des théorèmes d'un célèbre traité de Whitehead et Russell.
    Programme de recherche heuristique qui a prouvé 38 des 52 premiers théorèmes du chapitre 2 des Principia Mathematica. Il raisonne à rebours depuis l'énoncé, par substitution, détachement et enchaînement d'implications.
    Limité au calcul propositionnel et incomplet, il visait à imiter la résolution humaine de problèmes plutôt qu'à décider la validité. Un test de similarité filtrait les théorèmes à essayer. Sa réalisation a motivé IPL, langage de traitement de listes antérieur à Lisp.
  references: |
    Newell et Simon | The Logic Theory Machine: A Complex Information Processing System | 1956
  related: [General Problem Solver, démonstration automatique de théorèmes, conférence de Dartmouth]
- headword: General Problem Solver
  english: General Problem Solver
  domain: symbolic
  minLevel: 5
  texts: |
    Programme de la fin des années 1950 qui voulait venir à bout de tous les casse-tête avec une seule méthode.
    Programme de Newell, Shaw et Simon conçu pour traiter des casse-tête variés, en réduisant pas à pas l'écart entre la situation et le but.
    Programme de la fin des années 1950 qui sépare une stratégie indépendante du domaine, l'analyse moyens-fins, de la description de la tâche. Celle-ci fournit des objets, des opérateurs et une table reliant les différences aux opérateurs.
    Ses traces étaient comparées à des protocoles de sujets pensant à voix haute, ce qui en faisait aussi une théorie psychologique. Sa généralité reposait sur des différences définies par le concepteur, et l'explosion combinatoire l'a cantonné à de petits problèmes. STRIPS et Soar en descendent.
  references: |
    Newell et al. | Report on a General Problem-Solving Program | 1959
  related: [analyse moyens-fins, Logic Theorist, STRIPS, Soar]
- headword: Deep Blue
  english: Deep Blue
  domain: symbolic
  minLevel: 3
  texts: |
    Ordinateur qui a battu le champion du monde d'échecs Garry Kasparov en 1997.
    Superordinateur d'IBM, premier à remporter un match d'échecs en cadence classique contre un champion du monde en titre, en 1997.
    Machine d'échecs d'IBM associant une recherche alpha-bêta massivement parallèle à des puces spécialisées. Battue par Kasparov en 1996, elle gagne la revanche de 1997 par 3,5 à 2,5, en examinant de l'ordre de cent à deux cents millions de positions par seconde.
    La version de 1997 répartissait la recherche entre 30 processeurs et 480 puces, chargées des derniers niveaux et de l'évaluation. Celle-ci comptait environ 8 000 caractéristiques, surtout réglées par ses concepteurs ; extensions sélectives, bibliothèque d'ouvertures et tables de finales complétaient l'ensemble.
  references: |
    Campbell et al. | Deep Blue | 2002
  related: [Stockfish, élagage alpha-bêta, fonction d'évaluation, AlphaGo]
- headword: Stockfish
  english: Stockfish
  domain: symbolic
  minLevel: 4
  texts: |
    Programme d'échecs gratuit, amélioré par des bénévoles, qui bat les champions même sur un ordinateur ordinaire.
    Moteur d'échecs libre apparu en 2008, développé par une communauté de bénévoles, dont les joueurs se servent pour analyser leurs parties.
    Moteur d'échecs sous licence GPL, dérivé de Glaurung, qui repose sur une recherche alpha-bêta très sélective. En 2020, il a adopté pour évaluer les positions un réseau de neurones peu profond, NNUE, exécuté sur processeur central.
    La première couche du réseau, à entrées creuses, est mise à jour incrémentalement à chaque coup, en arithmétique entière. Coup nul et réduction des coups tardifs sacrifient l'exactitude minimax à la profondeur. Les modifications sont validées par des tests séquentiels sur la plateforme distribuée Fishtest.
  related: [Deep Blue, élagage alpha-bêta, fonction d'évaluation, table de transposition]
- headword: AlphaGeometry
  english: AlphaGeometry
  domain: symbolic
  minLevel: 5
  texts: |
    Programme qui résout des problèmes de concours sur les triangles et les cercles, en ajoutant des points à la figure.
    Système présenté en 2024 par Google DeepMind, qui démontre des énoncés d'olympiades sur des figures planes en associant un modèle de langage à des règles logiques.
    Démonstrateur neurosymbolique de géométrie euclidienne, où un modèle de langage propose des constructions auxiliaires lorsqu'un moteur déductif n'aboutit pas. Sa première version a résolu 25 problèmes d'olympiades sur une sélection de 30.
    Le modèle est entraîné sans démonstrations humaines, sur cent millions de théorèmes synthétiques obtenus en saturant des figures aléatoires puis en remontant les dépendances. Les énoncés doivent être traduits dans un langage spécialisé, qui exclut dans cette version les inégalités et la géométrie combinatoire.
  references: |
    Trinh et al. | Solving Olympiad Geometry without Human Demonstrations | 2024
  related: [IA neurosymbolique, démonstration automatique de théorèmes, modèle de langage]
- headword: architecture cognitive
  english: cognitive architecture
  domain: symbolic
  minLevel: 6
  texts: |
    Plan d'ensemble d'un esprit artificiel, qui montre comment mémoire, perception et décision travaillent ensemble.
    Type de modèle informatique décrivant l'organisation générale d'un esprit, avec ses mémoires et ses mécanismes de décision, valable pour de nombreuses tâches.
    Théorie exécutable des structures fixes de la pensée : mémoires, représentations, cycle de décision et mécanismes d'apprentissage. On obtient le modèle d'une tâche en y ajoutant des connaissances, sans modifier ces structures.
    Certaines visent l'ajustement aux données humaines, d'autres la compétence d'un agent. Comme elles sont programmables, un même comportement admet plusieurs modèles, ce qui les rend difficiles à réfuter. Le modèle commun de la cognition résume les convergences de Soar, d'ACT-R et de Sigma.
  references: |
    Newell | Unified Theories of Cognition | 1990
  related: [Soar, ACT-R, sciences cognitives, architecture BDI]
- headword: Soar
  english: Soar
  domain: symbolic
  minLevel: 7
  texts: |
    Esprit artificiel qui, lorsqu'il est bloqué, résout un problème plus petit, puis retient la solution comme une règle.
    Modèle général de la pensée créé dans les années 1980 par Laird, Newell et Rosenbloom, qui apprend de nouvelles règles en surmontant ses blocages.
    Architecture cognitive qui traite toute tâche comme le choix et l'application d'opérateurs dans un espace de problèmes. Une impasse crée automatiquement un sous-but, dont le résultat est compilé en une nouvelle règle de production.
    Les règles se déclenchent en parallèle et émettent des préférences ; seule la sélection de l'opérateur est sérielle. La compilation, ou chunking, peut créer des règles trop coûteuses à apparier. Des extensions ajoutent renforcement, mémoires sémantique et épisodique, et raisonnement spatial.
  references: |
    Laird et al. | SOAR: An Architecture for General Intelligence | 1987
  related: [architecture cognitive, ACT-R, règle de production, General Problem Solver]
- headword: ACT-R
  english: ACT-R
  domain: symbolic
  minLevel: 7
  texts: |
    Imitation de l'esprit humain sur ordinateur, qui prévoit combien de temps on réfléchit et ce qu'on oublie.
    Modèle général de la pensée développé par le psychologue John Anderson, qui simule une personne pour prédire ses temps de réponse et ses erreurs.
    Architecture cognitive d'Anderson, séparant une mémoire déclarative, régie par des niveaux d'activation, d'une mémoire procédurale faite de règles. Ses modules communiquent par des tampons, et une seule règle se déclenche à la fois.
    L'activation d'un souvenir, fonction de sa fréquence, de sa récence et du contexte, fixe la probabilité et la latence du rappel ; les règles sont choisies selon une utilité apprise. Le cycle dure 50 ms par défaut. Le nombre de paramètres libres complique la validation.
  formalism: |
    B = ln ∑ⱼ tⱼ^(−d)
    B : activation de base ; d : déclin (0,5)
    tⱼ : temps écoulé depuis l'usage j
  references: |
    Anderson et al. | An Integrated Theory of the Mind | 2004
  related: [architecture cognitive, Soar, sciences cognitives]
- headword: architecture à tableau noir
  english: blackboard architecture
  domain: symbolic
  minLevel: 6
  texts: |
    Organisation où plusieurs programmes spécialistes écrivent tour à tour leurs trouvailles sur une même ardoise.
    Organisation d'un logiciel où des modules spécialisés coopèrent sans se parler directement, en lisant et en complétant une mémoire commune.
    Modèle de résolution où des sources de connaissances indépendantes enrichissent une structure partagée d'hypothèses, organisée en niveaux d'abstraction. Un contrôleur choisit à chaque cycle la contribution la plus prometteuse, ascendante ou descendante.
    Issue du système de compréhension de la parole Hearsay-II, elle convient aux problèmes sans ordre de traitement fixé et aux indices incertains. La difficulté se reporte sur l'ordonnancement opportuniste et sur la représentation commune, dont l'accès devient un goulet d'étranglement en exécution parallèle.
  references: |
    Erman et al. | The Hearsay-II Speech-Understanding System: Integrating Knowledge to Resolve Uncertainty | 1980
  related: [système multiagent, système expert, architecture cognitive]
- headword: espace d'états
  english: state space
  domain: symbolic
  minLevel: 5
  texts: |
    Carte de toutes les situations possibles d'un casse-tête, avec les coups qui mènent de l'une à l'autre.
    Ensemble de toutes les situations qu'un problème peut présenter, reliées par les actions qui font passer de l'une à l'autre.
    Graphe dont les sommets sont les configurations d'un problème, chacune présente une seule fois, et les arcs les actions. Résoudre le problème revient à y trouver un chemin de la configuration initiale à un but.
    Il est défini implicitement par une fonction successeur, sa taille croissant exponentiellement avec le nombre de variables. Une configuration doit résumer tout ce qui conditionne l'avenir. Symétries et abstractions le réduisent, et les distances dans une abstraction fournissent des heuristiques admissibles.
  formalism: |
    problème = (S, A, T, s₀, G, c)
    T : S × A → S ; s₀ : départ
    G ⊆ S : buts ; c : coût des actions
  related: [arbre de recherche, arbre de jeu, explosion combinatoire, planification automatique]
- headword: arbre de recherche
  english: search tree
  domain: symbolic
  minLevel: 5
  texts: |
    Dessin à branches de tous les chemins déjà essayés, depuis le départ, pour résoudre un problème.
    Structure ramifiée qu'un algorithme construit en explorant un problème : la racine est la situation initiale, et chaque branche une suite d'actions essayée.
    Dépliage d'un espace d'états à partir de l'état initial, dont chaque nœud représente un chemin. Les nœuds engendrés mais non développés forment la frontière, et l'ordre de leur développement définit la stratégie d'exploration.
    Un même état peut y figurer plusieurs fois : les cycles le rendent infini, et les chemins redondants exponentiellement plus grand que le graphe sous-jacent. Détecter les doublons coûte de la mémoire et, pour rester optimal, impose de conserver le chemin le moins cher.
  formalism: |
    nœuds = 1 + b + b² + … + bᵈ
    b : branchement uniforme ; d : profondeur
  related: [espace d'états, arbre de jeu, facteur de branchement]
- headword: facteur de branchement
  english: branching factor
  domain: symbolic
  minLevel: 5
  texts: |
    Nombre de choix possibles à chaque tour d'un jeu ou à chaque étape d'un casse-tête.
    Nombre moyen de coups possibles dans une situation, environ 35 aux échecs, qui détermine à quelle vitesse les possibilités se multiplient.
    Nombre moyen ou maximal de successeurs d'un nœud dans un arbre de recherche. Il est la base de la croissance exponentielle du nombre de nœuds avec la profondeur, que l'élagage et les heuristiques cherchent à réduire.
    Sa valeur effective est celle de l'arbre uniforme qui, à la profondeur de la solution, contiendrait autant de nœuds que la recherche en a engendré ; proche de 1, elle signale une heuristique bien informée. L'élagage alpha-bêta idéalement ordonné la ramène environ à √b.
  formalism: |
    N = b + b² + … + bᵈ
    N : nœuds engendrés ; d : profondeur
    b : facteur effectif
  related: [arbre de recherche, explosion combinatoire, arbre de jeu]
- headword: recherche exhaustive
  english: brute-force search
  domain: symbolic
  aliases: [recherche par force brute]
  minLevel: 3
  texts: |
    Méthode qui essaie toutes les possibilités une par une, comme tous les codes d'un cadenas.
    Méthode qui passe en revue toutes les solutions envisageables sans aucun raccourci : elle ne rate rien, mais devient vite beaucoup trop lente.
    Énumération systématique de tous les candidats d'un problème, chacun étant testé ou évalué. Sur un espace fini, elle est complète et optimale, pour un coût proportionnel à la taille de cet espace.
    Elle sert d'oracle pour valider d'autres algorithmes sur de petites instances et se parallélise sans difficulté. Sans structure exploitable, trouver un élément parmi N exige Ω(N) requêtes classiques ; l'algorithme quantique de Grover n'abaisse ce nombre qu'à l'ordre de √N.
  formalism: |
    coût = O(|S| × c)
    S : candidats ; c : coût d'un test
  related: [explosion combinatoire, retour sur trace, séparation et évaluation]
- headword: parcours en largeur
  english: breadth-first search
  domain: symbolic
  acronym: BFS
  aliases: [recherche en largeur d'abord]
  minLevel: 4
  category: search
  texts: |
    Exploration qui visite d'abord tout ce qui est à un pas, puis à deux pas, comme une vague.
    Méthode qui explore un réseau niveau par niveau à partir du départ, et trouve ainsi le chemin comptant le moins d'étapes.
    Algorithme qui visite les sommets d'un graphe par nombre croissant d'arcs depuis la source, au moyen d'une file premier entré, premier sorti. Il donne les plus courts chemins lorsque tous les arcs ont le même coût.
    Il est complet si le branchement est fini, même dans un graphe infini, et peut tester le but dès la génération d'un nœud. Sur un graphe implicite, stocker la frontière demande une mémoire exponentielle en la profondeur, limite souvent atteinte avant celle du temps.
  formalism: |
    graphe : O(|V| + |E|)
    arbre : O(bᵈ) en temps et en mémoire
    b : branchement ; d : profondeur du but
  related: [parcours en profondeur, algorithme de Dijkstra, approfondissement itératif]
- headword: parcours en profondeur
  english: depth-first search
  domain: symbolic
  acronym: DFS
  aliases: [recherche en profondeur d'abord]
  minLevel: 4
  category: search
  texts: |
    Exploration d'un labyrinthe qui suit un couloir jusqu'au bout avant de revenir au dernier carrefour.
    Méthode qui explore un réseau en s'enfonçant le plus loin possible dans une branche, et ne recule que lorsqu'elle ne peut plus avancer.
    Algorithme qui développe toujours le dernier sommet découvert, au moyen d'une pile ou d'appels récursifs. Il ne garantit pas le plus court chemin, mais sert à détecter les cycles et à effectuer un tri topologique.
    Sa version arborescente n'occupe qu'une mémoire linéaire en la profondeur, mais peut se perdre dans un cycle ou une branche infinie. Les dates de début et de fin de visite classent les arcs et permettent de calculer les composantes fortement connexes en temps linéaire.
  formalism: |
    graphe : O(|V| + |E|)
    arbre : temps O(bᵐ), mémoire O(b m)
    b : branchement ; m : profondeur maximale
  references: |
    Tarjan | Depth-First Search and Linear Graph Algorithms | 1972
  related: [parcours en largeur, retour sur trace, approfondissement itératif]
- headword: approfondissement itératif
  english: iterative deepening
  domain: symbolic
  acronym: IDDFS
  minLevel: 5
  category: search
  texts: |
    Exploration qui cherche à un coup d'avance, puis recommence tout à deux coups, puis à trois.
    Méthode qui relance plusieurs fois une exploration depuis le début, en s'autorisant à chaque fois une étape de plus, jusqu'à trouver une solution.
    Suite de parcours en profondeur bornés, dont la limite augmente d'une unité à chaque passe. Elle trouve la solution la moins profonde, comme le parcours en largeur, avec une mémoire seulement linéaire.
    Le dernier niveau dominant le coût, les répétitions ne le multiplient asymptotiquement que par b/(b − 1) dans un arbre uniforme. Dans les jeux, chaque passe fournit un coup jouable à tout moment et un ordre des coups qui améliore l'élagage de la suivante.
  formalism: |
    temps O(bᵈ) ; mémoire O(b d)
    b : branchement ; d : profondeur du but
  references: |
    Korf | Depth-First Iterative-Deepening: An Optimal Admissible Tree Search | 1985
  related: [IDA*, parcours en profondeur, parcours en largeur]
- headword: algorithme de Dijkstra
  english: Dijkstra's algorithm
  domain: symbolic
  aliases: [recherche à coût uniforme]
  minLevel: 4
  category: search
  texts: |
    Méthode qui trouve les trajets les plus courts en traitant toujours la ville restante la plus proche du départ.
    Méthode qui calcule les plus courts chemins dans un réseau de routes de longueurs différentes, en fixant les distances de la plus petite à la plus grande.
    Algorithme de plus courts chemins depuis une source, pour des poids positifs ou nuls, sans heuristique. Il extrait le sommet de plus petite distance provisoire, la rend définitive, puis relâche ses arcs sortants.
    Un arc négatif invalide l'invariant glouton et demande l'algorithme de Bellman-Ford. Le coût est O((n + m) log n) avec un tas binaire, O(m + n log n) avec un tas de Fibonacci, pour n sommets et m arcs. Il équivaut à A* muni d'une heuristique nulle.
  formalism: |
    d(v) ← min(d(v), d(u) + w(u, v))
    u : sommet non traité de plus petit d
    w : poids, avec w ≥ 0
  references: |
    Dijkstra | A Note on Two Problems in Connexion with Graphs | 1959
  related: [algorithme A*, parcours en largeur, recherche du meilleur d'abord]
- headword: recherche du meilleur d'abord
  english: best-first search
  domain: symbolic
  minLevel: 5
  category: search
  texts: |
    Exploration qui garde toutes ses pistes en réserve et poursuit toujours celle qui semble la plus prometteuse.
    Famille de méthodes qui donnent une note à chaque piste en attente et prolongent toujours la mieux notée, sans oublier les autres.
    Schéma général d'exploration qui développe le nœud de la frontière minimisant une fonction de priorité quelconque. Selon que celle-ci est le coût parcouru, l'estimation restante ou leur somme, on obtient Dijkstra, la variante gloutonne ou A*.
    La variante gloutonne est complète sur un graphe fini avec détection des doublons, mais non optimale, et s'enlise sur les plateaux. Pondérer une heuristique admissible par w ≥ 1 borne le coût trouvé à w fois l'optimum. Tronquer la frontière économise la mémoire, mais perd la complétude.
  formalism: |
    n* = argmin f(n), n dans la frontière
    glouton : f = h ; A* : f = g + h
    g : coût parcouru ; h : coût restant estimé
  references: |
    Pearl | Heuristics: Intelligent Search Strategies for Computer Problem Solving | 1984
  related: [algorithme A*, algorithme de Dijkstra, heuristique, algorithme glouton]
- headword: recherche bidirectionnelle
  english: bidirectional search
  domain: symbolic
  minLevel: 5
  category: search
  texts: |
    Exploration menée à la fois depuis le départ et l'arrivée, comme un tunnel creusé par les deux bouts.
    Méthode qui cherche un chemin en avançant depuis le départ et en reculant depuis le but, jusqu'à ce que les deux explorations se rejoignent.
    Stratégie qui développe deux frontières, l'une depuis la source, l'autre depuis le but, jusqu'à leur rencontre. Elle divise par deux la profondeur à explorer, mais exige un but explicite et le calcul des prédécesseurs.
    Avec des coûts variables, la première rencontre ne donne pas forcément l'optimum : sans heuristique, on s'arrête quand la somme des plus petites distances des deux files atteint le coût du meilleur chemin connu. Au moins une frontière doit tenir en mémoire.
  formalism: |
    O(b^(d/2)) au lieu de O(bᵈ)
    b : branchement ; d : profondeur du but
  related: [parcours en largeur, algorithme de Dijkstra, algorithme A*]
- headword: IDA*
  english: IDA*
  domain: symbolic
  minLevel: 6
  category: search
  texts: |
    Exploration qui abandonne les chemins dont la longueur devinée dépasse une limite, puis recommence avec une limite plus haute.
    Méthode de recherche de chemin économe en mémoire, qui répète une exploration en relevant peu à peu le coût total estimé à ne pas dépasser.
    Algorithme enchaînant des parcours en profondeur coupés dès que la somme du coût parcouru et de l'heuristique dépasse un seuil. Celui-ci devient ensuite la plus petite valeur rejetée ; la solution est optimale si l'heuristique est admissible.
    Sa mémoire linéaire a permis de résoudre optimalement des instances aléatoires du taquin à quinze pièces. Sans table de transposition, il revisite les états accessibles par plusieurs chemins ; si toutes les valeurs de f diffèrent, il développe de l'ordre de N² nœuds là où A* en développe N.
  formalism: |
    f(n) = g(n) + h(n) ; t₀ = h(départ)
    tₖ₊₁ = min {f(n) : n engendré, f(n) > tₖ}
    t : seuil
  references: |
    Korf | Depth-First Iterative-Deepening: An Optimal Admissible Tree Search | 1985
  related: [algorithme A*, approfondissement itératif, heuristique admissible, taquin]
- headword: heuristique admissible
  english: admissible heuristic
  domain: symbolic
  aliases: [heuristique minorante]
  minLevel: 5
  texts: |
    Estimation toujours optimiste du chemin qui reste, comme la distance à vol d'oiseau.
    Estimation du trajet restant qui ne dépasse jamais sa vraie longueur, ce qui évite à un algorithme d'écarter à tort le meilleur chemin.
    Fonction qui ne surestime en aucun état le coût optimal pour atteindre un but. Elle garantit l'optimalité de A* en recherche arborescente et s'obtient souvent en résolvant exactement une version relâchée du problème.
    Dans un graphe, l'optimalité exige en outre la cohérence ou la réouverture des nœuds fermés. Le maximum de plusieurs minorants en reste un ; leur somme aussi lorsque le coût des actions est réparti entre eux, comme dans les bases de motifs additives.
  formalism: |
    ∀n, 0 ≤ h(n) ≤ h*(n)
    h* : coût optimal de n au but
  references: |
    Hart et al. | A Formal Basis for the Heuristic Determination of Minimum Cost Paths | 1968
  related: [heuristique cohérente, heuristique, algorithme A*]
- headword: heuristique cohérente
  english: consistent heuristic
  domain: symbolic
  aliases: [heuristique monotone, heuristique consistante]
  minLevel: 6
  texts: |
    Estimation du chemin restant qui ne chute jamais brusquement : avancer d'un mètre la réduit d'un mètre au plus.
    Estimation de la distance au but qui, à chaque déplacement, ne diminue jamais de plus que le coût de ce déplacement.
    Fonction d'estimation nulle aux buts et vérifiant l'inégalité triangulaire le long de chaque arc. Les valeurs f = g + h ne décroissent alors sur aucun chemin, et A* ne développe chaque état qu'une fois.
    La propriété entraîne l'admissibilité, sans réciproque. Elle fait de h un potentiel rendant positifs ou nuls les coûts réduits c + h(n′) − h(n), sur lesquels A* se confond avec Dijkstra. Sans elle, les réouvertures peuvent être en nombre exponentiel.
  formalism: |
    h(n) ≤ c(n, n′) + h(n′) ; h(but) = 0
    n′ : successeur de n ; c : coût de l'arc
  references: |
    Hart et al. | A Formal Basis for the Heuristic Determination of Minimum Cost Paths | 1968
  related: [heuristique admissible, heuristique, algorithme A*]
- headword: algorithme glouton
  english: greedy algorithm
  domain: symbolic
  minLevel: 4
  texts: |
    Méthode qui prend toujours le plus gros morceau tout de suite, sans penser à la suite ni changer d'avis.
    Méthode qui construit une solution en faisant à chaque étape le choix le plus avantageux sur le moment, comme rendre la monnaie avec les plus grosses pièces.
    Procédure qui bâtit une solution par une suite de choix localement optimaux et irrévocables. Rapide, elle n'atteint l'optimum global que pour certaines structures, comme l'arbre couvrant minimal ou le codage de Huffman.
    Sur un système d'indépendance, il est exact pour toute pondération positive si et seulement si ce système est un matroïde. Pour maximiser une fonction sous-modulaire monotone positive sous contrainte de cardinalité, il garantit 1 − 1/e de l'optimum ; ailleurs, l'écart peut être arbitraire.
  formalism: |
    S ← S ∪ {argmaxₑ [f(S ∪ {e}) − f(S)]}
    e : élément dont l'ajout est permis
  related: [heuristique, méthode de l'escalade, recherche du meilleur d'abord, programmation dynamique]
- headword: retour sur trace
  english: backtracking
  domain: symbolic
  aliases: [retour arrière]
  minLevel: 5
  category: search
  texts: |
    Méthode du crayon et de la gomme au sudoku : en cas de blocage, effacer son dernier choix et réessayer.
    Méthode qui construit une solution choix après choix, et annule le dernier dès qu'une règle est violée pour en essayer un autre.
    Exploration en profondeur d'affectations partielles, qui abandonne une branche dès qu'une contrainte est violée et revient à la dernière décision ouverte. Un seul échec élimine ainsi toutes les façons de compléter l'affectation.
    Complet sur des domaines finis mais exponentiel au pire, il redécouvre le même conflit lorsque la cause est un choix ancien. Le saut arrière, la mémorisation des échecs, la propagation et le choix de la variable la plus contrainte réduisent ce travail redondant.
  references: |
    Golomb et Baumert | Backtrack Programming | 1965
  related: [parcours en profondeur, problème de satisfaction de contraintes, séparation et évaluation, algorithme DPLL]
- headword: séparation et évaluation
  english: branch and bound
  domain: symbolic
  minLevel: 5
  texts: |
    Méthode qui partage les solutions en paquets et jette ceux qui ne peuvent pas battre le record déjà trouvé.
    Méthode d'optimisation exacte qui découpe un problème en sous-problèmes et écarte ceux dont une estimation optimiste ne bat pas la meilleure solution connue.
    Énumération implicite qui partitionne récursivement les solutions et calcule pour chaque partie une borne, souvent par relaxation. Une partie est élaguée si elle est irréalisable ou si sa borne n'améliore pas la meilleure solution courante.
    L'écart entre la borne globale et la solution courante certifie la qualité à tout instant. Le pire cas reste exponentiel ; l'efficacité dépend de la force de la relaxation et du choix des branchements. Ajouter des plans coupants donne le branch and cut des solveurs en nombres entiers.
  formalism: |
    en minimisation, élaguer n si L(n) ≥ U
    L : minorant ; U : meilleur coût connu
  references: |
    Land et Doig | An Automatic Method of Solving Discrete Programming Problems | 1960
  related: [retour sur trace, élagage alpha-bêta, recherche opérationnelle, recherche exhaustive]
- headword: arbre de jeu
  english: game tree
  domain: symbolic
  minLevel: 4
  texts: |
    Dessin à branches de tous mes coups possibles, puis des réponses de l'adversaire, jusqu'à la fin de la partie.
    Schéma ramifié de toutes les parties possibles, où chaque embranchement correspond au choix d'un joueur et chaque extrémité à un résultat.
    Structure dont les nœuds sont des positions attribuées à un joueur, les arcs des coups légaux et les feuilles des gains. Finie et à information parfaite, elle se résout par induction à rebours depuis les feuilles.
    Sa taille compte les suites de coups et dépasse de loin le nombre de positions : Shannon l'estimait à 10¹²⁰ parties pour les échecs. Le hasard y ajoute des nœuds de chance ; l'information imparfaite regroupe des nœuds indiscernables, ce qui interdit de résoudre les sous-arbres isolément.
  formalism: |
    environ bᵈ feuilles
    b : coups par position ; d : demi-coups joués
  references: |
    Shannon | Programming a Computer for Playing Chess | 1950
  related: [arbre de recherche, minimax, facteur de branchement, espace d'états]
- headword: élagage alpha-bêta
  english: alpha-beta pruning
  domain: symbolic
  minLevel: 5
  category: search
  texts: |
    Astuce de jeu : arrêter d'étudier un coup dès qu'une réponse de l'adversaire le rend pire qu'un autre.
    Technique qui accélère un programme de jeu en ignorant les suites de coups qui ne peuvent plus changer sa décision, sans modifier le résultat.
    Amélioration du minimax qui transmet deux bornes, les scores déjà garantis à chacun des joueurs, et coupe une branche dès qu'elles se croisent. La valeur calculée à la racine est exactement celle du minimax.
    Le gain dépend de l'ordre des coups : nul au pire, il double la profondeur accessible quand le meilleur est toujours examiné en premier. Un nœud coupé ne fournit qu'une borne. Les variantes à fenêtre nulle, comme PVS et MTD(f), multiplient les coupures au prix de réexplorations.
  formalism: |
    couper dès que α ≥ β
    au mieux O(b^(d/2)) ; au pire O(bᵈ)
    b : branchement ; d : profondeur
  references: |
    Knuth et Moore | An Analysis of Alpha-Beta Pruning | 1975
  related: [minimax, arbre de jeu, séparation et évaluation, table de transposition]
- headword: expectimax
  english: expectimax
  domain: symbolic
  minLevel: 5
  category: search
  texts: |
    Façon de choisir un coup dans un jeu de dés, en faisant la moyenne de ce que le hasard réserve.
    Méthode de décision pour les jeux où intervient le hasard, qui explore les coups à venir et retient celui dont le résultat moyen est le meilleur.
    Algorithme de recherche arborescente alternant des nœuds de décision, évalués par un maximum, et des nœuds de chance, évalués par une espérance. Ajouter les nœuds d'un adversaire donne l'expectiminimax, adapté au backgammon.
    Contrairement au minimax, sa décision n'est invariante que par transformation affine croissante des évaluations, qui doivent donc être des utilités cardinales. Élaguer un nœud de chance exige des valeurs bornées. Modéliser comme aléatoire un adversaire compétent conduit à un optimisme exploitable.
  formalism: |
    V(s) = maxₐ ∑ₛ′ P(s′ | s, a) V(s′)
    V(s) = utilité de s si s est une feuille
  related: [minimax, arbre de jeu, processus de décision markovien, recherche arborescente Monte-Carlo]
- headword: fonction d'évaluation
  english: evaluation function
  domain: symbolic
  minLevel: 5
  texts: |
    Calcul rapide qui dit qui semble gagner une partie, par exemple en comptant les pièces de chacun.
    Formule qui attribue une note à une position de jeu, pour estimer quel camp a l'avantage sans jouer la partie jusqu'au bout.
    Estimation statique de la valeur d'une position non terminale, appliquée aux feuilles d'une recherche à profondeur limitée. Elle prend la forme d'une somme pondérée de critères, comme le matériel et la mobilité, ou d'un réseau appris.
    Sa finesse se paie en profondeur de recherche, et elle n'est fiable que dans les positions calmes. Avec le minimax déterministe, seul l'ordre des valeurs compte. Ses poids s'ajustent par régression sur des résultats de parties, par différences temporelles ou par imitation d'une recherche plus profonde.
  formalism: |
    éval(s) = ∑ᵢ wᵢ fᵢ(s)
    fᵢ : caractéristiques ; wᵢ : poids
  references: |
    Shannon | Programming a Computer for Playing Chess | 1950
  related: [heuristique, minimax, effet d'horizon, fonction d'utilité]
- headword: effet d'horizon
  english: horizon effect
  domain: symbolic
  minLevel: 6
  texts: |
    Erreur d'un programme de jeu qui croit éviter un malheur en le repoussant plus loin qu'il ne voit.
    Défaut d'un programme de jeu qui, ne prévoyant qu'un nombre limité de coups, ignore un événement décisif situé juste après.
    Erreur d'une recherche à profondeur bornée, où des coups dilatoires rejettent une perte inévitable au-delà de la limite explorée. Le programme consent alors des sacrifices inutiles, car il croit la menace écartée.
    Berliner en distingue une forme négative, qui retarde l'inévitable, et une forme positive, qui encaisse trop tôt un gain. La recherche de quiescence prolonge les échanges jusqu'à une position calme et les extensions singulières suivent les coups forcés, sans supprimer le phénomène pour les menaces lentes.
  related: [fonction d'évaluation, minimax, arbre de jeu]
- headword: table de transposition
  english: transposition table
  domain: symbolic
  minLevel: 6
  texts: |
    Carnet où un programme de jeu note les positions déjà étudiées, pour ne pas refaire le même calcul.
    Mémoire remplie pendant la réflexion d'un programme de jeu, qui évite de réanalyser une position atteinte par un autre ordre de coups.
    Cache indexé par le hachage des positions, qui conserve valeur, profondeur de recherche et meilleur coup. Il permet de réutiliser un résultat quand plusieurs suites de coups convergent, et d'essayer d'abord le coup mémorisé.
    Avec l'élagage alpha-bêta, chaque entrée doit préciser si sa valeur est exacte, minorante ou majorante. Le hachage de Zobrist se met à jour par ou exclusif, avec un risque de collision. Les règles dépendant de l'historique, comme la répétition, peuvent invalider un résultat réutilisé.
  related: [élagage alpha-bêta, table de finales, approfondissement itératif]
- headword: table de finales
  english: endgame tablebase
  domain: symbolic
  aliases: [base de finales]
  minLevel: 5
  texts: |
    Immense catalogue qui dit comment jouer parfaitement aux échecs quand il ne reste que quelques pièces.
    Base calculée à l'avance, qui donne le résultat exact de toutes les positions d'un jeu comportant peu de pièces, si chacun joue parfaitement.
    Base exhaustive des valeurs théoriques des positions à matériel réduit, construite par analyse rétrograde depuis les positions terminales. Elle indique gain, nulle ou perte, souvent avec une distance qui permet de progresser vers le mat.
    Sa taille croît exponentiellement avec le nombre de pièces : à sept, les tables d'échecs Syzygy occupent plus de seize téraoctets. La distance au mat ignore la règle des cinquante coups, que la distance à la prochaine prise ou poussée de pion permet de respecter.
  references: |
    Thompson | Retrograde Analysis of Certain Endgames | 1986
  related: [table de transposition, minimax, Stockfish]
