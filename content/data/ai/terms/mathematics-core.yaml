- headword: vecteur
  english: vector
  domain: mathematics
  minLevel: 4
  texts: |
    Liste de nombres rangés dans un ordre précis, comme la taille, le poids et l'âge d'un chat.
    Suite ordonnée de nombres, que l'on peut voir comme une flèche ou un point dans l'espace, et qui sert à décrire un objet.
    Élément d'un espace muni d'une addition et d'une multiplication par un scalaire, repéré par ses coordonnées dans une base. Exemples, paramètres et plongements sont représentés ainsi, ce qui permet de les comparer géométriquement.
    Les coordonnées dépendent de la base, tandis que longueurs et angles supposent le choix d'un produit scalaire. En grande dimension, l'intuition géométrique trompe : deux directions tirées uniformément au hasard sont presque orthogonales, et la masse d'une gaussienne isotrope se concentre près d'une sphère.
  formalism: |
    x = (x₁, …, xₙ) ∈ ℝⁿ
    ‖x‖₂ = √(∑ᵢ xᵢ²)
  references: |
    Deisenroth et al. | Mathematics for Machine Learning | 2020
  related: [matrice, tenseur, produit scalaire, plongement]
- headword: matrice
  english: matrix
  domain: mathematics
  minLevel: 4
  texts: |
    Tableau de nombres rangés en lignes et en colonnes, comme une grille de sudoku.
    Tableau rectangulaire de nombres sur lequel on calcule d'un seul bloc, par exemple pour stocker une image en gris ou transformer des coordonnées.
    Tableau à m lignes et n colonnes qui représente une application linéaire dans des bases données. Une couche dense y range ses poids, et un jeu de données ses exemples, à raison d'un par ligne.
    Le produit, associatif mais non commutatif, correspond à la composition des applications linéaires et domine le coût des réseaux profonds. Les valeurs singulières déterminent le rang, le conditionnement et la meilleure approximation de rang faible, sur laquelle reposent plusieurs méthodes de compression.
  formalism: |
    (AB)ᵢⱼ = ∑ₖ Aᵢₖ Bₖⱼ
    coût direct : O(mnp)
    A : m × n ; B : n × p
  references: |
    Golub et Van Loan | Matrix Computations | 1983
  related: [vecteur, tenseur, produit matriciel]
- headword: tenseur
  english: tensor
  domain: mathematics
  minLevel: 5
  texts: |
    Paquet de grilles de nombres empilées, comme les pages d'un cahier à carreaux.
    Bloc de nombres pouvant avoir plus de deux axes : une photo en couleurs en a trois, la hauteur, la largeur et la couleur.
    Tableau multidimensionnel caractérisé par sa forme et son type numérique, qui généralise scalaires, vecteurs et matrices. Les bibliothèques d'apprentissage profond y stockent les entrées, les poids, les activations et les gradients.
    L'usage informatique retient le tableau à plusieurs indices, sans les règles de changement de base de l'algèbre multilinéaire. Il faut distinguer l'ordre, nombre d'axes, du rang, nombre minimal de termes élémentaires d'une décomposition, dont le calcul est NP-difficile dès l'ordre trois.
  formalism: |
    Tᵢⱼₖ = ∑ᵣ aᵢᵣ bⱼᵣ cₖᵣ
    décomposition d'ordre 3 en termes de rang 1
  references: |
    Kolda et Bader | Tensor Decompositions and Applications | 2009
  related: [matrice, vecteur, décomposition tensorielle]
- headword: gradient
  english: gradient
  domain: mathematics
  minLevel: 5
  texts: |
    Flèche qui montre de quel côté la pente monte le plus fort, là où l'on se trouve.
    Indication de la direction dans laquelle une quantité augmente le plus vite, et de la raideur de cette pente, quand on modifie légèrement ses variables.
    Vecteur des dérivées partielles d'une fonction à valeurs réelles. Orthogonal aux lignes de niveau, il pointe vers la plus forte croissance locale et s'annule en tout extremum intérieur d'une fonction différentiable.
    Représentant de la différentielle pour un produit scalaire donné : changer de métrique change la direction de plus forte pente, d'où le préconditionnement et le gradient naturel. La différentiation automatique en mode inverse le calcule pour un petit multiple du coût de la fonction.
  formalism: |
    ∇f(x) = (∂f/∂x₁, …, ∂f/∂xₙ)
    f(x + h) = f(x) + ∇f(x)ᵀh + o(‖h‖)
  references: |
    Nocedal et Wright | Numerical Optimization | 1999
  related: [dérivée partielle, descente de gradient, rétropropagation, vecteur]
- headword: probabilité
  english: probability
  domain: mathematics
  minLevel: 2
  texts: |
    Nombre qui dit si une chose a beaucoup ou peu de chances d'arriver.
    Nombre compris entre 0 et 1 qui mesure les chances d'un événement : 0 s'il est impossible, 1 s'il est certain.
    Mesure positive de masse totale 1 définie sur un ensemble d'événements. Elle permet à un modèle d'exprimer son incertitude, en répartissant cette masse entre plusieurs classes ou plusieurs suites possibles d'un texte.
    L'axiomatique de Kolmogorov fixe le calcul sans trancher l'interprétation, fréquence limite ou degré de croyance. Un événement de mesure nulle n'est pas nécessairement impossible. Les scores normalisés d'un classifieur respectent les axiomes, mais ne reflètent des fréquences que s'il est calibré.
  formalism: |
    P(A) ≥ 0 ; P(Ω) = 1
    P(⋃ᵢ Aᵢ) = ∑ᵢ P(Aᵢ)
    Aᵢ : suite d'événements deux à deux disjoints
  references: |
    Kolmogorov | Grundbegriffe der Wahrscheinlichkeitsrechnung | 1933
  related: [loi de probabilité, probabilité conditionnelle, calibration]
- headword: théorème de Bayes
  english: Bayes' theorem
  domain: mathematics
  aliases: [formule de Bayes, règle de Bayes]
  minLevel: 4
  texts: |
    Règle de calcul pour changer d'avis quand arrive un nouvel indice, comme le fait un détective.
    Formule qui donne les chances d'une cause à partir d'un effet observé, par exemple le risque d'être malade sachant qu'un test est positif.
    Identité qui inverse un conditionnement : la loi a posteriori est proportionnelle au produit de la vraisemblance et de la loi a priori. Elle explique qu'un test fiable donne surtout de fausses alertes pour un événement très rare.
    Conséquence directe de la définition du conditionnement, il devient une règle d'apprentissage lorsque les paramètres sont traités comme aléatoires. Le dénominateur, ou vraisemblance marginale, est rarement calculable hors des modèles conjugués, d'où le recours aux chaînes de Markov et à l'inférence variationnelle.
  formalism: |
    P(H | D) = P(D | H) P(H) / P(D)
    H : hypothèse ; D : données, avec P(D) > 0
  references: |
    Bayes | An Essay towards Solving a Problem in the Doctrine of Chances | 1763
  related: [probabilité conditionnelle, inférence bayésienne, loi a priori, réseau bayésien]
- headword: loi normale
  english: normal distribution
  domain: mathematics
  aliases: [gaussienne, loi de Gauss, Gaussian distribution]
  minLevel: 4
  category: distribution
  texts: |
    Courbe en cloche : beaucoup de valeurs au milieu, très peu aux deux bouts, comme les tailles des élèves.
    Répartition symétrique en forme de cloche, où les valeurs se groupent autour de la moyenne et se raréfient très vite en s'en éloignant.
    Distribution continue et symétrique, entièrement fixée par sa moyenne et sa variance, qui apparaît comme limite dans le théorème central limite. Environ 95 % de sa masse se trouve à moins de deux écarts types du centre.
    Elle maximise l'entropie différentielle à variance fixée, et sa version multivariée est stable par transformation affine, marginalisation et conditionnement. Supposer un bruit gaussien de variance constante revient à minimiser des carrés ; ses queues légères rendent l'estimation sensible aux valeurs aberrantes.
  formalism: |
    p(x) = exp(−(x − μ)² / (2σ²)) / (σ√(2π))
    μ : moyenne ; σ : écart type
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [loi de probabilité, théorème central limite, écart type]
- headword: entropie
  english: entropy
  domain: mathematics
  aliases: [entropie de Shannon]
  minLevel: 5
  texts: |
    Nombre qui dit à quel point un résultat est difficile à deviner à l'avance.
    Mesure de l'imprévisibilité d'un tirage : nulle quand le résultat est connu d'avance, elle est maximale quand toutes les issues ont les mêmes chances.
    Quantité moyenne d'information apportée par l'observation d'une variable aléatoire, exprimée en bits avec un logarithme de base 2. Elle sert notamment à choisir les questions d'un arbre de décision et à mesurer l'incertitude d'une prédiction.
    Fonction concave de la loi, elle minore la longueur moyenne de tout code binaire uniquement décodable, borne approchée en codant de longs blocs. Son analogue continu, l'entropie différentielle, peut être négatif et n'est pas invariant par changement de variable.
  formalism: |
    H(X) = −∑ₓ p(x) log₂ p(x)
    0 ≤ H(X) ≤ log₂ n, pour n issues
  references: |
    Shannon | A Mathematical Theory of Communication | 1948
  related: [entropie croisée, information mutuelle, divergence de Kullback-Leibler, perplexité]
- headword: divergence de Kullback-Leibler
  english: Kullback-Leibler divergence
  domain: mathematics
  acronym: KL
  aliases: [entropie relative]
  minLevel: 6
  category: distance
  texts: |
    Nombre qui dit combien les chances que l'on imagine s'éloignent des vraies chances.
    Mesure de l'écart entre deux répartitions de chances, qui indique l'information perdue quand on remplace la vraie par une approximation.
    Espérance, sous une première loi, du logarithme de son rapport à une seconde. Positive, et nulle seulement si les deux lois coïncident, elle n'est pas une distance : elle ne vérifie ni symétrie ni inégalité triangulaire.
    Elle est infinie dès que P charge un ensemble négligé par Q. Minimiser KL(P ‖ Q) en Q pousse donc à couvrir tous les modes, comme le maximum de vraisemblance ; le sens inverse, celui de l'inférence variationnelle, tend à se concentrer sur certains d'entre eux.
  formalism: |
    KL(P ‖ Q) = ∑ₓ P(x) log(P(x) / Q(x)) ≥ 0
  references: |
    Kullback et Leibler | On Information and Sufficiency | 1951
  related: [entropie, entropie croisée, divergence de Jensen-Shannon, f-divergence]
- headword: maximum de vraisemblance
  english: maximum likelihood estimation
  domain: mathematics
  acronym: MLE
  minLevel: 5
  texts: |
    Façon de choisir, parmi plusieurs explications, celle qui rend le moins surprenant ce que l'on a vu.
    Méthode qui retient les réglages donnant le plus de chances aux observations : après sept piles en dix lancers, elle estime pile à 70 %.
    Méthode d'estimation qui choisit les paramètres sous lesquels les données observées ont la plus forte probabilité ou densité. Pour des exemples indépendants, on minimise en pratique l'opposé d'une somme de logarithmes.
    Dans un modèle régulier, identifiable et bien spécifié, l'estimateur est convergent, asymptotiquement normal et efficace, quoique souvent biaisé sur un échantillon fini. Si le modèle est mal spécifié, il vise la loi la plus proche au sens de Kullback-Leibler.
  formalism: |
    θ* = argmax ∑ᵢ log p(xᵢ | θ)
  references: |
    Fisher | On the Mathematical Foundations of Theoretical Statistics | 1922
  related: [vraisemblance, maximum a posteriori, entropie croisée]
- headword: descente de gradient
  english: gradient descent
  domain: mathematics
  aliases: [algorithme du gradient]
  minLevel: 4
  category: optimizer
  texts: |
    Façon de réduire ses erreurs pas à pas, comme un marcheur qui suit la pente dans le brouillard.
    Méthode qui améliore un modèle par petites corrections successives, en déplaçant chaque fois ses réglages dans le sens où l'erreur baisse le plus vite.
    Algorithme itératif de minimisation qui déplace les paramètres à l'opposé du vecteur des dérivées partielles, d'une quantité réglée par le taux d'apprentissage. Sur une fonction non convexe, il ne garantit pas d'atteindre un minimum global.
    Pour une fonction convexe à gradient L-lipschitzien, un pas de 1/L donne un écart à l'optimum en O(1/t). La forte convexité rend la convergence géométrique, à une vitesse dictée par le conditionnement ; sans convexité, on garantit seulement l'approche de la stationnarité.
  formalism: |
    θₜ₊₁ = θₜ − η ∇f(θₜ)
    η : taux d'apprentissage
  references: |
    Cauchy | Méthode générale pour la résolution des systèmes d'équations simultanées | 1847
  related: [gradient, descente de gradient stochastique, taux d'apprentissage, rétropropagation]
- headword: descente de gradient stochastique
  english: stochastic gradient descent
  domain: mathematics
  acronym: SGD
  minLevel: 5
  category: optimizer
  texts: |
    Façon de se corriger souvent, en regardant chaque fois quelques exemples tirés au hasard.
    Méthode qui corrige un modèle après chaque petit paquet d'exemples tirés au sort, sans attendre d'avoir parcouru toutes les données.
    Algorithme d'optimisation qui estime la direction de mise à jour sur un exemple ou un mini-lot aléatoire. Chaque pas est bruité, mais son coût ne dépend pas de la taille du jeu de données.
    Cas d'approximation stochastique où l'estimateur du gradient est sans biais. Sous des hypothèses de régularité, des pas de somme infinie et de carrés sommables assurent la convergence ; à pas constant, les itérés fluctuent dans un voisinage dont la taille dépend du pas et du lot.
  formalism: |
    θₜ₊₁ = θₜ − (ηₜ / |B|) ∑ᵢ ∇ℓᵢ(θₜ), i ∈ B
    ∑ ηₜ = ∞ ; ∑ ηₜ² < ∞
    B : mini-lot tiré au hasard
  references: |
    Robbins et Monro | A Stochastic Approximation Method | 1951
  related: [descente de gradient, mini-lot, Adam, momentum]
- headword: chaîne de Markov
  english: Markov chain
  domain: mathematics
  minLevel: 5
  texts: |
    Parcours au hasard où la prochaine case dépend seulement de la case actuelle, comme au jeu de l'oie.
    Suite d'étapes tirées au sort dans laquelle l'avenir dépend uniquement de la situation présente, et non du chemin suivi pour y arriver.
    Processus aléatoire dont l'état suivant est indépendant du passé, conditionnellement à l'état courant. Dans le cas fini et homogène, une loi initiale et une matrice de transition suffisent à le décrire.
    Sur un espace fini, l'irréductibilité garantit une unique loi stationnaire, et l'apériodicité la convergence vers celle-ci depuis tout état. Dans le cas réversible, le trou spectral contrôle le temps de mélange ; les méthodes MCMC construisent une chaîne dont la loi stationnaire est la cible.
  formalism: |
    P(Xₜ₊₁ | X₀, …, Xₜ) = P(Xₜ₊₁ | Xₜ)
    π = πM
    π : loi stationnaire ; M : matrice de transition
  references: |
    Norris | Markov Chains | 1997
  related: [propriété de Markov, modèle de Markov caché, processus de décision markovien, marche aléatoire]
- headword: similarité cosinus
  english: cosine similarity
  domain: mathematics
  minLevel: 5
  category: distance
  texts: |
    Note qui dit si deux flèches pointent dans la même direction, quelle que soit leur longueur.
    Score de ressemblance entre deux listes de nombres, fondé sur l'angle qu'elles forment : 1 pour un même sens, −1 pour des sens opposés.
    Produit scalaire de deux vecteurs non nuls divisé par le produit de leurs normes. Insensible à leur longueur, cette mesure sert à comparer des documents ou des plongements en recherche sémantique.
    Sur des vecteurs unitaires, elle induit le même classement des voisins que la distance euclidienne ; sur des vecteurs centrés, elle coïncide avec la corrélation de Pearson. Son complément à 1 ne vérifie pas l'inégalité triangulaire, et l'anisotropie des plongements peut gonfler tous les scores.
  formalism: |
    cos(x, y) = xᵀy / (‖x‖ ‖y‖) ∈ [−1, 1]
  references: |
    Manning et al. | Introduction to Information Retrieval | 2008
  related: [produit scalaire, plongement, distance euclidienne, corrélation]
- headword: corrélation
  english: correlation
  domain: mathematics
  aliases: [coefficient de Pearson]
  minLevel: 3
  texts: |
    Lien entre deux choses qui changent ensemble, comme les ventes de glaces et les coups de soleil.
    Tendance de deux grandeurs à varier ensemble, dans le même sens ou en sens contraire, sans que l'une soit forcément la cause de l'autre.
    Liaison statistique entre deux variables, mesurée le plus souvent par leur covariance divisée par le produit des écarts types. Ce coefficient, compris entre −1 et 1, ne rend compte que de la dépendance linéaire.
    Un coefficient nul n'implique pas l'indépendance, sauf dans des cas particuliers comme un couple gaussien. Facteurs de confusion et biais de sélection créent des associations sans effet causal : un prédicteur qui les exploite peut échouer dès qu'une intervention modifie la distribution.
  formalism: |
    ρ = Cov(X, Y) / (σ(X) σ(Y))
  related: [covariance, inférence causale, corrélation fallacieuse]
