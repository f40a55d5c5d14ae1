- headword: problème de satisfaction de contraintes
  english: constraint satisfaction problem
  domain: symbolic
  acronym: CSP
  minLevel: 5
  texts: |
    Casse-tête où il faut remplir des cases en respectant toutes les règles à la fois, comme un sudoku.
    Type de question où l'on doit choisir une valeur pour chaque inconnue, dans une liste donnée, sans enfreindre aucune des conditions qui les relient.
    Donnée de variables, de leurs domaines et de relations limitant les combinaisons de valeurs permises. Une solution est une affectation complète qui respecte toutes les relations ; on la cherche par retour sur trace et filtrage.
    NP-complet sur des domaines finis, il devient polynomial lorsque le graphe des variables a une largeur arborescente bornée. Pour un langage de relations fixé sur un domaine fini, le théorème de dichotomie de Bulatov et Zhuk établit qu'il est soit polynomial, soit NP-complet.
  formalism: |
    (X, D, C) : trouver xᵢ ∈ Dᵢ pour tout i
    tels que chaque c ∈ C soit vérifiée
  references: |
    Dechter | Constraint Processing | 2003
  related: [programmation par contraintes, problème SAT, cohérence d'arc, retour sur trace]
- headword: programmation par contraintes
  english: constraint programming
  domain: symbolic
  acronym: PPC
  minLevel: 5
  texts: |
    Façon d'obtenir un emploi du temps en donnant seulement les conditions à respecter : l'ordinateur cherche le reste.
    Manière de résoudre un problème en déclarant ses inconnues et les conditions à respecter, puis en laissant un solveur éliminer les valeurs impossibles et essayer les autres.
    Paradigme déclaratif qui modélise un problème combinatoire par des variables à domaines et des relations, puis alterne filtrage des domaines et branchement. Un objectif s'optimise en exigeant que chaque nouvelle solution améliore la précédente.
    Elle exploite la structure locale par des propagateurs, là où la programmation en nombres entiers s'appuie sur une relaxation linéaire. Le choix du modèle, l'élimination des symétries et l'heuristique de branchement pèsent fortement ; la génération paresseuse de clauses lui apporte l'apprentissage des solveurs SAT.
  references: |
    Rossi et al. | Handbook of Constraint Programming | 2006
  related: [problème de satisfaction de contraintes, propagation de contraintes, programmation par ensembles-réponses, ordonnancement]
- headword: propagation de contraintes
  english: constraint propagation
  domain: symbolic
  minLevel: 5
  texts: |
    Élimination en cascade : au sudoku, placer un chiffre en barre d'autres, ce qui en barre encore d'autres.
    Technique qui retire les valeurs devenues impossibles pour une inconnue, puis répercute ces retraits sur les inconnues voisines jusqu'à ce que rien ne change.
    Application répétée d'algorithmes de filtrage qui réduisent les domaines des variables sans perdre de solution, jusqu'à un point fixe. Un domaine vide prouve l'échec ; sinon, il faut généralement poursuivre par un branchement.
    Si les propagateurs sont monotones et contractants, le point fixe ne dépend pas de leur ordre d'appel. Cohérences de bornes, d'arc et de chemin offrent un élagage croissant pour un coût croissant ; restant locales, elles ne garantissent pas l'existence d'une solution.
  related: [cohérence d'arc, propagation unitaire, programmation par contraintes, contrainte globale]
- headword: cohérence d'arc
  english: arc consistency
  domain: symbolic
  aliases: [consistance d'arc, arc-cohérence]
  minLevel: 6
  texts: |
    Situation d'un casse-tête où chaque choix restant pour une case s'accorde avec un choix de chaque case voisine.
    Propriété d'un problème où toute valeur encore permise pour une inconnue est compatible avec au moins une valeur de chaque inconnue qui lui est liée.
    Propriété locale d'un réseau de contraintes binaires, où chaque valeur d'un domaine possède un support dans tout domaine voisin. L'algorithme AC-3 l'établit en supprimant les valeurs sans support et en réexaminant les contraintes touchées.
    Pour e contraintes et des domaines de taille d, AC-3 coûte O(ed³), AC-4 et AC-2001 atteignent l'optimum O(ed²). Elle décide les réseaux arborescents, mais pas les autres : trois variables booléennes deux à deux différentes la vérifient sans avoir de solution.
  formalism: |
    ∀a ∈ Dᵢ, ∃b ∈ Dⱼ : (a, b) ∈ Cᵢⱼ
    D : domaines ; Cᵢⱼ : couples permis
  references: |
    Mackworth | Consistency in Networks of Relations | 1977
  related: [propagation de contraintes, problème de satisfaction de contraintes, contrainte globale]
- headword: contrainte globale
  english: global constraint
  domain: symbolic
  minLevel: 6
  texts: |
    Règle d'un casse-tête qui porte sur tout un groupe de cases, comme « tous ces chiffres sont différents ».
    Condition portant d'un seul bloc sur de nombreuses inconnues, qu'un solveur traite par une méthode spéciale pour éliminer davantage de valeurs impossibles.
    Relation définie sur un nombre quelconque de variables et munie d'un algorithme de filtrage dédié, comme AllDifferent ou Cumulative. Elle détecte des impossibilités que sa décomposition en relations élémentaires laisse passer.
    Pour AllDifferent, l'algorithme de Régin obtient la cohérence d'arc généralisée en temps polynomial grâce à un couplage maximum dans le graphe variables-valeurs. Pour Cumulative ou NValue, ce filtrage complet est NP-difficile, et l'on se contente de règles partielles sur les bornes.
  formalism: |
    AllDifferent(x₁, …, xₙ) ⇔ ∀i ≠ j, xᵢ ≠ xⱼ
  references: |
    Régin | A Filtering Algorithm for Constraints of Difference in CSPs | 1994
  related: [programmation par contraintes, propagation de contraintes, cohérence d'arc]
- headword: recherche opérationnelle
  english: operations research
  domain: symbolic
  acronym: RO
  minLevel: 5
  texts: |
    Science qui utilise les mathématiques pour organiser au mieux les trains, les usines ou les livraisons.
    Discipline qui met en équations des problèmes d'organisation, comme des stocks, des tournées ou des horaires, pour aider à prendre la meilleure décision.
    Discipline d'aide à la décision qui modélise l'allocation de ressources limitées par l'optimisation, les graphes, les files d'attente et la simulation. Elle s'est constituée autour des besoins militaires de la Seconde Guerre mondiale.
    Dualité et relaxations fournissent des certificats de qualité, et les décompositions de Benders ou de Dantzig-Wolfe traitent les grands modèles. L'optimum ne vaut que pour le modèle retenu : l'incertitude des données appelle une formulation stochastique ou robuste et une analyse de sensibilité.
  related: [ordonnancement, séparation et évaluation, programmation par contraintes, métaheuristique]
- headword: ordonnancement
  english: scheduling
  domain: symbolic
  minLevel: 5
  texts: |
    Art de décider quel travail faire à quel moment, et sur quelle machine, pour finir au plus tôt.
    Organisation dans le temps d'une liste de tâches, en respectant leur ordre obligatoire et le nombre de machines ou de personnes disponibles.
    Attribution de dates et de ressources à des tâches connues, sous contraintes de précédence et de capacité, pour minimiser la durée totale ou les retards. La planification, elle, doit aussi choisir les actions à accomplir.
    La notation α|β|γ classe les problèmes par machines, contraintes et critère. Sans limite de ressources, le chemin critique donne la durée optimale ; la minimiser sur deux machines identiques est déjà NP-difficile. Sur m machines, l'algorithme de liste de Graham garantit un rapport 2 − 1/m.
  formalism: |
    minimiser maxⱼ (sⱼ + pⱼ)
    sⱼ ≥ sᵢ + pᵢ si i précède j
    s : date de début ; p : durée
  related: [recherche opérationnelle, planification automatique, programmation par contraintes]
- headword: problème du voyageur de commerce
  english: traveling salesman problem
  domain: symbolic
  acronym: TSP
  minLevel: 4
  texts: |
    Casse-tête : trouver la tournée la plus courte qui passe par toutes les villes et revient au départ.
    Recherche du circuit le plus court visitant une seule fois chaque ville d'une liste, difficile parce que le nombre de circuits explose.
    Recherche d'un cycle hamiltonien de poids minimal dans un graphe complet pondéré. NP-difficile, elle se traite exactement par séparation et coupes, ou de façon approchée par des échanges d'arêtes comme 2-opt et Lin-Kernighan.
    La programmation dynamique de Held et Karp coûte O(n²2ⁿ). Le cas général n'admet aucune approximation à facteur constant si P ≠ NP ; pour des distances métriques symétriques, l'algorithme de Christofides garantit 3/2, et le cas euclidien plan possède un schéma d'approximation polynomial.
  formalism: |
    min ∑ᵢ d(π(i), π(i+1)), avec π(n+1) = π(1)
    π : ordre de visite des n villes
    (n − 1)!/2 tournées dans le cas symétrique
  references: |
    Dantzig et al. | Solution of a Large-Scale Traveling-Salesman Problem | 1954
  related: [problème NP-complet, problème du sac à dos, recherche locale]
- headword: problème du sac à dos
  english: knapsack problem
  domain: symbolic
  minLevel: 4
  texts: |
    Casse-tête : choisir les objets les plus précieux à emporter sans dépasser le poids permis.
    Choix, parmi des objets ayant chacun un poids et une valeur, de ceux qui rapportent le plus sans dépasser une charge maximale.
    Sélection d'un sous-ensemble d'objets de valeur totale maximale sous une unique contrainte de capacité. Le tri par rapport valeur sur poids est optimal si les objets sont fractionnables, mais pas dans la version binaire.
    Il n'est NP-difficile qu'au sens faible : pour des poids entiers, la programmation dynamique le résout en O(nW), temps pseudo-polynomial puisque W s'écrit sur log W bits. L'arrondi des valeurs fournit un schéma d'approximation entièrement polynomial, qui disparaît dès deux contraintes de capacité, sauf si P = NP.
  formalism: |
    max ∑ᵢ vᵢ xᵢ sous ∑ᵢ wᵢ xᵢ ≤ W, xᵢ ∈ {0, 1}
    v : valeurs ; w : poids ; W : capacité
  references: |
    Kellerer et al. | Knapsack Problems | 2004
  related: [problème NP-complet, algorithme glouton, séparation et évaluation, programmation dynamique]
- headword: problème des huit dames
  english: eight queens puzzle
  domain: symbolic
  aliases: [problème des huit reines, problème des n reines]
  minLevel: 4
  texts: |
    Casse-tête : poser une reine sur chaque rangée d'un échiquier sans qu'aucune puisse en prendre une autre.
    Défi consistant à placer autant de reines que de rangées sur un échiquier, sans que deux partagent une ligne, une colonne ou une diagonale.
    Problème de contraintes demandant de disposer sur un échiquier une reine par colonne, sans attaque mutuelle. Exemple scolaire du retour sur trace, il possède 92 solutions, soit 12 aux rotations et réflexions près.
    Sur un plateau de côté n, une construction explicite donne une solution pour tout n ≥ 4, et la réparation par conflits minimaux en trouve très vite : c'est donc un mauvais test de difficulté. Compléter un placement partiel imposé est en revanche NP-complet.
  formalism: |
    ∀i ≠ j : qᵢ ≠ qⱼ et |qᵢ − qⱼ| ≠ |i − j|
    qᵢ : ligne de la dame de la colonne i
  related: [problème de satisfaction de contraintes, retour sur trace, recherche locale]
- headword: coloration de graphe
  english: graph coloring
  domain: symbolic
  minLevel: 4
  texts: |
    Casse-tête : peindre des points reliés par des traits sans que deux voisins aient la même teinte.
    Attribution d'une couleur à chaque point d'un réseau, de sorte que deux points reliés diffèrent, en utilisant le moins de couleurs possible.
    Étiquetage des sommets tel que deux sommets adjacents reçoivent des valeurs distinctes ; le minimum de valeurs nécessaires est le nombre chromatique. Il modélise les conflits d'horaires, de fréquences radio ou de registres.
    Deux couleurs suffisent exactement pour les graphes bipartis, reconnus en temps linéaire ; avec trois, la décision est NP-complète, même pour les graphes planaires, auxquels quatre suffisent toujours. La méthode gloutonne en emploie au plus Δ + 1, Δ étant le degré maximal.
  formalism: |
    c : V → {1, …, k}
    c(u) ≠ c(v) pour toute arête {u, v}
  related: [problème de satisfaction de contraintes, problème NP-complet, ordonnancement]
- headword: taquin
  english: sliding puzzle
  domain: symbolic
  minLevel: 2
  texts: |
    Jeu où l'on fait glisser des petits carrés dans un cadre, grâce à une case vide, pour les ranger.
    Casse-tête de pièces numérotées qui coulissent vers l'unique case libre, souvent utilisé pour comparer les méthodes de recherche d'une solution courte.
    Problème de permutation sur une grille, où chaque coup échange la case vide avec une pièce adjacente. Il illustre les heuristiques admissibles, comme le nombre de pièces mal placées ou la somme des distances de Manhattan.
    Un invariant de parité partage les configurations en deux classes, dont une seule est soluble. Trouver une solution est polynomial, mais en trouver une de longueur minimale est NP-difficile sur une grille n × n. La version à quinze pièces demande au plus 80 déplacements élémentaires.
  formalism: |
    états accessibles = (n²)!/2
    grille 3 × 3 : 181 440
  related: [heuristique admissible, IDA*, espace d'états, tours de Hanoï]
- headword: tours de Hanoï
  english: Tower of Hanoi
  domain: symbolic
  minLevel: 2
  texts: |
    Jeu où l'on déplace une pile de disques, un par un, sans poser un grand sur un petit.
    Casse-tête à trois piquets où il faut transférer une pile de disques de tailles décroissantes, chaque disque supplémentaire doublant à peu près le nombre de coups.
    Problème publié par Édouard Lucas en 1883, exemple type de décomposition récursive. Pour transférer n disques, on en déplace n − 1 vers le piquet auxiliaire, puis le plus grand, puis de nouveau les n − 1.
    Ses 3ⁿ états forment un graphe apparenté au triangle de Sierpiński. Il montre qu'un plan optimal peut être exponentiellement long tout en ayant une description très courte. Avec quatre piquets, l'optimalité de la stratégie de Frame-Stewart a été démontrée par Bousch.
  formalism: |
    T(n) = 2 T(n − 1) + 1, T(0) = 0
    T(n) = 2ⁿ − 1 coups pour n disques
  related: [récursivité, espace d'états, taquin]
- headword: métaheuristique
  english: metaheuristic
  domain: symbolic
  minLevel: 5
  texts: |
    Recette passe-partout pour trouver une bonne solution à des casse-tête énormes, sans promettre la meilleure.
    Stratégie générale, adaptable à de nombreux problèmes, qui cherche une bonne solution en un temps raisonnable, souvent à l'aide du hasard, sans garantir la meilleure.
    Schéma d'optimisation approchée indépendant du problème, qui pilote des heuristiques en équilibrant intensification et diversification. On distingue les méthodes à solution unique, comme le recuit simulé, et celles à population, comme les algorithmes génétiques.
    Elle ne fournit en général ni borne ni certificat, et aucune ne domine en moyenne sur toutes les fonctions : l'efficacité vient de l'adéquation du codage et des opérateurs au problème. Une comparaison exige des budgets d'évaluation et de réglage égaux, sur plusieurs exécutions.
  references: |
    Blum et Roli | Metaheuristics in Combinatorial Optimization: Overview and Conceptual Comparison | 2003
  related: [heuristique, recuit simulé, recherche locale, algorithme évolutionnaire]
- headword: recherche locale
  english: local search
  domain: symbolic
  minLevel: 5
  texts: |
    Façon d'améliorer une solution déjà complète par petites retouches, comme échanger deux invités sur un plan de table.
    Famille de méthodes qui partent d'une solution complète et la modifient par petites touches successives, dans l'espoir d'en obtenir une meilleure.
    Famille de méthodes d'optimisation qui passent d'une solution complète à une solution voisine, selon une relation de voisinage et une règle d'acceptation. Peu gourmandes en mémoire, elles ne prouvent ni l'optimalité ni l'absence de solution.
    Élargir le voisinage supprime des optimums locaux, mais renchérit chaque pas, d'où l'intérêt d'une évaluation incrémentale. Atteindre un simple optimum local est PLS-complet pour plusieurs problèmes et peut demander un nombre exponentiel d'améliorations. Perturbations et redémarrages permettent de changer de bassin.
  formalism: |
    xₜ₊₁ ∈ N(xₜ), N : voisinage
    x minimum local ⇔ ∀y ∈ N(x), f(x) ≤ f(y)
  related: [méthode de l'escalade, recuit simulé, recherche tabou, métaheuristique]
- headword: méthode de l'escalade
  english: hill climbing
  domain: symbolic
  minLevel: 5
  texts: |
    Stratégie du marcheur dans le brouillard : toujours faire un pas qui monte, et s'arrêter au premier sommet.
    Méthode qui n'accepte que les petites modifications améliorant la solution, et s'arrête dès qu'il n'y en a plus, même si une meilleure existe ailleurs.
    Recherche locale qui remplace la solution courante par une voisine strictement meilleure, jusqu'à un optimum local. Elle retient soit la meilleure voisine, soit la première amélioration trouvée, sans mémoire ni calcul de gradient.
    Plateaux et crêtes la bloquent autant que les optimums locaux ; autoriser un nombre borné de pas latéraux aide à franchir les paliers. Si une exécution réussit avec la probabilité p, des redémarrages aléatoires indépendants en demandent 1/p en moyenne, p pouvant être exponentiellement petit.
  formalism: |
    y = argmax f(z), z voisin de x
    si f(y) > f(x) : x ← y ; sinon arrêt
  related: [recherche locale, algorithme glouton, recuit simulé, recherche tabou]
- headword: recuit simulé
  english: simulated annealing
  domain: symbolic
  minLevel: 5
  texts: |
    Méthode qui secoue fort une solution au début, puis de moins en moins, comme un métal qui refroidit.
    Méthode d'optimisation inspirée du refroidissement des métaux, qui accepte parfois une moins bonne solution pour sortir d'une impasse, de plus en plus rarement.
    Métaheuristique qui accepte toute amélioration, et une dégradation avec une probabilité réglée par une température décroissante. À haute température, elle explore largement ; à basse température, elle se comporte comme une descente locale.
    À température fixe et avec des propositions symétriques, la chaîne de Metropolis a pour loi stationnaire celle de Boltzmann. Un refroidissement en c/log t, avec c assez grand, assure la convergence en probabilité vers l'optimum ; trop lent, il est remplacé par une décroissance géométrique sans garantie.
  formalism: |
    P(accepter) = min(1, exp(−Δ/T))
    Δ : hausse du coût ; T : température
  references: |
    Kirkpatrick et al. | Optimization by Simulated Annealing | 1983
  related: [recherche locale, métaheuristique, méthode de l'escalade, recherche tabou]
- headword: recherche tabou
  english: tabu search
  domain: symbolic
  aliases: [recherche avec tabous]
  minLevel: 6
  texts: |
    Méthode qui retouche une solution en s'interdisant un moment de revenir en arrière, pour ne pas tourner en rond.
    Méthode d'optimisation qui garde la liste de ses derniers changements et s'interdit de les défaire, afin d'explorer de nouvelles solutions.
    Métaheuristique qui choisit le meilleur voisin autorisé, même s'il dégrade l'objectif, une mémoire à court terme interdisant d'inverser les derniers mouvements. Un critère d'aspiration lève l'interdiction, par exemple si le mouvement bat le record.
    Mémoriser des attributs plutôt que des solutions entières est économique, mais exclut aussi des solutions jamais visitées. Une interdiction trop brève laisse des cycles, trop longue elle bloque la progression. Des mémoires de fréquence à long terme règlent intensification et diversification.
  references: |
    Glover | Future Paths for Integer Programming and Links to Artificial Intelligence | 1986
  related: [recherche locale, métaheuristique, recuit simulé]
- headword: algorithme évolutionnaire
  english: evolutionary algorithm
  domain: symbolic
  aliases: [algorithme évolutionniste]
  minLevel: 4
  texts: |
    Famille de méthodes copiant la nature : les meilleures solutions ont des enfants un peu différents, génération après génération.
    Famille de méthodes inspirées de la sélection naturelle, qui font varier au hasard une population de solutions et conservent les plus réussies.
    Classe de métaheuristiques à population qui répètent évaluation, sélection, variation et remplacement, quel que soit le codage des individus. Elle regroupe notamment les algorithmes génétiques, les stratégies d'évolution et la programmation génétique.
    N'exigeant que des évaluations, parallélisables, il tolère les objectifs discontinus ou bruités, mais en consomme beaucoup. Une pression de sélection excessive détruit la diversité. Sur un espace fini, l'élitisme et une mutation pouvant atteindre tout point assurent la convergence, sans borne de temps utile.
  references: |
    Eiben et Smith | Introduction to Evolutionary Computing | 2003
  related: [algorithme génétique, stratégie d'évolution, programmation génétique, métaheuristique]
- headword: programmation génétique
  english: genetic programming
  domain: symbolic
  minLevel: 5
  texts: |
    Élevage de petits logiciels : on mélange des morceaux de ceux qui marchent le mieux pour en créer d'autres.
    Méthode qui fait évoluer des formules ou des morceaux de code, en sélectionnant les plus efficaces et en échangeant leurs parties.
    Méthode évolutionnaire dont les individus sont des expressions exécutables de taille variable, le plus souvent des arbres syntaxiques. Le croisement échange des sous-arbres, et la qualité se mesure en exécutant chaque individu sur des cas de test.
    Les primitives doivent être composables sans erreur, d'où le typage ou les opérateurs protégés. Les arbres tendent à grossir sans gain de qualité, ce que l'on contient par une limite de profondeur ou un objectif de parcimonie. La régression symbolique en est l'application type.
  references: |
    Koza | Genetic Programming: On the Programming of Computers by Means of Natural Selection | 1992
  related: [algorithme génétique, algorithme évolutionnaire, synthèse de programmes]
- headword: stratégie d'évolution
  english: evolution strategy
  domain: symbolic
  acronym: ES
  minLevel: 6
  texts: |
    Méthode qui essaie un nuage de réglages tirés au hasard autour du sien, puis se déplace vers les meilleurs.
    Méthode qui optimise des réglages numériques en leur ajoutant de petites variations aléatoires, en gardant les meilleurs essais et en ajustant l'ampleur des variations.
    Famille d'optimiseurs continus, due à Rechenberg et Schwefel, fondée sur des mutations gaussiennes de pas adaptatif et une sélection par rang. Le schéma (μ, λ) ne retient que des descendants, tandis que (μ + λ) laisse survivre les parents.
    Le pas se règle par la règle du cinquième de succès, par autoadaptation ou par cumul des déplacements. Certaines variantes estiment le gradient de l'objectif lissé par une gaussienne ; elles se parallélisent en n'échangeant que graines et scores, mais leur variance croît avec la dimension.
  formalism: |
    xₖ = m + σ εₖ, εₖ ∼ N(0, I), k = 1…λ
    m ← moyenne des μ meilleurs xₖ
  references: |
    Beyer et Schwefel | Evolution Strategies: A Comprehensive Introduction | 2002
  related: [CMA-ES, algorithme évolutionnaire, évolution différentielle, mutation]
- headword: CMA-ES
  english: CMA-ES
  domain: symbolic
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui lance un nuage d'essais, puis l'étire et le tourne dans les directions qui ont réussi.
    Méthode d'optimisation qui tire des solutions au hasard dans un nuage dont elle apprend peu à peu le centre, la taille et l'orientation.
    Stratégie d'évolution qui adapte la matrice de covariance complète d'une loi normale d'échantillonnage, ainsi que sa moyenne et son pas. Sans dérivées, elle traite les fonctions continues mal conditionnées et non séparables.
    Fondée sur les rangs, elle est invariante par transformation strictement croissante de l'objectif et par rotation de l'espace. Sur une quadratique convexe, la covariance devient à peu près proportionnelle à l'inverse de la hessienne. Son coût quadratique en la dimension motive des variantes diagonales.
  formalism: |
    xₖ ∼ N(m, σ² C), k = 1…λ
    m ← ∑ᵢ wᵢ x₍ᵢ₎
    x₍ᵢ₎ : i-ème meilleur essai ; C : covariance
  references: |
    Hansen et Ostermeier | Completely Derandomized Self-Adaptation in Evolution Strategies | 2001
  related: [stratégie d'évolution, évolution différentielle, algorithme évolutionnaire]
- headword: évolution différentielle
  english: differential evolution
  domain: symbolic
  minLevel: 6
  category: optimizer
  texts: |
    Méthode qui invente un nouvel essai en décalant une solution de l'écart qui en sépare deux autres.
    Méthode d'optimisation qui crée un candidat en ajoutant à une solution une part de l'écart entre deux autres, et le garde s'il fait mieux.
    Optimiseur continu à population, dont la mutation ajoute à un individu l'écart pondéré entre deux autres. Le vecteur obtenu est croisé avec un individu cible, qu'il remplace s'il est au moins aussi bon.
    Les pas suivent d'eux-mêmes l'échelle et l'orientation de la population. Le croisement par coordonnées rompt l'invariance par rotation et favorise les fonctions séparables ; une population trop petite peut stagner. JADE et SHADE adaptent en ligne le facteur d'échelle et le taux de croisement.
  formalism: |
    v = x₁ + F (x₂ − x₃)
    x₁, x₂, x₃ : individus distincts tirés au hasard
    F : facteur d'échelle
  references: |
    Storn et Price | Differential Evolution – A Simple and Efficient Heuristic for Global Optimization over Continuous Spaces | 1997
  related: [algorithme évolutionnaire, stratégie d'évolution, optimisation par essaim particulaire]
- headword: neuroévolution
  english: neuroevolution
  domain: symbolic
  minLevel: 6
  texts: |
    Élevage de petits cerveaux artificiels : on garde les plus doués et on en fait des copies un peu modifiées.
    Méthode qui améliore des réseaux de neurones par sélection et variations aléatoires, au fil de générations, au lieu de corriger leurs erreurs une à une.
    Optimisation des poids ou de la topologie d'un réseau de neurones par un algorithme évolutionnaire. Un score global par individu suffit, ce qui convient aux objectifs non différentiables et aux récompenses différées.
    Deux réseaux équivalents à une permutation de neurones près se croisent mal ; NEAT aligne les gènes par des marqueurs historiques et protège les innovations par spéciation. Les codages indirects exploitent les régularités. Quand un gradient fiable existe, la rétropropagation demande bien moins d'évaluations.
  references: |
    Stanley et Miikkulainen | Evolving Neural Networks through Augmenting Topologies | 2002
  related: [algorithme évolutionnaire, stratégie d'évolution, réseau de neurones, algorithme génétique]
- headword: NSGA-II
  english: NSGA-II
  domain: symbolic
  minLevel: 7
  texts: |
    Méthode qui fait évoluer tout un éventail de bons compromis entre des buts opposés, comme solide et léger.
    Algorithme génétique qui poursuit plusieurs objectifs à la fois et fournit un ensemble varié de compromis, dont aucun ne bat un autre sur tous les critères.
    Algorithme évolutionnaire multiobjectif et élitiste, qui trie parents et descendants en fronts successifs de solutions non dominées. À rang égal, une distance d'encombrement favorise les individus isolés, afin de couvrir le front de Pareto.
    Il se passe de pondération des objectifs et de paramètre de partage, et peut atteindre les parties non convexes du front. Au-delà de trois objectifs, presque tous les individus deviennent incomparables et la sélection faiblit ; NSGA-III remplace l'encombrement par des directions de référence.
  formalism: |
    tri non dominé : O(M N²)
    M : objectifs ; N : taille de la population
  references: |
    Deb et al. | A Fast and Elitist Multiobjective Genetic Algorithm: NSGA-II | 2002
  related: [algorithme génétique, algorithme évolutionnaire, algorithme qualité-diversité]
- headword: algorithme qualité-diversité
  english: quality-diversity algorithm
  domain: symbolic
  acronym: QD
  minLevel: 7
  texts: |
    Méthode qui collectionne un champion de chaque style, par exemple pour toutes les façons de marcher d'un robot.
    Méthode qui cherche un répertoire de solutions aux comportements très différents, chacune étant la plus performante possible dans son genre.
    Méthode évolutionnaire qui remplit une archive couvrant un espace de descripteurs comportementaux, la compétition restant locale à chaque niche. MAP-Elites découpe cet espace en cellules et conserve le meilleur individu de chacune.
    Les niches préservent des étapes intermédiaires qu'un objectif trompeur éliminerait, et le répertoire permet à un robot endommagé de changer de démarche. Le résultat dépend des descripteurs choisis ; une grille croît exponentiellement avec leur nombre, d'où des pavages de Voronoï ou des descripteurs appris.
  formalism: |
    pour chaque cellule c :
    maximiser f(x) sous b(x) ∈ c
    f : performance ; b : descripteur
  references: |
    Mouret et Clune | Illuminating Search Spaces by Mapping Elites | 2015
  related: [algorithme évolutionnaire, NSGA-II, neuroévolution]
- headword: fonction d'adaptation
  english: fitness function
  domain: symbolic
  aliases: [fonction de fitness]
  minLevel: 5
  texts: |
    Note donnée à chaque solution d'un élevage virtuel, pour choisir celles qui auront des enfants.
    Calcul qui note chaque individu d'un algorithme génétique, les mieux notés ayant plus de chances de survivre et de se reproduire.
    Mesure de la qualité d'un individu, sur laquelle s'appuie la sélection d'un algorithme évolutionnaire. Elle dérive de l'objectif du problème, éventuellement remis à l'échelle et pénalisé pour les contraintes violées.
    Avec les opérateurs de variation, elle définit un paysage dont la rugosité, les plateaux et le caractère trompeur font la difficulté. La sélection proportionnelle est sensible à un décalage de ses valeurs, contrairement au tournoi. Mal spécifiée, elle récompense l'exploitation des failles du simulateur.
  formalism: |
    sélection proportionnelle :
    pᵢ = f(xᵢ) / ∑ⱼ f(xⱼ), avec f ≥ 0
  related: [algorithme génétique, algorithme évolutionnaire, fonction d'évaluation, fonction d'utilité]
- headword: mutation
  english: mutation
  domain: symbolic
  minLevel: 4
  texts: |
    Petit changement fait au hasard dans une solution, comme une faute de copie qui peut porter chance.
    Modification aléatoire d'une petite partie d'un individu dans un algorithme génétique, qui apporte de la nouveauté à la population.
    Opérateur de variation à un seul parent, qui perturbe aléatoirement son génotype : inversion de bits, bruit gaussien ou échange de positions. Il peut réintroduire des valeurs disparues de la population.
    Pour une chaîne de n bits, le taux 1/n modifie un bit en moyenne et permet à l'algorithme (1+1) d'optimiser toute fonction linéaire en O(n log n) évaluations attendues. Un taux trop élevé efface l'héritage ; des pas à queue lourde aident à quitter les optimums locaux.
  formalism: |
    binaire : xᵢ ← 1 − xᵢ avec la probabilité p
    réelle : x ← x + σ ε, ε ∼ N(0, I)
  related: [croisement, algorithme génétique, stratégie d'évolution]
- headword: croisement
  english: crossover
  domain: symbolic
  aliases: [recombinaison]
  minLevel: 4
  texts: |
    Mélange de deux solutions pour en créer une nouvelle, comme un enfant tient de ses deux parents.
    Étape d'un algorithme génétique qui fabrique un nouvel individu en assemblant des morceaux pris chez deux parents sélectionnés.
    Opérateur de variation qui combine les génotypes d'au moins deux parents. Il échange des segments délimités par un ou plusieurs points de coupe ou, dans sa version uniforme, tire l'origine de chaque gène au hasard.
    Il n'aide que si le codage permet de transmettre ensemble les gènes qui interagissent, et ne crée plus rien dans une population de chaînes identiques. Sur des permutations, une coupe naïve produit des doublons, d'où des opérateurs dédiés comme PMX ou OX.
  formalism: |
    enfant = (a₁, …, aₖ, bₖ₊₁, …, bₙ)
    a, b : parents ; k : point de coupe
  references: |
    Holland | Adaptation in Natural and Artificial Systems | 1975
  related: [mutation, algorithme génétique, programmation génétique]
- headword: intelligence en essaim
  english: swarm intelligence
  domain: symbolic
  minLevel: 4
  texts: |
    Talent d'un groupe de petits êtres simples qui, sans chef, réussissent ensemble des choses compliquées, comme les abeilles.
    Capacité d'un grand nombre d'individus simples à résoudre ensemble un problème sans chef, grâce à leurs seules interactions avec leurs voisins.
    Comportement collectif auto-organisé qui émerge des interactions locales d'agents simples, et famille d'algorithmes qui s'en inspirent. La coordination passe par l'imitation des voisins ou par des traces laissées dans l'environnement, la stigmergie.
    Elle combine amplification par rétroaction positive, stabilisation par rétroaction négative et fluctuations aléatoires. La redondance apporte la tolérance aux pannes, mais l'amplification peut figer un mauvais choix. Il n'existe pas de méthode générale pour déduire les règles locales du comportement global visé.
  references: |
    Bonabeau et al. | Swarm Intelligence: From Natural to Artificial Systems | 1999
  related: [algorithme de colonies de fourmis, optimisation par essaim particulaire, système multiagent, robotique en essaim]
- headword: algorithme de colonies de fourmis
  english: ant colony optimization
  domain: symbolic
  acronym: ACO
  minLevel: 4
  texts: |
    Méthode où des insectes virtuels laissent une odeur sur les bons chemins, ce qui attire les suivants.
    Méthode d'optimisation où des agents construisent des trajets et marquent les meilleurs d'une trace, qui attire les suivants et s'efface avec le temps.
    Métaheuristique qui construit des solutions par choix aléatoires, biaisés par des traces de phéromone et par une information heuristique. Les composants des bonnes solutions sont renforcés, tandis que l'évaporation fait oublier les autres.
    Les traces paramètrent une loi sur les solutions, ce qui l'apparente aux algorithmes à estimation de distribution. Le renforcement risque de figer la recherche ; la variante MAX-MIN borne les traces pour l'éviter. Les bons résultats reposent généralement sur l'ajout d'une recherche locale.
  formalism: |
    pᵢⱼ ∝ τᵢⱼ^α × ηᵢⱼ^β
    τᵢⱼ ← (1 − ρ) τᵢⱼ + Δτᵢⱼ
    τ : phéromone ; η : attrait ; ρ : évaporation
  references: |
    Dorigo et al. | Ant System: Optimization by a Colony of Cooperating Agents | 1996
  related: [intelligence en essaim, optimisation par essaim particulaire, métaheuristique, problème du voyageur de commerce]
- headword: optimisation par essaim particulaire
  english: particle swarm optimization
  domain: symbolic
  acronym: PSO
  minLevel: 6
  category: optimizer
  texts: |
    Méthode imitant une volée d'oiseaux : chacun est attiré par son meilleur coin et par celui du groupe.
    Méthode où des solutions se déplacent comme des oiseaux en vol, chacune attirée par sa meilleure position passée et par la meilleure trouvée par ses voisines.
    Métaheuristique continue où chaque individu possède une position et une vitesse. La vitesse combine une inertie et deux attractions aléatoirement pondérées, vers le record personnel et vers le record du voisinage, sans sélection ni croisement.
    La stabilité des trajectoires dépend de l'inertie et des coefficients d'attraction, et n'implique pas la convergence vers un optimum, même local. Un voisinage en anneau ralentit la diffusion du record et préserve la diversité. Les tirages par coordonnée rendent la méthode sensible aux rotations.
  formalism: |
    v ← w v + c₁ r₁ (p − x) + c₂ r₂ (g − x)
    x ← x + v
    p, g : records personnel et collectif
    r₁, r₂ : tirages uniformes dans [0, 1]
  references: |
    Kennedy et Eberhart | Particle Swarm Optimization | 1995
  related: [intelligence en essaim, algorithme de colonies de fourmis, évolution différentielle, métaheuristique]
- headword: STRIPS
  english: STRIPS
  domain: symbolic
  minLevel: 5
  texts: |
    Façon de décrire chaque action d'un robot par trois listes : ce qu'il faut, ce qui apparaît, ce qui disparaît.
    Planificateur créé en 1971 pour le robot Shakey, qui décrit chaque action par ses conditions, les faits qu'elle ajoute et ceux qu'elle supprime.
    Formalisme de planification, issu du système de Fikes et Nilsson, où un opérateur comporte des préconditions, une liste d'ajouts et une liste de retraits. Un état est un ensemble d'atomes, et tout atome non mentionné reste inchangé.
    Cette persistance implicite contourne le problème du cadre, pour des actions déterministes en monde clos. L'existence d'un plan est PSPACE-complète dans le cas propositionnel. Sans retraits et avec des préconditions positives, elle devient polynomiale, relaxation dont dérivent de nombreuses heuristiques.
  formalism: |
    a applicable dans s ⇔ pré(a) ⊆ s
    s′ = (s ∖ retraits(a)) ∪ ajouts(a)
  references: |
    Fikes et Nilsson | STRIPS: A New Approach to the Application of Theorem Proving to Problem Solving | 1971
  related: [PDDL, planification automatique, problème du cadre, Shakey]
- headword: PDDL
  english: Planning Domain Definition Language
  domain: symbolic
  minLevel: 6
  texts: |
    Langue commune pour décrire une mission aux programmes qui préparent des plans, afin de les faire concourir.
    Langage créé en 1998 pour une compétition de planificateurs, qui décrit dans un format commun les actions possibles, la situation initiale et le but.
    Langage standard de la planification automatique, qui sépare le domaine, avec prédicats et schémas d'actions, du problème, avec objets, état initial et but. Sa syntaxe parenthésée étend STRIPS par le typage et les effets conditionnels.
    Il décrit la dynamique sans donner de conseils de recherche. La version 2.1 ajoute variables numériques et actions duratives, la version 3 préférences et contraintes de trajectoire. Les variables numériques non bornées rendent l'existence d'un plan indécidable, et chaque planificateur n'accepte qu'un fragment.
  references: |
    Fox et Long | PDDL2.1: An Extension to PDDL for Expressing Temporal Planning Domains | 2003
  related: [STRIPS, planification automatique, monde des blocs]
- headword: Graphplan
  english: Graphplan
  domain: symbolic
  minLevel: 6
  texts: |
    Méthode qui dessine, étape par étape, tout ce qui devient faisable et ce qui est incompatible, avant de choisir.
    Algorithme de Blum et Furst qui empile des couches de faits et d'actions possibles, note leurs incompatibilités, puis remonte depuis le but pour choisir les actions.
    Planificateur qui construit une structure en niveaux alternés de propositions et d'actions, annotée d'exclusions mutuelles. Dès que les buts y figurent sans s'exclure, il cherche une solution à rebours et ajoute un niveau en cas d'échec.
    La construction est polynomiale et surestime l'accessibilité, les exclusions n'étant que binaires ; l'extraction reste exponentielle au pire. Le plan minimise le nombre d'étapes parallèles, non celui des actions. Le premier niveau où apparaissent les buts fournit une heuristique admissible.
  references: |
    Blum et Furst | Fast Planning Through Planning Graph Analysis | 1997
  related: [STRIPS, planification automatique, planification en ordre partiel]
- headword: réseau hiérarchique de tâches
  english: hierarchical task network
  domain: symbolic
  acronym: HTN
  minLevel: 6
  texts: |
    Façon de préparer un grand travail en le découpant, grâce à des recettes, en travaux de plus en plus petits.
    Méthode de planification qui décompose une activité générale, comme « partir en voyage », en sous-activités selon des recettes connues, jusqu'à des actions exécutables.
    Formalisme de planification où des méthodes réécrivent des activités composées en sous-activités ordonnées, jusqu'à n'obtenir que des actions primitives. L'objectif est une activité à décomposer plutôt qu'un état à atteindre.
    Les méthodes codent un savoir-faire qui réduit la recherche, mais excluent les plans non prévus. Analogue à une grammaire hors contexte, le formalisme dépasse STRIPS en expressivité : avec récursion et ordre partiel, l'existence d'un plan est indécidable. L'ordre total ou l'acyclicité rétablit la décidabilité.
  references: |
    Erol et al. | HTN Planning: Complexity and Expressivity | 1994
  related: [planification automatique, STRIPS, planification en ordre partiel]
- headword: planification en ordre partiel
  english: partial-order planning
  domain: symbolic
  acronym: POP
  minLevel: 6
  texts: |
    Façon de prévoir sans tout fixer : chaque chaussette avant sa chaussure, mais peu importe par quel pied commencer.
    Méthode qui prépare une suite d'actions en ne décidant laquelle vient avant l'autre que lorsque c'est indispensable.
    Recherche dans l'espace des plans, qui ajoute actions, liens causaux et contraintes de précédence selon le principe du moindre engagement. Une action menaçant un lien est placée avant son producteur ou après son consommateur.
    Quand il ne reste ni précondition ouverte ni menace, toute linéarisation est un plan valide. L'entrelacement des sous-buts résout l'anomalie de Sussman et laisse de la souplesse à l'exécution, mais l'absence d'état explicite complique le calcul d'heuristiques informatives.
  references: |
    McAllester et Rosenblitt | Systematic Nonlinear Planning | 1991
  related: [planification automatique, Graphplan, STRIPS, monde des blocs]
- headword: analyse moyens-fins
  english: means-ends analysis
  domain: symbolic
  aliases: [analyse des fins et des moyens]
  minLevel: 6
  texts: |
    Méthode qui regarde ce qui nous sépare du but, puis choisit l'action qui réduit cette différence.
    Stratégie qui repère le principal écart entre la situation et le but, choisit une action pour le réduire et, au besoin, la rend d'abord possible.
    Stratégie de résolution qui sélectionne un opérateur d'après la différence qu'il réduit entre l'état courant et le but. Si l'opérateur n'est pas applicable, ses préconditions deviennent des sous-buts traités récursivement.
    À la différence de l'escalade, elle retient des opérateurs pertinents avant qu'ils soient applicables, mêlant progression et régression. Elle suppose des différences hiérarchisées et presque indépendantes ; lorsque les sous-buts interagissent, en atteindre un peut défaire le précédent.
  references: |
    Newell et Simon | Human Problem Solving | 1972
  related: [General Problem Solver, STRIPS, chaînage arrière]
- headword: monde des blocs
  english: blocks world
  domain: symbolic
  aliases: [monde des cubes]
  minLevel: 5
  texts: |
    Petit univers d'exercice où un bras de robot doit empiler des cubes dans le bon ordre.
    Univers simplifié fait de cubes posés sur une table, que l'on déplace un par un, utilisé pour tester les programmes de planification.
    Domaine d'école où il faut transformer des piles de cubes en une configuration cible, en ne déplaçant qu'un cube libre à la fois. Il met en évidence les interactions entre sous-buts, comme l'anomalie de Sussman.
    Poser sur la table les cubes mal placés puis reconstruire donne un plan au plus deux fois plus long que l'optimum, dont le calcul est NP-difficile. Déterministe et entièrement observable, ce micromonde, cadre de SHRDLU, masque les difficultés de perception et de manipulation.
  references: |
    Gupta et Nau | On the Complexity of Blocks-World Planning | 1992
  related: [planification automatique, STRIPS, PDDL]
- headword: calcul des situations
  english: situation calculus
  domain: symbolic
  minLevel: 7
  texts: |
    Langage logique pour dire ce qui est vrai après chaque suite d'actions : après avoir poussé, la porte est ouverte.
    Langage logique proposé par John McCarthy pour décrire un monde qui change, en rattachant chaque fait à l'histoire des actions accomplies.
    Formalisme logique de l'action, où des termes désignent des historiques construits à partir d'un instant initial. Les propriétés variables, ou fluents, prennent un historique en argument, et planifier revient à prouver qu'il en existe un satisfaisant le but.
    Les axiomes de l'état successeur de Reiter, un par fluent, résolvent le problème du cadre pour des actions déterministes sans effets indirects. La régression ramène une requête sur le futur à une requête sur l'état initial. Le langage Golog y ajoute des structures de contrôle.
  formalism: |
    F(do(a, s)) ↔ γ⁺(a, s) ∨ (F(s) ∧ ¬γ⁻(a, s))
    γ⁺, γ⁻ : conditions rendant F vrai, faux
  references: |
    McCarthy et Hayes | Some Philosophical Problems from the Standpoint of Artificial Intelligence | 1969
  related: [problème du cadre, STRIPS, logique du premier ordre, logique temporelle]
- headword: problème du cadre
  english: frame problem
  domain: symbolic
  aliases: [problème du décor]
  minLevel: 6
  texts: |
    Difficulté d'expliquer à une machine tout ce qui ne change pas : ouvrir une porte ne repeint pas les murs.
    Difficulté à décrire les effets d'une action sans devoir énumérer toutes les choses qu'elle laisse inchangées.
    Difficulté de représenter de façon concise, en logique, la persistance des faits qu'une action n'affecte pas. Une axiomatisation naïve demande un énoncé de non-effet pour presque chaque couple d'une action et d'une propriété.
    Minimiser simplement les changements admet des modèles indésirables, comme le montre le scénario du tir de Yale ; les axiomes de l'état successeur offrent une solution compacte. Il se distingue de la qualification, qui concerne les préconditions, et de la ramification, qui concerne les effets indirects.
  formalism: |
    axiomes naïfs : O(A × F)
    A : actions ; F : fluents
  references: |
    McCarthy et Hayes | Some Philosophical Problems from the Standpoint of Artificial Intelligence | 1969
  related: [calcul des situations, STRIPS, raisonnement non monotone]
- headword: système multiagent
  english: multi-agent system
  domain: symbolic
  acronym: SMA
  aliases: [système multi-agents]
  minLevel: 4
  texts: |
    Groupe de programmes qui décident chacun de leur côté, et qui discutent, s'entraident ou se font concurrence.
    Ensemble de programmes ou de robots autonomes qui partagent un environnement et doivent communiquer, coopérer ou négocier pour atteindre leurs buts.
    Ensemble d'entités autonomes en interaction, dotées chacune d'une vue partielle et d'objectifs propres ou communs, sans contrôle global. Leur coordination passe par des protocoles de communication, des enchères, des normes ou l'environnement.
    Des choix individuellement rationnels peuvent mener à un équilibre collectivement mauvais, et l'apprentissage simultané rend l'environnement non stationnaire pour chacun. Même en coopération pure, la décentralisation coûte cher : résoudre un processus markovien décentralisé partiellement observable à horizon fini est NEXP-complet.
  references: |
    Ferber | Les Systèmes multi-agents : vers une intelligence collective | 1995
  related: [agent, simulation à base d'agents, intelligence en essaim, protocole du réseau contractuel]
- headword: agent réactif
  english: reactive agent
  domain: symbolic
  aliases: [agent réflexe]
  minLevel: 5
  texts: |
    Programme ou robot qui agit par réflexes, sans réfléchir à la suite : un mur, il tourne.
    Système qui répond directement à ce qu'il perçoit par des règles simples, sans prévoir l'avenir ni se représenter le monde.
    Entité dont les actions découlent directement des perceptions courantes, par des règles stimulus-réponse, sans modèle du monde ni délibération. Elle répond vite, mais ne compare pas les conséquences futures de ses choix.
    Une politique sans mémoire peut être optimale si l'observation est markovienne. En observabilité partielle, des états distincts deviennent indiscernables et provoquent des boucles, que le hasard ou un état interne atténue. Les architectures hybrides lui superposent une couche de planification.
  formalism: |
    aₜ = π(oₜ)
    oₜ : observation courante ; aₜ : action
  related: [agent, architecture BDI, architecture de subsomption, véhicule de Braitenberg]
- headword: architecture BDI
  english: belief-desire-intention architecture
  domain: symbolic
  aliases: [modèle croyances-désirs-intentions]
  minLevel: 6
  texts: |
    Plan d'un programme qui sépare ce qu'il croit, ce qu'il aimerait et ce qu'il a décidé de faire.
    Organisation d'un agent autour de ses croyances sur le monde, de ses désirs et des intentions qu'il s'engage à poursuivre.
    Modèle d'agent délibératif qui met à jour ses croyances, choisit parmi ses désirs ceux qui deviennent des intentions, puis exécute des plans pour les réaliser. Il dérive de la théorie du raisonnement pratique de Bratman.
    La persistance des intentions borne le coût de la délibération ; la bonne fréquence de réexamen dépend de la vitesse de changement du monde. PRS et AgentSpeak puisent dans une bibliothèque de plans déclenchés par des événements, sans planification générale ni apprentissage intégrés.
  references: |
    Bratman | Intention, Plans, and Practical Reason | 1987
    Rao et Georgeff | BDI Agents: From Theory to Practice | 1995
  related: [agent réactif, agent rationnel, système multiagent, architecture cognitive]
- headword: simulation à base d'agents
  english: agent-based simulation
  domain: symbolic
  acronym: ABM
  aliases: [simulation multiagent]
  minLevel: 5
  texts: |
    Monde miniature sur ordinateur, où l'on fait vivre chaque habitant pour voir naître un embouteillage ou une épidémie.
    Méthode qui étudie un phénomène collectif, comme une foule ou une épidémie, en programmant le comportement de chaque individu et en observant le résultat.
    Modélisation ascendante où des individus hétérogènes suivent des règles locales, et dont on observe les régularités macroscopiques. Le modèle de Schelling montre ainsi que de faibles préférences de voisinage peuvent produire une forte ségrégation.
    Elle représente réseaux de contacts et hétérogénéité, que les équations de champ moyen effacent. Reproduire un phénomène prouve seulement que les règles suffisent, car d'autres donneraient le même résultat. Calibration, ordre de mise à jour et variabilité entre exécutions demandent une analyse de sensibilité.
  references: |
    Schelling | Dynamic Models of Segregation | 1971
  related: [système multiagent, automate cellulaire, vie artificielle]
- headword: protocole du réseau contractuel
  english: contract net protocol
  domain: symbolic
  acronym: CNP
  minLevel: 6
  texts: |
    Façon de partager le travail entre robots : l'un annonce une tâche, les autres se proposent, il choisit.
    Règle de dialogue entre agents imitant un appel d'offres : l'un publie une tâche, reçoit des propositions et la confie au candidat retenu.
    Mécanisme décentralisé d'allocation de tâches, enchaînant annonce, soumission d'offres, attribution et compte rendu. Les rôles de gestionnaire et d'exécutant sont dynamiques, et un exécutant peut sous-traiter une partie de son travail.
    La version de Smith suppose des agents coopératifs et sincères. Les attributions successives sont myopes et ignorent les complémentarités entre tâches, que traitent les enchères combinatoires ; la diffusion des annonces charge le réseau. La FIPA en a normalisé les échanges de messages.
  references: |
    Smith | The Contract Net Protocol: High-Level Communication and Control in a Distributed Problem Solver | 1980
  related: [système multiagent, théorie des mécanismes, ordonnancement]
- headword: théorie des mécanismes
  english: mechanism design
  domain: symbolic
  aliases: [conception de mécanismes]
  minLevel: 6
  texts: |
    Art d'inventer des règles où personne ne gagne à tricher : l'un coupe le gâteau, l'autre choisit.
    Étude de la façon de fixer les règles d'une enchère ou d'un partage pour que des participants intéressés aboutissent d'eux-mêmes au résultat souhaité.
    Branche de la théorie des jeux qui conçoit des règles d'allocation et de paiement dont les équilibres réalisent un objectif, malgré des préférences privées. Dans l'enchère au second prix, annoncer sa vraie valeur est ainsi une stratégie dominante.
    Le principe de révélation permet de se limiter aux procédures directes et sincères. Avec des utilités quasi linéaires, Vickrey-Clarke-Groves maximise le bien-être, sans équilibrer le budget en général. Remplacer son allocation exacte, parfois NP-difficile, par une approximation peut détruire l'incitation à la sincérité.
  formalism: |
    uᵢ(f(θᵢ, θ₋ᵢ), θᵢ) ≥ uᵢ(f(θ′ᵢ, θ₋ᵢ), θᵢ)
    θᵢ : vrai type ; θ′ᵢ : type déclaré
    f : règle ; θ₋ᵢ : déclarations des autres
  references: |
    Vickrey | Counterspeculation, Auctions, and Competitive Sealed Tenders | 1961
  related: [choix social computationnel, système multiagent, théorie des jeux, fonction d'utilité]
- headword: choix social computationnel
  english: computational social choice
  domain: symbolic
  minLevel: 7
  texts: |
    Étude, avec des ordinateurs, des façons de voter et de compter les voix pour décider ensemble.
    Domaine qui étudie les méthodes de vote et de partage avec les outils de l'informatique : sont-elles rapides à calculer, faciles à manipuler ?
    Étude algorithmique de l'agrégation de préférences individuelles en une décision collective. Elle porte sur le calcul des vainqueurs, la résistance à la manipulation, le partage équitable et la représentation compacte des préférences.
    Les théorèmes d'Arrow et de Gibbard-Satterthwaite limitent les règles possibles dès trois options. Le classement de Kemeny est NP-difficile à calculer ; la difficulté d'une manipulation ne protège en revanche que dans le pire cas. Des préférences unimodales lèvent plusieurs de ces obstacles.
  references: |
    Brandt et al. | Handbook of Computational Social Choice | 2016
  related: [théorie des mécanismes, théorie de la décision, système multiagent]
- headword: théorie de la décision
  english: decision theory
  domain: symbolic
  minLevel: 5
  texts: |
    Science du bon choix quand on ignore ce qui va arriver : faut-il prendre son parapluie ?
    Étude de la manière de choisir dans l'incertitude, en pesant les chances de chaque résultat et l'importance qu'on lui accorde.
    Cadre qui combine des croyances, exprimées par des probabilités, et des préférences, exprimées par des utilités, pour comparer des actions. Sa version normative prescrit de maximiser l'utilité espérée ; sa version descriptive étudie les choix réels.
    Savage dérive à la fois probabilité subjective et utilité d'axiomes sur les préférences entre actes. Les paradoxes d'Allais et d'Ellsberg en montrent des violations systématiques, d'où des modèles à pondération des probabilités ou à lois multiples. Face à d'autres décideurs stratégiques, la théorie des jeux prend le relais.
  formalism: |
    a* = argmaxₐ ∑ₛ P(s) U(a, s)
    s : état du monde ; U : utilité
  references: |
    Savage | The Foundations of Statistics | 1954
  related: [fonction d'utilité, agent rationnel, diagramme d'influence, valeur de l'information]
- headword: fonction d'utilité
  english: utility function
  domain: symbolic
  minLevel: 5
  texts: |
    Note de satisfaction donnée à chaque résultat possible, pour dire lesquels on préfère.
    Règle qui traduit les préférences d'un agent en nombres : plus un résultat lui plaît, plus le nombre associé est élevé.
    Application des résultats vers les réels qui représente une relation de préférence. Dans le risque, les loteries se comparent par son espérance, et sa concavité en la richesse traduit l'aversion pour le risque.
    Complétude, transitivité, continuité et indépendance des préférences sur les loteries assurent son existence, à une transformation affine croissante près. Cette liberté d'échelle empêche de comparer directement deux agents. Une décomposition additive sur plusieurs attributs réclame des hypothèses d'indépendance supplémentaires.
  formalism: |
    x ≽ y ⇔ U(x) ≥ U(y)
    U(loterie) = ∑ᵢ pᵢ U(xᵢ)
  references: |
    von Neumann et Morgenstern | Theory of Games and Economic Behavior | 1944
  related: [théorie de la décision, agent rationnel, fonction d'évaluation, récompense]
- headword: diagramme d'influence
  english: influence diagram
  domain: symbolic
  aliases: [réseau de décision]
  minLevel: 6
  texts: |
    Dessin fléché qui relie ce qu'on choisit, ce qui dépend du hasard et ce qu'on espère gagner.
    Schéma d'un problème de choix, où des flèches relient les décisions à prendre, les événements incertains et les gains qui en résultent.
    Extension d'un réseau bayésien par des nœuds de décision et d'utilité. Les arcs entrant dans une décision indiquent ce qui est connu au moment de la prendre ; le résoudre donne une politique d'utilité espérée maximale.
    Les algorithmes classiques, par inversion d'arcs ou élimination de variables, supposent des décisions totalement ordonnées et un décideur sans oubli ; les variantes à mémoire limitée lèvent ces hypothèses. Plus compact qu'un arbre de scénarios, il représente mal les problèmes asymétriques.
  references: |
    Shachter | Evaluating Influence Diagrams | 1986
  related: [réseau bayésien, théorie de la décision, valeur de l'information]
- headword: valeur de l'information
  english: value of information
  domain: symbolic
  minLevel: 6
  texts: |
    Prix qu'il serait raisonnable de payer pour obtenir un indice avant de faire son choix.
    Gain moyen que l'on peut attendre d'un renseignement, comme un examen médical, parce qu'il permettrait de prendre une meilleure décision.
    Différence entre l'utilité espérée d'une décision prise après une observation et celle de la meilleure décision prise sans elle. Elle est nulle si aucun résultat de l'observation ne peut modifier le choix.
    Pour un décideur bayésien isolé et une observation gratuite, elle n'est jamais négative, et celle de l'information parfaite la majore. Elle n'est ni additive ni sous-modulaire en général : une sélection myope peut négliger deux tests utiles seulement ensemble.
  formalism: |
    V(X) = Eₓ[maxₐ E[U | a, x]] − maxₐ E[U | a]
    X : observation ; a : action ; U : utilité
  references: |
    Howard | Information Value Theory | 1966
  related: [théorie de la décision, diagramme d'influence, dilemme exploration-exploitation]
- headword: d-séparation
  english: d-separation
  domain: symbolic
  minLevel: 6
  texts: |
    Règle pour voir, sur un dessin de causes et d'effets, si tous les chemins entre deux choses sont bloqués.
    Test qui lit sur les flèches d'un réseau de probabilités si deux variables cessent de se renseigner l'une sur l'autre quand on en connaît certaines autres.
    Critère graphique d'indépendance conditionnelle dans un graphe orienté acyclique, vérifié quand tous les chemins entre deux ensembles sont bloqués. Une chaîne ou une fourche est bloquée par son nœud central observé ; une collision l'est si ni son centre ni ses descendants ne sont observés.
    Le critère est correct pour toute loi factorisée selon le graphe et se teste en temps linéaire. La réciproque, pour une loi donnée, est l'hypothèse de fidélité, que des effets se compensant exactement mettent en défaut. Mêmes squelette et v-structures donnent les mêmes indépendances.
  formalism: |
    Z d-sépare X et Y ⇒ X ⊥ Y | Z
  references: |
    Pearl | Probabilistic Reasoning in Intelligent Systems: Networks of Plausible Inference | 1988
  related: [réseau bayésien, couverture de Markov, indépendance conditionnelle]
- headword: couverture de Markov
  english: Markov blanket
  domain: symbolic
  minLevel: 6
  texts: |
    Petit cercle d'indices autour d'une chose cachée : quand on les connaît, les autres n'apprennent plus rien.
    Groupe de variables qui contient toute l'information disponible sur une variable donnée, si bien que connaître les autres n'améliore plus la prédiction.
    Ensemble de variables conditionnellement auquel une variable cible est indépendante de toutes les autres. Dans un réseau bayésien, il réunit ses parents, ses enfants et les autres parents de ses enfants ; dans un graphe non orienté, ses voisins.
    Sa version minimale, la frontière, est unique si la loi est strictement positive. Elle suffit au calcul des conditionnelles de l'échantillonnage de Gibbs et définit un ensemble idéal de prédicteurs ; contenant des effets de la cible, elle ne s'identifie pas à ses causes.
  formalism: |
    P(X | toutes les autres) = P(X | MB(X))
    MB(X) = parents ∪ enfants ∪ coparents
  references: |
    Pearl | Probabilistic Reasoning in Intelligent Systems: Networks of Plausible Inference | 1988
  related: [d-séparation, réseau bayésien, échantillonnage de Gibbs]
- headword: élimination de variables
  english: variable elimination
  domain: symbolic
  minLevel: 6
  texts: |
    Façon de calculer une chance en se débarrassant, une par une, des inconnues qui ne nous intéressent pas.
    Méthode exacte de calcul d'une probabilité dans un réseau, qui fait disparaître tour à tour les inconnues inutiles en additionnant leurs cas possibles.
    Algorithme d'inférence exacte qui, pour chaque variable hors requête, multiplie les facteurs où elle figure puis la marginalise. La distributivité évite ainsi de construire la loi jointe ; une normalisation finale donne la loi conditionnelle cherchée.
    Temps et mémoire sont exponentiels en la largeur induite par l'ordre choisi, dont le minimum est la largeur arborescente. Trouver cet ordre est NP-difficile, d'où des heuristiques comme le remplissage minimal. Remplacer la somme par un maximum fournit l'explication la plus probable.
  formalism: |
    τ = ∑ₓ ∏ᵢ φᵢ, φᵢ : facteurs contenant x
    coût : O(n d^(w+1))
    d : taille des domaines ; w : largeur induite
  references: |
    Koller et Friedman | Probabilistic Graphical Models: Principles and Techniques | 2009
  related: [arbre de jonction, réseau bayésien, comptage de modèles]
- headword: arbre de jonction
  english: junction tree
  domain: symbolic
  aliases: [arbre de cliques]
  minLevel: 7
  texts: |
    Rangement d'un réseau emmêlé en paquets reliés sans boucle, qui s'échangent des messages pour calculer des chances.
    Structure qui regroupe les variables d'un réseau de probabilités en paquets reliés sans cycle, afin de calculer exactement la probabilité de chacune.
    Structure acyclique dont les nœuds sont les cliques d'un graphe moralisé puis triangulé, celles qui contiennent une même variable restant connexes. Deux passes de messages sur les séparateurs y donnent toutes les lois marginales des variables.
    La propriété d'intersection courante fait de l'accord entre cliques voisines une cohérence globale. On le construit comme arbre couvrant de poids maximal, pondéré par la taille des séparateurs. Il partage les calculs entre requêtes, mais reste exponentiel en la taille de la plus grande clique.
  formalism: |
    P(x) = ∏ P(clique) / ∏ P(séparateur)
  references: |
    Lauritzen et Spiegelhalter | Local Computations with Probabilities on Graphical Structures and Their Application to Expert Systems | 1988
  related: [élimination de variables, réseau bayésien, propagation de croyances]
- headword: réseau bayésien dynamique
  english: dynamic Bayesian network
  domain: symbolic
  minLevel: 6
  texts: |
    Dessin de causes et d'effets répété à chaque instant, pour deviner comment aujourd'hui influence demain.
    Modèle probabiliste qui décrit l'évolution de plusieurs variables dans le temps, par des flèches allant d'un instant au suivant.
    Modèle graphique orienté d'un processus temporel, défini par une loi initiale et un motif de transition répété entre tranches successives. Il factorise l'état en plusieurs variables et généralise le modèle de Markov caché.
    On suppose d'ordinaire une transition markovienne et homogène. La factorisation économise des paramètres, mais pas l'inférence exacte : les variables d'état finissent corrélées par leur passé commun. On recourt au filtrage particulaire ou à la projection factorisée de Boyen et Koller.
  formalism: |
    P(Xₜ | Xₜ₋₁) = ∏ᵢ P(Xₜⁱ | parents(Xₜⁱ))
    parents pris dans les tranches t − 1 et t
  references: |
    Dean et Kanazawa | A Model for Reasoning about Persistence and Causation | 1989
  related: [réseau bayésien, modèle de Markov caché, filtre de Kalman, filtre particulaire]
- headword: personnage non joueur
  english: non-player character
  domain: symbolic
  acronym: PNJ
  aliases: [NPC]
  minLevel: 2
  texts: |
    Habitant d'un jeu vidéo dirigé par l'ordinateur, comme un marchand ou un garde.
    Allié, ennemi ou figurant d'un jeu vidéo dont les déplacements et les paroles sont décidés par le programme, et non par une personne.
    Agent d'un monde de jeu contrôlé par le logiciel. Son comportement associe en général une recherche de chemin à un module de décision : automate fini, arbre de comportement, scores d'utilité ou planificateur.
    L'objectif est la crédibilité et l'intérêt de la partie plutôt que la victoire, sous un budget de calcul strict par image. Les concepteurs privilégient des comportements lisibles et réglables ; politiques apprises et dialogues générés compliquent les tests et la cohérence du récit.
  related: [arbre de comportement, automate fini, agent, génération procédurale]
- headword: génération procédurale
  english: procedural generation
  domain: symbolic
  acronym: PCG
  minLevel: 3
  texts: |
    Fabrication automatique des décors d'un jeu vidéo, avec des règles et du hasard, comme les mondes de Minecraft.
    Création de niveaux, de paysages ou d'objets par un programme qui combine des règles et des tirages au sort, au lieu de les dessiner un à un.
    Production algorithmique de contenus à partir de règles, de paramètres et d'une graine pseudo-aléatoire. Bruits cohérents, grammaires, automates cellulaires ou solveurs de contraintes permettent de recréer un vaste monde sans le stocker.
    Les méthodes constructives produisent en une passe ; celles fondées sur la recherche optimisent un critère ou rejettent les résultats injouables. Un grand nombre de variantes ne garantit pas une diversité perçue, que l'on examine en traçant la distribution de descripteurs des contenus.
  references: |
    Shaker et al. | Procedural Content Generation in Games | 2016
  related: [créativité computationnelle, automate cellulaire, graine aléatoire, personnage non joueur]
