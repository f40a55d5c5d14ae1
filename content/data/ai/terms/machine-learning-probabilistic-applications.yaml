- headword: optimisation des hyperparamètres
  english: hyperparameter optimization
  domain: machine-learning
  acronym: HPO
  aliases: [réglage des hyperparamètres]
  minLevel: 5
  texts: |
    Travail qui consiste à trouver les bons réglages à fixer avant qu'une machine commence à apprendre.
    Recherche des meilleurs réglages d'une méthode, ceux que l'entraînement ne détermine pas lui-même, en comparant les résultats de plusieurs essais.
    Problème consistant à choisir la configuration d'un algorithme d'apprentissage qui minimise l'erreur de validation du modèle entraîné. Chaque évaluation demande un entraînement, et l'espace mêle des variables continues, discrètes et conditionnelles.
    L'objectif, bruité et généralement sans gradient, ne dépend souvent que de quelques variables. Le meilleur score observé est optimiste, d'autant plus que les essais sont nombreux : il faut un jeu de test distinct ou une validation imbriquée. Comparer deux méthodes suppose des budgets de réglage égaux.
  formalism: |
    λ* = argmin L(A(λ, entraînement), validation)
    A : algorithme d'apprentissage
  references: |
    Bergstra et al. | Algorithms for Hyper-Parameter Optimization | 2011
  related: [recherche par grille, recherche aléatoire, optimisation bayésienne, AutoML]
- headword: recherche par grille
  english: grid search
  domain: machine-learning
  minLevel: 5
  texts: |
    Façon de régler une machine en essayant toutes les combinaisons d'une liste, comme pour un cadenas.
    Méthode qui fixe quelques valeurs pour chaque réglage d'un modèle, teste toutes leurs combinaisons et garde la meilleure.
    Évaluation exhaustive du produit cartésien d'ensembles finis de valeurs d'hyperparamètres, généralement par validation croisée. Simple et parallélisable, elle a un coût exponentiel en le nombre d'hyperparamètres.
    Avec N essais en dimension d, chaque axe ne reçoit que N^(1/d) valeurs distinctes, ce qui gaspille le budget si peu d'axes comptent. Les paramètres d'échelle demandent un espacement logarithmique, et un optimum situé au bord invite à étendre la plage.
  formalism: |
    nombre d'essais = ∏ⱼ mⱼ
    mⱼ : nombre de valeurs de l'hyperparamètre j
  related: [recherche aléatoire, optimisation des hyperparamètres, validation croisée]
- headword: recherche aléatoire
  english: random search
  domain: machine-learning
  minLevel: 5
  texts: |
    Façon de régler une machine en tirant des réglages au sort, puis en gardant le meilleur essai.
    Méthode qui teste un nombre fixé de combinaisons de réglages tirées au hasard, sans tenir compte des résultats précédents.
    Évaluation de configurations d'hyperparamètres tirées indépendamment selon une loi choisie, souvent log-uniforme. À budget égal, elle explore plus de valeurs de chaque variable qu'une grille, avantage net quand peu d'entre elles comptent.
    Soixante tirages atteignent avec plus de 95 % de chances une région de masse 5 %, quelle que soit la dimension ; cela garantit un rang, non la proximité de l'optimum. Elle peut s'interrompre à tout moment, et les suites à faible discrépance en améliorent la couverture.
  formalism: |
    P(atteindre une région) = 1 − (1 − q)ⁿ
    q : sa probabilité ; n : nombre d'essais
  references: |
    Bergstra et Bengio | Random Search for Hyper-Parameter Optimization | 2012
  related: [recherche par grille, optimisation des hyperparamètres, Hyperband]
- headword: optimisation bayésienne
  english: Bayesian optimization
  domain: machine-learning
  minLevel: 6
  texts: |
    Façon de chercher la meilleure recette en peu d'essais, en devinant d'après les précédents lequel tenter ensuite.
    Méthode qui cherche le meilleur réglage quand chaque essai coûte cher, en utilisant un modèle de probabilités des résultats pour choisir le prochain essai.
    Méthode séquentielle d'optimisation d'une fonction coûteuse, qui ajuste un modèle probabiliste sur les évaluations passées, puis évalue le point maximisant une fonction d'acquisition. Ce modèle est souvent un processus gaussien.
    Ses bornes de regret dépendent du gain d'information maximal du noyau et supposent celui-ci bien spécifié. Le coût cubique en le nombre d'essais et la grande dimension la limitent ; forêts et estimateurs de Parzen traitent mieux les espaces conditionnels. La paralléliser exige de diversifier les lots.
  formalism: |
    xₙ₊₁ = argmaxₓ a(x | Dₙ)
    a : acquisition ; Dₙ : évaluations passées
  references: |
    Snoek et al. | Practical Bayesian Optimization of Machine Learning Algorithms | 2012
  related: [fonction d'acquisition, modèle de substitution, optimisation des hyperparamètres, processus gaussien]
- headword: fonction d'acquisition
  english: acquisition function
  domain: machine-learning
  minLevel: 7
  texts: |
    Note qui dit à quel point un essai vaut la peine, parce qu'il semble prometteur ou reste mystérieux.
    Score qui désigne le prochain réglage à tester, en mettant en balance le résultat espéré et l'incertitude qui l'entoure.
    Critère peu coûteux, calculé à partir de la loi prédictive d'un modèle de substitution, dont le maximum fixe le prochain point à évaluer. L'amélioration espérée et la borne de confiance supérieure en sont des exemples.
    La plupart sont myopes, n'anticipant qu'une évaluation. Multimodale et presque plate sur de vastes régions, elle s'optimise par départs multiples, au besoin en logarithme. Avec des observations bruitées, la meilleure valeur courante est incertaine, ce que traitent le gradient de connaissance et les critères entropiques.
  formalism: |
    EI(x) = E[max(f(x) − f⁺, 0)]
    UCB(x) = μ(x) + κ σ(x)
    f⁺ : meilleure valeur observée (maximisation)
  references: |
    Jones et al. | Efficient Global Optimization of Expensive Black-Box Functions | 1998
  related: [optimisation bayésienne, dilemme exploration-exploitation, apprentissage actif]
- headword: Hyperband
  english: Hyperband
  domain: machine-learning
  minLevel: 7
  texts: |
    Concours entre de nombreux réglages, où les moins bons sont éliminés tôt pour laisser du temps aux autres.
    Algorithme qui lance brièvement beaucoup d'entraînements, arrête les moins prometteurs et prolonge les autres, en répétant ce tournoi avec plusieurs degrés de sévérité.
    Méthode de réglage multifidélité qui exécute plusieurs séries d'éliminations successives sur des configurations tirées au hasard. À chaque palier, une fraction 1/η survit et reçoit η fois plus de ressources.
    Faire varier le budget initial entre séries protège contre des courbes d'apprentissage qui se croisent, pour un surcoût logarithmique ; la série la plus prudente est une simple recherche aléatoire. Les tirages ignorent les résultats passés, ce que corrige BOHB, et ASHA rend les promotions asynchrones.
  formalism: |
    palier i : ⌊n / ηⁱ⌋ configurations
    budget de chacune : r ηⁱ
  references: |
    Li et al. | Hyperband: A Novel Bandit-Based Approach to Hyperparameter Optimization | 2018
  related: [optimisation des hyperparamètres, recherche aléatoire, bandit manchot]
- headword: AutoML
  english: automated machine learning
  domain: machine-learning
  aliases: [apprentissage automatique automatisé]
  minLevel: 5
  texts: |
    Outil qui fabrique tout seul un programme capable d'apprendre, en choisissant sa méthode à la place d'un spécialiste.
    Ensemble de techniques qui confient à un logiciel toute la conception d'un modèle, de la préparation des données au choix de la méthode et de ses réglages.
    Automatisation de la construction d'une chaîne d'apprentissage complète sous un budget de calcul : prétraitements, algorithme, hyperparamètres et assemblage de modèles. Elle inclut la recherche d'architectures neuronales.
    Le choix conjoint de l'algorithme et de ses réglages forme un espace hiérarchique, exploré par optimisation bayésienne, évolution ou portefeuilles méta-appris ; l'empilement de bons modèles par défaut est souvent compétitif. Il ne corrige ni une cible mal définie ni une fuite de données, qu'il exploite au contraire.
  references: |
    Hutter et al. | Automated Machine Learning: Methods, Systems, Challenges | 2019
  related: [optimisation des hyperparamètres, méta-apprentissage, sélection de modèle]
- headword: modèle de substitution
  english: surrogate model
  domain: machine-learning
  aliases: [métamodèle, surface de réponse]
  minLevel: 6
  texts: |
    Doublure rapide qui imite un calcul très long, pour faire beaucoup d'essais à sa place.
    Modèle peu coûteux entraîné à reproduire les résultats d'une simulation ou d'une expérience onéreuse, afin d'explorer rapidement de nombreuses possibilités.
    Approximation d'une fonction coûteuse, apprise sur un nombre limité d'évaluations et utilisée à sa place pour optimiser ou propager des incertitudes. En explicabilité, le terme désigne un modèle lisible qui imite une boîte noire.
    Il n'est fiable que sur le domaine couvert par le plan d'expériences, et un optimiseur tend à exploiter ses erreurs. On le contrôle donc par une incertitude prédictive, une région de confiance ou des réévaluations exactes ; les approches multifidélité combinent simulations grossières et fines.
  references: |
    Sacks et al. | Design and Analysis of Computer Experiments | 1989
  related: [optimisation bayésienne, processus gaussien, optimisation sans dérivées]
- headword: adaptation de domaine
  english: domain adaptation
  domain: machine-learning
  minLevel: 6
  texts: |
    Façon d'habituer une machine entraînée sur des photos de jour à celles de nuit, en lui en montrant quelques-unes.
    Ajustement d'un modèle à un nouveau contexte où sa tâche reste la même, grâce à des exemples de ce contexte, souvent sans étiquettes.
    Transfert d'un prédicteur d'une distribution source étiquetée vers une distribution cible dont on possède des exemples à l'entraînement. Elle procède par repondération, alignement des représentations ou pseudo-étiquetage.
    L'erreur cible est majorée par l'erreur source, une divergence entre domaines et l'erreur de la meilleure hypothèse commune, inestimable sans étiquettes cibles. Aligner les lois marginales peut augmenter ce dernier terme, notamment lorsque les proportions des classes diffèrent.
  formalism: |
    Rₜ(h) ≤ Rₛ(h) + ½ d(S, T) + λ
    s, t : source, cible ; d : divergence HΔH
    λ : minimum de Rₛ + Rₜ sur la classe H
  references: |
    Ben-David et al. | A Theory of Learning from Different Domains | 2010
  related: [généralisation de domaine, adaptation au moment du test, décalage de distribution, apprentissage par transfert]
- headword: généralisation de domaine
  english: domain generalization
  domain: machine-learning
  minLevel: 7
  texts: |
    Entraînement d'une machine dans plusieurs décors, pour qu'elle réussisse du premier coup dans un décor jamais vu.
    Objectif consistant à entraîner un modèle sur plusieurs contextes, comme différents hôpitaux, pour qu'il fonctionne sans retouche dans un contexte inconnu.
    Apprentissage, sur une ou plusieurs distributions sources, d'un prédicteur destiné à une distribution cible dont aucune donnée n'est disponible. Elle recourt à l'augmentation, aux représentations invariantes ou à l'optimisation du pire cas.
    Elle est impossible sans hypothèse liant les environnements, comme un mécanisme causal invariant. Le choix du modèle fait partie du problème, puisque valider sur la cible fausse le protocole ; à réglage équitable, la simple minimisation du risque empirique égale souvent les méthodes spécialisées.
  formalism: |
    minₕ maxₑ Rₑ(h)
    e : environnements possibles, même non observés
  references: |
    Gulrajani et Lopez-Paz | In Search of Lost Domain Generalization | 2021
  related: [adaptation de domaine, décalage de distribution, généralisation, robustesse]
- headword: décalage de distribution
  english: distribution shift
  domain: machine-learning
  aliases: [dataset shift]
  minLevel: 5
  texts: |
    Toute différence entre le monde où une machine a appris et celui où elle doit travailler.
    Nom général des situations où les données rencontrées à l'usage ne ressemblent plus à celles de l'entraînement, ce qui peut dégrader un modèle.
    Toute différence entre les lois jointes des données d'entraînement et d'utilisation. Elle peut porter sur les entrées, sur la proportion des classes ou sur la relation entre entrées et cible.
    Il invalide les garanties i.i.d. et dégrade souvent la calibration en même temps que l'exactitude. Sans étiquettes récentes, seuls les changements de p(x) se détectent, et ils ne sont ni nécessaires ni suffisants pour une baisse de performance. Toute correction suppose qu'une partie de la loi reste invariante.
  formalism: |
    p(x, y) ≠ q(x, y)
    p : entraînement ; q : utilisation
  references: |
    Quiñonero-Candela et al. | Dataset Shift in Machine Learning | 2009
  related: [décalage des covariables, dérive conceptuelle, adaptation de domaine]
- headword: décalage des covariables
  english: covariate shift
  domain: machine-learning
  minLevel: 6
  texts: |
    Situation où une machine reçoit d'autres genres de questions qu'avant, alors que les bonnes réponses suivent la même règle.
    Changement dans la fréquence des cas présentés à un modèle, par exemple des patients plus âgés, sans changement du lien entre un cas et sa réponse.
    Modification de la loi des entrées entre l'entraînement et le test, la loi de la cible sachant l'entrée restant identique. On le corrige en pondérant chaque exemple par le rapport des deux densités.
    La repondération exige que le support de test soit inclus dans celui d'entraînement, et des poids extrêmes font exploser la variance. Elle est asymptotiquement inutile pour un modèle bien spécifié. Le rapport s'estime directement, par exemple avec un classifieur distinguant les deux échantillons.
  formalism: |
    p(x) ≠ q(x), p(y | x) = q(y | x)
    w(x) = q(x) / p(x)
    p : entraînement ; q : test
  references: |
    Shimodaira | Improving Predictive Inference under Covariate Shift by Weighting the Log-Likelihood Function | 2000
  related: [décalage de distribution, dérive conceptuelle, adaptation de domaine, échantillonnage préférentiel]
- headword: dérive conceptuelle
  english: concept drift
  domain: machine-learning
  aliases: [dérive de concept]
  minLevel: 6
  texts: |
    Situation où la bonne réponse à une même question change avec le temps, comme ce qui est à la mode.
    Évolution, au fil du temps, du lien entre les données et la réponse à prédire, qui rend peu à peu ou brusquement un modèle périmé.
    Changement temporel de la loi de la cible sachant les entrées. Il peut être brutal, graduel ou récurrent, et se traite par fenêtre glissante, oubli progressif ou réentraînement déclenché par un détecteur.
    Elle peut survenir à loi des entrées constante : sa détection demande alors des étiquettes, souvent tardives. Une fenêtre courte réagit vite mais accroît la variance, compromis qu'ADWIN règle en comparant des sous-fenêtres. L'évaluation préquentielle teste chaque exemple avant de l'apprendre.
  formalism: |
    pₜ(y | x) ≠ pₛ(y | x) à deux dates s et t
  references: |
    Gama et al. | A Survey on Concept Drift Adaptation | 2014
  related: [décalage de distribution, décalage des covariables, détection de ruptures, apprentissage en ligne]
- headword: transfert négatif
  english: negative transfer
  domain: machine-learning
  minLevel: 6
  texts: |
    Situation où une ancienne leçon gêne la nouvelle, comme les gestes du tennis quand on apprend le badminton.
    Baisse des résultats d'un modèle causée par la réutilisation de connaissances venant d'une autre tâche, trop différente de celle visée.
    Situation où exploiter une tâche ou un domaine source donne un risque cible plus élevé que celui du même algorithme entraîné sur les seules données cibles. Il touche aussi l'apprentissage multitâche.
    Il dépend de l'algorithme, de l'écart entre lois jointes et de la quantité de données cibles, qui renforce la référence sans transfert. L'affinité entre tâches n'est pas symétrique. On l'atténue en filtrant les exemples sources, en partageant moins de paramètres ou en traitant les conflits de gradients.
  references: |
    Wang et al. | Characterizing and Avoiding Negative Transfer | 2019
  related: [apprentissage par transfert, apprentissage multitâche, adaptation de domaine]
- headword: adaptation au moment du test
  english: test-time adaptation
  domain: machine-learning
  acronym: TTA
  minLevel: 7
  texts: |
    Façon pour une machine de se régler toute seule pendant son travail, sans corrigé, comme l'œil s'habitue au noir.
    Ajustement d'un modèle déjà en service à partir des seules données qu'il est en train de traiter, sans connaître les bonnes réponses.
    Mise à jour d'un modèle pendant l'inférence, sur des entrées non étiquetées et sans accès aux données sources. Elle recalcule des statistiques de normalisation, minimise l'entropie des prédictions ou optimise une tâche autosupervisée.
    De petits lots, des classes déséquilibrées ou des flux corrélés peuvent provoquer un effondrement vers une prédiction constante. On limite les paramètres modifiés, on filtre les exemples incertains ou l'on réinitialise périodiquement. En ligne, chaque prédiction dépend de l'ordre des entrées précédentes.
  references: |
    Wang et al. | Tent: Fully Test-Time Adaptation by Entropy Minimization | 2021
  related: [adaptation de domaine, décalage de distribution, apprentissage transductif, apprentissage en ligne]
- headword: moyennage fédéré
  english: federated averaging
  domain: machine-learning
  acronym: FedAvg
  minLevel: 7
  texts: |
    Calcul où un ordinateur central mélange les réglages appris par chaque téléphone, puis leur renvoie le résultat.
    Algorithme où chaque participant entraîne un moment sa copie d'un modèle, avant qu'un serveur combine les copies en proportion de leurs quantités de données.
    Algorithme qui alterne plusieurs pas de gradient locaux sur un sous-ensemble de clients et une moyenne de leurs paramètres, pondérée par leurs effectifs. Multiplier les pas locaux réduit le nombre de communications.
    Avec un seul pas sur toutes les données de tous les clients, il équivaut à la descente de gradient centralisée. Sur des données hétérogènes, les modèles locaux dérivent vers leurs propres optima et biaisent le point fixe ; FedProx ajoute un terme proximal, SCAFFOLD des variables de contrôle.
  formalism: |
    θ ← ∑ₖ nₖ θₖ / ∑ₖ nₖ
    θₖ, nₖ : paramètres et effectif du client k
  references: |
    McMahan et al. | Communication-Efficient Learning of Deep Networks from Decentralized Data | 2017
  related: [apprentissage fédéré, descente de gradient stochastique]
- headword: modèle graphique probabiliste
  english: probabilistic graphical model
  domain: machine-learning
  acronym: PGM
  minLevel: 6
  texts: |
    Nom général des schémas où des ronds représentent des choses incertaines, et des traits ou flèches leurs liens.
    Famille de modèles qui décrivent par un réseau quelles variables dépendent directement les unes des autres, afin de simplifier les calculs de probabilités.
    Représentation d'une loi jointe par un graphe, orienté ou non, qui en code la factorisation et les indépendances conditionnelles. Les réseaux bayésiens et les champs de Markov en sont les deux grandes familles.
    Une représentation compacte n'assure pas une inférence facile : le calcul exact est exponentiel en la largeur arborescente, et l'approximation reste NP-difficile en général. Graphes orientés et non orientés n'expriment pas les mêmes indépendances ; leur intersection correspond aux graphes triangulés.
  formalism: |
    orienté : p(x) = ∏ᵢ p(xᵢ | parents de xᵢ)
    non orienté : p(x) ∝ ∏ₐ ψₐ(xₐ), a clique
  references: |
    Koller et Friedman | Probabilistic Graphical Models: Principles and Techniques | 2009
  related: [réseau bayésien, champ aléatoire de Markov, graphe de facteurs, indépendance conditionnelle]
- headword: modèle de Markov caché
  english: hidden Markov model
  domain: machine-learning
  acronym: HMM
  aliases: [chaîne de Markov cachée, MMC]
  minLevel: 5
  texts: |
    Description d'une suite de situations invisibles laissant chacune un indice, comme la météo devinée aux parapluies des visiteurs.
    Modèle d'un système qui passe au hasard d'un état à un autre sans qu'on les voie, chaque état produisant un signal observable.
    Modèle génératif de séquences où un état latent discret ne dépend que du précédent et où chaque observation ne dépend que de l'état courant. Il comprend une loi initiale, des transitions et des lois d'émission.
    Vraisemblance, lissage et décodage coûtent O(TK²) pour K états et T instants. Les durées de séjour sont nécessairement géométriques, ce que lèvent les modèles semi-markoviens. L'état ne transmet que log₂ K bits du passé, d'où la difficulté à représenter des dépendances riches.
  formalism: |
    p(x, z) = ∏ₜ p(zₜ | zₜ₋₁) p(xₜ | zₜ)
    z : états cachés ; p(z₁ | z₀) : loi initiale
  references: |
    Rabiner | A Tutorial on Hidden Markov Models and Selected Applications in Speech Recognition | 1989
  related: [chaîne de Markov, algorithme de Viterbi, algorithme de Baum-Welch, champ aléatoire conditionnel]
- headword: algorithme de Viterbi
  english: Viterbi algorithm
  domain: machine-learning
  minLevel: 6
  texts: |
    Méthode qui retrouve l'histoire complète la plus probable derrière une suite d'indices, sans essayer toutes les histoires.
    Algorithme qui trouve la suite d'états cachés la plus probable, en ne gardant à chaque instant que le meilleur chemin menant à chaque état.
    Algorithme de programmation dynamique qui calcule la séquence latente de probabilité maximale dans un modèle en chaîne. Une passe avant mémorise le meilleur prédécesseur de chaque état, puis un retour en arrière reconstitue le chemin.
    C'est la récurrence avant dans le semi-anneau max-produit, en O(TK²) opérations et O(TK) en mémoire, calculée en logarithmes. Le chemin obtenu peut différer de la suite des états marginalement les plus probables. L'élagage en faisceau l'accélère, mais lui fait perdre son exactitude.
  formalism: |
    δₜ(j) = bⱼ(xₜ) maxᵢ δₜ₋₁(i) aᵢⱼ
    a : transitions ; b : émissions
  references: |
    Viterbi | Error Bounds for Convolutional Codes and an Asymptotically Optimum Decoding Algorithm | 1967
  related: [modèle de Markov caché, algorithme forward-backward, champ aléatoire conditionnel]
- headword: algorithme de Baum-Welch
  english: Baum-Welch algorithm
  domain: machine-learning
  minLevel: 6
  texts: |
    Méthode qui apprend les règles de passage entre des situations invisibles, en ne voyant que leurs indices.
    Algorithme qui règle les probabilités d'un modèle à états cachés à partir de séquences observées, en recomptant à chaque tour les passages probables entre états.
    Cas particulier de l'algorithme EM qui estime les transitions et les émissions d'un modèle de Markov caché sans connaître les états. Il normalise des comptages espérés, fournis par l'algorithme forward-backward.
    Chaque itération coûte O(TK²) et ne diminue jamais la vraisemblance, mais le résultat dépend fortement de l'initialisation. Une probabilité initialisée à zéro le reste, ce qui permet d'imposer une topologie gauche-droite. L'entraînement de Viterbi remplace les comptages espérés par ceux du meilleur chemin.
  formalism: |
    aᵢⱼ ← ∑ₜ ξₜ(i, j) / ∑ₜ ∑ₖ ξₜ(i, k)
    ξₜ(i, j) = P(zₜ = i, zₜ₊₁ = j | x)
  references: |
    Baum et al. | A Maximization Technique Occurring in the Statistical Analysis of Probabilistic Functions of Markov Chains | 1970
  related: [algorithme espérance-maximisation, algorithme forward-backward, modèle de Markov caché]
- headword: algorithme forward-backward
  english: forward-backward algorithm
  domain: machine-learning
  aliases: [algorithme avant-arrière]
  minLevel: 6
  texts: |
    Méthode qui lit une suite d'indices dans les deux sens pour deviner ce qui se passait à chaque instant.
    Algorithme qui calcule la probabilité de chaque état caché à chaque instant, en combinant ce qu'apprennent les observations précédentes et les suivantes.
    Algorithme de lissage qui obtient les lois marginales a posteriori des états d'un modèle de Markov caché par deux récurrences de sens opposés. La première donne aussi la vraisemblance de la séquence.
    C'est l'algorithme somme-produit sur une chaîne, en O(TK²), avec une renormalisation à chaque pas contre les sous-dépassements. La passe arrière équivaut à rétropropager à travers la passe avant. Choisir l'état le plus probable à chaque instant peut produire une séquence de probabilité nulle.
  formalism: |
    αₜ(j) = bⱼ(xₜ) ∑ᵢ αₜ₋₁(i) aᵢⱼ
    βₜ(i) = ∑ⱼ aᵢⱼ bⱼ(xₜ₊₁) βₜ₊₁(j)
    P(zₜ = i | x) ∝ αₜ(i) βₜ(i)
    a : transitions ; b : émissions
  references: |
    Rabiner | A Tutorial on Hidden Markov Models and Selected Applications in Speech Recognition | 1989
  related: [algorithme de Viterbi, algorithme de Baum-Welch, propagation de croyances, modèle de Markov caché]
- headword: champ aléatoire de Markov
  english: Markov random field
  domain: machine-learning
  acronym: MRF
  aliases: [réseau de Markov]
  minLevel: 6
  texts: |
    Modèle de hasard où chaque case ne dépend directement que de ses voisines, comme de petits aimants côte à côte.
    Modèle de probabilités sur un réseau aux liens sans direction, où connaître les voisins d'un élément rend inutile de connaître tous les autres.
    Modèle graphique non orienté dans lequel chaque variable est indépendante des autres sachant ses voisines. Sa loi jointe s'écrit comme un produit normalisé de potentiels définis sur les cliques.
    Le théorème de Hammersley-Clifford déduit cette factorisation des indépendances si la densité est strictement positive. La fonction de partition, généralement trop coûteuse à calculer, conduit à la pseudo-vraisemblance ou à l'échantillonnage. Pour des variables binaires à énergies de paires sous-modulaires, une coupe minimale donne exactement le mode.
  formalism: |
    p(x) = (1/Z) ∏ₐ ψₐ(xₐ)
    a : clique ; Z : fonction de partition
  references: |
    Besag | Spatial Interaction and the Statistical Analysis of Lattice Systems | 1974
  related: [modèle graphique probabiliste, champ aléatoire conditionnel, réseau bayésien, graphe de facteurs]
- headword: champ aléatoire conditionnel
  english: conditional random field
  domain: machine-learning
  acronym: CRF
  minLevel: 6
  texts: |
    Programme qui étiquette tous les mots d'une phrase ensemble, en veillant à ce que les étiquettes voisines s'accordent.
    Modèle qui donne une probabilité à toute une suite d'étiquettes d'après l'entrée complète, en tenant compte des liens entre étiquettes voisines.
    Modèle graphique non orienté et discriminatif, qui définit la loi d'une sortie structurée sachant l'entrée. Contrairement à un modèle de Markov caché, il accepte des caractéristiques quelconques de l'entrée sans en modéliser la loi.
    Sa normalisation globale évite le biais d'étiquette des modèles normalisés localement. Dans le cas log-linéaire, la log-vraisemblance est concave, et son gradient est la différence entre caractéristiques observées et espérées. L'inférence est exacte en O(TK²) sur une chaîne, généralement approchée sur une grille.
  formalism: |
    p(y | x) = exp(∑ₜ wᵀf(yₜ₋₁, yₜ, x, t)) / Z(x)
  references: |
    Lafferty et al. | Conditional Random Fields: Probabilistic Models for Segmenting and Labeling Sequence Data | 2001
  related: [champ aléatoire de Markov, modèle de Markov caché, prédiction structurée]
- headword: graphe de facteurs
  english: factor graph
  domain: machine-learning
  minLevel: 7
  texts: |
    Schéma où des ronds sont les inconnues et des carrés les petites règles qui en relient quelques-unes.
    Schéma qui découpe une grande formule en un produit de petits termes, et relie chaque terme aux seules variables qu'il utilise.
    Graphe biparti qui représente la décomposition d'une fonction en produit, avec un nœud par variable et un nœud par terme. Il offre un support commun au passage de messages dans les modèles orientés et non orientés.
    Plus fin qu'un champ de Markov, il distingue un potentiel ternaire de trois potentiels de paires sur la même clique. Regrouper des termes peut supprimer des cycles, au prix de tables plus grandes. Avec des bruits gaussiens, chercher le mode devient un problème de moindres carrés creux.
  formalism: |
    g(x₁, …, xₙ) = ∏ₐ fₐ(xₐ)
    xₐ : variables voisines du facteur a
  references: |
    Kschischang et al. | Factor Graphs and the Sum-Product Algorithm | 2001
  related: [propagation de croyances, modèle graphique probabiliste, champ aléatoire de Markov, graphe biparti]
- headword: propagation de croyances
  english: belief propagation
  domain: machine-learning
  acronym: BP
  aliases: [algorithme somme-produit]
  minLevel: 7
  texts: |
    Méthode où chaque point d'un réseau dit à ses voisins ce qu'il pense d'eux, d'après ce que disent les autres.
    Algorithme qui calcule les probabilités de chaque variable d'un réseau en faisant circuler des messages entre voisins, sans énumérer toutes les combinaisons.
    Algorithme d'inférence qui calcule les lois marginales d'un modèle graphique par messages locaux, chacun combinant ceux reçus des autres voisins. Exact en deux passes sur un arbre, il devient approché en présence de cycles.
    Avec des cycles, ses points fixes sont les points stationnaires de l'énergie libre de Bethe ; il peut osciller et donner des marginales trop confiantes. Il réussit sur les graphes localement arborescents, comme ceux des codes LDPC. Remplacer la somme par le maximum vise la configuration la plus probable.
  formalism: |
    mᵢⱼ(xⱼ) ∝ ∑ ψᵢ(xᵢ) ψᵢⱼ(xᵢ, xⱼ) ∏ₖ mₖᵢ(xᵢ)
    somme sur xᵢ ; k : voisins de i sauf j
  references: |
    Pearl | Probabilistic Reasoning in Intelligent Systems: Networks of Plausible Inference | 1988
  related: [graphe de facteurs, algorithme forward-backward, modèle graphique probabiliste, propagation d'étiquettes]
- headword: programmation probabiliste
  english: probabilistic programming
  domain: machine-learning
  minLevel: 6
  texts: |
    Façon d'écrire une histoire pleine de tirages au sort, puis de laisser l'ordinateur deviner lesquels expliquent la fin.
    Manière de décrire un modèle aléatoire par du code, en laissant le langage calculer lui-même quelles valeurs cachées expliquent les observations.
    Paradigme où un modèle génératif s'écrit comme un programme doté de primitives de tirage et de conditionnement, l'inférence étant confiée à un moteur générique. Stan, PyMC et Pyro en sont des exemples.
    L'expressivité s'oppose à l'efficacité : un nombre fixe de variables continues permet le Monte-Carlo hamiltonien, tandis que branchements aléatoires et récursion demandent des méthodes particulaires ou sur les traces. Le conditionnement est incalculable en toute généralité, et l'automatisation ne dispense pas des diagnostics de convergence.
  references: |
    van de Meent et al. | An Introduction to Probabilistic Programming | 2018
  related: [inférence bayésienne, modèle graphique probabiliste, Monte-Carlo hamiltonien]
- headword: inférence causale
  english: causal inference
  domain: machine-learning
  minLevel: 5
  texts: |
    Art de savoir si une chose en provoque vraiment une autre, ou si elles arrivent seulement ensemble.
    Ensemble des méthodes qui mesurent l'effet réel d'une action, comme prendre un médicament, en le distinguant d'une simple corrélation.
    Discipline qui estime l'effet d'interventions à partir de données expérimentales ou observationnelles et d'hypothèses explicites. Elle sépare l'identification, qui ramène l'effet à la loi observée, de son estimation statistique.
    L'ajustement suppose cohérence, positivité et absence de confusion non mesurée, cette dernière étant invérifiable sur les données. Aucun volume d'observations ne compense un défaut d'identification. Scores orthogonaux et ajustement croisé permettent d'estimer les fonctions de nuisance par apprentissage tout en gardant des intervalles valides.
  formalism: |
    p(y | do(x)) = ∑ p(y | x, z) p(z)
    somme sur z, ensemble d'ajustement valide
  references: |
    Pearl | Causality: Models, Reasoning, and Inference | 2000
  related: [découverte causale, facteur de confusion, effet moyen du traitement, modèle causal structurel]
- headword: modèle causal structurel
  english: structural causal model
  domain: machine-learning
  acronym: SCM
  minLevel: 7
  texts: |
    Plan d'un mécanisme qui dit comment chaque pièce commande les suivantes, et ce qui arriverait si on en bloquait une.
    Ensemble d'équations qui décrivent comment chaque variable est produite par ses causes directes et par le hasard, et permettent de simuler une intervention.
    Système d'affectations où chaque variable est une fonction de ses parents et d'un bruit exogène. Une intervention remplace l'une de ces équations en laissant les autres intactes, ce qui définit une nouvelle loi.
    Un contrefactuel se calcule en trois temps : inférer les bruits, modifier les équations, puis prédire. Un graphe acyclique et des bruits indépendants donnent la propriété de Markov. Deux modèles peuvent coïncider sur toutes les lois observationnelles et interventionnelles, mais différer sur les contrefactuels.
  formalism: |
    Xᵢ ← fᵢ(parents de Xᵢ, Uᵢ)
    do(Xⱼ = x) : remplacer fⱼ par la constante x
  references: |
    Pearl | Causality: Models, Reasoning, and Inference | 2000
  related: [inférence causale, do-calcul, réseau bayésien, résultat potentiel]
- headword: facteur de confusion
  english: confounder
  domain: machine-learning
  aliases: [variable confondante, facteur confondant]
  minLevel: 4
  texts: |
    Cause commune qui fait croire qu'une chose en provoque une autre : le soleil, entre glaces vendues et peaux brûlées.
    Troisième variable qui influence à la fois une cause supposée et son effet supposé, et crée entre eux un lien trompeur.
    Variable qui agit à la fois sur le traitement et sur le résultat, si bien que leur association diffère de l'effet causal. On neutralise son influence par randomisation ou, si elle est mesurée, par ajustement.
    La notion est causale et ne se définit pas par des corrélations : ajuster sur un médiateur ou un effet commun peut créer un biais. Le critère de la porte dérobée désigne des ensembles d'ajustement valides. Une mesure imparfaite laisse une confusion résiduelle, qu'évaluent les analyses de sensibilité.
  formalism: |
    X ← Z → Y
    en général, p(y | x) ≠ p(y | do(x))
  related: [inférence causale, paradoxe de Simpson, variable instrumentale, corrélation]
- headword: découverte causale
  english: causal discovery
  domain: machine-learning
  minLevel: 7
  texts: |
    Enquête qui cherche, parmi beaucoup de mesures, à dessiner les flèches montrant qui agit sur qui.
    Recherche automatique du réseau des liens de cause à effet entre plusieurs variables, lorsque ce réseau n'est pas connu à l'avance.
    Apprentissage de la structure d'un graphe de causes à partir de données, par tests d'indépendance conditionnelle, optimisation d'un score ou hypothèses sur les mécanismes. Elle précède l'estimation des effets.
    Sous les hypothèses de Markov, de fidélité et d'absence de cause commune cachée, PC et GES ne retrouvent qu'une classe d'équivalence. Orienter le reste demande des interventions ou des restrictions, comme la linéarité à bruits non gaussiens. FCI tolère les variables latentes, avec des conclusions plus faibles.
  references: |
    Spirtes et al. | Causation, Prediction, and Search | 1993
  related: [inférence causale, modèle causal structurel, indépendance conditionnelle]
- headword: do-calcul
  english: do-calculus
  domain: machine-learning
  minLevel: 7
  texts: |
    Trois règles pour déduire ce qui arriverait si l'on agissait, à partir de ce qu'on a seulement regardé.
    Ensemble de règles, dû à Judea Pearl, qui transforme quand c'est possible une question sur une intervention en un calcul sur de simples observations.
    Système de trois règles de réécriture des probabilités interventionnelles, justifiées par des séparations dans un graphe causal modifié. Elles permettent d'ignorer une observation, d'échanger action et observation, ou d'ignorer une action.
    Il est complet : si ses règles et le calcul des probabilités n'éliminent pas l'opérateur d'intervention, l'effet n'est pas identifiable sans hypothèse supplémentaire. L'algorithme ID en décide en temps polynomial. Les formules de la porte dérobée et de la porte d'entrée s'en déduisent, le graphe étant supposé correct.
  formalism: |
    cas de la règle 2 : p(y | do(x), z) = p(y | x, z)
    si Z d-sépare X de Y dans le graphe
    privé des arcs sortant de X
  references: |
    Pearl | Causal Diagrams for Empirical Research | 1995
  related: [modèle causal structurel, inférence causale, identifiabilité]
- headword: résultat potentiel
  english: potential outcome
  domain: machine-learning
  aliases: [modèle de Neyman-Rubin]
  minLevel: 7
  texts: |
    Ce qui arriverait à quelqu'un dans chaque histoire possible, avec ou sans remède, alors qu'une seule se réalise.
    Valeur que prendrait une mesure chez un individu s'il recevait un traitement donné, qu'il le reçoive réellement ou non.
    Variable qui représente l'issue d'une unité sous une modalité fixée du traitement. L'effet individuel est la différence de deux d'entre elles, dont une seule est observée : c'est le problème fondamental de l'inférence causale.
    La notation suppose l'absence d'interférence entre unités et de versions cachées du traitement, dite SUTVA. La randomisation identifie les deux lois marginales, mais pas leur loi jointe : la proportion d'individus à qui le traitement profite ne peut en général qu'être encadrée.
  formalism: |
    Y = T Y(1) + (1 − T) Y(0)
    T ∈ {0, 1} : traitement reçu
  references: |
    Rubin | Estimating Causal Effects of Treatments in Randomized and Nonrandomized Studies | 1974
  related: [effet moyen du traitement, inférence causale, modèle causal structurel]
- headword: effet moyen du traitement
  english: average treatment effect
  domain: machine-learning
  acronym: ATE
  minLevel: 6
  texts: |
    Différence entre ce qui arriverait si tout le monde prenait un remède et si personne ne le prenait.
    Gain ou perte qu'une intervention provoque, par personne, sur l'ensemble d'une population, par rapport à l'absence de cette intervention.
    Espérance, sur la population, de la différence entre les résultats potentiels avec et sans intervention. Dans un essai randomisé, la différence des moyennes des deux groupes l'estime sans biais.
    Sous ignorabilité et positivité, il s'estime par régression, pondération inverse ou estimateur doublement robuste, convergent si l'un des deux modèles est correct. Il diffère de l'effet sur les seuls traités lorsque les effets sont hétérogènes, et sa nullité peut cacher des effets opposés.
  formalism: |
    ATE = E[Y(1) − Y(0)]
  references: |
    Imbens et Rubin | Causal Inference for Statistics, Social, and Biomedical Sciences: An Introduction | 2015
  related: [résultat potentiel, modélisation de l'uplift, score de propension, essai contrôlé randomisé]
- headword: score de propension
  english: propensity score
  domain: machine-learning
  minLevel: 6
  texts: |
    Chances qu'avait une personne de recevoir un remède, vu son profil, qui servent à comparer des gens comparables.
    Probabilité qu'un individu reçoive un traitement d'après ses caractéristiques, utilisée pour rendre comparables des groupes qui n'ont pas été tirés au sort.
    Probabilité d'être traité conditionnellement aux covariables observées. À valeur égale, celles-ci ont la même loi chez les traités et les témoins, ce qui permet l'appariement, la stratification ou la pondération inverse.
    Si les covariables suffisent à lever la confusion, ce seul scalaire y suffit aussi ; il n'équilibre pas les facteurs non mesurés. Des valeurs proches de 0 ou de 1 font exploser les poids. On juge son modèle à l'équilibre obtenu, non à son pouvoir prédictif.
  formalism: |
    e(x) = P(T = 1 | X = x)
    ATE = E[TY / e(X) − (1 − T) Y / (1 − e(X))]
  references: |
    Rosenbaum et Rubin | The Central Role of the Propensity Score in Observational Studies for Causal Effects | 1983
  related: [effet moyen du traitement, facteur de confusion, inférence causale]
- headword: variable instrumentale
  english: instrumental variable
  domain: machine-learning
  minLevel: 7
  texts: |
    Coup de pouce dû au hasard, comme une invitation tirée au sort, qui aide à mesurer l'effet d'une activité.
    Grandeur qui modifie une cause sans agir autrement sur le résultat, et permet de mesurer l'effet de cette cause malgré des influences cachées.
    Variable liée au traitement, indépendante des facteurs de confusion et sans effet sur le résultat autrement que par le traitement. Dans un modèle linéaire, elle identifie l'effet causal par les doubles moindres carrés.
    Avec des effets hétérogènes et une hypothèse de monotonie, elle n'identifie que l'effet moyen sur les individus dont elle change le traitement. La restriction d'exclusion ne peut être confirmée par les données. Un instrument faible amplifie toute violation et biaise l'estimation vers celle des moindres carrés.
  formalism: |
    β = Cov(Z, Y) / Cov(Z, T)
    Z : instrument ; T : traitement
  references: |
    Angrist et al. | Identification of Causal Effects Using Instrumental Variables | 1996
  related: [facteur de confusion, inférence causale, effet moyen du traitement]
- headword: modélisation de l'uplift
  english: uplift modeling
  domain: machine-learning
  aliases: [modélisation incrémentale]
  minLevel: 7
  texts: |
    Recherche des personnes qu'une offre ferait vraiment changer d'avis, plutôt que de celles qui achèteraient de toute façon.
    Méthode qui prédit, pour chaque profil, la différence de comportement provoquée par une action, afin de la réserver à ceux qu'elle influence favorablement.
    Estimation de l'effet d'un traitement conditionnellement aux caractéristiques individuelles, en vue d'un ciblage. Elle s'appuie de préférence sur un essai randomisé, avec deux modèles de réponse, une cible transformée ou des arbres dédiés.
    L'effet individuel n'étant jamais observé, on évalue le classement par groupes, avec des courbes de Qini à forte variance. Soustraire deux modèles régularisés séparément crée une hétérogénéité artificielle. La politique optimale traite lorsque le gain conditionnel dépasse le coût de l'action.
  formalism: |
    τ(x) = E[Y(1) − Y(0) | X = x]
  references: |
    Künzel et al. | Metalearners for Estimating Heterogeneous Treatment Effects using Machine Learning | 2019
  related: [effet moyen du traitement, inférence causale, test A/B, prédiction de l'attrition]
- headword: analyse de survie
  english: survival analysis
  domain: machine-learning
  minLevel: 6
  texts: |
    Étude du temps qui passe avant un événement, comme une ampoule qui grille, même si certaines brillent encore.
    Branche de la statistique qui étudie la durée avant un événement, en tenant compte des cas où il ne s'est pas encore produit.
    Ensemble des méthodes qui modélisent un délai jusqu'à un événement en présence de censure, c'est-à-dire de durées connues seulement par une borne. Elle estime notamment le risque instantané et la probabilité de dépasser chaque date.
    L'estimateur de Kaplan-Meier suppose une censure indépendante. Traiter un risque concurrent comme une censure surestime l'incidence cumulée, et définir un groupe par un événement postérieur à l'origine crée un biais de temps immortel. L'indice de concordance évalue le classement, pas la calibration.
  formalism: |
    S(t) = P(T > t) = exp(−∫₀ᵗ h(u) du)
    h : risque instantané
  references: |
    Kaplan et Meier | Nonparametric Estimation from Incomplete Observations | 1958
  related: [modèle de Cox, maintenance prédictive, loi exponentielle]
- headword: modèle de Cox
  english: Cox proportional hazards model
  domain: machine-learning
  aliases: [modèle à risques proportionnels]
  minLevel: 6
  texts: |
    Calcul qui dit par combien une habitude, comme fumer, multiplie à tout moment le risque de tomber malade.
    Modèle de durée où chaque facteur multiplie le risque qu'un événement survienne par un nombre qui reste le même au fil du temps.
    Régression semi-paramétrique où le risque instantané est le produit d'un risque de base non spécifié et de l'exponentielle d'un score linéaire. Ses coefficients s'estiment par une vraisemblance partielle, qui élimine le risque de base.
    Cette vraisemblance ne dépend que de l'ordre des événements et des ensembles à risque ; les ex æquo appellent les corrections de Breslow ou d'Efron. Les résidus de Schoenfeld testent la proportionnalité. Conditionné par la survie, un rapport de risques s'interprète difficilement comme un effet causal.
  formalism: |
    h(t | x) = h₀(t) exp(βᵀx)
  references: |
    Cox | Regression Models and Life-Tables | 1972
  related: [analyse de survie, régression de Poisson, vraisemblance]
- headword: ARIMA
  english: ARIMA
  domain: machine-learning
  aliases: [modèle autorégressif intégré à moyenne mobile]
  minLevel: 6
  texts: |
    Méthode qui prévoit la suite d'une courbe d'après ses derniers changements et ses dernières erreurs de prévision.
    Modèle de prévision qui retire la tendance d'une série en calculant ses variations, puis explique celles-ci par leurs valeurs passées et par les erreurs récentes.
    Modèle linéaire de série temporelle qui, après d différenciations, combine p termes autorégressifs et q innovations passées. La démarche de Box et Jenkins enchaîne choix des ordres, estimation et contrôle des résidus.
    Causalité et inversibilité exigent que les racines des deux polynômes soient hors du disque unité fermé. La vraisemblance se calcule par filtre de Kalman, mais l'AIC ne compare pas des ordres d différents. Dès que d ≥ 1, la variance de prévision croît sans borne avec l'horizon.
  formalism: |
    φ(B) (1 − B)ᵈ yₜ = θ(B) εₜ
    B yₜ = yₜ₋₁ ; ε : bruit blanc
    φ, θ : polynômes de degrés p et q
  references: |
    Box et Jenkins | Time Series Analysis: Forecasting and Control | 1970
  related: [lissage exponentiel, série temporelle, prévision, stationnarité]
- headword: GARCH
  english: GARCH
  domain: machine-learning
  minLevel: 7
  texts: |
    Méthode qui prévoit si la Bourse sera calme ou agitée, car les jours agités se suivent souvent.
    Modèle qui prévoit l'ampleur des fluctuations d'une série, et non leur sens, à partir de l'ampleur des fluctuations récentes.
    Modèle de série temporelle dont la variance conditionnelle est une fonction affine des carrés des chocs passés et de ses propres valeurs passées. Il reproduit les périodes de forte volatilité des rendements financiers.
    À l'ordre (1, 1), α + β < 1 assure une variance stationnaire finie, égale à ω/(1 − α − β). Les queues sont lourdes même avec des innovations gaussiennes. Symétrique en le signe des chocs, il ignore l'effet de levier, que représentent EGARCH et GJR-GARCH.
  formalism: |
    εₜ = σₜ zₜ, zₜ i.i.d. centrés réduits
    σₜ² = ω + α εₜ₋₁² + β σₜ₋₁²
  references: |
    Bollerslev | Generalized Autoregressive Conditional Heteroskedasticity | 1986
  related: [hétéroscédasticité, ARIMA, série temporelle]
- headword: lissage exponentiel
  english: exponential smoothing
  domain: machine-learning
  minLevel: 5
  texts: |
    Façon de prévoir en se souvenant de tout le passé, mais de moins en moins à mesure qu'il s'éloigne.
    Méthode de prévision qui corrige à chaque date son estimation d'une fraction de sa dernière erreur, si bien que les observations anciennes comptent toujours moins.
    Méthode récursive de prévision qui pondère toutes les observations passées par des poids à décroissance géométrique. Les variantes de Holt et de Holt-Winters y ajoutent une tendance, puis une saisonnalité.
    La version simple est optimale pour un ARIMA(0, 1, 1) et coïncide avec le filtre de Kalman stationnaire d'une marche aléatoire bruitée ; sa prévision est plate. La formulation à espace d'états ETS fournit vraisemblance et intervalles. Amortir la tendance évite les extrapolations excessives.
  formalism: |
    ŷₜ₊₁ = α yₜ + (1 − α) ŷₜ, 0 < α ≤ 1
  references: |
    Winters | Forecasting Sales by Exponentially Weighted Moving Averages | 1960
  related: [moyenne mobile, ARIMA, prévision]
- headword: moyenne mobile
  english: moving average
  domain: machine-learning
  aliases: [moyenne glissante]
  minLevel: 4
  texts: |
    Calcul qui adoucit une courbe en mélangeant chaque jour, à parts égales, les mesures des derniers jours.
    Série obtenue en remplaçant chaque valeur par la moyenne d'un nombre fixe de valeurs voisines, pour atténuer les fluctuations et montrer la tendance.
    Filtre linéaire qui fait glisser une fenêtre de longueur fixe sur une série et en moyenne les valeurs. Une fenêtre égale à la période élimine une saisonnalité additive. Le terme désigne aussi les processus MA.
    La version causale de longueur k divise par k la variance d'un bruit blanc, mais retarde le signal de (k − 1)/2 pas. La version centrée utilise le futur, source de fuite en prévision. Le filtrage peut créer des cycles apparents : c'est l'effet Slutsky-Yule.
  formalism: |
    mₜ = (yₜ + yₜ₋₁ + … + yₜ₋ₖ₊₁) / k
  related: [lissage exponentiel, série temporelle, convolution, saisonnalité]
- headword: saisonnalité
  english: seasonality
  domain: machine-learning
  minLevel: 4
  texts: |
    Retour régulier des mêmes hauts et bas, comme les ventes de glaces qui grimpent chaque été.
    Variation d'une série qui se répète à intervalles fixes, liés au calendrier : chaque jour, chaque semaine ou chaque année.
    Composante périodique d'une série temporelle, de période fixe et connue, contrairement à un cycle économique. Elle est additive si son amplitude est constante, multiplicative si celle-ci est proportionnelle au niveau.
    Déterministe, elle se modélise par des indicatrices ou des termes de Fourier, adaptés aux périodes longues ou non entières ; stochastique, par une différenciation à la période. Les fêtes mobiles demandent des régresseurs dédiés, et une contrainte de somme nulle la sépare du niveau.
  formalism: |
    Sₜ₊ₘ = Sₜ, m : période
    différence saisonnière : yₜ − yₜ₋ₘ
  related: [série temporelle, autocorrélation, stationnarité]
- headword: détection de ruptures
  english: change point detection
  domain: machine-learning
  aliases: [détection de points de changement]
  minLevel: 6
  texts: |
    Recherche du moment où une suite de mesures se met durablement à se comporter autrement.
    Repérage des dates auxquelles le niveau, la dispersion ou la tendance d'une série change de façon durable, et non le temps d'une seule mesure.
    Estimation des instants où la loi d'un processus change. Hors ligne, on segmente toute la série en pénalisant le nombre de segments ; en ligne, on arbitre entre délai de réaction et fausses alarmes.
    Pour des lois connues avant et après, CUSUM minimise le pire délai moyen à taux de fausses alarmes fixé. La segmentation pénalisée se résout exactement en O(n²), que l'élagage de PELT peut rendre linéaire. Une autocorrélation ignorée produit de fausses ruptures.
  formalism: |
    CUSUM : Sₜ = max(0, Sₜ₋₁ + ln(p₁(xₜ) / p₀(xₜ)))
    alarme si Sₜ dépasse un seuil
  references: |
    Page | Continuous Inspection Schemes | 1954
  related: [détection d'anomalies, dérive conceptuelle, série temporelle]
- headword: filtrage collaboratif
  english: collaborative filtering
  domain: machine-learning
  minLevel: 4
  texts: |
    Façon de conseiller un film parce que des gens ayant les mêmes goûts que toi l'ont aimé.
    Méthode de recommandation qui devine les goûts d'une personne d'après les choix d'utilisateurs semblables, sans rien savoir du contenu des produits.
    Famille de méthodes de recommandation qui n'exploitent que la matrice des interactions entre utilisateurs et articles. Elle comprend les approches par voisinage et les modèles à facteurs latents.
    La matrice est très creuse, et ses absences ne sont pas aléatoires, car l'exposition dépend de la popularité et des recommandations passées. Il ne peut rien dire d'un article sans interaction. Un découpage aléatoire plutôt que chronologique laisse fuir le futur dans l'évaluation.
  formalism: |
    r̂ᵤᵢ = r̄ᵤ + ∑ᵥ sᵤᵥ (rᵥᵢ − r̄ᵥ) / ∑ᵥ |sᵤᵥ|
    v : voisins de u ayant noté i ; s : similarité
  references: |
    Goldberg et al. | Using Collaborative Filtering to Weave an Information Tapestry | 1992
  related: [système de recommandation, filtrage par le contenu, factorisation de matrices, démarrage à froid]
- headword: filtrage par le contenu
  english: content-based filtering
  domain: machine-learning
  minLevel: 4
  texts: |
    Façon de te conseiller un livre de pirates parce que tu as déjà aimé d'autres histoires de pirates.
    Méthode de recommandation qui propose des produits dont la description ressemble à celle des produits qu'une personne a appréciés, sans consulter les autres utilisateurs.
    Recommandation fondée sur la comparaison entre les attributs des articles et un profil appris sur le seul historique de l'utilisateur. Contrairement au filtrage collaboratif, elle peut proposer un article que personne n'a encore consulté.
    Sa qualité est bornée par celle des descripteurs : deux articles décrits pareillement sont indiscernables, quel que soit leur intérêt. Il se surspécialise sur les goûts connus et ne résout pas le cas d'un nouvel utilisateur, d'où les systèmes hybrides et le reclassement pour la diversité.
  formalism: |
    score(u, i) = cos(pᵤ, xᵢ)
    pᵤ : profil ; xᵢ : descripteurs de l'article
  references: |
    Pazzani et Billsus | Content-Based Recommendation Systems | 2007
  related: [filtrage collaboratif, système de recommandation, personnalisation, similarité cosinus]
- headword: factorisation de matrices
  english: matrix factorization
  domain: machine-learning
  aliases: [factorisation matricielle]
  minLevel: 5
  texts: |
    Méthode qui explique un grand tableau de notes par quelques goûts pour chaque personne et quelques traits pour chaque film.
    Méthode qui attribue à chaque utilisateur et à chaque produit une courte liste de nombres appris, dont la combinaison reproduit les notes connues.
    Modèle qui approche un tableau par le produit de deux facteurs de faible rang, chaque case étant le produit scalaire de deux vecteurs latents. En recommandation, on l'ajuste sur les seules cases observées, avec une pénalité.
    L'objectif est biconvexe et, à cause des cases manquantes, ne se résout pas par une simple décomposition en valeurs singulières. La pénalité L2 sur des facteurs assez larges équivaut à une norme nucléaire. Les facteurs ne sont définis qu'à une rotation près ; on y ajoute des biais par ligne et par colonne.
  formalism: |
    min ∑ (rᵤᵢ − pᵤᵀqᵢ)² + λ (‖P‖² + ‖Q‖²)
    somme sur les couples (u, i) observés
  references: |
    Koren et al. | Matrix Factorization Techniques for Recommender Systems | 2009
  related: [filtrage collaboratif, complétion de matrice, moindres carrés alternés, factorisation en matrices non négatives]
- headword: complétion de matrice
  english: matrix completion
  domain: machine-learning
  minLevel: 7
  texts: |
    Casse-tête où il faut retrouver tout un tableau presque vide, en sachant que ses lignes se ressemblent beaucoup.
    Problème qui consiste à reconstituer un grand tableau dont peu de cases sont connues, en supposant qu'un petit nombre de tendances suffit à l'expliquer.
    Problème de reconstruction d'une matrice de faible rang à partir d'un sous-ensemble de ses coefficients. La minimisation du rang, NP-difficile, est remplacée par celle de la norme nucléaire ou par une factorisation.
    Pour une matrice n × n de rang r aux vecteurs singuliers incohérents, O(nr ln² n) cases tirées uniformément suffisent à une reconstruction exacte avec forte probabilité. Une ligne jamais observée est irrécupérable, et l'échantillonnage réel, dépendant des valeurs, viole ces hypothèses.
  formalism: |
    min ‖X‖* sous Xᵢⱼ = Mᵢⱼ, (i, j) observé
    ‖X‖* : norme nucléaire
  references: |
    Candès et Recht | Exact Matrix Completion via Convex Optimization | 2009
  related: [factorisation de matrices, norme nucléaire, imputation, filtrage collaboratif]
- headword: machine de factorisation
  english: factorization machine
  domain: machine-learning
  acronym: FM
  minLevel: 7
  category: predictor
  texts: |
    Programme qui devine l'effet de chaque paire d'indices, même quand il ne les a jamais vus ensemble.
    Modèle qui tient compte de toutes les combinaisons de deux variables, en donnant à chacune une courte liste de nombres plutôt qu'un poids à chaque paire.
    Modèle polynomial de degré deux dont chaque coefficient d'interaction est le produit scalaire de deux vecteurs latents. Ce partage permet d'estimer les interactions sur des données catégorielles très creuses.
    Une identité sur le carré d'une somme ramène l'évaluation à O(km), pour m entrées non nulles et des vecteurs de taille k. Avec les seuls identifiants d'utilisateur et d'article, elle redonne la factorisation de matrices avec biais. La variante par champs apprend un vecteur par champ partenaire.
  formalism: |
    ŷ = w₀ + ∑ᵢ wᵢxᵢ + ∑ ⟨vᵢ, vⱼ⟩ xᵢxⱼ, i < j
  references: |
    Rendle | Factorization Machines | 2010
  related: [factorisation de matrices, prédiction du taux de clics, régression polynomiale]
- headword: moindres carrés alternés
  english: alternating least squares
  domain: machine-learning
  acronym: ALS
  minLevel: 6
  category: optimizer
  texts: |
    Calcul qui ajuste les goûts des spectateurs sans toucher aux films, puis l'inverse, et ainsi de suite.
    Algorithme qui décompose un tableau en deux facteurs en fixant tour à tour l'un d'eux, l'autre se calculant alors exactement.
    Descente par blocs pour la factorisation de matrices, où chaque facteur s'obtient par des régressions ridge lorsque l'autre est fixé. Ces régressions, une par ligne ou par colonne, sont indépendantes et se parallélisent.
    L'objectif décroît sans pas à régler, mais sans garantie générale d'optimum global. Une passe coûte O(Nk² + (m + n)k³) pour N cases observées et un rang k. Avec un retour implicite, précalculer QᵀQ permet de prendre en compte toutes les cases vides au même coût.
  formalism: |
    pᵤ ← (QᵤᵀQᵤ + λI)⁻¹ Qᵤᵀ rᵤ
    Qᵤ : facteurs des articles notés par u
    puis de même pour chaque article
  references: |
    Hu et al. | Collaborative Filtering for Implicit Feedback Datasets | 2008
  related: [factorisation de matrices, descente par coordonnées, régression ridge]
- headword: démarrage à froid
  english: cold start
  domain: machine-learning
  minLevel: 5
  texts: |
    Embarras d'une application qui doit conseiller un nouveau venu dont elle ne connaît encore aucun goût.
    Difficulté d'un système de recommandation face à un nouvel utilisateur ou à un nouveau produit, pour lequel il n'a aucun historique.
    Situation où l'absence d'interactions empêche d'estimer les préférences d'un utilisateur ou l'attrait d'un article. On y répond par la popularité, des attributs descriptifs, un questionnaire initial ou de l'exploration.
    Sans exposition, un article ne reçoit aucun retour et reste invisible, boucle que rompent les bandits contextuels au prix d'un regret immédiat. Un encodeur de contenu peut prédire ses facteurs latents. L'évaluation doit réserver des utilisateurs ou des articles entiers, non des interactions isolées.
  references: |
    Schein et al. | Methods and Metrics for Cold-Start Recommendations | 2002
  related: [système de recommandation, filtrage collaboratif, filtrage par le contenu]
- headword: retour implicite
  english: implicit feedback
  domain: machine-learning
  minLevel: 6
  texts: |
    Indice sur nos goûts que l'on donne sans le dire, par exemple en regardant une vidéo jusqu'au bout.
    Information sur les préférences d'une personne déduite de son comportement, comme ses clics ou ses achats, plutôt que de notes données volontairement.
    Signal de préférence tiré des actions des utilisateurs, abondant mais bruité et dépourvu de vrais négatifs. L'absence d'interaction peut traduire un désintérêt comme une simple absence d'exposition.
    Son intensité mesure une confiance plutôt qu'un degré de préférence. On pondère faiblement les cases vides, ou l'on classe les articles consultés devant des négatifs échantillonnés, comme BPR. Les biais de position et d'exposition se corrigent par pondération inverse des propensions, au prix de la variance.
  references: |
    Hu et al. | Collaborative Filtering for Implicit Feedback Datasets | 2008
  related: [filtrage collaboratif, apprentissage positif-non étiqueté, système de recommandation]
- headword: apprentissage de l'ordonnancement
  english: learning to rank
  domain: machine-learning
  acronym: LTR
  minLevel: 6
  texts: |
    Façon d'enseigner à une machine à ranger des résultats en mettant les plus utiles tout en haut.
    Entraînement d'un modèle à trier une liste par pertinence, comme les réponses d'un moteur de recherche, où seul compte l'ordre obtenu.
    Apprentissage supervisé d'une fonction de score destinée à classer des documents pour une requête. La perte porte sur chaque document, sur des paires ou sur la liste entière.
    Les mesures de rang sont constantes par morceaux en les scores ; LambdaMART pondère donc le gradient de chaque paire par la variation de NDCG que produirait leur échange. Les clics portent un biais de position, et un reclasseur reste limité par le rappel de l'étape de présélection.
  formalism: |
    par paires : ℓ = ln(1 + exp(−(sᵢ − sⱼ)))
    i plus pertinent que j
  references: |
    Liu | Learning to Rank for Information Retrieval | 2009
  related: [gain cumulé actualisé normalisé, régression ordinale, système de recommandation]
- headword: personnalisation
  english: personalization
  domain: machine-learning
  minLevel: 3
  texts: |
    Fait, pour une application, de ne pas se présenter pareil à tout le monde, mais de s'adapter à chacun.
    Adaptation automatique d'un service, de son affichage ou de ses réponses à chaque utilisateur, d'après son profil et ses habitudes.
    Ajustement des sorties d'un système à un individu, par conditionnement sur son historique et son contexte ou par des paramètres qui lui sont propres. La recommandation, la saisie prédictive et les parcours pédagogiques adaptatifs en relèvent.
    Les données par personne étant rares, on rétrécit les modèles individuels vers un modèle commun. Le système influence les comportements dont il apprend, si bien que son bénéfice se mesure par expérience randomisée. Lorsqu'elle évalue des aspects personnels, elle constitue un profilage au sens du RGPD.
  related: [système de recommandation, filtrage collaboratif, filtrage par le contenu]
- headword: prédiction du taux de clics
  english: click-through rate prediction
  domain: machine-learning
  aliases: [prédiction du CTR]
  minLevel: 6
  texts: |
    Calcul des chances qu'une personne appuie sur une publicité si on la lui montre.
    Estimation de la probabilité qu'un internaute ouvre un lien ou une annonce qu'on lui présente, afin de choisir quoi afficher.
    Classification binaire probabiliste qui estime si l'affichage d'une annonce sera suivi d'une interaction, d'après l'utilisateur, l'annonce et le contexte. Elle traite des variables catégorielles très nombreuses et des positifs rares.
    La probabilité étant multipliée par une enchère, sa calibration compte autant que le classement, et le sous-échantillonnage des négatifs doit être corrigé. Les journaux ne couvrent que les annonces affichées, avec un biais de position ; la dérive rapide impose des mises à jour fréquentes.
  formalism: |
    revenu espéré = P(clic | x) × prix du clic
  references: |
    McMahan et al. | Ad Click Prediction: a View from the Trenches | 2013
  related: [machine de factorisation, retour implicite, calibration, système de recommandation]
- headword: règle d'association
  english: association rule
  domain: machine-learning
  minLevel: 5
  texts: |
    Constat du genre « ceux qui achètent des pâtes prennent souvent aussi de la sauce ».
    Relation de la forme « si ceci, alors souvent cela », découverte en comptant les éléments qui apparaissent ensemble, par exemple dans des tickets de caisse.
    Implication statistique entre deux ensembles disjoints d'articles d'une base de transactions. Son support est leur fréquence conjointe, et sa confiance la fréquence du conséquent parmi les transactions contenant l'antécédent.
    Une forte confiance peut ne refléter que la popularité du conséquent ; le lift la rapporte à cette popularité, mais il est symétrique et instable aux faibles supports. Aucune de ces mesures n'établit de causalité, et le nombre de règles examinées multiplie les fausses découvertes.
  formalism: |
    support(A → B) = P(A et B)
    confiance = P(B | A)
    lift = P(B | A) / P(B)
  references: |
    Agrawal et al. | Mining Association Rules between Sets of Items in Large Databases | 1993
  related: [motif fréquent, algorithme Apriori, fouille de données]
- headword: algorithme Apriori
  english: Apriori algorithm
  domain: machine-learning
  minLevel: 6
  texts: |
    Méthode qui cherche les produits souvent achetés, puis les paires, puis les trios, en abandonnant vite les pistes rares.
    Algorithme qui trouve les groupes d'articles souvent achetés ensemble en les agrandissant pas à pas, sachant qu'un groupe contenant une partie rare est forcément rare.
    Algorithme d'extraction des ensembles fréquents qui procède par tailles croissantes et élimine tout candidat dont un sous-ensemble est sous le seuil de support. Chaque niveau demande un parcours de la base.
    L'antimonotonie du support rend l'élagage exact, mais un motif fréquent de taille k oblige à énumérer ses 2ᵏ − 1 parties non vides. Sur des données denses, on préfère FP-growth, qui comprime la base en arbre de préfixes, ou Eclat, qui intersecte des listes de transactions.
  formalism: |
    A ⊆ B ⇒ support(B) ≤ support(A)
  references: |
    Agrawal et Srikant | Fast Algorithms for Mining Association Rules | 1994
  related: [motif fréquent, règle d'association, fouille de données]
- headword: motif fréquent
  english: frequent itemset
  domain: machine-learning
  aliases: [itemset fréquent]
  minLevel: 6
  texts: |
    Lot de choses que l'on retrouve souvent ensemble, comme pain, beurre et confiture dans les paniers.
    Groupe d'éléments présents ensemble dans au moins une proportion choisie des enregistrements, sans que l'un soit considéré comme la conséquence des autres.
    Ensemble d'articles dont le support, c'est-à-dire la part des transactions qui le contiennent, atteint un seuil fixé. Tous ses sous-ensembles ont la même propriété, et l'on en dérive les règles d'association.
    Leur nombre peut être exponentiel. Les motifs fermés, sans sur-ensemble strict de même support, les résument sans perte ; les motifs maximaux sont moins nombreux, mais ne conservent pas les supports. Une fréquence élevée peut n'être que le produit de fréquences individuelles élevées.
  formalism: |
    card {T ∈ D : A ⊆ T} / |D| ≥ s
    D : transactions ; s : support minimal
  references: |
    Agrawal et al. | Mining Association Rules between Sets of Items in Large Databases | 1993
  related: [règle d'association, algorithme Apriori, fouille de données]
- headword: PageRank
  english: PageRank
  domain: machine-learning
  minLevel: 4
  texts: |
    Note qui juge une page Internet importante quand d'autres pages importantes renvoient vers elle.
    Algorithme des fondateurs de Google, qui classe les pages du web selon les chances d'y trouver un internaute suivant des liens au hasard.
    Mesure de centralité égale à la loi stationnaire d'une marche qui suit un lien sortant avec probabilité α et saute sinon vers un sommet aléatoire. On la calcule par puissance itérée, souvent avec α = 0,85.
    La téléportation assure l'unicité et une convergence en αᵏ, une fois redistribuée la masse des sommets sans lien sortant. La concentrer sur quelques sommets donne la version personnalisée, mesure de proximité locale. Indépendant de la requête, le score se manipule par des fermes de liens.
  formalism: |
    rᵢ = (1 − α)/n + α ∑ rⱼ / dⱼ, sur les j → i
    dⱼ : nombre de liens sortants de j
  references: |
    Brin et Page | The Anatomy of a Large-Scale Hypertextual Web Search Engine | 1998
  related: [centralité, loi stationnaire, méthode de la puissance itérée, marche aléatoire]
- headword: détection de communautés
  english: community detection
  domain: machine-learning
  minLevel: 6
  texts: |
    Recherche des bandes d'amis dans un grand réseau, en regardant seulement qui est relié à qui.
    Recherche, dans un réseau, de groupes dont les membres sont beaucoup plus liés entre eux qu'avec le reste.
    Tâche de partitionnement des sommets d'un graphe en groupes densément connectés, éventuellement chevauchants. Elle se traite en maximisant la modularité, comme les algorithmes de Louvain et de Leiden, ou en ajustant un modèle à blocs stochastiques.
    Maximiser la modularité est NP-difficile, fusionne les petits groupes sous une limite de résolution et trouve des partitions même dans un graphe aléatoire. Dans le modèle creux à deux blocs symétriques, aucun algorithme ne fait mieux que le hasard sous le seuil de Kesten-Stigum.
  formalism: |
    Q = (1/(2m)) ∑ (Aᵢⱼ − dᵢdⱼ / (2m))
    somme sur les i, j d'un même groupe
    m : nombre d'arêtes ; d : degrés
  references: |
    Newman et Girvan | Finding and Evaluating Community Structure in Networks | 2004
  related: [partitionnement spectral, partitionnement de données, graphe]
- headword: prédiction de liens
  english: link prediction
  domain: machine-learning
  minLevel: 6
  texts: |
    Tâche qui consiste à deviner quelles personnes d'un réseau vont devenir amies.
    Estimation des connexions manquantes ou futures d'un réseau à partir de celles qui existent, par exemple d'après le nombre d'amis communs.
    Tâche qui attribue à chaque paire de sommets non reliés un score d'existence d'une arête. Elle utilise des heuristiques de voisinage, des plongements ou des réseaux de neurones sur graphes.
    Une arête absente n'est pas un négatif certain, et des négatifs tirés uniformément rendent l'évaluation trop facile. Les arêtes de test doivent être retirées du passage de messages. Des plongements purement structurels de sommets confondent les sommets symétriques, d'où les représentations de paires.
  formalism: |
    Adamic-Adar : s(u, v) = ∑ 1 / ln deg(w)
    w : voisins communs de u et v
  references: |
    Liben-Nowell et Kleinberg | The Link-Prediction Problem for Social Networks | 2007
  related: [graphe, graphe de connaissances, complétion de matrice, système de recommandation]
- headword: arbre k-d
  english: k-d tree
  domain: machine-learning
  aliases: [kd-tree]
  minLevel: 6
  texts: |
    Rangement de points qui coupe la carte en deux, puis chaque moitié en deux, pour vite retrouver les plus proches.
    Structure qui range des points en divisant l'espace en boîtes emboîtées, une coordonnée à la fois, afin d'accélérer la recherche de voisins.
    Index binaire qui partitionne récursivement l'espace par des hyperplans perpendiculaires aux axes, souvent placés à la médiane. Une recherche exacte ignore les cellules plus éloignées que le meilleur voisin déjà trouvé.
    Il se construit en O(n log n) et répond en O(log n) en moyenne à dimension fixée, avec une constante exponentielle en celle-ci. Au-delà de quelques dizaines de dimensions, il ne vaut guère mieux qu'un parcours complet ; limiter les feuilles visitées donne une recherche approchée.
  formalism: |
    construction : O(n log n) ; mémoire : O(n)
  references: |
    Bentley | Multidimensional Binary Search Trees Used for Associative Searching | 1975
  related: [k plus proches voisins, recherche approchée des plus proches voisins, fléau de la dimension]
- headword: hachage sensible à la localité
  english: locality-sensitive hashing
  domain: machine-learning
  acronym: LSH
  minLevel: 6
  texts: |
    Rangement qui envoie presque toujours les objets ressemblants dans le même tiroir, pour ne fouiller que celui-là.
    Technique qui calcule pour chaque objet un code court, conçu pour que des objets proches aient de fortes chances de recevoir le même.
    Méthode d'indexation fondée sur une famille de fonctions aléatoires dont la probabilité de collision croît avec la similarité. Concaténer k fonctions réduit les faux candidats, et utiliser L tables augmente le rappel.
    Pour un facteur d'approximation c, une requête coûte environ n^ρ et l'index n^(1 + ρ), avec ρ proche de 1/c² au mieux en distance euclidienne. Chaque mesure a sa famille : hyperplans aléatoires pour l'angle, MinHash pour Jaccard. Ses garanties ne dépendent pas des données.
  formalism: |
    P(candidat) = 1 − (1 − pᵏ)ᴸ
    p : probabilité de collision d'une fonction
  references: |
    Indyk et Motwani | Approximate Nearest Neighbors: Towards Removing the Curse of Dimensionality | 1998
  related: [MinHash, recherche approchée des plus proches voisins, projection aléatoire]
- headword: recherche approchée des plus proches voisins
  english: approximate nearest neighbor search
  domain: machine-learning
  acronym: ANN
  minLevel: 6
  texts: |
    Tâche qui consiste à trouver très vite des objets ressemblants parmi des millions, quitte à rater parfois le meilleur.
    Problème qui consiste à retrouver dans une immense collection les éléments semblables à une requête, en acceptant quelques oublis pour aller beaucoup plus vite.
    Problème de recherche par similarité où l'on renonce à l'exactitude pour éviter un parcours complet de la base. Les index reposent sur le hachage, des listes inversées, la quantification ou des graphes de proximité.
    On compare les index par leur compromis entre rappel, latence et mémoire. Les graphes comme HNSW sont rapides mais volumineux, sans bonne garantie au pire ; la quantification produit comprime au prix d'un reclassement. Filtres sélectifs et requêtes hors distribution dégradent le rappel.
  formalism: |
    renvoyer x tel que d(q, x) ≤ c d(q, x*)
    x* : vrai plus proche voisin de q ; c > 1
  references: |
    Indyk et Motwani | Approximate Nearest Neighbors: Towards Removing the Curse of Dimensionality | 1998
  related: [hachage sensible à la localité, k plus proches voisins, arbre k-d, quantification vectorielle]
- headword: MinHash
  english: MinHash
  domain: machine-learning
  minLevel: 6
  texts: |
    Astuce qui résume chaque texte par quelques numéros, pour estimer vite quelle part de leurs mots deux textes partagent.
    Technique qui résume un ensemble par une courte signature, afin d'estimer la proportion d'éléments communs à deux ensembles sans les comparer en entier.
    Méthode qui retient, pour plusieurs permutations aléatoires, le plus petit rang des éléments d'un ensemble. Deux ensembles obtiennent la même valeur avec une probabilité égale à leur indice de Jaccard.
    Avec k permutations indépendantes, l'estimateur est sans biais, de variance J(1 − J)/k. La signature d'une réunion est le minimum terme à terme des signatures. Découpée en bandes, elle sert à repérer les quasi-doublons, mais mesure un recouvrement littéral et ignore les paraphrases.
  formalism: |
    P(min π(A) = min π(B)) = |A ∩ B| / |A ∪ B|
    π : permutation aléatoire
  references: |
    Broder | On the Resemblance and Containment of Documents | 1997
  related: [hachage sensible à la localité, déduplication, intersection sur union]
- headword: filtre antispam
  english: spam filter
  domain: machine-learning
  aliases: [filtre antipourriel]
  minLevel: 2
  texts: |
    Programme qui repère les messages indésirables et les met de côté avant qu'on les lise.
    Logiciel qui examine les mots, les liens et l'expéditeur de chaque courriel pour écarter les publicités non sollicitées et les arnaques.
    Classifieur binaire qui sépare les courriels légitimes des envois indésirables, d'après leur contenu et la réputation de l'expéditeur. Son seuil est prudent, car bloquer un message légitime coûte plus cher que l'erreur inverse.
    Le problème est antagoniste : les expéditeurs déguisent leurs messages et peuvent empoisonner les signalements, d'où un réentraînement continu et une évaluation chronologique à très faible taux de faux positifs. SPF, DKIM et DMARC authentifient un domaine, sans rien garantir sur le contenu.
  references: |
    Sahami et al. | A Bayesian Approach to Filtering Junk E-Mail | 1998
  related: [classification binaire, classifieur bayésien naïf, détection de fraude, faux positif]
- headword: détection de fraude
  english: fraud detection
  domain: machine-learning
  minLevel: 3
  texts: |
    Repérage automatique des tricheurs, par exemple de quelqu'un qui paie avec une carte volée.
    Analyse automatique de paiements ou de déclarations pour signaler ceux qui semblent malhonnêtes, afin de les bloquer ou de les faire vérifier.
    Identification d'opérations illégitimes par une combinaison de règles, de classifieurs, de scores d'anomalie et d'analyse de graphes. Les cas positifs y sont rares, et le coût d'une erreur dépend du montant.
    Les étiquettes arrivent tard et sont sélectives, une opération bloquée ne révélant pas son issue. Les fraudeurs s'adaptent, ce qui impose une validation chronologique. La capacité d'enquête étant limitée, on mesure la précision des premières alertes et les pertes évitées plutôt que l'exactitude.
  references: |
    Bolton et Hand | Statistical Fraud Detection: A Review | 2002
  related: [détection d'anomalies, déséquilibre des classes, apprentissage sensible aux coûts]
- headword: maintenance prédictive
  english: predictive maintenance
  domain: machine-learning
  aliases: [maintenance prévisionnelle]
  minLevel: 3
  texts: |
    Surveillance d'une machine pour deviner quand elle tombera en panne et la réparer juste avant.
    Méthode qui analyse les mesures de capteurs, comme les vibrations ou la température, pour anticiper les pannes et programmer les réparations au bon moment.
    Planification des interventions sur un équipement d'après l'évolution prévue de sa dégradation, plutôt qu'à intervalles fixes. Elle estime une probabilité de défaillance ou une durée de vie résiduelle à partir de séries de mesures.
    Les défaillances sont rares, et les remplacements préventifs censurent les durées de façon informative. Un changement de régime peut imiter une usure. La validation doit séparer les équipements et tenir compte du préavis nécessaire, une alerte tardive coûtant généralement plus qu'une alerte précoce.
  related: [analyse de survie, détection d'anomalies, série temporelle, prévision]
- headword: prédiction de l'attrition
  english: churn prediction
  domain: machine-learning
  aliases: [prédiction du churn]
  minLevel: 5
  texts: |
    Calcul qui devine quels clients risquent de partir bientôt, par exemple en arrêtant leur abonnement.
    Estimation du risque que chaque client quitte un service, d'après son activité récente, afin de tenter de le retenir à temps.
    Estimation de la probabilité qu'un client résilie ou devienne inactif dans un horizon donné, par classification ou analyse de survie. Les caractéristiques doivent être antérieures à la période où l'on constate le départ.
    Hors contrat, le départ n'est pas observé et se définit par un seuil d'inactivité ou un état latent. Les campagnes passées modifient les étiquettes. Les clients les plus à risque ne sont pas forcément les plus sensibles à une offre : le ciblage relève de l'estimation d'un effet causal.
  references: |
    Ascarza | Retention Futility: Targeting High-Risk Customers Might Be Ineffective | 2018
  related: [modélisation de l'uplift, analyse de survie, classification binaire]
- headword: aide au diagnostic
  english: computer-aided diagnosis
  domain: machine-learning
  aliases: [diagnostic assisté par ordinateur]
  minLevel: 3
  texts: |
    Programme qui assiste un médecin pour reconnaître une maladie, par exemple en montrant une tache sur une radio.
    Usage d'un logiciel qui analyse des examens médicaux pour signaler des signes suspects ou suggérer des maladies, la décision restant au soignant.
    Emploi de modèles pour détecter ou caractériser une pathologie à partir d'images, de signaux ou de dossiers, en tri préalable ou en seconde lecture. On l'évalue par sa sensibilité et sa spécificité face à un examen de référence.
    Les valeurs prédictives dépendent de la prévalence, et les performances du site, de l'appareil et du recrutement, d'où la validation externe et prospective. Il faut évaluer le couple clinicien-outil, exposé au biais d'automatisation. Dans l'Union européenne, ces logiciels sont des dispositifs médicaux, régis notamment par le règlement (UE) 2017/745.
  references: |
    Ledley et Lusted | Reasoning Foundations of Medical Diagnosis | 1959
  related: [validation externe, spécificité, contrôle humain, système expert]
- headword: apprentissage automatique quantique
  english: quantum machine learning
  domain: machine-learning
  acronym: QML
  minLevel: 6
  texts: |
    Recherche sur la façon de faire apprendre des ordinateurs spéciaux, qui calculent avec les lois étranges des atomes.
    Domaine de recherche qui étudie si des ordinateurs utilisant des qubits peuvent entraîner certains modèles plus efficacement que les machines ordinaires.
    Étude des algorithmes d'apprentissage qui exploitent superposition, intrication et interférence, sur des données classiques ou issues de systèmes physiques. Elle comprend les circuits variationnels, les noyaux calculés sur des qubits et l'algèbre linéaire accélérée.
    Les accélérations annoncées supposent souvent un chargement et une lecture efficaces des données ; plusieurs ont disparu face à des algorithmes classiques dotés d'un accès comparable. Les circuits variationnels subissent le bruit et des plateaux stériles, où la variance du gradient décroît exponentiellement avec le nombre de qubits.
  references: |
    Biamonte et al. | Quantum Machine Learning | 2017
  related: [apprentissage automatique, fonction noyau, ordinateur quantique]
