- headword: intelligence artificielle
  english: artificial intelligence
  domain: symbolic
  acronym: IA
  aliases: [AI]
  minLevel: 1
  texts: |
    Ce qui permet à une machine de faire des choses qui demandent de réfléchir : parler, jouer, reconnaître.
    Ensemble des techniques qui permettent à des machines d'accomplir des tâches associées à l'esprit humain, comme percevoir, raisonner, apprendre ou dialoguer.
    Champ de l'informatique qui conçoit des systèmes capables de perception, de raisonnement, d'apprentissage et de décision. Constitué lors de la rencontre de Dartmouth en 1956, il réunit des approches symboliques et des approches statistiques.
    Ses définitions se partagent selon qu'elles visent la pensée ou le comportement, et prennent pour norme l'humain ou la rationalité. Le cadre de l'agent rationnel, qui domine, doit composer avec des ressources bornées et des objectifs mal spécifiés ; le périmètre du terme recule à mesure que les techniques se banalisent.
  references: |
    McCarthy et al. | A Proposal for the Dartmouth Summer Research Project on Artificial Intelligence | 1955
    Russell et Norvig | Artificial Intelligence: A Modern Approach | 1995
  related: [apprentissage automatique, IA symbolique, IA générative, test de Turing]
- headword: algorithme
  english: algorithm
  domain: symbolic
  minLevel: 1
  texts: |
    Liste d'étapes à suivre dans l'ordre pour réussir quelque chose, comme une recette de cuisine.
    Suite d'instructions précises qui permet de résoudre un problème étape par étape, par exemple trier des nombres ou poser une division.
    Procédure finie et non ambiguë qui transforme des entrées en sorties, indépendamment du langage qui la programme. On en étudie la terminaison, la correction et le coût en temps et en mémoire.
    La thèse de Church-Turing identifie les procédures effectives à ce que calcule une machine de Turing, et certains problèmes n'en admettent aucune. En apprentissage, il faut distinguer la procédure d'entraînement, écrite par un humain, du modèle qu'elle produit, que l'usage courant désigne du même mot.
  references: |
    Knuth | The Art of Computer Programming, Volume 1: Fundamental Algorithms | 1968
  related: [programme informatique, complexité algorithmique, heuristique, planification automatique]
- headword: IA symbolique
  english: symbolic AI
  domain: symbolic
  aliases: [GOFAI, intelligence artificielle symbolique]
  minLevel: 4
  texts: |
    Façon de faire raisonner les machines avec des mots et des règles écrites par des humains.
    Courant qui fait raisonner les machines à partir de connaissances et de règles logiques écrites explicitement, plutôt qu'à partir d'exemples.
    Paradigme qui représente les connaissances par des structures discrètes explicites et les manipule par inférence et recherche. Dominant jusqu'aux années 1980, il donne des raisonnements vérifiables, mais s'accommode mal du bruit et de la perception.
    Elle repose sur l'hypothèse qu'un système de symboles physiques possède les moyens nécessaires et suffisants de l'action intelligente. Compositionnalité et garanties formelles se paient par l'explosion combinatoire, le coût d'acquisition des connaissances et le problème de l'ancrage, que visent les approches neurosymboliques.
  references: |
    Newell et Simon | Computer Science as Empirical Inquiry: Symbols and Search | 1976
  related: [système expert, connexionnisme, logique du premier ordre, moteur d'inférence]
- headword: test de Turing
  english: Turing test
  domain: symbolic
  aliases: [jeu de l'imitation]
  minLevel: 2
  texts: |
    Épreuve où l'on discute par écrit sans voir qui répond, pour deviner si c'est une machine.
    Épreuve imaginée en 1950, qu'une machine réussit si un juge qui dialogue par écrit ne parvient pas à la distinguer d'un humain.
    Protocole où un interrogateur converse à l'aveugle avec un humain et une machine, puis doit les identifier. Il remplace la question de savoir si les machines pensent par un critère de comportement observable.
    Le résultat dépend de la durée, de l'expertise des juges et du personnage joué, et récompense la dissimulation autant que la compétence. Searle conteste qu'une conduite verbale suffise à établir la compréhension ; Block objecte qu'une immense table de réponses réussirait en principe.
  references: |
    Turing | Computing Machinery and Intelligence | 1950
  related: [chambre chinoise, agent conversationnel, CAPTCHA]
- headword: système expert
  english: expert system
  domain: symbolic
  minLevel: 4
  texts: |
    Programme qui donne des conseils en suivant les règles dictées par un spécialiste, par exemple un médecin.
    Logiciel qui imite le raisonnement d'un spécialiste dans un domaine étroit, en appliquant des règles de la forme « si…, alors… ».
    Logiciel d'aide à la décision qui applique à un cas une base de règles recueillies auprès de spécialistes. Les connaissances y sont séparées du mécanisme de déduction, et chaque conclusion peut être justifiée.
    DENDRAL et MYCIN ont montré que la performance tenait davantage aux connaissances du domaine qu'à la généralité du raisonnement. Le recueil du savoir tacite, la maintenance de règles interdépendantes et la fragilité hors du champ prévu expliquent leur reflux à la fin des années 1980.
  references: |
    Buchanan et Shortliffe | Rule-Based Expert Systems | 1984
  related: [moteur d'inférence, base de connaissances, MYCIN, IA symbolique]
- headword: moteur d'inférence
  english: inference engine
  domain: symbolic
  minLevel: 5
  texts: |
    Partie d'un programme qui enchaîne des règles pour tirer des conclusions de ce qu'il sait déjà.
    Partie d'un logiciel qui applique des règles aux faits connus pour en déduire de nouveaux, jusqu'à répondre à la question posée.
    Composant, indépendant du domaine, qui sélectionne et déclenche les règles d'une base de connaissances. Il part des faits, en chaînage avant, ou du but à prouver, en chaînage arrière.
    En chaînage avant, il répète filtrage, résolution des conflits et exécution ; l'algorithme de Rete mémorise les appariements partiels pour éviter de les recalculer. Sur des clauses définies propositionnelles, la déduction des faits est complète et réalisable en temps linéaire.
  formalism: |
    p₁, …, pₙ, (p₁ ∧ … ∧ pₙ → q) ⊢ q
  references: |
    Forgy | Rete: A Fast Algorithm for the Many Pattern/Many Object Pattern Match Problem | 1982
  related: [système expert, chaînage avant, chaînage arrière, algorithme de Rete]
- headword: ontologie
  english: ontology
  domain: symbolic
  minLevel: 5
  texts: |
    Grand classement qui explique à un ordinateur les sortes de choses : un chat est un animal.
    Vocabulaire organisé qui définit les catégories d'un domaine et leurs liens, pour que plusieurs logiciels leur donnent le même sens.
    Spécification formelle des concepts d'un domaine, de leurs relations et des axiomes qui les contraignent. Elle rend des données interopérables et permet de déduire des faits implicites ou de détecter des incohérences.
    En logique de description, les axiomes terminologiques forment la TBox et les assertions sur les individus l'ABox. Les profils d'OWL échangent de l'expressivité contre un raisonnement polynomial ; sous l'hypothèse du monde ouvert, un fait absent est inconnu, et non faux.
  formalism: |
    Chat ⊑ Animal
    Parent ≡ Personne ⊓ ∃aEnfant.Personne
  references: |
    Gruber | A Translation Approach to Portable Ontology Specifications | 1993
  related: [graphe de connaissances, taxonomie, logique de description, OWL]
- headword: graphe de connaissances
  english: knowledge graph
  domain: symbolic
  minLevel: 5
  texts: |
    Grande toile de faits reliés par des flèches, comme « Paris, capitale de, France ».
    Réseau de faits où des personnes, des lieux ou des objets sont reliés par des relations nommées, qu'un logiciel peut parcourir pour répondre.
    Base de faits dont les nœuds sont des entités et les arcs des relations typées, souvent stockée en triplets. Elle s'interroge par motifs, par exemple en SPARQL, et peut s'appuyer sur une ontologie.
    Multigraphe orienté et étiqueté, presque toujours incomplet, qu'on enrichit par règles ou par prédiction de liens à partir de plongements. Sa construction exige de réconcilier les entités entre sources ; date, provenance et relations d'arité supérieure demandent qualificatifs ou réification.
  formalism: |
    G ⊆ E × R × E
    E : entités ; R : relations
  references: |
    Hogan et al. | Knowledge Graphs | 2021
  related: [ontologie, réseau sémantique, RDF, Wikidata]
- headword: logique du premier ordre
  english: first-order logic
  domain: symbolic
  acronym: FOL
  aliases: [calcul des prédicats]
  minLevel: 5
  texts: |
    Langage très strict pour écrire des phrases comme « tous les chats ont des moustaches » et raisonner dessus.
    Langage mathématique qui décrit des objets et leurs relations à l'aide de « pour tout » et « il existe », afin de démontrer des conclusions.
    Système formel qui ajoute aux connecteurs des variables, des fonctions, des relations et des quantificateurs portant sur les individus. Il exprime des lois générales inaccessibles au seul niveau propositionnel.
    Elle est complète, d'après Gödel, et compacte, mais la validité n'y est que semi-décidable : une recherche de preuve peut ne pas terminer. Elle ne définit pas la clôture transitive ; les applications recourent souvent à des fragments décidables, comme les logiques de description usuelles.
  formalism: |
    ∀x (H(x) → M(x)), H(s) ⊢ M(s)
    Γ ⊨ φ si et seulement si Γ ⊢ φ
  references: |
    Enderton | A Mathematical Introduction to Logic | 1972
  related: [logique propositionnelle, prédicat, quantificateur, IA symbolique]
- headword: heuristique
  english: heuristic
  domain: symbolic
  minLevel: 4
  texts: |
    Astuce qui aide à trouver vite une bonne solution, sans être sûr que ce soit la meilleure.
    Règle approximative qui guide une recherche vers les pistes prometteuses, comme se fier à la distance à vol d'oiseau pour choisir sa route.
    Critère peu coûteux, propre à un problème, qui oriente une recherche sans garantir à lui seul l'optimalité. Dans un espace d'états, c'est une estimation du coût restant jusqu'au but.
    Elle est admissible si elle ne surestime jamais, cohérente si elle respecte une inégalité triangulaire le long des arcs. Le coût exact d'un problème relâché possède ces deux propriétés, et le maximum de plusieurs estimations admissibles le reste, tout en étant plus informatif.
  formalism: |
    admissible : h(n) ≤ h*(n)
    cohérente : h(n) ≤ c(n, n′) + h(n′)
    h* : coût restant optimal
  references: |
    Pearl | Heuristics: Intelligent Search Strategies for Computer Problem Solving | 1984
  related: [algorithme A*, heuristique admissible, métaheuristique, algorithme glouton]
- headword: algorithme A*
  english: A* search
  domain: symbolic
  aliases: [A*, A étoile, A-star]
  minLevel: 5
  category: search
  texts: |
    Méthode qui trouve le plus court chemin en essayant d'abord les routes qui semblent rapprocher de l'arrivée.
    Méthode de calcul d'itinéraire qui examine d'abord les trajets dont la distance déjà parcourue, ajoutée à la distance restante estimée, est la plus faible.
    Parcours de graphe qui développe le nœud minimisant la somme du coût accumulé et d'une estimation du coût restant. Si cette estimation ne surestime jamais, le chemin trouvé est optimal.
    Avec une heuristique cohérente, aucun nœud n'est développé deux fois ; si elle est seulement admissible, l'optimalité exige de rouvrir des nœuds. Une heuristique nulle redonne l'algorithme de Dijkstra. La mémoire, souvent exponentielle en profondeur, motive des variantes comme IDA*.
  formalism: |
    f(n) = g(n) + h(n)
    g : coût depuis le départ ; h : heuristique
  references: |
    Hart et al. | A Formal Basis for the Heuristic Determination of Minimum Cost Paths | 1968
  related: [heuristique, algorithme de Dijkstra, recherche du meilleur d'abord, IDA*]
- headword: minimax
  english: minimax
  domain: symbolic
  aliases: [minmax]
  minLevel: 4
  category: search
  texts: |
    Façon de choisir son coup en imaginant que l'adversaire répondra toujours le mieux possible.
    Méthode de jeu qui examine les coups à venir et retient celui dont le pire résultat possible est le moins mauvais.
    Algorithme pour les jeux à deux joueurs et à somme nulle, qui remonte les valeurs d'un arbre en alternant plus grande et plus petite. À profondeur limitée, une fonction d'évaluation note les feuilles.
    Dans un jeu fini à information parfaite, cette induction à rebours calcule la valeur exacte, en un temps exponentiel en profondeur. L'élagage alpha-bêta donne le même résultat et, si les coups sont idéalement ordonnés, double la profondeur atteignable ; les erreurs adverses ne sont pas anticipées.
  formalism: |
    V(s) = max V(s′) si le joueur a le trait
    V(s) = min V(s′) si l'adversaire a le trait
    s′ : successeurs de s
  references: |
    Shannon | Programming a Computer for Playing Chess | 1950
  related: [élagage alpha-bêta, arbre de jeu, recherche arborescente Monte-Carlo]
- headword: recherche arborescente Monte-Carlo
  english: Monte Carlo tree search
  domain: symbolic
  acronym: MCTS
  minLevel: 5
  category: search
  texts: |
    Façon de choisir un coup en jouant dans sa tête des milliers de parties au hasard.
    Méthode de jeu qui simule de très nombreuses fins de partie au hasard, en consacrant de plus en plus d'essais aux coups prometteurs.
    Algorithme qui construit un arbre de jeu asymétrique en répétant sélection, expansion, simulation et remontée du résultat. Il peut être interrompu à tout moment et se passe de fonction d'évaluation.
    La variante UCT traite chaque nœud comme un bandit et converge asymptotiquement vers la décision optimale, parfois très lentement face à des pièges tactiques étroits. Des réseaux de politique et de valeur peuvent orienter la sélection et remplacer les simulations aléatoires.
  formalism: |
    UCT(a) = Q(a) + c √(ln N / N(a))
    Q : gain moyen
    N, N(a) : visites du nœud et du coup
  references: |
    Kocsis et Szepesvári | Bandit Based Monte-Carlo Planning | 2006
  related: [UCT, minimax, AlphaGo, bandit manchot]
- headword: planification automatique
  english: automated planning
  domain: symbolic
  minLevel: 5
  texts: |
    Travail d'une machine qui prévoit quelles actions faire, et dans quel ordre, pour atteindre un but.
    Domaine qui cherche à faire trouver par un programme la suite d'actions menant d'une situation de départ à un objectif donné.
    Calcul d'une séquence d'actions qui atteint un but depuis un état initial, à partir de leurs préconditions et de leurs effets. Le modèle du monde est fourni, par exemple en PDDL, et non appris.
    Le cadre classique suppose un monde fini, déterministe et entièrement observable ; l'existence d'un plan STRIPS propositionnel y est déjà PSPACE-complète. Les solveurs emploient des heuristiques extraites du problème, par exemple en ignorant les effets négatifs, ou une réduction à SAT.
  formalism: |
    s′ = (s ∖ retraits(a)) ∪ ajouts(a)
    si préconditions(a) ⊆ s
  references: |
    Ghallab et al. | Automated Planning: Theory and Practice | 2004
  related: [STRIPS, PDDL, heuristique, espace d'états]
- headword: algorithme génétique
  english: genetic algorithm
  domain: symbolic
  minLevel: 4
  category: optimizer
  texts: |
    Méthode qui garde les meilleures solutions et les mélange pour leur faire des « enfants » encore meilleurs.
    Méthode inspirée de l'évolution des espèces, qui améliore une population de solutions en sélectionnant les meilleures, en les croisant et en les modifiant au hasard.
    Métaheuristique qui fait évoluer une population de solutions codées, par sélection selon une fonction d'adaptation, croisement et mutation. Elle ne demande aucun gradient, mais ne garantit pas l'optimum en temps borné.
    Son efficacité dépend d'un codage où le croisement préserve des fragments utiles. Une pression de sélection trop forte épuise la diversité et provoque une convergence prématurée ; le théorème des schémas ne minore leur propagation que sur une génération et ne prouve pas la convergence.
  formalism: |
    P(choisir i) = f(xᵢ) / ∑ⱼ f(xⱼ)
    sélection proportionnelle à l'adaptation f > 0
  references: |
    Holland | Adaptation in Natural and Artificial Systems | 1975
  related: [algorithme évolutionnaire, stratégie d'évolution, croisement, heuristique]
- headword: réseau bayésien
  english: Bayesian network
  domain: symbolic
  minLevel: 5
  texts: |
    Dessin fléché qui relie la pluie à l'herbe mouillée, pour calculer les chances de chaque explication.
    Schéma fléché qui indique comment des événements incertains dépendent les uns des autres, et permet de recalculer leurs chances après une observation.
    Modèle probabiliste formé d'un graphe orienté acyclique et de la loi de chaque variable sachant ses parents. Il représente de façon compacte une loi jointe, grâce aux indépendances conditionnelles.
    La d-séparation lit sur le graphe les indépendances qu'il impose. L'inférence exacte, NP-difficile en général, est exponentielle en la largeur arborescente du graphe moralisé. Plusieurs graphes codent les mêmes indépendances : interpréter les arcs comme des causes exige des hypothèses supplémentaires.
  formalism: |
    P(X₁, …, Xₙ) = ∏ᵢ P(Xᵢ | parents(Xᵢ))
  references: |
    Pearl | Probabilistic Reasoning in Intelligent Systems: Networks of Plausible Inference | 1988
  related: [théorème de Bayes, modèle graphique probabiliste, d-séparation, diagramme d'influence]
